//! Reads a multipart form into memory.

use std::collections::HashMap;

use axum::{
    body::Bytes,
    extract::{DefaultBodyLimit, FromRequest, Multipart, Request, multipart::MultipartError},
    http::StatusCode,
};
use serde::de::{
    DeserializeOwned,
    value::{Error, StrDeserializer},
};

use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    validation::reject_nul,
};

/// Room for the part headers and the text fields beside a file of the maximum size.
const FORM_OVERHEAD_SIZE: usize = 64 << 10;

/// A form whose file has at most `MAX_FILE_MEGABYTES`. Its fields may come in any order.
pub struct MultipartForm<const MAX_FILE_MEGABYTES: usize> {
    fields: HashMap<String, FormField>,
}

pub struct FormField {
    pub file_name: Option<String>,
    pub content: Bytes,
}

impl<const MAX_FILE_MEGABYTES: usize> MultipartForm<MAX_FILE_MEGABYTES> {
    const MAX_FILE_SIZE: usize = MAX_FILE_MEGABYTES << 20;

    pub fn get_field(&self, name: &str) -> ApiResult<&FormField> {
        self.fields
            .get(name)
            .ok_or_else(|| ApiError::invalid_field(name, "is required"))
    }

    /// Parses a text field as a string, a UUID or an enum.
    pub fn parse_field<T: DeserializeOwned>(&self, name: &str) -> ApiResult<T> {
        let text = str::from_utf8(&self.get_field(name)?.content)
            .map_err(|_| ApiError::invalid_field(name, "must be UTF-8 text"))?;
        reject_nul(text, name)?;
        T::deserialize(StrDeserializer::<Error>::new(text))
            .map_err(|error| ApiError::invalid_field(name, error.to_string()))
    }

    fn convert_error(error: MultipartError) -> ApiError {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::build_size_error(),
            _ => ApiError::new(ErrorCode::MalformedRequest, error.body_text()),
        }
    }

    fn build_size_error() -> ApiError {
        let detail = format!("the file exceeds the limit of {MAX_FILE_MEGABYTES} MB");
        ApiError::new(ErrorCode::PayloadTooLarge, detail)
    }
}

impl<const MAX_FILE_MEGABYTES: usize, S: Send + Sync> FromRequest<S>
    for MultipartForm<MAX_FILE_MEGABYTES>
{
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> ApiResult<Self> {
        DefaultBodyLimit::max(Self::MAX_FILE_SIZE + FORM_OVERHEAD_SIZE).apply(&mut request);
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| {
                ApiError::new(ErrorCode::MalformedRequest, rejection.body_text())
            })?;
        let mut fields = HashMap::new();
        while let Some(field) = multipart.next_field().await.map_err(Self::convert_error)? {
            let name = field.name().unwrap_or_default().to_owned();
            let file_name = field.file_name().map(str::to_owned);
            let content = field.bytes().await.map_err(Self::convert_error)?;
            if content.len() > Self::MAX_FILE_SIZE {
                return Err(Self::build_size_error());
            }
            fields.insert(name, FormField { file_name, content });
        }
        Ok(Self { fields })
    }
}
