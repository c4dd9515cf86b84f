//! A report that a member requested, and its file.

use chrono::TimeDelta;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "export_jobs")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub folder_id: Option<Uuid>,
    pub audit_id: Option<Uuid>,
    pub requested_by: Uuid,
    pub format: ExportFormat,
    pub include_photos: bool,
    pub utc_offset_minutes: i32,
    pub status: ExportStatus,
    pub progress: f64,
    pub asset_count: Option<i64>,
    pub file_name: Option<String>,
    pub content_type: Option<String>,
    pub byte_count: Option<i64>,
    pub created_at: DateTimeUtc,
    pub expires_at: DateTimeUtc,
}

impl Model {
    /// Returns the calendar date of `instant` for the requester.
    pub fn get_local_date(&self, instant: DateTimeUtc) -> Date {
        self.get_local_time(instant).date()
    }

    pub fn get_local_time(&self, instant: DateTimeUtc) -> DateTime {
        let offset = TimeDelta::minutes(self.utc_offset_minutes.into());
        instant
            .checked_add_signed(offset)
            .unwrap_or(instant)
            .naive_utc()
    }
}

#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExportFormat {
    #[default]
    Pdf,
    Xlsx,
}

/// A running export is still `queued`.
#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExportStatus {
    #[default]
    Queued,
    Ready,
    Failed,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
