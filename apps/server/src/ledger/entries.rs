//! Writing and reading ledger entries.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

/// The NOTIFY channel on which each entry is published as a JSON [`BalanceChange`].
pub const BALANCE_CHANNEL: &str = "balance_changes";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "ledger_reason", rename_all = "lowercase")]
pub enum LedgerReason {
    Grant,
    Purchase,
    Charge,
    Refund,
    Transfer,
}

#[derive(Serialize, ToSchema)]
pub struct LedgerEntry {
    pub id: Uuid,
    /// Negative for a charge and for a transfer to another install.
    pub delta: i32,
    pub reason: LedgerReason,
    /// The `requestId` of a charge or refund, the `orderId` of a purchase, and otherwise empty.
    #[serde(rename = "ref")]
    pub reference: String,
    pub at: DateTime<Utc>,
}

#[derive(Clone, Deserialize)]
pub struct BalanceChange {
    pub install_id: Uuid,
    pub balance: i32,
    pub revision: i64,
    pub reason: LedgerReason,
    pub reference: String,
}

#[derive(Default)]
pub struct Statement {
    pub balance: i32,
    pub is_granted: bool,
    pub history: Vec<LedgerEntry>,
}

/// Reads the balance and the recent history in one query. An install with no entries has an empty statement.
pub async fn fetch_statement(pool: &PgPool, install_id: Uuid) -> sqlx::Result<Statement> {
    let rows = sqlx::query_file!("src/ledger/statement.sql", install_id)
        .fetch_all(pool)
        .await?;
    let Some(first_row) = rows.first() else {
        return Ok(Statement::default());
    };
    Ok(Statement {
        balance: first_row.balance,
        is_granted: first_row.is_granted,
        history: rows
            .into_iter()
            .map(|row| LedgerEntry {
                id: row.id,
                delta: row.delta,
                reason: row.reason,
                reference: row.reference,
                at: row.created_at,
            })
            .collect(),
    })
}

/// Adds `delta` to the balance, appends the entry and publishes the change on commit. Returns the new balance.
pub(super) async fn record_entry(
    transaction: &mut PgConnection,
    install_id: Uuid,
    delta: i32,
    reason: LedgerReason,
    reference: &str,
) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        "WITH change AS (
            UPDATE installs SET
                balance = balance + $2,
                revision = revision + 1,
                purchased_credits = purchased_credits
                    + CASE WHEN $3::ledger_reason IN ('purchase', 'transfer') THEN $2 ELSE 0 END,
                is_granted = is_granted OR $3 = 'grant'
            WHERE install_id = $1
            RETURNING install_id, balance, revision, $3::ledger_reason AS reason, $4::text AS reference
        ), entry AS (
            INSERT INTO ledger_entries (install_id, revision, delta, reason, reference)
            SELECT install_id, revision, $2, reason, reference FROM change
        )
        SELECT balance FROM change, pg_notify($5, row_to_json(change)::text)",
        install_id,
        delta,
        reason as LedgerReason,
        reference,
        BALANCE_CHANNEL,
    )
    .fetch_one(transaction)
    .await
}
