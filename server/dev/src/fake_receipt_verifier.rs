use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use platemark_entity::purchase::Store;
use platemark_receipts::{Purchase, PurchaseState, Receipt, ReceiptError, ReceiptVerifier};
use platemark_server::state::ReceiptVerifiers;
use serde::Deserialize;

/// The unsigned JSON that the app's fake `Billing` issues.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct FakeReceipt {
    transaction_id: String,
    original_transaction_id: Option<String>,
    product_id: String,
    workspace_id: Option<String>,
    quantity: Option<u16>,
    expires_at: Option<DateTime<Utc>>,
    /// `pending` or `revoked`. Without it, the purchase is paid.
    state: Option<String>,
}

/// Accepts every well-formed fake receipt, also as a notification.
struct FakeReceiptVerifier;

#[async_trait]
impl ReceiptVerifier for FakeReceiptVerifier {
    async fn verify_receipt(&self, receipt: &Receipt<'_>) -> Result<Purchase, ReceiptError> {
        parse_fake_receipt(receipt.token)
    }

    fn verify_notification(&self, payload: &str) -> Result<Option<Purchase>, ReceiptError> {
        parse_fake_receipt(payload).map(Some)
    }
}

pub fn build_fake_receipt_verifiers() -> ReceiptVerifiers {
    let verifier: Arc<dyn ReceiptVerifier> = Arc::new(FakeReceiptVerifier);
    [(Store::AppStore, verifier)].into()
}

pub fn parse_fake_receipt(json: &str) -> Result<Purchase, ReceiptError> {
    let receipt: FakeReceipt =
        serde_json::from_str(json).map_err(|error| ReceiptError::Invalid(error.to_string()))?;
    Ok(Purchase {
        original_transaction_id: receipt
            .original_transaction_id
            .unwrap_or_else(|| receipt.transaction_id.clone()),
        transaction_id: receipt.transaction_id,
        product_id: receipt.product_id,
        state: match receipt.state.as_deref() {
            Some("pending") => PurchaseState::Pending,
            Some("revoked") => PurchaseState::Revoked,
            _ => PurchaseState::Paid,
        },
        quantity: receipt.quantity.unwrap_or(1),
        expires_at: receipt.expires_at,
        account_id: receipt.workspace_id,
    })
}
