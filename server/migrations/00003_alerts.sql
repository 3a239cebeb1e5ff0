-- +goose Up
-- Times are server times unless noted.
CREATE TABLE alerts (
    -- The alarm's id when kind is 'alarm'. A phone chooses that id, so it is unique only per wearer.
    id uuid NOT NULL,
    wearer_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('alarm', 'no_data', 'test')),
    -- A no-data alert belongs to one guardian, because each chooses an interval.
    guardian_id uuid REFERENCES accounts ON DELETE CASCADE,
    alarm_type text,
    alarm_value text,
    is_severe boolean NOT NULL DEFAULT false,
    -- The time of the cause by the phone's clock, for comparison with the phone's other records.
    phone_time timestamptz,
    occurred_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    open_until timestamptz NOT NULL,
    acknowledged_at timestamptz,
    followed_up_at timestamptz,
    closed_at timestamptz,
    PRIMARY KEY (id, wearer_id),
    CHECK ((kind = 'no_data') = (guardian_id IS NOT NULL))
);
CREATE INDEX ON alerts (wearer_id, created_at);
CREATE INDEX ON alerts (wearer_id, open_until) WHERE closed_at IS NULL;
CREATE INDEX ON alerts (open_until) WHERE closed_at IS NULL;
CREATE INDEX ON alerts (guardian_id) WHERE guardian_id IS NOT NULL;
CREATE UNIQUE INDEX ON alerts (wearer_id, guardian_id) WHERE kind = 'no_data' AND closed_at IS NULL;

CREATE TABLE alert_responses (
    alert_id uuid NOT NULL,
    wearer_id uuid NOT NULL,
    guardian_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    responded_at timestamptz NOT NULL,
    PRIMARY KEY (alert_id, wearer_id, guardian_id),
    FOREIGN KEY (alert_id, wearer_id) REFERENCES alerts ON DELETE CASCADE
);
CREATE INDEX ON alert_responses (guardian_id);

-- The outbox, and the only schedule of pushes. A share-ended notice and a guardian's own test have no alert.
CREATE TABLE alert_deliveries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    alert_id uuid,
    wearer_id uuid,
    recipient_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    ended_share_id uuid REFERENCES shares ON DELETE SET NULL,
    push_kind text NOT NULL
        CHECK (push_kind IN ('alarm', 'follow_up', 'no_data', 'data_resumed', 'test', 'share_ended')),
    -- When the message of push_kind became due; null once it has left by push or mail.
    pending_since timestamptz,
    next_attempt_at timestamptz,
    lease_expires_at timestamptz,
    -- Rises when an attempt starts or the row is rescheduled, which voids older tasks and results.
    generation integer NOT NULL DEFAULT 0,
    failing_since timestamptz,
    pushed_at timestamptz,
    mailed_at timestamptz,
    seen_at timestamptz,
    is_unreachable boolean NOT NULL DEFAULT false,
    UNIQUE (alert_id, wearer_id, recipient_id),
    FOREIGN KEY (alert_id, wearer_id) REFERENCES alerts MATCH FULL ON DELETE CASCADE
);
CREATE INDEX ON alert_deliveries (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX ON alert_deliveries (recipient_id);
CREATE INDEX ON alert_deliveries (ended_share_id) WHERE ended_share_id IS NOT NULL;
