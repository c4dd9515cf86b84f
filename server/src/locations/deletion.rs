//! Deleting and restoring a location.

use platemark_entity::{SyncedRecord, asset, location};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use super::dto::Location;
use crate::{
    access::Access,
    assets::{AssetChange, store_asset_changes},
    error::ApiResult,
    folders::resolve_folder_id,
    inventories::get_editable_record,
    records::{check_version, delete_record, restore_record},
    write_transaction::{BATCH_SIZE, WriteTransaction},
};

/// Moves up to `BATCH_SIZE` assets to the location's folder. Returns `None` while assets remain,
/// and then deletes the location.
pub async fn delete_location_batch(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    version: i32,
) -> ApiResult<Option<location::Model>> {
    let location = get_editable_record::<location::Entity>(transaction, access, id).await?;
    if location.is_deleted() {
        return Ok(Some(location));
    }
    check_version(id, Some(&location), version, Location::from)?;

    let assets = asset::Entity::find()
        .filter(asset::Column::LocationId.eq(id))
        .filter(asset::Column::DeletedAt.is_null())
        .limit(BATCH_SIZE as u64)
        .all(transaction)
        .await?;
    let changes = AssetChange::from_edits(assets, |asset| {
        asset.folder_id = location.folder_id;
        asset.location_id = None;
    });
    if store_asset_changes(transaction, access.user_id, changes)
        .await?
        .len()
        == BATCH_SIZE
    {
        return Ok(None);
    }
    delete_record(transaction, location, version, Location::from)
        .await
        .map(Some)
}

/// A location whose folder is still deleted returns to the inventory root.
pub async fn restore_location(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
) -> ApiResult<location::Model> {
    let mut location = get_editable_record::<location::Entity>(transaction, access, id).await?;
    location.folder_id = resolve_folder_id(
        transaction,
        access,
        location.folder_id,
        location.inventory_id,
        "folderId",
    )
    .await?;
    restore_record(transaction, location).await
}
