//! Deleting old records. Balances, grants, purchases and transfers are never deleted.

use sqlx::PgPool;

use super::refunds::LATE_REFUND_WINDOW_DAYS;

const REQUEST_RETENTION_DAYS: i32 = 90;

/// Deletes old charges and refunds with their settled requests, and the counters of past limit windows.
///
/// Each statement skips locked rows, so instances that prune at the same time neither wait nor deadlock.
pub async fn prune_old_records(pool: &PgPool) -> sqlx::Result<()> {
    // One statement, so that a requestId never exists in only one of the two tables.
    sqlx::query!(
        "WITH pruned AS (
            DELETE FROM ai_requests WHERE (install_id, request_id) IN (
                SELECT install_id, request_id FROM ai_requests
                WHERE status <> 'reserved' AND created_at < now() - make_interval(days => $1)
                FOR UPDATE SKIP LOCKED
            )
            RETURNING install_id, request_id
        )
        DELETE FROM ledger_entries AS entries USING pruned
        WHERE entries.install_id = pruned.install_id
            AND entries.reference = pruned.request_id::text
            AND entries.reason IN ('charge', 'refund')",
        REQUEST_RETENTION_DAYS,
    )
    .execute(pool)
    .await?;

    sqlx::query!(
        "DELETE FROM late_refunds WHERE id IN (
            SELECT id FROM late_refunds WHERE created_at < now() - make_interval(days => $1) FOR UPDATE SKIP LOCKED
        )",
        LATE_REFUND_WINDOW_DAYS,
    )
    .execute(pool)
    .await?;

    sqlx::query!(
        "DELETE FROM daily_network_grants WHERE (day, network) IN (
            SELECT day, network FROM daily_network_grants
            WHERE day < (now() AT TIME ZONE 'UTC')::date FOR UPDATE SKIP LOCKED
        )",
    )
    .execute(pool)
    .await?;
    Ok(())
}
