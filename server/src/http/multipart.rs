//! Reads a multipart form with one file.

use std::collections::HashMap;

use axum::{
    body::Bytes,
    extract::{
        DefaultBodyLimit, FromRequest, Multipart, Request,
        multipart::{Field, MultipartError},
    },
    http::StatusCode,
};
use serde::de::{
    DeserializeOwned,
    value::{Error, StrDeserializer},
};

use super::spool::SpooledFile;
use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    state::AppState,
    validation::reject_nul,
};

const FILE_FIELD_NAME: &str = "file";
/// Room for the part headers and the text fields beside a file of the maximum size.
const FORM_OVERHEAD_SIZE: usize = 64 << 10;

/// A form whose `file` has at most `MAX_FILE_MEGABYTES`. Its fields may come in any order.
#[derive(Default)]
pub struct MultipartForm<const MAX_FILE_MEGABYTES: usize> {
    text_fields: HashMap<String, Vec<u8>>,
    /// The size of all names and values that were read into `text_fields`.
    text_size: usize,
    file: Option<FormFile>,
}

pub struct FormFile {
    pub name: String,
    pub content: Bytes,
}

impl<const MAX_FILE_MEGABYTES: usize> MultipartForm<MAX_FILE_MEGABYTES> {
    const MAX_FILE_SIZE: usize = MAX_FILE_MEGABYTES << 20;

    pub fn get_file(&self) -> ApiResult<&FormFile> {
        self.file
            .as_ref()
            .ok_or_else(|| ApiError::invalid_field(FILE_FIELD_NAME, "is required"))
    }

    /// Parses a text field as a string, a UUID or an enum.
    pub fn parse_field<T: DeserializeOwned>(&self, name: &str) -> ApiResult<T> {
        let bytes = self
            .text_fields
            .get(name)
            .ok_or_else(|| ApiError::invalid_field(name, "is required"))?;
        let text = str::from_utf8(bytes)
            .map_err(|_| ApiError::invalid_field(name, "must be UTF-8 text"))?;
        reject_nul(text, name)?;
        T::deserialize(StrDeserializer::<Error>::new(text))
            .map_err(|error| ApiError::invalid_field(name, error.to_string()))
    }

    async fn receive_file(mut field: Field<'_>) -> ApiResult<SpooledFile> {
        let mut file = SpooledFile::create()?;
        while let Some(chunk) = field.chunk().await.map_err(Self::convert_error)? {
            if file.size() + chunk.len() > Self::MAX_FILE_SIZE {
                return Err(Self::build_size_error());
            }
            file.append_chunk(&chunk).await?;
        }
        Ok(file)
    }

    async fn receive_text(&mut self, mut field: Field<'_>) -> ApiResult<()> {
        let name = field.name().unwrap_or_default().to_owned();
        self.count_text_bytes(name.len())?;
        let mut text = Vec::new();
        while let Some(chunk) = field.chunk().await.map_err(Self::convert_error)? {
            self.count_text_bytes(chunk.len())?;
            text.extend_from_slice(&chunk);
        }
        self.text_fields.insert(name, text);
        Ok(())
    }

    fn count_text_bytes(&mut self, byte_count: usize) -> ApiResult<()> {
        self.text_size += byte_count;
        if self.text_size > FORM_OVERHEAD_SIZE {
            let detail = format!(
                "the fields other than {FILE_FIELD_NAME} exceed the limit of {} kB",
                FORM_OVERHEAD_SIZE >> 10
            );
            return Err(ApiError::new(ErrorCode::PayloadTooLarge, detail));
        }
        Ok(())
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

impl<const MAX_FILE_MEGABYTES: usize> FromRequest<AppState> for MultipartForm<MAX_FILE_MEGABYTES> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &AppState) -> ApiResult<Self> {
        DefaultBodyLimit::max(Self::MAX_FILE_SIZE + FORM_OVERHEAD_SIZE).apply(&mut request);
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| {
                ApiError::new(ErrorCode::MalformedRequest, rejection.body_text())
            })?;
        let mut form = Self::default();
        let mut upload = None;
        while let Some(field) = multipart.next_field().await.map_err(Self::convert_error)? {
            if field.name() == Some(FILE_FIELD_NAME) {
                let name = field.file_name().unwrap_or_default().to_owned();
                upload = Some((name, Self::receive_file(field).await?));
            } else {
                form.receive_text(field).await?;
            }
        }
        if let Some((name, file)) = upload {
            let content = file.load_content(&state.upload_budget).await?;
            form.file = Some(FormFile { name, content });
        }
        Ok(form)
    }
}
