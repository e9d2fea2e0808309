use futures_util::StreamExt;
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::client::{ApiClient, send_request};
use crate::support::model::ModelReply;
use crate::support::{WAIT_TIMEOUT, wait_until};
use crate::test_server::TestServer;

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

async fn try_connect_socket(client: &ApiClient) -> Result<Socket, Error> {
    let url = format!("ws://{}/credits/live?installId={}", client.address, client.install_id);
    Ok(connect_async(url).await?.0)
}

/// Connects for a new install and consumes the first message.
pub async fn subscribe_to_balance(client: &ApiClient) -> Socket {
    let mut socket = try_connect_socket(client).await.unwrap();
    assert_eq!(receive_json(&mut socket).await, json!({ "balance": 2 }));
    socket
}

pub async fn receive_message(socket: &mut Socket) -> Message {
    timeout(WAIT_TIMEOUT, socket.next()).await.unwrap().unwrap().unwrap()
}

async fn receive_json(socket: &mut Socket) -> Value {
    serde_json::from_str(receive_message(socket).await.to_text().unwrap()).unwrap()
}

#[tokio::test]
async fn sends_each_change_in_order() {
    let server = TestServer::start().await;
    let mut socket = subscribe_to_balance(&server.client).await;
    // Once one change has arrived, the instance is listening and no later change can be merged with another.
    server.client.post_redeem(json!({})).await;
    assert_eq!(receive_json(&mut socket).await["balance"], 12);
    server.model.queue_reply(ModelReply::create_failure());

    server.client.post_describe(json!({})).await;

    assert_eq!(receive_json(&mut socket).await["balance"], 11);
    assert_eq!(receive_json(&mut socket).await["balance"], 12);
}

#[tokio::test]
async fn sends_change_made_on_another_instance() {
    let server = TestServer::start().await;
    let second_client = server.start_second_instance().await;
    let mut socket = subscribe_to_balance(&server.client).await;

    second_client.post_redeem(json!({})).await;

    assert_eq!(receive_json(&mut socket).await["balance"], 12);
}

#[tokio::test]
async fn omits_changes_of_other_installs() {
    let server = TestServer::start().await;
    let mut socket = subscribe_to_balance(&server.client).await;

    server
        .client
        .with_new_install()
        .post_redeem(json!({ "packId": "credits_50" }))
        .await;
    server.client.spend_credit().await;

    assert_eq!(receive_json(&mut socket).await["balance"], 1);
}

#[tokio::test]
async fn sends_change_missed_during_database_reconnect() {
    let server = TestServer::start().await;
    let mut socket = subscribe_to_balance(&server.client).await;

    // A direct update sends no notification.
    server
        .database
        .execute_sql("UPDATE installs SET balance = 7, revision = revision + 1")
        .await;
    server.database.terminate_server_connections().await;

    assert_eq!(receive_json(&mut socket).await["balance"], 7);
}

#[tokio::test]
async fn sends_changes_after_database_reconnect() {
    let server = TestServer::start().await;
    let mut socket = subscribe_to_balance(&server.client).await;
    server.database.terminate_server_connections().await;

    server.start_second_instance().await.post_redeem(json!({})).await;

    assert_eq!(receive_json(&mut socket).await["balance"], 12);
}

#[tokio::test]
async fn limits_open_sockets_until_one_closes() {
    let server = TestServer::start_with(&[("MAX_SOCKETS_PER_INSTANCE", "1")]).await;
    let socket = subscribe_to_balance(&server.client).await;

    let result = try_connect_socket(&server.client).await;

    assert!(matches!(result, Err(Error::Http(response)) if response.status() == 429));
    drop(socket);
    wait_until("a socket is accepted", async || {
        try_connect_socket(&server.client).await.is_ok()
    })
    .await;
}

#[tokio::test]
async fn refuses_request_without_upgrade() {
    let server = TestServer::start().await;
    let path = format!("/credits/live?installId={}", server.client.install_id);

    send_request(server.client.build_get(&path))
        .await
        .assert_error(400, "invalid_request");
}
