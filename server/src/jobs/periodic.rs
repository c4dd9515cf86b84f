//! Runs the registered periodic tasks.

use super::{JobRegistry, registry::PeriodicTask};
use crate::state::AppState;

/// Never returns.
pub async fn run_tasks_periodically(state: &AppState, registry: &JobRegistry) {
    let tasks = registry.periodic_tasks.iter();
    let loops: Vec<_> = tasks.map(|task| repeat_task(state, task)).collect();
    futures::future::join_all(loops).await;
}

pub async fn run_tasks_once(state: &AppState, registry: &JobRegistry) {
    for task in &registry.periodic_tasks {
        run_task(state, task).await;
    }
}

async fn repeat_task(state: &AppState, task: &PeriodicTask) {
    loop {
        tokio::time::sleep(task.interval).await;
        run_task(state, task).await;
    }
}

async fn run_task(state: &AppState, task: &PeriodicTask) {
    if let Err(error) = (task.run)(state.clone()).await {
        tracing::warn!("a periodic task failed: {error:#}");
    }
}
