use platemark_entity::folder;
use uuid::Uuid;

use super::{
    dto::{Folder, FolderInput},
    tree::{Subtree, list_path_ids},
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    inventories::get_active_inventory,
    problem::ErrorCode,
    records::{check_same_inventory, check_version, find_record, find_records, resolve_parent_id},
    write_transaction::WriteTransaction,
};

pub const MAX_FOLDER_DEPTH: usize = 20;

pub async fn save_folder(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: FolderInput,
) -> ApiResult<folder::Model> {
    access.require_editor()?;
    let stored = find_record::<folder::Entity>(transaction, access, id).await?;
    get_active_inventory(transaction, access, input.inventory_id).await?;
    check_version(id, stored.as_ref(), input.version, Folder::from)?;
    check_same_inventory(stored.as_ref(), input.inventory_id)?;

    let parent_id = resolve_folder_id(
        transaction,
        access,
        input.parent_id,
        input.inventory_id,
        "parentId",
    )
    .await?;
    if let Some(parent_id) = parent_id {
        check_parent(transaction, stored.as_ref(), parent_id).await?;
    }
    let folder = folder::Model {
        id,
        workspace_id: access.workspace.id,
        inventory_id: input.inventory_id,
        parent_id,
        name: input.name,
        sort_index: input.sort_index,
        ..stored.unwrap_or_default()
    };
    transaction.save_record(folder).await
}

/// Returns `folder_id`, or `None` if that folder is deleted. An error names `field`.
pub async fn resolve_folder_id(
    transaction: &WriteTransaction,
    access: &Access,
    folder_id: Option<Uuid>,
    inventory_id: Uuid,
    field: &str,
) -> ApiResult<Option<Uuid>> {
    let folders =
        find_records::<folder::Entity>(transaction, access, Vec::from_iter(folder_id)).await?;
    resolve_parent_id(&folders, folder_id, inventory_id, field)
}

/// Refuses a cycle or too many levels. The workspace lock orders two moves that would form a cycle
/// together, so the later one is refused.
async fn check_parent(
    transaction: &WriteTransaction,
    stored: Option<&folder::Model>,
    parent_id: Uuid,
) -> ApiResult<()> {
    let path_ids = list_path_ids(transaction, parent_id).await?;
    let level_count = match stored {
        Some(folder) if path_ids.contains(&folder.id) => {
            let reason = format!(
                "folder {parent_id} is in the subtree of folder {}",
                folder.id
            );
            return Err(ApiError::for_field(
                ErrorCode::FolderCycle,
                "parentId",
                reason,
            ));
        }
        Some(folder) if folder.parent_id != Some(parent_id) => Subtree::load(transaction, folder)
            .await?
            .count_levels(folder.id),
        _ => 1,
    };
    if path_ids.len() + level_count > MAX_FOLDER_DEPTH {
        let reason = format!("the folder depth exceeds the limit of {MAX_FOLDER_DEPTH}");
        return Err(ApiError::for_field(
            ErrorCode::FolderTooDeep,
            "parentId",
            reason,
        ));
    }
    Ok(())
}
