//! Middleware around every route.

use std::sync::Arc;
use std::time::{Duration, Instant};

use axum::body::{Body, HttpBody};
use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;
use futures_util::{StreamExt, stream};
use tokio::sync::Mutex;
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

/// Discards the rest of a refused request's body, in the background.
///
/// Closing a socket with unread data resets it, and a client that is still uploading would then see a network error
/// in place of the refusal.
pub async fn drain_refused_body(request: Request, next: Next) -> Response {
    if request.body().is_end_stream() {
        return next.run(request).await;
    }
    let (parts, body) = request.into_parts();
    let chunks = Arc::new(Mutex::new(body.into_data_stream()));
    let handler_chunks = stream::unfold(chunks.clone(), async |chunks| {
        let chunk = chunks.lock().await.next().await?;
        Some((chunk, chunks))
    });

    let response = next
        .run(Request::from_parts(parts, Body::from_stream(handler_chunks.fuse())))
        .await;
    if !response.status().is_success() {
        tokio::spawn(timeout(DRAIN_TIMEOUT, async move {
            while let Some(Ok(_)) = chunks.lock().await.next().await {}
        }));
    }
    response
}
