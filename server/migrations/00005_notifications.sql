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
    session_id uuid NOT NULL REFERENCES driver_sessions ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX device_tokens_driver_idx ON device_tokens (driver_id);
CREATE INDEX device_tokens_session_idx ON device_tokens (session_id);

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

-- +goose Down
DROP TABLE notifications, device_tokens, notification_prefs;
