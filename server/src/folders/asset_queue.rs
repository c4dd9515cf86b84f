//! Hands out the assets of a subtree in batches, over several transactions.

use platemark_entity::asset;
use sea_orm::{ColumnTrait, Condition, EntityTrait, QueryFilter, QuerySelect, Select};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    write_transaction::{BATCH_SIZE, WriteTransaction},
};

/// Lists the ids once. A query with a limit would read past the changed assets for every batch.
#[derive(Default)]
pub struct AssetQueue {
    pending_ids: Vec<Uuid>,
}

pub struct AssetBatch {
    pub assets: Vec<asset::Model>,
    /// Whether no other asset matches in this transaction.
    pub is_last: bool,
}

impl AssetQueue {
    /// Returns further assets of `select`, which must stop matching once the caller has changed
    /// them. Those for which `is_preferred` is true come first.
    pub async fn take_batch(
        &mut self,
        transaction: &WriteTransaction,
        select: Select<asset::Entity>,
        is_preferred: impl Fn(&Uuid) -> bool,
    ) -> ApiResult<AssetBatch> {
        // Others write between two batches, so the last one needs a list from its own transaction.
        if self.pending_ids.len() <= BATCH_SIZE {
            let select_ids = select.clone().select_only().column(asset::Column::Id);
            self.pending_ids = select_ids.into_tuple().all(transaction).await?;
            self.pending_ids.sort_by_cached_key(is_preferred);
        }
        let batch_start = self.pending_ids.len().saturating_sub(BATCH_SIZE);
        let batch_ids = self.pending_ids.split_off(batch_start);
        let select_batch = select.filter(asset::Column::Id.eq_any(batch_ids));
        Ok(AssetBatch {
            assets: select_batch.all(transaction).await?,
            is_last: self.pending_ids.is_empty(),
        })
    }
}

pub fn select_node_assets(node_ids: &[Uuid]) -> Select<asset::Entity> {
    let refers_to_node = Condition::any()
        .add(asset::Column::FolderId.eq_any(node_ids.to_vec()))
        .add(asset::Column::LocationId.eq_any(node_ids.to_vec()));
    asset::Entity::find().filter(refers_to_node)
}
