use std::io::Write;

use base64::prelude::{BASE64_STANDARD, Engine};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair, date_time_ymd,
};
use serde_json::{Value, json};
use tempfile::NamedTempFile;

use super::{assert_invalid, verify_receipt};
use crate::packs::PackId;
use crate::receipts::{ReceiptError, VerifiedPurchase};
use crate::stores::config::AppleConfig;
use crate::stores::{StoreVerifier, StoresConfig};

const BUNDLE_ID: &str = "app.scribloop";
const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const RECEIPT_SIGNER_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];
const DEVELOPER_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 1, 2];
const UNSIGNED_MESSAGE: &str = "receipt is not signed by the App Store";

/// A root, an intermediate and a leaf certificate with the extensions that Apple's have.
struct CertificateChain {
    root_der: Vec<u8>,
    x5c: Vec<String>,
    leaf_key: KeyPair,
}

impl CertificateChain {
    fn generate(leaf_oid: &[u64]) -> Self {
        let generate_key = || KeyPair::generate_for(&rcgen::PKCS_ECDSA_P256_SHA256).unwrap();
        let authority = IsCa::Ca(BasicConstraints::Unconstrained);
        let root = CertifiedIssuer::self_signed(create_parameters("Root", authority, None), generate_key()).unwrap();
        let intermediate_parameters = create_parameters("Intermediate", authority, Some(INTERMEDIATE_OID));
        let intermediate = CertifiedIssuer::signed_by(intermediate_parameters, generate_key(), &root).unwrap();
        let leaf_key = generate_key();
        let leaf = create_parameters("Leaf", IsCa::ExplicitNoCa, Some(leaf_oid))
            .signed_by(&leaf_key, &intermediate)
            .unwrap();
        Self {
            root_der: root.der().to_vec(),
            x5c: [leaf.der(), intermediate.der(), root.der()]
                .map(|der| BASE64_STANDARD.encode(der))
                .to_vec(),
            leaf_key,
        }
    }

    fn sign_receipt(&self, overrides: Value) -> String {
        let mut transaction = json!({
            "transactionId": "2000000123",
            "bundleId": BUNDLE_ID,
            "productId": "credits_10",
            "type": "Consumable",
            "quantity": 2,
            "environment": "Production",
            "signedDate": to_epoch_milliseconds(2021),
        });
        transaction
            .as_object_mut()
            .unwrap()
            .extend(overrides.as_object().unwrap().clone());
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(self.x5c.clone());
        let key = EncodingKey::from_ec_der(&self.leaf_key.serialize_der());
        format!("apple:{}", jsonwebtoken::encode(&header, &transaction, &key).unwrap())
    }
}

/// Every certificate has expired by now, which is valid: dates are checked at the transaction's `signedDate`.
fn create_parameters(common_name: &str, is_ca: IsCa, oid: Option<&[u64]>) -> CertificateParams {
    const ASN1_NULL: [u8; 2] = [5, 0];
    let mut parameters = CertificateParams::default();
    parameters.distinguished_name.push(DnType::CommonName, common_name);
    parameters.is_ca = is_ca;
    parameters.not_before = date_time_ymd(2020, 1, 1);
    parameters.not_after = date_time_ymd(2022, 1, 1);
    parameters
        .custom_extensions
        .extend(oid.map(|oid| CustomExtension::from_oid_content(oid, ASN1_NULL.to_vec())));
    parameters
}

fn to_epoch_milliseconds(year: i32) -> i64 {
    date_time_ymd(year, 1, 1).unix_timestamp() * 1000
}

fn create_verifier(root_certificate: &[u8]) -> anyhow::Result<StoreVerifier> {
    let mut root_file = NamedTempFile::new()?;
    root_file.write_all(root_certificate)?;
    let apple = AppleConfig {
        bundle_id: BUNDLE_ID.into(),
        app_id: 1234,
        root_certificate_path: root_file.path().into(),
    };
    StoreVerifier::new(&StoresConfig {
        apple: Some(apple),
        google: None,
    })
}

