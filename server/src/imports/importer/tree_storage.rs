//! Reads and writes the folders and locations of a [`Tree`].

use chrono::{DateTime, Utc};
use platemark_entity::{folder, import, location};
use sea_orm::{ConnectionTrait, EntityTrait, ExprTrait, QueryFilter, Select, sea_query::Expr};

use super::{node_index::Node, tree::Tree};
use crate::{error::ApiResult, write_transaction::WriteTransaction};

pub async fn load_tree_changes(
    connection: &impl ConnectionTrait,
    import: &import::Model,
    tree: &mut Tree,
    since: DateTime<Utc>,
) -> ApiResult<()> {
    for folder in select_changes::<folder::Entity>(import, since)
        .all(connection)
        .await?
    {
        let node = Node {
            id: folder.id,
            parent_id: folder.parent_id,
            name: folder.name,
            sort_index: folder.sort_index,
        };
        tree.folders.apply_change(node, folder.deleted_at.is_some());
    }
    for location in select_changes::<location::Entity>(import, since)
        .all(connection)
        .await?
    {
        let node = Node {
            id: location.id,
            parent_id: location.folder_id,
            name: location.name,
            sort_index: location.sort_index,
        };
        tree.locations
            .apply_change(node, location.deleted_at.is_some());
    }
    Ok(())
}

pub async fn save_new_nodes(
    transaction: &mut WriteTransaction,
    import: &import::Model,
    tree: &mut Tree,
) -> ApiResult<()> {
    let to_folder = |node: &Node| folder::Model {
        id: node.id,
        workspace_id: import.workspace_id,
        inventory_id: import.inventory_id,
        parent_id: node.parent_id,
        name: node.name.clone(),
        sort_index: node.sort_index,
        ..Default::default()
    };
    let to_location = |node: &Node| location::Model {
        id: node.id,
        workspace_id: import.workspace_id,
        inventory_id: import.inventory_id,
        folder_id: node.parent_id,
        name: node.name.clone(),
        sort_index: node.sort_index,
        ..Default::default()
    };
    let mut folders: Vec<_> = tree.folders.take_unsaved_nodes().map(to_folder).collect();
    let mut locations: Vec<_> = tree
        .locations
        .take_unsaved_nodes()
        .map(to_location)
        .collect();
    transaction.save_records(&mut folders).await?;
    transaction.save_records(&mut locations).await
}

fn select_changes<E: EntityTrait>(import: &import::Model, since: DateTime<Utc>) -> Select<E> {
    E::find()
        .filter(Expr::col("workspace_id").eq(import.workspace_id))
        .filter(Expr::col("inventory_id").eq(import.inventory_id))
        .filter(Expr::col("updated_at").gte(since))
}
