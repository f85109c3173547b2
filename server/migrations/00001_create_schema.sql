-- +goose Up
CREATE TABLE owners (
    id             uuid PRIMARY KEY,
    phone          text NOT NULL UNIQUE,
    created_at     timestamptz NOT NULL,
    -- The highest X-Format-Version that has written a record.
    format_version integer NOT NULL,
    -- The highest records.synced_at of this owner.
    last_synced_at timestamptz NOT NULL
);

CREATE TABLE devices (
    id           uuid PRIMARY KEY,
    owner_id     uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    name         text NOT NULL,
    created_at   timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL
);
CREATE INDEX devices_owner_id_idx ON devices (owner_id);

-- Both indexes start with owner_id, so the table can be partitioned by owner.
CREATE TABLE records (
    owner_id         uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    id               uuid NOT NULL,
    writer_device_id uuid NOT NULL,
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL,
    synced_at        timestamptz NOT NULL,
    version          integer NOT NULL,
    deleted          boolean NOT NULL,
    entity_type      text NOT NULL,
    payload          jsonb NOT NULL,
    PRIMARY KEY (owner_id, id)
);
CREATE UNIQUE INDEX records_owner_id_synced_at_idx ON records (owner_id, synced_at);

CREATE TABLE backup_subscriptions (
    owner_id     uuid PRIMARY KEY REFERENCES owners ON DELETE CASCADE,
    email        text NOT NULL,
    language     text NOT NULL,
    last_sent_at timestamptz
);

-- subject is a phone number for sign-in, and an owner id for email verification.
CREATE TABLE otp_challenges (
    subject       text PRIMARY KEY,
    recipient     text NOT NULL,
    code_hash     text NOT NULL,
    expires_at    timestamptz NOT NULL,
    attempt_count integer NOT NULL,
    locked_until  timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    subject       text NOT NULL,
    rule_name     text NOT NULL,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (subject, rule_name)
);

-- +goose Down
DROP TABLE rate_limit_counters, otp_challenges, backup_subscriptions, records, devices, owners;
