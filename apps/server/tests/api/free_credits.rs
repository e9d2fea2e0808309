use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::client::send_request;
use crate::test_server::{MockStore, TestServer};

const ONE_INSTALL_PER_ADDRESS: (&str, &str) = ("MAX_DAILY_INSTALLS_PER_ADDRESS", "1");
const TRUST_LOOPBACK: (&str, &str) = ("TRUSTED_PROXY_NETWORKS", "127.0.0.0/8");
/// Two grants and one test pack of 10.
const SMALL_CEILING: [(&str, &str); 2] = [("MAX_DAILY_FREE_CREDITS", "14"), ("RESERVED_DAILY_TEST_CREDITS", "10")];
const START_NEXT_DAY: &str =
    "UPDATE daily_network_grants SET day = day - 1; UPDATE daily_free_credits SET day = day - 1";

async fn fetch_new_install_balance(server: &TestServer, forwarded_for: &str) -> Value {
    let request = server
        .client
        .with_new_install()
        .build_get_credits()
        .header("x-forwarded-for", forwarded_for);
    send_request(request).await.body["balance"].take()
}

async fn start_server_at_address_limit() -> TestServer {
    let server = TestServer::start_with(&[ONE_INSTALL_PER_ADDRESS]).await;
    assert_eq!(server.client.with_new_install().fetch_balance().await, 2);
    server
}

#[tokio::test]
async fn address_limit_defers_grant_to_next_day() {
    let server = start_server_at_address_limit().await;
    assert_eq!(server.client.fetch_balance().await, 0);

    server.database.execute_sql(START_NEXT_DAY).await;

    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn deferred_install_stores_no_row() {
    let server = start_server_at_address_limit().await;

    server.client.fetch_balance().await;
    server
        .client
        .post_describe(json!({}))
        .await
        .assert_error(402, "insufficient_credits");

    assert_eq!(server.database.fetch_integer("SELECT count(*) FROM installs").await, 1);
}

#[tokio::test]
async fn deferred_install_can_redeem_and_is_granted_later() {
    let server = start_server_at_address_limit().await;

    assert_eq!(server.client.post_redeem(json!({})).await.body["balance"], 10);
    server.database.execute_sql(START_NEXT_DAY).await;

    assert_eq!(server.client.fetch_balance().await, 12);
}

#[tokio::test]
async fn ignores_forwarded_address_by_default() {
    let server = start_server_at_address_limit().await;

    assert_eq!(fetch_new_install_balance(&server, "192.0.2.1").await, 0);
}

#[tokio::test]
async fn counts_forwarded_address_from_trusted_proxy() {
    let server = TestServer::start_with(&[ONE_INSTALL_PER_ADDRESS, TRUST_LOOPBACK]).await;

    assert_eq!(fetch_new_install_balance(&server, "192.0.2.1").await, 2);
    assert_eq!(fetch_new_install_balance(&server, "192.0.2.1").await, 0);
    assert_eq!(fetch_new_install_balance(&server, "192.0.2.2").await, 2);
}

#[tokio::test]
async fn counts_ipv6_prefix_as_one_address() {
    let server = TestServer::start_with(&[ONE_INSTALL_PER_ADDRESS, TRUST_LOOPBACK]).await;

    assert_eq!(fetch_new_install_balance(&server, "2001:db8:0:1::1").await, 2);
    assert_eq!(fetch_new_install_balance(&server, "2001:db8:0:1::2").await, 0);
    assert_eq!(fetch_new_install_balance(&server, "2001:db8:0:2::1").await, 2);
}

#[tokio::test]
async fn concurrent_grants_stop_at_their_share_of_ceiling() {
    let server = TestServer::start_with(&SMALL_CEILING).await;

    let balances = join_all((0..10).map(async |_| server.client.with_new_install().fetch_balance().await)).await;

    assert_eq!(balances.iter().sum::<i64>(), 4);
}

#[tokio::test]
async fn grants_never_block_test_purchase() {
    let server = TestServer::start_with(&SMALL_CEILING).await;
    for _ in 0..10 {
        server.client.with_new_install().fetch_balance().await;
    }

    let response = server
        .client
        .post_redeem(json!({ "receipt": MockStore::SANDBOX_RECEIPT }))
        .await;

    assert_eq!(response.body["balance"], 10);
}

#[tokio::test]
async fn test_purchase_past_ceiling_redeems_on_next_day() {
    let server = TestServer::start_with(&SMALL_CEILING).await;
    server
        .client
        .post_redeem(json!({ "receipt": MockStore::SANDBOX_RECEIPT }))
        .await;
    let second_order = json!({ "orderId": "second", "receipt": MockStore::SANDBOX_RECEIPT });

    server
        .client
        .post_redeem(second_order.clone())
        .await
        .assert_error(429, "rate_limited");
    server.database.execute_sql(START_NEXT_DAY).await;

    assert_eq!(server.client.post_redeem(second_order).await.body["balance"], 22);
}

#[tokio::test]
async fn paid_purchase_ignores_ceiling() {
    let server = TestServer::start_with(&SMALL_CEILING).await;

    let response = server.client.post_redeem(json!({ "packId": "credits_150" })).await;

    assert_eq!(response.body["balance"], 152);
}
