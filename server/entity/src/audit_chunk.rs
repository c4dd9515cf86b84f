//! A part of an audit's expected list that is small enough for one request.

use sea_orm::{FromJsonQueryResult, entity::prelude::*};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::synced_record::impl_synced_record;

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "audit_chunks")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub audit_id: Uuid,
    pub asset_groups: ExpectedAssetGroups,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

/// The assets that were listed in one folder or location when the audit started.
#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExpectedAssetGroup {
    pub node_path: Vec<Uuid>,
    pub asset_ids: Vec<Uuid>,
}

#[derive(Clone, Debug, Default, Deserialize, FromJsonQueryResult, PartialEq, Serialize)]
pub struct ExpectedAssetGroups(pub Vec<ExpectedAssetGroup>);

pub fn count_assets(groups: &[ExpectedAssetGroup]) -> usize {
    groups.iter().map(|group| group.asset_ids.len()).sum()
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl_synced_record!("audit chunk", inventory_id: |record| Some(record.inventory_id));
