//! Stand-ins for the stores and the mail server.

use async_trait::async_trait;
use scribloop_server::mail::{Mailer, OperatorMail};
use scribloop_server::packs::PackId;
use scribloop_server::receipts::{ReceiptClaim, ReceiptError, ReceiptVerifier, VerifiedPurchase};

/// Accepts any receipt, and takes the pack and the order identity from the claim.
pub struct FakeReceiptVerifier;

#[async_trait]
impl ReceiptVerifier for FakeReceiptVerifier {
    async fn verify_receipt(&self, claim: &ReceiptClaim) -> Result<VerifiedPurchase, ReceiptError> {
        Ok(VerifiedPurchase {
            order_key: format!("fake:{}", claim.order_id),
            pack_id: claim.pack_id,
            quantity: 1,
            is_test: false,
            consume_token: None,
        })
    }

    async fn consume_purchase(&self, _pack_id: PackId, _consume_token: &str) -> Result<(), ReceiptError> {
        Ok(())
    }
}

/// Prints each mail to standard output.
pub struct ConsoleMailer;

#[async_trait]
impl Mailer for ConsoleMailer {
    async fn send_mail(&self, mail: OperatorMail) -> anyhow::Result<()> {
        println!("Mail to the operator: {}\n{}", mail.subject, mail.body);
        Ok(())
    }
}
