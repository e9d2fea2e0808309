//! Scheduled work. Every instance runs every job; row locks keep them from repeating each other's work.

use std::sync::Arc;

use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::ledger;
use crate::receipts::ReceiptVerifier;
use crate::state::AppState;

const EVERY_10_SECONDS: &str = "*/10 * * * * *";
const EVERY_HOUR: &str = "0 5 * * * *";

#[derive(Clone, Copy, Debug)]
pub(crate) enum JobKind {
    RefundExpiredReservations,
    ConsumePurchases,
    PruneOldRecords,
}

const SCHEDULES: [(JobKind, &str); 3] = [
    (JobKind::RefundExpiredReservations, EVERY_10_SECONDS),
    (JobKind::ConsumePurchases, EVERY_10_SECONDS),
    (JobKind::PruneOldRecords, EVERY_HOUR),
];

pub(crate) async fn start_scheduler(state: &Arc<AppState>) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    for (kind, schedule) in SCHEDULES {
        let state = state.clone();
        let job = Job::new(schedule, move |_job_id, _scheduler| spawn_job(&state, kind))?;
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

/// Runs a job in the background. Shutdown interrupts it, and the next run on any instance resumes its work.
pub(crate) fn spawn_job(state: &Arc<AppState>, kind: JobKind) {
    let task_state = state.clone();
    state.tasks.spawn(async move {
        let job = run_job(&task_state, kind);
        if let Some(Err(error)) = task_state.shutdown.run_until_cancelled(job).await {
            tracing::error!(job = ?kind, %error, "job failed");
        }
    });
}

async fn run_job(state: &AppState, kind: JobKind) -> sqlx::Result<()> {
    match kind {
        JobKind::RefundExpiredReservations => ledger::refund_expired_reservations(&state.pool).await,
        JobKind::ConsumePurchases => consume_due_purchases(&state.pool, &*state.services.receipt_verifier).await,
        JobKind::PruneOldRecords => ledger::prune_old_records(&state.pool).await,
    }
}

/// Makes one consume attempt for each credited purchase that is due.
pub async fn consume_due_purchases(pool: &PgPool, verifier: &dyn ReceiptVerifier) -> sqlx::Result<()> {
    while let Some(due) = ledger::claim_due_consumption(pool).await? {
        match verifier.consume_purchase(due.pack_id, &due.consume_token).await {
            Ok(()) => ledger::mark_consumed(pool, &due.order_key).await?,
            Err(error) => tracing::warn!(attempt_count = due.attempt_count, %error, "cannot consume a purchase"),
        }
    }
    Ok(())
}
