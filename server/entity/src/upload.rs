//! A photo in the media store.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::asset::PhotoSlot;

#[derive(Clone, Debug, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "uploads")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub storage_key: Uuid,
    pub workspace_id: Uuid,
    pub asset_id: Uuid,
    pub slot: UploadSlot,
    pub width: i32,
    pub height: i32,
    /// The SHA-256 of the received file. `None` until every rendition is in the media store.
    pub content_hash: Option<Vec<u8>>,
    /// `None` for a photo from the public page.
    pub uploaded_by: Option<Uuid>,
    /// `None` once a record has claimed the photo.
    pub expires_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum UploadSlot {
    Equipment,
    Nameplate,
    Detail,
    Incident,
}

impl From<PhotoSlot> for UploadSlot {
    fn from(slot: PhotoSlot) -> Self {
        match slot {
            PhotoSlot::Equipment => Self::Equipment,
            PhotoSlot::Nameplate => Self::Nameplate,
            PhotoSlot::Detail => Self::Detail,
        }
    }
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
