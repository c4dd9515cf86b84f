use platemark_entity::member::{self, Column, MemberStatus, Role};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use super::remove_member;
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    jobs::enqueue_job,
    mail::Mail,
    problem::ErrorCode,
    rate_limit::RateLimit,
    write_transaction::WriteTransaction,
};

const RECIPIENT_RATE_LIMIT: RateLimit = RateLimit {
    name: "invitations to one address",
    max_request_count: 5,
    window_minutes: 60,
};
const WORKSPACE_RATE_LIMIT: RateLimit = RateLimit {
    name: "invitations",
    max_request_count: 200,
    window_minutes: 60,
};

/// Stores `member`, who is new or revoked, as invited, and queues the invitation e-mail.
pub async fn invite_member(
    transaction: &mut WriteTransaction,
    access: &Access,
    member: member::Model,
    public_base_url: &str,
) -> ApiResult<member::Model> {
    remove_revoked_duplicate(transaction, &member).await?;
    let member = member::Model {
        status: MemberStatus::Invited,
        inviter_email: Some(access.member.email.clone()),
        deleted_at: None,
        ..member
    };
    enqueue_invitation_mail(transaction, access, &member, public_base_url).await?;
    transaction.save_record(member).await
}

pub async fn enqueue_invitation_mail(
    transaction: &WriteTransaction,
    access: &Access,
    member: &member::Model,
    public_base_url: &str,
) -> ApiResult<()> {
    access.require_plan_with_members()?;
    let workspace_id = access.workspace.id;
    WORKSPACE_RATE_LIMIT
        .count_request(transaction, &workspace_id.to_string())
        .await?;
    RECIPIENT_RATE_LIMIT
        .count_request(transaction, &format!("{workspace_id}:{}", member.email))
        .await?;
    let mail = build_invitation_mail(access, member, public_base_url);
    enqueue_job(transaction, workspace_id, &mail).await
}

/// Answers 422 if another member with the same address is invited or active.
async fn remove_revoked_duplicate(
    transaction: &mut WriteTransaction,
    member: &member::Model,
) -> ApiResult<()> {
    let select = member::Entity::find()
        .filter(Column::WorkspaceId.eq(member.workspace_id))
        .filter(Column::Email.eq(&member.email))
        .filter(Column::DeletedAt.is_null())
        .filter(Column::Id.ne(member.id));
    let Some(duplicate) = select.one(&*transaction).await? else {
        return Ok(());
    };
    if duplicate.status != MemberStatus::Revoked {
        let reason = format!("is already the address of member {}", duplicate.id);
        return Err(ApiError::for_field(
            ErrorCode::MemberExists,
            "email",
            reason,
        ));
    }
    remove_member(transaction, duplicate).await?;
    Ok(())
}

fn build_invitation_mail(access: &Access, member: &member::Model, public_base_url: &str) -> Mail {
    let inviter_email = &access.member.email;
    let workspace_name = &access.workspace.name;
    let permission = match member.role {
        Role::Owner => "manage its inventories, members and plan",
        Role::Editor => "capture and edit assets",
        Role::Viewer => "browse, search and export assets",
    };
    Mail {
        to: member.email.clone(),
        subject: format!("Join {workspace_name} on Platemark"),
        text: format!(
            "{inviter_email} invites you to {workspace_name} on Platemark, \
             where you can {permission}.\n\n\
             To accept, sign in as {} in the Platemark app, or here:\n\
             {public_base_url}/dashboard/\n\n\
             If you don't want to join, ignore this e-mail.\n",
            member.email
        ),
    }
}
