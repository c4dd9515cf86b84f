//! The one path by which assets reach the database, together with the rows that depend on them.

use anyhow::Context;
use platemark_entity::{asset, label};
use sea_orm::ConnectionTrait;
use uuid::Uuid;

use super::history::record_history;
use crate::{
    analyses::{cancel_asset_analyses, close_outdated_analyses, mark_analysis_reviewed},
    error::ApiResult,
    media::uploads::claim_uploads,
    search::build_entry_statements,
    write_transaction::WriteTransaction,
};

pub struct AssetChange {
    /// `None` for a new asset.
    pub(super) old: Option<asset::Model>,
    pub(super) new: asset::Model,
    pub(super) reviewed_analysis_id: Option<Uuid>,
}

impl AssetChange {
    /// A change that the server itself makes to a stored asset. Nothing validates it.
    pub fn from_edit(stored: asset::Model, edit: impl FnOnce(&mut asset::Model)) -> Self {
        let mut new = stored.clone();
        edit(&mut new);
        Self {
            old: Some(stored),
            new,
            reviewed_analysis_id: None,
        }
    }

    pub fn from_edits(
        stored_assets: Vec<asset::Model>,
        edit: impl Fn(&mut asset::Model),
    ) -> Vec<Self> {
        stored_assets
            .into_iter()
            .map(|stored| Self::from_edit(stored, &edit))
            .collect()
    }

    /// A photo that is replaced counts as removed.
    pub(super) fn removes_photo(&self) -> bool {
        let mut old_photos = self.old.iter().flat_map(|old| &old.photos.0);
        old_photos.any(|photo| !self.new.photos.0.contains(photo))
    }

    fn list_added_storage_keys(&self) -> impl Iterator<Item = Uuid> {
        let old_photos = self.old.as_ref().map_or(&[][..], |old| &old.photos.0);
        self.new
            .photos
            .0
            .iter()
            .filter(|photo| !old_photos.contains(photo))
            .map(|photo| photo.storage_key)
    }
}

pub async fn store_asset_change(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    change: AssetChange,
) -> ApiResult<asset::Model> {
    let mut assets = store_asset_changes(transaction, user_id, vec![change]).await?;
    Ok(assets
        .pop()
        .context("store_asset_changes returned no asset")?)
}

/// Stores the changes with `user_id` as their author. Returns the stored assets in the same order.
pub async fn store_asset_changes(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    changes: Vec<AssetChange>,
) -> ApiResult<Vec<asset::Model>> {
    let mut assets: Vec<_> = changes.iter().map(|change| change.new.clone()).collect();
    let mut labels: Vec<_> = changes
        .iter()
        .filter(|change| change.old.is_none())
        .map(|change| build_implicit_label(&change.new))
        .collect();
    let storage_keys = changes
        .iter()
        .flat_map(AssetChange::list_added_storage_keys)
        .collect();
    let deleted_asset_ids = assets
        .iter()
        .filter(|asset| asset.deleted_at.is_some())
        .map(|asset| asset.id)
        .collect();

    transaction.save_records(&mut assets).await?;
    let store_labels_and_history = async {
        transaction.save_records(&mut labels).await?;
        record_history(transaction, user_id, &changes).await
    };
    // The search entries are computed while the database works.
    let (result, entry_statements) = tokio::join!(store_labels_and_history, async {
        build_entry_statements(&assets)
    });
    result?;
    for statement in entry_statements {
        transaction.execute_raw(statement).await?;
    }
    claim_uploads(transaction, storage_keys).await?;
    cancel_asset_analyses(transaction, deleted_asset_ids).await?;
    for change in &changes {
        if let Some(analysis_id) = change.reviewed_analysis_id {
            mark_analysis_reviewed(transaction, change.new.id, analysis_id).await?;
        }
        if change.removes_photo() {
            close_outdated_analyses(transaction, change.new.id).await?;
        }
    }
    Ok(assets)
}

fn build_implicit_label(asset: &asset::Model) -> label::Model {
    label::Model {
        id: Uuid::now_v7(),
        workspace_id: asset.workspace_id,
        token: asset.qr_token.clone(),
        asset_id: Some(asset.id),
        inventory_id: Some(asset.inventory_id),
        is_implicit: true,
        ..Default::default()
    }
}
