use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::{
    asset_type::{self, AssetTypeIcon},
    custom_fields::FieldDef,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{MAX_FIELDS_PER_TYPE, MAX_SHORT_TEXT_LENGTH, check_not_blank};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssetType {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub name: String,
    pub icon: AssetTypeIcon,
    pub field_defs: Vec<FieldDef>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<asset_type::Model> for AssetType {
    fn from(asset_type: asset_type::Model) -> Self {
        Self {
            id: asset_type.id,
            workspace_id: asset_type.workspace_id,
            name: asset_type.name,
            icon: asset_type.icon,
            field_defs: asset_type.field_defs.0,
            version: asset_type.version,
            updated_at: asset_type.updated_at,
            deleted_at: asset_type.deleted_at,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct AssetTypeInput {
    #[garde(custom(check_not_blank), length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub name: String,
    #[serde(default)]
    pub icon: AssetTypeIcon,
    #[garde(length(max = MAX_FIELDS_PER_TYPE))]
    #[serde(default)]
    pub field_defs: Vec<FieldDef>,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}
