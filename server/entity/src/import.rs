//! An uploaded register, and the progress of its import.

use sea_orm::entity::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "imports")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub file_name: String,
    pub status: ImportStatus,
    pub failure_reason: Option<ImportFailureReason>,
    /// A `platemark_register::ReadOptions`: those of the last preview, then those of the commit.
    pub read_options: Json,
    /// An array of `platemark_register::ColumnMapping`, which is empty before the commit.
    pub mapping: Json,
    pub row_count: i32,
    pub created_count: i32,
    pub updated_count: i32,
    pub skipped_count: i32,
    pub rejected_count: i32,
    pub warning_count: i32,
    pub created_at: DateTimeUtc,
    pub expires_at: DateTimeUtc,
}

impl Model {
    /// The counts are committed with their rows, so an interrupted job resumes after this many.
    pub fn count_processed_rows(&self) -> i32 {
        self.created_count + self.updated_count + self.skipped_count + self.rejected_count
    }
}

#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportStatus {
    #[default]
    Preview,
    Queued,
    Running,
    Done,
    Failed,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportFailureReason {
    InventoryDeleted,
    AccessRevoked,
    ServerError,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
