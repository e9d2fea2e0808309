//! GET /credits/live: the balance over a WebSocket.

use std::sync::Arc;
use std::time::Duration;

use anyhow::ensure;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use bytes::Bytes;
use serde::Serialize;
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use uuid::Uuid;

use super::client_address::ClientAddress;
use super::error::{ApiError, ErrorCode};
use super::extractors::InstallQuery;
use crate::balance_feed::BalanceEvent;
use crate::ledger::{self, Balance};
use crate::state::AppState;

/// A client that has not answered one ping by the next is disconnected.
const PING_INTERVAL: Duration = Duration::from_secs(25);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(1);
/// Clients send only control frames.
const MAX_INCOMING_BYTES: usize = 1024;

#[derive(Serialize, ToSchema)]
pub struct BalanceMessage {
    balance: i32,
}

/// Opens a WebSocket that sends a `BalanceMessage` on connect and on each change.
#[utoipa::path(
    get,
    path = "/credits/live",
    operation_id = "watchBalance",
    tag = "credits",
    params(InstallQuery),
    responses(
        (status = 101, description = "Each text frame has this JSON body", body = BalanceMessage),
        (status = 400, description = "`invalid_request`", body = ApiError),
        (status = 429, description = "`rate_limited`", body = ApiError),
        (status = 503, description = "`unavailable`", body = ApiError),
    ),
)]
pub async fn watch_balance(
    State(state): State<Arc<AppState>>,
    ClientAddress(client_address): ClientAddress,
    query: InstallQuery,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> Result<Response, ApiError> {
    let upgrade = upgrade.map_err(|rejection| ApiError::invalid_request(rejection.body_text()))?;
    let permit = state
        .socket_permits
        .clone()
        .try_acquire_owned()
        .map_err(|_| ApiError::new(ErrorCode::RateLimited, "the server has too many open WebSockets"))?;
    ledger::grant_free_credits(&state.pool, query.install_id, client_address, &state.config.limits).await?;

    let task_token = state.tasks.token();
    Ok(upgrade
        .read_buffer_size(MAX_INCOMING_BYTES)
        .max_frame_size(MAX_INCOMING_BYTES)
        .max_message_size(MAX_INCOMING_BYTES)
        .on_upgrade(async move |socket| {
            serve_socket(socket, &state, query.install_id).await;
            drop((permit, task_token));
        }))
}

async fn serve_socket(mut socket: WebSocket, state: &AppState, install_id: Uuid) {
    let updates = push_balances(&mut socket, state, install_id);
    let code = match state.shutdown.run_until_cancelled(updates).await {
        Some(Ok(())) => return,
        Some(Err(error)) => {
            tracing::debug!(%error, "closing a WebSocket");
            close_code::AGAIN
        }
        None => close_code::RESTART,
    };
    let close_message = Message::Close(Some(CloseFrame {
        code,
        reason: "".into(),
    }));
    // The socket is dropped next, whether or not the client receives this frame.
    timeout(CLOSE_TIMEOUT, socket.send(close_message)).await.ok();
}

/// Returns `Ok` when the client closes the socket.
async fn push_balances(socket: &mut WebSocket, state: &AppState, install_id: Uuid) -> anyhow::Result<()> {
    // Subscribing before the first read leaves no gap; `revision` filters out the overlap.
    let mut subscription = state.balance_feed.subscribe(install_id);
    let mut sent = ledger::fetch_balance(&state.pool, install_id).await?;
    send_balance(socket, sent.balance).await?;

    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    let mut is_pong_pending = false;
    loop {
        tokio::select! {
            event = subscription.receive_event() => {
                let latest = match event {
                    BalanceEvent::Changed(change) => Balance { balance: change.balance, revision: change.revision },
                    BalanceEvent::Stale => ledger::fetch_balance(&state.pool, install_id).await?,
                };
                if latest.revision > sent.revision {
                    send_balance(socket, latest.balance).await?;
                    sent = latest;
                }
            }
            message = socket.recv() => match message.transpose()? {
                Some(_) => is_pong_pending = false,
                None => return Ok(()),
            },
            _ = ping_timer.tick() => {
                ensure!(!is_pong_pending, "no pong within {PING_INTERVAL:?}");
                socket.send(Message::Ping(Bytes::new())).await?;
                is_pong_pending = true;
            }
        }
    }
}

async fn send_balance(socket: &mut WebSocket, balance: i32) -> anyhow::Result<()> {
    let text = serde_json::to_string(&BalanceMessage { balance })?;
    Ok(socket.send(Message::text(text)).await?)
}
