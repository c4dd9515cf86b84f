//! Turns the sort parameters and the cursor into the segments that remain to be read.

use platemark_entity::search_entry::Column;
use sea_orm::{ColumnTrait, ConnectionTrait, Order};
use uuid::Uuid;

use super::{
    cursor::{Cursor, build_cursor_error},
    dto::{AssetSort, PageQuery, SortDirection},
    filter::FilterConditions,
    groups::Groups,
    segment::{Segment, SortKey},
    sort_keys::BLANK_KEY,
};
use crate::error::{ApiError, ApiResult};

/// Returns the parts of the order that follow the cursor of `query`, first to last.
pub async fn load_segments(
    connection: &impl ConnectionTrait,
    workspace_id: Uuid,
    conditions: &FilterConditions,
    query: &PageQuery,
) -> ApiResult<Vec<Segment>> {
    let cursor = query.cursor.as_deref();
    let cursor = cursor
        .map(|text| Cursor::decode(text).ok_or_else(build_cursor_error))
        .transpose()?;
    let cursor = cursor.as_ref();
    let all_entries = Segment::new(get_sort_key(query)?, get_order(query));
    let inventory_ids = &conditions.inventory_ids;
    let mut groups = match query.sort {
        AssetSort::Type => Groups::load_types(connection, workspace_id).await?,
        AssetSort::Location if conditions.location_id.is_none() => {
            Groups::load_nodes(connection, inventory_ids).await?
        }
        AssetSort::Inventory => Groups::load_inventories(connection, inventory_ids).await?,
        _ => return list_key_segments(all_entries, cursor),
    };
    if all_entries.order == Order::Desc {
        groups.ids.reverse();
    }
    list_group_segments(all_entries, groups, cursor)
}

fn get_order(query: &PageQuery) -> Order {
    match (query.direction, query.sort) {
        (Some(SortDirection::Desc), _)
        | (None, AssetSort::CreatedAt | AssetSort::UpdatedAt | AssetSort::CapturedAt) => {
            Order::Desc
        }
        _ => Order::Asc,
    }
}

/// For a type, location or inventory, this is the key within one of them.
fn get_sort_key(query: &PageQuery) -> ApiResult<SortKey> {
    Ok(match query.sort {
        AssetSort::CreatedAt | AssetSort::Type | AssetSort::Location | AssetSort::Inventory => {
            SortKey::Timestamp(Column::CreatedAt)
        }
        AssetSort::UpdatedAt => SortKey::Timestamp(Column::UpdatedAt),
        AssetSort::CapturedAt => SortKey::Text(Column::CapturedAtKey),
        AssetSort::Name => SortKey::Text(Column::NameKey),
        AssetSort::Tag => SortKey::Text(Column::TagKey),
        AssetSort::SerialNumber => SortKey::Text(Column::SerialNumberKey),
        AssetSort::Brand => SortKey::Text(Column::BrandKey),
        AssetSort::Model => SortKey::Text(Column::ModelKey),
        AssetSort::Barcode => SortKey::Text(Column::BarcodeKey),
        AssetSort::Condition => SortKey::Text(Column::ConditionKey),
        AssetSort::CustomField => {
            SortKey::CustomField(query.field_key.clone().ok_or_else(|| {
                ApiError::invalid_field("fieldKey", "is required when sort is customField")
            })?)
        }
    })
}

/// Assets without a value come last, but a descending index scan would return them first.
fn list_key_segments(all_entries: Segment, cursor: Option<&Cursor>) -> ApiResult<Vec<Segment>> {
    let (SortKey::Text(column), Order::Desc) = (&all_entries.key, &all_entries.order) else {
        return Ok(vec![all_entries.start_after(cursor)?]);
    };
    let with_value = all_entries.narrow(column.lt(BLANK_KEY));
    let without_value = all_entries.narrow(column.eq(BLANK_KEY));
    if cursor.is_some_and(|cursor| cursor.key_text == BLANK_KEY) {
        return Ok(vec![without_value.start_after(cursor)?]);
    }
    Ok(vec![with_value.start_after(cursor)?, without_value])
}

/// Returns the rest of the cursor's group, the later groups, and the assets in no group.
fn list_group_segments(
    all_entries: Segment,
    mut groups: Groups,
    cursor: Option<&Cursor>,
) -> ApiResult<Vec<Segment>> {
    let without_group = all_entries.narrow(groups.column.is_null());
    let mut segments = Vec::new();
    if let Some(cursor) = cursor {
        let Some(group_id) = cursor.group_id else {
            return Ok(vec![without_group.start_after(Some(cursor))?]);
        };
        let cursor_group = groups
            .skip_through(group_id)
            .ok_or_else(build_cursor_error)?;
        segments.push(
            all_entries
                .group_by(cursor_group)
                .start_after(Some(cursor))?,
        );
    }
    segments.extend([all_entries.group_by(groups), without_group]);
    Ok(segments)
}
