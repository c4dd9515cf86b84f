//! The job kinds and clean-ups that an instance runs.

use std::{collections::HashMap, sync::Arc};

use futures::{FutureExt, future::BoxFuture};
use serde_json::Value;
use tokio::sync::Semaphore;

use super::{Job, JobContext};
use crate::state::AppState;

pub(super) type JobFunction =
    for<'a> fn(&'a Value, &'a JobContext) -> BoxFuture<'a, anyhow::Result<()>>;
type Cleanup = Box<dyn Fn(AppState) -> BoxFuture<'static, anyhow::Result<()>> + Send + Sync>;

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
    pub(super) cleanups: Vec<Cleanup>,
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

    /// Every instance runs `cleanup` periodically, so it must be idempotent.
    pub fn register_cleanup<F>(mut self, cleanup: fn(AppState) -> F) -> Self
    where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        self.cleanups
            .push(Box::new(move |state| cleanup(state).boxed()));
        self
    }

    pub(super) fn list_kinds_with_capacity(&self) -> Vec<String> {
        self.handlers
            .iter()
            .filter(|(_, handler)| handler.permits.available_permits() > 0)
            .map(|(kind, _)| kind.to_string())
            .collect()
    }
}
