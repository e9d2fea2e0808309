//! Middleware around every route.

use std::mem;
use std::time::{Duration, Instant};

use axum::body::{Body, BodyDataStream, HttpBody};
use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;
use futures_util::{StreamExt, stream};
use tokio::time::timeout;
use tracing::Instrument;

const DRAIN_TIMEOUT: Duration = Duration::from_secs(30);

/// Logs the route and never the URI, whose query string holds the installId.
pub async fn log_request(route: MatchedPath, request: Request, next: Next) -> Response {
    let span = tracing::info_span!("request", route = route.as_str());
    let is_read = request.method().is_safe();
    let start_time = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;

    let status = response.status().as_u16();
    let elapsed_ms = start_time.elapsed().as_millis();
    if is_read && status < 400 {
        tracing::debug!(parent: &span, status, elapsed_ms);
    } else {
        tracing::info!(parent: &span, status, elapsed_ms);
    }
    response
}

/// Discards, in the background, the part of a request's body that its handler does not read.
///
/// Closing a socket with unread data resets it, so a client that is still uploading would see a network error in place
/// of a refusal. Unread data, such as the line break after the last multipart boundary, also hides a disconnect.
pub async fn drain_unread_body(request: Request) -> Request {
    if request.body().is_end_stream() {
        return request;
    }
    request.map(|body| {
        let chunks = stream::unfold(DrainOnDrop(body.into_data_stream()), async |mut body| {
            let chunk = body.0.next().await?;
            Some((chunk, body))
        });
        Body::from_stream(chunks.fuse())
    })
}

struct DrainOnDrop(BodyDataStream);

impl Drop for DrainOnDrop {
    fn drop(&mut self) {
        let mut chunks = mem::replace(&mut self.0, Body::empty().into_data_stream());
        tokio::spawn(timeout(DRAIN_TIMEOUT, async move {
            while let Some(Ok(_)) = chunks.next().await {}
        }));
    }
}
