//! Decides who the caller is and what they may do. No other module does.

use axum::{extract::FromRequestParts, http::request::Parts};
use platemark_entity::{
    SyncedRecord,
    member::{self, MemberStatus, Role},
    session, user, workspace,
};
use sea_orm::{
    ColumnTrait, Condition, ConnectionTrait, EntityTrait, ExprTrait, QueryFilter, QueryTrait,
    Select,
    sea_query::{Expr, IntoColumnRef, extension::postgres::PgFunc},
};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    session_token::SessionClaims,
    state::AppState,
};

/// An active member of the token's workspace. A read takes it as an extractor; a write gets it
/// from `WriteRequest::begin`, which reads it under the workspace lock.
#[derive(Clone, Debug)]
pub struct Access {
    pub user_id: Uuid,
    pub member: member::Model,
    pub workspace: workspace::Model,
}

impl Access {
    /// Checks the session, the membership and the plan in one query.
    pub async fn load(
        connection: &impl ConnectionTrait,
        claims: &SessionClaims,
    ) -> ApiResult<Self> {
        let membership = select_active_member(claims.workspace_id, claims.user_id)
            .filter(Expr::exists(select_session(claims).into_query()))
            .find_both_related(workspace::Entity)
            .one(connection)
            .await?;
        if membership.is_none() {
            // An ended session answers 401, which takes precedence over the 403 below.
            SignedInUser::load(connection, claims).await?;
        }
        Self::from_membership(claims.user_id, membership)
    }

    /// Returns the current access of the user on whose behalf a job runs.
    pub async fn load_for_user(
        connection: &impl ConnectionTrait,
        workspace_id: Uuid,
        user_id: Uuid,
    ) -> ApiResult<Self> {
        let membership = select_active_member(workspace_id, user_id)
            .find_both_related(workspace::Entity)
            .one(connection)
            .await?;
        Self::from_membership(user_id, membership)
    }

    /// Returns the access of every member who can use `workspace` under its current plan.
    pub async fn list_for_workspace(
        connection: &impl ConnectionTrait,
        workspace: &workspace::Model,
    ) -> ApiResult<Vec<Self>> {
        let members = select_active_members(workspace.id).all(connection).await?;
        let accesses = members.into_iter().filter_map(|member| {
            Self::from_membership(member.user_id?, Some((member, workspace.clone()))).ok()
        });
        Ok(accesses.collect())
    }

    fn from_membership(
        user_id: Uuid,
        membership: Option<(member::Model, workspace::Model)>,
    ) -> ApiResult<Self> {
        let Some((member, workspace)) = membership else {
            let detail = format!("user {user_id} is no longer a member of the workspace");
            return Err(ApiError::new(ErrorCode::MembershipRevoked, detail));
        };
        let access = Self {
            user_id,
            member,
            workspace,
        };
        if !access.is_owner() {
            access.require_plan_with_members()?;
        }
        Ok(access)
    }

    fn is_owner(&self) -> bool {
        self.member.role == Role::Owner
    }

    pub fn require_owner(&self) -> ApiResult<()> {
        if !self.is_owner() {
            return Err(ApiError::new(
                ErrorCode::Forbidden,
                "the operation requires the owner role",
            ));
        }
        Ok(())
    }

    /// Admits editors and owners.
    pub fn require_editor(&self) -> ApiResult<()> {
        if self.member.role == Role::Viewer {
            return Err(ApiError::new(
                ErrorCode::Forbidden,
                "the operation requires the editor or owner role",
            ));
        }
        Ok(())
    }

    pub fn require_plan_with_members(&self) -> ApiResult<()> {
        if !self.workspace.get_effective_plan().allows_members() {
            return Err(ApiError::new(
                ErrorCode::PlanRequired,
                "members require the pro or business plan",
            ));
        }
        Ok(())
    }

    /// Returns the inventories that the member is restricted to, or `None` for all of them.
    fn get_inventory_restriction(&self) -> Option<&[Uuid]> {
        self.member
            .inventory_ids
            .as_deref()
            .filter(|_| !self.is_owner())
    }

    /// Expects an `inventory_id` that is known to be in the member's workspace.
    pub fn can_view_inventory(&self, inventory_id: Uuid) -> bool {
        self.get_inventory_restriction()
            .is_none_or(|ids| ids.contains(&inventory_id))
    }

    pub fn can_view_record(&self, record: &impl SyncedRecord) -> bool {
        record.workspace_id() == self.workspace.id
            && record
                .inventory_id()
                .is_none_or(|id| self.can_view_inventory(id))
    }

    /// `can_view_inventory` as an SQL condition. The query must also filter by workspace.
    pub fn build_inventory_condition(&self, inventory_id_column: impl IntoColumnRef) -> Condition {
        let restriction = self.get_inventory_restriction();
        Condition::all().add_option(
            restriction.map(|ids| Expr::col(inventory_id_column).eq(PgFunc::any(ids.to_vec()))),
        )
    }

    /// Owners see every member, and other members only themselves. The query must also filter by
    /// workspace.
    pub fn build_member_condition(&self) -> Condition {
        Condition::all()
            .add_option((!self.is_owner()).then(|| member::Column::Id.eq(self.member.id)))
    }
}

impl FromRequestParts<AppState> for Access {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let claims = SessionClaims::from_request_parts(parts, state).await?;
        Self::load(&state.database, &claims).await
    }
}

/// A user with a valid session, whatever their membership. For the routes that must keep working
/// after a revocation or a downgrade, such as switching workspace.
pub struct SignedInUser {
    pub user: user::Model,
    pub claims: SessionClaims,
}

impl SignedInUser {
    async fn load(connection: &impl ConnectionTrait, claims: &SessionClaims) -> ApiResult<Self> {
        let session = select_session(claims)
            .find_both_related(user::Entity)
            .one(connection)
            .await?;
        match session {
            Some((_, user)) => Ok(Self {
                user,
                claims: *claims,
            }),
            None => Err(ApiError::new(
                ErrorCode::Unauthenticated,
                "the session has ended",
            )),
        }
    }
}

impl FromRequestParts<AppState> for SignedInUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let claims = SessionClaims::from_request_parts(parts, state).await?;
        Self::load(&state.database, &claims).await
    }
}

fn select_session(claims: &SessionClaims) -> Select<session::Entity> {
    session::Entity::find_by_id(claims.session_id)
        .filter(session::Column::ExpiresAt.gt(chrono::Utc::now()))
}

fn select_active_member(workspace_id: Uuid, user_id: Uuid) -> Select<member::Entity> {
    select_active_members(workspace_id).filter(member::Column::UserId.eq(user_id))
}

fn select_active_members(workspace_id: Uuid) -> Select<member::Entity> {
    member::Entity::find()
        .filter(member::Column::WorkspaceId.eq(workspace_id))
        .filter(member::Column::Status.eq(MemberStatus::Active))
        .filter(member::Column::DeletedAt.is_null())
}
