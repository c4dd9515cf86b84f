//! Background jobs: rows in PostgreSQL that tokio tasks claim under a lease.

mod cleanup;
mod periodic;
mod queue;
mod registry;
mod worker;

use async_trait::async_trait;
use serde::{Serialize, de::DeserializeOwned};
use uuid::Uuid;

use self::queue::Lease;
pub use self::{
    cleanup::remove_expired_rows,
    periodic::{run_tasks_once, run_tasks_periodically},
    queue::{enqueue_delayed_job, enqueue_job},
    registry::JobRegistry,
    worker::run_worker,
};
use crate::{state::AppState, write_transaction::WriteTransaction};

/// The payload of a job, which is stored as JSON.
///
/// A job runs at least once. It runs again when its process stops, even after its last commit, so
/// `run` first checks whether its work is already done.
#[async_trait]
pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    /// Identifies the job's stored rows, so it never changes.
    const KIND: &'static str;
    /// The number of jobs of this kind that one instance runs at once.
    const CONCURRENCY: usize = 1;
    const MAX_ATTEMPT_COUNT: i32 = 3;

    /// An error or a panic schedules a retry. The lease is renewed while this future is pending,
    /// so it must not block its thread. It is dropped on shutdown and when the lease is lost.
    async fn run(&self, context: &JobContext) -> anyhow::Result<()>;

    /// Called after the last attempt has failed, to make the failure visible to the user.
    async fn record_failure(&self, _context: &JobContext) -> anyhow::Result<()> {
        Ok(())
    }
}

pub struct JobContext {
    pub state: AppState,
    pub workspace_id: Uuid,
    lease: Lease,
}

impl JobContext {
    /// Opens a write in the job's workspace. It fails if another worker has claimed the job, and no
    /// other worker can claim the job until it ends.
    pub async fn begin_write(&self) -> anyhow::Result<WriteTransaction> {
        let transaction = self.state.begin_write(self.workspace_id).await?;
        self.lease.lock(&transaction).await?;
        Ok(transaction)
    }
}
