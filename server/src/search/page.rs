//! Reads one page of assets.
//!
//! PostgreSQL assumes that matches are spread evenly over a sort order, but all transformers sort
//! together by name, and reaching them along the index reads most of the table. So the start of
//! the index is tried first, and if that does not fill the page, all matches are found and sorted.
//! The index for the name order holds the search text too, so a scan of all of it is fast enough.

use platemark_entity::asset;
use sea_orm::{Condition, ConnectionTrait};

use super::{
    cursor::Cursor,
    dto::{AssetPage, DEFAULT_PAGE_SIZE, PageQuery},
    filter::FilterConditions,
    order::load_segments,
    segment::Segment,
};
use crate::{access::Access, error::ApiResult, records::find_records, validation::validate_input};

/// Reading this many entries along an index takes about 3 ms.
const MAX_INDEX_SCAN_LENGTH: u64 = 2_500;

pub async fn read_page(
    connection: &impl ConnectionTrait,
    access: &Access,
    conditions: &FilterConditions,
    query: &PageQuery,
) -> ApiResult<AssetPage> {
    validate_input(query)?;
    let page_size = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let segments = load_segments(connection, access.workspace.id, conditions, query).await?;

    let mut cursors = Vec::new();
    for segment in &segments {
        // One row more than a page shows whether another page follows.
        let missing_count = page_size + 1 - cursors.len() as u64;
        if missing_count > 0 {
            cursors.extend(find_matches(connection, conditions, segment, missing_count).await?);
        }
    }
    let has_next_page = cursors.len() as u64 > page_size;
    cursors.truncate(page_size as usize);

    let asset_ids = cursors.iter().map(|cursor| cursor.asset_id).collect();
    let mut assets = find_records::<asset::Entity>(connection, access, asset_ids).await?;
    let items = cursors
        .iter()
        .filter_map(|cursor| assets.remove(&cursor.asset_id));
    Ok(AssetPage {
        items: items.map(Into::into).collect(),
        next_cursor: cursors.last().filter(|_| has_next_page).map(Cursor::encode),
    })
}

async fn find_matches(
    connection: &impl ConnectionTrait,
    conditions: &FilterConditions,
    segment: &Segment,
    row_count: u64,
) -> ApiResult<Vec<Cursor>> {
    let FilterConditions {
        scope, criteria, ..
    } = conditions;
    let match_condition = scope.clone().add(criteria.clone());
    let matches = if !segment.has_index() {
        segment.select_all_entries(match_condition)
    } else if criteria.is_empty() {
        segment.select_leading_entries(match_condition, row_count)
    } else if conditions.is_text_only && segment.has_search_text_in_index() {
        segment.select_text_matches(match_condition, row_count)
    } else {
        let entries = segment.select_leading_entries(scope.clone(), MAX_INDEX_SCAN_LENGTH);
        let cursors = segment
            .read_cursors(connection, entries, criteria.clone(), row_count)
            .await?;
        if cursors.len() as u64 == row_count {
            return Ok(cursors);
        }
        segment.select_all_entries(match_condition)
    };
    segment
        .read_cursors(connection, matches, Condition::all(), row_count)
        .await
}
