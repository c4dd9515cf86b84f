//! The workspaces that an address belongs to or is invited to.

use platemark_entity::{
    member::{self, MemberStatus, Role},
    user, workspace,
};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use super::dto::Membership;
use crate::{
    error::{ApiError, ApiResult},
    problem::{ErrorCode, Invitation},
    state::AppState,
};

pub struct Memberships(Vec<(member::Model, workspace::Model)>);

impl Memberships {
    pub async fn load(connection: &impl ConnectionTrait, email: &str) -> ApiResult<Self> {
        let rows = member::Entity::find()
            .filter(member::Column::Email.eq(email))
            .filter(member::Column::DeletedAt.is_null())
            .order_by_asc(member::Column::CreatedAt)
            .find_both_related(workspace::Entity)
            .all(connection)
            .await?;
        Ok(Self(rows))
    }

    /// Returns the active or invited membership of `workspace_id`.
    pub fn get_member(&self, workspace_id: Uuid) -> ApiResult<&member::Model> {
        match self
            .0
            .iter()
            .find(|(member, _)| member.workspace_id == workspace_id)
        {
            None => Err(ApiError::not_found("workspace", workspace_id)),
            Some((member, _)) if member.status == MemberStatus::Revoked => {
                let detail = format!("the membership of workspace {workspace_id} is revoked");
                Err(ApiError::new(ErrorCode::MembershipRevoked, detail))
            }
            Some((member, _)) => Ok(member),
        }
    }

    /// Prefers a workspace whose plan admits the member, then the last used one, then the oldest.
    pub fn choose_workspace_id(&self, last_workspace_id: Option<Uuid>) -> Option<Uuid> {
        self.filter_by_status(MemberStatus::Active)
            .min_by_key(|(member, workspace)| {
                let is_admitted =
                    member.role == Role::Owner || workspace.get_effective_plan().allows_members();
                (!is_admitted, Some(workspace.id) != last_workspace_id)
            })
            .map(|(_, workspace)| workspace.id)
    }

    pub fn list_active(&self) -> Vec<Membership> {
        self.filter_by_status(MemberStatus::Active)
            .map(|(member, workspace)| Membership {
                workspace_id: workspace.id,
                workspace_name: workspace.name.clone(),
                role: member.role,
            })
            .collect()
    }

    pub fn list_invitations(&self) -> Vec<Invitation> {
        self.filter_by_status(MemberStatus::Invited)
            .map(|(member, workspace)| Invitation {
                workspace_id: workspace.id,
                workspace_name: workspace.name.clone(),
                inviter_email: member.inviter_email.clone().unwrap_or_default(),
                role: member.role,
            })
            .collect()
    }

    fn filter_by_status(
        &self,
        status: MemberStatus,
    ) -> impl Iterator<Item = &(member::Model, workspace::Model)> {
        self.0
            .iter()
            .filter(move |(member, _)| member.status == status)
    }
}

/// Makes `user` an active member of `workspace_id`, by accepting the invitation if necessary.
pub async fn join_workspace(
    state: &AppState,
    user: &user::Model,
    workspace_id: Uuid,
) -> ApiResult<()> {
    let memberships = Memberships::load(&state.database, &user.email).await?;
    if memberships.get_member(workspace_id)?.status == MemberStatus::Active {
        return Ok(());
    }
    let mut transaction = state.begin_write(workspace_id).await?;
    // Read again under the lock, because the owner may be revoking the invitation.
    let memberships = Memberships::load(&transaction, &user.email).await?;
    let member = member::Model {
        user_id: Some(user.id),
        status: MemberStatus::Active,
        ..memberships.get_member(workspace_id)?.clone()
    };
    transaction.save_record(member).await?;
    transaction.commit().await
}
