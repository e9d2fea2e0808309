use base64::prelude::{BASE64_STANDARD, Engine};
use futures_util::future::join_all;
use image::{ImageFormat, RgbImage};
use serde_json::json;
use uuid::Uuid;

use crate::support::client::{ApiResponse, send_request};
use crate::support::model::ModelReply;
use crate::support::pictures::{BLACK, EditPictures, RED, SMALL_PAGE_EDGE, create_flat_png};
use crate::test_server::TestServer;

fn decode_images(response: &ApiResponse) -> Vec<RgbImage> {
    assert_eq!(response.status, 200, "{}", response.body);
    let decode_image = |text: &serde_json::Value| {
        let png = BASE64_STANDARD.decode(text.as_str().unwrap()).unwrap();
        image::load_from_memory_with_format(&png, ImageFormat::Png)
            .unwrap()
            .into_rgb8()
    };
    response.body["images"]
        .as_array()
        .unwrap()
        .iter()
        .map(decode_image)
        .collect()
}

async fn assert_edit_is_refunded(reply: ModelReply, expected_status: u16, expected_code: &str) {
    let server = TestServer::start().await;
    server.model.queue_reply(reply);

    let response = server.client.post_edit(json!({})).await;

    response.assert_error(expected_status, expected_code);
    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn edit_returns_model_result_for_one_credit() {
    let server = TestServer::start().await;

    let response = server.client.post_edit(json!({})).await;

    let [image] = decode_images(&response).try_into().unwrap();
    assert_eq!(image.dimensions(), (SMALL_PAGE_EDGE, SMALL_PAGE_EDGE));
    assert_eq!(image[(32, 32)], RED);
    assert_eq!(response.body["balance"], 1);
    assert_eq!(server.client.fetch_balance().await, 1);
}

#[tokio::test]
async fn edit_sends_prompt_and_style_hints_to_model() {
    let server = TestServer::start().await;
    let fields =
        json!({ "mode": "replace", "prompt": "a puppy", "style": "crayon", "lineWidth": 3, "palette": "#123abc" });

    server.client.post_edit(fields).await;

    let model_request = server.model.last_request_text();
    for expected_text in [
        "a puppy",
        "crayon",
        "#123abc",
        "match the existing line weight and palette",
    ] {
        assert!(
            model_request.contains(expected_text),
            "the prompt lacks {expected_text:?}"
        );
    }
}

#[tokio::test]
async fn describe_returns_picture_for_one_credit() {
    let server = TestServer::start().await;

    let response = server
        .client
        .post_describe(json!({ "prompt": "a lighthouse at dusk" }))
        .await;

    assert_eq!(decode_images(&response).len(), 1);
    assert_eq!(response.body["balance"], 1);
    assert!(server.model.last_request_text().contains("a lighthouse at dusk"));
}

#[tokio::test]
async fn layout_returns_picture_for_one_credit() {
    let server = TestServer::start().await;

    let response = send_request(server.client.build_layout(json!({}))).await;

    assert_eq!(decode_images(&response).len(), 1);
    assert_eq!(response.body["balance"], 1);
    assert!(
        server
            .model
            .last_request_text()
            .contains("cloud inside box (4,4,30,20)")
    );
}

#[tokio::test]
async fn three_versions_cost_three_credits() {
    let server = TestServer::start().await;
    server.client.post_redeem(json!({})).await;

    let response = server.client.post_edit(json!({ "versions": 3 })).await;

    assert_eq!(decode_images(&response).len(), 3);
    assert_eq!(response.body["balance"], 9);
}

#[tokio::test]
async fn refuses_cost_above_balance_without_calling_model() {
    let server = TestServer::start().await;

    let response = server.client.post_edit(json!({ "versions": 3 })).await;

    response.assert_error(402, "insufficient_credits");
    assert_eq!(server.model.call_count(), 0);
    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn fifty_concurrent_requests_on_balance_of_two_give_two_results() {
    let server = TestServer::start().await;

    let responses = join_all((0..50).map(|_| server.client.post_edit(json!({})))).await;

    let count_status = |status| responses.iter().filter(|response| response.status == status).count();
    assert_eq!((count_status(200), count_status(402)), (2, 48));
    assert_eq!(server.model.call_count(), 2);
    assert_eq!(server.client.fetch_balance().await, 0);
}

#[tokio::test]
async fn repeated_request_id_is_charged_once() {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;

    let response = server.client.post_edit(json!({ "requestId": request_id })).await;

    response.assert_error(409, "duplicate_request");
    assert_eq!(server.client.fetch_balance().await, 1);
}

#[tokio::test]
async fn refunds_model_failure() {
    assert_edit_is_refunded(ModelReply::create_failure(), 502, "model_failed").await;
}

#[tokio::test]
async fn refunds_model_refusal() {
    assert_edit_is_refunded(
        ModelReply::from_error(400, "moderation_blocked", ""),
        422,
        "model_refused",
    )
    .await;
}

#[tokio::test]
async fn refunds_exhausted_model_quota() {
    assert_edit_is_refunded(
        ModelReply::from_error(429, "insufficient_quota", ""),
        503,
        "unavailable",
    )
    .await;
}

#[tokio::test]
async fn refunds_flat_result() {
    let black_png = create_flat_png(SMALL_PAGE_EDGE, SMALL_PAGE_EDGE, BLACK);

    assert_edit_is_refunded(ModelReply::from_png(&black_png), 502, "model_failed").await;
}

#[tokio::test]
async fn refunds_unchanged_result() {
    assert_edit_is_refunded(
        ModelReply::from_png(&EditPictures::create_small().image),
        502,
        "model_failed",
    )
    .await;
}

#[tokio::test]
async fn refunds_model_timeout() {
    let server = TestServer::start_with(&[("IMAGE_MODEL_TIMEOUT_SECONDS", "1")]).await;
    server.model.pause_replies();

    let response = server.client.post_edit(json!({})).await;

    response.assert_error(504, "model_timeout");
    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn refunds_full_cost_when_result_is_partial() {
    let server = TestServer::start().await;
    server.client.post_redeem(json!({})).await;
    server.model.queue_reply(ModelReply::create_small_result());
    server.model.queue_reply(ModelReply::create_failure());

    let response = server.client.post_edit(json!({ "versions": 3 })).await;

    response.assert_error(502, "model_failed");
    assert_eq!(server.client.fetch_balance().await, 12);
}

#[tokio::test]
async fn holds_no_database_connection_during_model_call() {
    let server = TestServer::start_with(&[("DATABASE_POOL_SIZE", "1")]).await;

    let _response = server.start_paused_edit(Uuid::new_v4()).await;

    assert_eq!(server.client.fetch_balance().await, 1);
}

#[tokio::test]
async fn delivers_result_after_database_connections_drop() {
    let server = TestServer::start().await;
    let response = server.start_paused_edit(Uuid::new_v4()).await;

    server.database.terminate_server_connections().await;
    server.model.resume_replies();

    let response = response.await.unwrap();
    assert_eq!(decode_images(&response).len(), 1);
    assert_eq!(response.body["balance"], 1);
}
