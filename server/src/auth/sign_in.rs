use chrono::Utc;
use platemark_entity::user;
use sea_orm::{ActiveModelTrait, ColumnTrait, EntityTrait, QueryFilter, Set};
use uuid::Uuid;

use super::{
    codes::{check_code, consume_code},
    dto::{Session, VerifyCodeInput},
    memberships::{Memberships, join_workspace},
    sessions::create_session,
};
use crate::{
    error::ApiResult,
    problem::{ErrorCode, Problem},
    state::AppState,
    validation::normalize_email,
    workspaces::create_workspace,
};

enum WorkspaceChoice<'a> {
    Existing { id: Uuid },
    New { name: &'a str },
}

pub async fn sign_in_with_code(state: &AppState, input: &VerifyCodeInput) -> ApiResult<Session> {
    let email = normalize_email(&input.email);
    check_code(state, &email, &input.code).await?;
    let stored_user = user::Entity::find()
        .filter(user::Column::Email.eq(&email))
        .one(&state.database)
        .await?;
    let memberships = Memberships::load(&state.database, &email).await?;
    // The choice can be refused, and the code must then stay valid.
    let choice = choose_workspace(input, stored_user.as_ref(), &memberships)?;
    consume_code(state, &email, &input.code).await?;

    let user = match stored_user {
        Some(user) => user,
        None => create_user(state, email).await?,
    };
    let workspace_id = match choice {
        WorkspaceChoice::New { name } => create_workspace(&state.database, &user, name).await?,
        WorkspaceChoice::Existing { id } => {
            join_workspace(state, &user, id).await?;
            id
        }
    };
    create_session(state, user, workspace_id).await
}

fn choose_workspace<'a>(
    input: &'a VerifyCodeInput,
    user: Option<&user::Model>,
    memberships: &Memberships,
) -> ApiResult<WorkspaceChoice<'a>> {
    if let Some(id) = input.workspace_id {
        memberships.get_member(id)?;
        return Ok(WorkspaceChoice::Existing { id });
    }
    if let Some(id) = memberships.choose_workspace_id(user.and_then(|user| user.last_workspace_id))
    {
        return Ok(WorkspaceChoice::Existing { id });
    }
    if let Some(name) = &input.workspace_name {
        return Ok(WorkspaceChoice::New { name });
    }
    let problem = Problem {
        field: Some("workspaceName".to_owned()),
        invitations: Some(memberships.list_invitations()),
        ..Problem::new(
            ErrorCode::WorkspaceNameRequired,
            "the user has no workspace; send workspaceName, or the workspaceId of an invitation",
        )
    };
    Err(problem.into())
}

async fn create_user(state: &AppState, email: String) -> ApiResult<user::Model> {
    let row = user::ActiveModel {
        id: Set(Uuid::new_v4()),
        email: Set(email),
        last_workspace_id: Set(None),
        created_at: Set(Utc::now()),
    };
    Ok(row.insert(&state.database).await?)
}
