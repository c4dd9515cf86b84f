use axum::response::Response;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    deletion::{self, delete_location_batch},
    dto::{Location, LocationInput},
    save::save_location,
};
use crate::{
    error::ApiResult,
    http::extract::{Json, Path, Query},
    records::VersionQuery,
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(put_location, delete_location))
        .routes(routes!(restore_location))
}

/// Creates, edits, reorders or moves a location.
#[utoipa::path(put, path = "/locations/{id}", responses((status = OK, body = Location)))]
async fn put_location(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<LocationInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let location = save_location(&mut transaction, &access, id, input).await?;
    request.commit(transaction, Location::from(location)).await
}

/// Deletes a location and moves its assets to its folder.
#[utoipa::path(
    delete,
    path = "/locations/{id}",
    params(VersionQuery),
    responses((status = OK, body = Location))
)]
async fn delete_location(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Response> {
    loop {
        let (mut transaction, access) = request.begin().await?;
        match delete_location_batch(&mut transaction, &access, id, query.version).await? {
            Some(location) => return request.commit(transaction, Location::from(location)).await,
            None => transaction.commit().await?,
        }
    }
}

/// Restores a deleted location. Its former assets stay where they are.
#[utoipa::path(post, path = "/locations/{id}/restore", responses((status = OK, body = Location)))]
async fn restore_location(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let location = deletion::restore_location(&mut transaction, &access, id).await?;
    request.commit(transaction, Location::from(location)).await
}
