//! Process setup that every entry point shares: logging, resource limits, signals and the exit code.

use std::io::{IsTerminal, stdout};
use std::process::ExitCode;

use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

/// Starts logging and raises the open file limit.
pub fn prepare_process() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,scribloop_server=info".into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(stdout().is_terminal())
        .init();

    // An edit holds about 9 file descriptors, so the usual soft limit of 1,024 would be reached at 110 edits.
    if let Err(error) = rlimit::increase_nofile_limit(u64::MAX) {
        tracing::warn!(%error, "cannot raise the open file limit");
    }
}

/// Prints an entry point's error as one line, with no backtrace.
pub fn report_exit(result: anyhow::Result<()>) -> ExitCode {
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

/// Installs the signal handlers and returns a future that completes on SIGINT or SIGTERM.
pub fn listen_for_shutdown() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}
