use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::audit;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MAX_NODE_PATH_LENGTH;
use crate::validation::{MAX_SHORT_TEXT_LENGTH, check_not_blank, check_timestamp};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Audit {
    pub id: Uuid,
    pub inventory_id: Uuid,
    pub name: String,
    /// The ids from the top-level folder down to the audited folder or location. Empty for the
    /// whole inventory.
    pub node_path: Vec<Uuid>,
    /// The number of assets in all of the audit's chunks, including those that have not arrived.
    pub expected_count: i32,
    pub started_at: DateTime<Utc>,
    #[schema(required)]
    pub finished_at: Option<DateTime<Utc>>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<audit::Model> for Audit {
    fn from(audit: audit::Model) -> Self {
        Self {
            id: audit.id,
            inventory_id: audit.inventory_id,
            name: audit.name,
            node_path: audit.node_path,
            expected_count: audit.expected_count,
            started_at: audit.started_at,
            finished_at: audit.finished_at,
            version: audit.version,
            updated_at: audit.updated_at,
            deleted_at: audit.deleted_at,
        }
    }
}

/// After creation, only `name` and `finishedAt` are read.
#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct AuditInput {
    pub inventory_id: Uuid,
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH), custom(check_not_blank))]
    pub name: String,
    #[serde(default)]
    #[garde(length(max = MAX_NODE_PATH_LENGTH))]
    pub node_path: Vec<Uuid>,
    #[garde(range(min = 0))]
    pub expected_count: i32,
    /// The device's time. Defaults to the server's.
    #[garde(inner(custom(check_timestamp)))]
    pub started_at: Option<DateTime<Utc>>,
    /// Finishes the audit. The first value is kept.
    #[garde(inner(custom(check_timestamp)))]
    pub finished_at: Option<DateTime<Utc>>,
    pub version: i32,
}
