//! Thousands of seeded ledger operations, each checked against a reference model.
//!
//! Several simulations share one database and run concurrently. Within each, requests stay open while other
//! operations run, so reservations, settlements, transfers and prunes interleave in every order.

use std::collections::HashSet;
use std::net::Ipv4Addr;
use std::time::Duration;

use fastrand::Rng;
use futures_util::future::join_all;
use scribloop_server::ledger::{self, RequestKey, Reservation, ReserveError};
use scribloop_server::packs::PackId;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::database::TestDatabase;
use crate::support::purchases::{UNLIMITED, redeem_pack};

const SEEDS: [u64; 4] = [1, 2, 3, 4];
const OPERATIONS_PER_SEED: usize = 1000;
/// Operations choose among this many of the latest installs and requests, so that they collide often.
const RECENT_COUNT: usize = 5;

#[derive(Default)]
struct ExpectedInstall {
    install_id: Uuid,
    granted: i32,
    purchased: i32,
    spent: i32,
    late_refund_count: u32,
    has_transferred_out: bool,
}

impl ExpectedInstall {
    fn balance(&self) -> i32 {
        self.granted + self.purchased - self.spent
    }
}

#[derive(Clone, Copy, PartialEq)]
enum Status {
    Reserved,
    Committed,
    Refunded,
}

#[derive(Clone, Copy)]
struct ExpectedRequest {
    key: RequestKey,
    install_index: usize,
    cost: i32,
    status: Status,
}

struct Simulation<'pool> {
    pool: &'pool PgPool,
    seed: u64,
    rng: Rng,
    installs: Vec<ExpectedInstall>,
    requests: Vec<ExpectedRequest>,
    redeemed_orders: HashSet<usize>,
}

