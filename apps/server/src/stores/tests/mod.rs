mod apple;
mod google;

use clap::Parser;

use super::{StoreVerifier, StoresConfig};
use crate::packs::PackId;
use crate::receipts::{ReceiptClaim, ReceiptError, ReceiptVerifier, VerifiedPurchase};

#[derive(Debug, Parser)]
struct Arguments {
    #[command(flatten)]
    stores: StoresConfig,
}

/// The claim always names the largest pack, which no store should believe.
async fn verify_receipt(verifier: &StoreVerifier, receipt: &str) -> Result<VerifiedPurchase, ReceiptError> {
    let claim = ReceiptClaim {
        pack_id: PackId::Credits150,
        order_id: "claimed-order".into(),
        receipt: receipt.into(),
    };
    verifier.verify_receipt(&claim).await
}

#[track_caller]
fn assert_invalid(result: Result<VerifiedPurchase, ReceiptError>, expected_message: &str) {
    assert!(
        matches!(&result, Err(ReceiptError::Invalid(message)) if message == expected_message),
        "{result:?}"
    );
}

#[track_caller]
fn assert_unavailable<T: std::fmt::Debug>(result: Result<T, ReceiptError>) {
    assert!(matches!(result, Err(ReceiptError::Unavailable(_))), "{result:?}");
}

#[tokio::test]
async fn reports_unconfigured_store_as_unavailable() {
    let verifier = StoreVerifier::new(&StoresConfig::default()).unwrap();

    assert_unavailable(verify_receipt(&verifier, "apple:transaction").await);
    assert_unavailable(verify_receipt(&verifier, "google:token").await);
}

#[tokio::test]
async fn rejects_receipt_without_store_prefix() {
    let verifier = StoreVerifier::new(&StoresConfig::default()).unwrap();

    assert_invalid(
        verify_receipt(&verifier, "fake:receipt").await,
        "receipt must start with apple: or google:",
    );
}

#[test]
fn rejects_partly_configured_store() {
    let error = Arguments::try_parse_from(["server", "--apple-bundle-id", "app.scribloop"]).unwrap_err();

    assert!(error.to_string().contains("--apple-root-certificate-path"), "{error}");
}
