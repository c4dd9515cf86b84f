use platemark_entity::{
    inventory,
    member::{self, MemberStatus, Role},
};
use uuid::Uuid;

use super::{
    dto::{Member, MemberInput},
    invitation::invite_member,
    removal::require_remaining_owner,
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    records::{check_version, find_record, find_records},
    validation::normalize_email,
    write_transaction::WriteTransaction,
};

pub async fn save_member(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: MemberInput,
    public_base_url: &str,
) -> ApiResult<member::Model> {
    access.require_owner()?;
    let stored = find_record::<member::Entity>(transaction, access, id).await?;
    check_version(id, stored.as_ref(), input.version, Member::from)?;
    let email = normalize_email(&input.email);
    let stored_status = stored.as_ref().map(|member| member.status);
    let mut member = stored.unwrap_or_else(|| member::Model {
        id,
        workspace_id: access.workspace.id,
        email: email.clone(),
        created_at: transaction.timestamp(),
        ..Default::default()
    });
    if member.email != email {
        return Err(ApiError::invalid_field("email", "cannot change"));
    }
    member.role = input.role;
    if input.role == Role::Owner {
        member.inventory_ids = None;
    } else if let Some(inventory_ids) = input.inventory_ids {
        check_inventory_ids(
            transaction,
            access,
            inventory_ids.as_deref().unwrap_or_default(),
        )
        .await?;
        member.inventory_ids = inventory_ids;
    }
    match (stored_status, input.status) {
        (Some(_), Some(MemberStatus::Revoked)) => member.status = MemberStatus::Revoked,
        (None, _) | (Some(MemberStatus::Revoked), Some(_)) => {
            return invite_member(transaction, access, member, public_base_url).await;
        }
        _ => {}
    }
    let member = transaction.save_record(member).await?;
    require_remaining_owner(transaction).await?;
    Ok(member)
}

async fn check_inventory_ids(
    transaction: &WriteTransaction,
    access: &Access,
    inventory_ids: &[Uuid],
) -> ApiResult<()> {
    let inventories =
        find_records::<inventory::Entity>(transaction, access, inventory_ids.to_vec()).await?;
    match inventory_ids
        .iter()
        .find(|id| !inventories.contains_key(id))
    {
        Some(id) => Err(ApiError::invalid_field(
            "inventoryIds",
            format!("inventory {id} is not in the workspace"),
        )),
        None => Ok(()),
    }
}
