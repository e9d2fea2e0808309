CREATE TABLE installs (
    install_id uuid PRIMARY KEY,
    balance integer NOT NULL DEFAULT 0 CONSTRAINT balance_is_not_negative CHECK (balance >= 0),
    -- Incremented by each ledger entry.
    revision bigint NOT NULL DEFAULT 0,
    -- Credits bought or received by transfer, less those transferred away. Spending does not change it.
    purchased_credits integer NOT NULL DEFAULT 0
        CONSTRAINT purchased_credits_is_not_negative CHECK (purchased_credits >= 0),
    is_granted boolean NOT NULL DEFAULT false,
    transferred_out_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TYPE ledger_reason AS ENUM ('grant', 'purchase', 'charge', 'refund', 'transfer');

CREATE TABLE ledger_entries (
    install_id uuid NOT NULL REFERENCES installs,
    revision bigint NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    delta integer NOT NULL,
    reason ledger_reason NOT NULL,
    reference text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (install_id, revision),
    CONSTRAINT delta_matches_reason CHECK (
        CASE reason WHEN 'charge' THEN delta < 0 WHEN 'transfer' THEN delta <> 0 ELSE delta > 0 END
    )
);

CREATE UNIQUE INDEX one_grant_per_install ON ledger_entries (install_id) WHERE reason = 'grant';
CREATE UNIQUE INDEX one_charge_and_refund_per_request ON ledger_entries (install_id, reference, reason)
    WHERE reason IN ('charge', 'refund');
CREATE INDEX permanent_ledger_entries ON ledger_entries (install_id, revision)
    WHERE reason NOT IN ('charge', 'refund');

-- 'blocked' marks a requestId that was cancelled before its request arrived.
CREATE TYPE request_status AS ENUM ('reserved', 'committed', 'refunded', 'blocked');

CREATE TABLE ai_requests (
    install_id uuid NOT NULL REFERENCES installs,
    request_id uuid NOT NULL,
    status request_status NOT NULL,
    cost integer NOT NULL CONSTRAINT cost_is_not_negative CHECK (cost >= 0),
    is_reported boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (install_id, request_id)
);

CREATE INDEX reserved_ai_requests ON ai_requests (expires_at) WHERE status = 'reserved';
CREATE INDEX recent_ai_requests ON ai_requests (install_id, created_at);

CREATE FUNCTION reject_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE check_violation USING
        MESSAGE = format('ai_requests.status cannot change from %s to %s', OLD.status, NEW.status),
        CONSTRAINT = 'request_settles_once';
END
$$;

CREATE TRIGGER request_settles_once BEFORE UPDATE OF status ON ai_requests FOR EACH ROW
    WHEN (NOT (
        (OLD.status = 'reserved' AND NEW.status IN ('committed', 'refunded'))
        OR (OLD.status = 'committed' AND NEW.status = 'refunded')
    ))
    EXECUTE FUNCTION reject_status_change();

-- One row for each committed charge that was refunded because the client reported the result as lost.
CREATE TABLE late_refunds (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    install_id uuid NOT NULL REFERENCES installs,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX late_refunds_by_install ON late_refunds (install_id);
