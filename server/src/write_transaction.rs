//! The transaction in which every synced record is written.
//!
//! It begins by updating the workspace row. That row lock serialises a workspace's writes, so the
//! order of `updated_at` is the order of commits and a sync cursor never skips a record. Do no
//! media or network I/O while it is open, and commit bulk work every [`BATCH_SIZE`] records.

use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use platemark_entity::{SyncedRecord, workspace};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseConnection, DatabaseTransaction,
    DbBackend, DbErr, EntityTrait, ExecResult, ExprTrait, Iterable, QueryFilter, QueryResult, Set,
    Statement, TransactionTrait,
    sea_query::{Expr, OnConflict},
};
use tokio::sync::{Mutex, OwnedMutexGuard};
use uuid::Uuid;

use crate::{
    change_publisher::ChangePublisher,
    database::{LOCK_TIMEOUT, build_statement},
    error::{ApiError, ApiResult},
    problem::ErrorCode,
    workspace_map::WorkspaceMap,
};

pub const BATCH_SIZE: usize = 250;

const LOCK_WORKSPACE_SQL: &str = "
    UPDATE workspaces
    SET last_change_timestamp =
        greatest(clock_timestamp(), last_change_timestamp + interval '1 microsecond')
    WHERE id = $1
    RETURNING *";

/// What the writes of one process share.
#[derive(Default)]
pub struct WriteCoordinator {
    /// Writers queue here before they take a connection, so that one busy workspace cannot occupy
    /// the whole pool.
    workspace_locks: WorkspaceMap<Mutex<()>>,
    publisher: Arc<ChangePublisher>,
}

/// Dropping it without `commit` rolls it back.
pub struct WriteTransaction {
    database: DatabaseConnection,
    transaction: DatabaseTransaction,
    workspace: workspace::Model,
    change_count: i64,
    lock_guard: Option<OwnedMutexGuard<()>>,
    publisher: Arc<ChangePublisher>,
}

impl WriteTransaction {
    pub async fn begin(
        database: &DatabaseConnection,
        coordinator: &WriteCoordinator,
        workspace_id: Uuid,
    ) -> ApiResult<Self> {
        let lock = coordinator
            .workspace_locks
            .get_or_create(workspace_id)
            .lock_owned();
        let Ok(lock_guard) = tokio::time::timeout(LOCK_TIMEOUT, lock).await else {
            let detail = format!("workspace {workspace_id} is busy with other writes");
            return Err(ApiError::new(ErrorCode::ServiceUnavailable, detail));
        };
        let transaction = database.begin().await?;
        let workspace = workspace::Entity::find()
            .from_raw_sql(build_statement(LOCK_WORKSPACE_SQL, [workspace_id.into()]))
            .one(&transaction)
            .await?
            .ok_or_else(|| ApiError::not_found("workspace", workspace_id))?;
        Ok(Self {
            database: database.clone(),
            transaction,
            workspace,
            change_count: 0,
            lock_guard: Some(lock_guard),
            publisher: coordinator.publisher.clone(),
        })
    }

    /// Inserts `workspace` and opens its first write, which no other writer can contend for.
    pub async fn begin_with_new_workspace(
        database: &DatabaseConnection,
        workspace: workspace::Model,
    ) -> ApiResult<Self> {
        let transaction = database.begin().await?;
        let workspace = workspace::ActiveModel::from(workspace)
            .insert(&transaction)
            .await?;
        Ok(Self {
            database: database.clone(),
            transaction,
            workspace,
            change_count: 0,
            lock_guard: None,
            publisher: Arc::default(),
        })
    }

    pub fn workspace(&self) -> &workspace::Model {
        &self.workspace
    }

    /// The time at which the transaction took the workspace lock.
    pub fn timestamp(&self) -> DateTime<Utc> {
        self.workspace.last_change_timestamp
    }

    /// Inserts or updates `record` with its next version and its own `updated_at`. It must have
    /// the stored version, or version 0 if it is new.
    pub async fn save_record<R: SyncedRecord>(&mut self, record: R) -> ApiResult<R> {
        let mut records = [record];
        self.save_records(&mut records).await?;
        let [record] = records;
        Ok(record)
    }

