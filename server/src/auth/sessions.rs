//! A session is one sign-in. It has one token for each workspace that the user opens.

use axum_extra::extract::cookie::{Cookie, SameSite};
use chrono::{TimeDelta, Utc};
use platemark_entity::{session, user};
use sea_orm::{ActiveModelTrait, EntityTrait, Set};
use uuid::Uuid;

use super::dto::Session;
use crate::{
    error::ApiResult,
    notifications::{Channel, send_notification},
    session_token::{SESSION_COOKIE_NAME, SessionClaims},
    state::AppState,
};

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);

pub async fn create_session(
    state: &AppState,
    user: user::Model,
    workspace_id: Uuid,
) -> ApiResult<Session> {
    let now = Utc::now();
    let claims = SessionClaims {
        user_id: user.id,
        workspace_id,
        session_id: Uuid::new_v4(),
        expires_at: now + SESSION_LIFETIME,
    };
    let row = session::ActiveModel {
        id: Set(claims.session_id),
        user_id: Set(user.id),
        created_at: Set(now),
        expires_at: Set(claims.expires_at),
    };
    row.insert(&state.database).await?;
    issue_session_token(state, user, &claims).await
}

/// Also records the token's workspace as the one that the next sign-in opens.
pub async fn issue_session_token(
    state: &AppState,
    user: user::Model,
    claims: &SessionClaims,
) -> ApiResult<Session> {
    let mut row = user::ActiveModel::from(user);
    row.last_workspace_id = Set(Some(claims.workspace_id));
    let user = row.update(&state.database).await?;
    Ok(Session {
        token: state.token_keys.issue_token(claims)?,
        user_id: user.id,
        workspace_id: claims.workspace_id,
        email: user.email,
    })
}

/// Revokes every token of the session and closes its WebSockets.
pub async fn end_session(state: &AppState, claims: &SessionClaims) -> ApiResult<()> {
    session::Entity::delete_by_id(claims.session_id)
        .exec(&state.database)
        .await?;
    Ok(send_notification(
        &state.database,
        Channel::AccessChanged,
        &[claims.workspace_id],
    )
    .await?)
}

pub fn build_session_cookie(state: &AppState, token: &str) -> anyhow::Result<Cookie<'static>> {
    let cookie = Cookie::build((SESSION_COOKIE_NAME, token.to_owned()))
        .path("/")
        .http_only(true)
        .same_site(SameSite::Strict)
        .secure(state.settings.public_base_url.starts_with("https:"))
        .max_age(SESSION_LIFETIME.to_std()?.try_into()?);
    Ok(cookie.build())
}

pub fn build_removal_cookie() -> Cookie<'static> {
    Cookie::build(SESSION_COOKIE_NAME)
        .path("/")
        .removal()
        .build()
}
