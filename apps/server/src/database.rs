//! The connection pool and migrations.

use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, Executor, PgConnection, PgPool};
use tokio::time::timeout;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);

/// A connection that was used more recently than this is handed out with no ping, which saves a round trip.
const PING_AFTER_IDLE: Duration = Duration::from_millis(100);

/// Applies pending migrations and returns a pool.
pub async fn open_database(database_url: &str, pool_size: u32) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = database_url
        .parse()
        .map_err(|error| anyhow!("DATABASE_URL is invalid: {error}"))?;

    // A pool retries a refused connection and then reports only a timeout. A single connection reports the cause.
    let mut connection = timeout(CONNECT_TIMEOUT, PgConnection::connect_with(&options))
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?
        .map_err(|error| anyhow!("cannot connect to PostgreSQL at DATABASE_URL: {error}"))?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .map_err(|error| anyhow!("cannot migrate the database at DATABASE_URL: {error}"))?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(CONNECT_TIMEOUT)
        .after_connect(|connection, _metadata| {
            // Releases the row locks of an instance that lost its network in the middle of a transaction.
            Box::pin(async move {
                connection
                    .execute("SET idle_in_transaction_session_timeout = '30s'")
                    .await?;
                Ok(())
            })
        })
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options))
}
