//! Which assets an export covers, and the order of their folders and locations.

use std::{collections::HashMap, ops::Range, sync::Arc};

use platemark_entity::{export_job, folder, inventory};
use platemark_reports::{
    format::{PATH_SEPARATOR, join_non_empty},
    register::Placement,
};
use sea_orm::{ConnectionTrait, DbErr, FromQueryResult, Statement};
use serde_json::{Map, Value};
use uuid::Uuid;

use crate::{
    access::Access,
    database::build_statement,
    error::{ApiError, ApiResult},
    inventories::get_active_inventory,
    records::get_record,
    search::build_text_key,
};

const NODES_SQL: &str = "
    SELECT id, parent_id, name, sort_index, true AS is_folder
    FROM folders WHERE inventory_id = $1 AND deleted_at IS NULL
    UNION ALL
    SELECT id, folder_id, name, sort_index, false
    FROM locations WHERE inventory_id = $1 AND deleted_at IS NULL";

/// An asset is listed under its location, or else its folder, or else the root, whose index is 0.
const SCOPED_ASSETS_SQL: &str = "
    SELECT * FROM (
        SELECT *,
            coalesce($2::jsonb -> location_id::text, $2::jsonb -> folder_id::text, '0')::integer
                AS placement_index,
            EXISTS (SELECT FROM analyses WHERE asset_id = assets.id AND reviewed_at IS NULL)
                AS is_unreviewed
        FROM assets WHERE inventory_id = $1 AND deleted_at IS NULL
    ) AS assets
    WHERE placement_index >= $3 AND placement_index < $4";

#[derive(FromQueryResult)]
struct Node {
    id: Uuid,
    parent_id: Option<Uuid>,
    name: String,
    sort_index: i32,
    is_folder: bool,
}

type NodesByParentId = HashMap<Option<Uuid>, Vec<Node>>;

pub struct Scope {
    pub inventory: inventory::Model,
    folder: Option<folder::Model>,
    /// The root and all folders and locations, depth first, so that a folder's subtree is a range.
    placements: Vec<Arc<Placement>>,
    /// By folder or location id.
    placement_indexes: Map<String, Value>,
    placement_range: Range<usize>,
}

impl Scope {
    pub async fn load(
        connection: &impl ConnectionTrait,
        access: &Access,
        export: &export_job::Model,
    ) -> ApiResult<Self> {
        let mut scope = Self {
            inventory: get_active_inventory(connection, access, export.inventory_id).await?,
            folder: get_folder(connection, access, export).await?,
            placements: Vec::new(),
            placement_indexes: Map::new(),
            placement_range: 0..0,
        };
        let nodes = load_nodes(connection, export.inventory_id).await?;
        scope.add_subtree(&nodes, None, String::new());
        Ok(scope)
    }

    /// `sql` reads the assets in scope from `scoped_assets`.
    pub fn build_query(&self, sql: &str) -> Statement {
        let values = [
            self.inventory.id.into(),
            Value::from(self.placement_indexes.clone()).into(),
            (self.placement_range.start as i32).into(),
            (self.placement_range.end as i32).into(),
        ];
        build_statement(
            format!("WITH scoped_assets AS ({SCOPED_ASSETS_SQL}) {sql}"),
            values,
        )
    }

    pub async fn count_assets(&self, connection: &impl ConnectionTrait) -> Result<i64, DbErr> {
        let query = self.build_query("SELECT count(*) FROM scoped_assets");
        let row = connection.query_one_raw(query).await?;
        row.map_or(Ok(0), |row| row.try_get_by_index(0))
    }

    /// Expects a `placement_index` of `scoped_assets`.
    pub fn get_placement(&self, placement_index: i32) -> Arc<Placement> {
        Arc::clone(&self.placements[placement_index as usize])
    }

    pub fn get_folder_path(&self) -> Option<String> {
        let top_placement = &self.placements[self.placement_range.start];
        self.folder
            .is_some()
            .then(|| top_placement.folder_path.clone())
    }

    pub fn format_title(&self) -> String {
        let folder_name = self.folder.as_ref().map_or("", |folder| &folder.name);
        join_non_empty(&[&self.inventory.name, folder_name], " - ")
    }

    fn add_subtree(&mut self, nodes: &NodesByParentId, folder_id: Option<Uuid>, path: String) {
        let start_index = self.placements.len();
        self.add_placement(folder_id, &path, "");
        for node in nodes.get(&folder_id).into_iter().flatten() {
            if node.is_folder {
                let child_path = join_non_empty(&[&path, &node.name], PATH_SEPARATOR);
                self.add_subtree(nodes, Some(node.id), child_path);
            } else {
                self.add_placement(Some(node.id), &path, &node.name);
            }
        }
        if folder_id == self.folder.as_ref().map(|folder| folder.id) {
            self.placement_range = start_index..self.placements.len();
        }
    }

    fn add_placement(&mut self, node_id: Option<Uuid>, folder_path: &str, location_name: &str) {
        if let Some(id) = node_id {
            self.placement_indexes
                .insert(id.to_string(), self.placements.len().into());
        }
        self.placements.push(Arc::new(Placement {
            folder_path: folder_path.to_owned(),
            location_name: location_name.to_owned(),
        }));
    }
}

async fn get_folder(
    connection: &impl ConnectionTrait,
    access: &Access,
    export: &export_job::Model,
) -> ApiResult<Option<folder::Model>> {
    let Some(id) = export.folder_id else {
        return Ok(None);
    };
    let folder = get_record::<folder::Entity>(connection, access, id).await?;
    if folder.inventory_id != export.inventory_id || folder.deleted_at.is_some() {
        let reason = format!("inventory {} has no folder {id}", export.inventory_id);
        return Err(ApiError::invalid_field("folderId", reason));
    }
    Ok(Some(folder))
}

async fn load_nodes(
    connection: &impl ConnectionTrait,
    inventory_id: Uuid,
) -> Result<NodesByParentId, DbErr> {
    let query = build_statement(NODES_SQL, [inventory_id.into()]);
    let mut nodes = Node::find_by_statement(query).all(connection).await?;
    // Locations come before subfolders, so that all of a folder's own assets are adjacent.
    nodes.sort_by_cached_key(|node| {
        let name_key = build_text_key(&node.name);
        (node.is_folder, node.sort_index, name_key, node.id)
    });
    let mut groups = NodesByParentId::new();
    for node in nodes {
        groups.entry(node.parent_id).or_default().push(node);
    }
    Ok(groups)
}
