//! Runs the CPU work of jobs on threads that yield the cores to requests.

use std::{panic::resume_unwind, thread};

use anyhow::Error;
use thread_priority::{ThreadPriority, set_current_thread_priority};
use tokio::{runtime::Handle, task::JoinHandle};

/// On a scale from 0 to 99; a nice value of 15 on Linux. At 0, an analysis on a saturated machine
/// would get too little time to finish before its timeout.
const PRIORITY: u8 = 10;

/// `tokio::task::spawn_blocking` at a low scheduling priority.
pub fn spawn_at_low_priority<T: Send + 'static>(
    work: impl FnOnce() -> T + Send + 'static,
) -> JoinHandle<T> {
    tokio::task::spawn_blocking(|| run_at_low_priority(work))
}

/// Blocks until `work` has run at a low scheduling priority. The threads that `work` starts
/// inherit that priority.
pub fn run_at_low_priority<T: Send>(work: impl FnOnce() -> T + Send) -> T {
    let runtime = Handle::try_current();
    // A thread cannot raise its priority again, so one of tokio's pool must not lower it.
    let result = thread::scope(|scope| {
        let thread = scope.spawn(|| {
            let _runtime_guard = runtime.as_ref().map(Handle::enter);
            if let Err(error) = lower_thread_priority() {
                tracing::warn!(%error, "cannot lower the priority of a job's thread");
            }
            work()
        });
        thread.join()
    });
    result.unwrap_or_else(|panic| resume_unwind(panic))
}

fn lower_thread_priority() -> anyhow::Result<()> {
    let priority = ThreadPriority::Crossplatform(PRIORITY.try_into().map_err(Error::msg)?);
    Ok(set_current_thread_priority(priority)?)
}
