use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::label;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{assets::dto::Asset, validation::check_qr_token};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Label {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub token: String,
    #[schema(required)]
    pub asset_id: Option<Uuid>,
    #[schema(required)]
    pub inventory_id: Option<Uuid>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<label::Model> for Label {
    fn from(label: label::Model) -> Self {
        Self {
            id: label.id,
            workspace_id: label.workspace_id,
            token: label.token,
            asset_id: label.asset_id,
            inventory_id: label.inventory_id,
            version: label.version,
            updated_at: label.updated_at,
            deleted_at: label.deleted_at,
        }
    }
}

/// The stored label, with the asset that it was bound to.
#[derive(Debug, Serialize, ToSchema)]
pub struct SavedLabel {
    #[serde(flatten)]
    pub label: Label,
    #[schema(required)]
    pub asset: Option<Asset>,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct LabelInput {
    #[garde(custom(check_qr_token))]
    pub token: String,
    pub asset_id: Option<Uuid>,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}
