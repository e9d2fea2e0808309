//! Reserving the cost of an AI request and committing the charge.

use std::time::Duration;

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::entries::{LedgerReason, record_entry};
use super::installs::create_and_lock_install;
use crate::config::Limits;

/// A `requestId` is chosen by the client, so it is unique only within an install.
#[derive(Clone, Copy)]
pub struct RequestKey {
    pub install_id: Uuid,
    pub request_id: Uuid,
}

pub struct Reservation {
    pub key: RequestKey,
    pub cost: i32,
    /// How long the reservation may stay unsettled before the expiry job refunds it.
    pub lifetime: Duration,
}

#[derive(Debug, thiserror::Error)]
pub enum ReserveError {
    #[error("requestId was already used or cancelled")]
    DuplicateRequest,
    #[error("the request costs {cost} and the balance is {balance}")]
    InsufficientCredits { cost: i32, balance: i32 },
    #[error("installId already has {limit} requests in flight")]
    TooManyInFlight { limit: u32 },
    #[error("installId reached the limit of {limit} refunded requests in an hour")]
    TooManyRefunds { limit: u32 },
    #[error(transparent)]
    Database(#[from] sqlx::Error),
}

#[derive(Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "request_status", rename_all = "lowercase")]
pub(super) enum RequestStatus {
    Reserved,
    Committed,
    Refunded,
    /// Cancelled before the request arrived.
    Blocked,
}

/// Debits the cost. The request must then be committed or refunded.
pub async fn reserve_credits(pool: &PgPool, reservation: Reservation, limits: &Limits) -> Result<(), ReserveError> {
    let Reservation { key, cost, lifetime } = reservation;
    let mut transaction = pool.begin().await?;
    let balance = create_and_lock_install(&mut transaction, key.install_id).await?.balance;
    if lock_request(&mut transaction, key).await?.is_some() {
        return Err(ReserveError::DuplicateRequest);
    }
    if balance < cost {
        return Err(ReserveError::InsufficientCredits { cost, balance });
    }
    check_install_limits(&mut transaction, key.install_id, limits).await?;

    sqlx::query!(
        "INSERT INTO ai_requests (install_id, request_id, status, cost, expires_at)
        VALUES ($1, $2, 'reserved', $3, now() + make_interval(secs => $4))",
        key.install_id,
        key.request_id,
        cost,
        lifetime.as_secs_f64(),
    )
    .execute(&mut *transaction)
    .await?;
    let reference = key.request_id.to_string();
    record_entry(
        &mut transaction,
        key.install_id,
        -cost,
        LedgerReason::Charge,
        &reference,
    )
    .await?;
    Ok(transaction.commit().await?)
}

/// Makes the charge final and returns the balance, or `None` if the request was refunded first. Idempotent.
pub async fn commit_charge(pool: &PgPool, key: RequestKey) -> sqlx::Result<Option<i32>> {
    let mut connection = pool.acquire().await?;
    sqlx::query!(
        "UPDATE ai_requests SET status = 'committed' WHERE install_id = $1 AND request_id = $2 AND status = 'reserved'",
        key.install_id,
        key.request_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "SELECT balance FROM installs JOIN ai_requests USING (install_id)
        WHERE install_id = $1 AND request_id = $2 AND status = 'committed'",
        key.install_id,
        key.request_id,
    )
    .fetch_optional(&mut *connection)
    .await
}

/// Locks the request's row until the transaction ends, so that [`commit_charge`] cannot change the returned status.
pub(super) async fn lock_request(
    transaction: &mut PgConnection,
    key: RequestKey,
) -> sqlx::Result<Option<RequestStatus>> {
    sqlx::query_scalar!(
        r#"SELECT status AS "status: RequestStatus" FROM ai_requests
        WHERE install_id = $1 AND request_id = $2 FOR UPDATE"#,
        key.install_id,
        key.request_id,
    )
    .fetch_optional(transaction)
    .await
}

async fn check_install_limits(
    transaction: &mut PgConnection,
    install_id: Uuid,
    limits: &Limits,
) -> Result<(), ReserveError> {
    let recent = sqlx::query!(
        r#"SELECT
            count(*) FILTER (WHERE status = 'reserved') AS "in_flight_count!",
            count(*) FILTER (WHERE status = 'refunded') AS "refund_count!"
        FROM ai_requests WHERE install_id = $1 AND created_at > now() - interval '1 hour'"#,
        install_id,
    )
    .fetch_one(transaction)
    .await?;

    if recent.in_flight_count >= i64::from(limits.max_requests_per_install) {
        return Err(ReserveError::TooManyInFlight {
            limit: limits.max_requests_per_install,
        });
    }
    if recent.refund_count >= i64::from(limits.max_hourly_refunds_per_install) {
        return Err(ReserveError::TooManyRefunds {
            limit: limits.max_hourly_refunds_per_install,
        });
    }
    Ok(())
}
