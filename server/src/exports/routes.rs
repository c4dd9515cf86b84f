use axum::{extract::State, http::StatusCode, response::Response};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    audit::check_audit_request,
    download::{get_own_export, stream_export_file},
    dto::{ExportInput, ExportJob},
    register::check_register_request,
    request::{build_export, enqueue_export},
};
use crate::{
    access::Access,
    error::ApiResult,
    http::{
        extract::{Json, Path},
        openapi::BinaryFile,
    },
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_export))
        .routes(routes!(get_export))
        .routes(routes!(get_export_file))
}

/// Queues a report of an inventory, a folder or an audit. Viewers may export too.
#[utoipa::path(post, path = "/exports", request_body = ExportInput, responses((status = ACCEPTED, body = ExportJob)))]
async fn create_export(
    State(state): State<AppState>,
    access: Access,
    request: WriteRequest,
    Json(input): Json<ExportInput>,
) -> ApiResult<Response> {
    let export = build_export(&access, input);
    // Counting a large inventory must not hold the workspace lock. The job checks again.
    if let Some(audit_id) = export.audit_id {
        check_audit_request(&state.database, &access, &export, audit_id).await?;
    } else {
        check_register_request(&state.database, &access, &export).await?;
    }
    let (transaction, _) = request.begin().await?;
    let export = enqueue_export(&transaction, export).await?;
    request
        .commit_with_status(transaction, StatusCode::ACCEPTED, ExportJob::from(export))
        .await
}

/// Returns the status and progress of one of the caller's exports.
#[utoipa::path(get, path = "/exports/{id}", responses((status = OK, body = ExportJob)))]
async fn get_export(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ExportJob>> {
    let export = get_own_export(&state.database, &access, id).await?;
    Ok(Json(export.into()))
}

/// Downloads the file of an export that is ready.
#[utoipa::path(
    get,
    path = "/exports/{id}/file",
    responses((status = OK, content_type = "application/*", body = BinaryFile))
)]
async fn get_export_file(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let export = get_own_export(&state.database, &access, id).await?;
    stream_export_file(&state.media, export).await
}
