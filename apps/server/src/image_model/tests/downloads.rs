use std::io;

use axum::body::Body;
use axum::extract::State;
use axum::response::{IntoResponse, Response};
use axum::{Json, Router};
use bytes::Bytes;
use futures_util::stream;
use tokio::net::TcpListener;
use tokio::sync::watch;

use super::{create_describe_input, create_image_reply, create_sketch};
use crate::image_model::client::MAX_CONCURRENT_DOWNLOADS;
use crate::image_model::{ImageModel, ImageModelConfig};

const STALLED_PROMPT: &str = "stalled reply";

/// Answers `STALLED_PROMPT` with headers and a body that never arrives, which wiremock cannot do.
async fn answer_call(State(stalled_count): State<watch::Sender<usize>>, body: String) -> Response {
    if !body.contains(STALLED_PROMPT) {
        return Json(create_image_reply(&create_sketch())).into_response();
    }
    stalled_count.send_modify(|count| *count += 1);
    Body::from_stream(stream::pending::<io::Result<Bytes>>()).into_response()
}

#[tokio::test]
async fn stalled_replies_do_not_block_another_request() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}/v1", listener.local_addr().unwrap());
    let (count_sender, mut stalled_count) = watch::channel(0);
    let router = Router::new().fallback(answer_call).with_state(count_sender);
    tokio::spawn(axum::serve(listener, router).into_future());
    let model = ImageModel::new(ImageModelConfig::new(url.parse().unwrap(), "test-model", "Test")).unwrap();
    let prepare_job = |prompt| model.prepare_describe(create_describe_input(prompt)).unwrap();

    let stalled_request = model.generate(prepare_job(STALLED_PROMPT), MAX_CONCURRENT_DOWNLOADS);
    let later_request = async {
        stalled_count
            .wait_for(|&count| count == MAX_CONCURRENT_DOWNLOADS)
            .await
            .unwrap();
        model.generate(prepare_job("a fox"), 1).await
    };

    tokio::select! {
        result = stalled_request => panic!("stalled_request ended first: {result:?}"),
        result = later_request => assert!(result.is_ok(), "{result:?}"),
    }
}
