use std::sync::LazyLock;

use rcgen::KeyPair;
use serde_json::{Value, json};
use tempfile::NamedTempFile;
use wiremock::matchers::{bearer_token, method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::{assert_invalid, assert_unavailable, verify_receipt};
use crate::packs::PackId;
use crate::receipts::{ReceiptError, ReceiptVerifier, VerifiedPurchase};
use crate::stores::StoreVerifier;
use crate::stores::config::GoogleConfig;
use crate::stores::google::GooglePlay;

const PURCHASES_PATH: &str = "/applications/app.scribloop/purchases";
const PURCHASE_TOKEN: &str = "purchase.AO-J1_token";

static PRIVATE_KEY_PEM: LazyLock<String> =
    LazyLock::new(|| KeyPair::generate_for(&rcgen::PKCS_RSA_SHA256).unwrap().serialize_pem());

/// A verifier whose OAuth and API requests go to one mock server.
struct MockPlay {
    server: MockServer,
    verifier: StoreVerifier,
}

impl MockPlay {
    async fn start(lookup_response: ResponseTemplate) -> Self {
        let server = MockServer::start().await;
        let access_token = json!({"access_token": "access-token", "expires_in": 3600});
        Mock::given(path("/token"))
            .respond_with(ResponseTemplate::new(200).set_body_json(access_token))
            .mount(&server)
            .await;
        Mock::given(path(format!("{PURCHASES_PATH}/productsv2/tokens/{PURCHASE_TOKEN}")))
            .and(bearer_token("access-token"))
            .respond_with(lookup_response)
            .mount(&server)
            .await;

        let key_file = NamedTempFile::new().unwrap();
        let key = json!({
            "client_email": "orders@example.test",
            "private_key": *PRIVATE_KEY_PEM,
            "token_uri": format!("{}/token", server.uri()),
        });
        serde_json::to_writer(&key_file, &key).unwrap();
        let config = GoogleConfig {
            package_name: "app.scribloop".into(),
            service_account_key_path: key_file.path().into(),
        };
        let verifier = StoreVerifier {
            apple: None,
            google: Some(GooglePlay::new(&config, &server.uri()).unwrap()),
        };
        Self { server, verifier }
    }

    async fn consume_purchase(&self, response_status: u16) -> Result<(), ReceiptError> {
        Mock::given(method("POST"))
            .and(path(format!(
                "{PURCHASES_PATH}/products/credits_50/tokens/{PURCHASE_TOKEN}:consume"
            )))
            .and(bearer_token("access-token"))
            .respond_with(ResponseTemplate::new(response_status))
            .expect(1)
            .mount(&self.server)
            .await;
        self.verifier.consume_purchase(PackId::Credits50, PURCHASE_TOKEN).await
    }
}

fn create_purchase(purchase_state: &str, consumption_state: &str) -> Value {
    json!({
        "purchaseStateContext": {"purchaseState": purchase_state},
        "productLineItem": [{
            "productId": "credits_50",
            "productOfferDetails": {"quantity": 3, "consumptionState": format!("CONSUMPTION_STATE_{consumption_state}")},
        }],
    })
}

fn create_paid_purchase() -> Value {
    create_purchase("PURCHASED", "YET_TO_BE_CONSUMED")
}

fn create_lookup_response(purchase: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(purchase)
}

async fn verify_purchase(lookup_response: ResponseTemplate) -> Result<VerifiedPurchase, ReceiptError> {
    let play = MockPlay::start(lookup_response).await;
    verify_receipt(&play.verifier, &format!("google:{PURCHASE_TOKEN}")).await
}

#[tokio::test]
async fn takes_pack_and_quantity_from_lookup() {
    let purchase = verify_purchase(create_lookup_response(create_paid_purchase()))
        .await
        .unwrap();

    let expected_purchase = VerifiedPurchase {
        order_key: format!("google:{PURCHASE_TOKEN}"),
        pack_id: PackId::Credits50,
        quantity: 3,
        is_test: false,
        consume_token: Some(PURCHASE_TOKEN.into()),
    };
    assert_eq!(purchase, expected_purchase);
}

#[tokio::test]
async fn marks_licence_tester_purchase_as_test() {
    let mut purchase = create_paid_purchase();
    purchase["testPurchaseContext"] = json!({"fopType": "TEST"});

    assert!(verify_purchase(create_lookup_response(purchase)).await.unwrap().is_test);
}

#[tokio::test]
async fn returns_no_consume_token_for_consumed_purchase() {
    let purchase = verify_purchase(create_lookup_response(create_purchase("PURCHASED", "CONSUMED")))
        .await
        .unwrap();

    assert_eq!(purchase.consume_token, None);
}

#[tokio::test]
async fn reports_pending_purchase_as_unavailable() {
    assert_unavailable(verify_purchase(create_lookup_response(create_purchase("PENDING", "YET_TO_BE_CONSUMED"))).await);
}

#[tokio::test]
async fn rejects_cancelled_purchase() {
    let result = verify_purchase(create_lookup_response(create_purchase(
        "CANCELLED",
        "YET_TO_BE_CONSUMED",
    )))
    .await;

    assert_invalid(result, "receipt is for a cancelled purchase");
}

#[tokio::test]
async fn rejects_unknown_token() {
    assert_invalid(
        verify_purchase(ResponseTemplate::new(400)).await,
        "receipt is unknown to Google Play",
    );
}

#[tokio::test]
async fn reports_outage_or_denied_access_as_unavailable() {
    for status in [401, 403, 429, 503] {
        assert_unavailable(verify_purchase(ResponseTemplate::new(status)).await);
    }
}

#[tokio::test]
async fn reports_unknown_package_as_unavailable() {
    let body = json!({"error": {"errors": [{"reason": "applicationNotFound"}]}});

    assert_unavailable(verify_purchase(ResponseTemplate::new(404).set_body_json(body)).await);
}

#[tokio::test]
async fn rejects_alternative_spelling_of_valid_token() {
    let play = MockPlay::start(create_lookup_response(create_paid_purchase())).await;

    for token in [
        format!("{PURCHASE_TOKEN}?1"),
        format!("{PURCHASE_TOKEN}#1"),
        format!("a/../{PURCHASE_TOKEN}"),
    ] {
        let result = verify_receipt(&play.verifier, &format!("google:{token}")).await;

        assert_invalid(result, "receipt is not a Google Play purchase token");
    }
}

#[tokio::test]
async fn consumes_purchase() {
    let play = MockPlay::start(create_lookup_response(create_paid_purchase())).await;

    assert!(play.consume_purchase(204).await.is_ok());
}

#[tokio::test]
async fn accepts_purchase_that_the_app_consumed_first() {
    let play = MockPlay::start(create_lookup_response(create_purchase("PURCHASED", "CONSUMED"))).await;

    assert!(play.consume_purchase(400).await.is_ok());
}

#[tokio::test]
async fn reports_failed_consume_call_as_unavailable() {
    let play = MockPlay::start(create_lookup_response(create_paid_purchase())).await;

    assert_unavailable(play.consume_purchase(503).await);
}
