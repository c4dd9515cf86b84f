//! The resources of the Google Play Developer API, version 3.

use chrono::{DateTime, Utc};
use serde::Deserialize;

use crate::{Purchase, PurchaseState, Receipt, ReceiptError};

const PRODUCT_STATE_PURCHASED: u8 = 0;
const PRODUCT_STATE_PENDING: u8 = 2;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ProductPurchase {
    purchase_state: u8,
    product_id: Option<String>,
    quantity: Option<u16>,
    obfuscated_external_account_id: Option<String>,
}

impl ProductPurchase {
    pub fn into_purchase(self, receipt: &Receipt) -> Result<Purchase, ReceiptError> {
        if self.product_id.is_some_and(|id| id != receipt.product_id) {
            return Err(build_product_error(receipt));
        }
        Ok(Purchase {
            transaction_id: receipt.token.to_owned(),
            original_transaction_id: receipt.token.to_owned(),
            product_id: receipt.product_id.to_owned(),
            state: match self.purchase_state {
                PRODUCT_STATE_PURCHASED => PurchaseState::Paid,
                PRODUCT_STATE_PENDING => PurchaseState::Pending,
                _ => PurchaseState::Revoked,
            },
            quantity: self.quantity.unwrap_or(1),
            expires_at: None,
            account_id: self.obfuscated_external_account_id,
        })
    }
}

/// Google's `SubscriptionPurchaseV2`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SubscriptionPurchase {
    subscription_state: String,
    line_items: Vec<LineItem>,
    linked_purchase_token: Option<String>,
    #[serde(default)]
    external_account_identifiers: AccountIdentifiers,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct AccountIdentifiers {
    obfuscated_external_account_id: Option<String>,
}

impl SubscriptionPurchase {
    pub fn into_purchase(self, receipt: &Receipt) -> Result<Purchase, ReceiptError> {
        let line_item = self
            .line_items
            .into_iter()
            .find(|item| item.product_id == receipt.product_id)
            .ok_or_else(|| build_product_error(receipt))?;
        Ok(Purchase {
            transaction_id: receipt.token.to_owned(),
            original_transaction_id: self
                .linked_purchase_token
                .unwrap_or_else(|| receipt.token.to_owned()),
            product_id: line_item.product_id,
            state: match self.subscription_state.as_str() {
                "SUBSCRIPTION_STATE_PENDING" => PurchaseState::Pending,
                "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED" => PurchaseState::Revoked,
                // On hold, paused or expired, `expiryTime` lies in the past.
                _ => PurchaseState::Paid,
            },
            quantity: 1,
            expires_at: line_item.expiry_time,
            account_id: self
                .external_account_identifiers
                .obfuscated_external_account_id,
        })
    }
}

fn build_product_error(receipt: &Receipt) -> ReceiptError {
    ReceiptError::Invalid(format!(
        "the purchase does not include product {}",
        receipt.product_id
    ))
}
