//! Adds credits through the ledger module, with no server or store.

use scribloop_server::config::Limits;
use scribloop_server::ledger::redeem_purchase;
use scribloop_server::packs::PackId;
use scribloop_server::receipts::VerifiedPurchase;
use sqlx::PgPool;
use uuid::Uuid;

pub const UNLIMITED: Limits = Limits {
    upload_timeout_seconds: u64::MAX,
    max_requests_per_instance: u32::MAX,
    max_requests_per_install: u32::MAX,
    max_hourly_refunds_per_install: u32::MAX,
    max_sockets_per_instance: u32::MAX,
    max_daily_installs_per_address: u32::MAX,
    max_daily_free_credits: u32::MAX,
    reserved_daily_test_credits: 0,
};

pub async fn redeem_pack(pool: &PgPool, install_id: Uuid, pack_id: PackId, order_key: String) {
    let purchase = VerifiedPurchase {
        order_key,
        pack_id,
        quantity: 1,
        is_test: false,
        consume_token: None,
    };
    redeem_purchase(pool, install_id, &purchase, &purchase.order_key, &UNLIMITED)
        .await
        .unwrap();
}
