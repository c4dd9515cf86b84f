//! Counts assets along four dimensions in one scan of `search_entries`.

use std::collections::HashMap;

use platemark_entity::asset::Condition;
use sea_orm::{ConnectionTrait, FromQueryResult};
use uuid::Uuid;

use crate::{database::build_statement, error::ApiResult, search::BLANK_KEY};

// The inner grouping can run in parallel, which grouping sets cannot.
const ASSET_GROUPS_SQL: &str = "
    SELECT inventory_id, node_id, type_id, condition,
        sum(count)::bigint AS count,
        sum(without_serial_number_count)::bigint AS without_serial_number_count
    FROM (
        SELECT inventory_id, node_id, type_id, condition, count(*),
            count(*) FILTER (WHERE serial_number_key = $2) AS without_serial_number_count
        FROM search_entries
        WHERE inventory_id = ANY($1)
        GROUP BY inventory_id, node_id, type_id, condition
    ) combinations
    GROUP BY GROUPING SETS (inventory_id, node_id, type_id, condition)";

/// The assets that share the one optional value that is set.
#[derive(FromQueryResult)]
pub struct AssetGroup {
    pub inventory_id: Option<Uuid>,
    pub node_id: Option<Uuid>,
    pub type_id: Option<Uuid>,
    condition: Option<Condition>,
    pub count: i64,
    pub without_serial_number_count: i64,
}

pub struct AssetGroups(Vec<AssetGroup>);

impl AssetGroups {
    pub async fn load(
        connection: &impl ConnectionTrait,
        inventory_ids: &[Uuid],
    ) -> ApiResult<Self> {
        let values = [inventory_ids.to_vec().into(), BLANK_KEY.into()];
        let select = AssetGroup::find_by_statement(build_statement(ASSET_GROUPS_SQL, values));
        Ok(Self(select.all(connection).await?))
    }

    pub fn sum_inventories(&self, get_count: impl Fn(&AssetGroup) -> i64) -> i64 {
        let groups = self.0.iter().filter(|group| group.inventory_id.is_some());
        groups.map(get_count).sum()
    }

    pub fn count_condition(&self, condition: Condition) -> i64 {
        let group = self
            .0
            .iter()
            .find(|group| group.condition == Some(condition));
        group.map_or(0, |group| group.count)
    }

    pub fn count_by(&self, get_id: impl Fn(&AssetGroup) -> Option<Uuid>) -> HashMap<Uuid, i64> {
        self.0
            .iter()
            .filter_map(|group| Some((get_id(group)?, group.count)))
            .collect()
    }
}
