//! Session tokens, sent as a bearer token or in a cookie.

use axum::{
    extract::FromRequestParts,
    http::{HeaderMap, header, request::Parts},
};
use axum_extra::extract::CookieJar;
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    state::AppState,
};

pub const SESSION_COOKIE_NAME: &str = "platemark_session";

const MIN_SECRET_LENGTH: usize = 32;

/// As an extractor this checks only the signature and the expiry. `Access` and `SignedInUser`
/// also check that the session still exists.
#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct SessionClaims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    pub workspace_id: Uuid,
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

impl FromRequestParts<AppState> for SessionClaims {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        state
            .token_keys
            .verify_token(find_token(&parts.headers).as_deref())
    }
}

/// Reads the `Authorization` header, or the session cookie when that header is absent.
pub fn find_token(headers: &HeaderMap) -> Option<String> {
    let Some(authorization) = headers.get(header::AUTHORIZATION) else {
        let cookies = CookieJar::from_headers(headers);
        return Some(cookies.get(SESSION_COOKIE_NAME)?.value().to_owned());
    };
    let (scheme, token) = authorization.to_str().ok()?.split_once(' ')?;
    scheme
        .eq_ignore_ascii_case("bearer")
        .then(|| token.to_owned())
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_LENGTH,
            "SESSION_SECRET must have at least {MIN_SECRET_LENGTH} characters"
        );
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation: Validation::new(Algorithm::HS256),
        })
    }

    pub fn issue_token(&self, claims: &SessionClaims) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            claims,
            &self.encoding_key,
        )?)
    }

    pub fn verify_token(&self, token: Option<&str>) -> ApiResult<SessionClaims> {
        let Some(token) = token else {
            return Err(ApiError::new(
                ErrorCode::Unauthenticated,
                "the request has no session token",
            ));
        };
        match jsonwebtoken::decode(token, &self.decoding_key, &self.validation) {
            Ok(token) => Ok(token.claims),
            Err(_) => Err(ApiError::new(
                ErrorCode::Unauthenticated,
                "the session token is invalid or expired",
            )),
        }
    }
}
