use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::export_job::{self, ExportFormat, ExportStatus};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ExportInput {
    pub inventory_id: Uuid,
    /// Limits the report to this folder and everything in it.
    pub folder_id: Option<Uuid>,
    /// Asks for this audit's report instead of the asset register.
    pub audit_id: Option<Uuid>,
    pub format: ExportFormat,
    #[serde(default)]
    pub include_photos: bool,
    /// The requester's offset from UTC, positive to the east. It decides the report's dates.
    #[serde(default)]
    #[garde(range(min = -720, max = 840))]
    pub utc_offset_minutes: i32,
}

/// `assetCount` and the properties of the file are null until the status is `ready`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportJob {
    pub id: Uuid,
    pub inventory_id: Uuid,
    #[schema(required)]
    pub folder_id: Option<Uuid>,
    pub format: ExportFormat,
    pub include_photos: bool,
    pub status: ExportStatus,
    /// From 0 to 1.
    pub progress: f64,
    #[schema(required)]
    pub asset_count: Option<i64>,
    #[schema(required)]
    pub file_key: Option<Uuid>,
    /// Valid on every file system.
    #[schema(required)]
    pub file_name: Option<String>,
    /// `application/zip` for a PDF in several volumes.
    #[schema(required)]
    pub content_type: Option<String>,
    #[schema(required)]
    pub byte_count: Option<i64>,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
}

impl From<export_job::Model> for ExportJob {
    fn from(export: export_job::Model) -> Self {
        Self {
            id: export.id,
            inventory_id: export.inventory_id,
            folder_id: export.folder_id,
            format: export.format,
            include_photos: export.include_photos,
            status: export.status,
            progress: export.progress,
            asset_count: export.asset_count,
            file_key: (export.status == ExportStatus::Ready).then_some(export.id),
            file_name: export.file_name,
            content_type: export.content_type,
            byte_count: export.byte_count,
            created_at: export.created_at,
            expires_at: export.expires_at,
        }
    }
}
