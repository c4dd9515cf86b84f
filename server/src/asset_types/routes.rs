use axum::response::Response;
use platemark_entity::asset_type;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    dto::{AssetType, AssetTypeInput},
    save::save_asset_type,
};
use crate::{
    error::ApiResult,
    http::extract::{Json, Path, Query},
    records::{VersionQuery, delete_record, get_record, restore_record},
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(put_asset_type, delete_asset_type))
        .routes(routes!(restore_asset_type))
}

/// Creates or updates an asset type.
#[utoipa::path(put, path = "/asset-types/{id}", responses((status = OK, body = AssetType)))]
async fn put_asset_type(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<AssetTypeInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let asset_type = save_asset_type(&mut transaction, &access, id, input).await?;
    request
        .commit(transaction, AssetType::from(asset_type))
        .await
}

/// Deletes an asset type. It stays valid for assets, so that offline captures still upload.
#[utoipa::path(
    delete,
    path = "/asset-types/{id}",
    params(VersionQuery),
    responses((status = OK, body = AssetType))
)]
async fn delete_asset_type(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    access.require_editor()?;
    let stored = get_record::<asset_type::Entity>(&transaction, &access, id).await?;
    let asset_type =
        delete_record(&mut transaction, stored, query.version, AssetType::from).await?;
    request
        .commit(transaction, AssetType::from(asset_type))
        .await
}

/// Restores a deleted asset type.
#[utoipa::path(
    post,
    path = "/asset-types/{id}/restore",
    responses((status = OK, body = AssetType))
)]
async fn restore_asset_type(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    access.require_editor()?;
    let stored = get_record::<asset_type::Entity>(&transaction, &access, id).await?;
    let asset_type = restore_record(&mut transaction, stored).await?;
    request
        .commit(transaction, AssetType::from(asset_type))
        .await
}
