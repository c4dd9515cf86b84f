use axum::response::Response;
use platemark_entity::label;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    dto::{Label, LabelInput, SavedLabel},
    save::{check_label_is_unused, save_label},
};
use crate::{
    error::ApiResult,
    http::extract::{Json, Path, Query},
    inventories::get_editable_record,
    records::{VersionQuery, delete_record, restore_record},
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(put_label, delete_label))
        .routes(routes!(restore_label))
}

/// Creates a blank label, or with `assetId` makes the label that asset's QR code.
///
/// The asset's previous label still resolves. A token that another asset has answers 409.
#[utoipa::path(put, path = "/labels/{id}", responses((status = OK, body = SavedLabel)))]
async fn put_label(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<LabelInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let saved_label = save_label(&mut transaction, &access, id, input).await?;
    request.commit(transaction, saved_label).await
}

/// Deletes a blank or replaced label, whose token then stops resolving.
#[utoipa::path(
    delete,
    path = "/labels/{id}",
    params(VersionQuery),
    responses((status = OK, body = Label))
)]
async fn delete_label(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let stored = get_editable_record::<label::Entity>(&transaction, &access, id).await?;
    check_label_is_unused(&transaction, &access, &stored).await?;
    let label = delete_record(&mut transaction, stored, query.version, Label::from).await?;
    request.commit(transaction, Label::from(label)).await
}

/// Restores a deleted label.
#[utoipa::path(post, path = "/labels/{id}/restore", responses((status = OK, body = Label)))]
async fn restore_label(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let stored = get_editable_record::<label::Entity>(&transaction, &access, id).await?;
    let label = restore_record(&mut transaction, stored).await?;
    request.commit(transaction, Label::from(label)).await
}
