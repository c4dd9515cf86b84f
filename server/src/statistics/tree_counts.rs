use std::{collections::HashMap, iter::successors};

use platemark_entity::{folder, location};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QuerySelect};
use uuid::Uuid;

use crate::error::ApiResult;

/// Asset counts by record id.
pub struct TreeCounts {
    pub folders: HashMap<Uuid, i64>,
    pub locations: HashMap<Uuid, i64>,
}

impl TreeCounts {
    /// Adds each of `direct_counts` to the folders above its folder or location.
    pub async fn load(
        connection: &impl ConnectionTrait,
        inventory_ids: &[Uuid],
        direct_counts: HashMap<Uuid, i64>,
    ) -> ApiResult<Self> {
        let folders: Vec<(Uuid, Option<Uuid>)> = folder::Entity::find()
            .select_only()
            .columns([folder::Column::Id, folder::Column::ParentId])
            .filter(folder::Column::InventoryId.eq_any(inventory_ids.to_vec()))
            .into_tuple()
            .all(connection)
            .await?;
        let locations: Vec<(Uuid, Option<Uuid>)> = location::Entity::find()
            .select_only()
            .columns([location::Column::Id, location::Column::FolderId])
            .filter(location::Column::InventoryId.eq_any(inventory_ids.to_vec()))
            .into_tuple()
            .all(connection)
            .await?;
        let parent_ids: HashMap<_, _> = folders.iter().chain(&locations).copied().collect();

        let mut counts = HashMap::new();
        for (node_id, count) in direct_counts {
            for id in successors(Some(node_id), |id| parent_ids.get(id).copied().flatten()) {
                *counts.entry(id).or_default() += count;
            }
        }
        let location_counts = locations
            .iter()
            .filter_map(|(id, _)| counts.remove_entry(id))
            .collect();
        Ok(Self {
            folders: counts,
            locations: location_counts,
        })
    }
}
