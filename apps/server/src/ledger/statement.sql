-- One row per history entry, newest first. Charges and refunds have their own limit, so that they cannot
-- displace purchases.
SELECT
    installs.balance,
    installs.is_granted,
    entries.id AS "id!",
    entries.delta AS "delta!",
    entries.reason AS "reason!: LedgerReason",
    entries.reference AS "reference!",
    entries.created_at AS "created_at!"
FROM installs
CROSS JOIN (
    (
        SELECT * FROM ledger_entries
        WHERE install_id = $1 AND reason NOT IN ('charge', 'refund')
        ORDER BY revision DESC LIMIT 100
    )
    UNION ALL
    (
        SELECT * FROM ledger_entries
        WHERE install_id = $1 AND reason IN ('charge', 'refund')
        ORDER BY revision DESC LIMIT 50
    )
) AS entries
WHERE installs.install_id = $1
ORDER BY entries.revision DESC
