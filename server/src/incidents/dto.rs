use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::incident::{self, IncidentPriority, IncidentSource, IncidentStatus};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{
    MAX_INCIDENT_DESCRIPTION_LENGTH, MAX_SHORT_TEXT_LENGTH, check_not_blank, check_timestamp,
};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Incident {
    pub id: Uuid,
    pub asset_id: Uuid,
    pub inventory_id: Uuid,
    pub priority: IncidentPriority,
    pub description: String,
    #[schema(required)]
    pub photo_key: Option<Uuid>,
    #[schema(required)]
    pub reporter_contact: Option<String>,
    pub status: IncidentStatus,
    pub source: IncidentSource,
    #[schema(required)]
    pub note: Option<String>,
    pub created_at: DateTime<Utc>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<incident::Model> for Incident {
    fn from(incident: incident::Model) -> Self {
        Self {
            id: incident.id,
            asset_id: incident.asset_id,
            inventory_id: incident.inventory_id,
            priority: incident.priority,
            description: incident.description,
            photo_key: incident.photo_key,
            reporter_contact: incident.reporter_contact,
            status: incident.status,
            source: incident.source,
            note: incident.note,
            created_at: incident.created_at,
            version: incident.version,
            updated_at: incident.updated_at,
            deleted_at: incident.deleted_at,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct IncidentInput {
    pub asset_id: Uuid,
    pub priority: IncidentPriority,
    #[garde(custom(check_not_blank), length(chars, max = MAX_INCIDENT_DESCRIPTION_LENGTH))]
    pub description: String,
    pub photo_key: Option<Uuid>,
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub reporter_contact: Option<String>,
    #[serde(default)]
    pub status: IncidentStatus,
    #[garde(length(chars, max = MAX_INCIDENT_DESCRIPTION_LENGTH))]
    pub note: Option<String>,
    /// When an offline report was made. Read only on creation; defaults to, and is at most, now.
    #[garde(inner(custom(check_timestamp)))]
    pub created_at: Option<DateTime<Utc>>,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}
