-- +goose Up
-- `payload` is the validated record in its wire form, so reads copy it without encoding. The typed
-- columns derive from it and cannot drift. `occurred_at` is the record's own time, by the phone's
-- clock; it is null for settings and programs, which belong to every period.
CREATE TABLE record_template (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    version integer NOT NULL CHECK (version >= 1),
    revision bigint NOT NULL,
    occurred_at timestamptz,
    deleted_at timestamptz,
    payload json NOT NULL,
    PRIMARY KEY (id, account_id)
);
CREATE INDEX ON record_template (account_id, revision);
CREATE INDEX ON record_template (account_id, occurred_at, revision);

CREATE TABLE settings (
    LIKE record_template INCLUDING ALL,
    unit text GENERATED ALWAYS AS (payload ->> 'unit') STORED NOT NULL CHECK (unit IN ('mgdl', 'mmol')),
    max_bolus numeric GENERATED ALWAYS AS ((payload ->> 'maxBolus')::numeric) STORED NOT NULL CHECK (max_bolus BETWEEN 0.05 AND 25),
    max_basal numeric GENERATED ALWAYS AS ((payload ->> 'maxBasal')::numeric) STORED NOT NULL CHECK (max_basal BETWEEN 0.05 AND 5),
    low_alert integer GENERATED ALWAYS AS ((payload ->> 'lowAlert')::integer) STORED NOT NULL CHECK (low_alert BETWEEN 54 AND 100),
    high_alert integer GENERATED ALWAYS AS ((payload ->> 'highAlert')::integer) STORED NOT NULL CHECK (high_alert BETWEEN 140 AND 400),
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);

CREATE TABLE devices (
    LIKE record_template INCLUDING ALL,
    kind text GENERATED ALWAYS AS (payload ->> 'kind') STORED NOT NULL CHECK (kind IN ('patch', 'meter')),
    state text GENERATED ALWAYS AS (payload ->> 'state') STORED NOT NULL
        CHECK (state IN ('pairing', 'active', 'suspended', 'occluded', 'expired', 'empty', 'removed')),
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);

CREATE TABLE glucose_readings (
    LIKE record_template INCLUDING ALL,
    value_mgdl integer GENERATED ALWAYS AS ((payload ->> 'valueMgdl')::integer) STORED NOT NULL CHECK (value_mgdl BETWEEN 20 AND 600),
    source text GENERATED ALWAYS AS (payload ->> 'source') STORED NOT NULL CHECK (source IN ('meter', 'manual')),
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);

CREATE TABLE boluses (
    LIKE record_template INCLUDING ALL,
    requested_u numeric GENERATED ALWAYS AS ((payload ->> 'requestedU')::numeric) STORED NOT NULL CHECK (requested_u BETWEEN 0.05 AND 100),
    delivered_u numeric GENERATED ALWAYS AS ((payload ->> 'deliveredU')::numeric) STORED NOT NULL CHECK (delivered_u BETWEEN 0 AND requested_u),
    state text GENERATED ALWAYS AS (payload ->> 'state') STORED NOT NULL
        CHECK (state IN ('pending', 'delivering', 'completed', 'cancelled', 'failed')),
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);

CREATE TABLE basal_programs (
    LIKE record_template INCLUDING ALL,
    name text GENERATED ALWAYS AS (payload ->> 'name') STORED NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    active boolean GENERATED ALWAYS AS ((payload ->> 'active')::boolean) STORED NOT NULL CHECK (NOT active OR deleted_at IS NULL),
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);

CREATE TABLE temp_basals (
    LIKE record_template INCLUDING ALL,
    percent integer GENERATED ALWAYS AS ((payload ->> 'percent')::integer) STORED NOT NULL CHECK (percent BETWEEN 0 AND 200),
    duration_min integer GENERATED ALWAYS AS ((payload ->> 'durationMin')::integer) STORED NOT NULL CHECK (duration_min BETWEEN 30 AND 1440),
    device_id uuid GENERATED ALWAYS AS ((payload ->> 'deviceId')::uuid) STORED,
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON temp_basals (device_id);

CREATE TABLE basal_events (
    LIKE record_template INCLUDING ALL,
    type text GENERATED ALWAYS AS (payload ->> 'type') STORED NOT NULL
        CHECK (type IN ('program_start', 'temp_start', 'temp_end', 'suspend', 'resume')),
    rate_uh numeric GENERATED ALWAYS AS ((payload ->> 'rateUh')::numeric) STORED NOT NULL CHECK (rate_uh BETWEEN 0 AND 10),
    device_id uuid GENERATED ALWAYS AS ((payload ->> 'deviceId')::uuid) STORED NOT NULL,
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON basal_events (device_id);

CREATE TABLE carb_entries (
    LIKE record_template INCLUDING ALL,
    grams integer GENERATED ALWAYS AS ((payload ->> 'grams')::integer) STORED NOT NULL CHECK (grams BETWEEN 1 AND 300),
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);

CREATE TABLE exercise_entries (
    LIKE record_template INCLUDING ALL,
    minutes integer GENERATED ALWAYS AS ((payload ->> 'minutes')::integer) STORED NOT NULL CHECK (minutes BETWEEN 1 AND 600),
    intensity text GENERATED ALWAYS AS (payload ->> 'intensity') STORED NOT NULL CHECK (intensity IN ('light', 'moderate', 'hard')),
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);

CREATE TABLE alarms (
    LIKE record_template INCLUDING ALL,
    type text GENERATED ALWAYS AS (payload ->> 'type') STORED NOT NULL,
    severity text GENERATED ALWAYS AS (payload ->> 'severity') STORED NOT NULL CHECK (severity IN ('warning', 'danger')),
    FOREIGN KEY (account_id) REFERENCES accounts ON DELETE CASCADE
);

DROP TABLE record_template;
