-- The balance, with the history as a JSON array of LedgerEntry. Charges and refunds have their own limit, so that
-- they cannot displace purchases.
WITH recent AS (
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
), history AS (
    SELECT
        id,
        delta,
        reason,
        reference AS ref,
        to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS at
    FROM recent
    ORDER BY revision DESC
)
SELECT balance, is_granted, (SELECT coalesce(json_agg(history)::text, '[]') FROM history) AS "history_json!"
FROM installs
WHERE install_id = $1
