//! A request ends at each stage, and the user has the picture or the credit. `production_binary` kills the server.

use bytes::Bytes;
use futures_util::future::join_all;
use futures_util::{TryStreamExt, stream};
use reqwest::Body;
use reqwest::multipart::Part;
use scribloop_server::ledger::refund_expired_reservations;
use serde_json::json;
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;
use uuid::Uuid;

use crate::credits::fetch_history_reasons;
use crate::support::client::{ApiClient, build_png_part, try_send_request};
use crate::support::model::ModelReply;
use crate::support::pictures::EditPictures;
use crate::support::wait_until;
use crate::test_server::TestServer;

pub const EXPIRE_RESERVATIONS: &str = "UPDATE ai_requests SET expires_at = now()";

/// Completes a request and then reports its result as lost. Returns whether the credit was returned.
pub async fn try_late_refund(client: &ApiClient) -> bool {
    let request_id = client.spend_credit().await;
    !client.post_cancel(request_id).await.body["charged"].as_bool().unwrap()
}

async fn exhaust_late_refunds(client: &ApiClient) {
    for _ in 0..3 {
        assert!(try_late_refund(client).await);
    }
}

fn encode_chunk(data: &[u8]) -> Vec<u8> {
    [format!("{:x}\r\n", data.len()).as_bytes(), data, b"\r\n"].concat()
}

