use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    dto::{Statistics, StatisticsQuery},
    summary::read_statistics,
};
use crate::{
    access::Access,
    database::begin_snapshot,
    error::ApiResult,
    http::extract::{Json, Query},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_statistics))
}

/// Counts the assets and incidents that the caller may view.
#[utoipa::path(
    get,
    path = "/statistics",
    params(StatisticsQuery),
    responses((status = OK, body = Statistics))
)]
async fn get_statistics(
    State(state): State<AppState>,
    access: Access,
    Query(query): Query<StatisticsQuery>,
) -> ApiResult<Json<Statistics>> {
    let snapshot = begin_snapshot(&state.database).await?;
    let statistics = read_statistics(&snapshot, &access, &query).await?;
    snapshot.commit().await?;
    Ok(Json(statistics))
}
