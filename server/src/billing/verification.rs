use platemark_entity::purchase::Store;
use platemark_receipts::{Purchase, Receipt, ReceiptError, ReceiptVerifier};
use sea_orm::ActiveEnum;

use super::catalog::{Product, get_product};
use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    state::AppState,
};

pub fn get_verifier(state: &AppState, store: Store) -> ApiResult<&dyn ReceiptVerifier> {
    match state.receipt_verifiers.get(&store) {
        Some(verifier) => Ok(verifier.as_ref()),
        None => Err(ApiError::new(
            ErrorCode::BillingUnavailable,
            format!("the server has no settings for store {}", store.to_value()),
        )),
    }
}

pub async fn verify_receipt(
    state: &AppState,
    store: Store,
    product_id: &str,
    token: &str,
) -> ApiResult<Purchase> {
    let receipt = Receipt {
        product_id,
        is_subscription: matches!(get_product(product_id)?, Product::Subscription(_)),
        token,
    };
    Ok(get_verifier(state, store)?.verify_receipt(&receipt).await?)
}

impl From<ReceiptError> for ApiError {
    fn from(error: ReceiptError) -> Self {
        match error {
            ReceiptError::Invalid(reason) => Self::new(ErrorCode::InvalidReceipt, reason),
            ReceiptError::StoreUnavailable(_) => {
                tracing::error!("{error}");
                Self::new(ErrorCode::BillingUnavailable, "the store is unavailable")
            }
        }
    }
}
