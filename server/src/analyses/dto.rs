use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::analysis::{self, AnalysisFailureReason, AnalysisStatus, Proposal, TextLine};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Analysis {
    pub id: Uuid,
    pub asset_id: Uuid,
    pub inventory_id: Uuid,
    pub status: AnalysisStatus,
    #[schema(required)]
    pub failure_reason: Option<AnalysisFailureReason>,
    pub proposals: Vec<Proposal>,
    pub text_lines: Vec<TextLine>,
    pub model: String,
    pub credits_used: i32,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub reviewed_at: Option<DateTime<Utc>>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<analysis::Model> for Analysis {
    fn from(analysis: analysis::Model) -> Self {
        Self {
            id: analysis.id,
            asset_id: analysis.asset_id,
            inventory_id: analysis.inventory_id,
            status: analysis.status,
            failure_reason: analysis.failure_reason,
            proposals: analysis.proposals.0,
            text_lines: analysis.text_lines.0,
            model: analysis.model,
            credits_used: analysis.credits_used,
            created_at: analysis.created_at,
            reviewed_at: analysis.reviewed_at,
            version: analysis.version,
            updated_at: analysis.updated_at,
            deleted_at: analysis.deleted_at,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
pub struct AnalysisInput {
    /// The id of the new analysis. A request that repeats it returns the stored analysis.
    pub id: Option<Uuid>,
}
