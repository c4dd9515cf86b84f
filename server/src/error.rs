//! The error type of every handler, and its rendering as problem JSON.

use axum::{
    Json,
    http::header,
    response::{IntoResponse, Response},
};
use sea_orm::DbErr;
use serde::Serialize;
use uuid::Uuid;

use crate::{
    database::is_transient_error,
    idempotency::StoredResponse,
    problem::{ErrorCode, Problem},
};

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// A refusal that the client can act on.
    #[error("{}", .0.detail)]
    Problem(Box<Problem>),
    /// Ends a repeated write early and answers it as its first attempt was answered.
    #[error("the write with this Idempotency-Key has already been applied")]
    AlreadyApplied(StoredResponse),
    #[error(transparent)]
    Database(#[from] DbErr),
    #[error(transparent)]
    Media(#[from] object_store::Error),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    pub fn new(code: ErrorCode, detail: impl Into<String>) -> Self {
        Problem::new(code, detail).into()
    }

    /// `field` is the camelCase path of the input that caused the error.
    pub fn for_field(code: ErrorCode, field: &str, reason: impl AsRef<str>) -> Self {
        let detail = format!("{field}: {}", reason.as_ref());
        Problem {
            field: Some(field.to_owned()),
            ..Problem::new(code, detail)
        }
        .into()
    }

    pub fn invalid_field(field: &str, reason: impl AsRef<str>) -> Self {
        Self::for_field(ErrorCode::ValidationFailed, field, reason)
    }

    pub fn not_found(record_name: &str, id: Uuid) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("{record_name} {id} does not exist"),
        )
    }

    pub fn conflict(code: ErrorCode, detail: String, current_record: impl Serialize) -> Self {
        match serde_json::to_value(current_record) {
            Ok(record) => Problem {
                current_record: Some(record),
                ..Problem::new(code, detail)
            }
            .into(),
            Err(error) => Self::Internal(error.into()),
        }
    }

    pub fn is_not_found(&self) -> bool {
        matches!(self, Self::Problem(problem) if problem.code == ErrorCode::NotFound)
    }

    /// Returns what the client may know of this error, and logs what it may not.
    pub fn into_problem(self) -> Problem {
        let (code, detail) = match self {
            Self::Problem(problem) => return *problem,
            Self::Database(ref error) if is_transient_error(error) => (
                ErrorCode::ServiceUnavailable,
                "the database is busy or unreachable",
            ),
            Self::Media(_) => (
                ErrorCode::MediaUnavailable,
                "the media store is unavailable",
            ),
            _ => (ErrorCode::InternalError, "the server log has the cause"),
        };
        tracing::error!("{:#}", anyhow::Error::from(self));
        Problem::new(code, detail)
    }
}

impl From<Problem> for ApiError {
    fn from(problem: Problem) -> Self {
        Self::Problem(Box::new(problem))
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if let Self::AlreadyApplied(response) = self {
            return response.into_response();
        }
        let problem = self.into_problem();
        let headers = [(header::CONTENT_TYPE, "application/problem+json")];
        (problem.code.get_status(), headers, Json(problem)).into_response()
    }
}
