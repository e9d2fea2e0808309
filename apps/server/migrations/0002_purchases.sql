CREATE TYPE pack_id AS ENUM ('credits_10', 'credits_50', 'credits_150');

CREATE TABLE purchases (
    -- The order identity inside the verified receipt, so a receipt counts once whichever install sends it.
    order_key text PRIMARY KEY,
    install_id uuid NOT NULL REFERENCES installs,
    pack_id pack_id NOT NULL,
    credits integer NOT NULL CONSTRAINT credits_is_positive CHECK (credits > 0),
    is_test boolean NOT NULL,
    -- Not null while the store still expects a consume call.
    consume_token text,
    consume_attempt_count integer NOT NULL DEFAULT 0,
    next_consume_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX unconsumed_purchases ON purchases (next_consume_at) WHERE consume_token IS NOT NULL;
