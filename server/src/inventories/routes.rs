use axum::response::Response;
use platemark_entity::inventory;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    active::check_inventory_limit,
    dto::{Inventory, InventoryInput},
    save::save_inventory,
};
use crate::{
    analyses::cancel_inventory_analyses,
    error::ApiResult,
    http::extract::{Json, Path, Query},
    records::{VersionQuery, delete_record, get_record, restore_record},
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(put_inventory, delete_inventory))
        .routes(routes!(restore_inventory))
}

/// Creates or updates an inventory.
#[utoipa::path(put, path = "/inventories/{id}", responses((status = OK, body = Inventory)))]
async fn put_inventory(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<InventoryInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let inventory = save_inventory(&mut transaction, &access, id, input).await?;
    request
        .commit(transaction, Inventory::from(inventory))
        .await
}

/// Deletes an inventory. Its records stay as they are, so that restoring it brings them back.
#[utoipa::path(
    delete,
    path = "/inventories/{id}",
    params(VersionQuery),
    responses((status = OK, body = Inventory))
)]
async fn delete_inventory(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    access.require_owner()?;
    let stored = get_record::<inventory::Entity>(&transaction, &access, id).await?;
    let inventory = delete_record(&mut transaction, stored, query.version, Inventory::from).await?;
    cancel_inventory_analyses(&mut transaction, id).await?;
    request
        .commit(transaction, Inventory::from(inventory))
        .await
}

/// Restores a deleted inventory, if the plan has room for it.
#[utoipa::path(
    post,
    path = "/inventories/{id}/restore",
    responses((status = OK, body = Inventory))
)]
async fn restore_inventory(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    access.require_owner()?;
    let stored = get_record::<inventory::Entity>(&transaction, &access, id).await?;
    if stored.deleted_at.is_some() {
        check_inventory_limit(&transaction).await?;
    }
    let inventory = restore_record(&mut transaction, stored).await?;
    request
        .commit(transaction, Inventory::from(inventory))
        .await
}
