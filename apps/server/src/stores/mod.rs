//! Verifies purchases with the App Store and Google Play.

mod apple;
mod config;
mod google;
#[cfg(test)]
mod tests;

use anyhow::anyhow;
use async_trait::async_trait;

use self::apple::AppleStore;
pub use self::config::StoresConfig;
use self::google::GooglePlay;
use crate::packs::PackId;
use crate::receipts::{ReceiptClaim, ReceiptError, ReceiptVerifier, VerifiedPurchase};

/// Sends each receipt to the store that its prefix names. A store that is not configured is unavailable.
pub struct StoreVerifier {
    apple: Option<AppleStore>,
    google: Option<GooglePlay>,
}

impl StoreVerifier {
    /// Reads the configured key files. Makes no network request.
    pub fn new(config: &StoresConfig) -> anyhow::Result<Self> {
        Ok(Self {
            apple: config.apple.as_ref().map(AppleStore::new).transpose()?,
            google: config
                .google
                .as_ref()
                .map(|config| GooglePlay::new(config, google::API_URL))
                .transpose()?,
        })
    }
}

#[async_trait]
impl ReceiptVerifier for StoreVerifier {
    async fn verify_receipt(&self, claim: &ReceiptClaim) -> Result<VerifiedPurchase, ReceiptError> {
        match claim.receipt.split_once(':') {
            Some(("apple", transaction)) => {
                require_store(&self.apple, "the App Store")?.verify_transaction(transaction)
            }
            Some(("google", token)) => require_store(&self.google, "Google Play")?.verify_purchase(token).await,
            _ => Err(reject_receipt("must start with apple: or google:")),
        }
    }

    async fn consume_purchase(&self, pack_id: PackId, consume_token: &str) -> Result<(), ReceiptError> {
        require_store(&self.google, "Google Play")?
            .consume_purchase(pack_id, consume_token)
            .await
    }
}

fn require_store<'a, T>(store: &'a Option<T>, store_name: &str) -> Result<&'a T, ReceiptError> {
    store
        .as_ref()
        .ok_or_else(|| ReceiptError::Unavailable(anyhow!("{store_name} is not configured")))
}

fn reject_receipt(reason: &str) -> ReceiptError {
    ReceiptError::Invalid(format!("receipt {reason}"))
}

fn parse_pack_id(product_id: &str) -> Result<PackId, ReceiptError> {
    PackId::from_product_id(product_id).ok_or_else(|| reject_receipt("is not for a credit pack"))
}

/// Both stores may omit a quantity of 1.
fn parse_quantity(quantity: Option<i32>) -> Result<u16, ReceiptError> {
    let quantity = quantity.unwrap_or(1);
    u16::try_from(quantity)
        .ok()
        .filter(|&quantity| quantity > 0)
        .ok_or_else(|| reject_receipt(&format!("has an invalid quantity, {quantity}")))
}
