use garde::Validate;
use sea_orm::FromQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A workspace whose only owner is the user.
#[derive(FromQueryResult, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnedWorkspace {
    pub id: Uuid,
    pub name: String,
    pub inventory_count: i64,
    pub asset_count: i64,
    pub other_member_count: i64,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct AccountDeletionInput {
    /// The workspaces whose deletion the user has confirmed.
    pub delete_workspace_ids: Vec<Uuid>,
}
