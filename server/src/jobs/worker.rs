//! Claims jobs and runs each one on its own task.

use std::{panic::AssertUnwindSafe, time::Duration};

use anyhow::anyhow;
use futures::FutureExt;
use platemark_entity::job;
use tokio::task::JoinSet;

use super::{
    JobContext,
    queue::{LEASE_DURATION, claim_job},
    registry::{JobFunction, JobHandler, JobRegistry},
};
use crate::state::AppState;

/// Polling finds retries and expired leases, which no notification announces.
const POLL_INTERVAL: Duration = Duration::from_secs(2);
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(5);
const MAX_RETRY_DELAY: Duration = Duration::from_hours(1);
const MAX_RECORD_FAILURE_RETRY_COUNT: i32 = 5;

/// Runs jobs until shutdown, and then returns the unfinished ones to the queue.
pub async fn run_worker(state: &AppState, registry: &JobRegistry) {
    let mut tasks = JoinSet::new();
    while !state.shutdown.is_cancelled() {
        if let Err(error) = start_available_jobs(state, registry, &mut tasks).await {
            tracing::warn!("cannot claim a job: {error:#}");
        }
        tokio::select! {
            () = state.shutdown.cancelled() => {}
            () = state.notifications.job_enqueued.notified() => {}
            Some(_) = tasks.join_next() => {}
            () = tokio::time::sleep(POLL_INTERVAL) => {}
        }
    }
    tasks.join_all().await;
}

async fn start_available_jobs(
    state: &AppState,
    registry: &JobRegistry,
    tasks: &mut JoinSet<()>,
) -> anyhow::Result<()> {
    while !state.shutdown.is_cancelled()
        && let Some((job, lease)) =
            claim_job(&state.database, registry.list_kinds_with_capacity()).await?
    {
        let handler = registry.handlers[job.kind.as_str()].clone();
        let permit = handler.permits.clone().try_acquire_owned()?;
        let context = JobContext {
            state: state.clone(),
            workspace_id: job.workspace_id,
            lease,
        };
        tasks.spawn(async move {
            run_under_lease(&handler, &job, &context).await;
            drop(permit);
        });
    }
    Ok(())
}

#[tracing::instrument(name = "job", skip_all, fields(kind = job.kind, id = %job.id, attempt = job.attempt_count))]
async fn run_under_lease(handler: &JobHandler, job: &job::Model, context: &JobContext) {
    let JobContext { state, lease, .. } = context;
    let result = tokio::select! {
        result = attempt_job(handler, job, context) => result,
        () = renew_lease_until_lost(context) => Err(anyhow!("another worker has claimed the job")),
        () = state.shutdown.cancelled() => lease.release(&state.database).await.map_err(Into::into),
    };
    if let Err(error) = result {
        tracing::error!("{error:#}");
    }
}

/// After an error the job keeps its row, and is claimed again when the lease expires.
async fn attempt_job(
    handler: &JobHandler,
    job: &job::Model,
    context: &JobContext,
) -> anyhow::Result<()> {
    let JobContext { state, lease, .. } = context;
    // Negative when the process stopped during the last attempt, or when `record_failure` failed.
    let remaining_attempt_count = handler.max_attempt_count - job.attempt_count;
    if remaining_attempt_count >= 0 {
        match call_job_function(handler.run, job, context).await {
            Ok(()) => return Ok(lease.remove_job(&state.database).await?),
            Err(error) => tracing::warn!("the attempt failed: {error:#}"),
        }
    }
    if remaining_attempt_count > 0 {
        let delay = get_retry_delay(job.attempt_count);
        return Ok(lease.schedule_retry(&state.database, delay).await?);
    }
    tracing::error!("the job has no attempt left");
    if remaining_attempt_count >= -MAX_RECORD_FAILURE_RETRY_COUNT {
        call_job_function(handler.record_failure, job, context).await?;
    }
    Ok(lease.remove_job(&state.database).await?)
}

async fn call_job_function(
    function: JobFunction,
    job: &job::Model,
    context: &JobContext,
) -> anyhow::Result<()> {
    AssertUnwindSafe(function(&job.payload, context))
        .catch_unwind()
        .await
        .unwrap_or_else(|_| Err(anyhow!("the job panicked")))
}

async fn renew_lease_until_lost(context: &JobContext) {
    loop {
        tokio::time::sleep(LEASE_DURATION / 3).await;
        match context.lease.renew(&context.state.database).await {
            Ok(true) => {}
            Ok(false) => return,
            Err(error) => tracing::warn!(%error, "cannot renew the lease"),
        }
    }
}

fn get_retry_delay(attempt_count: i32) -> Duration {
    let factor = 2_u32.saturating_pow(attempt_count.unsigned_abs().saturating_sub(1));
    FIRST_RETRY_DELAY
        .saturating_mul(factor)
        .min(MAX_RETRY_DELAY)
}
