//! Verifies StoreKit 2 signed transactions offline, against the operator's copy of Apple's root certificate.

use std::fs;

use anyhow::{Context, ensure};
use app_store_server_library::models::app_store_environment::Environment;
use app_store_server_library::models::jws_transaction_decoded_payload::JWSTransactionDecodedPayload;
use app_store_server_library::models::product_type::ProductType;
use app_store_server_library::signed_data_verifier::{SignedDataVerifier, SignedDataVerifierError};

use super::config::AppleConfig;
use super::{parse_pack_id, parse_quantity, reject_receipt};
use crate::receipts::{ReceiptError, VerifiedPurchase};

/// An ASN.1 SEQUENCE with a two-byte length.
const DER_CERTIFICATE_PREFIX: [u8; 2] = [0x30, 0x82];

/// There is no verifier for the Xcode and LocalTesting environments, because those skip the signature check.
pub struct AppleStore {
    production_verifier: SignedDataVerifier,
    /// App Review and TestFlight buy in Sandbox.
    sandbox_verifier: SignedDataVerifier,
}

impl AppleStore {
    pub fn new(config: &AppleConfig) -> anyhow::Result<Self> {
        let path = config.root_certificate_path.display();
        let root_certificate = fs::read(&config.root_certificate_path)
            .with_context(|| format!("cannot read APPLE_ROOT_CERTIFICATE_PATH {path}"))?;
        // The verifier accepts any bytes as a root, and would then reject every genuine receipt.
        ensure!(
            root_certificate.starts_with(&DER_CERTIFICATE_PREFIX),
            "APPLE_ROOT_CERTIFICATE_PATH {path} must be a certificate in DER format"
        );
        let create_verifier = |environment: Environment| {
            let enable_online_checks = false;
            SignedDataVerifier::new(
                vec![root_certificate.clone()],
                environment,
                config.bundle_id.clone(),
                Some(config.app_id),
                enable_online_checks,
            )
        };
        Ok(Self {
            production_verifier: create_verifier(Environment::Production)?,
            sandbox_verifier: create_verifier(Environment::Sandbox)?,
        })
    }

    pub fn verify_transaction(&self, signed_transaction: &str) -> Result<VerifiedPurchase, ReceiptError> {
        let transaction = self.decode_transaction(signed_transaction).map_err(|error| {
            reject_receipt(match error {
                SignedDataVerifierError::InvalidAppIdentifier => "is for another app",
                SignedDataVerifierError::InvalidEnvironment => "is from neither Production nor Sandbox",
                _ => "is not signed by the App Store",
            })
        })?;
        if transaction.revocation_date.is_some() {
            return Err(reject_receipt("was revoked"));
        }
        if transaction.r#type != Some(ProductType::Consumable) {
            return Err(reject_receipt("is not for a consumable product"));
        }
        let transaction_id = transaction
            .transaction_id
            .ok_or_else(|| reject_receipt("has no transactionId"))?;
        Ok(VerifiedPurchase {
            order_key: format!("apple:{transaction_id}"),
            pack_id: parse_pack_id(&transaction.product_id.unwrap_or_default())?,
            quantity: parse_quantity(transaction.quantity)?,
            is_test: transaction.environment != Some(Environment::Production),
            consume_token: None,
        })
    }

    fn decode_transaction(
        &self,
        signed_transaction: &str,
    ) -> Result<JWSTransactionDecodedPayload, SignedDataVerifierError> {
        match self
            .production_verifier
            .verify_and_decode_signed_transaction(signed_transaction)
        {
            Err(SignedDataVerifierError::InvalidEnvironment) => self
                .sandbox_verifier
                .verify_and_decode_signed_transaction(signed_transaction),
            result => result,
        }
    }
}
