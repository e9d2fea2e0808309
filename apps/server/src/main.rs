//! The production entry point.

use std::process::ExitCode;
use std::sync::Arc;

use clap::Parser;
use mimalloc::MiMalloc;
use scribloop_server::config::Config;
use scribloop_server::mail::create_smtp_mailer;
use scribloop_server::process::{listen_for_shutdown, prepare_process, report_exit};
use scribloop_server::server::Server;
use scribloop_server::state::Services;
use scribloop_server::stores::StoreVerifier;

/// glibc returns pixel buffers to the kernel when they are freed, so every edit would page-fault on them again.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    prepare_process();
    report_exit(run_server(Config::parse()).await)
}

async fn run_server(config: Config) -> anyhow::Result<()> {
    let services = Services {
        receipt_verifier: Arc::new(StoreVerifier::new(&config.stores)?),
        mailer: create_smtp_mailer(&config.mail)?,
    };
    let server = Server::bind(config, services).await?;
    server.serve_until(listen_for_shutdown()?).await
}
