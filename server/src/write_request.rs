//! The extractor with which a handler writes on behalf of a member.

use axum::{
    extract::FromRequestParts,
    http::{StatusCode, request::Parts},
    response::{IntoResponse, Response},
};
use serde::Serialize;

use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    idempotency::{IdempotencyKey, StoredResponse},
    session_token::SessionClaims,
    state::AppState,
    write_transaction::WriteTransaction,
};

pub struct WriteRequest {
    state: AppState,
    claims: SessionClaims,
    idempotency_key: Option<IdempotencyKey>,
}

impl FromRequestParts<AppState> for WriteRequest {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(Self {
            state: state.clone(),
            claims: SessionClaims::from_request_parts(parts, state).await?,
            idempotency_key: parts.extensions.remove(),
        })
    }
}

impl WriteRequest {
    /// Locks the workspace, then reads the caller's access. A request that has been applied before
    /// ends here with its stored response.
    pub async fn begin(&self) -> ApiResult<(WriteTransaction, Access)> {
        let result = self.state.begin_write(self.claims.workspace_id).await;
        if result.as_ref().is_err_and(ApiError::is_not_found) {
            // The workspace has been removed. Answer 401 or 403, as a read does.
            Access::load(&self.state.database, &self.claims).await?;
        }
        let transaction = result?;
        let access = Access::load(&transaction, &self.claims).await?;
        if let Some(key) = &self.idempotency_key
            && let Some(response) = key.find_response(&transaction, &self.claims).await?
        {
            return Err(ApiError::AlreadyApplied(response));
        }
        Ok((transaction, access))
    }

    /// Commits and answers 200 with `body` as JSON.
    pub async fn commit(
        self,
        transaction: WriteTransaction,
        body: impl Serialize,
    ) -> ApiResult<Response> {
        self.commit_with_status(transaction, StatusCode::OK, body)
            .await
    }

    pub async fn commit_with_status(
        self,
        transaction: WriteTransaction,
        status: StatusCode,
        body: impl Serialize,
    ) -> ApiResult<Response> {
        let body = serde_json::to_string(&body).map_err(anyhow::Error::from)?;
        let response = StoredResponse { status, body };
        if let Some(key) = self.idempotency_key {
            key.store_response(&transaction, &self.claims, &response)
                .await?;
        }
        transaction.commit().await?;
        Ok(response.into_response())
    }
}
