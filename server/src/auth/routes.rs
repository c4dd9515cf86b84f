use axum::{extract::State, http::StatusCode};
use axum_extra::extract::CookieJar;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    codes::send_code,
    dto::{RequestCodeInput, Session, SessionDetails, SwitchWorkspaceInput, VerifyCodeInput},
    memberships::{Memberships, join_workspace},
    sessions::{build_removal_cookie, build_session_cookie, end_session, issue_session_token},
    sign_in::sign_in_with_code,
};
use crate::{
    access::SignedInUser, error::ApiResult, http::extract::Json, session_token::SessionClaims,
    state::AppState, validation::normalize_email,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(switch_workspace))
        .routes(routes!(get_session))
        .routes(routes!(sign_out))
}

/// Sends a sign-in code, whether or not the address has an account.
#[utoipa::path(post, path = "/auth/code", security(()), responses((status = NO_CONTENT)))]
async fn request_code(
    State(state): State<AppState>,
    Json(input): Json<RequestCodeInput>,
) -> ApiResult<StatusCode> {
    send_code(&state, &normalize_email(&input.email)).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges a sign-in code for a session token, which it also sets as a cookie.
#[utoipa::path(post, path = "/auth/verify", security(()), responses((status = OK, body = Session)))]
async fn verify_code(
    State(state): State<AppState>,
    Json(input): Json<VerifyCodeInput>,
) -> ApiResult<(CookieJar, Json<Session>)> {
    let session = sign_in_with_code(&state, &input).await?;
    respond_with_session(&state, session)
}

/// Returns a token for another workspace. An invitation to that workspace is accepted.
#[utoipa::path(post, path = "/auth/workspace", responses((status = OK, body = Session)))]
async fn switch_workspace(
    State(state): State<AppState>,
    SignedInUser { user, claims }: SignedInUser,
    Json(input): Json<SwitchWorkspaceInput>,
) -> ApiResult<(CookieJar, Json<Session>)> {
    join_workspace(&state, &user, input.workspace_id).await?;
    let claims = SessionClaims {
        workspace_id: input.workspace_id,
        ..claims
    };
    let session = issue_session_token(&state, user, &claims).await?;
    respond_with_session(&state, session)
}

/// Returns the signed-in user with their workspaces and open invitations.
#[utoipa::path(get, path = "/auth/session", responses((status = OK, body = SessionDetails)))]
async fn get_session(
    State(state): State<AppState>,
    SignedInUser { user, claims }: SignedInUser,
) -> ApiResult<Json<SessionDetails>> {
    let memberships = Memberships::load(&state.database, &user.email).await?;
    Ok(Json(SessionDetails {
        user_id: user.id,
        workspace_id: claims.workspace_id,
        email: user.email,
        memberships: memberships.list_active(),
        invitations: memberships.list_invitations(),
    }))
}

/// Revokes every token of the session.
#[utoipa::path(post, path = "/auth/sign-out", responses((status = NO_CONTENT)))]
async fn sign_out(
    State(state): State<AppState>,
    claims: SessionClaims,
) -> ApiResult<(CookieJar, StatusCode)> {
    end_session(&state, &claims).await?;
    Ok((
        CookieJar::new().add(build_removal_cookie()),
        StatusCode::NO_CONTENT,
    ))
}

fn respond_with_session(
    state: &AppState,
    session: Session,
) -> ApiResult<(CookieJar, Json<Session>)> {
    let cookie = build_session_cookie(state, &session.token)?;
    Ok((CookieJar::new().add(cookie), Json(session)))
}
