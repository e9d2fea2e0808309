use futures_util::future::join_all;
use serde_json::json;

use crate::cancellation::try_late_refund;
use crate::support::client::ApiClient;
use crate::test_server::TestServer;

/// A new install with 2 free and 10 purchased credits.
async fn create_buyer(server: &TestServer) -> ApiClient {
    let buyer = server.client.with_new_install();
    buyer.post_redeem(json!({})).await;
    buyer
}

#[tokio::test]
async fn moves_purchased_credits_and_leaves_free_ones() {
    let server = TestServer::start().await;
    let source = create_buyer(&server).await;

    let response = server.client.post_transfer_from(&source).await;

    assert_eq!(response.body, json!({ "balance": 12 }));
    assert_eq!(source.fetch_balance().await, 2);
}

#[tokio::test]
async fn counts_free_credits_as_spent_first() {
    let server = TestServer::start().await;
    let source = create_buyer(&server).await;
    for _ in 0..3 {
        source.spend_credit().await;
    }

    let response = server.client.post_transfer_from(&source).await;

    assert_eq!(response.body["balance"], 2 + 9);
    assert_eq!(source.fetch_balance().await, 0);
}

#[tokio::test]
async fn repeated_transfer_moves_nothing_more() {
    let server = TestServer::start().await;
    let source = create_buyer(&server).await;
    server.client.post_transfer_from(&source).await;

    let response = server.client.post_transfer_from(&source).await;

    assert_eq!(response.body["balance"], 12);
}

#[tokio::test]
async fn opposite_concurrent_transfers_conserve_credits() {
    let server = TestServer::start().await;
    let buyers = [create_buyer(&server).await, create_buyer(&server).await];

    let responses = join_all((0..40).map(|index| buyers[index % 2].post_transfer_from(&buyers[1 - index % 2]))).await;

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(buyers[0].fetch_balance().await + buyers[1].fetch_balance().await, 24);
}

#[tokio::test]
async fn refuses_unknown_source() {
    let server = TestServer::start().await;

    let response = server
        .client
        .post_transfer_from(&server.client.with_new_install())
        .await;

    response.assert_invalid_field("sourceInstallId");
}

#[tokio::test]
async fn refuses_own_install_as_source() {
    let server = TestServer::start().await;

    server
        .client
        .post_transfer_from(&server.client)
        .await
        .assert_invalid_field("sourceInstallId");
}

#[tokio::test]
async fn source_history_omits_receiver_id() {
    let server = TestServer::start().await;
    let source = create_buyer(&server).await;

    server.client.post_transfer_from(&source).await;

    let credits = source.fetch_credits().await;
    assert_eq!(credits["history"][0]["reason"], "transfer");
    assert!(!credits.to_string().contains(&server.client.install_id.to_string()));
}

#[tokio::test]
async fn adds_late_refunds_of_source_to_receiver() {
    let server = TestServer::start().await;
    let source = create_buyer(&server).await;
    assert!(try_late_refund(&source).await);
    assert!(try_late_refund(&server.client).await);

    server.client.post_transfer_from(&source).await;

    assert!(try_late_refund(&server.client).await);
    assert!(!try_late_refund(&server.client).await);
}

#[tokio::test]
async fn exhausts_late_refund_allowance_of_source() {
    let server = TestServer::start().await;
    let source = create_buyer(&server).await;

    server.client.post_transfer_from(&source).await;

    assert!(!try_late_refund(&source).await);
}
