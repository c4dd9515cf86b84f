use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::inventory::{self, SiteKind};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{MAX_INVENTORY_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH, check_not_blank};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Inventory {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub client_label: Option<String>,
    pub site_kind: SiteKind,
    pub created_by: Uuid,
    pub created_at: DateTime<Utc>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<inventory::Model> for Inventory {
    fn from(inventory: inventory::Model) -> Self {
        Self {
            id: inventory.id,
            workspace_id: inventory.workspace_id,
            name: inventory.name,
            client_label: inventory.client_label,
            site_kind: inventory.site_kind,
            created_by: inventory.created_by,
            created_at: inventory.created_at,
            version: inventory.version,
            updated_at: inventory.updated_at,
            deleted_at: inventory.deleted_at,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct InventoryInput {
    #[garde(custom(check_not_blank), length(chars, max = MAX_INVENTORY_NAME_LENGTH))]
    pub name: String,
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub client_label: Option<String>,
    pub site_kind: SiteKind,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}
