//! POST /ai/cancel.

use std::sync::Arc;

use axum::Json;
use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::client_address::ClientAddress;
use crate::http::error::ApiError;
use crate::http::extractors::JsonBody;
use crate::ledger::{self, Cancellation, RequestKey};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancelRequest {
    install_id: Uuid,
    request_id: Uuid,
}

/// Settles a request that ended with no result on the client.
///
/// Refunds a reservation, blocks a request that has not arrived yet, or refunds a committed charge (3 per install in
/// 30 days). Safe to repeat.
#[utoipa::path(
    post,
    path = "/ai/cancel",
    operation_id = "cancelRequest",
    tag = "ai",
    request_body = CancelRequest,
    responses(
        (status = 200, description = "The request is settled", body = Cancellation),
        (status = 400, description = "`invalid_request`", body = ApiError),
        (status = 503, description = "`unavailable`: retry", body = ApiError),
    ),
)]
pub async fn cancel_request(
    State(state): State<Arc<AppState>>,
    ClientAddress(client_address): ClientAddress,
    JsonBody(request): JsonBody<CancelRequest>,
) -> Result<Json<Cancellation>, ApiError> {
    let CancelRequest { install_id, request_id } = request;
    ledger::grant_free_credits(&state.pool, install_id, client_address, &state.config.limits).await?;
    let cancellation = ledger::cancel_request(&state.pool, RequestKey { install_id, request_id }).await?;
    Ok(Json(cancellation))
}
