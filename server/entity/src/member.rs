//! A user's membership of a workspace, or an invitation to it.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::synced_record::impl_synced_record;

#[derive(Clone, Debug, Default, DeriveEntityModel, PartialEq)]
#[sea_orm(table_name = "members")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub workspace_id: Uuid,
    /// `None` until the invitation is accepted.
    pub user_id: Option<Uuid>,
    /// In lower case.
    pub email: String,
    pub role: Role,
    pub status: MemberStatus,
    /// `None` grants every inventory.
    pub inventory_ids: Option<Vec<Uuid>>,
    pub inviter_email: Option<String>,
    pub created_at: DateTimeUtc,
    pub version: i32,
    pub updated_at: DateTimeUtc,
    pub deleted_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Role {
    Owner,
    Editor,
    #[default]
    Viewer,
}

#[derive(Clone, Copy, Debug, Default, Eq, PartialEq, DeriveActiveEnum, EnumIter)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MemberStatus {
    #[default]
    Invited,
    Active,
    Revoked,
}

#[derive(Clone, Copy, Debug, DeriveRelation, EnumIter)]
pub enum Relation {
    #[sea_orm(
        belongs_to = "crate::workspace::Entity",
        from = "Column::WorkspaceId",
        to = "crate::workspace::Column::Id"
    )]
    Workspace,
}

impl Related<crate::workspace::Entity> for Entity {
    fn to() -> RelationDef {
        Relation::Workspace.def()
    }
}

impl ActiveModelBehavior for ActiveModel {}

impl_synced_record!("member", inventory_id: |_| None);
