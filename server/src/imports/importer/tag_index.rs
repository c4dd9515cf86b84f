//! Decides by its tag whether a record creates an asset or updates one.

use std::collections::HashMap;

use platemark_entity::asset;
use platemark_register::{ProblemCode, Record, RowProblem, is_placeholder, normalize_name};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use crate::error::ApiResult;

/// A record is compared with each asset that has its tag, which bounds the work under the lock.
const MAX_COMPARED_ASSET_COUNT: usize = 50;

#[derive(Default)]
struct TagEntry {
    /// The assets that had the tag before the import.
    asset_ids: Vec<Uuid>,
    /// The records with the tag so far.
    record_count: usize,
    first_row_number: Option<u32>,
}

pub struct TagIndex(HashMap<String, TagEntry>);

#[derive(Default)]
pub struct TagMatch<'a> {
    /// Empty when the tag has more than `MAX_COMPARED_ASSET_COUNT` assets.
    pub assets: Vec<&'a asset::Model>,
    asset_count: usize,
    earlier_record_count: usize,
    earlier_row_number: Option<u32>,
}

impl TagIndex {
    pub async fn load(connection: &impl ConnectionTrait, inventory_id: Uuid) -> ApiResult<Self> {
        let tags: Vec<(Uuid, String)> = asset::Entity::find()
            .select_only()
            .columns([asset::Column::Id, asset::Column::Tag])
            .filter(asset::Column::InventoryId.eq(inventory_id))
            .filter(asset::Column::DeletedAt.is_null())
            .into_tuple()
            .all(connection)
            .await?;
        let mut entries: HashMap<String, TagEntry> = HashMap::new();
        for (id, tag) in tags {
            entries
                .entry(normalize_name(&tag))
                .or_default()
                .asset_ids
                .push(id);
        }
        Ok(Self(entries))
    }

    /// The assets that `match_record` needs for `record`.
    pub fn list_compared_ids(&self, record: &Record) -> &[Uuid] {
        let entry = record
            .tag
            .as_ref()
            .and_then(|tag| self.0.get(&normalize_name(tag)));
        entry
            .filter(|entry| entry.is_compared())
            .map_or(&[], |entry| &entry.asset_ids)
    }

    /// Counts `record`, and returns the assets among `stored_assets` that still have its tag.
    pub fn match_record<'a>(
        &mut self,
        record: &Record,
        stored_assets: &'a HashMap<Uuid, asset::Model>,
    ) -> TagMatch<'a> {
        let Some(key) = record.tag.as_deref().map(normalize_name) else {
            return TagMatch::default();
        };
        let assets: Vec<_> = self
            .list_compared_ids(record)
            .iter()
            .filter_map(|id| stored_assets.get(id))
            .filter(|asset| asset.deleted_at.is_none() && normalize_name(&asset.tag) == key)
            .collect();
        let entry = self.0.entry(key).or_default();
        let tag_match = TagMatch {
            asset_count: if entry.is_compared() {
                assets.len()
            } else {
                entry.asset_ids.len()
            },
            assets,
            earlier_record_count: entry.record_count,
            earlier_row_number: entry.first_row_number,
        };
        entry.count_record(record);
        tag_match
    }

    /// Counts a record of an interrupted run, and forgets the asset that it may have created.
    pub fn replay_record(&mut self, record: &Record, created_asset_id: Uuid) {
        if let Some(tag) = &record.tag {
            let entry = self.0.entry(normalize_name(tag)).or_default();
            entry.count_record(record);
            entry.asset_ids.retain(|id| *id != created_asset_id);
        }
    }
}

impl TagEntry {
    fn is_compared(&self) -> bool {
        self.asset_ids.len() <= MAX_COMPARED_ASSET_COUNT
    }

    fn count_record(&mut self, record: &Record) {
        self.record_count += 1;
        self.first_row_number.get_or_insert(record.row_number);
    }
}

impl<'a> TagMatch<'a> {
    /// Returns the asset that `record` updates, or `None` when it creates one: a file that repeats
    /// a tag lists several assets. Adds that warning, and removes a placeholder tag such as `N/A`.
    pub fn select_asset(
        &self,
        record: &mut Record,
    ) -> Result<Option<&'a asset::Model>, RowProblem> {
        let Some(tag) = record.tag.clone() else {
            return Ok(None);
        };
        if self.earlier_record_count < self.asset_count {
            return match self.assets[..] {
                [asset] if !is_placeholder(&tag) => Ok(Some(asset)),
                _ => {
                    let predicate =
                        "does not identify one asset. Give each asset its own tag to update it.";
                    Err(RowProblem::for_value(
                        record.row_number,
                        ProblemCode::AmbiguousTag,
                        &tag,
                        predicate,
                    ))
                }
            };
        }
        if is_placeholder(&tag) {
            record.tag = None;
        } else if let Some(row_number) = self.earlier_row_number {
            let predicate =
                format!("is also the tag in row {row_number}. This row became a separate asset.");
            let warning = RowProblem::for_value(
                record.row_number,
                ProblemCode::RepeatedTag,
                &tag,
                &predicate,
            );
            record.warnings.push(warning);
        }
        Ok(None)
    }
}
