use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::member::{self, MemberStatus, Role};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::check_email;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    pub workspace_id: Uuid,
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub email: String,
    pub role: Role,
    pub status: MemberStatus,
    /// Null grants every inventory.
    #[schema(required)]
    pub inventory_ids: Option<Vec<Uuid>>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

impl From<member::Model> for Member {
    fn from(member: member::Model) -> Self {
        Self {
            id: member.id,
            workspace_id: member.workspace_id,
            user_id: member.user_id,
            email: member.email,
            role: member.role,
            status: member.status,
            inventory_ids: member.inventory_ids,
            version: member.version,
            updated_at: member.updated_at,
            deleted_at: member.deleted_at,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct MemberInput {
    #[garde(custom(check_email))]
    pub email: String,
    pub role: Role,
    /// Defaults to the stored status, or to `invited` for a new member.
    pub status: Option<MemberStatus>,
    /// Null grants every inventory.
    pub inventory_ids: Option<Vec<Uuid>>,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}
