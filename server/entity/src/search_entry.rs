//! What lists, searches and statistics read of an asset that is not deleted.

use sea_orm::entity::prelude::*;

use crate::asset::Condition;

#[derive(Clone, Debug, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "search_entries")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub asset_id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub type_id: Uuid,
    pub created_at: DateTimeUtc,
    pub updated_at: DateTimeUtc,
    /// The asset's location, or without one its folder.
    pub node_id: Option<Uuid>,
    pub search_text: String,
    pub condition: Condition,
    pub condition_key: String,
    pub name_key: String,
    pub tag_key: String,
    pub serial_number_key: String,
    pub brand_key: String,
    pub model_key: String,
    pub barcode_key: String,
    pub captured_at_key: String,
    /// The sort key of each `customFields.<key>` that has a value.
    pub unindexed_keys: Json,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
