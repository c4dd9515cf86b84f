//! The life cycle of a photo: it is uploaded, and then a record claims it or it expires.

use std::collections::HashMap;

use bytes::Bytes;
use chrono::{TimeDelta, Utc};
use futures::future::try_join_all;
use platemark_entity::upload::{self, UploadSlot};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, Condition, ConnectionTrait, EntityTrait, QueryFilter,
    QuerySelect, Select, Set, sea_query::Expr,
};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::{PhotoSize, get_photo_path};
use crate::{
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    state::AppState,
};

const UNCLAIMED_RETENTION: TimeDelta = TimeDelta::days(30);
/// Lets a write that read an upload just before its expiry commit the claim.
const REMOVAL_GRACE_PERIOD: TimeDelta = TimeDelta::hours(1);
const MAX_REMOVAL_COUNT: u64 = 10_000;

#[derive(Clone, Copy)]
pub struct UploadTarget {
    pub workspace_id: Uuid,
    pub asset_id: Uuid,
    pub slot: UploadSlot,
    pub uploaded_by: Option<Uuid>,
}

/// Validates `file` and stores its renditions. Sending the same file for the same asset and slot
/// again returns the first upload. Call it outside any write transaction.
pub async fn store_upload(
    state: &AppState,
    target: UploadTarget,
    file: Bytes,
) -> ApiResult<upload::Model> {
    let content_hash = hash_file(file.clone()).await?;
    let duplicate = select_unexpired_uploads(target.workspace_id)
        .filter(upload::Column::AssetId.eq(target.asset_id))
        .filter(upload::Column::Slot.eq(target.slot))
        .filter(upload::Column::ContentHash.eq(content_hash.clone()));
    if let Some(upload) = duplicate.one(&state.database).await? {
        return Ok(upload);
    }
    let renditions = state.media.render_photo(file, target.slot).await?;
    let storage_key = Uuid::new_v4();
    // The row precedes the objects, so that the clean-up finds those of an interrupted upload.
    let row = upload::ActiveModel {
        storage_key: Set(storage_key),
        workspace_id: Set(target.workspace_id),
        asset_id: Set(target.asset_id),
        slot: Set(target.slot),
        width: Set(renditions.width.cast_signed()),
        height: Set(renditions.height.cast_signed()),
        content_hash: Set(None),
        uploaded_by: Set(target.uploaded_by),
        expires_at: Set(Some(Utc::now() + UNCLAIMED_RETENTION)),
    };
    let mut row = upload::ActiveModel::from(row.insert(&state.database).await?);
    try_join_all(renditions.files.into_iter().map(|(size, jpeg)| async move {
        let path = get_photo_path(target.workspace_id, storage_key, size);
        state.media.write_object(&path, jpeg.into()).await
    }))
    .await?;
    row.content_hash = Set(Some(content_hash));
    Ok(row.update(&state.database).await?)
}

async fn hash_file(file: Bytes) -> anyhow::Result<Vec<u8>> {
    Ok(tokio::task::spawn_blocking(move || Sha256::digest(file).to_vec()).await?)
}

/// The uploads that a write refers to.
pub struct Uploads(HashMap<Uuid, upload::Model>);

impl Uploads {
    pub async fn load(
        connection: &impl ConnectionTrait,
        workspace_id: Uuid,
        storage_keys: Vec<Uuid>,
    ) -> ApiResult<Self> {
        if storage_keys.is_empty() {
            return Ok(Self(HashMap::new()));
        }
        let uploads = select_unexpired_uploads(workspace_id)
            .filter(upload::Column::StorageKey.eq_any(storage_keys))
            .all(connection)
            .await?;
        Ok(Self(
            uploads
                .into_iter()
                .map(|upload| (upload.storage_key, upload))
                .collect(),
        ))
    }

    /// Returns the upload if it was made for `asset_id` and `slot`. An error names `field`.
    pub fn get_attachable(
        &self,
        storage_key: Uuid,
        asset_id: Uuid,
        slot: UploadSlot,
        field: &str,
    ) -> ApiResult<&upload::Model> {
        let Some(upload) = self.0.get(&storage_key) else {
            let reason =
                format!("storage key {storage_key} is unknown or expired; upload the photo again");
            return Err(ApiError::for_field(ErrorCode::PhotoExpired, field, reason));
        };
        if upload.asset_id != asset_id || upload.slot != slot {
            let reason =
                format!("storage key {storage_key} was uploaded for another asset or slot");
            return Err(ApiError::invalid_field(field, reason));
        }
        Ok(upload)
    }
}

/// Exempts the uploads from expiry. Call it in the transaction that stores their record.
pub async fn claim_uploads(
    connection: &impl ConnectionTrait,
    storage_keys: Vec<Uuid>,
) -> ApiResult<()> {
    if storage_keys.is_empty() {
        return Ok(());
    }
    upload::Entity::update_many()
        .col_expr(upload::Column::ExpiresAt, Expr::null())
        .filter(upload::Column::StorageKey.eq_any(storage_keys))
        .exec(connection)
        .await?;
    Ok(())
}

pub async fn remove_expired_uploads(state: AppState) -> anyhow::Result<()> {
    let uploads = upload::Entity::find()
        .filter(upload::Column::ExpiresAt.lt(Utc::now() - REMOVAL_GRACE_PERIOD))
        .limit(MAX_REMOVAL_COUNT)
        .all(&state.database)
        .await?;
    for upload in uploads {
        for &size in PhotoSize::list_for_slot(upload.slot) {
            let path = get_photo_path(upload.workspace_id, upload.storage_key, size);
            state.media.delete_object(&path).await?;
        }
        upload::Entity::delete_by_id(upload.storage_key)
            .exec(&state.database)
            .await?;
    }
    Ok(())
}

pub fn select_unexpired_uploads(workspace_id: Uuid) -> Select<upload::Entity> {
    let is_unexpired = Condition::any()
        .add(upload::Column::ExpiresAt.is_null())
        .add(upload::Column::ExpiresAt.gt(Utc::now()));
    upload::Entity::find()
        .filter(upload::Column::WorkspaceId.eq(workspace_id))
        .filter(is_unexpired)
}
