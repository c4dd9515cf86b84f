use axum::{extract::State, response::Response};
use platemark_entity::asset;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    deletion,
    dto::{Asset, AssetInput, HistoryEntry},
    history::list_history,
    save::save_asset,
};
use crate::{
    access::Access,
    error::ApiResult,
    http::extract::{Json, Path, Query},
    records::{VersionQuery, get_record},
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_asset, put_asset, delete_asset))
        .routes(routes!(restore_asset))
        .routes(routes!(get_asset_history))
}

/// Returns an asset, also when it is deleted.
#[utoipa::path(get, path = "/assets/{id}", responses((status = OK, body = Asset)))]
async fn get_asset(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Asset>> {
    let asset = get_record::<asset::Entity>(&state.database, &access, id).await?;
    Ok(Json(asset.into()))
}

/// Creates or updates an asset.
#[utoipa::path(put, path = "/assets/{id}", responses((status = OK, body = Asset)))]
async fn put_asset(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<AssetInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let asset = save_asset(&mut transaction, &access, id, input).await?;
    request.commit(transaction, Asset::from(asset)).await
}

/// Deletes an asset and cancels its unfinished analysis.
#[utoipa::path(
    delete,
    path = "/assets/{id}",
    params(VersionQuery),
    responses((status = OK, body = Asset))
)]
async fn delete_asset(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let asset = deletion::delete_asset(&mut transaction, &access, id, query.version).await?;
    request.commit(transaction, Asset::from(asset)).await
}

/// Restores a deleted asset.
#[utoipa::path(post, path = "/assets/{id}/restore", responses((status = OK, body = Asset)))]
async fn restore_asset(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let asset = deletion::restore_asset(&mut transaction, &access, id).await?;
    request.commit(transaction, Asset::from(asset)).await
}

/// Returns the changes to an asset, newest first.
#[utoipa::path(
    get,
    path = "/assets/{id}/history",
    responses((status = OK, body = Vec<HistoryEntry>))
)]
async fn get_asset_history(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<HistoryEntry>>> {
    let asset = get_record::<asset::Entity>(&state.database, &access, id).await?;
    Ok(Json(list_history(&state.database, asset.id).await?))
}
