//! Runs the HTTP server and the background tasks of one instance.

use std::{io::IsTerminal, net::IpAddr, process::ExitCode, time::Duration};

use anyhow::Context;
use axum::{Router, serve::ListenerExt};
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

use crate::{
    build_job_registry,
    jobs::{run_tasks_periodically, run_worker},
    state::AppState,
};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
const DEFAULT_LOG_FILTER: &str = "warn,platemark=info";

pub async fn bind_listener(host: IpAddr, port: u16) -> anyhow::Result<TcpListener> {
    TcpListener::bind((host, port))
        .await
        .with_context(|| format!("cannot listen on API_HOST {host}, API_PORT {port}"))
}

/// Serves until `state.shutdown` is cancelled, and then lets open requests finish.
pub async fn run_server(
    state: AppState,
    router: Router,
    listener: TcpListener,
) -> anyhow::Result<()> {
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let registry = build_job_registry();
    let http_server = axum::serve(listener, router)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
    let requests_and_jobs =
        futures::future::join(http_server.into_future(), run_worker(&state, &registry));
    let shutdown_deadline = async {
        state.shutdown.cancelled().await;
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        (result, ()) = requests_and_jobs => result?,
        () = state.notifications.run_listener(&state.database) => {}
        () = run_tasks_periodically(&state, &registry) => {}
        () = shutdown_deadline => tracing::warn!("requests were still open after {SHUTDOWN_TIMEOUT:?}"),
    }
    Ok(())
}

/// Logs to standard error at the levels in `RUST_LOG`.
pub fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();
}

/// Prints a failure with its causes as one line.
pub fn report_exit(result: anyhow::Result<()>) -> ExitCode {
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

/// Cancels `shutdown` on SIGINT or SIGTERM.
pub fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    #[cfg(unix)]
    let mut terminate = tokio::signal::unix::signal(tokio::signal::unix::SignalKind::terminate())?;
    #[cfg(windows)]
    let mut terminate = tokio::signal::windows::ctrl_close()?;
    tokio::spawn(async move {
        tokio::select! {
            _ = tokio::signal::ctrl_c() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        shutdown.cancel();
    });
    Ok(())
}
