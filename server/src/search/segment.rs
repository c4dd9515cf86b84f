//! A part of a sort order that one query reads, and the SQL for it.

use chrono::{DateTime, Utc};
use platemark_entity::search_entry::{self, Column};
use sea_orm::{
    Condition, ConnectionTrait, ExprTrait, JoinType, Order,
    sea_query::{Asterisk, Expr, Query, SelectStatement, UnionType, extension::postgres::PgFunc},
};
use uuid::Uuid;

use super::{
    cursor::{Cursor, build_cursor_error},
    entries::format_custom_key_name,
    groups::Groups,
    sort_keys::BLANK_KEY,
};
use crate::error::ApiResult;

const KEY_ALIAS: &str = "sort_key";
const GROUP_ID_ALIAS: &str = "group_id";
const GROUP_RANK_ALIAS: &str = "group_rank";

/// The conditions of the two partial indexes that serve a search in name order.
const SHORT_TEXT_SQL: &str = "octet_length(search_text) <= 2000";
const LONG_TEXT_SQL: &str = "octet_length(search_text) > 2000";

#[derive(Clone)]
pub enum SortKey {
    Timestamp(Column),
    Text(Column),
    /// Holds the field's key. No index serves this order.
    CustomField(String),
}

/// Orders its entries by group, if it has groups, then by `key`, and then by `asset_id`.
#[derive(Clone)]
pub struct Segment {
    pub key: SortKey,
    pub order: Order,
    condition: Condition,
    groups: Option<Groups>,
}

impl Segment {
    pub fn new(key: SortKey, order: Order) -> Self {
        Self {
            key,
            order,
            condition: Condition::all(),
            groups: None,
        }
    }

    pub fn narrow(&self, condition: Expr) -> Self {
        Self {
            condition: self.condition.clone().add(condition),
            ..self.clone()
        }
    }

    pub fn group_by(&self, groups: Groups) -> Self {
        Self {
            groups: Some(groups),
            ..self.clone()
        }
    }

    /// Keeps the entries whose key and id follow those of `cursor`.
    pub fn start_after(self, cursor: Option<&Cursor>) -> ApiResult<Self> {
        let Some(cursor) = cursor else {
            return Ok(self);
        };
        let cursor_key = match self.key {
            SortKey::Timestamp(_) => Expr::value(
                DateTime::parse_from_rfc3339(&cursor.key_text).map_err(|_| build_cursor_error())?,
            ),
            _ => Expr::value(&cursor.key_text),
        };
        let position = Expr::tuple([self.build_key(), Expr::col(Column::AssetId)]);
        let cursor_position = Expr::tuple([cursor_key, Expr::value(cursor.asset_id)]);
        Ok(self.narrow(match self.order {
            Order::Desc => position.lt(cursor_position),
            _ => position.gt(cursor_position),
        }))
    }

    pub fn has_index(&self) -> bool {
        !matches!(self.key, SortKey::CustomField(_))
    }

    pub fn has_search_text_in_index(&self) -> bool {
        matches!(self.key, SortKey::Text(Column::NameKey))
    }

