use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::{
    asset::{self, AssetPhoto, Condition},
    custom_fields::FieldValue,
    history_entry::{FieldChange, HistoryAction},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{
    MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH, check_qr_token, check_timestamp,
};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Asset {
    pub id: Uuid,
    pub inventory_id: Uuid,
    #[schema(required)]
    pub folder_id: Option<Uuid>,
    #[schema(required)]
    pub location_id: Option<Uuid>,
    pub type_id: Uuid,
    pub name: String,
    pub description: String,
    #[schema(required)]
    pub brand: Option<String>,
    #[schema(required)]
    pub model: Option<String>,
    #[schema(required)]
    pub serial_number: Option<String>,
    #[schema(required)]
    pub barcode: Option<String>,
    pub condition: Condition,
    pub custom_fields: BTreeMap<String, FieldValue>,
    pub qr_token: String,
    pub tag: String,
    pub is_public: bool,
    pub photos: Vec<AssetPhoto>,
    #[schema(required)]
    pub captured_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<asset::Model> for Asset {
    fn from(asset: asset::Model) -> Self {
        Self {
            id: asset.id,
            inventory_id: asset.inventory_id,
            folder_id: asset.folder_id,
            location_id: asset.location_id,
            type_id: asset.type_id,
            name: asset.name,
            description: asset.description,
            brand: asset.brand,
            model: asset.model,
            serial_number: asset.serial_number,
            barcode: asset.barcode,
            condition: asset.condition,
            custom_fields: asset.custom_fields.0,
            qr_token: asset.qr_token,
            tag: asset.tag,
            is_public: asset.is_public,
            photos: asset.photos.0,
            captured_at: asset.captured_at,
            created_at: asset.created_at,
            version: asset.version,
            updated_at: asset.updated_at,
            deleted_at: asset.deleted_at,
        }
    }
}

#[derive(Clone, Debug, Default, Deserialize, PartialEq, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct AssetInput {
    pub inventory_id: Uuid,
    pub folder_id: Option<Uuid>,
    pub location_id: Option<Uuid>,
    pub type_id: Uuid,
    /// May be empty when the asset has a photo.
    #[serde(default)]
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub name: String,
    #[serde(default)]
    #[garde(length(chars, max = MAX_LONG_TEXT_LENGTH))]
    pub description: String,
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub brand: Option<String>,
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub model: Option<String>,
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub serial_number: Option<String>,
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub barcode: Option<String>,
    #[serde(default)]
    pub condition: Condition,
    #[serde(default)]
    pub custom_fields: BTreeMap<String, FieldValue>,
    /// Read only on creation, where it defaults to a random token.
    #[garde(inner(custom(check_qr_token)))]
    pub qr_token: Option<String>,
    /// Defaults to the stored tag. An empty tag is derived from `qrToken`.
    #[garde(length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub tag: Option<String>,
    #[serde(default)]
    pub is_public: bool,
    /// Defaults to the stored photos.
    pub photos: Option<Vec<AssetPhoto>>,
    /// Defaults to the stored time.
    #[garde(inner(custom(check_timestamp)))]
    pub captured_at: Option<DateTime<Utc>>,
    /// The analysis that this write reviews or dismisses.
    pub reviewed_analysis_id: Option<Uuid>,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}

/// The input that leaves a stored asset as it is.
impl From<asset::Model> for AssetInput {
    fn from(asset: asset::Model) -> Self {
        Self {
            inventory_id: asset.inventory_id,
            folder_id: asset.folder_id,
            location_id: asset.location_id,
            type_id: asset.type_id,
            name: asset.name,
            description: asset.description,
            brand: asset.brand,
            model: asset.model,
            serial_number: asset.serial_number,
            barcode: asset.barcode,
            condition: asset.condition,
            custom_fields: asset.custom_fields.0,
            is_public: asset.is_public,
            version: asset.version,
            ..Self::default()
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HistoryEntry {
    pub id: Uuid,
    pub asset_id: Uuid,
    pub user_id: Uuid,
    /// Null when the account has been deleted.
    #[schema(required)]
    pub user_email: Option<String>,
    pub action: HistoryAction,
    /// By property of `Asset`, `customFields.<key>`, or `photos.<slot>` (with storage keys).
    pub diff: BTreeMap<String, FieldChange>,
    pub at: DateTime<Utc>,
}
