//! The job kinds and periodic tasks that an instance runs.

use std::{collections::HashMap, sync::Arc, time::Duration};

use futures::{FutureExt, future::BoxFuture};
use serde_json::Value;
use tokio::sync::Semaphore;

use super::{Job, JobContext};
use crate::state::AppState;

pub(super) type JobFunction =
    for<'a> fn(&'a Value, &'a JobContext) -> BoxFuture<'a, anyhow::Result<()>>;
type TaskFunction = Box<dyn Fn(AppState) -> BoxFuture<'static, anyhow::Result<()>> + Send + Sync>;

const CLEANUP_INTERVAL: Duration = Duration::from_mins(15);

pub(super) struct PeriodicTask {
    pub run: TaskFunction,
    /// The pause before each run.
    pub interval: Duration,
}

/// A [`Job`] implementation with its type erased.
#[derive(Clone)]
pub(super) struct JobHandler {
    pub run: JobFunction,
    pub record_failure: JobFunction,
    pub max_attempt_count: i32,
    pub permits: Arc<Semaphore>,
}

#[derive(Default)]
pub struct JobRegistry {
    pub(super) handlers: HashMap<&'static str, JobHandler>,
    pub(super) periodic_tasks: Vec<PeriodicTask>,
}

impl JobRegistry {
    pub fn register_job<J: Job>(mut self) -> Self {
        let handler = JobHandler {
            run: |payload, context| {
                async move { J::deserialize(payload)?.run(context).await }.boxed()
            },
            record_failure: |payload, context| {
                async move { J::deserialize(payload)?.record_failure(context).await }.boxed()
            },
            max_attempt_count: J::MAX_ATTEMPT_COUNT,
            permits: Arc::new(Semaphore::new(J::CONCURRENCY)),
        };
        self.handlers.insert(J::KIND, handler);
        self
    }

    /// Every instance runs `task`, so it must be idempotent.
    pub fn register_periodic_task<F>(mut self, task: fn(AppState) -> F, interval: Duration) -> Self
    where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        let run = Box::new(move |state| task(state).boxed());
        self.periodic_tasks.push(PeriodicTask { run, interval });
        self
    }

    /// `register_periodic_task` with `CLEANUP_INTERVAL`.
    pub fn register_cleanup<F>(self, cleanup: fn(AppState) -> F) -> Self
    where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        self.register_periodic_task(cleanup, CLEANUP_INTERVAL)
    }

    pub(super) fn list_kinds_with_capacity(&self) -> Vec<String> {
        self.handlers
            .iter()
            .filter(|(_, handler)| handler.permits.available_permits() > 0)
            .map(|(kind, _)| kind.to_string())
            .collect()
    }
}
