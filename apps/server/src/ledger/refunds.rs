//! The three ways a charge is returned: by the server, by the client's cancel, and on expiry.

use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::entries::{LedgerReason, record_entry};
use super::installs::lock_install;
use super::reservations::{RequestKey, RequestStatus, lock_request};

/// The server cannot verify that a committed result was lost, so it accepts only this many such claims.
const MAX_LATE_REFUNDS: i64 = 3;
pub(super) const LATE_REFUND_WINDOW_DAYS: i32 = 30;

#[derive(Serialize, ToSchema)]
#[schema(as = CancelResponse)]
pub struct Cancellation {
    pub balance: i32,
    /// True when the result was committed and the install has no late refund left.
    pub charged: bool,
}

/// Refunds a request whose result the server did not send, whether or not it was committed. Idempotent.
pub async fn refund_undelivered_request(pool: &PgPool, key: RequestKey) -> sqlx::Result<()> {
    refund_if_status(pool, key, &[RequestStatus::Reserved, RequestStatus::Committed]).await
}

/// Refunds the reservations that no instance settled in time. Safe to run on several instances at once.
pub async fn refund_expired_reservations(pool: &PgPool) -> sqlx::Result<()> {
    let expired_keys = sqlx::query_as!(
        RequestKey,
        "SELECT install_id, request_id FROM ai_requests WHERE status = 'reserved' AND expires_at <= now()",
    )
    .fetch_all(pool)
    .await?;
    if !expired_keys.is_empty() {
        tracing::warn!(reservation_count = expired_keys.len(), "refunding expired reservations");
    }
    for key in expired_keys {
        refund_if_status(pool, key, &[RequestStatus::Reserved]).await?;
    }
    Ok(())
}

/// Settles a request for which the client has no result, at whatever stage the request is. Idempotent.
pub async fn cancel_request(pool: &PgPool, key: RequestKey) -> sqlx::Result<Cancellation> {
    let mut transaction = pool.begin().await?;
    let Some(install) = lock_install(&mut transaction, key.install_id).await? else {
        return Ok(Cancellation {
            balance: 0,
            charged: false,
        });
    };

    let mut cancellation = Cancellation {
        balance: install.balance,
        charged: false,
    };
    match lock_request(&mut transaction, key).await? {
        None => block_request(&mut transaction, key).await?,
        Some(RequestStatus::Reserved) => cancellation.balance = record_refund(&mut transaction, key).await?,
        Some(RequestStatus::Committed) => {
            if try_count_late_refund(&mut transaction, key.install_id).await? {
                cancellation.balance = record_refund(&mut transaction, key).await?;
            } else {
                cancellation.charged = true;
            }
        }
        Some(RequestStatus::Refunded | RequestStatus::Blocked) => {}
    }
    transaction.commit().await?;
    Ok(cancellation)
}

pub async fn is_request_refunded(pool: &PgPool, key: RequestKey) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
            SELECT FROM ai_requests WHERE install_id = $1 AND request_id = $2 AND status = 'refunded'
        ) AS "is_refunded!""#,
        key.install_id,
        key.request_id,
    )
    .fetch_one(pool)
    .await
}

async fn refund_if_status(pool: &PgPool, key: RequestKey, refundable: &[RequestStatus]) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    lock_install(&mut transaction, key.install_id).await?;
    let status = lock_request(&mut transaction, key).await?;
    if status.is_some_and(|status| refundable.contains(&status)) {
        record_refund(&mut transaction, key).await?;
    }
    transaction.commit().await
}

/// Returns the new balance.
async fn record_refund(transaction: &mut PgConnection, key: RequestKey) -> sqlx::Result<i32> {
    let cost = sqlx::query_scalar!(
        "UPDATE ai_requests SET status = 'refunded' WHERE install_id = $1 AND request_id = $2 RETURNING cost",
        key.install_id,
        key.request_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let reference = key.request_id.to_string();
    record_entry(transaction, key.install_id, cost, LedgerReason::Refund, &reference).await
}

async fn block_request(transaction: &mut PgConnection, key: RequestKey) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO ai_requests (install_id, request_id, status, cost, expires_at)
        VALUES ($1, $2, 'blocked', 0, now())",
        key.install_id,
        key.request_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Uses one late refund of the install's allowance. Returns false if none is left.
async fn try_count_late_refund(transaction: &mut PgConnection, install_id: Uuid) -> sqlx::Result<bool> {
    let insertion = sqlx::query!(
        "INSERT INTO late_refunds (install_id)
        SELECT install_id FROM installs
        WHERE install_id = $1
            AND (transferred_out_at IS NULL OR transferred_out_at <= now() - make_interval(days => $2))
            AND $3 > (
                SELECT count(*) FROM late_refunds
                WHERE install_id = $1 AND created_at > now() - make_interval(days => $2)
            )",
        install_id,
        LATE_REFUND_WINDOW_DAYS,
        MAX_LATE_REFUNDS,
    )
    .execute(transaction)
    .await?;
    Ok(insertion.rows_affected() == 1)
}
