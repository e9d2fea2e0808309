//! The grant to new installs, and the daily limits on credits given without payment.

use std::net::IpAddr;

use ipnet::Ipv6Net;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::entries::{LedgerReason, record_entry};
use super::installs::create_and_lock_install;
use crate::config::Limits;

const GRANT_CREDITS: i32 = 2;
/// One IPv6 subscriber controls at least a /64.
const IPV6_CLIENT_PREFIX_LENGTH: u8 = 64;

pub(super) enum FreeCredits {
    Grant,
    TestPurchase { credits: i32 },
}

/// Gives an install its free credits, once. When a daily limit is reached nothing is stored, so a later call grants.
pub async fn grant_free_credits(
    pool: &PgPool,
    install_id: Uuid,
    client_address: IpAddr,
    limits: &Limits,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let install = create_and_lock_install(&mut transaction, install_id).await?;
    let can_grant = !install.is_granted
        && try_count_network_grant(&mut transaction, client_address, limits).await?
        && try_count_free_credits(&mut transaction, FreeCredits::Grant, limits).await?;
    if !can_grant {
        return transaction.rollback().await;
    }
    record_entry(&mut transaction, install_id, GRANT_CREDITS, LedgerReason::Grant, "").await?;
    transaction.commit().await
}

/// Adds to today's total. Returns false if that exceeds the ceiling, and the caller must then roll back.
pub(super) async fn try_count_free_credits(
    transaction: &mut PgConnection,
    free_credits: FreeCredits,
    limits: &Limits,
) -> sqlx::Result<bool> {
    let (granted_credits, test_purchase_credits) = match free_credits {
        FreeCredits::Grant => (GRANT_CREDITS, 0),
        FreeCredits::TestPurchase { credits } => (0, credits),
    };
    let today = sqlx::query!(
        "INSERT INTO daily_free_credits AS today (granted_credits, test_purchase_credits) VALUES ($1, $2)
        ON CONFLICT (day) DO UPDATE SET
            granted_credits = today.granted_credits + $1,
            test_purchase_credits = today.test_purchase_credits + $2
        RETURNING granted_credits, test_purchase_credits",
        i64::from(granted_credits),
        i64::from(test_purchase_credits),
    )
    .fetch_one(transaction)
    .await?;

    let test_share = match free_credits {
        FreeCredits::Grant => today
            .test_purchase_credits
            .max(limits.reserved_daily_test_credits.into()),
        FreeCredits::TestPurchase { .. } => today.test_purchase_credits,
    };
    Ok(today.granted_credits + test_share <= i64::from(limits.max_daily_free_credits))
}

async fn try_count_network_grant(
    transaction: &mut PgConnection,
    client_address: IpAddr,
    limits: &Limits,
) -> sqlx::Result<bool> {
    let network = match client_address {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_CLIENT_PREFIX_LENGTH)
            .trunc()
            .to_string(),
    };
    let grant_count = sqlx::query_scalar!(
        "INSERT INTO daily_network_grants AS today (network, grant_count) VALUES ($1, 1)
        ON CONFLICT (day, network) DO UPDATE SET grant_count = today.grant_count + 1
        RETURNING grant_count",
        network,
    )
    .fetch_one(transaction)
    .await?;
    Ok(grant_count <= i64::from(limits.max_daily_installs_per_address))
}
