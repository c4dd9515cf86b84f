//! Reads one page of assets.
//!
//! PostgreSQL assumes that matches are spread evenly over a sort order, but all transformers sort
//! together by name, and reaching them along the index reads most of the table. So the start of
//! the index is tried first, and if that does not fill the page, all matches are found and sorted.

use platemark_entity::{asset, search_entry};
use sea_orm::{
    ConnectionTrait,
    sea_query::{Asterisk, Query, SelectStatement},
};

use super::{
    cursor::Cursor,
    dto::{AssetPage, DEFAULT_PAGE_SIZE, PageQuery},
    filter::FilterConditions,
    order::{KEY_ALIAS, SortOrder},
};
use crate::{access::Access, error::ApiResult, records::find_records, validation::validate_input};

/// Reading this many entries along an index takes about 3 ms.
const MAX_INDEX_SCAN_LENGTH: u64 = 2_500;

pub async fn read_page(
    connection: &impl ConnectionTrait,
    access: &Access,
    mut conditions: FilterConditions,
    query: &PageQuery,
) -> ApiResult<AssetPage> {
    validate_input(query)?;
    let page_size = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let order = SortOrder::load(connection, access.workspace.id, query).await?;
    if let Some(cursor) = &query.cursor {
        conditions.scope = conditions.scope.add(order.build_cursor_condition(cursor)?);
    }

    // One row more than a page shows whether another page follows.
    let mut cursors = find_matches(connection, conditions, &order, page_size + 1).await?;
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
    FilterConditions { scope, criteria }: FilterConditions,
    order: &SortOrder,
    row_count: u64,
) -> ApiResult<Vec<Cursor>> {
    let mut entries = Query::select()
        .column(Asterisk)
        .expr_as(order.build_key(), KEY_ALIAS)
        .from(search_entry::Entity)
        .cond_where(scope)
        .take();

    if order.has_index() {
        let mut leading_entries = entries.clone();
        order.apply_order(leading_entries.limit(MAX_INDEX_SCAN_LENGTH));
        let mut select = select_cursors(leading_entries, order, row_count);
        let cursors = order
            .read_cursors(connection, select.cond_where(criteria.clone()))
            .await?;
        if cursors.len() as u64 == row_count {
            return Ok(cursors);
        }
    }

    // `OFFSET 0` makes PostgreSQL plan the subquery on its own, without regard to the order.
    let matches = entries.cond_where(criteria).offset(0).take();
    let select = select_cursors(matches, order, row_count);
    order.read_cursors(connection, &select).await
}

fn select_cursors(entries: SelectStatement, order: &SortOrder, row_count: u64) -> SelectStatement {
    let mut select = Query::select()
        .columns(["asset_id", KEY_ALIAS])
        .from_subquery(entries, search_entry::Entity)
        .limit(row_count)
        .take();
    order.apply_order(&mut select);
    select
}
