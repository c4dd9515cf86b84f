//! Reads a query's rows in batches, for a blocking thread.

use std::{marker::PhantomData, sync::Arc, vec};

use sea_orm::{
    ConnectionTrait, DatabaseTransaction, DbErr, FromQueryResult, QueryResult, Statement,
};
use tokio::{runtime::Handle, task::JoinHandle};
use uuid::Uuid;

use crate::database::build_statement;

const FETCH_ROW_COUNT: usize = 1_000;

/// Fetches the next batch while the caller works through the current one. It uses a PostgreSQL
/// cursor because, unlike a stream, that leaves the transaction free for other queries.
pub struct RowCursor<Row> {
    transaction: Arc<DatabaseTransaction>,
    name: String,
    /// Rows are decoded on the caller's thread, which has a lower priority than tokio's.
    batch: vec::IntoIter<QueryResult>,
    next_batch: Option<JoinHandle<Result<Vec<QueryResult>, DbErr>>>,
    row_type: PhantomData<Row>,
}

impl<Row: FromQueryResult> RowCursor<Row> {
    pub fn open(
        transaction: &Arc<DatabaseTransaction>,
        mut query: Statement,
    ) -> Result<Self, DbErr> {
        let name = format!("rows_{}", Uuid::new_v4().simple());
        query.sql = format!("DECLARE {name} NO SCROLL CURSOR FOR {}", query.sql);
        Handle::current().block_on(transaction.execute_raw(query))?;
        let mut cursor = Self {
            transaction: Arc::clone(transaction),
            name,
            batch: vec::IntoIter::default(),
            next_batch: None,
            row_type: PhantomData,
        };
        cursor.start_fetch();
        Ok(cursor)
    }

    fn start_fetch(&mut self) {
        let transaction = Arc::clone(&self.transaction);
        let statement = build_statement(format!("FETCH {FETCH_ROW_COUNT} FROM {}", self.name), []);
        let fetch = async move { transaction.query_all_raw(statement).await };
        self.next_batch = Some(tokio::spawn(fetch));
    }

    fn read_row(&mut self) -> anyhow::Result<Option<Row>> {
        if self.batch.as_slice().is_empty()
            && let Some(next_batch) = self.next_batch.take()
        {
            self.batch = Handle::current().block_on(next_batch)??.into_iter();
            if self.batch.len() == FETCH_ROW_COUNT {
                self.start_fetch();
            }
        }
        let row = self.batch.next();
        Ok(row
            .map(|row| Row::from_query_result(&row, ""))
            .transpose()?)
    }
}

impl<Row: FromQueryResult> Iterator for RowCursor<Row> {
    type Item = anyhow::Result<Row>;

    fn next(&mut self) -> Option<Self::Item> {
        self.read_row().transpose()
    }
}
