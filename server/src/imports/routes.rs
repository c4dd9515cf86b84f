use axum::{
    extract::State,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    commit::{resolve_settings, restart_failed_import, start_import},
    dto::{
        Import, ImportForm, ImportListQuery, ImportPreview, ImportProblemPage, ImportProblemQuery,
        ImportSettingsInput, MAX_REGISTER_MEGABYTES,
    },
    lookup::{get_editable_import, list_committed_imports},
    preview::{create_import, update_preview},
    problems::{build_rejected_rows_file, get_problem_page},
};
use crate::{
    access::Access,
    error::ApiResult,
    exports::FileType,
    http::{
        extract::{Json, Path, Query},
        multipart::MultipartForm,
        openapi::BinaryFile,
    },
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_register, list_imports))
        .routes(routes!(preview_import))
        .routes(routes!(commit_import))
        .routes(routes!(resume_import))
        .routes(routes!(get_import))
        .routes(routes!(list_import_problems))
        .routes(routes!(download_rejected_rows))
}

/// Uploads a register, and previews it with detected settings and a suggested mapping.
#[utoipa::path(
    post,
    path = "/imports",
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportPreview))
)]
async fn upload_register(
    State(state): State<AppState>,
    access: Access,
    form: MultipartForm<MAX_REGISTER_MEGABYTES>,
) -> ApiResult<Json<ImportPreview>> {
    Ok(Json(
        create_import(&state, &access, ImportForm::parse(&form)?).await?,
    ))
}

/// Previews an uploaded register with other settings or another mapping.
#[utoipa::path(
    post,
    path = "/imports/{id}/preview",
    params(("id" = Uuid, Path)),
    request_body = ImportSettingsInput,
    responses((status = OK, body = ImportPreview))
)]
async fn preview_import(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
    Json(settings): Json<ImportSettingsInput>,
) -> ApiResult<Json<ImportPreview>> {
    Ok(Json(update_preview(&state, &access, id, settings).await?))
}

/// Starts the import. An unanswered question is a 422 with that question's `field` and `message`.
#[utoipa::path(
    post,
    path = "/imports/{id}/commit",
    params(("id" = Uuid, Path)),
    request_body = ImportSettingsInput,
    responses((status = ACCEPTED, body = Import))
)]
async fn commit_import(
    State(state): State<AppState>,
    access: Access,
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(settings): Json<ImportSettingsInput>,
) -> ApiResult<Response> {
    let settings = resolve_settings(&state, &access, id, settings).await?;
    let (transaction, access) = request.begin().await?;
    let import = start_import(&transaction, &access, id, settings).await?;
    request
        .commit_with_status(transaction, StatusCode::ACCEPTED, Import::from(import))
        .await
}

/// Continues a failed import after its last processed row.
#[utoipa::path(
    post,
    path = "/imports/{id}/resume",
    params(("id" = Uuid, Path)),
    responses((status = ACCEPTED, body = Import))
)]
async fn resume_import(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let (transaction, access) = request.begin().await?;
    let import = restart_failed_import(&transaction, &access, id).await?;
    request
        .commit_with_status(transaction, StatusCode::ACCEPTED, Import::from(import))
        .await
}

/// Returns the progress or the result of an import.
#[utoipa::path(
    get,
    path = "/imports/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Import))
)]
async fn get_import(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Import>> {
    Ok(Json(
        get_editable_import(&state.database, &access, id)
            .await?
            .into(),
    ))
}

/// Lists the last 20 committed imports of an inventory, newest first.
#[utoipa::path(
    get,
    path = "/imports",
    params(ImportListQuery),
    responses((status = OK, body = Vec<Import>))
)]
async fn list_imports(
    State(state): State<AppState>,
    access: Access,
    Query(query): Query<ImportListQuery>,
) -> ApiResult<Json<Vec<Import>>> {
    let imports = list_committed_imports(&state.database, &access, query.inventory_id).await?;
    Ok(Json(imports.into_iter().map(Import::from).collect()))
}

/// Lists the rejections or the warnings of an import.
#[utoipa::path(
    get,
    path = "/imports/{id}/problems",
    params(("id" = Uuid, Path), ImportProblemQuery),
    responses((status = OK, body = ImportProblemPage))
)]
async fn list_import_problems(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
    Query(query): Query<ImportProblemQuery>,
) -> ApiResult<Json<ImportProblemPage>> {
    let import = get_editable_import(&state.database, &access, id).await?;
    Ok(Json(
        get_problem_page(&state.database, import.id, query).await?,
    ))
}

/// Returns the rejected rows with their reasons, as a workbook to correct and import again.
#[utoipa::path(
    get,
    path = "/imports/{id}/rejected-rows",
    params(("id" = Uuid, Path)),
    responses((status = OK, content_type = FileType::XLSX.content_type, body = BinaryFile))
)]
async fn download_rejected_rows(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let import = get_editable_import(&state.database, &access, id).await?;
    let headers = [
        (header::CONTENT_TYPE, FileType::XLSX.content_type),
        (
            header::CONTENT_DISPOSITION,
            "attachment; filename=\"rejected-rows.xlsx\"",
        ),
    ];
    Ok((headers, build_rejected_rows_file(&state, &import).await?).into_response())
}
