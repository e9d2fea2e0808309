//! Moving purchased credits from one install to another.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::entries::{LedgerReason, record_entry};
use super::installs::{create_and_lock_install, lock_install};

/// Moves all of the source's unspent purchased credits. Returns the receiver's balance, or `None` for an unknown source.
///
/// The two ids must differ.
pub async fn transfer_credits(pool: &PgPool, source_id: Uuid, receiver_id: Uuid) -> sqlx::Result<Option<i32>> {
    let mut transaction = pool.begin().await?;
    // Rows are locked in id order, so that transfers in opposite directions cannot deadlock.
    if source_id < receiver_id {
        lock_install(&mut transaction, source_id).await?;
    }
    let receiver = create_and_lock_install(&mut transaction, receiver_id).await?;
    let Some(source) = lock_install(&mut transaction, source_id).await? else {
        return Ok(None);
    };

    // Free credits count as spent first, so as much of the balance as was ever purchased is still purchased credit.
    let credits = source.balance.min(source.purchased_credits);
    if credits == 0 {
        return Ok(Some(receiver.balance));
    }

    // An installId is a credential, so neither entry refers to the other install.
    record_entry(&mut transaction, source_id, -credits, LedgerReason::Transfer, "").await?;
    let balance = record_entry(&mut transaction, receiver_id, credits, LedgerReason::Transfer, "").await?;
    move_late_refunds(&mut transaction, source_id, receiver_id).await?;
    transaction.commit().await?;
    Ok(Some(balance))
}

/// Adds the source's late refunds to the receiver's and suspends the source's allowance, so a transfer renews neither.
async fn move_late_refunds(transaction: &mut PgConnection, source_id: Uuid, receiver_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE late_refunds SET install_id = $2 WHERE install_id = $1",
        source_id,
        receiver_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE installs SET transferred_out_at = now() WHERE install_id = $1",
        source_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}
