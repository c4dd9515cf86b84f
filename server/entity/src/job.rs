//! Background work that is waiting or running. A finished job is removed.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "jobs")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub kind: String,
    pub workspace_id: Uuid,
    pub payload: Json,
    /// Jobs run in round order, and a workspace has one job of a kind in each round.
    pub round: i64,
    pub attempt_count: i32,
    /// Identifies the claim of the worker that runs the job.
    pub lease_id: Option<Uuid>,
    /// When a worker may claim the job. For a running job this is the end of its lease.
    pub available_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
