//! App Store signed transactions, which are verified without a request to Apple.

mod signature;

use async_trait::async_trait;
use chrono::{DateTime, Utc, serde::ts_milliseconds_option};
use serde::Deserialize;

use self::signature::SignatureVerifier;
use crate::{ConfigurationError, Purchase, PurchaseState, Receipt, ReceiptError, ReceiptVerifier};

/// Apple's `JWSTransactionDecodedPayload`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Transaction {
    transaction_id: String,
    original_transaction_id: String,
    bundle_id: String,
    environment: String,
    product_id: String,
    quantity: Option<u16>,
    app_account_token: Option<String>,
    #[serde(default, with = "ts_milliseconds_option")]
    expires_date: Option<DateTime<Utc>>,
    #[serde(default, with = "ts_milliseconds_option")]
    revocation_date: Option<DateTime<Utc>>,
    #[serde(default)]
    is_upgraded: bool,
}

/// Apple's `responseBodyV2DecodedPayload`.
#[derive(Deserialize)]
struct Notification {
    data: Option<NotificationData>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct NotificationData {
    signed_transaction_info: Option<String>,
}

pub struct AppStoreVerifier {
    signature_verifier: SignatureVerifier,
    bundle_id: String,
    environment: String,
}

impl AppStoreVerifier {
    /// `root_certificate` is in DER format. `environment` is `Production` or `Sandbox`.
    pub fn new(
        root_certificate: &[u8],
        bundle_id: String,
        environment: String,
    ) -> Result<Self, ConfigurationError> {
        Ok(Self {
            signature_verifier: SignatureVerifier::new(root_certificate)?,
            bundle_id,
            environment,
        })
    }

    fn verify_transaction(&self, token: &str) -> Result<Purchase, ReceiptError> {
        let transaction: Transaction = self.signature_verifier.decode_payload(token)?;
        check_claim("bundleId", &transaction.bundle_id, &self.bundle_id)?;
        check_claim("environment", &transaction.environment, &self.environment)?;
        let is_revoked = transaction.revocation_date.is_some() || transaction.is_upgraded;
        Ok(Purchase {
            transaction_id: transaction.transaction_id,
            original_transaction_id: transaction.original_transaction_id,
            product_id: transaction.product_id,
            state: if is_revoked {
                PurchaseState::Revoked
            } else {
                PurchaseState::Paid
            },
            quantity: transaction.quantity.unwrap_or(1),
            expires_at: transaction.expires_date,
            account_id: transaction.app_account_token,
        })
    }
}

#[async_trait]
impl ReceiptVerifier for AppStoreVerifier {
    async fn verify_receipt(&self, receipt: &Receipt<'_>) -> Result<Purchase, ReceiptError> {
        let purchase = self.verify_transaction(receipt.token)?;
        check_claim("productId", &purchase.product_id, receipt.product_id)?;
        Ok(purchase)
    }

    fn verify_notification(&self, payload: &str) -> Result<Option<Purchase>, ReceiptError> {
        let notification: Notification = self.signature_verifier.decode_payload(payload)?;
        notification
            .data
            .and_then(|data| data.signed_transaction_info)
            .map(|token| self.verify_transaction(&token))
            .transpose()
    }
}

fn check_claim(name: &str, actual: &str, expected: &str) -> Result<(), ReceiptError> {
    if actual != expected {
        let reason = format!("{name} is {actual}, expected {expected}");
        return Err(ReceiptError::Invalid(reason));
    }
    Ok(())
}
