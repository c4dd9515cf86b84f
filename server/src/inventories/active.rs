//! Rules about active inventories, which are those that are not deleted.

use platemark_entity::{SyncedRecord, inventory};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, PaginatorTrait, QueryFilter};
use uuid::Uuid;

use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    records::get_record,
    write_transaction::WriteTransaction,
};

/// Answers 404 for an inventory that `access` may not view, and 422 for a deleted one.
pub async fn get_active_inventory(
    connection: &impl ConnectionTrait,
    access: &Access,
    id: Uuid,
) -> ApiResult<inventory::Model> {
    let inventory = get_record::<inventory::Entity>(connection, access, id).await?;
    require_active_inventory(&inventory)?;
    Ok(inventory)
}

/// Returns a record, deleted or not, of an active inventory in which `access` may write.
pub async fn get_editable_record<E: EntityTrait<Model: SyncedRecord>>(
    transaction: &WriteTransaction,
    access: &Access,
    id: Uuid,
) -> ApiResult<E::Model> {
    access.require_editor()?;
    let record = get_record::<E>(transaction, access, id).await?;
    if let Some(inventory_id) = record.inventory_id() {
        get_active_inventory(transaction, access, inventory_id).await?;
    }
    Ok(record)
}

pub fn require_active_inventory(inventory: &inventory::Model) -> ApiResult<()> {
    if inventory.deleted_at.is_some() {
        let detail = format!("inventory {} is deleted", inventory.id);
        return Err(ApiError::new(ErrorCode::InventoryDeleted, detail));
    }
    Ok(())
}

pub async fn count_active_inventories(
    connection: &impl ConnectionTrait,
    workspace_id: Uuid,
) -> ApiResult<u64> {
    let select = inventory::Entity::find()
        .filter(inventory::Column::WorkspaceId.eq(workspace_id))
        .filter(inventory::Column::DeletedAt.is_null());
    Ok(select.count(connection).await?)
}

/// Answers 402 unless the plan has room for one more active inventory.
pub async fn check_inventory_limit(transaction: &WriteTransaction) -> ApiResult<()> {
    let workspace = transaction.workspace();
    let limit = workspace.get_effective_plan().get_inventory_limit();
    if count_active_inventories(transaction, workspace.id).await? >= limit {
        let detail = format!("the plan allows {limit} active inventories");
        return Err(ApiError::new(ErrorCode::LimitReached, detail));
    }
    Ok(())
}
