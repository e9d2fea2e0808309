use bytes::Bytes;
use futures_util::stream;
use reqwest::Body;
use reqwest::multipart::Part;
use serde_json::json;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::time::timeout;
use uuid::Uuid;

use crate::support::WAIT_TIMEOUT;
use crate::support::client::send_request;
use crate::support::model::ModelReply;
use crate::test_server::TestServer;

fn create_stalled_body() -> Body {
    Body::wrap_stream(stream::pending::<std::io::Result<Bytes>>())
}

async fn start_server_at_refund_limit() -> TestServer {
    let server = TestServer::start_with(&[("MAX_HOURLY_REFUNDS_PER_INSTALL", "2")]).await;
    for _ in 0..2 {
        server.model.queue_reply(ModelReply::create_failure());
        server
            .client
            .post_describe(json!({}))
            .await
            .assert_error(502, "model_failed");
    }
    server
}

#[tokio::test]
async fn limits_requests_per_install_across_instances() {
    let server = TestServer::start_with(&[("MAX_REQUESTS_PER_INSTALL", "1")]).await;
    let second_client = server.start_second_instance().await;
    server.model.pause_replies();
    tokio::spawn(send_request(second_client.build_describe(json!({}))));
    server.model.wait_for_open_calls(1).await;

    let response = server.client.post_describe(json!({})).await;

    response.assert_error(429, "rate_limited");
    assert_eq!(server.client.fetch_balance().await, 1);
}

#[tokio::test]
async fn limits_requests_per_instance() {
    let server = TestServer::start_with(&[("MAX_REQUESTS_PER_INSTANCE", "1")]).await;
    let _response = server.start_paused_edit(Uuid::new_v4()).await;

    let response = server.client.with_new_install().post_edit(json!({})).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn finished_request_no_longer_counts_as_in_flight() {
    let server = TestServer::start_with(&[("MAX_REQUESTS_PER_INSTANCE", "1"), ("MAX_REQUESTS_PER_INSTALL", "1")]).await;
    server.client.spend_credit().await;

    assert_eq!(server.client.post_edit(json!({})).await.status, 200);
}

#[tokio::test]
async fn limits_refunded_requests_per_hour() {
    let server = start_server_at_refund_limit().await;

    server
        .client
        .post_describe(json!({}))
        .await
        .assert_error(429, "rate_limited");
    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn refund_limit_ends_after_an_hour() {
    let server = start_server_at_refund_limit().await;

    server
        .database
        .execute_sql("UPDATE ai_requests SET created_at = now() - interval '1 hour'")
        .await;

    assert_eq!(server.client.post_describe(json!({})).await.status, 200);
}

#[tokio::test]
async fn refuses_oversized_upload_before_its_body_arrives() {
    let server = TestServer::start().await;
    let request = server
        .client
        .build_post("/ai/edit")
        .header("content-type", "multipart/form-data; boundary=boundary")
        .header("content-length", 100_000_000);

    let response = send_request(request.body(create_stalled_body())).await;

    response.assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn times_out_stalled_upload() {
    let server = TestServer::start_with(&[("UPLOAD_TIMEOUT_SECONDS", "2")]).await;
    let form = server
        .client
        .build_edit_fields(json!({}))
        .part("image", Part::stream(create_stalled_body()));

    let response = send_request(server.client.build_post("/ai/edit").multipart(form)).await;

    response.assert_invalid_field("body");
}

#[tokio::test]
async fn times_out_stalled_json_body() {
    let server = TestServer::start_with(&[("UPLOAD_TIMEOUT_SECONDS", "2")]).await;
    let request = server
        .client
        .build_post("/ai/describe")
        .header("content-type", "application/json");

    let response = send_request(request.body(create_stalled_body())).await;

    response.assert_invalid_field("body");
}

#[tokio::test]
async fn closes_connection_with_stalled_headers() {
    let server = TestServer::start_with(&[("UPLOAD_TIMEOUT_SECONDS", "2")]).await;
    let mut stream = TcpStream::connect(&server.client.address).await.unwrap();

    stream.write_all(b"GET /health HTTP/1.1\r\n").await.unwrap();

    let byte_count = timeout(WAIT_TIMEOUT, stream.read(&mut [0; 1])).await.unwrap().unwrap();
    assert_eq!(byte_count, 0);
}
