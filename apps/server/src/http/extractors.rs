//! Request parsing that fails with an [`ApiError`]. axum's own JSON rejection can be 422, our status for a refusal.

use std::ops::RangeInclusive;
use std::sync::Arc;
use std::time::Duration;

use axum::Json;
use axum::extract::{FromRequest, FromRequestParts, Query, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use tokio::time::timeout;
use utoipa::IntoParams;
use uuid::Uuid;

use super::error::ApiError;
use crate::config::Limits;
use crate::state::AppState;

pub const MAX_JSON_BYTES: usize = 64 * 1024;

pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest<Arc<AppState>> for JsonBody<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &Arc<AppState>) -> Result<Self, ApiError> {
        match limit_upload_time(&state.config.limits, Json::from_request(request, state)).await? {
            Ok(Json(body)) => Ok(Self(body)),
            Err(rejection) if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE => {
                Err(ApiError::body_too_large(MAX_JSON_BYTES))
            }
            Err(rejection) => Err(ApiError::invalid_request(rejection.body_text())),
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct InstallQuery {
    pub install_id: Uuid,
}

impl<S: Sync> FromRequestParts<S> for InstallQuery {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, ApiError> {
        match Query::try_from_uri(&parts.uri) {
            Ok(Query(query)) => Ok(query),
            Err(rejection) => Err(ApiError::invalid_request(rejection.body_text())),
        }
    }
}

pub async fn limit_upload_time<T>(limits: &Limits, read_body: impl Future<Output = T>) -> Result<T, ApiError> {
    let seconds = limits.upload_timeout_seconds;
    timeout(Duration::from_secs(seconds), read_body)
        .await
        .map_err(|_| ApiError::invalid_request(format!("body must arrive within {seconds} s")))
}

/// Counts Unicode scalar values.
pub fn check_length(field_name: &str, text: &str, allowed: RangeInclusive<usize>) -> Result<(), ApiError> {
    let length = text.chars().count();
    if allowed.contains(&length) {
        return Ok(());
    }
    let (min_length, max_length) = allowed.into_inner();
    Err(ApiError::invalid_request(format!(
        "{field_name} must have {min_length} to {max_length} characters, got {length}"
    )))
}
