use base64::prelude::{BASE64_STANDARD, Engine};
use futures_util::TryStreamExt;
use image::{Pixel, RgbaImage};
use serde_json::{Value, json};

use super::{EDGE, MockProvider, create_describe_input, create_image_response, create_sketch};
use crate::image_model::{DescribeInput, ResultImage};
use crate::imaging::tests::pictures::{RED, add_red_square, distort_picture};

async fn start_provider() -> MockProvider {
    MockProvider::start([create_image_response(&distort_picture(
        &add_red_square(&create_sketch()),
        (3, 2),
        [-6; 3],
    ))])
    .await
}

async fn decode_result(result: ResultImage) -> RgbaImage {
    let base64_png = result
        .into_base64_stream()
        .map_ok(Vec::from)
        .try_concat()
        .await
        .unwrap();
    image::load_from_memory(&BASE64_STANDARD.decode(base64_png).unwrap())
        .unwrap()
        .into_rgba8()
}

#[tokio::test]
async fn returns_corrected_edit_at_upload_size() {
    let result = decode_result(start_provider().await.generate_edit().await.unwrap().remove(0)).await;

    assert_eq!(result.dimensions(), (EDGE, EDGE));
    assert_eq!(result[(EDGE / 2, EDGE / 2)], RED.to_rgba());
}

#[tokio::test]
async fn limits_new_picture_to_2048_pixels() {
    let provider = start_provider().await;
    let model = provider.create_model();
    let input = DescribeInput {
        width: Some(4096),
        height: Some(4096),
        ..create_describe_input("a fox")
    };

    let mut results = model.generate(model.prepare_describe(input).unwrap(), 1).await.unwrap();

    assert_eq!(decode_result(results.remove(0)).await.dimensions(), (2048, 2048));
}

#[tokio::test]
async fn makes_one_call_per_version() {
    let provider = start_provider().await;

    let results = provider.generate_pictures(3).await.unwrap();

    assert_eq!((results.len(), provider.list_requests().await.len()), (3, 3));
}

#[tokio::test]
async fn sends_generation_as_json_with_extra_fields() {
    let mut provider = start_provider().await;
    provider.config.extra_fields.insert("quality".into(), "low".into());

    provider.generate_pictures(1).await.unwrap();

    let request = provider.list_requests().await.remove(0);
    let body: Value = request.body_json().unwrap();
    assert_eq!(request.url.path(), "/v1/images/generations");
    assert_eq!(
        body,
        json!({"model": "test-model", "prompt": body["prompt"], "n": 1, "size": "816x816", "quality": "low"})
    );
}

#[tokio::test]
async fn sends_edit_as_multipart_with_configured_mask_field() {
    let mut provider = start_provider().await;
    provider.config.mask_field = "mask_image".into();
    provider.config.extra_fields.insert("quality".into(), "low".into());

    provider.generate_edit().await.unwrap();

    let request = provider.list_requests().await.remove(0);
    let body = String::from_utf8_lossy(&request.body);
    assert_eq!(request.url.path(), "/v1/images/edits");
    for expected_part in [
        "name=\"quality\"\r\n\r\nlow\r\n",
        "name=\"n\"\r\n\r\n1\r\n",
        "name=\"size\"\r\n\r\n816x816\r\n",
        "name=\"image\"; filename=\"image.png\"\r\nContent-Type: image/png",
        "name=\"mask_image\"; filename=\"mask.png\"\r\nContent-Type: image/png",
    ] {
        assert!(body.contains(expected_part), "{expected_part}");
    }
}

#[tokio::test]
async fn sends_api_key_as_bearer_token() {
    let mut provider = start_provider().await;
    provider.config.api_key = Some("test-key".into());

    provider.generate_pictures(1).await.unwrap();

    assert_eq!(
        provider.list_requests().await[0].headers["authorization"],
        "Bearer test-key"
    );
}
