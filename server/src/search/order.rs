//! Turns the sort parameters into an expression on `search_entries`.

use chrono::{DateTime, Utc};
use platemark_entity::{asset_type, folder, inventory, location, search_entry::Column};
use sea_orm::{
    ConnectionTrait, EntityTrait, ExprTrait, Order, QueryFilter, QuerySelect,
    sea_query::{Expr, SelectStatement},
};
use serde_json::{Map, Value};
use uuid::Uuid;

use super::{
    cursor::Cursor,
    dto::{AssetSort, PageQuery, SortDirection},
    entries::{BARCODE_KEY_NAME, CAPTURED_AT_KEY_NAME, format_custom_key_name},
    sort_keys::{BLANK_KEY, build_text_key},
};
use crate::error::{ApiError, ApiResult};

/// The name under which a query selects `SortOrder::build_key`.
pub const KEY_ALIAS: &str = "sort_key";

enum SortKey {
    Timestamp(Column),
    Text(Column),
    /// A property of `unindexed_keys`.
    Unindexed(String),
    /// The name of the record that a column refers to, given as sort keys by record id.
    Reference(Column, Map<String, Value>),
}

/// Orders by a key, and then by `asset_id`.
pub struct SortOrder {
    key: SortKey,
    direction: SortDirection,
}

impl SortOrder {
    pub async fn load(
        connection: &impl ConnectionTrait,
        workspace_id: Uuid,
        query: &PageQuery,
    ) -> ApiResult<Self> {
        let default_direction = match query.sort {
            AssetSort::CreatedAt | AssetSort::UpdatedAt | AssetSort::CapturedAt => {
                SortDirection::Desc
            }
            _ => SortDirection::Asc,
        };
        Ok(Self {
            key: load_sort_key(connection, workspace_id, query).await?,
            direction: query.direction.unwrap_or(default_direction),
        })
    }

    pub fn has_index(&self) -> bool {
        matches!(self.key, SortKey::Timestamp(_) | SortKey::Text(_))
    }

    pub fn build_key(&self) -> Expr {
        let (keys, name) = match &self.key {
            SortKey::Timestamp(column) | SortKey::Text(column) => return Expr::col(*column),
            SortKey::Unindexed(name) => (Expr::col(Column::UnindexedKeys), Expr::value(name)),
            SortKey::Reference(column, keys) => {
                (Expr::value(Value::from(keys.clone())), Expr::col(*column))
            }
        };
        // Assets without a value come last in both directions.
        let missing_key = Expr::value(match self.direction {
            SortDirection::Asc => BLANK_KEY,
            SortDirection::Desc => "",
        });
        Expr::cust_with_exprs(
            r#"coalesce($1 ->> $2::text, $3) COLLATE "C""#,
            [keys, name, missing_key],
        )
    }

    pub fn apply_order(&self, select: &mut SelectStatement) {
        let order = match self.direction {
            SortDirection::Asc => Order::Asc,
            SortDirection::Desc => Order::Desc,
        };
        select
            .order_by(KEY_ALIAS, order.clone())
            .order_by(Column::AssetId, order);
    }

    /// Runs `select`, which has the columns `asset_id` and `KEY_ALIAS`.
    pub async fn read_cursors(
        &self,
        connection: &impl ConnectionTrait,
        select: &SelectStatement,
    ) -> ApiResult<Vec<Cursor>> {
        let mut cursors = Vec::new();
        for row in connection.query_all(select).await? {
            let key_text = match self.key {
                SortKey::Timestamp(_) => {
                    row.try_get_by::<DateTime<Utc>, _>(KEY_ALIAS)?.to_rfc3339()
                }
                _ => row.try_get_by(KEY_ALIAS)?,
            };
            let asset_id = row.try_get_by("asset_id")?;
            cursors.push(Cursor { asset_id, key_text });
        }
        Ok(cursors)
    }

    /// Selects the entries that follow `cursor_text`.
    pub fn build_cursor_condition(&self, cursor_text: &str) -> ApiResult<Expr> {
        let build_error =
            || ApiError::invalid_field("cursor", "is not a nextCursor of this sort order");
        let cursor = Cursor::decode(cursor_text).ok_or_else(build_error)?;
        let cursor_key = match self.key {
            SortKey::Timestamp(_) => Expr::value(
                DateTime::parse_from_rfc3339(&cursor.key_text).map_err(|_| build_error())?,
            ),
            _ => Expr::value(cursor.key_text),
        };
        let position = Expr::tuple([self.build_key(), Expr::col(Column::AssetId)]);
        let cursor_position = Expr::tuple([cursor_key, Expr::value(cursor.asset_id)]);
        Ok(match self.direction {
            SortDirection::Asc => position.gt(cursor_position),
            SortDirection::Desc => position.lt(cursor_position),
        })
    }
}

async fn load_sort_key(
    connection: &impl ConnectionTrait,
    workspace_id: Uuid,
    query: &PageQuery,
) -> ApiResult<SortKey> {
    Ok(match query.sort {
        AssetSort::CreatedAt => SortKey::Timestamp(Column::CreatedAt),
        AssetSort::UpdatedAt => SortKey::Timestamp(Column::UpdatedAt),
        AssetSort::Name => SortKey::Text(Column::NameKey),
        AssetSort::Tag => SortKey::Text(Column::TagKey),
        AssetSort::SerialNumber => SortKey::Text(Column::SerialNumberKey),
        AssetSort::Brand => SortKey::Text(Column::BrandKey),
        AssetSort::Model => SortKey::Text(Column::ModelKey),
        AssetSort::Condition => SortKey::Text(Column::ConditionKey),
        AssetSort::Barcode => SortKey::Unindexed(BARCODE_KEY_NAME.to_owned()),
        AssetSort::CapturedAt => SortKey::Unindexed(CAPTURED_AT_KEY_NAME.to_owned()),
        AssetSort::CustomField => match &query.field_key {
            Some(field_key) => SortKey::Unindexed(format_custom_key_name(field_key)),
            None => {
                return Err(ApiError::invalid_field(
                    "fieldKey",
                    "is required when sort is customField",
                ));
            }
        },
        AssetSort::Type => {
            let keys = load_name_keys::<asset_type::Entity>(connection, workspace_id).await?;
            SortKey::Reference(Column::TypeId, keys)
        }
        AssetSort::Inventory => {
            let keys = load_name_keys::<inventory::Entity>(connection, workspace_id).await?;
            SortKey::Reference(Column::InventoryId, keys)
        }
        AssetSort::Location => {
            let mut keys = load_name_keys::<location::Entity>(connection, workspace_id).await?;
            keys.extend(load_name_keys::<folder::Entity>(connection, workspace_id).await?);
            SortKey::Reference(Column::NodeId, keys)
        }
    })
}

async fn load_name_keys<E: EntityTrait>(
    connection: &impl ConnectionTrait,
    workspace_id: Uuid,
) -> ApiResult<Map<String, Value>> {
    let names: Vec<(Uuid, String)> = E::find()
        .select_only()
        .exprs([Expr::col("id"), Expr::col("name")])
        .filter(Expr::col("workspace_id").eq(workspace_id))
        .into_tuple()
        .all(connection)
        .await?;
    let keys = names
        .iter()
        .map(|(id, name)| (id.to_string(), build_text_key(name).into()));
    Ok(keys.collect())
}
