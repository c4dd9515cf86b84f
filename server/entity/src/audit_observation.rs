//! An entry in an audit's append-only log.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::synced_record::impl_synced_record;

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "audit_observations")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub inventory_id: Uuid,
    pub audit_id: Uuid,
    pub kind: ObservationKind,
    pub asset_id: Option<Uuid>,
    pub code: Option<String>,
    pub node_path: Vec<Uuid>,
    pub undone_observation_id: Option<Uuid>,
    pub observed_at: DateTimeUtc,
    pub observed_by: Uuid,
    pub is_late: bool,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ObservationKind {
    #[default]
    Scan,
    Manual,
    Undo,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl_synced_record!("audit observation", inventory_id: |record| Some(record.inventory_id));
