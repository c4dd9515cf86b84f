use garde::Validate;
use platemark_entity::member::Role;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    problem::Invitation,
    validation::{MAX_SHORT_TEXT_LENGTH, check_email, check_not_blank},
};

#[derive(Deserialize, ToSchema, Validate)]
pub struct RequestCodeInput {
    #[garde(custom(check_email))]
    pub email: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct VerifyCodeInput {
    #[garde(custom(check_email))]
    pub email: String,
    pub code: String,
    /// The name of the workspace to create for a user who has none.
    #[garde(inner(custom(check_not_blank)), length(chars, max = MAX_SHORT_TEXT_LENGTH))]
    pub workspace_name: Option<String>,
    /// The workspace to open. An invitation to it is accepted.
    pub workspace_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct SwitchWorkspaceInput {
    pub workspace_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub token: String,
    pub user_id: Uuid,
    pub workspace_id: Uuid,
    pub email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionDetails {
    pub user_id: Uuid,
    pub workspace_id: Uuid,
    pub email: String,
    pub memberships: Vec<Membership>,
    pub invitations: Vec<Invitation>,
}

/// A workspace that the user can switch to.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub workspace_id: Uuid,
    pub workspace_name: String,
    pub role: Role,
}
