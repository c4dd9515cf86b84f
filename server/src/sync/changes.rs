//! Finds the oldest changes across all collections. A limit for each table would skip rows, because
//! all tables share one cursor.

use std::collections::HashSet;

use chrono::{DateTime, Utc};
use sea_orm::{
    Condition, ConnectionTrait, DatabaseTransaction, EntityTrait, ExprTrait, Iterable, Order,
    QueryFilter, QueryOrder, Select,
    sea_query::{Asterisk, Expr, Query, SelectStatement, UnionType},
};

use super::{collections::Collection, dto::SyncQuery};
use crate::{access::Access, error::ApiResult};

/// A page of this many assets is about 300 kB compressed.
const PAGE_CAPACITY: i32 = 2_000;

/// The changes after a cursor that one member may view, in one snapshot.
pub struct Changes<'a> {
    pub snapshot: &'a DatabaseTransaction,
    pub access: &'a Access,
    pub query: &'a SyncQuery,
}

/// The part of the changes that fits on one page.
pub struct PageExtent {
    pub end_timestamp: DateTime<Utc>,
    pub has_more: bool,
    table_names: HashSet<String>,
}

impl Changes<'_> {
    pub async fn find_page_extent(&self) -> ApiResult<PageExtent> {
        // Limiting each branch too lets PostgreSQL merge index scans instead of sorting all rows.
        let statement = limit_to_page(self.build_union(limit_to_page));
        let mut extent = PageExtent {
            end_timestamp: self.access.workspace.last_change_timestamp,
            has_more: false,
            table_names: HashSet::new(),
        };
        let mut total_weight = 0;
        let mut last_timestamp = extent.end_timestamp;
        for row in self.snapshot.query_all(&statement).await? {
            if total_weight >= PAGE_CAPACITY {
                extent.end_timestamp = last_timestamp;
                extent.has_more = true;
                break;
            }
            let (table_name, updated_at, weight): (String, _, i32) = row.try_get_many_by_index()?;
            extent.table_names.insert(table_name);
            last_timestamp = updated_at;
            total_weight += weight;
        }
        Ok(extent)
    }

    /// Counts the changes on all pages.
    pub async fn count_records(&self) -> ApiResult<u64> {
        let statement = Query::select()
            .expr(Expr::col(Asterisk).count())
            .from_subquery(self.build_union(|branch| branch), "changes")
            .take();
        let row = self.snapshot.query_one(&statement).await?;
        let count: i64 = row.map_or(Ok(0), |row| row.try_get_by_index(0))?;
        Ok(count.unsigned_abs())
    }

    /// Returns the page's records of `collection`, whose table `select` reads.
    pub async fn load_records<E: EntityTrait, Dto: From<E::Model>>(
        &self,
        extent: &PageExtent,
        collection: Collection,
        select: Select<E>,
    ) -> ApiResult<Vec<Dto>> {
        if !extent.table_names.contains(collection.get_table_name()) {
            return Ok(Vec::new());
        }
        let records = select
            .filter(self.build_condition(collection))
            .filter(Expr::col("updated_at").lte(extent.end_timestamp))
            .order_by_asc(Expr::col("updated_at"))
            .all(self.snapshot)
            .await?;
        Ok(records.into_iter().map(Dto::from).collect())
    }

    fn build_union(
        &self,
        refine_branch: fn(SelectStatement) -> SelectStatement,
    ) -> SelectStatement {
        let requested = self.query.collections.as_ref();
        Collection::iter()
            .filter(|collection| requested.is_none_or(|requested| requested.contains(collection)))
            .map(|collection| {
                let branch = refine_branch(self.select_change_rows(collection));
                Query::select()
                    .column(Asterisk)
                    .from_subquery(branch, "branch")
                    .take()
            })
            .reduce(|mut union, branch| union.union(UnionType::All, branch).take())
            .unwrap_or_default()
    }

    fn select_change_rows(&self, collection: Collection) -> SelectStatement {
        Query::select()
            .expr_as(
                Expr::Constant(collection.get_table_name().into()),
                "table_name",
            )
            .column("updated_at")
            .expr_as(Expr::cust(collection.get_weight_sql()), "weight")
            .from(collection.get_table_name())
            .cond_where(self.build_condition(collection))
            .take()
    }

    fn build_condition(&self, collection: Collection) -> Condition {
        collection
            .build_condition(self.access, self.query.inventory_id)
            .add_option(
                self.query
                    .since
                    .map(|since| Expr::col("updated_at").gt(since)),
            )
    }
}

/// One row more than a page holds shows whether another page follows.
fn limit_to_page(mut statement: SelectStatement) -> SelectStatement {
    statement
        .order_by("updated_at", Order::Asc)
        .limit(PAGE_CAPACITY as u64 + 1)
        .take()
}
