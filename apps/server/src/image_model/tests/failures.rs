use std::time::Duration;

use image::RgbImage;
use serde_json::json;
use wiremock::ResponseTemplate;

use super::{EDGE, MockProvider, create_image_response, create_sketch};
use crate::image_model::ModelError;
use crate::imaging::tests::pictures::{INK, PAPER, draw_sketch};

fn create_error_response(status: u16, code: &str) -> ResponseTemplate {
    ResponseTemplate::new(status).set_body_json(json!({"error": {"code": code, "message": "Cannot draw a fox"}}))
}

/// Returns the error of a one-version request, and the number of calls that it made.
async fn generate_with_response(response: ResponseTemplate) -> (ModelError, usize) {
    let provider = MockProvider::start([response]).await;
    (
        provider.generate_pictures(1).await.unwrap_err(),
        provider.list_requests().await.len(),
    )
}

#[tokio::test]
async fn retries_server_errors_and_rate_limits() {
    for (status, code) in [(500, "server_error"), (429, "rate_limit_exceeded"), (429, "slow_down")] {
        let rejection = create_error_response(status, code).insert_header("retry-after-ms", "0");
        let provider = MockProvider::start([rejection, create_image_response(&create_sketch())]).await;

        assert!(provider.generate_pictures(1).await.is_ok(), "{status} {code}");
    }
}

#[tokio::test]
async fn stops_after_three_attempts() {
    let outcome = generate_with_response(ResponseTemplate::new(503).insert_header("retry-after", "0")).await;

    assert!(matches!(outcome, (ModelError::Failed(_), 3)), "{outcome:?}");
}

#[tokio::test]
async fn does_not_retry_when_requested_delay_passes_the_deadline() {
    let headers = [
        ("retry-after-ms", "120000"),
        ("retry-after", "120"),
        ("retry-after", "Fri, 01 Jan 2100 00:00:00 GMT"),
    ];
    for (name, value) in headers {
        let outcome = generate_with_response(ResponseTemplate::new(503).insert_header(name, value)).await;

        assert!(
            matches!(outcome, (ModelError::Failed(_), 1)),
            "{name}: {value}: {outcome:?}"
        );
    }
}

#[tokio::test]
async fn does_not_retry_client_errors() {
    for (status, code) in [(400, "unknown_parameter"), (401, "invalid_api_key"), (429, "other")] {
        let outcome = generate_with_response(create_error_response(status, code)).await;

        assert!(matches!(outcome, (ModelError::Failed(_), 1)), "{outcome:?}");
    }
}

#[tokio::test]
async fn reports_moderation_as_refusal() {
    for code in ["moderation_blocked", "content_policy_violation"] {
        let outcome = generate_with_response(create_error_response(400, code)).await;

        assert!(matches!(outcome, (ModelError::Refused, 1)), "{outcome:?}");
    }
}

#[tokio::test]
async fn reports_exhausted_quota_without_retry() {
    let responses = [
        create_error_response(429, "credit_balance_exhausted"),
        create_error_response(429, "project_spend_limit_exceeded"),
        ResponseTemplate::new(429).set_body_json(json!({"error": {"type": "insufficient_quota", "code": null}})),
    ];
    for response in responses {
        let outcome = generate_with_response(response).await;

        assert!(matches!(outcome, (ModelError::QuotaExhausted, 1)), "{outcome:?}");
    }
}

#[tokio::test]
async fn keeps_provider_message_out_of_error() {
    let (error, _) = generate_with_response(create_error_response(400, "invalid_value")).await;

    assert_eq!(
        error.to_string(),
        r#"the image model failed: status 400 Bad Request, code "invalid_value", param """#
    );
}

#[tokio::test]
async fn times_out_when_provider_does_not_reply() {
    let mut provider = MockProvider::start([ResponseTemplate::new(200).set_delay(Duration::from_secs(600))]).await;
    provider.config.timeout = Duration::from_millis(50);

    assert!(matches!(provider.generate_pictures(1).await, Err(ModelError::Timeout)));
}

#[tokio::test]
async fn fails_when_one_of_three_versions_is_missing() {
    let success = create_image_response(&create_sketch());
    let empty_reply = ResponseTemplate::new(200).set_body_json(json!({"data": []}));
    let provider = MockProvider::start([success.clone(), success, empty_reply]).await;

    assert!(matches!(
        provider.generate_pictures(3).await,
        Err(ModelError::Failed(_))
    ));
}

#[tokio::test]
async fn rejects_unusable_reply() {
    let create_reply = |image| ResponseTemplate::new(200).set_body_json(json!({"data": [image]}));
    let cases = [
        (create_reply(json!({"url": "/result.png"})), "no base64 image"),
        (create_reply(json!({"b64_json": "AAAA"})), "not a decodable image"),
        (create_image_response(&RgbImage::new(3841, 1)), "not a decodable image"),
        (
            create_image_response(&draw_sketch(2 * EDGE, EDGE, INK, PAPER)),
            "must have the shape of 816x816, got 192x96",
        ),
        (create_image_response(&RgbImage::new(EDGE, EDGE)), "one flat color"),
        (
            ResponseTemplate::new(200).set_body_bytes(vec![b' '; 25 * 1024 * 1024]),
            "exceeds the size limit",
        ),
    ];
    for (response, expected_message) in cases {
        let (error, _) = generate_with_response(response).await;

        assert!(error.to_string().contains(expected_message), "{error}");
    }
}

#[tokio::test]
async fn rejects_unchanged_edit() {
    let provider = MockProvider::start([create_image_response(&create_sketch())]).await;

    let error = provider.generate_edit().await.unwrap_err();

    assert!(error.to_string().contains("unchanged inside the mask"), "{error}");
}
