use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    dto::{SyncPage, SyncQuery},
    pull::load_page,
};
use crate::{
    error::{ApiError, ApiResult},
    http::extract::{Json, Query},
    session_token::SessionClaims,
    state::AppState,
    validation::check_timestamp,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(pull_changes))
}

/// Returns one page of the records that changed after `since`.
#[utoipa::path(get, path = "/sync", params(SyncQuery), responses((status = OK, body = SyncPage)))]
async fn pull_changes(
    State(state): State<AppState>,
    claims: SessionClaims,
    Query(query): Query<SyncQuery>,
) -> ApiResult<Json<SyncPage>> {
    if let Some(since) = &query.since {
        check_timestamp(since, &())
            .map_err(|error| ApiError::invalid_field("since", error.message()))?;
    }
    Ok(Json(load_page(&state, &claims, &query).await?))
}
