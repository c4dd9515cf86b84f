//! Grants each store transaction once, to one workspace.

use platemark_entity::purchase::{self, Column, Store};
use platemark_receipts::{Purchase, PurchaseState};
use sea_orm::{
    ActiveEnum, ColumnTrait, Condition, ConnectionTrait, EntityTrait, Iterable, QueryFilter,
    QueryOrder, sea_query::OnConflict,
};
use uuid::Uuid;

use super::{
    catalog::{Product, get_product},
    dto::PurchaseStatus,
    subscriptions::{Entitlement, find_best_entitlement, update_subscribed_plan},
};
use crate::{
    credits::{CreditCause, change_credit_balance},
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    write_transaction::WriteTransaction,
};

/// Applies a verified `purchase` to the workspace of `transaction`.
pub async fn apply_purchase(
    transaction: &mut WriteTransaction,
    store: Store,
    purchase: &Purchase,
) -> ApiResult<PurchaseStatus> {
    let product = get_product(&purchase.product_id)?;
    let bound_workspace_id = find_bound_workspace_id(&*transaction, store, purchase).await?;
    if bound_workspace_id.is_some_and(|id| id != transaction.workspace().id) {
        return Err(build_reuse_error());
    }
    if purchase.state == PurchaseState::Pending {
        return Ok(PurchaseStatus::Pending);
    }
    let previous_entitlement = find_best_entitlement(transaction).await?;
    let previous_row = purchase::Entity::find_by_id((store, purchase.transaction_id.clone()))
        .one(&*transaction)
        .await?;
    let row = save_purchase(transaction, store, purchase, previous_row.as_ref()).await?;
    let status = get_status(product, &row, previous_row.as_ref());
    match product {
        Product::Subscription(_) => {
            update_subscribed_plan(transaction, previous_entitlement).await?
        }
        Product::Credits(credit_count) if status == PurchaseStatus::Granted => {
            let cause = CreditCause::Purchase {
                store_transaction_id: format!("{}:{}", store.to_value(), row.transaction_id),
            };
            let amount = credit_count * i32::from(purchase.quantity);
            change_credit_balance(transaction, amount, cause).await?;
        }
        Product::Credits(_) => {}
    }
    Ok(status)
}

/// Returns the workspace that the app named when it started `purchase`, or else the one that
/// received another transaction of the same subscription.
pub async fn find_bound_workspace_id(
    connection: &impl ConnectionTrait,
    store: Store,
    purchase: &Purchase,
) -> ApiResult<Option<Uuid>> {
    if let Some(Ok(workspace_id)) = purchase.account_id.as_deref().map(Uuid::parse_str) {
        return Ok(Some(workspace_id));
    }
    let is_related = Condition::any()
        .add(Column::TransactionId.eq(&purchase.original_transaction_id))
        .add(Column::OriginalTransactionId.eq(&purchase.original_transaction_id));
    let related_row = purchase::Entity::find()
        .filter(Column::Store.eq(store))
        .filter(is_related)
        .order_by_desc(Column::VerifiedAt)
        .one(connection)
        .await?;
    Ok(related_row.and_then(|row| row.workspace_id))
}

/// The primary key decides between workspaces that send the same transaction concurrently.
async fn save_purchase(
    transaction: &WriteTransaction,
    store: Store,
    purchase: &Purchase,
    previous_row: Option<&purchase::Model>,
) -> ApiResult<purchase::Model> {
    let workspace_id = transaction.workspace().id;
    let row = purchase::Model {
        store,
        transaction_id: purchase.transaction_id.clone(),
        original_transaction_id: purchase.original_transaction_id.clone(),
        workspace_id: Some(workspace_id),
        product_id: purchase.product_id.clone(),
        // A receipt that was signed before the refund must not undo it.
        is_revoked: purchase.state == PurchaseState::Revoked
            || previous_row.is_some_and(|row| row.is_revoked),
        expires_at: purchase.expires_at,
        verified_at: transaction.timestamp(),
    };
    let on_conflict = OnConflict::columns([Column::Store, Column::TransactionId])
        .update_columns(Column::iter())
        .action_and_where(Column::WorkspaceId.eq(workspace_id))
        .to_owned();
    let row_count = purchase::Entity::insert(purchase::ActiveModel::from(row.clone()))
        .on_conflict(on_conflict)
        .exec_without_returning(transaction)
        .await?;
    if row_count == 0 {
        return Err(build_reuse_error());
    }
    Ok(row)
}

fn get_status(
    product: Product,
    row: &purchase::Model,
    previous_row: Option<&purchase::Model>,
) -> PurchaseStatus {
    let is_expired = match product {
        Product::Subscription(_) => Entitlement::from_purchase(row).is_none(),
        Product::Credits(_) => row.is_revoked,
    };
    if is_expired {
        PurchaseStatus::Expired
    } else if previous_row.is_some_and(|previous| previous.expires_at == row.expires_at) {
        PurchaseStatus::AlreadyGranted
    } else {
        PurchaseStatus::Granted
    }
}

fn build_reuse_error() -> ApiError {
    ApiError::new(
        ErrorCode::ReceiptAlreadyUsed,
        "the purchase belongs to another workspace",
    )
}
