//! Fixtures that the API tests and the benchmarks share.

pub mod client;
#[path = "../../dev/create_database.rs"]
mod create_database;
pub mod database;
pub mod model;
pub mod pictures;
pub mod process;
pub mod purchases;

use std::time::Duration;

use tokio::time::{Instant, sleep};

/// Only a failing test waits this long.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(Instant::now() < deadline, "timed out waiting until {description}");
        sleep(Duration::from_millis(10)).await;
    }
}
