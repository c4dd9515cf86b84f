//! Deleting and restoring assets.

use platemark_entity::{SyncedRecord, asset, folder, location};
use sea_orm::EntityTrait;
use uuid::Uuid;

use super::{
    dto::Asset,
    store::{AssetChange, store_asset_change},
};
use crate::{
    access::Access,
    error::ApiResult,
    inventories::get_editable_record,
    records::{check_version, get_record},
    write_transaction::WriteTransaction,
};

pub async fn delete_asset(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    version: i32,
) -> ApiResult<asset::Model> {
    let stored = get_editable_record::<asset::Entity>(transaction, access, id).await?;
    if stored.is_deleted() {
        return Ok(stored);
    }
    check_version(id, Some(&stored), version, Asset::from)?;
    let change = build_deletion(transaction, stored);
    store_asset_change(transaction, access.user_id, change).await
}

/// An asset whose folder or location has been deleted meanwhile loses that reference.
pub async fn restore_asset(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
) -> ApiResult<asset::Model> {
    let stored = get_editable_record::<asset::Entity>(transaction, access, id).await?;
    if !stored.is_deleted() {
        return Ok(stored);
    }
    let folder_id = keep_active_id::<folder::Entity>(transaction, access, stored.folder_id).await?;
    let location_id =
        keep_active_id::<location::Entity>(transaction, access, stored.location_id).await?;
    let change = AssetChange::from_edit(stored, |asset| {
        asset.folder_id = folder_id;
        asset.location_id = location_id;
        asset.deleted_at = None;
    });
    store_asset_change(transaction, access.user_id, change).await
}

fn build_deletion(transaction: &WriteTransaction, stored: asset::Model) -> AssetChange {
    AssetChange::from_edit(stored, |asset| {
        asset.deleted_at = Some(transaction.timestamp())
    })
}

async fn keep_active_id<E: EntityTrait<Model: SyncedRecord>>(
    transaction: &WriteTransaction,
    access: &Access,
    id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    let Some(id) = id else {
        return Ok(None);
    };
    let record = get_record::<E>(transaction, access, id).await?;
    Ok((!record.is_deleted()).then_some(id))
}
