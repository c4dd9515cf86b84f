use platemark_entity::member::{self, Column};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, Select};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    members::remove_member,
    state::AppState,
};

/// Selects the memberships of `email`, whatever their status.
pub fn select_memberships(email: &str) -> Select<member::Entity> {
    member::Entity::find()
        .filter(Column::Email.eq(email))
        .filter(Column::DeletedAt.is_null())
}

pub async fn remove_membership(state: &AppState, email: &str, workspace_id: Uuid) -> ApiResult<()> {
    let select = select_memberships(email).filter(Column::WorkspaceId.eq(workspace_id));
    // Checked before the lock, so that only members can take a workspace's lock.
    if select.clone().one(&state.database).await?.is_none() {
        return Err(ApiError::not_found("workspace", workspace_id));
    }
    let mut transaction = state.begin_write(workspace_id).await?;
    if let Some(member) = select.one(&transaction).await? {
        remove_member(&mut transaction, member).await?;
    }
    transaction.commit().await
}
