//! Crediting verified purchases, and the queue of purchases to consume.

use sqlx::PgPool;
use uuid::Uuid;

use super::entries::{LedgerReason, record_entry};
use super::free_credits::{FreeCredits, try_count_free_credits};
use super::installs::create_and_lock_install;
use crate::config::Limits;
use crate::packs::PackId;
use crate::receipts::VerifiedPurchase;

#[derive(Debug, thiserror::Error)]
pub enum RedeemError {
    #[error("receipt is a test purchase and today's ceiling on free credits is reached")]
    FreeCreditCeiling,
    #[error(transparent)]
    Database(#[from] sqlx::Error),
}

pub struct DueConsumption {
    pub order_key: String,
    pub pack_id: PackId,
    pub consume_token: String,
    pub attempt_count: i32,
}

/// Credits a purchase unless any install has already redeemed it. Returns this install's balance in both cases.
pub async fn redeem_purchase(
    pool: &PgPool,
    install_id: Uuid,
    purchase: &VerifiedPurchase,
    order_id: &str,
    limits: &Limits,
) -> Result<i32, RedeemError> {
    let credits = purchase.pack_id.credits() * i32::from(purchase.quantity);
    let mut transaction = pool.begin().await?;
    let install = create_and_lock_install(&mut transaction, install_id).await?;
    let insertion = sqlx::query!(
        "INSERT INTO purchases (order_key, install_id, pack_id, credits, is_test, consume_token)
        VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (order_key) DO NOTHING",
        purchase.order_key,
        install_id,
        purchase.pack_id as PackId,
        credits,
        purchase.is_test,
        purchase.consume_token,
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(install.balance);
    }

    let free_credits = FreeCredits::TestPurchase { credits };
    if purchase.is_test && !try_count_free_credits(&mut transaction, free_credits, limits).await? {
        return Err(RedeemError::FreeCreditCeiling);
    }
    let balance = record_entry(&mut transaction, install_id, credits, LedgerReason::Purchase, order_id).await?;
    transaction.commit().await?;
    Ok(balance)
}

/// Takes one purchase that is due to be consumed and schedules its next attempt, which hides it from other instances.
///
/// The delay doubles from 20 s to 43 minutes. Google refunds an unconsumed purchase after 3 days, so attempts stop
/// after 4.
pub async fn claim_due_consumption(pool: &PgPool) -> sqlx::Result<Option<DueConsumption>> {
    sqlx::query_as!(
        DueConsumption,
        r#"UPDATE purchases SET
            consume_attempt_count = consume_attempt_count + 1,
            next_consume_at = now() + interval '20 seconds' * power(2, least(consume_attempt_count, 7))
        WHERE order_key = (
            SELECT order_key FROM purchases
            WHERE consume_token IS NOT NULL AND next_consume_at <= now() AND created_at > now() - interval '4 days'
            ORDER BY next_consume_at LIMIT 1 FOR UPDATE SKIP LOCKED
        )
        RETURNING
            order_key,
            pack_id AS "pack_id: PackId",
            consume_token AS "consume_token!",
            consume_attempt_count AS attempt_count"#,
    )
    .fetch_optional(pool)
    .await
}

pub async fn mark_consumed(pool: &PgPool, order_key: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE purchases SET consume_token = NULL WHERE order_key = $1",
        order_key
    )
    .execute(pool)
    .await?;
    Ok(())
}
