//! The credit ledger.
//!
//! Every transaction that changes a balance first locks the install's row, which serializes an install's operations
//! across instances, and then calls `entries::record_entry`, the only statement that writes a balance.

mod entries;
mod free_credits;
mod installs;
mod pruning;
mod purchases;
mod refunds;
mod reports;
mod reservations;
mod transfers;

pub use entries::{BALANCE_CHANNEL, BalanceChange, LedgerEntry, LedgerReason, Statement, fetch_statement};
pub use free_credits::grant_free_credits;
pub use installs::{Balance, fetch_balance};
pub use pruning::prune_old_records;
pub use purchases::{RedeemError, claim_due_consumption, mark_consumed, redeem_purchase};
pub use refunds::{
    Cancellation, cancel_request, is_request_refunded, refund_expired_reservations, refund_undelivered_request,
};
pub use reports::{ReportClaim, claim_report, release_report};
pub use reservations::{RequestKey, Reservation, ReserveError, commit_charge, reserve_credits};
pub use transfers::transfer_credits;
