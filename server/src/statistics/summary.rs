use std::{cmp::Reverse, collections::HashMap};

use platemark_entity::{asset::Condition, search_entry};
use sea_orm::{
    ColumnTrait, ConnectionTrait, EntityTrait, FromQueryResult, Iterable, PaginatorTrait,
    QueryFilter,
};
use uuid::Uuid;

use super::{
    asset_groups::AssetGroups,
    dto::{ConditionCount, IncidentCount, RecordCount, Statistics, StatisticsQuery},
    tree_counts::TreeCounts,
    weeks::count_assets_per_week,
};
use crate::{
    access::Access,
    database::build_statement,
    error::ApiResult,
    search::{build_to_review_condition, list_inventory_ids},
    validation::validate_input,
};

const INCIDENT_COUNTS_SQL: &str = "
    SELECT status, priority, count(*)
    FROM incidents JOIN search_entries USING (asset_id)
    WHERE incidents.workspace_id = $1 AND incidents.inventory_id = ANY($2) AND deleted_at IS NULL
    GROUP BY status, priority
    ORDER BY status, priority";

pub async fn read_statistics(
    connection: &impl ConnectionTrait,
    access: &Access,
    query: &StatisticsQuery,
) -> ApiResult<Statistics> {
    validate_input(query)?;
    let inventory_ids = list_inventory_ids(connection, access, query.inventory_id).await?;
    let weeks = count_assets_per_week(connection, &inventory_ids, query.utc_offset_minutes).await?;
    let groups = AssetGroups::load(connection, &inventory_ids).await?;
    let direct_counts = groups.count_by(|group| group.node_id);
    let tree_counts = TreeCounts::load(connection, &inventory_ids, direct_counts).await?;

    Ok(Statistics {
        to_review_count: count_assets_to_review(connection, access, &inventory_ids).await?,
        incidents: count_incidents(connection, access, &inventory_ids).await?,
        asset_count: groups.sum_inventories(|group| group.count),
        without_serial_number_count: groups
            .sum_inventories(|group| group.without_serial_number_count),
        by_condition: count_conditions(&groups),
        by_type: sort_counts(groups.count_by(|group| group.type_id)),
        by_inventory: sort_counts(groups.count_by(|group| group.inventory_id)),
        by_folder: sort_counts(tree_counts.folders),
        by_location: sort_counts(tree_counts.locations),
        added_per_week: weeks,
    })
}

fn count_conditions(groups: &AssetGroups) -> Vec<ConditionCount> {
    let counts = Condition::iter().map(|condition| ConditionCount {
        condition,
        count: groups.count_condition(condition),
    });
    counts.collect()
}

fn sort_counts(counts_by_id: HashMap<Uuid, i64>) -> Vec<RecordCount> {
    let mut counts: Vec<_> = counts_by_id
        .into_iter()
        .map(|(id, count)| RecordCount { id, count })
        .collect();
    counts.sort_unstable_by_key(|record| (Reverse(record.count), record.id));
    counts
}

async fn count_assets_to_review(
    connection: &impl ConnectionTrait,
    access: &Access,
    inventory_ids: &[Uuid],
) -> ApiResult<u64> {
    let select = search_entry::Entity::find()
        .filter(search_entry::Column::InventoryId.eq_any(inventory_ids.to_vec()))
        .filter(build_to_review_condition(access.workspace.id));
    Ok(select.count(connection).await?)
}

async fn count_incidents(
    connection: &impl ConnectionTrait,
    access: &Access,
    inventory_ids: &[Uuid],
) -> ApiResult<Vec<IncidentCount>> {
    let values = [access.workspace.id.into(), inventory_ids.to_vec().into()];
    let statement = build_statement(INCIDENT_COUNTS_SQL, values);
    Ok(IncidentCount::find_by_statement(statement)
        .all(connection)
        .await?)
}
