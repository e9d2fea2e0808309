//! Reads the replies of the Images protocol.
//!
//! Provider messages and parser errors can quote the prompt, so neither is copied into a [`ModelError`].

use std::borrow::Cow;
use std::time::Duration;

use base64::Engine;
use base64::engine::Simd;
use base64::engine::general_purpose::PAD;
use chrono::{DateTime, Utc};
use reqwest::header::HeaderMap;
use reqwest::{Response, StatusCode};
use serde::Deserialize;
use serde_json::Value;

use super::error::ModelError;

const MAX_ERROR_BODY_BYTES: usize = 64 * 1024;

#[derive(Deserialize)]
struct ImagesReply<'a> {
    #[serde(borrow)]
    data: Vec<ReplyImage<'a>>,
}

#[derive(Deserialize)]
struct ReplyImage<'a> {
    #[serde(borrow)]
    b64_json: Cow<'a, str>,
}

pub enum Rejection {
    Permanent(ModelError),
    Retryable {
        error: ModelError,
        retry_after: Option<Duration>,
    },
}

/// Returns the encoded image in the body of a successful reply.
pub fn parse_image(body: &[u8]) -> Result<Vec<u8>, ModelError> {
    serde_json::from_slice::<ImagesReply>(body)
        .ok()
        .and_then(|reply| Simd::standard(PAD).decode(reply.data.first()?.b64_json.as_bytes()).ok())
        .ok_or_else(|| ModelError::Failed("the reply has no base64 image in data[0].b64_json".into()))
}

/// Classifies a reply whose status is not a success.
pub async fn read_rejection(response: Response) -> Rejection {
    let status = response.status();
    let retry_after = parse_retry_after(response.headers());
    let body = read_error_body(response).await;
    let [code, error_type, parameter] = ["code", "type", "param"].map(|name| get_identifier(&body["error"][name]));

    if matches!(code, "moderation_blocked" | "content_policy_violation") {
        return Rejection::Permanent(ModelError::Refused);
    }
    if code == "credit_balance_exhausted"
        || code.ends_with("_spend_limit_exceeded")
        || error_type == "insufficient_quota"
    {
        return Rejection::Permanent(ModelError::QuotaExhausted);
    }
    let error = ModelError::Failed(format!("status {status}, code {code:?}, param {parameter:?}"));
    let is_rate_limited =
        status == StatusCode::TOO_MANY_REQUESTS && matches!(code, "rate_limit_exceeded" | "slow_down");
    if is_rate_limited || status.is_server_error() {
        Rejection::Retryable { error, retry_after }
    } else {
        Rejection::Permanent(error)
    }
}

/// Returns `Value::Null` for a body that is not JSON, such as a proxy's error page.
async fn read_error_body(mut response: Response) -> Value {
    let mut body = Vec::new();
    while body.len() < MAX_ERROR_BODY_BYTES
        && let Ok(Some(chunk)) = response.chunk().await
    {
        body.extend_from_slice(&chunk);
    }
    serde_json::from_slice(&body).unwrap_or_default()
}

/// Returns an empty string for free text and for values that are not strings.
fn get_identifier(value: &Value) -> &str {
    value
        .as_str()
        .filter(|text| text.bytes().all(|byte| byte.is_ascii_alphanumeric() || byte == b'_'))
        .unwrap_or_default()
}

fn parse_retry_after(headers: &HeaderMap) -> Option<Duration> {
    let get_header = |name: &str| headers.get(name)?.to_str().ok();
    let parse_seconds = |text: &str| Duration::try_from_secs_f64(text.parse().ok()?).ok();
    if let Some(duration) = get_header("retry-after-ms").and_then(parse_seconds) {
        return Some(duration / 1000);
    }
    let retry_after = get_header("retry-after")?;
    parse_seconds(retry_after).or_else(|| {
        let retry_time = DateTime::parse_from_rfc2822(retry_after).ok()?;
        Some((retry_time.to_utc() - Utc::now()).to_std().unwrap_or_default())
    })
}
