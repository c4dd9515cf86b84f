use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::audit_observation::{self, ObservationKind};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MAX_NODE_PATH_LENGTH;
use crate::validation::{MAX_SHORT_TEXT_LENGTH, check_not_blank, check_timestamp};

/// Records that an asset or an unknown code was seen, or undoes such a record. It never changes.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditObservation {
    pub id: Uuid,
    pub inventory_id: Uuid,
    pub audit_id: Uuid,
    pub kind: ObservationKind,
    #[schema(required)]
    pub asset_id: Option<Uuid>,
    /// A code that matches no asset of the inventory. Set exactly when `assetId` is null.
    #[schema(required)]
    pub code: Option<String>,
    /// The ids from the top-level folder down to the folder or location where it was seen.
    pub node_path: Vec<Uuid>,
    /// Set exactly when `kind` is `undo`.
    #[schema(required)]
    pub undone_observation_id: Option<Uuid>,
    pub observed_at: DateTime<Utc>,
    pub observed_by: Uuid,
    /// Null once the observer's account is deleted.
    #[schema(required)]
    pub observer_email: Option<String>,
    /// Whether it reached the server after the audit was finished. It counts all the same.
    pub is_late: bool,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

/// Leaves `observer_email` to `add_observer_emails`.
impl From<audit_observation::Model> for AuditObservation {
    fn from(observation: audit_observation::Model) -> Self {
        Self {
            id: observation.id,
            inventory_id: observation.inventory_id,
            audit_id: observation.audit_id,
            kind: observation.kind,
            asset_id: observation.asset_id,
            code: observation.code,
            node_path: observation.node_path,
            undone_observation_id: observation.undone_observation_id,
            observed_at: observation.observed_at,
            observed_by: observation.observed_by,
            observer_email: None,
            is_late: observation.is_late,
            version: observation.version,
            updated_at: observation.updated_at,
            deleted_at: observation.deleted_at,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct LastObservation {
    /// Null if no audit has seen the asset.
    #[schema(required)]
    pub observation: Option<AuditObservation>,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct AuditObservationInput {
    pub inventory_id: Uuid,
    pub audit_id: Uuid,
    pub kind: ObservationKind,
    /// Either this or `code` is required. An undo repeats that of the undone observation.
    pub asset_id: Option<Uuid>,
    #[garde(inner(length(chars, max = MAX_SHORT_TEXT_LENGTH), custom(check_not_blank)))]
    pub code: Option<String>,
    #[serde(default)]
    #[garde(length(max = MAX_NODE_PATH_LENGTH))]
    pub node_path: Vec<Uuid>,
    pub undone_observation_id: Option<Uuid>,
    /// The device's time. Defaults to the server's.
    #[garde(inner(custom(check_timestamp)))]
    pub observed_at: Option<DateTime<Utc>>,
    pub version: i32,
}
