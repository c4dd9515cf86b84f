//! Deleting and restoring a folder with its contents.
//!
//! Each call changes at most `BATCH_SIZE` assets, so that a large folder does not hold the
//! workspace lock for long. It returns `None` while assets remain, and the caller commits and calls
//! again. The folder itself changes last, so a repeated request continues an interrupted one.

use std::collections::HashSet;

use chrono::{DateTime, Utc};
use platemark_entity::{SyncedRecord, asset, folder};
use sea_orm::{ColumnTrait, QueryFilter, sea_query::Expr};
use uuid::Uuid;

use super::{
    asset_queue::{AssetQueue, select_node_assets},
    dto::Folder,
    save::{MAX_FOLDER_DEPTH, resolve_folder_id},
    tree::{Subtree, list_path_ids},
};
use crate::{
    access::Access,
    assets::{AssetChange, store_asset_changes},
    error::ApiResult,
    inventories::get_editable_record,
    records::check_version,
    write_transaction::WriteTransaction,
};

pub struct FolderDeletion {
    folder_id: Uuid,
    version: i32,
    /// The assets to delete too. One that has left the folder since the user saw it is kept.
    delete_asset_ids: HashSet<Uuid>,
    deleted_at: Option<DateTime<Utc>>,
    queue: AssetQueue,
}

impl FolderDeletion {
    pub fn new(folder_id: Uuid, version: i32, delete_asset_ids: Vec<Uuid>) -> Self {
        Self {
            folder_id,
            version,
            delete_asset_ids: delete_asset_ids.into_iter().collect(),
            deleted_at: None,
            queue: AssetQueue::default(),
        }
    }

    /// Every record of a deletion gets the same `deleted_at`, which is how a restore finds them. A
    /// repeated request therefore takes it from an asset that is already deleted.
    async fn choose_timestamp(
        &mut self,
        transaction: &mut WriteTransaction,
        node_ids: &[Uuid],
    ) -> ApiResult<DateTime<Utc>> {
        if let Some(deleted_at) = self.deleted_at {
            return Ok(deleted_at);
        }
        let deleted_asset = select_node_assets(node_ids)
            .filter(asset::Column::Id.eq_any(self.delete_asset_ids.iter().copied()))
            // The two are equal in an asset that was deleted on its own.
            .filter(Expr::cust("deleted_at < updated_at"))
            .one(transaction)
            .await?;
        let deleted_at = deleted_asset.and_then(|asset| asset.deleted_at);
        let deleted_at = deleted_at.unwrap_or_else(|| transaction.allocate_timestamp());
        Ok(*self.deleted_at.insert(deleted_at))
    }

    fn edit_asset(&self, asset: &mut asset::Model, node_ids: &[Uuid], deleted_at: DateTime<Utc>) {
        if asset.location_id.is_some_and(|id| !node_ids.contains(&id)) {
            asset.folder_id = None;
        } else if self.delete_asset_ids.contains(&asset.id) {
            asset.deleted_at = Some(deleted_at);
        } else {
            asset.folder_id = None;
            asset.location_id = None;
        }
    }
}

pub async fn delete_folder_batch(
    transaction: &mut WriteTransaction,
    access: &Access,
    deletion: &mut FolderDeletion,
) -> ApiResult<Option<folder::Model>> {
    let folder =
        get_editable_record::<folder::Entity>(transaction, access, deletion.folder_id).await?;
    if folder.is_deleted() {
        return Ok(Some(folder));
    }
    check_version(folder.id, Some(&folder), deletion.version, Folder::from)?;

    let subtree = Subtree::load(transaction, &folder).await?;
    let node_ids = subtree.list_node_ids();
    let deleted_at = deletion.choose_timestamp(transaction, &node_ids).await?;
    let select = select_node_assets(&node_ids).filter(asset::Column::DeletedAt.is_null());
    // Deleting first lets a concurrent repetition of the request find `deleted_at`.
    let is_to_delete = |id: &Uuid| deletion.delete_asset_ids.contains(id);
    let batch = deletion
        .queue
        .take_batch(transaction, select, is_to_delete)
        .await?;
    let changes = AssetChange::from_edits(batch.assets, |asset| {
        deletion.edit_asset(asset, &node_ids, deleted_at)
    });
    store_asset_changes(transaction, access.user_id, changes).await?;
    if !batch.is_last {
        return Ok(None);
    }
    store_subtree(transaction, subtree, folder, Some(deleted_at))
        .await
        .map(Some)
}

pub async fn restore_folder_batch(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    queue: &mut AssetQueue,
) -> ApiResult<Option<folder::Model>> {
    let mut folder = get_editable_record::<folder::Entity>(transaction, access, id).await?;
    let Some(deleted_at) = folder.deleted_at else {
        return Ok(Some(folder));
    };

    let subtree = Subtree::load(transaction, &folder).await?;
    let select = select_node_assets(&subtree.list_node_ids())
        .filter(asset::Column::DeletedAt.eq(deleted_at));
    let batch = queue.take_batch(transaction, select, |_| false).await?;
    let changes = AssetChange::from_edits(batch.assets, |asset| asset.deleted_at = None);
    store_asset_changes(transaction, access.user_id, changes).await?;
    if !batch.is_last {
        return Ok(None);
    }
    folder.parent_id = find_restored_parent_id(transaction, access, &folder, &subtree).await?;
    store_subtree(transaction, subtree, folder, None)
        .await
        .map(Some)
}

/// Returns `None`, the inventory root, if the parent of `folder` is still deleted or has been moved
/// too deep to hold `subtree`.
async fn find_restored_parent_id(
    transaction: &WriteTransaction,
    access: &Access,
    folder: &folder::Model,
    subtree: &Subtree,
) -> ApiResult<Option<Uuid>> {
    let parent_id = resolve_folder_id(
        transaction,
        access,
        folder.parent_id,
        folder.inventory_id,
        "parentId",
    )
    .await?;
    let Some(parent_id) = parent_id else {
        return Ok(None);
    };
    let parent_depth = list_path_ids(transaction, parent_id).await?.len();
    Ok((parent_depth + subtree.count_levels(folder.id) <= MAX_FOLDER_DEPTH).then_some(parent_id))
}

/// Stores `root` and the other records of `subtree` with `deleted_at`.
async fn store_subtree(
    transaction: &mut WriteTransaction,
    Subtree {
        mut folders,
        mut locations,
    }: Subtree,
    root: folder::Model,
    deleted_at: Option<DateTime<Utc>>,
) -> ApiResult<folder::Model> {
    folders.retain(|folder| folder.id != root.id);
    for folder in &mut folders {
        folder.deleted_at = deleted_at;
    }
    for location in &mut locations {
        location.deleted_at = deleted_at;
    }
    transaction.save_records(&mut folders).await?;
    transaction.save_records(&mut locations).await?;
    transaction
        .save_record(folder::Model { deleted_at, ..root })
        .await
}
