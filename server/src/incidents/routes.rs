use axum::{extract::State, response::Response};
use platemark_entity::incident;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    dto::{Incident, IncidentInput},
    save::save_incident,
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
        .routes(routes!(put_incident, delete_incident))
        .routes(routes!(restore_incident))
}

/// Reports or updates an incident. A new one of high or critical priority is e-mailed to the team.
#[utoipa::path(put, path = "/incidents/{id}", responses((status = OK, body = Incident)))]
async fn put_incident(
    State(state): State<AppState>,
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Json(input): Json<IncidentInput>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let incident = save_incident(&mut transaction, &state.settings, &access, id, input).await?;
    request.commit(transaction, Incident::from(incident)).await
}

/// Deletes an incident.
#[utoipa::path(
    delete,
    path = "/incidents/{id}",
    params(VersionQuery),
    responses((status = OK, body = Incident))
)]
async fn delete_incident(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    Query(query): Query<VersionQuery>,
) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let stored = get_editable_record::<incident::Entity>(&transaction, &access, id).await?;
    let incident = delete_record(&mut transaction, stored, query.version, Incident::from).await?;
    request.commit(transaction, Incident::from(incident)).await
}

/// Restores a deleted incident.
#[utoipa::path(post, path = "/incidents/{id}/restore", responses((status = OK, body = Incident)))]
async fn restore_incident(request: WriteRequest, Path(id): Path<Uuid>) -> ApiResult<Response> {
    let (mut transaction, access) = request.begin().await?;
    let stored = get_editable_record::<incident::Entity>(&transaction, &access, id).await?;
    let incident = restore_record(&mut transaction, stored).await?;
    request.commit(transaction, Incident::from(incident)).await
}
