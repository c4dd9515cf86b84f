//! Counts assets along every dimension in one scan of `search_entries`.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use platemark_entity::asset::Condition;
use sea_orm::{ConnectionTrait, FromQueryResult};
use uuid::Uuid;

use crate::{database::build_statement, error::ApiResult, search::BLANK_KEY};

const ASSET_GROUPS_SQL: &str = "
    SELECT inventory_id, node_id, type_id, condition, has_serial_number, week_index, count(*)
    FROM (
        SELECT *,
            serial_number_key <> $2 AS has_serial_number,
            width_bucket(created_at, $3) - 1 AS week_index
        FROM search_entries
        WHERE inventory_id = ANY($1)
    ) entries
    GROUP BY GROUPING SETS (inventory_id, node_id, type_id, condition, has_serial_number, week_index)";

/// The assets that share the one value that is set.
#[derive(FromQueryResult)]
pub struct AssetGroup {
    pub inventory_id: Option<Uuid>,
    pub node_id: Option<Uuid>,
    pub type_id: Option<Uuid>,
    pub condition: Option<Condition>,
    pub has_serial_number: Option<bool>,
    /// An index into `week_starts`, or -1 for earlier assets.
    pub week_index: Option<i32>,
    count: i64,
}

pub struct AssetGroups(Vec<AssetGroup>);

impl AssetGroups {
    pub async fn load(
        connection: &impl ConnectionTrait,
        inventory_ids: &[Uuid],
        week_starts: Vec<DateTime<Utc>>,
    ) -> ApiResult<Self> {
        let values = [
            inventory_ids.to_vec().into(),
            BLANK_KEY.into(),
            week_starts.into(),
        ];
        let statement = build_statement(ASSET_GROUPS_SQL, values);
        Ok(Self(
            AssetGroup::find_by_statement(statement)
                .all(connection)
                .await?,
        ))
    }

    pub fn count_where(&self, is_match: impl Fn(&AssetGroup) -> bool) -> i64 {
        let groups = self.0.iter().filter(|group| is_match(group));
        groups.map(|group| group.count).sum()
    }

    pub fn count_by(&self, get_id: impl Fn(&AssetGroup) -> Option<Uuid>) -> HashMap<Uuid, i64> {
        self.0
            .iter()
            .filter_map(|group| Some((get_id(group)?, group.count)))
            .collect()
    }
}
