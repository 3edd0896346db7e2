-- +goose Up
CREATE TABLE driver_sessions (
    id           uuid PRIMARY KEY,
    driver_id    uuid NOT NULL REFERENCES drivers,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX driver_sessions_driver_idx ON driver_sessions (driver_id);

-- +goose Down
DROP TABLE driver_sessions;
