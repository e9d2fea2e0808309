//! The charge around a model call: reserve, generate, then commit or refund.

use std::sync::Arc;
use std::time::Duration;

use sqlx::PgPool;
use tokio::time::sleep;
use tokio_util::sync::CancellationToken;
use tracing::Instrument;

use crate::balance_feed::{BalanceEvent, Subscription};
use crate::image_model::{ImageJob, ModelError, ResultImage};
use crate::ledger::{self, LedgerReason, RequestKey, Reservation, ReserveError};
use crate::mail::send_quota_alert;
use crate::state::AppState;

/// How long a reservation outlives the model timeout.
const EXPIRY_MARGIN: Duration = Duration::from_secs(10);
/// Together shorter than [`EXPIRY_MARGIN`], after which the expiry job takes over.
const SETTLEMENT_RETRY_DELAYS: [Duration; 3] = [
    Duration::from_millis(150),
    Duration::from_millis(500),
    Duration::from_secs(2),
];

pub struct GenerationRequest {
    pub key: RequestKey,
    pub job: ImageJob,
    /// Each version costs one credit.
    pub version_count: u8,
}

pub struct Generation {
    pub images: Vec<ResultImage>,
    pub balance: i32,
}

#[derive(Debug, thiserror::Error)]
pub enum GenerationError {
    #[error(transparent)]
    Reserve(#[from] ReserveError),
    #[error(transparent)]
    Model(#[from] ModelError),
    #[error("requestId was cancelled")]
    Cancelled,
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Task(#[from] tokio::task::JoinError),
}

/// Returns every requested image with the charge committed, or an error with nothing charged.
///
/// A client disconnect drops this future. The work runs in its own task, so that the drop stops only the model call
/// and the refund still follows.
pub async fn generate_with_charge(
    state: &Arc<AppState>,
    request: GenerationRequest,
) -> Result<Generation, GenerationError> {
    let disconnect = CancellationToken::new();
    let _disconnect_guard = disconnect.clone().drop_guard();
    let task = reserve_and_settle(state.clone(), request, disconnect);
    state.tasks.spawn(task.in_current_span()).await?
}

async fn reserve_and_settle(
    state: Arc<AppState>,
    request: GenerationRequest,
    disconnect: CancellationToken,
) -> Result<Generation, GenerationError> {
    let GenerationRequest {
        key,
        job,
        version_count,
    } = request;
    let subscription = state.balance_feed.subscribe(key.install_id);
    let reservation = Reservation {
        key,
        cost: version_count.into(),
        lifetime: state.config.image_model.timeout + EXPIRY_MARGIN,
    };
    ledger::reserve_credits(&state.pool, reservation, &state.config.limits).await?;

    let model_result = tokio::select! {
        biased;
        () = disconnect.cancelled() => Err(GenerationError::Cancelled),
        () = wait_for_refund(&state.pool, subscription, key) => Err(GenerationError::Cancelled),
        images = state.image_model.generate(job, version_count.into()) => images.map_err(GenerationError::Model),
    };
    let result = match model_result {
        Ok(images) => commit_generation(&state, key, images).await,
        Err(error) => Err(error),
    };

    if result.is_err() || disconnect.is_cancelled() {
        refund_request(&state, key).await;
    }
    if let Err(GenerationError::Model(ModelError::QuotaExhausted)) = result {
        state.tasks.spawn(alert_operator(state.clone()));
    }
    result
}

/// Completes when POST /ai/cancel refunds the request on any instance.
async fn wait_for_refund(pool: &PgPool, mut subscription: Subscription<'_>, key: RequestKey) {
    let reference = key.request_id.to_string();
    loop {
        let is_refunded = match subscription.receive_event().await {
            BalanceEvent::Changed(change) => change.reason == LedgerReason::Refund && change.reference == reference,
            // If this read fails, the model call runs to its end and the commit finds the refund.
            BalanceEvent::Stale => ledger::is_request_refunded(pool, key).await.unwrap_or(false),
        };
        if is_refunded {
            return;
        }
    }
}

async fn commit_generation(
    state: &AppState,
    key: RequestKey,
    images: Vec<ResultImage>,
) -> Result<Generation, GenerationError> {
    let balance = retry_settlement(|| ledger::commit_charge(&state.pool, key))
        .await?
        .ok_or(GenerationError::Cancelled)?;
    Ok(Generation { images, balance })
}

async fn refund_request(state: &AppState, key: RequestKey) {
    if let Err(error) = retry_settlement(|| ledger::refund_undelivered_request(&state.pool, key)).await {
        tracing::error!(%error, "cannot refund a request; the expiry job or the client's cancel will");
    }
}

/// Retries an idempotent ledger operation, so that one dropped connection does not waste a finished model call.
async fn retry_settlement<T, Attempt>(settle: impl Fn() -> Attempt) -> sqlx::Result<T>
where
    Attempt: Future<Output = sqlx::Result<T>>,
{
    for delay in SETTLEMENT_RETRY_DELAYS {
        match settle().await {
            Ok(value) => return Ok(value),
            Err(error) => tracing::warn!(%error, ?delay, "retrying a settlement"),
        }
        sleep(delay).await;
    }
    settle().await
}

async fn alert_operator(state: Arc<AppState>) {
    let provider_name = &state.config.image_model.provider_name;
    if let Err(error) = send_quota_alert(&state.pool, &*state.services.mailer, provider_name).await {
        tracing::error!("cannot mail the quota alert: {error:#}");
    }
}
