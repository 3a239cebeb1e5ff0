-- +goose Up
CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    role text NOT NULL CHECK (role IN ('wearer', 'guardian')),
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 60),
    password_hash bytea NOT NULL,
    created_at timestamptz NOT NULL
);

-- Every write of a wearer's records locks this row first, so revisions commit in order.
CREATE TABLE wearer_states (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 0,
    last_sync_at timestamptz,
    -- Server time of the last known patch status; null while no patch is worn.
    patch_contact_at timestamptz
);

CREATE TABLE guardian_preferences (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    unit text NOT NULL DEFAULT 'mgdl' CHECK (unit IN ('mgdl', 'mmol')),
    no_data_interval_min integer NOT NULL DEFAULT 30 CHECK (no_data_interval_min IN (0, 15, 30, 60))
);

CREATE TABLE logins (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    client text NOT NULL CHECK (client IN ('phone', 'portal')),
    device_install_id text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON logins (account_id);

CREATE TABLE push_tokens (
    login_id uuid PRIMARY KEY REFERENCES logins ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    device_install_id text NOT NULL,
    token text NOT NULL,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    -- A hash index, because a token can exceed the size of a B-tree entry.
    EXCLUDE USING hash (token WITH =)
);
CREATE INDEX ON push_tokens (account_id);

CREATE TABLE password_resets (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    failed_attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE UNLOGGED TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE shares (
    id uuid PRIMARY KEY,
    wearer_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    guardian_id uuid REFERENCES accounts ON DELETE CASCADE,
    invite_email text NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'active', 'declined', 'revoked')),
    code_hash bytea,
    failed_attempt_count integer NOT NULL,
    invite_expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    ended_at timestamptz,
    ended_by text CHECK (ended_by IN ('wearer', 'guardian')),
    CHECK (state <> 'active' OR guardian_id IS NOT NULL)
);
CREATE UNIQUE INDEX ON shares (wearer_id, invite_email) WHERE state IN ('pending', 'active');
CREATE INDEX ON shares (wearer_id);
CREATE INDEX ON shares (guardian_id);
CREATE INDEX ON shares (invite_email);

CREATE VIEW active_shares AS
SELECT id, wearer_id, guardian_id, created_at FROM shares WHERE state = 'active';
