use scribloop_server::ledger::prune_old_records;
use serde_json::json;
use uuid::Uuid;

use crate::credits::fetch_history_reasons;
use crate::test_server::TestServer;

const AGE_RECORDS: &str = "
    UPDATE ai_requests SET created_at = now() - interval '91 days';
    UPDATE ledger_entries SET created_at = now() - interval '91 days';
    UPDATE purchases SET created_at = now() - interval '91 days';
    UPDATE daily_network_grants SET day = day - 1";

#[tokio::test]
async fn removes_only_old_charges_and_refunds_from_history() {
    let server = TestServer::start().await;
    server.client.post_redeem(json!({})).await;
    server.client.spend_credit().await;
    server.client.post_cancel(server.client.spend_credit().await).await;
    server.database.execute_sql(AGE_RECORDS).await;
    server.client.spend_credit().await;

    prune_old_records(&server.database.pool).await.unwrap();

    assert_eq!(
        fetch_history_reasons(&server.client).await,
        ["charge", "purchase", "grant"]
    );
    assert_eq!(server.client.fetch_balance().await, 10);
}

#[tokio::test]
async fn keeps_redeemed_order_keys() {
    let server = TestServer::start().await;
    server.client.post_redeem(json!({ "orderId": "order-1" })).await;
    server.database.execute_sql(AGE_RECORDS).await;

    prune_old_records(&server.database.pool).await.unwrap();

    assert_eq!(
        server.client.post_redeem(json!({ "orderId": "order-1" })).await.body["balance"],
        12
    );
}

#[tokio::test]
async fn keeps_unsettled_reservation_refundable() {
    let server = TestServer::start().await;
    let request_id = Uuid::new_v4();
    let _response = server.start_paused_edit(request_id).await;
    server.database.execute_sql(AGE_RECORDS).await;

    prune_old_records(&server.database.pool).await.unwrap();

    assert_eq!(server.client.post_cancel(request_id).await.body["balance"], 2);
}

#[tokio::test]
async fn removes_client_addresses_of_past_days() {
    let server = TestServer::start().await;
    server.client.fetch_balance().await;
    server.database.execute_sql(AGE_RECORDS).await;
    server.client.with_new_install().fetch_balance().await;

    prune_old_records(&server.database.pool).await.unwrap();

    assert_eq!(
        server
            .database
            .fetch_integer("SELECT count(*) FROM daily_network_grants")
            .await,
        1
    );
}
