//! The schema holds the ledger's invariants even against a statement that bypasses the ledger module.

use crate::test_server::TestServer;

/// Runs `sql` on a ledger with one grant and one refunded request.
async fn find_violated_constraint(sql: &'static str) -> String {
    let server = TestServer::start().await;
    let request_id = server.client.spend_credit().await;
    server.client.post_cancel(request_id).await;

    let error = sqlx::raw_sql(sql).execute(&server.database.pool).await.unwrap_err();
    error.as_database_error().unwrap().constraint().unwrap().to_owned()
}

#[tokio::test]
async fn rejects_negative_balance() {
    let sql = "UPDATE installs SET balance = balance - 3";

    assert_eq!(find_violated_constraint(sql).await, "balance_is_not_negative");
}

#[tokio::test]
async fn rejects_second_settlement() {
    let sql = "UPDATE ai_requests SET status = 'committed'";

    assert_eq!(find_violated_constraint(sql).await, "request_settles_once");
}

#[tokio::test]
async fn rejects_second_refund_entry() {
    let sql = "INSERT INTO ledger_entries (install_id, revision, delta, reason, reference)
        SELECT install_id, 99, delta, reason, reference FROM ledger_entries WHERE reason = 'refund'";

    assert_eq!(find_violated_constraint(sql).await, "one_charge_and_refund_per_request");
}

#[tokio::test]
async fn rejects_second_grant_entry() {
    let sql = "INSERT INTO ledger_entries (install_id, revision, delta, reason, reference)
        SELECT install_id, 99, 2, 'grant', 'other' FROM installs";

    assert_eq!(find_violated_constraint(sql).await, "one_grant_per_install");
}