    /// Selects entries that meet `condition`, among them the first `entry_count`. PostgreSQL
    /// chooses between the trigram index and a scan of the index that holds the search text.
    pub fn select_text_matches(&self, condition: Condition, entry_count: u64) -> SelectStatement {
        let select_part = |size_sql: &'static str| {
            let entries = self.select_entries(condition.clone().add(Expr::cust(size_sql)));
            Query::select()
                .columns(["asset_id", KEY_ALIAS])
                .from_subquery(
                    self.sort_entries(entries, entry_count),
                    search_entry::Entity,
                )
                .take()
        };
        select_part(SHORT_TEXT_SQL)
            .union(UnionType::All, select_part(LONG_TEXT_SQL))
            .take()
    }

    /// Selects the first `entry_count` entries within `scope` along an index.
    pub fn select_leading_entries(&self, scope: Condition, entry_count: u64) -> SelectStatement {
        let mut entries = self.select_entries(scope);
        let Some(groups) = &self.groups else {
            return self.sort_entries(entries, entry_count);
        };
        // Unlike `=`, `= ANY` leaves the column in the order, which only the column's own index
        // can then serve. Along another index, an empty group would cost a scan of the whole scope.
        let group_ids = PgFunc::any(Expr::cust(format!("ARRAY[{GROUP_ID_ALIAS}]")));
        entries
            .and_where(Expr::col(groups.column).eq(group_ids))
            .order_by(groups.column, self.order.clone());
        let group_entries = self.sort_by_key(entries, entry_count);
        let entries = select_groups(groups)
            .join_lateral(
                JoinType::InnerJoin,
                group_entries,
                search_entry::Entity,
                Expr::Constant(true.into()),
            )
            .take();
        self.sort_entries(entries, entry_count)
    }

    /// Selects every entry that meets `condition`, in no order.
    pub fn select_all_entries(&self, condition: Condition) -> SelectStatement {
        // `OFFSET 0` makes PostgreSQL plan the subquery on its own, without regard to the order.
        let entries = self.select_entries(condition).offset(0).take();
        let Some(groups) = &self.groups else {
            return entries;
        };
        let is_in_group = Expr::col(groups.column).equals(GROUP_ID_ALIAS);
        select_groups(groups)
            .join_subquery(
                JoinType::InnerJoin,
                entries,
                search_entry::Entity,
                is_in_group,
            )
            .take()
    }

    /// Returns the first `row_count` of `entries` that meet `condition`.
    pub async fn read_cursors(
        &self,
        connection: &impl ConnectionTrait,
        entries: SelectStatement,
        condition: Condition,
        row_count: u64,
    ) -> ApiResult<Vec<Cursor>> {
        let group_id = match self.groups {
            Some(_) => Expr::col(GROUP_ID_ALIAS),
            None => Expr::value(None::<Uuid>),
        };
        let select = Query::select()
            .columns(["asset_id", KEY_ALIAS])
            .expr_as(group_id, GROUP_ID_ALIAS)
            .from_subquery(entries, search_entry::Entity)
            .cond_where(condition)
            .take();
        let select = self.sort_entries(select, row_count);
        let mut cursors = Vec::new();
        for row in connection.query_all(&select).await? {
            let key_text = match self.key {
                SortKey::Timestamp(_) => {
                    row.try_get_by::<DateTime<Utc>, _>(KEY_ALIAS)?.to_rfc3339()
                }
                _ => row.try_get_by(KEY_ALIAS)?,
            };
            cursors.push(Cursor {
                asset_id: row.try_get_by("asset_id")?,
                group_id: row.try_get_by(GROUP_ID_ALIAS)?,
                key_text,
            });
        }
        Ok(cursors)
    }

    fn select_entries(&self, condition: Condition) -> SelectStatement {
        Query::select()
            .column(Asterisk)
            .expr_as(self.build_key(), KEY_ALIAS)
            .from(search_entry::Entity)
            .cond_where(condition)
            .cond_where(self.condition.clone())
            .take()
    }

    fn sort_entries(&self, mut entries: SelectStatement, entry_count: u64) -> SelectStatement {
        if self.groups.is_some() {
            entries.order_by(GROUP_RANK_ALIAS, Order::Asc);
        }
        self.sort_by_key(entries, entry_count)
    }

    fn sort_by_key(&self, mut entries: SelectStatement, entry_count: u64) -> SelectStatement {
        entries
            .order_by(KEY_ALIAS, self.order.clone())
            .order_by(Column::AssetId, self.order.clone())
            .limit(entry_count)
            .take()
    }

    fn build_key(&self) -> Expr {
        let field_key = match &self.key {
            SortKey::Timestamp(column) | SortKey::Text(column) => return Expr::col(*column),
            SortKey::CustomField(field_key) => field_key,
        };
        // Assets without a value come last in both directions.
        let missing_key = match self.order {
            Order::Desc => "",
            _ => BLANK_KEY,
        };
        Expr::cust_with_values(
            r#"coalesce(unindexed_keys ->> $1, $2) COLLATE "C""#,
            [&format_custom_key_name(field_key), missing_key],
        )
    }
}

/// PostgreSQL knows that these rows ascend by rank, so it stops at the group that fills the page.
fn select_groups(groups: &Groups) -> SelectStatement {
    let ids = Expr::value(groups.ids.clone());
    let ranked_ids = Query::select()
        .expr_as(
            Expr::cust_with_expr("unnest($1)", ids.clone()),
            GROUP_ID_ALIAS,
        )
        .expr_as(
            Expr::cust_with_expr("generate_subscripts($1, 1)", ids),
            GROUP_RANK_ALIAS,
        )
        .order_by(GROUP_RANK_ALIAS, Order::Asc)
        .take();
    Query::select()
        .column(Asterisk)
        .from_subquery(ranked_ids, "groups")
        .take()
}
