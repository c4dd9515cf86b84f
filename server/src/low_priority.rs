//! Runs the CPU work of jobs on threads that yield the cores to requests.

use std::{panic::resume_unwind, thread};

use thread_priority::{ThreadPriority, set_current_thread_priority};
use tokio::{runtime::Handle, task::JoinHandle};

/// `tokio::task::spawn_blocking` at the lowest scheduling priority.
pub fn spawn_at_low_priority<T: Send + 'static>(
    work: impl FnOnce() -> T + Send + 'static,
) -> JoinHandle<T> {
    tokio::task::spawn_blocking(|| run_at_low_priority(work))
}

/// Blocks until `work` has run at the lowest scheduling priority. The threads that `work` starts
/// inherit that priority.
pub fn run_at_low_priority<T: Send>(work: impl FnOnce() -> T + Send) -> T {
    let runtime = Handle::try_current();
    // A thread cannot raise its priority again, so one of tokio's pool must not lower it.
    let result = thread::scope(|scope| {
        let thread = scope.spawn(|| {
            let _runtime_guard = runtime.as_ref().map(Handle::enter);
            if let Err(error) = set_current_thread_priority(ThreadPriority::Min) {
                tracing::warn!(%error, "cannot lower the priority of a job's thread");
            }
            work()
        });
        thread.join()
    });
    result.unwrap_or_else(|panic| resume_unwind(panic))
}
