//! A mock of the Images protocol on loopback. Unlike wiremock, it can hold calls open and see them aborted.

use std::collections::VecDeque;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Arc, Mutex};
use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, State};
use axum::http::StatusCode;
use axum::response::IntoResponse;
use axum::routing::post;
use base64::prelude::{BASE64_STANDARD, Engine};
use bytes::Bytes;
use serde_json::json;
use tokio::net::TcpListener;
use tokio::sync::watch;
use tokio_util::task::{AbortOnDropHandle, TaskTracker};

use super::pictures::EditPictures;
use super::wait_until;

#[derive(Clone)]
pub struct ModelReply {
    status: StatusCode,
    body: Bytes,
    delay: Duration,
}

impl ModelReply {
    pub fn from_png(png: &[u8]) -> Self {
        let body = json!({ "data": [{ "b64_json": BASE64_STANDARD.encode(png) }] });
        Self {
            status: StatusCode::OK,
            body: body.to_string().into(),
            delay: Duration::ZERO,
        }
    }

    pub fn from_error(status: u16, code: &str, message: &str) -> Self {
        let body = json!({ "error": { "code": code, "type": code, "message": message } });
        Self {
            status: status.try_into().unwrap(),
            body: body.to_string().into(),
            delay: Duration::ZERO,
        }
    }

    pub fn create_small_result() -> Self {
        Self::from_png(&EditPictures::create_small().result)
    }

    /// An error that the client does not retry.
    pub fn create_failure() -> Self {
        Self::from_error(400, "invalid_value", "failed")
    }

    #[allow(dead_code, reason = "only the benchmarks use it")]
    pub fn with_delay(self, delay: Duration) -> Self {
        Self { delay, ..self }
    }
}

struct ModelState {
    default_reply: ModelReply,
    queued_replies: Mutex<VecDeque<ModelReply>>,
    last_request_body: Mutex<Bytes>,
    call_count: AtomicUsize,
    open_calls: TaskTracker,
    is_paused: watch::Sender<bool>,
}

pub struct MockModel {
    pub url: String,
    state: Arc<ModelState>,
    _server: AbortOnDropHandle<std::io::Result<()>>,
}

impl MockModel {
    pub async fn start(default_reply: ModelReply) -> Self {
        let state = Arc::new(ModelState {
            default_reply,
            queued_replies: Mutex::default(),
            last_request_body: Mutex::default(),
            call_count: AtomicUsize::new(0),
            open_calls: TaskTracker::new(),
            is_paused: watch::Sender::new(false),
        });
        let router = Router::new()
            .route("/v1/images/{operation}", post(answer_call))
            .layer(DefaultBodyLimit::disable())
            .with_state(state.clone());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        Self {
            url: format!("http://{}/v1", listener.local_addr().unwrap()),
            state,
            _server: AbortOnDropHandle::new(tokio::spawn(axum::serve(listener, router).into_future())),
        }
    }

    /// Each queued reply answers one call, in place of the default reply.
    pub fn queue_reply(&self, reply: ModelReply) {
        self.state.queued_replies.lock().unwrap().push_back(reply);
    }

    pub fn pause_replies(&self) {
        self.state.is_paused.send_replace(true);
    }

    pub fn resume_replies(&self) {
        self.state.is_paused.send_replace(false);
    }

    pub fn call_count(&self) -> usize {
        self.state.call_count.load(Ordering::SeqCst)
    }

    pub fn last_request_text(&self) -> String {
        String::from_utf8_lossy(&self.state.last_request_body.lock().unwrap()).into_owned()
    }

    pub async fn wait_for_open_calls(&self, expected_count: usize) {
        let description = format!("the model has {expected_count} open calls");
        wait_until(&description, async || self.state.open_calls.len() == expected_count).await;
    }
}

async fn answer_call(State(state): State<Arc<ModelState>>, body: Bytes) -> impl IntoResponse {
    let _open_call = state.open_calls.token();
    state.call_count.fetch_add(1, Ordering::SeqCst);
    *state.last_request_body.lock().unwrap() = body;
    let queued_reply = state.queued_replies.lock().unwrap().pop_front();
    let reply = queued_reply.unwrap_or_else(|| state.default_reply.clone());

    state
        .is_paused
        .subscribe()
        .wait_for(|is_paused| !is_paused)
        .await
        .unwrap();
    if !reply.delay.is_zero() {
        tokio::time::sleep(reply.delay).await;
    }
    (reply.status, [("content-type", "application/json")], reply.body)
}
