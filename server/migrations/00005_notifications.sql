-- +goose Up
CREATE TABLE notification_prefs (
    driver_id    uuid PRIMARY KEY REFERENCES drivers,
    claims       boolean NOT NULL,
    budget       boolean NOT NULL,
    service      boolean NOT NULL,
    registration boolean NOT NULL,
    lease        boolean NOT NULL
);

CREATE TABLE device_tokens (
    token      text PRIMARY KEY,
    driver_id  uuid NOT NULL REFERENCES drivers,
    session_id uuid NOT NULL UNIQUE REFERENCES driver_sessions ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX device_tokens_driver_idx ON device_tokens (driver_id);

CREATE TABLE notifications (
    id                uuid PRIMARY KEY,
    driver_id         uuid NOT NULL REFERENCES drivers,
    lease_id          uuid NOT NULL REFERENCES leases,
    kind              text NOT NULL CHECK (kind IN ('claims', 'budget', 'service', 'registration', 'lease')),
    deduplication_key text NOT NULL UNIQUE,
    title             text NOT NULL,
    body              text NOT NULL,
    target_type       text NOT NULL,
    target_id         uuid NOT NULL,
    created_at        timestamptz NOT NULL,
    read_at           timestamptz
);
CREATE INDEX notifications_driver_idx ON notifications (driver_id, created_at, id);

-- The keys of notifications that a preference stopped, so that turning it on later sends nothing old.
CREATE TABLE suppressed_notifications (
    deduplication_key text PRIMARY KEY
);

-- The outbox: one row per notification and device, deleted once it is sent.
CREATE TABLE push_deliveries (
    -- Not a foreign key: a concurrent sign-out would fail or block the transaction that enqueues.
    device_token    text NOT NULL,
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    platform        text NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    PRIMARY KEY (device_token, notification_id)
);
CREATE INDEX push_deliveries_due_idx ON push_deliveries (platform, next_attempt_at, notification_id);

-- +goose Down
DROP TABLE push_deliveries, suppressed_notifications, notifications, device_tokens, notification_prefs;
