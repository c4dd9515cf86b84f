use platemark_entity::user;
use sea_orm::{ConnectionTrait, EntityTrait, FromQueryResult};
use uuid::Uuid;

use super::{
    dto::OwnedWorkspace,
    memberships::{remove_membership, select_memberships},
};
use crate::{
    database::build_statement,
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    state::AppState,
    workspaces::schedule_workspace_removal,
};

const OWNED_WORKSPACES_SQL: &str = "
    SELECT workspaces.id, workspaces.name,
        (SELECT count(*) FROM inventories
            WHERE workspace_id = workspaces.id AND deleted_at IS NULL) AS inventory_count,
        (SELECT count(*) FROM search_entries WHERE workspace_id = workspaces.id) AS asset_count,
        count(*) - 1 AS other_member_count
    FROM workspaces
    JOIN members ON members.workspace_id = workspaces.id AND members.status = 'active'
    WHERE workspaces.id IN (SELECT workspace_id FROM members WHERE user_id = $1)
    GROUP BY workspaces.id
    HAVING bool_and(members.user_id = $1) FILTER (WHERE members.role = 'owner')
    ORDER BY workspaces.created_at";

/// Needs no new version: devices show neither a deleted member nor `inviter_email`.
const ERASE_EMAIL_SQL: &str = "
    UPDATE members
    SET email = CASE WHEN email = $1 AND deleted_at IS NOT NULL THEN '' ELSE email END,
        inviter_email = nullif(inviter_email, $1)
    WHERE $1 IN (email, inviter_email)";

pub async fn list_owned_workspaces(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
) -> ApiResult<Vec<OwnedWorkspace>> {
    let statement = build_statement(OWNED_WORKSPACES_SQL, [user_id.into()]);
    Ok(OwnedWorkspace::find_by_statement(statement)
        .all(connection)
        .await?)
}

/// The user row goes last, so that the user can repeat a deletion that was interrupted.
pub async fn delete_user(
    state: &AppState,
    user: &user::Model,
    confirmed_workspace_ids: &[Uuid],
) -> ApiResult<()> {
    let workspaces = list_owned_workspaces(&state.database, user.id).await?;
    check_confirmation(&workspaces, confirmed_workspace_ids)?;
    for workspace in &workspaces {
        delete_owned_workspace(state, user.id, workspace.id).await?;
    }
    for member in select_memberships(&user.email).all(&state.database).await? {
        remove_membership(state, &user.email, member.workspace_id).await?;
    }
    let statement = build_statement(ERASE_EMAIL_SQL, [user.email.as_str().into()]);
    state.database.execute_raw(statement).await?;
    user::Entity::delete_by_id(user.id)
        .exec(&state.database)
        .await?;
    Ok(())
}

fn check_confirmation(workspaces: &[OwnedWorkspace], confirmed_ids: &[Uuid]) -> ApiResult<()> {
    let mut workspace_ids = workspaces.iter().map(|workspace| workspace.id);
    if let Some(id) = workspace_ids.find(|id| !confirmed_ids.contains(id)) {
        let reason = format!("must include workspace {id}, which has no other owner");
        return Err(ApiError::for_field(
            ErrorCode::LastOwner,
            "deleteWorkspaceIds",
            reason,
        ));
    }
    Ok(())
}

/// Keeps a workspace that has gained another owner since it was listed.
async fn delete_owned_workspace(
    state: &AppState,
    user_id: Uuid,
    workspace_id: Uuid,
) -> ApiResult<()> {
    let transaction = state.begin_write(workspace_id).await?;
    let workspaces = list_owned_workspaces(&transaction, user_id).await?;
    if workspaces
        .iter()
        .any(|workspace| workspace.id == workspace_id)
    {
        schedule_workspace_removal(&transaction).await?;
    }
    transaction.commit().await
}
