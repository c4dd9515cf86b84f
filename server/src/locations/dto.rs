use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::location;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH, check_not_blank};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Location {
    pub id: Uuid,
    pub inventory_id: Uuid,
    #[schema(required)]
    pub folder_id: Option<Uuid>,
    pub name: String,
    #[schema(required)]
    pub note: Option<String>,
    pub sort_index: i32,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<location::Model> for Location {
    fn from(location: location::Model) -> Self {
        Self {
            id: location.id,
            inventory_id: location.inventory_id,
            folder_id: location.folder_id,
            name: location.name,
            note: location.note,
            sort_index: location.sort_index,
            version: location.version,
            updated_at: location.updated_at,
            deleted_at: location.deleted_at,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct LocationInput {
    pub inventory_id: Uuid,
    pub folder_id: Option<Uuid>,
    #[garde(custom(check_not_blank), length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub name: String,
    #[garde(length(chars, max = MAX_LONG_TEXT_LENGTH))]
    pub note: Option<String>,
    #[serde(default)]
    pub sort_index: i32,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}
