use axum::{extract::State, http::StatusCode, response::Response};
use platemark_entity::{analysis, asset};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    dto::{Analysis, AnalysisInput},
    request::request_analysis,
};
use crate::{
    access::Access,
    error::ApiResult,
    http::extract::{Json, Path},
    records::get_record,
    state::AppState,
    write_request::WriteRequest,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_analysis, list_asset_analyses))
        .routes(routes!(get_analysis))
}

/// Queues an analysis of an asset's photos, or returns the asset's unfinished one.
#[utoipa::path(
    post,
    path = "/assets/{id}/analyses",
    request_body = AnalysisInput,
    responses((status = ACCEPTED, body = Analysis))
)]
async fn create_analysis(
    request: WriteRequest,
    Path(id): Path<Uuid>,
    input: Option<Json<AnalysisInput>>,
) -> ApiResult<Response> {
    let analysis_id = input
        .and_then(|Json(input)| input.id)
        .unwrap_or_else(Uuid::now_v7);
    let (mut transaction, access) = request.begin().await?;
    let analysis = request_analysis(&mut transaction, &access, id, analysis_id).await?;
    request
        .commit_with_status(transaction, StatusCode::ACCEPTED, Analysis::from(analysis))
        .await
}

/// Lists an asset's analyses, newest first.
#[utoipa::path(get, path = "/assets/{id}/analyses", responses((status = OK, body = Vec<Analysis>)))]
async fn list_asset_analyses(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<Analysis>>> {
    let asset = get_record::<asset::Entity>(&state.database, &access, id).await?;
    let analyses = analysis::Entity::find()
        .filter(analysis::Column::AssetId.eq(asset.id))
        .order_by_desc(analysis::Column::CreatedAt)
        .all(&state.database)
        .await?;
    Ok(Json(analyses.into_iter().map(Analysis::from).collect()))
}

/// Returns an analysis with its proposals.
#[utoipa::path(get, path = "/analyses/{id}", responses((status = OK, body = Analysis)))]
async fn get_analysis(
    State(state): State<AppState>,
    access: Access,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Analysis>> {
    let analysis = get_record::<analysis::Entity>(&state.database, &access, id).await?;
    Ok(Json(analysis.into()))
}
