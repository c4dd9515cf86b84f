use axum::response::Response;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    asset_queue::AssetQueue,
    deletion::{FolderDeletion, delete_folder_batch, restore_folder_batch},
    dto::{DeleteFolderInput, Folder, FolderInput},
    save::save_folder,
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
        .routes(routes!(put_folder, delete_folder))
        .routes(routes!(restore_folder))
}

/// Creates, renames, reorders or moves a folder.
#[utoipa::path(put, path = "/folders/{id}", responses((status = OK, body = Folder)))]
async fn put_folder(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<FolderInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let folder = save_folder(&mut transaction, &access, id, input).await?;
    request.commit(transaction, Folder::from(folder)).await
}

/// Deletes a folder with the folders and locations in it.
#[utoipa::path(
    delete,
    path = "/folders/{id}",
    params(VersionQuery),
    request_body = Option<DeleteFolderInput>,
    responses((status = OK, body = Folder))
)]
async fn delete_folder(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
    body: Option<Json<DeleteFolderInput>>,
) -> ApiResult<Response> {
    let input = body.map(|Json(input)| input).unwrap_or_default();
    let mut deletion = FolderDeletion::new(id, query.version, input.delete_asset_ids);
    run_to_completion(async move {
        loop {
            let (mut transaction, access) = request.begin().await?;
            match delete_folder_batch(&mut transaction, &access, &mut deletion).await? {
                Some(folder) => return request.commit(transaction, Folder::from(folder)).await,
                None => transaction.commit().await?,
            }
        }
    })
    .await
}

/// Restores a folder and everything that was deleted with it.
#[utoipa::path(post, path = "/folders/{id}/restore", responses((status = OK, body = Folder)))]
async fn restore_folder(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let mut queue = AssetQueue::default();
    run_to_completion(async move {
        loop {
            let (mut transaction, access) = request.begin().await?;
            match restore_folder_batch(&mut transaction, &access, id, &mut queue).await? {
                Some(folder) => return request.commit(transaction, Folder::from(folder)).await,
                None => transaction.commit().await?,
            }
        }
    })
    .await
}

/// A large folder outlasts the client's timeout, and a disconnection would cancel the handler.
async fn run_to_completion(
    write: impl Future<Output = ApiResult<Response>> + Send + 'static,
) -> ApiResult<Response> {
    tokio::spawn(write).await.map_err(anyhow::Error::from)?
}
