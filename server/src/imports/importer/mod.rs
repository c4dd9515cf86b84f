//! Turns the rows of a register into assets, one batch in each transaction.

mod asset_input;
mod batch_result;
mod cached_type;
mod node_index;
mod tag_index;
mod tree;
mod tree_storage;
mod type_catalog;

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use platemark_entity::{asset, import, workspace};
use platemark_register::{Record, RowProblem};
use sea_orm::{ConnectionTrait, EntityTrait};
use uuid::Uuid;

use self::{
    asset_input::apply_record,
    batch_result::BatchResult,
    tag_index::TagIndex,
    tree::Tree,
    tree_storage::{load_tree_changes, save_new_nodes},
    type_catalog::TypeCatalog,
};
use super::json_columns::decode_column;
use crate::{
    access::Access,
    assets::{dto::AssetInput, save_assets},
    error::{ApiError, ApiResult},
    records::find_records,
    write_transaction::WriteTransaction,
};

pub type ParsedRow = Result<Record, RowProblem>;

type AssetWrite = (Uuid, AssetInput);

pub struct Importer {
    import: import::Model,
    tags: TagIndex,
    types: TypeCatalog,
    tree: Tree,
    /// `types` and `tree` hold every change up to this time.
    refreshed_at: DateTime<Utc>,
}

impl Importer {
    /// Reads the whole inventory, so call it outside any write transaction.
    pub async fn load(connection: &impl ConnectionTrait, import: import::Model) -> ApiResult<Self> {
        let workspace = workspace::Entity::find_by_id(import.workspace_id)
            .one(connection)
            .await?
            .ok_or_else(|| ApiError::not_found("workspace", import.workspace_id))?;
        let mapping: Vec<_> = decode_column(&import.mapping)?;
        let mut importer = Self {
            tags: TagIndex::load(connection, import.inventory_id).await?,
            types: TypeCatalog::new(&workspace),
            tree: Tree::new(&mapping),
            refreshed_at: DateTime::UNIX_EPOCH,
            import,
        };
        importer.refresh_caches(connection, &workspace).await?;
        Ok(importer)
    }

    /// Restores what the importer knew after `row`, which an interrupted run has processed.
    pub fn replay_row(&mut self, row: &ParsedRow) {
        if let Ok(record) = row {
            self.tags
                .replay_record(record, self.derive_asset_id(record));
        }
    }

    pub async fn import_batch(
        &mut self,
        transaction: &mut WriteTransaction,
        access: &Access,
        rows: Vec<ParsedRow>,
    ) -> ApiResult<()> {
        self.refresh_caches(transaction, transaction.workspace())
            .await?;
        let tagged_ids = rows
            .iter()
            .flatten()
            .flat_map(|record| self.tags.list_compared_ids(record));
        let mut stored_assets =
            find_records::<asset::Entity>(transaction, access, tagged_ids.copied().collect())
                .await?;

        let mut result = BatchResult::default();
        let (mut records, mut writes) = (Vec::new(), Vec::new());
        for row in rows {
            match row.and_then(|record| self.plan_write(record, &mut stored_assets)) {
                Ok(Some((record, write))) => {
                    records.push(record);
                    writes.push(write);
                }
                Ok(None) => result.skipped_count += 1,
                Err(rejection) => result.rejections.push(rejection),
            }
        }
        self.types.save_changes(transaction).await?;
        save_new_nodes(transaction, &self.import, &mut self.tree).await?;
        for (record, outcome) in records
            .into_iter()
            .zip(save_assets(transaction, access, writes).await?)
        {
            result.add_write(record, outcome);
        }
        result.add_to_import(transaction, &mut self.import).await
    }

    /// Others change types, folders and locations between two batches.
    async fn refresh_caches(
        &mut self,
        connection: &impl ConnectionTrait,
        workspace: &workspace::Model,
    ) -> ApiResult<()> {
        self.types
            .load_changes(connection, self.refreshed_at)
            .await?;
        load_tree_changes(connection, &self.import, &mut self.tree, self.refreshed_at).await?;
        self.refreshed_at = workspace.last_change_timestamp;
        Ok(())
    }

    /// Returns `None` when an asset with the record's tag already has all of its values.
    fn plan_write(
        &mut self,
        mut record: Record,
        stored_assets: &mut HashMap<Uuid, asset::Model>,
    ) -> Result<Option<(Record, AssetWrite)>, RowProblem> {
        let tag_match = self.tags.match_record(&record, stored_assets);
        if tag_match
            .assets
            .iter()
            .any(|asset| self.is_unchanged(asset, &record))
        {
            return Ok(None);
        }
        let stored = tag_match.select_asset(&mut record)?;
        let (id, input) = self.build_write(&record, stored)?;
        // A later record with the same tag must not be compared with the replaced values.
        stored_assets.remove(&id);
        Ok(Some((record, (id, input))))
    }

    fn is_unchanged(&self, stored: &asset::Model, record: &Record) -> bool {
        let stored_input = AssetInput::from(stored.clone());
        !self.tree.is_moved(&stored_input, record)
            && apply_record(stored_input.clone(), record, &self.types)
                .is_ok_and(|(input, _)| input == stored_input)
    }

    /// A rejected record leaves no new type, field, folder or location behind.
    fn build_write(
        &mut self,
        record: &Record,
        stored: Option<&asset::Model>,
    ) -> Result<AssetWrite, RowProblem> {
        let (id, base) = match stored {
            Some(stored) => (stored.id, AssetInput::from(stored.clone())),
            None => (self.derive_asset_id(record), self.build_new_input(record)),
        };
        let (mut input, changed_type) = apply_record(base, record, &self.types)?;
        if self.tree.is_moved(&input, record) {
            (input.folder_id, input.location_id) = self.tree.find_or_create_position(record)?;
        }
        if let Some(asset_type) = changed_type {
            self.types.store_type(asset_type);
        }
        Ok((id, input))
    }

    fn build_new_input(&self, record: &Record) -> AssetInput {
        AssetInput {
            inventory_id: self.import.inventory_id,
            name: record.compose_name().unwrap_or_default(),
            tag: record.tag.clone(),
            ..AssetInput::default()
        }
    }

    /// A resumed import recognises the assets that it created by these ids. They ascend with the
    /// row number, so that a batch touches few index pages.
    fn derive_asset_id(&self, record: &Record) -> Uuid {
        let first_id = Uuid::new_v5(&self.import.id, b"assets").as_u128() >> u32::BITS << u32::BITS;
        Uuid::from_u128(first_id + u128::from(record.row_number))
    }
}
