//! Reading and locking an install's row.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

#[derive(Default)]
pub struct Balance {
    pub balance: i32,
    /// Increases with each change, so that two readings can be ordered.
    pub revision: i64,
}

pub(super) struct LockedInstall {
    pub balance: i32,
    pub purchased_credits: i32,
    pub is_granted: bool,
}

/// An unknown install has a balance of 0.
pub async fn fetch_balance(pool: &PgPool, install_id: Uuid) -> sqlx::Result<Balance> {
    let balance = sqlx::query_as!(
        Balance,
        "SELECT balance, revision FROM installs WHERE install_id = $1",
        install_id
    )
    .fetch_optional(pool)
    .await?;
    Ok(balance.unwrap_or_default())
}

/// Locks the install until the transaction ends. Returns `None` for an unknown install.
pub(super) async fn lock_install(
    transaction: &mut PgConnection,
    install_id: Uuid,
) -> sqlx::Result<Option<LockedInstall>> {
    sqlx::query_as!(
        LockedInstall,
        "SELECT balance, purchased_credits, is_granted FROM installs WHERE install_id = $1 FOR NO KEY UPDATE",
        install_id,
    )
    .fetch_optional(transaction)
    .await
}

pub(super) async fn create_and_lock_install(
    transaction: &mut PgConnection,
    install_id: Uuid,
) -> sqlx::Result<LockedInstall> {
    sqlx::query!(
        "INSERT INTO installs (install_id) VALUES ($1) ON CONFLICT DO NOTHING",
        install_id
    )
    .execute(&mut *transaction)
    .await?;
    lock_install(transaction, install_id)
        .await?
        .ok_or(sqlx::Error::RowNotFound)
}
