//! Reads the report form. Unlike `MultipartForm`, it keeps the typed text when the photo is refused.

use axum::{
    body::Bytes,
    extract::{
        DefaultBodyLimit, FromRequest, Multipart, Request,
        multipart::{Field, MultipartError},
    },
    http::StatusCode,
};
use garde::Validate;
use platemark_entity::incident::IncidentPriority;
use sea_orm::ActiveEnum;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    http::spool::{SpooledFile, UploadBudget},
    problem::ErrorCode,
    validation::{
        MAX_INCIDENT_DESCRIPTION_LENGTH, MAX_SHORT_TEXT_LENGTH, check_not_blank, reject_nul,
        validate_input,
    },
};

pub const MAX_PHOTO_MEGABYTES: usize = 5;

const MAX_PHOTO_SIZE: usize = MAX_PHOTO_MEGABYTES << 20;
const MAX_TEXT_SIZE: usize = 16 << 10;
/// An oversized photo is skipped up to this size, to reach the text fields after it.
const MAX_BODY_SIZE: usize = 64 << 20;

#[derive(Default, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[schema(rename_all = "camelCase")]
pub struct ReportForm {
    #[garde(required)]
    #[schema(value_type = IncidentPriority)]
    pub priority: Option<IncidentPriority>,
    #[garde(custom(check_not_blank), length(chars, max = MAX_INCIDENT_DESCRIPTION_LENGTH))]
    pub description: String,
    /// A JPEG or PNG file of at most 5 MB.
    #[schema(value_type = Option<String>, format = Binary)]
    pub photo: Option<Bytes>,
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub reporter_contact: Option<String>,
    /// Sending the same values with the same `formId` again stores no second incident.
    pub form_id: Option<Uuid>,
}

impl ReportForm {
    /// Fills the form from `request` and validates it. After an error it holds what was readable.
    pub async fn read_request(
        &mut self,
        mut request: Request,
        budget: &UploadBudget,
    ) -> ApiResult<()> {
        DefaultBodyLimit::max(MAX_BODY_SIZE).apply(&mut request);
        let multipart = Multipart::from_request(request, &())
            .await
            .map_err(|error| ApiError::new(ErrorCode::MalformedRequest, error.body_text()))?;
        let photo = self.read_fields(multipart).await?;
        // A browser sends an empty part when no file is chosen.
        let photo = photo.filter(|photo| photo.size() > 0);
        if photo.as_ref().map_or(0, SpooledFile::size) > MAX_PHOTO_SIZE {
            return Err(build_photo_size_error());
        }
        self.check_text_fields()?;
        if let Some(photo) = photo {
            self.photo = Some(photo.load_content(budget).await?);
        }
        Ok(())
    }

    /// Stores the text fields and returns the photo.
    async fn read_fields(&mut self, mut multipart: Multipart) -> ApiResult<Option<SpooledFile>> {
        let mut photo = Ok(None);
        while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
            let name = field.name().unwrap_or_default().to_owned();
            if name == "photo" {
                // An error is returned after the text fields that follow the photo are read.
                photo = receive_photo(field).await.map(Some);
                continue;
            }
            let bytes = read_bytes(field, MAX_TEXT_SIZE)
                .await
                .map_err(convert_error)?;
            // A browser counts a line break as one character, and sends it as two.
            let text = String::from_utf8_lossy(&bytes).trim().replace("\r\n", "\n");
            match name.as_str() {
                "priority" => self.priority = IncidentPriority::try_from_value(&text).ok(),
                "description" => self.description = text,
                "reporterContact" => self.reporter_contact = (!text.is_empty()).then_some(text),
                "formId" => self.form_id = text.parse().ok(),
                _ => {}
            }
        }
        photo
    }

    fn check_text_fields(&self) -> ApiResult<()> {
        let contact = self.reporter_contact.as_deref().unwrap_or_default();
        reject_nul(&self.description, "description")?;
        reject_nul(contact, "reporterContact")?;
        validate_input(self)
    }
}

/// Stops at the first chunk past `MAX_PHOTO_SIZE`, which reveals an excess.
async fn receive_photo(mut field: Field<'_>) -> ApiResult<SpooledFile> {
    let mut photo = SpooledFile::create()?;
    while photo.size() <= MAX_PHOTO_SIZE
        && let Some(chunk) = field.chunk().await.map_err(convert_error)?
    {
        photo.append_chunk(&chunk).await?;
    }
    Ok(photo)
}

/// Reads `field` to its end and keeps at most `max_size + 1` bytes, which reveals an excess.
async fn read_bytes(mut field: Field<'_>, max_size: usize) -> Result<Vec<u8>, MultipartError> {
    let mut bytes = Vec::new();
    while let Some(chunk) = field.chunk().await? {
        let free_size = max_size + 1 - bytes.len();
        bytes.extend_from_slice(&chunk[..chunk.len().min(free_size)]);
    }
    Ok(bytes)
}

fn convert_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => build_photo_size_error(),
        _ => ApiError::new(ErrorCode::MalformedRequest, error.body_text()),
    }
}

fn build_photo_size_error() -> ApiError {
    let reason = format!("exceeds the limit of {MAX_PHOTO_MEGABYTES} MB");
    ApiError::for_field(ErrorCode::PayloadTooLarge, "photo", reason)
}
