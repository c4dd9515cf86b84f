use axum::http::StatusCode;
use platemark_receipts::{Purchase, PurchaseState, Receipt, ReceiptError, ReceiptVerifier};
use serde_json::{Value, json};

use crate::{assert_invalid, google_play_mock::start_mock};

const PRODUCT_PATH: &str = "products/credits/tokens/token-1";
const PRODUCT_RECEIPT: Receipt = Receipt {
    product_id: "credits",
    is_subscription: false,
    token: "token-1",
};

async fn verify_product(status: StatusCode, body: Value) -> Result<Purchase, ReceiptError> {
    let verifier = start_mock(PRODUCT_PATH, status, body).await;
    verifier.verify_receipt(&PRODUCT_RECEIPT).await
}

async fn verify_subscription(body: Value) -> Result<Purchase, ReceiptError> {
    let verifier = start_mock("subscriptionsv2/tokens/token-2", StatusCode::OK, body).await;
    let receipt = Receipt {
        product_id: "pro",
        is_subscription: true,
        token: "token-2",
    };
    verifier.verify_receipt(&receipt).await
}

#[tokio::test]
async fn product_token_gives_its_purchase() {
    let body =
        json!({ "purchaseState": 0, "quantity": 3, "obfuscatedExternalAccountId": "account" });

    let purchase = verify_product(StatusCode::OK, body).await;

    let expected = Purchase {
        transaction_id: "token-1".into(),
        original_transaction_id: "token-1".into(),
        product_id: "credits".into(),
        state: PurchaseState::Paid,
        quantity: 3,
        expires_at: None,
        account_id: Some("account".into()),
    };
    assert_eq!(purchase.unwrap(), expected);
}

#[tokio::test]
async fn cancelled_or_pending_product_is_not_paid() {
    for (purchase_state, expected) in [(1, PurchaseState::Revoked), (2, PurchaseState::Pending)] {
        let body = json!({ "purchaseState": purchase_state });

        let purchase = verify_product(StatusCode::OK, body).await;

        assert_eq!(purchase.unwrap().state, expected);
    }
}

#[tokio::test]
async fn token_of_another_product_is_invalid() {
    let body = json!({ "purchaseState": 0, "productId": "other" });

    assert_invalid(
        verify_product(StatusCode::OK, body).await,
        "product credits",
    );
}

#[tokio::test]
async fn unknown_token_is_invalid() {
    assert_invalid(
        verify_product(StatusCode::BAD_REQUEST, json!({})).await,
        "400",
    );
}

#[tokio::test]
async fn token_with_added_characters_does_not_name_the_same_purchase() {
    let verifier = start_mock(PRODUCT_PATH, StatusCode::OK, json!({ "purchaseState": 0 })).await;

    for token in [
        "token-1?a",
        "token-1#a",
        "token%2D1",
        "../tokens/token-1",
        "token-1\n",
    ] {
        let receipt = Receipt {
            token,
            ..PRODUCT_RECEIPT
        };

        assert_invalid(verifier.verify_receipt(&receipt).await, "purchase token");
    }
}

#[tokio::test]
async fn outage_or_missing_permission_is_not_an_invalid_receipt() {
    for status in [StatusCode::SERVICE_UNAVAILABLE, StatusCode::UNAUTHORIZED] {
        let result = verify_product(status, json!({})).await;

        assert!(
            matches!(result, Err(ReceiptError::StoreUnavailable(_))),
            "{result:?}"
        );
    }
}

#[tokio::test]
async fn subscription_token_gives_its_purchase() {
    let purchase = verify_subscription(json!({
        "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
        "lineItems": [{ "productId": "pro", "expiryTime": "2030-01-01T00:00:00.500Z" }],
        "linkedPurchaseToken": "token-1",
        "externalAccountIdentifiers": { "obfuscatedExternalAccountId": "account" },
    }))
    .await;

    let expected = Purchase {
        transaction_id: "token-2".into(),
        original_transaction_id: "token-1".into(),
        product_id: "pro".into(),
        state: PurchaseState::Paid,
        quantity: 1,
        expires_at: Some("2030-01-01T00:00:00.500Z".parse().unwrap()),
        account_id: Some("account".into()),
    };
    assert_eq!(purchase.unwrap(), expected);
}

#[tokio::test]
async fn subscription_that_awaits_payment_is_pending() {
    let purchase = verify_subscription(json!({
        "subscriptionState": "SUBSCRIPTION_STATE_PENDING",
        "lineItems": [{ "productId": "pro" }],
    }))
    .await;

    assert_eq!(purchase.unwrap().state, PurchaseState::Pending);
}

#[tokio::test]
async fn subscription_to_another_product_is_invalid() {
    let result = verify_subscription(json!({
        "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
        "lineItems": [{ "productId": "other", "expiryTime": "2030-01-01T00:00:00Z" }],
    }))
    .await;

    assert_invalid(result, "product pro");
}
