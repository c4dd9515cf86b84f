use chrono::{DateTime, Utc};
use platemark_entity::audit_observation::ObservationKind;
use sea_orm::{DeriveActiveEnum, EnumIter, FromQueryResult};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::Audit;

#[derive(Clone, Copy, Debug, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AuditOutcome {
    Found,
    Misplaced,
    Missing,
    Unexpected,
}

#[derive(FromQueryResult, Serialize, ToSchema)]
pub struct AuditCounts {
    pub found: i64,
    pub misplaced: i64,
    pub missing: i64,
    pub unexpected: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditSummary {
    pub audit: Audit,
    /// The names of the audit's `nodePath`.
    pub path_names: Vec<String>,
    pub counts: AuditCounts,
    /// The number of observations that arrived after the audit was finished.
    pub late_observation_count: u64,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct AuditQuery {
    /// Defaults to every inventory that the caller may view.
    pub inventory_id: Option<Uuid>,
    /// The `nextOffset` of the previous page.
    pub offset: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditPage {
    pub items: Vec<AuditSummary>,
    #[schema(required)]
    pub next_offset: Option<u32>,
}

/// The outcome for one asset or unknown code, with the observation that decides it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditResult {
    pub outcome: AuditOutcome,
    #[schema(required)]
    pub asset_id: Option<Uuid>,
    /// Set exactly when `assetId` is null.
    #[schema(required)]
    pub code: Option<String>,
    /// Null for an unknown code, and for an expected asset that has not been uploaded.
    #[schema(required)]
    pub asset_name: Option<String>,
    #[schema(required)]
    pub tag: Option<String>,
    #[schema(required)]
    pub serial_number: Option<String>,
    pub is_asset_deleted: bool,
    pub expected_path_names: Vec<String>,
    pub observed_path_names: Vec<String>,
    #[schema(required)]
    pub observation_kind: Option<ObservationKind>,
    #[schema(required)]
    pub observed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub observer_email: Option<String>,
    pub is_late: bool,
}

#[derive(Deserialize, IntoParams)]
pub struct AuditResultQuery {
    pub outcome: Option<AuditOutcome>,
    /// The `nextOffset` of the previous page.
    pub offset: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditResultPage {
    pub items: Vec<AuditResult>,
    #[schema(required)]
    pub next_offset: Option<u32>,
}
