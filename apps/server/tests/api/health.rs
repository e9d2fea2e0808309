use sqlx::migrate::MigrateDatabase;
use sqlx::{AssertSqlSafe, Postgres};
use uuid::Uuid;

use crate::support::client::send_request;
use crate::support::database::build_database_url;
use crate::test_server::TestServer;

#[tokio::test]
async fn reports_healthy_when_database_answers() {
    let server = TestServer::start().await;

    assert_eq!(send_request(server.client.build_get("/health")).await.status, 200);
}

#[tokio::test]
async fn reports_unavailable_when_database_is_dropped() {
    let database_name = format!("scribloop_test_{}", Uuid::new_v4().simple());
    let database_url = build_database_url(&database_name).to_string();
    Postgres::create_database(&database_url).await.unwrap();
    let server = TestServer::start_with(&[("DATABASE_URL", &database_url)]).await;

    sqlx::raw_sql(AssertSqlSafe(format!("DROP DATABASE {database_name} WITH (FORCE)")))
        .execute(&server.database.pool)
        .await
        .unwrap();

    let response = send_request(server.client.build_get("/health")).await;
    response.assert_error(503, "unavailable");
}
