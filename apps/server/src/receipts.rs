//! The interface between the ledger and the app stores.

use async_trait::async_trait;

use crate::packs::PackId;

/// What the client says it bought. No field is trusted.
pub struct ReceiptClaim {
    pub pack_id: PackId,
    pub order_id: String,
    /// `apple:<signed transaction>` or `google:<purchase token>`.
    pub receipt: String,
}

/// What the store says was bought.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct VerifiedPurchase {
    /// The order's identity, unique across stores: `apple:<transactionId>` or `google:<purchaseToken>`.
    pub order_key: String,
    pub pack_id: PackId,
    /// At least 1.
    pub quantity: u16,
    /// A Sandbox or licence-tester purchase, for which no money was paid.
    pub is_test: bool,
    /// The argument for [`ReceiptVerifier::consume_purchase`], when the store still expects that call.
    pub consume_token: Option<String>,
}

/// Both variants are logged, so neither may contain a receipt, a purchase token or a URL that holds one.
#[derive(Debug, thiserror::Error)]
pub enum ReceiptError {
    /// The receipt will never be accepted. The message is sent to the client.
    #[error("{0}")]
    Invalid(String),
    /// The store is unreachable or not configured, or the payment is pending. The client retries later.
    #[error("{0:#}")]
    Unavailable(anyhow::Error),
}

#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    async fn verify_receipt(&self, claim: &ReceiptClaim) -> Result<VerifiedPurchase, ReceiptError>;

    /// Tells the store that a purchase was credited. Succeeds if the purchase is already consumed.
    async fn consume_purchase(&self, pack_id: PackId, consume_token: &str) -> Result<(), ReceiptError>;
}
