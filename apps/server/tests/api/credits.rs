use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::client::ApiClient;
use crate::test_server::TestServer;

pub async fn fetch_history_reasons(client: &ApiClient) -> Vec<Value> {
    let credits = client.fetch_credits().await;
    credits["history"]
        .as_array()
        .unwrap()
        .iter()
        .map(|entry| entry["reason"].clone())
        .collect()
}

#[tokio::test]
async fn grants_two_credits_to_new_install() {
    let server = TestServer::start().await;

    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn grants_once_under_concurrent_first_calls() {
    let server = TestServer::start().await;
    let clients = [server.client.clone(), server.start_second_instance().await];

    let balances = join_all((0..20).map(|index| clients[index % 2].fetch_balance())).await;

    assert_eq!(balances, [2; 20]);
    assert_eq!(fetch_history_reasons(&server.client).await, ["grant"]);
}

#[tokio::test]
async fn lists_packs_at_default_prices() {
    let server = TestServer::start().await;

    let expected_packs = json!([
        { "id": "credits_10", "credits": 10, "price": 1.99, "currency": "USD" },
        { "id": "credits_50", "credits": 50, "price": 7.99, "currency": "USD" },
        { "id": "credits_150", "credits": 150, "price": 19.99, "currency": "USD" },
    ]);
    assert_eq!(server.client.fetch_credits().await["packs"], expected_packs);
}

#[tokio::test]
async fn lists_configured_price() {
    let server = TestServer::start_with(&[("PACK_50_PRICE", "8.5"), ("PACK_CURRENCY", "EUR")]).await;

    let expected_pack = json!({ "id": "credits_50", "credits": 50, "price": 8.5, "currency": "EUR" });
    assert_eq!(server.client.fetch_credits().await["packs"][1], expected_pack);
}

#[tokio::test]
async fn names_model_provider() {
    let server = TestServer::start().await;

    assert_eq!(
        server.client.fetch_credits().await["modelProviderName"],
        "Mock Provider"
    );
}

#[tokio::test]
async fn lists_history_newest_first() {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;
    server.client.post_redeem(json!({ "orderId": "order-1" })).await;
    server.client.post_cancel(request_id).await;

    let credits = server.client.fetch_credits().await;

    let entries = credits["history"].as_array().unwrap().iter();
    let history: Value = entries
        .map(|entry| json!([entry["reason"], entry["delta"], entry["ref"]]))
        .collect();
    let expected_history = json!([
        ["refund", 1, request_id],
        ["purchase", 10, "order-1"],
        ["charge", -1, request_id],
        ["grant", 2, ""]
    ]);
    assert_eq!(history, expected_history);
}

#[tokio::test]
async fn bounds_charges_without_displacing_purchases() {
    let server = TestServer::start().await;
    server.client.post_redeem(json!({ "packId": "credits_50" })).await;
    for _ in 0..52 {
        server.client.spend_credit().await;
    }

    let reasons = fetch_history_reasons(&server.client).await;

    assert_eq!(reasons[..50], ["charge"; 50]);
    assert_eq!(reasons[50..], ["purchase", "grant"]);
}
