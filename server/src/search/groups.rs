//! The types, locations or inventories by whose names a list is sorted.
//!
//! An entry holds only their ids, so renaming one changes no entry.

use platemark_entity::{asset_type, folder, inventory, location, search_entry::Column};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DbErr, EntityTrait, QueryFilter, QuerySelect, sea_query::Expr,
};
use uuid::Uuid;

use super::sort_keys::build_text_key;

#[derive(Clone)]
pub struct Groups {
    /// The column that refers to the records.
    pub column: Column,
    /// In the order of the list.
    pub ids: Vec<Uuid>,
}

impl Groups {
    pub async fn load_types(
        connection: &impl ConnectionTrait,
        workspace_id: Uuid,
    ) -> Result<Self, DbErr> {
        let condition = asset_type::Column::WorkspaceId.eq(workspace_id);
        let names = load_names::<asset_type::Entity>(connection, condition).await?;
        Ok(Self::from_names(Column::TypeId, names))
    }

    pub async fn load_inventories(
        connection: &impl ConnectionTrait,
        inventory_ids: &[Uuid],
    ) -> Result<Self, DbErr> {
        let condition = inventory::Column::Id.eq_any(inventory_ids.to_vec());
        let names = load_names::<inventory::Entity>(connection, condition).await?;
        Ok(Self::from_names(Column::InventoryId, names))
    }

    /// Locations and folders together, because an asset without a location shows its folder.
    pub async fn load_nodes(
        connection: &impl ConnectionTrait,
        inventory_ids: &[Uuid],
    ) -> Result<Self, DbErr> {
        let condition = location::Column::InventoryId.eq_any(inventory_ids.to_vec());
        let mut names = load_names::<location::Entity>(connection, condition).await?;
        let condition = folder::Column::InventoryId.eq_any(inventory_ids.to_vec());
        names.extend(load_names::<folder::Entity>(connection, condition).await?);
        Ok(Self::from_names(Column::NodeId, names))
    }

    fn from_names(column: Column, mut names: Vec<(Uuid, String)>) -> Self {
        names.sort_by_cached_key(|(id, name)| (build_text_key(name), *id));
        let ids = names.into_iter().map(|(id, _)| id).collect();
        Self { column, ids }
    }

    /// Removes the groups up to and including `id`, and returns that one alone.
    pub fn skip_through(&mut self, id: Uuid) -> Option<Self> {
        let index = self.ids.iter().position(|&other_id| other_id == id)?;
        self.ids.drain(..=index);
        Some(Self {
            column: self.column,
            ids: vec![id],
        })
    }
}

async fn load_names<E: EntityTrait>(
    connection: &impl ConnectionTrait,
    condition: Expr,
) -> Result<Vec<(Uuid, String)>, DbErr> {
    E::find()
        .select_only()
        .exprs([Expr::col("id"), Expr::col("name")])
        .filter(condition)
        .into_tuple()
        .all(connection)
        .await
}
