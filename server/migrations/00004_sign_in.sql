-- +goose Up
CREATE TABLE driver_sessions (
    id           uuid PRIMARY KEY,
    driver_id    uuid NOT NULL REFERENCES drivers,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX driver_sessions_driver_idx ON driver_sessions (driver_id);

CREATE TABLE staff_sessions (
    id              uuid PRIMARY KEY,
    staff_member_id uuid NOT NULL REFERENCES staff_members ON DELETE CASCADE,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX staff_sessions_staff_member_idx ON staff_sessions (staff_member_id);

-- The latest code of each address. A resend replaces the row.
CREATE TABLE sign_in_codes (
    audience      text NOT NULL CHECK (audience IN ('driver', 'staff')),
    email         text NOT NULL,
    code_hmac     bytea NOT NULL,
    attempt_count integer NOT NULL,
    is_used       boolean NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (audience, email)
);

CREATE TABLE rate_limit_counters (
    key         text PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at  timestamptz NOT NULL
);

-- Nonces, OAuth states, callback codes and link tokens.
CREATE TABLE one_time_tokens (
    token_hmac bytea PRIMARY KEY,
    payload    jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE one_time_tokens, rate_limit_counters, sign_in_codes, staff_sessions, driver_sessions;
