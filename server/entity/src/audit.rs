//! A physical count of the assets in an inventory, a folder or a location.

use sea_orm::entity::prelude::*;

use crate::synced_record::impl_synced_record;

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "audits")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub name: String,
    pub node_path: Vec<Uuid>,
    pub expected_count: i32,
    pub started_at: DateTimeUtc,
    pub started_by: Uuid,
    pub finished_at: Option<DateTimeUtc>,
    pub finished_by: Option<Uuid>,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl_synced_record!("audit", inventory_id: |record| Some(record.inventory_id));
