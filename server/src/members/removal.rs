use platemark_entity::member::{self, Column, MemberStatus, Role};
use sea_orm::{ColumnTrait, EntityTrait, PaginatorTrait, QueryFilter};

use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    write_transaction::WriteTransaction,
};

/// Revokes and deletes `member`.
pub async fn remove_member(
    transaction: &mut WriteTransaction,
    member: member::Model,
) -> ApiResult<member::Model> {
    let member = member::Model {
        status: MemberStatus::Revoked,
        deleted_at: Some(transaction.timestamp()),
        ..member
    };
    let member = transaction.save_record(member).await?;
    require_remaining_owner(transaction).await?;
    Ok(member)
}

/// Answers 422 if the changes in `transaction` leave the workspace without an active owner.
pub async fn require_remaining_owner(transaction: &WriteTransaction) -> ApiResult<()> {
    let workspace_id = transaction.workspace().id;
    let owner_count = member::Entity::find()
        .filter(Column::WorkspaceId.eq(workspace_id))
        .filter(Column::Role.eq(Role::Owner))
        .filter(Column::Status.eq(MemberStatus::Active))
        .count(transaction)
        .await?;
    if owner_count == 0 {
        let detail = format!("workspace {workspace_id} must keep an active owner");
        return Err(ApiError::new(ErrorCode::LastOwner, detail));
    }
    Ok(())
}
