use bytes::Bytes;
use serde_json::json;

use crate::support::client::{build_png_part, send_request};
use crate::support::pictures::{BLACK, EditPictures, SMALL_PAGE_EDGE, WHITE, create_flat_png};
use crate::test_server::TestServer;

async fn assert_nothing_was_reserved(server: &TestServer) {
    assert_eq!(server.model.call_count(), 0);
    assert_eq!(
        server.database.fetch_integer("SELECT count(*) FROM ai_requests").await,
        0
    );
}

#[tokio::test]
async fn edit_names_invalid_text_field() {
    let server = TestServer::start().await;
    let cases = [
        ("installId", json!({ "installId": null })),
        ("installId", json!({ "installId": "1 OR 1=1" })),
        ("requestId", json!({ "requestId": "7" })),
        ("mode", json!({ "mode": null })),
        ("mode", json!({ "mode": "erase" })),
        ("prompt", json!({ "mode": "add" })),
        ("prompt", json!({ "mode": "replace", "prompt": "   " })),
        ("prompt", json!({ "prompt": "a".repeat(201) })),
        ("prompt", json!({ "prompt": "a".repeat(5000) })),
        ("style", json!({ "style": "oil" })),
        ("versions", json!({ "versions": 2 })),
        ("versions", json!({ "versions": -1 })),
        ("lineWidth", json!({ "lineWidth": "NaN" })),
        ("palette", json!({ "palette": "red" })),
    ];

    for (field_name, fields) in cases {
        server.client.post_edit(fields).await.assert_invalid_field(field_name);
    }
    assert_nothing_was_reserved(&server).await;
}

#[tokio::test]
async fn edit_names_invalid_file() {
    let server = TestServer::start().await;
    let valid = EditPictures::create_small();
    let with_image = |image| ("image", EditPictures { image, ..valid.clone() });
    let with_mask = |mask| ("mask", EditPictures { mask, ..valid.clone() });
    let cases = [
        with_image(Bytes::new()),
        with_image(Bytes::from("not a PNG")),
        with_image(valid.image.slice(..valid.image.len() / 2)),
        with_mask(create_flat_png(32, 32, WHITE)),
        with_mask(create_flat_png(SMALL_PAGE_EDGE, SMALL_PAGE_EDGE, BLACK)),
    ];

    for (field_name, pictures) in cases {
        send_request(server.client.build_edit(&pictures, json!({})))
            .await
            .assert_invalid_field(field_name);
    }
    assert_nothing_was_reserved(&server).await;
}

#[tokio::test]
async fn edit_names_missing_file() {
    let server = TestServer::start().await;
    let image = build_png_part(&EditPictures::create_small().image);
    let form = server.client.build_edit_fields(json!({})).part("image", image);

    let response = send_request(server.client.build_post("/ai/edit").multipart(form)).await;

    response.assert_invalid_field("mask");
}

#[tokio::test]
async fn edit_names_repeated_field() {
    let server = TestServer::start().await;
    let form = server.client.build_edit_fields(json!({})).text("versions", "3");

    let response = send_request(server.client.build_post("/ai/edit").multipart(form)).await;

    response.assert_invalid_field("versions");
}

#[tokio::test]
async fn edit_refuses_json_body() {
    let server = TestServer::start().await;

    server
        .client
        .post_json("/ai/edit", json!({}))
        .await
        .assert_invalid_field("Content-Type");
}

