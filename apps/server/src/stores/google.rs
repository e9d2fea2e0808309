//! Looks up and consumes one-time purchases through the Google Play Developer API.

use std::time::Duration;

use anyhow::{Context, anyhow};
use gcp_auth::{CustomServiceAccount, TokenProvider};
use reqwest::header::CONTENT_LENGTH;
use reqwest::{Client, RequestBuilder, StatusCode};
use serde::Deserialize;
use tokio::time::timeout;

use super::config::GoogleConfig;
use super::{parse_pack_id, parse_quantity, reject_receipt};
use crate::packs::PackId;
use crate::receipts::{ReceiptError, VerifiedPurchase};

pub const API_URL: &str = "https://androidpublisher.googleapis.com/androidpublisher/v3";
const OAUTH_SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ProductPurchase {
    purchase_state_context: PurchaseStateContext,
    #[serde(default)]
    product_line_item: Vec<LineItem>,
    test_purchase_context: Option<serde::de::IgnoredAny>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PurchaseStateContext {
    purchase_state: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    #[serde(default)]
    product_offer_details: OfferDetails,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct OfferDetails {
    quantity: Option<i32>,
    consumption_state: Option<String>,
}

pub struct GooglePlay {
    http: Client,
    service_account: CustomServiceAccount,
    purchases_url: String,
}

impl GooglePlay {
    pub fn new(config: &GoogleConfig, api_url: &str) -> anyhow::Result<Self> {
        let key_path = &config.service_account_key_path;
        Ok(Self {
            http: Client::builder().build()?,
            service_account: CustomServiceAccount::from_file(key_path)
                .with_context(|| format!("cannot load GOOGLE_SERVICE_ACCOUNT_KEY_PATH {}", key_path.display()))?,
            purchases_url: format!("{api_url}/applications/{}/purchases", config.package_name),
        })
    }

    pub async fn verify_purchase(&self, token: &str) -> Result<VerifiedPurchase, ReceiptError> {
        let purchase = self.fetch_purchase(token).await?;
        match purchase.purchase_state_context.purchase_state.as_str() {
            "PURCHASED" => {}
            "CANCELLED" => return Err(reject_receipt("is for a cancelled purchase")),
            state => {
                return Err(ReceiptError::Unavailable(anyhow!(
                    "the Google Play purchaseState is {state}"
                )));
            }
        }
        let [item] = purchase.product_line_item.as_slice() else {
            return Err(reject_receipt("must be for exactly one product"));
        };
        let is_consumed = item.product_offer_details.consumption_state.as_deref() == Some("CONSUMPTION_STATE_CONSUMED");
        Ok(VerifiedPurchase {
            // Promotional purchases have no orderId.
            order_key: format!("google:{token}"),
            pack_id: parse_pack_id(&item.product_id)?,
            quantity: parse_quantity(item.product_offer_details.quantity)?,
            is_test: purchase.test_purchase_context.is_some(),
            consume_token: (!is_consumed).then(|| token.to_owned()),
        })
    }

    /// Consuming also acknowledges the purchase, which Google Play would otherwise refund after three days.
    pub async fn consume_purchase(&self, pack_id: PackId, token: &str) -> Result<(), ReceiptError> {
        let url = format!(
            "{}/products/{}/tokens/{token}:consume",
            self.purchases_url,
            pack_id.product_id()
        );
        let (status, _) = self.send_request(self.http.post(url).header(CONTENT_LENGTH, 0)).await?;
        // The call fails when the app consumed the purchase first.
        if status.is_success() || self.verify_purchase(token).await?.consume_token.is_none() {
            return Ok(());
        }
        Err(ReceiptError::Unavailable(anyhow!(
            "the Google Play consume call returned status {status}"
        )))
    }

    async fn fetch_purchase(&self, token: &str) -> Result<ProductPurchase, ReceiptError> {
        if !is_purchase_token(token) {
            return Err(reject_receipt("is not a Google Play purchase token"));
        }
        let url = format!("{}/productsv2/tokens/{token}", self.purchases_url);
        let (status, body) = self.send_request(self.http.get(url)).await?;
        // A wrong GOOGLE_PACKAGE_NAME is the operator's error, and the receipt must stay redeemable.
        let is_unknown_package = body.contains("applicationNotFound");
        let cause = match status {
            StatusCode::OK => match serde_json::from_str(&body) {
                Ok(purchase) => return Ok(purchase),
                Err(_) => anyhow!("the Google Play lookup returned an unexpected body"),
            },
            _ if is_unknown_package => anyhow!("Google Play has no app named GOOGLE_PACKAGE_NAME"),
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE => {
                return Err(reject_receipt("is unknown to Google Play"));
            }
            _ => anyhow!("the Google Play lookup returned status {status}"),
        };
        Err(ReceiptError::Unavailable(cause))
    }

    async fn send_request(&self, request: RequestBuilder) -> Result<(StatusCode, String), ReceiptError> {
        let exchange = async {
            let access_token = self.service_account.token(&[OAUTH_SCOPE]).await?;
            // The URL contains the purchase token, which must not reach the logs.
            let response = request
                .bearer_auth(access_token.as_str())
                .send()
                .await
                .map_err(reqwest::Error::without_url)?;
            anyhow::Ok((
                response.status(),
                response.text().await.map_err(reqwest::Error::without_url)?,
            ))
        };
        timeout(REQUEST_TIMEOUT, exchange)
            .await
            .unwrap_or_else(|elapsed| Err(elapsed.into()))
            .map_err(|error| ReceiptError::Unavailable(error.context("the Google Play request failed")))
    }
}

/// The token is both a URL path segment and the order's identity. With URL syntax allowed, `token?1` and `token?2`
/// would be two orders for one purchase.
fn is_purchase_token(token: &str) -> bool {
    !token.is_empty()
        && token
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || b"._-".contains(&byte))
}
