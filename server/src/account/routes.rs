use axum::{extract::State, http::StatusCode};
use axum_extra::extract::CookieJar;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    deletion::{delete_user, list_owned_workspaces},
    dto::{AccountDeletionInput, OwnedWorkspace},
    memberships::remove_membership,
};
use crate::{
    access::SignedInUser,
    auth::sessions::build_removal_cookie,
    error::ApiResult,
    http::extract::{Json, Path},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(delete_membership))
        .routes(routes!(get_owned_workspaces))
        .routes(routes!(delete_account))
}

/// Leaves a workspace, or declines the invitation to it. Its only owner cannot leave.
#[utoipa::path(
    delete,
    path = "/account/memberships/{workspaceId}",
    params(("workspaceId" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
async fn delete_membership(
    State(state): State<AppState>,
    caller: SignedInUser,
    Path(workspace_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    remove_membership(&state, &caller.user.email, workspace_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists the workspaces that would be deleted with the account.
#[utoipa::path(
    get,
    path = "/account/owned-workspaces",
    responses((status = OK, body = Vec<OwnedWorkspace>))
)]
async fn get_owned_workspaces(
    State(state): State<AppState>,
    caller: SignedInUser,
) -> ApiResult<Json<Vec<OwnedWorkspace>>> {
    Ok(Json(
        list_owned_workspaces(&state.database, caller.user.id).await?,
    ))
}

/// Permanently deletes the user, and the workspaces of which they are the only owner.
#[utoipa::path(
    delete,
    path = "/account",
    request_body = AccountDeletionInput,
    responses((status = NO_CONTENT))
)]
async fn delete_account(
    State(state): State<AppState>,
    caller: SignedInUser,
    Json(input): Json<AccountDeletionInput>,
) -> ApiResult<(CookieJar, StatusCode)> {
    delete_user(&state, &caller.user, &input.delete_workspace_ids).await?;
    Ok((
        CookieJar::new().add(build_removal_cookie()),
        StatusCode::NO_CONTENT,
    ))
}
