//! Answers a repeated write with the response of its first attempt.

use axum::{
    body::Body,
    extract::Request,
    http::{StatusCode, header},
    middleware::Next,
    response::{IntoResponse, Response},
};
use chrono::{TimeDelta, Utc};
use platemark_entity::idempotency_key;
use sea_orm::{ConnectionTrait, EntityTrait, Set};
use sha2::{Digest, Sha256};

use crate::{
    error::{ApiError, ApiResult},
    http::extract::read_json_body,
    problem::ErrorCode,
    session_token::SessionClaims,
};

const HEADER_NAME: &str = "Idempotency-Key";
const MAX_KEY_LENGTH: usize = 200;
/// A device can stay offline for months between two attempts.
const RETENTION: TimeDelta = TimeDelta::days(90);

#[derive(Clone)]
pub struct IdempotencyKey {
    key: String,
    request_hash: Vec<u8>,
}

#[derive(Debug)]
pub struct StoredResponse {
    pub status: StatusCode,
    pub body: String,
}

impl IntoResponse for StoredResponse {
    fn into_response(self) -> Response {
        (
            self.status,
            [(header::CONTENT_TYPE, "application/json")],
            self.body,
        )
            .into_response()
    }
}

/// Middleware that hashes a request with an `Idempotency-Key` header for `WriteRequest`. It skips
/// multipart requests, whose boundary differs between attempts.
pub async fn attach_idempotency_key(request: Request, next: Next) -> ApiResult<Response> {
    let headers = request.headers();
    let is_multipart = headers
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value.as_bytes().starts_with(b"multipart/"));
    let Some(key) = headers.get(HEADER_NAME).filter(|_| !is_multipart) else {
        return Ok(next.run(request).await);
    };
    let key = match key.to_str() {
        Ok(key) if (1..=MAX_KEY_LENGTH).contains(&key.len()) => key.to_owned(),
        _ => {
            let reason = format!("must be 1 to {MAX_KEY_LENGTH} ASCII characters");
            return Err(ApiError::invalid_field(HEADER_NAME, reason));
        }
    };
    let (mut parts, body) = request.into_parts();
    let body = read_json_body(Request::from_parts(parts.clone(), body)).await?;
    let request_hash = Sha256::new()
        .chain_update(format!("{} {}\n", parts.method, parts.uri))
        .chain_update(&body)
        .finalize()
        .to_vec();
    parts
        .extensions
        .insert(IdempotencyKey { key, request_hash });
    Ok(next.run(Request::from_parts(parts, Body::from(body))).await)
}

impl IdempotencyKey {
    pub async fn find_response(
        &self,
        connection: &impl ConnectionTrait,
        claims: &SessionClaims,
    ) -> ApiResult<Option<StoredResponse>> {
        let select = idempotency_key::Entity::find_by_id((claims.user_id, self.key.clone()));
        let Some(stored) = select.one(connection).await? else {
            return Ok(None);
        };
        if stored.request_hash != self.request_hash || stored.workspace_id != claims.workspace_id {
            let detail = format!(
                "{HEADER_NAME} {} was used for a different request",
                self.key
            );
            return Err(ApiError::new(ErrorCode::IdempotencyKeyReused, detail));
        }
        Ok(Some(StoredResponse {
            status: StatusCode::from_u16(stored.response_status as u16)
                .map_err(anyhow::Error::from)?,
            body: stored.response_body,
        }))
    }

    pub async fn store_response(
        self,
        connection: &impl ConnectionTrait,
        claims: &SessionClaims,
        response: &StoredResponse,
    ) -> ApiResult<()> {
        let row = idempotency_key::ActiveModel {
            user_id: Set(claims.user_id),
            key: Set(self.key),
            workspace_id: Set(claims.workspace_id),
            request_hash: Set(self.request_hash),
            response_status: Set(response.status.as_u16().into()),
            response_body: Set(response.body.clone()),
            expires_at: Set(Utc::now() + RETENTION),
        };
        idempotency_key::Entity::insert(row)
            .exec_without_returning(connection)
            .await?;
        Ok(())
    }
}
