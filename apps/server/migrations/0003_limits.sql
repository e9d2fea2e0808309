-- Credits given without payment on each UTC day.
CREATE TABLE daily_free_credits (
    day date PRIMARY KEY DEFAULT (now() AT TIME ZONE 'UTC')::date,
    granted_credits bigint NOT NULL,
    test_purchase_credits bigint NOT NULL
);

-- Grants to each client network on each UTC day. No row refers to an install.
CREATE TABLE daily_network_grants (
    day date NOT NULL DEFAULT (now() AT TIME ZONE 'UTC')::date,
    network text NOT NULL,
    grant_count bigint NOT NULL,
    PRIMARY KEY (day, network)
);

-- When each kind of alert was last mailed, so that several instances send one mail between them.
CREATE TABLE operator_alerts (
    kind text PRIMARY KEY,
    sent_at timestamptz NOT NULL DEFAULT now()
);
