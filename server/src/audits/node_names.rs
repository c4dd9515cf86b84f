use std::collections::HashMap;

use sea_orm::{ConnectionTrait, DbErr};
use uuid::Uuid;

use crate::database::build_statement;

const NODE_NAMES_SQL: &str = "
    SELECT id, name FROM folders WHERE inventory_id = $1
    UNION ALL
    SELECT id, name FROM locations WHERE inventory_id = $1";

/// The names of one inventory's folders and locations, deleted ones included.
pub struct NodeNames(HashMap<Uuid, String>);

impl NodeNames {
    pub async fn load(
        connection: &impl ConnectionTrait,
        inventory_id: Uuid,
    ) -> Result<Self, DbErr> {
        let statement = build_statement(NODE_NAMES_SQL, [inventory_id.into()]);
        let rows = connection.query_all_raw(statement).await?;
        let names = rows
            .iter()
            .map(|row| row.try_get_many_by_index::<(Uuid, String)>());
        Ok(Self(names.collect::<Result<_, _>>()?))
    }

    /// Skips an id that the inventory does not have.
    pub fn get_path_names(&self, node_path: &[Uuid]) -> Vec<String> {
        node_path
            .iter()
            .filter_map(|id| self.0.get(id).cloned())
            .collect()
    }
}
