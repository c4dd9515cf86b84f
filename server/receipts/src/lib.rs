//! Verifies App Store and Google Play purchases. Knows no database and no product catalogue.

mod app_store;
mod google_play;

use async_trait::async_trait;
use chrono::{DateTime, Utc};

pub use self::{
    app_store::AppStoreVerifier,
    google_play::{GooglePlayVerifier, ServiceAccount},
};

/// What the app claims to have bought.
pub struct Receipt<'a> {
    pub product_id: &'a str,
    pub is_subscription: bool,
    /// An App Store signed transaction, or a Google Play purchase token.
    pub token: &'a str,
}

/// What the store confirms.
#[derive(Clone, Debug, PartialEq)]
pub struct Purchase {
    /// Unique within the store. An App Store renewal has a new one; a Google Play renewal does not.
    pub transaction_id: String,
    /// The transaction that this one renews or replaces, or else `transaction_id`.
    pub original_transaction_id: String,
    pub product_id: String,
    pub state: PurchaseState,
    pub quantity: u16,
    /// The end of a subscription's paid period.
    pub expires_at: Option<DateTime<Utc>>,
    /// The value that the app attached when it started the purchase.
    pub account_id: Option<String>,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub enum PurchaseState {
    Pending,
    Paid,
    /// Refunded, cancelled before payment, or replaced by an upgrade.
    Revoked,
}

#[derive(Debug, thiserror::Error)]
pub enum ReceiptError {
    #[error("{0}")]
    Invalid(String),
    /// The receipt may be valid, so the caller can try again.
    #[error("the store is unavailable: {0}")]
    StoreUnavailable(String),
}

#[derive(Debug, thiserror::Error)]
#[error("{0}")]
pub struct ConfigurationError(String);

#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    /// The returned purchase has the receipt's `product_id`.
    async fn verify_receipt(&self, receipt: &Receipt<'_>) -> Result<Purchase, ReceiptError>;

    /// Returns the purchase that a notification from the store concerns, if any.
    fn verify_notification(&self, _payload: &str) -> Result<Option<Purchase>, ReceiptError> {
        Err(ReceiptError::Invalid(
            "the store sends no signed notifications".to_owned(),
        ))
    }
}
