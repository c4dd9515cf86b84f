use platemark_entity::location;
use uuid::Uuid;

use super::dto::{Location, LocationInput};
use crate::{
    access::Access,
    error::ApiResult,
    folders::resolve_folder_id,
    inventories::get_active_inventory,
    records::{check_same_inventory, check_version, find_record},
    write_transaction::WriteTransaction,
};

/// Moving a location changes no asset, because an asset is listed wherever its location is.
pub async fn save_location(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: LocationInput,
) -> ApiResult<location::Model> {
    access.require_editor()?;
    let stored = find_record::<location::Entity>(transaction, access, id).await?;
    get_active_inventory(transaction, access, input.inventory_id).await?;
    check_version(id, stored.as_ref(), input.version, Location::from)?;
    check_same_inventory(stored.as_ref(), input.inventory_id)?;

    let folder_id = resolve_folder_id(
        transaction,
        access,
        input.folder_id,
        input.inventory_id,
        "folderId",
    )
    .await?;
    let location = location::Model {
        id,
        workspace_id: access.workspace.id,
        inventory_id: input.inventory_id,
        folder_id,
        name: input.name,
        note: input.note,
        sort_index: input.sort_index,
        ..stored.unwrap_or_default()
    };
    transaction.save_record(location).await
}
