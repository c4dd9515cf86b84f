//! One piece of equipment.

use sea_orm::{FromJsonQueryResult, entity::prelude::*};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{custom_fields::CustomFields, synced_record::impl_synced_record};

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "assets")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub folder_id: Option<Uuid>,
    pub location_id: Option<Uuid>,
    pub type_id: Uuid,
    pub name: String,
    pub description: String,
    pub brand: Option<String>,
    pub model: Option<String>,
    pub serial_number: Option<String>,
    pub barcode: Option<String>,
    pub condition: Condition,
    pub custom_fields: CustomFields,
    pub qr_token: String,
    pub tag: String,
    pub is_public: bool,
    pub photos: AssetPhotos,
    pub captured_at: Option<DateTimeUtc>,
    pub created_at: DateTimeUtc,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Condition {
    New,
    #[default]
    Good,
    Fair,
    Poor,
    OutOfService,
}

#[derive(Clone, Copy, Debug, Deserialize, Eq, Ord, PartialEq, PartialOrd, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PhotoSlot {
    Equipment,
    Nameplate,
    Detail,
}

impl PhotoSlot {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Equipment => "equipment",
            Self::Nameplate => "nameplate",
            Self::Detail => "detail",
        }
    }
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssetPhoto {
    pub slot: PhotoSlot,
    pub storage_key: Uuid,
    pub width: i32,
    pub height: i32,
}

/// At most one photo for each slot, in slot order.
#[derive(Clone, Debug, Default, Deserialize, FromJsonQueryResult, PartialEq, Serialize)]
pub struct AssetPhotos(pub Vec<AssetPhoto>);

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl_synced_record!("asset", inventory_id: |record| Some(record.inventory_id));
