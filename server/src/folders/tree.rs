//! Queries that follow the references between folders.

use std::collections::HashSet;

use platemark_entity::{folder, location};
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use crate::{database::build_statement, error::ApiResult};

const PATH_SQL: &str = "
    WITH RECURSIVE path AS (
        SELECT * FROM folders WHERE id = $1
        UNION
        SELECT parent.* FROM folders parent JOIN path ON parent.id = path.parent_id
    )
    SELECT * FROM path";

const SUBTREE_SQL: &str = "
    WITH RECURSIVE subtree AS (
        SELECT * FROM folders WHERE id = $1
        UNION
        SELECT child.* FROM folders child JOIN subtree ON child.parent_id = subtree.id
        WHERE child.deleted_at IS NOT DISTINCT FROM subtree.deleted_at
    )
    SELECT * FROM subtree";

/// Returns `folder_id` and the ids of all folders above it.
pub async fn list_path_ids(
    connection: &impl ConnectionTrait,
    folder_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let statement = build_statement(PATH_SQL, [folder_id.into()]);
    let folders = folder::Entity::find()
        .from_raw_sql(statement)
        .all(connection)
        .await?;
    Ok(folders.iter().map(|folder| folder.id).collect())
}

/// A folder and the records below it that share its `deleted_at`: the active ones of an active
/// folder, or those that were deleted together with a deleted one.
pub struct Subtree {
    pub folders: Vec<folder::Model>,
    pub locations: Vec<location::Model>,
}

impl Subtree {
    pub async fn load(connection: &impl ConnectionTrait, root: &folder::Model) -> ApiResult<Self> {
        let statement = build_statement(SUBTREE_SQL, [root.id.into()]);
        let folders = folder::Entity::find()
            .from_raw_sql(statement)
            .all(connection)
            .await?;
        let mut locations = location::Entity::find()
            .filter(location::Column::FolderId.eq_any(folders.iter().map(|folder| folder.id)))
            .all(connection)
            .await?;
        locations.retain(|location| location.deleted_at == root.deleted_at);
        Ok(Self { folders, locations })
    }

    /// Returns the ids of the folders and the locations.
    pub fn list_node_ids(&self) -> Vec<Uuid> {
        let folder_ids = self.folders.iter().map(|folder| folder.id);
        folder_ids
            .chain(self.locations.iter().map(|location| location.id))
            .collect()
    }

    /// Counts the folder levels from `folder_id` down, itself included.
    pub fn count_levels(&self, folder_id: Uuid) -> usize {
        let mut level_ids = HashSet::from([folder_id]);
        let mut level_count = 0;
        while !level_ids.is_empty() {
            level_ids = self.list_child_ids(&level_ids);
            level_count += 1;
        }
        level_count
    }

    fn list_child_ids(&self, parent_ids: &HashSet<Uuid>) -> HashSet<Uuid> {
        self.folders
            .iter()
            .filter(|folder| folder.parent_id.is_some_and(|id| parent_ids.contains(&id)))
            .map(|folder| folder.id)
            .collect()
    }
}
