//! Database creation, for development and tests. In production the operator creates the database.

use anyhow::anyhow;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

pub async fn create_database_if_missing(database_url: &str) -> anyhow::Result<()> {
    if check_database_exists(database_url).await? {
        return Ok(());
    }
    match Postgres::create_database(database_url).await {
        // Creation also fails when another process has just created the database.
        Err(error) if !check_database_exists(database_url).await? => {
            Err(anyhow!("cannot create the database at DATABASE_URL: {error}"))
        }
        _ => Ok(()),
    }
}

async fn check_database_exists(database_url: &str) -> anyhow::Result<bool> {
    Postgres::database_exists(database_url)
        .await
        .map_err(|error| anyhow!("cannot connect to PostgreSQL; start it or set DATABASE_URL ({error})"))
}
