use std::slice;

use axum::{extract::State, response::Response};
use platemark_entity::{asset, audit};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    dto::{
        Audit, AuditChunk, AuditChunkInput, AuditInput, AuditObservation, AuditObservationInput,
        AuditPage, AuditQuery, AuditResultPage, AuditResultQuery, AuditSummary, LastObservation,
    },
    observations::{add_observer_emails, append_observation},
    results::find_last_observation,
    save::{append_chunk, delete_unfinished_audit, save_audit},
    summaries::{get_active_audit, load_audit_page, load_result_page, summarize_audit},
};
use crate::{
    access::Access,
    error::ApiResult,
    http::extract::{Json, Path, Query},
    inventories::get_editable_record,
    records::{VersionQuery, get_record, restore_record},
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_audits))
        .routes(routes!(get_audit, put_audit, delete_audit))
        .routes(routes!(restore_audit))
        .routes(routes!(list_audit_results))
        .routes(routes!(put_audit_chunk))
        .routes(routes!(put_audit_observation))
        .routes(routes!(get_last_observation))
}

/// Lists audits with their counts, newest first.
#[utoipa::path(get, path = "/audits", params(AuditQuery), responses((status = OK, body = AuditPage)))]
async fn list_audits(
    State(state): State<AppState>,
    access: Access,
    Query(query): Query<AuditQuery>,
) -> ApiResult<Json<AuditPage>> {
    Ok(Json(
        load_audit_page(&state.database, &access, query).await?,
    ))
}

/// Returns an audit with its counts.
#[utoipa::path(get, path = "/audits/{id}", responses((status = OK, body = AuditSummary)))]
async fn get_audit(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<AuditSummary>> {
    let audit = get_active_audit(&state.database, &access, id).await?;
    Ok(Json(summarize_audit(&state.database, audit).await?))
}

/// Lists an audit's results by asset name.
#[utoipa::path(
    get,
    path = "/audits/{id}/results",
    params(AuditResultQuery),
    responses((status = OK, body = AuditResultPage))
)]
async fn list_audit_results(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
    Query(query): Query<AuditResultQuery>,
) -> ApiResult<Json<AuditResultPage>> {
    let audit = get_active_audit(&state.database, &access, id).await?;
    Ok(Json(
        load_result_page(&state.database, &audit, query).await?,
    ))
}

/// Starts, renames or finishes an audit. A finished audit cannot be reopened.
#[utoipa::path(put, path = "/audits/{id}", responses((status = OK, body = Audit)))]
async fn put_audit(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<AuditInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let audit = save_audit(&mut transaction, &access, id, input).await?;
    request.commit(transaction, Audit::from(audit)).await
}

/// Deletes an audit that is not finished.
#[utoipa::path(
    delete,
    path = "/audits/{id}",
    params(VersionQuery),
    responses((status = OK, body = Audit))
)]
async fn delete_audit(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let audit = delete_unfinished_audit(&mut transaction, &access, id, query.version).await?;
    request.commit(transaction, Audit::from(audit)).await
}

/// Restores a deleted audit with its observations.
#[utoipa::path(post, path = "/audits/{id}/restore", responses((status = OK, body = Audit)))]
async fn restore_audit(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let stored = get_editable_record::<audit::Entity>(&transaction, &access, id).await?;
    let audit = restore_record(&mut transaction, stored).await?;
    request.commit(transaction, Audit::from(audit)).await
}

/// Stores a part of an audit's expected list.
#[utoipa::path(put, path = "/audit-chunks/{id}", responses((status = OK, body = AuditChunk)))]
async fn put_audit_chunk(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<AuditChunkInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let chunk = append_chunk(&mut transaction, &access, id, input).await?;
    request.commit(transaction, AuditChunk::from(chunk)).await
}

/// Appends an observation, also to an audit that is finished.
#[utoipa::path(
    put,
    path = "/audit-observations/{id}",
    responses((status = OK, body = AuditObservation))
)]
async fn put_audit_observation(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<AuditObservationInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let stored = append_observation(&mut transaction, &access, id, input).await?;
    let mut observation = AuditObservation::from(stored);
    add_observer_emails(&transaction, slice::from_mut(&mut observation)).await?;
    request.commit(transaction, observation).await
}

/// Returns an asset's latest scan or tick, leaving out undone ones and deleted audits.
#[utoipa::path(
    get,
    path = "/assets/{id}/last-observation",
    responses((status = OK, body = LastObservation))
)]
async fn get_last_observation(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<LastObservation>> {
    let asset = get_record::<asset::Entity>(&state.database, &access, id).await?;
    let stored = find_last_observation(&state.database, asset.id).await?;
    let mut observation = stored.map(AuditObservation::from);
    add_observer_emails(&state.database, observation.as_mut_slice()).await?;
    Ok(Json(LastObservation { observation }))
}
