//! Imports are visible to those who may edit their inventory.

use platemark_entity::{
    import::{self, ImportStatus},
    inventory,
};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect, Select,
};
use uuid::Uuid;

use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    records::get_record,
};

const MAX_LISTED_COUNT: u64 = 20;

pub async fn get_editable_import(
    connection: &impl ConnectionTrait,
    access: &Access,
    id: Uuid,
) -> ApiResult<import::Model> {
    let import = import::Entity::find_by_id(id)
        .filter(import::Column::WorkspaceId.eq(access.workspace.id))
        .one(connection)
        .await?
        .filter(|import| access.can_view_inventory(import.inventory_id))
        .ok_or_else(|| ApiError::not_found("import", id))?;
    access.require_editor()?;
    Ok(import)
}

pub async fn get_uncommitted_import(
    connection: &impl ConnectionTrait,
    access: &Access,
    id: Uuid,
) -> ApiResult<import::Model> {
    let import = get_editable_import(connection, access, id).await?;
    if import.status != ImportStatus::Preview {
        let detail = format!("import {id} has already been committed");
        return Err(ApiError::new(ErrorCode::ImportAlreadyCommitted, detail));
    }
    Ok(import)
}

pub async fn list_committed_imports(
    connection: &impl ConnectionTrait,
    access: &Access,
    inventory_id: Uuid,
) -> ApiResult<Vec<import::Model>> {
    get_record::<inventory::Entity>(connection, access, inventory_id).await?;
    access.require_editor()?;
    let select = select_inventory_imports(access.workspace.id, inventory_id)
        .filter(import::Column::Status.ne(ImportStatus::Preview))
        .order_by_desc(import::Column::CreatedAt)
        .limit(MAX_LISTED_COUNT);
    Ok(select.all(connection).await?)
}

pub fn select_inventory_imports(workspace_id: Uuid, inventory_id: Uuid) -> Select<import::Entity> {
    import::Entity::find()
        .filter(import::Column::WorkspaceId.eq(workspace_id))
        .filter(import::Column::InventoryId.eq(inventory_id))
}
