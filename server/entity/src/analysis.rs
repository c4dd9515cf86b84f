//! One reading of an asset's photos.

use sea_orm::{FromJsonQueryResult, entity::prelude::*};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{asset::PhotoSlot, synced_record::impl_synced_record};

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "analyses")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub asset_id: Uuid,
    pub status: AnalysisStatus,
    pub failure_reason: Option<AnalysisFailureReason>,
    pub proposals: Proposals,
    pub text_lines: TextLines,
    pub model: String,
    pub credits_used: i32,
    pub created_at: DateTimeUtc,
    /// `None` exactly while `status` is queued or running.
    pub finished_at: Option<DateTimeUtc>,
    pub reviewed_at: Option<DateTimeUtc>,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

impl Model {
    pub fn mark_failed(&mut self, reason: AnalysisFailureReason, finished_at: DateTimeUtc) {
        self.status = AnalysisStatus::Failed;
        self.failure_reason = Some(reason);
        self.finished_at = Some(finished_at);
    }
}

#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AnalysisStatus {
    #[default]
    Queued,
    Running,
    Done,
    Failed,
    NoCredit,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AnalysisFailureReason {
    NoText,
    Timeout,
    Error,
    Cancelled,
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Proposal {
    /// `name`, `description`, `brand`, `model`, `serialNumber`, `barcode` or a custom field's key.
    pub key: String,
    pub value: String,
    pub confidence: f32,
    #[schema(required)]
    pub source: Option<ProposalSource>,
    /// The code point indexes in `value` that may be misread.
    pub low_confidence_indexes: Vec<usize>,
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProposalSource {
    pub slot: PhotoSlot,
    /// Four `[x, y]` fractions of the stored photo, clockwise from the text's own top left corner.
    #[schema(value_type = Vec<(f32, f32)>)]
    pub bounding_polygon: [[f32; 2]; 4],
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TextLine {
    pub text: String,
    pub confidence: f32,
    pub slot: PhotoSlot,
    /// Four `[x, y]` fractions of the stored photo, clockwise from the text's own top left corner.
    #[schema(value_type = Vec<(f32, f32)>)]
    pub bounding_polygon: [[f32; 2]; 4],
    /// The code point indexes in `text` that may be misread.
    pub low_confidence_indexes: Vec<usize>,
}

#[derive(Clone, Debug, Default, Deserialize, FromJsonQueryResult, PartialEq, Serialize)]
pub struct Proposals(pub Vec<Proposal>);

#[derive(Clone, Debug, Default, Deserialize, FromJsonQueryResult, PartialEq, Serialize)]
pub struct TextLines(pub Vec<TextLine>);

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl_synced_record!("analysis", inventory_id: |record| Some(record.inventory_id));
