//! Recording that a result was reported, so that each request is mailed once.

use sqlx::PgPool;

use super::reservations::{RequestKey, RequestStatus, lock_request};

pub enum ReportClaim {
    /// The caller must mail the report, or call [`release_report`].
    Claimed,
    AlreadyReported,
    /// The install has no committed request with this id.
    UnknownRequest,
}

pub async fn claim_report(pool: &PgPool, key: RequestKey) -> sqlx::Result<ReportClaim> {
    let mut transaction = pool.begin().await?;
    if lock_request(&mut transaction, key).await? != Some(RequestStatus::Committed) {
        return Ok(ReportClaim::UnknownRequest);
    }
    let update = sqlx::query!(
        "UPDATE ai_requests SET is_reported = true WHERE install_id = $1 AND request_id = $2 AND NOT is_reported",
        key.install_id,
        key.request_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(match update.rows_affected() {
        0 => ReportClaim::AlreadyReported,
        _ => ReportClaim::Claimed,
    })
}

/// Lets the client send a report again after its mail failed.
pub async fn release_report(pool: &PgPool, key: RequestKey) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE ai_requests SET is_reported = false WHERE install_id = $1 AND request_id = $2",
        key.install_id,
        key.request_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}
