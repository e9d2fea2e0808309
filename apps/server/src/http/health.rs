//! GET /health.

use std::sync::Arc;

use axum::extract::State;
use sqlx::Connection;

use super::error::ApiError;
use crate::state::AppState;

/// Reports whether this instance can reach the database.
#[utoipa::path(
    get,
    path = "/health",
    operation_id = "checkHealth",
    tag = "operations",
    responses(
        (status = 200, description = "The database answers"),
        (status = 503, description = "`unavailable`", body = ApiError),
    ),
)]
pub async fn check_health(State(state): State<Arc<AppState>>) -> Result<(), ApiError> {
    Ok(state.pool.acquire().await?.ping().await?)
}
