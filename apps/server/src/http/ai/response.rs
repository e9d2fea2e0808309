//! The responses of the three charged routes.

use std::collections::BTreeMap;
use std::io;

use axum::body::Body;
use axum::http::header::{CONTENT_LENGTH, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use futures_util::StreamExt;
use futures_util::stream::{self, BoxStream};
use utoipa::openapi::{self, Content, Ref, RefOr, ResponseBuilder};
use utoipa::{IntoResponses, ToSchema};

use crate::http::error::ApiError;
use crate::image_model::ResultImage;

#[derive(ToSchema)]
pub struct ImagesResponse {
    /// One base64 PNG per version.
    #[schema(value_type = Vec<String>)]
    pub images: Vec<ResultImage>,
    pub balance: i32,
}

/// Streams the JSON from the images' temporary files, so that a slow download holds no image in memory.
/// Base64 needs no JSON escaping.
impl IntoResponse for ImagesResponse {
    fn into_response(self) -> Response {
        let mut body = BodyBuilder::default();
        body.push_text(r#"{"images":[""#);
        for (index, image) in self.images.into_iter().enumerate() {
            if index > 0 {
                body.push_text(r#"",""#);
            }
            body.push_image(image);
        }
        body.push_text(format!(r#""],"balance":{}}}"#, self.balance));

        let headers = [
            (CONTENT_TYPE, "application/json".to_owned()),
            (CONTENT_LENGTH, body.length.to_string()),
        ];
        (headers, Body::from_stream(stream::iter(body.parts).flatten())).into_response()
    }
}

#[derive(Default)]
struct BodyBuilder {
    parts: Vec<BoxStream<'static, io::Result<Bytes>>>,
    length: u64,
}

impl BodyBuilder {
    fn push_text(&mut self, text: impl Into<Bytes>) {
        let bytes = text.into();
        self.length += bytes.len() as u64;
        self.parts.push(stream::iter([Ok(bytes)]).boxed());
    }

    fn push_image(&mut self, image: ResultImage) {
        self.length += image.base64_length();
        self.parts.push(image.into_base64_stream().boxed());
    }
}

/// The error responses of a charged route, for the OpenAPI document. None of them costs a credit.
pub struct GenerationErrors;

impl IntoResponses for GenerationErrors {
    fn responses() -> BTreeMap<String, RefOr<openapi::Response>> {
        let descriptions = [
            ("400", "`invalid_request`"),
            ("402", "`insufficient_credits`"),
            (
                "409",
                "`duplicate_request`: the requestId was already used or was cancelled",
            ),
            ("413", "`payload_too_large`"),
            ("422", "`model_refused`"),
            ("429", "`rate_limited`"),
            ("502", "`model_failed`"),
            ("503", "`unavailable`"),
            ("504", "`model_timeout`"),
        ];
        BTreeMap::from(descriptions.map(|(status, description)| {
            let content = Content::new(Some(Ref::from_schema_name(ApiError::name())));
            let response = ResponseBuilder::new()
                .description(description)
                .content("application/json", content);
            (status.to_owned(), response.into())
        }))
    }
}
