//! The development entry point: `cargo run --example dev_server`.
//!
//! It needs no environment, creates its database, accepts any receipt and allows requests from any browser origin.

mod create_database;
mod fakes;

use std::process::ExitCode;
use std::sync::Arc;

use clap::{Arg, CommandFactory, FromArgMatches};
use scribloop_server::config::Config;
use scribloop_server::process::{listen_for_shutdown, prepare_process, report_exit};
use scribloop_server::server::Server;
use scribloop_server::state::Services;
use tower_http::cors::CorsLayer;

use crate::create_database::create_database_if_missing;
use crate::fakes::{ConsoleMailer, FakeReceiptVerifier};

const UNLIMITED: &str = "1000000000";

const DEFAULTS: [(&str, &str); 9] = [
    ("DATABASE_URL", "postgres://localhost/scribloop_dev"),
    ("IMAGE_MODEL_URL", "http://127.0.0.1:8788/v1"),
    ("IMAGE_MODEL_NAME", "stand-in"),
    ("IMAGE_MODEL_PROVIDER_NAME", "Local Test Model"),
    ("MAX_REQUESTS_PER_INSTANCE", UNLIMITED),
    ("MAX_REQUESTS_PER_INSTALL", UNLIMITED),
    ("MAX_HOURLY_REFUNDS_PER_INSTALL", UNLIMITED),
    ("MAX_DAILY_INSTALLS_PER_ADDRESS", UNLIMITED),
    ("MAX_DAILY_FREE_CREDITS", UNLIMITED),
];

#[tokio::main]
async fn main() -> ExitCode {
    prepare_process();
    report_exit(run_server().await)
}

async fn run_server() -> anyhow::Result<()> {
    let config = Config::from_arg_matches(&Config::command().mut_args(apply_default).get_matches())?;
    create_database_if_missing(&config.database_url).await?;
    let services = Services {
        receipt_verifier: Arc::new(FakeReceiptVerifier),
        mailer: Arc::new(ConsoleMailer),
    };
    Server::bind(config, services)
        .await?
        .map_router(|router| router.layer(CorsLayer::permissive()))
        .serve_until(listen_for_shutdown()?)
        .await
}

fn apply_default(argument: Arg) -> Arg {
    match DEFAULTS
        .iter()
        .find(|(name, _)| argument.get_env() == Some(name.as_ref()))
    {
        Some((_, value)) => argument.required(false).default_value(value),
        None => argument,
    }
}
