//! A multipart parser with a bounded buffer.
//!
//! axum's parser buffers the body until it finds the end of a field's headers, so a body that has none would be held
//! in memory in full.

use std::sync::Arc;
use std::sync::atomic::AtomicIsize;
use std::sync::atomic::Ordering::Relaxed;

use axum::BoxError;
use axum::body::Body;
use axum::extract::multipart::Field;
use axum::extract::{FromRequest, Multipart, Request};
use futures_util::StreamExt;

use crate::http::error::ApiError;

/// Several times a connection's buffer, because the parser reads ahead into the field's data.
const MAX_HEADER_BYTES: isize = 256 * 1024;

pub struct BoundedMultipart {
    parser: Multipart,
    /// The body fails once this is negative. It is `isize::MAX` while a field's data is read.
    remaining_bytes: Arc<AtomicIsize>,
}

impl BoundedMultipart {
    pub async fn from_request(request: Request) -> Result<Self, ApiError> {
        let remaining_bytes = Arc::new(AtomicIsize::new(isize::MAX));
        let request = request.map(|body| limit_body(body, remaining_bytes.clone()));
        let parser = Multipart::from_request(request, &())
            .await
            .map_err(|_| ApiError::invalid_request("Content-Type must be multipart/form-data with a boundary"))?;
        Ok(Self {
            parser,
            remaining_bytes,
        })
    }

    pub async fn next_field(&mut self) -> Result<Option<Field<'_>>, ApiError> {
        self.remaining_bytes.store(MAX_HEADER_BYTES, Relaxed);
        let field = self.parser.next_field().await;
        let is_over_limit = self.remaining_bytes.swap(isize::MAX, Relaxed) < 0;
        if field.is_err() && is_over_limit {
            return Err(ApiError::invalid_request(format!(
                "body must have at most {MAX_HEADER_BYTES} bytes before each field's data"
            )));
        }
        Ok(field?)
    }
}

fn limit_body(body: Body, remaining_bytes: Arc<AtomicIsize>) -> Body {
    Body::from_stream(body.into_data_stream().map(move |chunk| {
        let chunk = chunk?;
        if remaining_bytes.fetch_sub(chunk.len().cast_signed(), Relaxed) < 0 {
            return Err(BoxError::from("remaining_bytes is negative"));
        }
        Ok(chunk)
    }))
}
