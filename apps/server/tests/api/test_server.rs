//! The real server in the test's process, with a mock image model, store and mailer.

use std::collections::BTreeMap;
use std::future::pending;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use anyhow::{anyhow, ensure};
use async_trait::async_trait;
use clap::{CommandFactory, FromArgMatches};
use scribloop_server::config::Config;
use scribloop_server::mail::{Mailer, OperatorMail};
use scribloop_server::packs::PackId;
use scribloop_server::receipts::{ReceiptClaim, ReceiptError, ReceiptVerifier, VerifiedPurchase};
use scribloop_server::server::Server;
use scribloop_server::state::Services;
use serde_json::json;
use tokio::task::JoinHandle;
use uuid::Uuid;

use crate::support::client::{ApiClient, ApiResponse, send_request};
use crate::support::database::TestDatabase;
use crate::support::model::{MockModel, ModelReply};
use crate::support::pictures::EditPictures;
use crate::support::process::{Settings, build_settings};

pub struct TestServer {
    /// A new install on the first instance.
    pub client: ApiClient,
    pub model: MockModel,
    pub store: Arc<MockStore>,
    pub mailer: Arc<MockMailer>,
    pub database: TestDatabase,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(overrides: &[(&'static str, &str)]) -> Self {
        let database = TestDatabase::create().await;
        let model = start_mock_model().await;
        let store = Arc::<MockStore>::default();
        let mailer = Arc::<MockMailer>::default();
        let address = spawn_instance(build_settings(&database, &model, overrides), &store, &mailer).await;
        Self {
            client: ApiClient::new(&address),
            model,
            store,
            mailer,
            database,
        }
    }

    /// Starts another instance on the same database, and returns a client of it for the same install.
    pub async fn start_second_instance(&self) -> ApiClient {
        let settings = build_settings(&self.database, &self.model, &[]);
        self.client
            .with_address(&spawn_instance(settings, &self.store, &self.mailer).await)
    }

    /// Sends an edit, and returns once its cost is reserved and its model call is waiting for `resume_replies`.
    pub async fn start_paused_edit(&self, request_id: Uuid) -> JoinHandle<ApiResponse> {
        self.model.pause_replies();
        let request = self
            .client
            .build_edit(&EditPictures::create_small(), json!({ "requestId": request_id }));
        let response = tokio::spawn(send_request(request));
        self.model.wait_for_open_calls(1).await;
        response
    }
}

pub async fn start_mock_model() -> MockModel {
    MockModel::start(ModelReply::create_small_result()).await
}

/// Passes the settings as flags, and ignores the test process's own environment.
fn parse_config(settings: Settings) -> Config {
    let flags = BTreeMap::from_iter(settings)
        .into_iter()
        .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")));
    let command = Config::command()
        .no_binary_name(true)
        .mut_args(|argument| argument.env(None));
    Config::from_arg_matches(&command.try_get_matches_from(flags).unwrap()).unwrap()
}

async fn spawn_instance(settings: Settings, store: &Arc<MockStore>, mailer: &Arc<MockMailer>) -> String {
    let services = Services {
        receipt_verifier: store.clone(),
        mailer: mailer.clone(),
    };
    let server = Server::bind(parse_config(settings), services).await.unwrap();
    let address = server.local_address().unwrap().to_string();
    tokio::spawn(server.serve_until(pending()));
    address
}

/// The receipt's text selects the outcome. Any other receipt is a paid purchase that matches the claim.
#[derive(Default)]
pub struct MockStore {
    pub should_fail_next_consume: AtomicBool,
    consumed_tokens: Mutex<Vec<String>>,
}

impl MockStore {
    pub const INVALID_RECEIPT: &str = "invalid";
    pub const UNAVAILABLE_RECEIPT: &str = "unavailable";
    pub const SANDBOX_RECEIPT: &str = "sandbox";
    /// Needs a consume call, whose token is the `orderId`.
    pub const CONSUMABLE_RECEIPT: &str = "consumable";
    /// One fixed order of two packs of 50, whatever the claim says.
    pub const TWO_PACKS_OF_50_RECEIPT: &str = "two-packs-of-50";

    pub fn consumed_tokens(&self) -> Vec<String> {
        self.consumed_tokens.lock().unwrap().clone()
    }
}

#[async_trait]
impl ReceiptVerifier for MockStore {
    async fn verify_receipt(&self, claim: &ReceiptClaim) -> Result<VerifiedPurchase, ReceiptError> {
        let purchase = VerifiedPurchase {
            order_key: claim.order_id.clone(),
            pack_id: claim.pack_id,
            quantity: 1,
            is_test: claim.receipt == Self::SANDBOX_RECEIPT,
            consume_token: (claim.receipt == Self::CONSUMABLE_RECEIPT).then(|| claim.order_id.clone()),
        };
        match claim.receipt.as_str() {
            Self::INVALID_RECEIPT => Err(ReceiptError::Invalid("receipt is revoked".into())),
            Self::UNAVAILABLE_RECEIPT => Err(ReceiptError::Unavailable(anyhow!("the store is unreachable"))),
            Self::TWO_PACKS_OF_50_RECEIPT => Ok(VerifiedPurchase {
                order_key: claim.receipt.clone(),
                pack_id: PackId::Credits50,
                quantity: 2,
                ..purchase
            }),
            _ => Ok(purchase),
        }
    }

    async fn consume_purchase(&self, _pack_id: PackId, consume_token: &str) -> Result<(), ReceiptError> {
        if self.should_fail_next_consume.swap(false, Ordering::SeqCst) {
            return Err(ReceiptError::Unavailable(anyhow!("the store is unreachable")));
        }
        self.consumed_tokens.lock().unwrap().push(consume_token.to_owned());
        Ok(())
    }
}

#[derive(Default)]
pub struct MockMailer {
    pub should_fail_next_mail: AtomicBool,
    sent_mails: Mutex<Vec<OperatorMail>>,
}

impl MockMailer {
    pub fn sent_mails(&self) -> Vec<OperatorMail> {
        self.sent_mails.lock().unwrap().clone()
    }
}

#[async_trait]
impl Mailer for MockMailer {
    async fn send_mail(&self, mail: OperatorMail) -> anyhow::Result<()> {
        ensure!(
            !self.should_fail_next_mail.swap(false, Ordering::SeqCst),
            "the mail server is unreachable"
        );
        self.sent_mails.lock().unwrap().push(mail);
        Ok(())
    }
}