async fn verify_transaction(overrides: Value) -> Result<VerifiedPurchase, ReceiptError> {
    let chain = CertificateChain::generate(RECEIPT_SIGNER_OID);
    verify_receipt(
        &create_verifier(&chain.root_der).unwrap(),
        &chain.sign_receipt(overrides),
    )
    .await
}

#[tokio::test]
async fn takes_pack_quantity_and_order_from_signed_transaction() {
    let purchase = verify_transaction(json!({})).await.unwrap();

    let expected_purchase = VerifiedPurchase {
        order_key: "apple:2000000123".into(),
        pack_id: PackId::Credits10,
        quantity: 2,
        is_test: false,
        consume_token: None,
    };
    assert_eq!(purchase, expected_purchase);
}

#[tokio::test]
async fn accepts_sandbox_transaction_as_test_purchase() {
    assert!(
        verify_transaction(json!({"environment": "Sandbox"}))
            .await
            .unwrap()
            .is_test
    );
}

#[tokio::test]
async fn rejects_signed_transaction_with_unacceptable_field() {
    let cases = [
        (json!({"bundleId": "com.example.other"}), "receipt is for another app"),
        (
            json!({"environment": "Xcode"}),
            "receipt is from neither Production nor Sandbox",
        ),
        (json!({"productId": "credits_1000"}), "receipt is not for a credit pack"),
        (
            json!({"type": "Non-Consumable"}),
            "receipt is not for a consumable product",
        ),
        (
            json!({"revocationDate": to_epoch_milliseconds(2021)}),
            "receipt was revoked",
        ),
        (json!({"quantity": 0}), "receipt has an invalid quantity, 0"),
        (json!({"transactionId": null}), "receipt has no transactionId"),
    ];
    for (overrides, expected_message) in cases {
        assert_invalid(verify_transaction(overrides).await, expected_message);
    }
}

#[tokio::test]
async fn rejects_transaction_signed_after_certificate_expiry() {
    assert_invalid(
        verify_transaction(json!({"signedDate": to_epoch_milliseconds(2023)})).await,
        UNSIGNED_MESSAGE,
    );
}

#[tokio::test]
async fn rejects_chain_from_another_root() {
    let verifier = create_verifier(&CertificateChain::generate(RECEIPT_SIGNER_OID).root_der).unwrap();
    let receipt = CertificateChain::generate(RECEIPT_SIGNER_OID).sign_receipt(json!({}));

    assert_invalid(verify_receipt(&verifier, &receipt).await, UNSIGNED_MESSAGE);
}

#[tokio::test]
async fn rejects_leaf_that_is_not_a_receipt_signer() {
    let chain = CertificateChain::generate(DEVELOPER_OID);
    let verifier = create_verifier(&chain.root_der).unwrap();

    assert_invalid(
        verify_receipt(&verifier, &chain.sign_receipt(json!({}))).await,
        UNSIGNED_MESSAGE,
    );
}

#[tokio::test]
async fn rejects_payload_with_signature_of_another_payload() {
    let chain = CertificateChain::generate(RECEIPT_SIGNER_OID);
    let verifier = create_verifier(&chain.root_der).unwrap();
    let paid_receipt = chain.sign_receipt(json!({}));
    let altered_receipt = chain.sign_receipt(json!({"productId": "credits_150"}));
    let (_, paid_signature) = paid_receipt.rsplit_once('.').unwrap();
    let (altered_content, _) = altered_receipt.rsplit_once('.').unwrap();

    let result = verify_receipt(&verifier, &format!("{altered_content}.{paid_signature}")).await;

    assert_invalid(result, UNSIGNED_MESSAGE);
}

#[test]
fn fails_at_startup_when_root_certificate_is_not_der() {
    let error = create_verifier(b"-----BEGIN CERTIFICATE-----").err().unwrap();

    assert!(
        error.to_string().contains("must be a certificate in DER format"),
        "{error}"
    );
}
