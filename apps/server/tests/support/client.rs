//! An API client for one install on one server.

use bytes::Bytes;
use reqwest::multipart::{Form, Part};
use reqwest::{Client, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::pictures::{EditPictures, SMALL_PAGE_EDGE};

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    /// `Null` for an empty body.
    pub body: Value,
}

impl ApiResponse {
    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(
            actual,
            (expected_status, Some(expected_code)),
            "{}",
            self.body["message"]
        );
    }

    #[track_caller]
    pub fn assert_message_contains(&self, expected_text: &str) {
        let message = self.body["message"].as_str().unwrap();
        assert!(
            message.contains(expected_text),
            "expected {expected_text:?} in {message:?}"
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field_name: &str) {
        self.assert_error(400, "invalid_request");
        self.assert_message_contains(field_name);
    }
}

pub async fn try_send_request(request: RequestBuilder) -> reqwest::Result<ApiResponse> {
    let response = request.send().await?;
    let status = response.status().as_u16();
    let bytes = response.bytes().await?;
    let body = if bytes.is_empty() {
        Value::Null
    } else {
        serde_json::from_slice(&bytes).unwrap()
    };
    Ok(ApiResponse { status, body })
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    try_send_request(request).await.unwrap()
}

/// Each `fields` argument is a JSON object that is merged over a valid request. A null value removes the field.
#[derive(Clone)]
pub struct ApiClient {
    pub address: String,
    pub install_id: Uuid,
    http: Client,
}

impl ApiClient {
    pub fn new(address: &str) -> Self {
        Self {
            address: address.to_owned(),
            install_id: Uuid::new_v4(),
            http: Client::builder().no_proxy().tls_certs_only([]).build().unwrap(),
        }
    }

    pub fn with_new_install(&self) -> Self {
        Self {
            install_id: Uuid::new_v4(),
            ..self.clone()
        }
    }

    pub fn with_address(&self, address: &str) -> Self {
        Self {
            address: address.to_owned(),
            ..self.clone()
        }
    }

    pub fn build_get(&self, path: &str) -> RequestBuilder {
        self.http.get(format!("http://{}{path}", self.address))
    }

    pub fn build_post(&self, path: &str) -> RequestBuilder {
        self.http.post(format!("http://{}{path}", self.address))
    }

    pub fn build_json_post(&self, path: &str, fields: Value) -> RequestBuilder {
        self.build_post(path)
            .json(&merge_fields(json!({ "installId": self.install_id }), fields))
    }

    pub fn build_get_credits(&self) -> RequestBuilder {
        self.build_get(&format!("/credits?installId={}", self.install_id))
    }

    pub fn build_edit(&self, pictures: &EditPictures, fields: Value) -> RequestBuilder {
        let form = self
            .build_edit_fields(fields)
            .part("image", build_png_part(&pictures.image))
            .part("mask", build_png_part(&pictures.mask));
        self.build_post("/ai/edit").multipart(form)
    }

    pub fn build_edit_fields(&self, fields: Value) -> Form {
        let fields = merge_fields(
            json!({ "installId": self.install_id, "mode": "fix", "versions": 1 }),
            fields,
        );
        fields
            .as_object()
            .unwrap()
            .iter()
            .fold(Form::new(), |form, (name, value)| {
                form.text(name.clone(), value.as_str().map_or(value.to_string(), str::to_owned))
            })
    }

    pub fn build_describe(&self, fields: Value) -> RequestBuilder {
        self.build_new_picture(
            "/ai/describe",
            json!({ "prompt": "a lighthouse", "style": "watercolor" }),
            fields,
        )
    }

    pub fn build_layout(&self, fields: Value) -> RequestBuilder {
        let regions = json!([{ "name": "cloud", "box": { "x": 4, "y": 4, "w": 30, "h": 20 } }]);
        self.build_new_picture("/ai/layout", json!({ "regions": regions }), fields)
    }

    pub fn build_cancel(&self, request_id: Uuid) -> RequestBuilder {
        self.build_json_post("/ai/cancel", json!({ "requestId": request_id }))
    }

    pub async fn fetch_credits(&self) -> Value {
        let response = send_request(self.build_get_credits()).await;
        assert_eq!(response.status, 200, "{}", response.body);
        response.body
    }

    pub async fn fetch_balance(&self) -> i64 {
        self.fetch_credits().await["balance"].as_i64().unwrap()
    }

    pub async fn post_json(&self, path: &str, fields: Value) -> ApiResponse {
        send_request(self.build_json_post(path, fields)).await
    }

    pub async fn post_edit(&self, fields: Value) -> ApiResponse {
        send_request(self.build_edit(&EditPictures::create_small(), fields)).await
    }

    pub async fn post_describe(&self, fields: Value) -> ApiResponse {
        send_request(self.build_describe(fields)).await
    }

    pub async fn post_cancel(&self, request_id: Uuid) -> ApiResponse {
        send_request(self.build_cancel(request_id)).await
    }

    /// By default, a new order for the pack of 10.
    pub async fn post_redeem(&self, fields: Value) -> ApiResponse {
        let defaults = json!({ "packId": "credits_10", "orderId": Uuid::new_v4(), "receipt": "receipt" });
        self.post_json("/credits/redeem", merge_fields(defaults, fields)).await
    }

    pub async fn post_transfer_from(&self, source: &Self) -> ApiResponse {
        self.post_json("/credits/transfer", json!({ "sourceInstallId": source.install_id }))
            .await
    }

    /// Completes a request that costs one credit, and returns its `requestId`.
    pub async fn spend_credit(&self) -> Uuid {
        let request_id = Uuid::new_v4();
        let response = self.post_describe(json!({ "requestId": request_id })).await;
        assert_eq!(response.status, 200, "{}", response.body);
        request_id
    }

    fn build_new_picture(&self, path: &str, defaults: Value, fields: Value) -> RequestBuilder {
        let page = json!({ "versions": 1, "width": SMALL_PAGE_EDGE, "height": SMALL_PAGE_EDGE });
        self.build_json_post(path, merge_fields(merge_fields(page, defaults), fields))
    }
}

pub fn build_png_part(png: &Bytes) -> Part {
    Part::stream(png.clone())
        .file_name("upload.png")
        .mime_str("image/png")
        .unwrap()
}

fn merge_fields(mut base: Value, fields: Value) -> Value {
    let merged = base.as_object_mut().unwrap();
    merged.extend(fields.as_object().unwrap().clone());
    merged.retain(|_, value| !value.is_null());
    base
}