    /// `save_record` for records with distinct ids, in one statement for each batch.
    pub async fn save_records<R: SyncedRecord>(&mut self, records: &mut [R]) -> ApiResult<()> {
        for record in records.iter_mut() {
            record.increment_version(self.allocate_timestamp());
        }
        for batch in records.chunks(BATCH_SIZE) {
            // The writer may not be able to view the row that has a new record's id. The version
            // condition keeps that row from being overwritten.
            let stored_version = Expr::col((R::Entity::default(), "version"));
            let on_conflict = OnConflict::column("id")
                .update_columns(<R::Entity as EntityTrait>::Column::iter())
                .action_and_where(Expr::col(("excluded", "version")).eq(stored_version.add(1)))
                .to_owned();
            let rows: Vec<R::ActiveModel> = batch.iter().cloned().map(Into::into).collect();
            let row_count = R::Entity::insert_many(rows)
                .on_conflict(on_conflict)
                .exec_without_returning(&self.transaction)
                .await?;
            if row_count != batch.len() as u64 {
                let detail = format!("no accessible {} has the given id and version", R::NAME);
                return Err(ApiError::new(ErrorCode::NotFound, detail));
            }
        }
        Ok(())
    }

    /// Stores the columns that are set in `changes`. The balance changes only through `credits`.
    pub async fn update_workspace(&mut self, mut changes: workspace::ActiveModel) -> ApiResult<()> {
        changes.id = Set(self.workspace.id);
        changes.version = Set(self.workspace.version + 1);
        changes.updated_at = Set(self.allocate_timestamp());
        self.workspace = changes.update(&self.transaction).await?;
        Ok(())
    }

    /// Returns a change timestamp that no other record of the workspace has.
    pub fn allocate_timestamp(&mut self) -> DateTime<Utc> {
        self.change_count += 1;
        self.get_last_allocated_timestamp()
    }

    fn get_last_allocated_timestamp(&self) -> DateTime<Utc> {
        self.timestamp() + TimeDelta::microseconds(self.change_count - 1)
    }

    pub async fn commit(self) -> ApiResult<()> {
        if self.change_count > 1 {
            workspace::Entity::update_many()
                .col_expr(
                    workspace::Column::LastChangeTimestamp,
                    Expr::value(self.get_last_allocated_timestamp()),
                )
                .filter(workspace::Column::Id.eq(self.workspace.id))
                .exec(&self.transaction)
                .await?;
        }
        // A client that disconnects cancels its handler, which must not cancel the notification.
        tokio::spawn(self.commit_and_notify())
            .await
            .map_err(anyhow::Error::from)?
    }

    /// NOTIFY inside the transaction would hold a database-wide lock until the commit is on disk,
    /// which serialises the commits of all workspaces.
    async fn commit_and_notify(self) -> ApiResult<()> {
        self.transaction.commit().await?;
        drop(self.lock_guard);
        if self.change_count > 0
            && let Err(error) = self
                .publisher
                .publish_change(&self.database, self.workspace.id)
                .await
        {
            tracing::warn!(%error, "cannot send the change notification");
        }
        Ok(())
    }
}

#[async_trait]
impl ConnectionTrait for WriteTransaction {
    fn get_database_backend(&self) -> DbBackend {
        self.transaction.get_database_backend()
    }

    async fn execute_raw(&self, statement: Statement) -> Result<ExecResult, DbErr> {
        self.transaction.execute_raw(statement).await
    }

    async fn execute_unprepared(&self, sql: &str) -> Result<ExecResult, DbErr> {
        self.transaction.execute_unprepared(sql).await
    }

    async fn query_one_raw(&self, statement: Statement) -> Result<Option<QueryResult>, DbErr> {
        self.transaction.query_one_raw(statement).await
    }

    async fn query_all_raw(&self, statement: Statement) -> Result<Vec<QueryResult>, DbErr> {
        self.transaction.query_all_raw(statement).await
    }
}
