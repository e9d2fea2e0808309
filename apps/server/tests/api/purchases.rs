use std::sync::atomic::Ordering;

use futures_util::future::join_all;
use scribloop_server::jobs::consume_due_purchases;
use serde_json::json;

use crate::credits::fetch_history_reasons;
use crate::support::wait_until;
use crate::test_server::{MockStore, TestServer};

/// Redeems "order-1" and returns once its first consume attempt has failed.
async fn redeem_with_failed_consume(server: &TestServer) {
    let should_fail = &server.store.should_fail_next_consume;
    should_fail.store(true, Ordering::SeqCst);
    let order = json!({ "orderId": "order-1", "receipt": MockStore::CONSUMABLE_RECEIPT });
    assert_eq!(server.client.post_redeem(order).await.body["balance"], 12);
    wait_until("the consume call fails", async || !should_fail.load(Ordering::SeqCst)).await;
}

#[tokio::test]
async fn redeem_adds_pack_and_history_entry() {
    let server = TestServer::start().await;

    let response = server.client.post_redeem(json!({ "packId": "credits_10" })).await;

    assert_eq!(response.body, json!({ "balance": 12 }));
    assert_eq!(fetch_history_reasons(&server.client).await, ["purchase", "grant"]);
}

#[tokio::test]
async fn pack_and_quantity_come_from_verified_receipt() {
    let server = TestServer::start().await;
    let order = json!({ "packId": "credits_150", "receipt": MockStore::TWO_PACKS_OF_50_RECEIPT });

    assert_eq!(server.client.post_redeem(order).await.body["balance"], 102);
}

#[tokio::test]
async fn order_identity_comes_from_verified_receipt() {
    let server = TestServer::start().await;

    for order_id in ["first", "second"] {
        let order = json!({ "orderId": order_id, "receipt": MockStore::TWO_PACKS_OF_50_RECEIPT });
        assert_eq!(server.client.post_redeem(order).await.body["balance"], 102);
    }
}

#[tokio::test]
async fn receipt_counts_once_whichever_install_sends_it() {
    let server = TestServer::start().await;
    server.client.post_redeem(json!({ "orderId": "order-1" })).await;

    let response = server
        .client
        .with_new_install()
        .post_redeem(json!({ "orderId": "order-1" }))
        .await;

    assert_eq!(response.body, json!({ "balance": 2 }));
    assert_eq!(server.client.fetch_balance().await, 12);
}

#[tokio::test]
async fn fifty_concurrent_redeems_across_two_instances_credit_once() {
    let server = TestServer::start().await;
    let clients = [server.client.clone(), server.start_second_instance().await];

    let responses =
        join_all((0..50).map(|index| clients[index % 2].post_redeem(json!({ "orderId": "order-1" })))).await;

    for response in responses {
        assert_eq!(response.body, json!({ "balance": 12 }));
    }
    assert_eq!(fetch_history_reasons(&server.client).await, ["purchase", "grant"]);
}

#[tokio::test]
async fn concurrent_redeems_from_different_installs_credit_one() {
    let server = TestServer::start().await;
    let redeem_order = async |_| {
        server
            .client
            .with_new_install()
            .post_redeem(json!({ "orderId": "order-1" }))
            .await
    };

    let responses = join_all((0..10).map(redeem_order)).await;

    let count_balance = |balance: i32| {
        responses
            .iter()
            .filter(|response| response.body["balance"] == balance)
            .count()
    };
    assert_eq!((count_balance(12), count_balance(2)), (1, 9));
}

#[tokio::test]
async fn invalid_receipt_credits_nothing() {
    let server = TestServer::start().await;

    let response = server
        .client
        .post_redeem(json!({ "receipt": MockStore::INVALID_RECEIPT }))
        .await;

    response.assert_error(400, "invalid_receipt");
    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn order_redeems_after_store_outage() {
    let server = TestServer::start().await;
    let order = json!({ "orderId": "order-1", "receipt": MockStore::UNAVAILABLE_RECEIPT });
    server.client.post_redeem(order).await.assert_error(503, "unavailable");
    assert_eq!(server.client.fetch_balance().await, 2);

    let response = server.client.post_redeem(json!({ "orderId": "order-1" })).await;

    assert_eq!(response.body["balance"], 12);
}

#[tokio::test]
async fn consumes_redeemed_purchase() {
    let server = TestServer::start().await;

    server
        .client
        .post_redeem(json!({ "orderId": "order-1", "receipt": MockStore::CONSUMABLE_RECEIPT }))
        .await;

    let unconsumed_sql = "SELECT count(consume_token) FROM purchases";
    wait_until("the purchase is consumed", async || {
        server.database.fetch_integer(unconsumed_sql).await == 0
    })
    .await;
    assert_eq!(server.store.consumed_tokens(), ["order-1"]);
}

#[tokio::test]
async fn delays_retry_of_failed_consume() {
    let server = TestServer::start().await;
    redeem_with_failed_consume(&server).await;

    consume_due_purchases(&server.database.pool, &*server.store)
        .await
        .unwrap();

    assert!(server.store.consumed_tokens().is_empty());
}

#[tokio::test]
async fn concurrent_jobs_retry_failed_consume_once() {
    let server = TestServer::start().await;
    redeem_with_failed_consume(&server).await;
    server
        .database
        .execute_sql("UPDATE purchases SET next_consume_at = now()")
        .await;

    join_all((0..4).map(|_| consume_due_purchases(&server.database.pool, &*server.store))).await;

    // The server's own scheduler may be the one that claimed the purchase.
    wait_until("the purchase is consumed", async || {
        !server.store.consumed_tokens().is_empty()
    })
    .await;
    assert_eq!(server.store.consumed_tokens(), ["order-1"]);
}
