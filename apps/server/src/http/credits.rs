//! GET /credits, POST /credits/redeem and POST /credits/transfer.

use std::sync::Arc;

use axum::Json;
use axum::extract::State;
use axum::http::header::CACHE_CONTROL;
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::client_address::ClientAddress;
use super::error::ApiError;
use super::extractors::{InstallQuery, JsonBody, check_length};
use crate::jobs::{JobKind, spawn_job};
use crate::ledger::{self, LedgerEntry};
use crate::packs::{Pack, PackId};
use crate::receipts::ReceiptClaim;
use crate::state::AppState;

/// A Google promo purchase has no order id, so a client may send the purchase token in its place.
const MAX_ORDER_ID_LENGTH: usize = 1024;
/// An Apple signed transaction, the longest receipt, has about 6,000 characters.
const MAX_RECEIPT_LENGTH: usize = 32_768;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreditsResponse {
    balance: i32,
    packs: Vec<Pack>,
    /// Newest first: the latest 50 charges and refunds, and the latest 100 other entries.
    history: Vec<LedgerEntry>,
    /// Who runs the image model, for the consent notice.
    model_provider_name: String,
}

#[derive(Serialize, ToSchema)]
pub struct BalanceResponse {
    balance: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RedeemRequest {
    install_id: Uuid,
    /// The pack that is credited is the one in the verified receipt.
    pack_id: PackId,
    /// Printable ASCII. Becomes the `ref` of the history entry.
    #[schema(min_length = 1, max_length = 1024)]
    order_id: String,
    /// `apple:<signed transaction>` or `google:<purchase token>`.
    #[schema(min_length = 1, max_length = 32768)]
    receipt: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferRequest {
    install_id: Uuid,
    /// The other install's recovery code.
    source_install_id: Uuid,
}

/// Returns the balance, packs and history. An install's first call grants its free credits.
#[utoipa::path(
    get,
    path = "/credits",
    operation_id = "getCredits",
    tag = "credits",
    params(InstallQuery),
    responses(
        (status = 200, description = "The install's credits", body = CreditsResponse),
        (status = 400, description = "`invalid_request`", body = ApiError),
        (status = 503, description = "`unavailable`", body = ApiError),
    ),
)]
pub async fn get_credits(
    State(state): State<Arc<AppState>>,
    ClientAddress(client_address): ClientAddress,
    query: InstallQuery,
) -> Result<impl IntoResponse, ApiError> {
    let mut statement = ledger::fetch_statement(&state.pool, query.install_id).await?;
    if !statement.is_granted {
        ledger::grant_free_credits(&state.pool, query.install_id, client_address, &state.config.limits).await?;
        statement = ledger::fetch_statement(&state.pool, query.install_id).await?;
    }
    let response = CreditsResponse {
        balance: statement.balance,
        packs: state.config.prices.list_packs().into(),
        history: statement.history,
        model_provider_name: state.config.image_model.provider_name.clone(),
    };
    Ok(([(CACHE_CONTROL, "no-store")], Json(response)))
}

/// Verifies a store receipt and credits it once, whichever install sends it.
#[utoipa::path(
    post,
    path = "/credits/redeem",
    operation_id = "redeemReceipt",
    tag = "credits",
    request_body = RedeemRequest,
    responses(
        (status = 200, description = "The receipt is credited, now or by an earlier call", body = BalanceResponse),
        (status = 400, description = "`invalid_request` or `invalid_receipt`", body = ApiError),
        (status = 413, description = "`payload_too_large`", body = ApiError),
        (status = 429, description = "`rate_limited`: a test purchase past the daily ceiling", body = ApiError),
        (status = 503, description = "`unavailable`: keep the receipt and retry", body = ApiError),
    ),
)]
pub async fn redeem_receipt(
    State(state): State<Arc<AppState>>,
    ClientAddress(client_address): ClientAddress,
    JsonBody(request): JsonBody<RedeemRequest>,
) -> Result<Json<BalanceResponse>, ApiError> {
    let install_id = request.install_id;
    let claim = validate_claim(request)?;
    let purchase = state.services.receipt_verifier.verify_receipt(&claim).await?;

    let limits = &state.config.limits;
    ledger::grant_free_credits(&state.pool, install_id, client_address, limits).await?;
    let balance = ledger::redeem_purchase(&state.pool, install_id, &purchase, &claim.order_id, limits).await?;
    if purchase.consume_token.is_some() {
        spawn_job(&state, JobKind::ConsumePurchases);
    }
    Ok(Json(BalanceResponse { balance }))
}

fn validate_claim(request: RedeemRequest) -> Result<ReceiptClaim, ApiError> {
    check_length("receipt", &request.receipt, 1..=MAX_RECEIPT_LENGTH)?;
    check_length("orderId", &request.order_id, 1..=MAX_ORDER_ID_LENGTH)?;
    if !request.order_id.chars().all(|character| matches!(character, ' '..='~')) {
        return Err(ApiError::invalid_request("orderId must be printable ASCII"));
    }
    Ok(ReceiptClaim {
        pack_id: request.pack_id,
        order_id: request.order_id,
        receipt: request.receipt,
    })
}

/// Moves all unspent purchased credits from another install. Free credits count as spent first.
#[utoipa::path(
    post,
    path = "/credits/transfer",
    operation_id = "transferCredits",
    tag = "credits",
    request_body = TransferRequest,
    responses(
        (status = 200, description = "The receiver's balance, also when nothing moved", body = BalanceResponse),
        (status = 400, description = "`invalid_request`, also for an unknown source", body = ApiError),
        (status = 503, description = "`unavailable`", body = ApiError),
    ),
)]
pub async fn transfer_credits(
    State(state): State<Arc<AppState>>,
    ClientAddress(client_address): ClientAddress,
    JsonBody(request): JsonBody<TransferRequest>,
) -> Result<Json<BalanceResponse>, ApiError> {
    if request.source_install_id == request.install_id {
        return Err(ApiError::invalid_request("sourceInstallId must differ from installId"));
    }
    ledger::grant_free_credits(&state.pool, request.install_id, client_address, &state.config.limits).await?;
    let balance = ledger::transfer_credits(&state.pool, request.source_install_id, request.install_id)
        .await?
        .ok_or_else(|| ApiError::invalid_request("sourceInstallId is not a known install"))?;
    Ok(Json(BalanceResponse { balance }))
}
