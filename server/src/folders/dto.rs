use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::folder;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{MAX_SHORT_TEXT_LENGTH, check_not_blank};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Folder {
    pub id: Uuid,
    pub inventory_id: Uuid,
    #[schema(required)]
    pub parent_id: Option<Uuid>,
    pub name: String,
    pub sort_index: i32,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<folder::Model> for Folder {
    fn from(folder: folder::Model) -> Self {
        Self {
            id: folder.id,
            inventory_id: folder.inventory_id,
            parent_id: folder.parent_id,
            name: folder.name,
            sort_index: folder.sort_index,
            version: folder.version,
            updated_at: folder.updated_at,
            deleted_at: folder.deleted_at,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct FolderInput {
    pub inventory_id: Uuid,
    pub parent_id: Option<Uuid>,
    #[garde(custom(check_not_blank), length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub name: String,
    #[serde(default)]
    pub sort_index: i32,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}

#[derive(Debug, Default, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct DeleteFolderInput {
    /// The assets to delete with the folder. Its other assets move to the inventory root.
    #[serde(default)]
    pub delete_asset_ids: Vec<Uuid>,
}
