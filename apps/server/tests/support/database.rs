//! A migrated PostgreSQL schema that is dropped after use.

use reqwest::Url;
use scribloop_server::database::open_database;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use tokio::sync::{Semaphore, SemaphorePermit};
use uuid::Uuid;

use super::create_database::create_database_if_missing;

pub const POOL_SIZE: u32 = 4;
/// Keeps a machine with many cores under PostgreSQL's default of 100 connections.
static SCHEMA_PERMITS: Semaphore = Semaphore::const_new(4);

pub struct TestDatabase {
    /// Selects the schema, and tags each connection with the schema's name.
    pub url: String,
    pub pool: PgPool,
    schema_name: String,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        Self::create_in("scribloop_test").await
    }

    pub async fn create_in(database_name: &str) -> Self {
        let permit = SCHEMA_PERMITS.acquire().await.unwrap();
        let mut url = build_database_url(database_name);
        create_database_if_missing(url.as_str()).await.unwrap();

        let schema_name = format!("run_{}", Uuid::new_v4().simple());
        execute_on_new_connection(url.as_str(), format!("CREATE SCHEMA {schema_name}")).await;
        url.query_pairs_mut()
            .append_pair("options", &format!("-csearch_path={schema_name}"));
        let fixture_url = format!("{url}&application_name={schema_name}_fixture");
        Self {
            pool: open_database(&fixture_url, POOL_SIZE).await.unwrap(),
            url: format!("{url}&application_name={schema_name}"),
            schema_name,
            _permit: permit,
        }
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.pool).await.unwrap();
    }

    pub async fn fetch_integer(&self, sql: &'static str) -> i64 {
        sqlx::query_scalar(sql).fetch_one(&self.pool).await.unwrap()
    }

    /// Terminates every connection that was opened with `url`, and returns their number. Those of `pool` stay open.
    pub async fn terminate_server_connections(&self) -> u64 {
        sqlx::query("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1")
            .bind(&self.schema_name)
            .execute(&self.pool)
            .await
            .unwrap()
            .rows_affected()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let schema_name = &self.schema_name;
        let sql = format!(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE starts_with(application_name, '{schema_name}') AND pid <> pg_backend_pid();
            DROP SCHEMA {schema_name} CASCADE"
        );
        // `drop` cannot await, and the caller's runtime cannot be entered twice on one thread.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Builder::new_current_thread()
                    .enable_all()
                    .build()
                    .unwrap();
                runtime.block_on(execute_on_new_connection(&self.url, sql));
            });
        });
    }
}

/// Uses the PostgreSQL server at `DATABASE_URL` or on localhost, but never the database that the URL names.
pub fn build_database_url(database_name: &str) -> Url {
    let mut url = Url::parse(&std::env::var("DATABASE_URL").unwrap_or("postgres://localhost".into())).unwrap();
    url.set_path(database_name);
    url
}

async fn execute_on_new_connection(url: &str, sql: String) {
    let mut connection = PgConnection::connect(url).await.unwrap();
    sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
