//! An inner node of an inventory's tree.

use sea_orm::entity::prelude::*;

use crate::synced_record::impl_synced_record;

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "folders")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub parent_id: Option<Uuid>,
    pub name: String,
    pub sort_index: i32,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl_synced_record!("folder", inventory_id: |record| Some(record.inventory_id));