impl Simulation<'_> {
    async fn run_operation(&mut self) {
        let install_index = self.choose_recent(self.installs.len());
        let request_index = self.choose_recent(self.requests.len());
        match (self.rng.u32(0..100), install_index, request_index) {
            (0..12, Some(index), _) => self.grant_credits(index).await,
            (12..18, Some(index), _) => self.redeem_order(index).await,
            (18..24, Some(index), _) => self.transfer_credits(index).await,
            (24..26, Some(index), _) => self.prune_requests(index).await,
            (26..58, Some(index), _) => self.reserve_request(index).await,
            (58..80, _, Some(index)) => self.commit_request(index).await,
            (80..86, _, Some(index)) => self.fail_request(index).await,
            (86..97, _, Some(index)) => self.cancel_request(index).await,
            _ => self.add_install(),
        }
    }

    fn choose_recent(&mut self, length: usize) -> Option<usize> {
        self.rng.choice(length.saturating_sub(RECENT_COUNT)..length)
    }

    fn add_install(&mut self) {
        let install_id = Uuid::from_u128(self.rng.u128(..));
        self.installs.push(ExpectedInstall {
            install_id,
            ..Default::default()
        });
    }

    async fn grant_credits(&mut self, install_index: usize) {
        let install = &mut self.installs[install_index];
        ledger::grant_free_credits(self.pool, install.install_id, Ipv4Addr::LOCALHOST.into(), &UNLIMITED)
            .await
            .unwrap();
        install.granted = 2;
    }

    async fn redeem_order(&mut self, install_index: usize) {
        // About one order in three was redeemed before.
        let order_number = self.rng.usize(0..=3 * self.redeemed_orders.len());
        let install = &mut self.installs[install_index];
        let order_key = format!("{}:{order_number}", self.seed);
        redeem_pack(self.pool, install.install_id, PackId::Credits10, order_key).await;
        if self.redeemed_orders.insert(order_number) {
            install.purchased += 10;
        }
    }

    async fn transfer_credits(&mut self, source_index: usize) {
        let receiver_index = self.choose_recent(self.installs.len()).unwrap();
        let Ok([source, receiver]) = self.installs.get_disjoint_mut([source_index, receiver_index]) else {
            return;
        };
        ledger::transfer_credits(self.pool, source.install_id, receiver.install_id)
            .await
            .unwrap();

        let credits = source.purchased - (source.spent - source.granted).max(0);
        if credits > 0 {
            source.purchased -= credits;
            receiver.purchased += credits;
            receiver.late_refund_count += std::mem::take(&mut source.late_refund_count);
            source.has_transferred_out = true;
        }
    }

    async fn prune_requests(&mut self, install_index: usize) {
        sqlx::query(
            "UPDATE ai_requests SET created_at = now() - interval '1 year'
            WHERE install_id = $1 AND status <> 'reserved'",
        )
        .bind(self.installs[install_index].install_id)
        .execute(self.pool)
        .await
        .unwrap();
        ledger::prune_old_records(self.pool).await.unwrap();
        self.requests
            .retain(|request| request.install_index != install_index || request.status == Status::Reserved);
    }

    async fn reserve_request(&mut self, install_index: usize) {
        let install = &mut self.installs[install_index];
        let key = RequestKey {
            install_id: install.install_id,
            request_id: Uuid::from_u128(self.rng.u128(..)),
        };
        let cost = if self.rng.bool() { 1 } else { 3 };
        let reservation = Reservation {
            key,
            cost,
            lifetime: Duration::from_secs(90),
        };

        let result = ledger::reserve_credits(self.pool, reservation, &UNLIMITED).await;

        if install.balance() < cost {
            assert!(matches!(result, Err(ReserveError::InsufficientCredits { .. })));
            return;
        }
        result.unwrap();
        install.spent += cost;
        self.requests.push(ExpectedRequest {
            key,
            install_index,
            cost,
            status: Status::Reserved,
        });
    }

    async fn commit_request(&mut self, request_index: usize) {
        let request = &mut self.requests[request_index];
        let balance = ledger::commit_charge(self.pool, request.key).await.unwrap();
        assert_eq!(balance.is_none(), request.status == Status::Refunded);
        if request.status == Status::Reserved {
            request.status = Status::Committed;
        }
    }

    async fn fail_request(&mut self, request_index: usize) {
        ledger::refund_undelivered_request(self.pool, self.requests[request_index].key)
            .await
            .unwrap();
        self.expect_refund(request_index);
    }

    async fn cancel_request(&mut self, request_index: usize) {
        let request = self.requests[request_index];
        let install = &mut self.installs[request.install_index];
        let is_late = request.status == Status::Committed;
        let expected_charged = is_late && (install.late_refund_count >= 3 || install.has_transferred_out);

        let cancellation = ledger::cancel_request(self.pool, request.key).await.unwrap();

        assert_eq!(cancellation.charged, expected_charged);
        if !expected_charged {
            install.late_refund_count += u32::from(is_late);
            self.expect_refund(request_index);
        }
    }

    fn expect_refund(&mut self, request_index: usize) {
        let request = &mut self.requests[request_index];
        if request.status != Status::Refunded {
            request.status = Status::Refunded;
            self.installs[request.install_index].spent -= request.cost;
        }
    }

    async fn assert_balances(&self, operation_index: usize) {
        let install_ids: Vec<Uuid> = self.installs.iter().map(|install| install.install_id).collect();
        let balances: Vec<i32> = sqlx::query_scalar(
            "SELECT coalesce(balance, 0) FROM unnest($1) WITH ORDINALITY AS ids (install_id, install_index)
            LEFT JOIN installs USING (install_id) ORDER BY install_index",
        )
        .bind(install_ids)
        .fetch_all(self.pool)
        .await
        .unwrap();

        let expected_balances: Vec<i32> = self.installs.iter().map(ExpectedInstall::balance).collect();
        assert_eq!(
            balances, expected_balances,
            "seed {}, operation {operation_index}",
            self.seed
        );
        assert!(balances.iter().all(|&balance| balance >= 0));
    }
}

#[tokio::test]
async fn balances_match_reference_model_after_every_operation() {
    let database = TestDatabase::create().await;

    join_all(SEEDS.map(async |seed| {
        let mut simulation = Simulation {
            pool: &database.pool,
            seed,
            rng: Rng::with_seed(seed),
            installs: Vec::new(),
            requests: Vec::new(),
            redeemed_orders: HashSet::new(),
        };
        for operation_index in 0..OPERATIONS_PER_SEED {
            simulation.run_operation().await;
            simulation.assert_balances(operation_index).await;
        }
    }))
    .await;
}