#[tokio::test]
async fn edit_counts_prompt_length_in_characters() {
    let server = TestServer::start().await;

    let response = server
        .client
        .post_edit(json!({ "mode": "add", "prompt": "🐶".repeat(200) }))
        .await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn edit_refuses_file_over_10_mebibytes() {
    let server = TestServer::start().await;

    for byte_count in [10 * 1024 * 1024 + 1, 30 * 1024 * 1024] {
        let pictures = EditPictures {
            image: vec![0; byte_count].into(),
            ..EditPictures::create_small()
        };
        let response = send_request(server.client.build_edit(&pictures, json!({}))).await;

        response.assert_error(413, "payload_too_large");
        response.assert_message_contains("image");
    }
    assert_nothing_was_reserved(&server).await;
}

#[tokio::test]
async fn edit_refuses_image_over_1536_pixels() {
    let server = TestServer::start().await;
    let pictures = EditPictures {
        image: create_flat_png(1537, 16, WHITE),
        ..EditPictures::create_small()
    };

    let response = send_request(server.client.build_edit(&pictures, json!({}))).await;

    response.assert_error(413, "payload_too_large");
    response.assert_message_contains("image");
}

#[tokio::test]
async fn edit_refuses_unterminated_preamble_or_field_headers() {
    let server = TestServer::start().await;

    for prefix in ["", "--boundary\r\nContent-Disposition: "] {
        let request = server
            .client
            .build_post("/ai/edit")
            .header("content-type", "multipart/form-data; boundary=boundary")
            .body(prefix.to_owned() + &"a".repeat(1024 * 1024));

        let response = send_request(request).await;

        response.assert_error(400, "invalid_request");
        response.assert_message_contains("before each field's data");
    }
}

#[tokio::test]
async fn edit_refuses_field_name_over_4096_bytes() {
    let server = TestServer::start().await;

    let response = server.client.post_edit(json!({ "a".repeat(4097): "value" })).await;

    response.assert_error(400, "invalid_request");
    response.assert_message_contains("field names");
}

#[tokio::test]
async fn describe_names_invalid_field() {
    let server = TestServer::start().await;
    let cases = [
        ("installId", json!({ "installId": 7 })),
        ("prompt", json!({ "prompt": null })),
        ("prompt", json!({ "prompt": "" })),
        ("prompt", json!({ "prompt": "a".repeat(301) })),
        ("style", json!({ "style": "oil" })),
        ("versions", json!({ "versions": 0 })),
        ("versions", json!({ "versions": "1" })),
        ("width", json!({ "width": 4097 })),
    ];

    for (field_name, fields) in cases {
        server
            .client
            .post_describe(fields)
            .await
            .assert_invalid_field(field_name);
    }
    assert_nothing_was_reserved(&server).await;
}

#[tokio::test]
async fn layout_names_invalid_regions() {
    let server = TestServer::start().await;
    let build_region = |name: &str, width: i32| json!({ "name": name, "box": { "x": 0, "y": 0, "w": width, "h": 20 } });
    let cases = [
        vec![],
        vec![build_region("cloud", 20); 9],
        vec![build_region("", 20)],
        vec![build_region(&"a".repeat(41), 20)],
        vec![build_region("cloud", -5)],
    ];

    for regions in cases {
        let response = send_request(server.client.build_layout(json!({ "regions": regions }))).await;
        response.assert_invalid_field("regions");
    }
    assert_nothing_was_reserved(&server).await;
}

#[tokio::test]
async fn redeem_names_invalid_field() {
    let server = TestServer::start().await;
    let cases = [
        ("packId", json!({ "packId": "credits_1000" })),
        ("orderId", json!({ "orderId": "" })),
        ("orderId", json!({ "orderId": "a\u{0}b" })),
        ("orderId", json!({ "orderId": "a".repeat(1025) })),
        ("receipt", json!({ "receipt": "a".repeat(32_769) })),
    ];

    for (field_name, fields) in cases {
        server.client.post_redeem(fields).await.assert_invalid_field(field_name);
    }
    assert_eq!(server.client.fetch_balance().await, 2);
}

#[tokio::test]
async fn credits_names_invalid_install_id() {
    let server = TestServer::start().await;

    for path in ["/credits", "/credits?installId=abc", "/credits/live?installId=abc"] {
        send_request(server.client.build_get(path))
            .await
            .assert_invalid_field("installId");
    }
}

#[tokio::test]
async fn refuses_malformed_json() {
    let server = TestServer::start().await;
    let request = server
        .client
        .build_post("/ai/describe")
        .header("content-type", "application/json")
        .body("{");

    send_request(request).await.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn refuses_json_over_64_kibibytes() {
    let server = TestServer::start().await;

    for byte_count in [64 * 1024, 8 * 1024 * 1024] {
        let response = server
            .client
            .post_describe(json!({ "prompt": "a".repeat(byte_count) }))
            .await;
        response.assert_error(413, "payload_too_large");
    }
}

#[tokio::test]
async fn unknown_route_has_error_body() {
    let server = TestServer::start().await;

    send_request(server.client.build_get("/unknown"))
        .await
        .assert_error(404, "invalid_request");
}

#[tokio::test]
async fn unsupported_method_has_error_body() {
    let server = TestServer::start().await;

    send_request(server.client.build_get("/ai/edit"))
        .await
        .assert_error(405, "invalid_request");
}
