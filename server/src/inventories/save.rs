use platemark_entity::inventory;
use uuid::Uuid;

use super::{
    active::check_inventory_limit,
    dto::{Inventory, InventoryInput},
};
use crate::{
    access::Access,
    error::ApiResult,
    records::{check_version, find_record},
    write_transaction::WriteTransaction,
};

pub async fn save_inventory(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: InventoryInput,
) -> ApiResult<inventory::Model> {
    access.require_editor()?;
    let stored = find_record::<inventory::Entity>(transaction, access, id).await?;
    check_version(id, stored.as_ref(), input.version, Inventory::from)?;
    if stored.is_none() {
        check_inventory_limit(transaction).await?;
        grant_to_creator(transaction, access, id).await?;
    }
    let base = stored.unwrap_or_else(|| inventory::Model {
        id,
        workspace_id: access.workspace.id,
        created_by: access.user_id,
        created_at: transaction.timestamp(),
        ..Default::default()
    });
    let inventory = inventory::Model {
        name: input.name,
        client_label: input.client_label,
        site_kind: input.site_kind,
        ..base
    };
    transaction.save_record(inventory).await
}

/// A member who is restricted to chosen inventories could otherwise not see the one they create.
async fn grant_to_creator(
    transaction: &mut WriteTransaction,
    access: &Access,
    inventory_id: Uuid,
) -> ApiResult<()> {
    let mut member = access.member.clone();
    if let Some(inventory_ids) = &mut member.inventory_ids {
        inventory_ids.push(inventory_id);
        transaction.save_record(member).await?;
    }
    Ok(())
}
