use chrono::{DateTime, Utc};
use garde::Validate;
use platemark_entity::member::{self, MemberStatus, Role};
use serde::{Deserialize, Deserializer, Serialize};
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
    /// Cannot change after creation.
    #[garde(custom(check_email))]
    pub email: String,
    pub role: Role,
    /// `revoked` revokes access, and any other status invites a revoked member again. Only the
    /// invited user can make a membership `active`.
    pub status: Option<MemberStatus>,
    /// Null grants every inventory. Defaults to the stored value, or to null for a new member.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Vec<Uuid>>)]
    pub inventory_ids: Option<Option<Vec<Uuid>>>,
    /// The version that the client last saw, or 0 to create the record.
    pub version: i32,
}

/// Reads null as `Some(None)`, so that it differs from an absent field.
fn deserialize_present<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}
