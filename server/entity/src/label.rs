//! A QR token: blank, in use or replaced.

use sea_orm::entity::prelude::*;

use crate::synced_record::impl_synced_record;

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "labels")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub token: String,
    pub asset_id: Option<Uuid>,
    pub inventory_id: Option<Uuid>,
    /// True while `token` is both the one that its asset was created with and the asset's
    /// `qr_token`. `GET /sync` omits such a label, because the asset implies it.
    pub is_implicit: bool,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl_synced_record!("label", inventory_id: |record| record.inventory_id);
