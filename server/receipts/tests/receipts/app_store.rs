use chrono::DateTime;
use platemark_receipts::{
    AppStoreVerifier, Purchase, PurchaseState, Receipt, ReceiptError, ReceiptVerifier,
};
use serde_json::{Value, json};

use crate::{assert_invalid, certificate_authority::CertificateAuthority};

const JANUARY_2021_MS: i64 = 1_609_459_200_000;
const JANUARY_2023_MS: i64 = 1_672_531_200_000;

fn build_transaction() -> Value {
    json!({
        "transactionId": "1002",
        "originalTransactionId": "1001",
        "bundleId": "com.example.app",
        "environment": "Production",
        "productId": "pro",
        "quantity": 1,
        "appAccountToken": "account",
        "signedDate": JANUARY_2021_MS,
        "expiresDate": JANUARY_2023_MS,
    })
}

fn create_verifier(trusted: &CertificateAuthority) -> AppStoreVerifier {
    let [_, _, root] = &trusted.chain;
    AppStoreVerifier::new(root, "com.example.app".into(), "Production".into()).unwrap()
}

async fn verify_token(
    trusted: &CertificateAuthority,
    token: &str,
) -> Result<Purchase, ReceiptError> {
    let receipt = Receipt {
        product_id: "pro",
        is_subscription: true,
        token,
    };
    create_verifier(trusted).verify_receipt(&receipt).await
}

async fn verify_with_authority(authority: CertificateAuthority) -> Result<Purchase, ReceiptError> {
    verify_token(&authority, &authority.sign_payload(&build_transaction())).await
}

async fn verify_with_claim(name: &str, value: Value) -> Result<Purchase, ReceiptError> {
    let authority = CertificateAuthority::create();
    let mut transaction = build_transaction();
    transaction[name] = value;
    verify_token(&authority, &authority.sign_payload(&transaction)).await
}

#[tokio::test]
async fn signed_transaction_gives_its_purchase() {
    let purchase = verify_with_authority(CertificateAuthority::create()).await;

    let expected = Purchase {
        transaction_id: "1002".into(),
        original_transaction_id: "1001".into(),
        product_id: "pro".into(),
        state: PurchaseState::Paid,
        quantity: 1,
        expires_at: DateTime::from_timestamp_millis(JANUARY_2023_MS),
        account_id: Some("account".into()),
    };
    assert_eq!(purchase.unwrap(), expected);
}

#[tokio::test]
async fn transaction_of_another_app_environment_or_product_is_invalid() {
    for (name, value) in [
        ("bundleId", "com.example.other"),
        ("environment", "Sandbox"),
        ("productId", "credits"),
    ] {
        assert_invalid(verify_with_claim(name, json!(value)).await, name);
    }
}

#[tokio::test]
async fn refunded_or_upgraded_transaction_is_revoked() {
    for (name, value) in [
        ("revocationDate", json!(JANUARY_2021_MS)),
        ("isUpgraded", json!(true)),
    ] {
        let purchase = verify_with_claim(name, value).await.unwrap();

        assert_eq!(purchase.state, PurchaseState::Revoked, "{name}");
    }
}

#[tokio::test]
async fn transaction_signed_after_the_certificate_expired_is_invalid() {
    let result = verify_with_claim("signedDate", json!(JANUARY_2023_MS)).await;

    assert_invalid(result, "CertExpired");
}

#[tokio::test]
async fn chain_to_another_root_is_invalid() {
    let token = CertificateAuthority::create().sign_payload(&build_transaction());

    let result = verify_token(&CertificateAuthority::create(), &token).await;

    assert_invalid(result, "signature is invalid");
}

#[tokio::test]
async fn signature_by_another_key_is_invalid() {
    let mut authority = CertificateAuthority::create();
    authority.leaf_key = CertificateAuthority::create().leaf_key;

    assert_invalid(verify_with_authority(authority).await, "InvalidSignature");
}

#[tokio::test]
async fn leaf_without_the_receipt_signing_extension_is_invalid() {
    let authority = CertificateAuthority::create_with(|leaf, _| leaf.custom_extensions.clear());

    assert_invalid(verify_with_authority(authority).await, "6.11.1");
}

#[tokio::test]
async fn intermediate_without_the_developer_relations_extension_is_invalid() {
    let authority =
        CertificateAuthority::create_with(|_, intermediate| intermediate.custom_extensions.clear());

    assert_invalid(verify_with_authority(authority).await, "6.2.1");
}

#[test]
fn notification_gives_the_purchase_of_its_transaction() {
    let authority = CertificateAuthority::create();
    let data = json!({ "signedTransactionInfo": authority.sign_payload(&build_transaction()) });
    let payload = authority.sign_payload(&json!({ "signedDate": JANUARY_2021_MS, "data": data }));

    let purchase = create_verifier(&authority).verify_notification(&payload);

    assert_eq!(purchase.unwrap().unwrap().transaction_id, "1002");
}

#[test]
fn notification_without_a_transaction_gives_no_purchase() {
    let authority = CertificateAuthority::create();
    let payload = authority.sign_payload(&json!({ "signedDate": JANUARY_2021_MS, "data": {} }));

    let purchase = create_verifier(&authority).verify_notification(&payload);

    assert_eq!(purchase.unwrap(), None);
}