#[tokio::test]
async fn cancel_before_upload_blocks_request() {
    let server = TestServer::start().await;
    let request_id = Uuid::new_v4();

    let cancellation = server.client.post_cancel(request_id).await;
    let response = server.client.post_edit(json!({ "requestId": request_id })).await;

    assert_eq!(cancellation.body, json!({ "balance": 2, "charged": false }));
    response.assert_error(409, "duplicate_request");
    assert_eq!(server.model.call_count(), 0);
    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn disconnect_during_upload_costs_nothing() {
    let server = TestServer::start().await;
    let chunks = [
        Ok(Bytes::from(vec![0; 1024 * 1024])),
        Err(std::io::Error::other("connection lost")),
    ];
    let image = Part::stream(Body::wrap_stream(stream::iter(chunks)));
    let form = server.client.build_edit_fields(json!({})).part("image", image);

    let result = try_send_request(server.client.build_post("/ai/edit").multipart(form)).await;

    assert!(result.is_err());
    assert_eq!(fetch_history_reasons(&server.client).await, ["grant"]);
}

#[tokio::test]
async fn disconnect_during_model_call_stops_call_and_refunds() {
    let server = TestServer::start().await;
    let response = server.start_paused_edit(Uuid::new_v4()).await;

    response.abort();

    server.model.wait_for_open_calls(0).await;
    wait_until("the credit is refunded", async || {
        server.client.fetch_balance().await == 2
    })
    .await;
    assert_eq!(
        fetch_history_reasons(&server.client).await,
        ["refund", "charge", "grant"]
    );
}

#[tokio::test]
async fn disconnect_after_late_end_of_chunked_body_stops_model_call() {
    let server = TestServer::start().await;
    let pictures = EditPictures::create_small();
    let form = server
        .client
        .build_edit_fields(json!({}))
        .part("image", build_png_part(&pictures.image))
        .part("mask", build_png_part(&pictures.mask));
    let content_type = format!("multipart/form-data; boundary={}", form.boundary());
    let body = form.into_stream().try_collect::<Vec<_>>().await.unwrap().concat();
    let head = format!("POST /ai/edit HTTP/1.1\r\ntransfer-encoding: chunked\r\ncontent-type: {content_type}\r\n\r\n");
    let mut socket = TcpStream::connect(&server.client.address).await.unwrap();
    server.model.pause_replies();
    socket.write_all(head.as_bytes()).await.unwrap();
    socket.write_all(&encode_chunk(&body)).await.unwrap();
    server.model.wait_for_open_calls(1).await;

    socket.write_all(&encode_chunk(b"\r\n")).await.unwrap();
    socket.write_all(&encode_chunk(b"")).await.unwrap();
    drop(socket);

    server.model.wait_for_open_calls(0).await;
}

#[tokio::test]
async fn cancel_on_another_instance_stops_model_call_and_refunds() {
    let server = TestServer::start().await;
    let second_client = server.start_second_instance().await;
    let request_id = Uuid::new_v4();
    let response = server.start_paused_edit(request_id).await;

    let cancellation = second_client.post_cancel(request_id).await;

    assert_eq!(cancellation.body, json!({ "balance": 2, "charged": false }));
    server.model.wait_for_open_calls(0).await;
    response.await.unwrap().assert_error(409, "duplicate_request");
    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn killed_app_is_refunded_once_by_disconnect_and_cancel() {
    let server = TestServer::start().await;
    let request_id = Uuid::new_v4();
    server.start_paused_edit(request_id).await.abort();

    let cancellation = server.client.post_cancel(request_id).await;

    server.model.wait_for_open_calls(0).await;
    assert_eq!(cancellation.body, json!({ "balance": 2, "charged": false }));
    assert_eq!(
        fetch_history_reasons(&server.client).await,
        ["refund", "charge", "grant"]
    );
}

#[tokio::test]
async fn repeated_cancel_after_commit_refunds_once() {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;

    let cancellations = join_all((0..10).map(|_| server.client.post_cancel(request_id))).await;

    for cancellation in cancellations {
        assert_eq!(cancellation.body, json!({ "balance": 2, "charged": false }));
    }
}

#[tokio::test]
async fn cancel_ignores_request_of_another_install() {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;

    let cancellation = server.client.with_new_install().post_cancel(request_id).await;

    assert_eq!(cancellation.body["balance"], 2);
    assert_eq!(server.client.fetch_balance().await, 1);
}

#[tokio::test]
async fn fourth_late_refund_stays_charged() {
    let server = TestServer::start().await;
    exhaust_late_refunds(&server.client).await;
    let request_id = server.client.spend_credit().await;

    let cancellation = server.client.post_cancel(request_id).await;

    assert_eq!(cancellation.body, json!({ "balance": 1, "charged": true }));
}

#[tokio::test]
async fn late_refund_allowance_renews_after_30_days() {
    let server = TestServer::start().await;
    exhaust_late_refunds(&server.client).await;

    server
        .database
        .execute_sql("UPDATE late_refunds SET created_at = now() - interval '30 days'")
        .await;

    assert!(try_late_refund(&server.client).await);
}

#[tokio::test]
async fn cancel_of_reservation_needs_no_allowance() {
    let server = TestServer::start().await;
    exhaust_late_refunds(&server.client).await;
    let request_id = Uuid::new_v4();
    let _response = server.start_paused_edit(request_id).await;

    let cancellation = server.client.post_cancel(request_id).await;

    assert_eq!(cancellation.body, json!({ "balance": 2, "charged": false }));
}

#[tokio::test]
async fn cancel_of_failed_request_uses_no_allowance() {
    let server = TestServer::start().await;
    for _ in 0..3 {
        let request_id = Uuid::new_v4();
        server.model.queue_reply(ModelReply::create_failure());
        server.client.post_describe(json!({ "requestId": request_id })).await;
        server.client.post_cancel(request_id).await;
    }

    assert!(try_late_refund(&server.client).await);
}

#[tokio::test]
async fn reservation_expires_10_seconds_after_model_timeout() {
    let server = TestServer::start_with(&[("IMAGE_MODEL_TIMEOUT_SECONDS", "70")]).await;

    server.client.spend_credit().await;

    let lifetime_sql = "SELECT extract(epoch FROM expires_at - created_at)::bigint FROM ai_requests";
    assert_eq!(server.database.fetch_integer(lifetime_sql).await, 80);
}

#[tokio::test]
async fn expiry_job_keeps_commits_and_unexpired_reservations() {
    let server = TestServer::start().await;
    server.client.spend_credit().await;
    server.database.execute_sql(EXPIRE_RESERVATIONS).await;
    let _response = server.start_paused_edit(Uuid::new_v4()).await;

    refund_expired_reservations(&server.database.pool).await.unwrap();

    assert_eq!(server.client.fetch_balance().await, 0);
}

#[tokio::test]
async fn concurrent_expiry_jobs_refund_once() {
    let server = TestServer::start().await;
    let _response = server.start_paused_edit(Uuid::new_v4()).await;
    server.database.execute_sql(EXPIRE_RESERVATIONS).await;

    let results = join_all((0..4).map(|_| refund_expired_reservations(&server.database.pool))).await;

    assert!(results.iter().all(Result::is_ok));
    assert_eq!(server.client.fetch_balance().await, 2);
}
