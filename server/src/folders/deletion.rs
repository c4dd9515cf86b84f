//! Deleting and restoring a folder with its contents.
//!
//! Each call changes at most `BATCH_SIZE` assets, so that a large folder does not hold the
//! workspace lock for long. It returns `None` while assets remain, and the caller commits and calls
//! again. The folder itself changes last, so a repeated request continues an interrupted one.

use std::collections::HashSet;

use chrono::{DateTime, Utc};
use platemark_entity::{SyncedRecord, asset, folder};
use sea_orm::{
    ColumnTrait, Condition, EntityTrait, QueryFilter, QuerySelect, Select, sea_query::Expr,
};
use uuid::Uuid;

use super::{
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
    write_transaction::{BATCH_SIZE, WriteTransaction},
};

pub struct FolderDeletion {
    pub folder_id: Uuid,
    pub version: i32,
    /// The assets to delete too. One that has left the folder since the user saw it is kept.
    pub delete_asset_ids: HashSet<Uuid>,
}

impl FolderDeletion {
    /// Every record of a deletion gets the same `deleted_at`, which is how a restore finds them. A
    /// later batch or a repeated request therefore takes it from an asset that is already deleted.
    async fn choose_timestamp(
        &self,
        transaction: &mut WriteTransaction,
        node_ids: &[Uuid],
    ) -> ApiResult<DateTime<Utc>> {
        let deleted_asset = select_asset_batch(node_ids)
            .filter(asset::Column::Id.eq_any(self.delete_asset_ids.iter().copied()))
            // The two are equal in an asset that was deleted on its own.
            .filter(Expr::cust("deleted_at < updated_at"))
            .one(transaction)
            .await?;
        let deleted_at = deleted_asset.and_then(|asset| asset.deleted_at);
        Ok(deleted_at.unwrap_or_else(|| transaction.allocate_timestamp()))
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
    deletion: &FolderDeletion,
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
    let assets = select_asset_batch(&node_ids)
        .filter(asset::Column::DeletedAt.is_null())
        .all(transaction)
        .await?;
    let changes = AssetChange::from_edits(assets, |asset| {
        deletion.edit_asset(asset, &node_ids, deleted_at)
    });
    if store_asset_changes(transaction, access.user_id, changes)
        .await?
        .len()
        == BATCH_SIZE
    {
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
) -> ApiResult<Option<folder::Model>> {
    let mut folder = get_editable_record::<folder::Entity>(transaction, access, id).await?;
    let Some(deleted_at) = folder.deleted_at else {
        return Ok(Some(folder));
    };

    let subtree = Subtree::load(transaction, &folder).await?;
    let assets = select_asset_batch(&subtree.list_node_ids())
        .filter(asset::Column::DeletedAt.eq(deleted_at))
        .all(transaction)
        .await?;
    let changes = AssetChange::from_edits(assets, |asset| asset.deleted_at = None);
    if store_asset_changes(transaction, access.user_id, changes)
        .await?
        .len()
        == BATCH_SIZE
    {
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

fn select_asset_batch(node_ids: &[Uuid]) -> Select<asset::Entity> {
    let refers_to_node = Condition::any()
        .add(asset::Column::FolderId.eq_any(node_ids.to_vec()))
        .add(asset::Column::LocationId.eq_any(node_ids.to_vec()));
    asset::Entity::find()
        .filter(refers_to_node)
        .limit(BATCH_SIZE as u64)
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
