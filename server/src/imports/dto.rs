use bytes::Bytes;
use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::{
    import::{self, ImportFailureReason, ImportStatus},
    import_problem::ImportProblemSeverity,
};
use platemark_register::{
    ColumnMapping, Preview, ReadOptions, RowProblem, Separator, clean_text,
    limits::{MAX_FILE_BYTES, MEGABYTE},
    truncate_text,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{error::ApiResult, http::multipart::MultipartForm, validation::MAX_SHORT_TEXT_LENGTH};

pub const MAX_REGISTER_MEGABYTES: usize = MAX_FILE_BYTES / MEGABYTE;

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct ImportForm {
    pub inventory_id: Uuid,
    /// A CSV, TSV or XLSX file of at most 60 MB, 100,000 data rows and 200 columns.
    #[schema(value_type = String, format = Binary)]
    pub file: Bytes,
    #[schema(ignore)]
    pub file_name: String,
}

impl ImportForm {
    pub fn parse(form: &MultipartForm<MAX_REGISTER_MEGABYTES>) -> ApiResult<Self> {
        let file = form.get_file()?;
        Ok(Self {
            inventory_id: form.parse_field("inventoryId")?,
            file: file.content.clone(),
            file_name: clean_text(truncate_text(&file.name, MAX_SHORT_TEXT_LENGTH)),
        })
    }
}

/// A preview detects or suggests what is absent. A commit requires `mapping`, and takes the other
/// absent settings from the last preview request.
#[derive(Debug, Default, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct ImportSettingsInput {
    /// One of the preview's `sheetNames`.
    pub sheet: Option<String>,
    /// The row number of the header, starting at 1. 0 means that the file has no header.
    pub header_row: Option<u32>,
    /// A WHATWG encoding label, such as `windows-1252`. It answers the `encoding` question.
    pub encoding: Option<String>,
    pub separator: Option<Separator>,
    /// A column without an entry is ignored.
    pub mapping: Option<Vec<ColumnMapping>>,
}

impl ImportSettingsInput {
    pub fn get_read_options(&self, defaults: ReadOptions) -> ReadOptions {
        ReadOptions {
            sheet: self.sheet.clone().or(defaults.sheet),
            header_row: self.header_row.or(defaults.header_row),
            encoding: self.encoding.clone().or(defaults.encoding),
            separator: self.separator.or(defaults.separator),
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    pub id: Uuid,
    pub inventory_id: Uuid,
    pub file_name: String,
    #[serde(flatten)]
    pub preview: Preview,
}

impl ImportPreview {
    pub fn new(import: import::Model, preview: Preview) -> Self {
        Self {
            id: import.id,
            inventory_id: import.inventory_id,
            file_name: import.file_name,
            preview,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Import {
    pub id: Uuid,
    pub inventory_id: Uuid,
    pub file_name: String,
    pub status: ImportStatus,
    /// Set while `status` is `failed`. The processed rows stay imported.
    #[schema(required)]
    pub failure_reason: Option<ImportFailureReason>,
    pub row_count: i32,
    /// The sum of the next four counts. It equals `rowCount` when `status` is `done`.
    pub processed_count: i32,
    pub created_count: i32,
    pub updated_count: i32,
    /// The rows that match an asset and would change nothing in it.
    pub skipped_count: i32,
    pub rejected_count: i32,
    /// The warnings about rows that were created or updated.
    pub warning_count: i32,
    pub created_at: DateTime<Utc>,
    /// When the uploaded file and this result are removed.
    pub expires_at: DateTime<Utc>,
}

impl From<import::Model> for Import {
    fn from(import: import::Model) -> Self {
        Self {
            processed_count: import.count_processed_rows(),
            id: import.id,
            inventory_id: import.inventory_id,
            file_name: import.file_name,
            status: import.status,
            failure_reason: import.failure_reason,
            row_count: import.row_count,
            created_count: import.created_count,
            updated_count: import.updated_count,
            skipped_count: import.skipped_count,
            rejected_count: import.rejected_count,
            warning_count: import.warning_count,
            created_at: import.created_at,
            expires_at: import.expires_at,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct ImportListQuery {
    pub inventory_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
pub struct ImportProblemQuery {
    /// Defaults to `rejection`.
    #[serde(default)]
    pub severity: ImportProblemSeverity,
    /// The `nextCursor` of the previous page.
    pub cursor: Option<i32>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportProblemPage {
    /// Up to 100 problems, in row order.
    pub items: Vec<RowProblem>,
    #[schema(required)]
    pub next_cursor: Option<i32>,
}
