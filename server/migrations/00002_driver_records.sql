-- +goose Up
CREATE TABLE uploads (
    image_key  text PRIMARY KEY,
    driver_id  uuid NOT NULL REFERENCES drivers,
    sha256     bytea NOT NULL,
    ocr_amount numeric(12, 2),
    ocr_date   date,
    created_at timestamptz NOT NULL
);

CREATE TABLE claims (
    id           uuid PRIMARY KEY,
    provider_id  uuid NOT NULL REFERENCES providers,
    lease_id     uuid NOT NULL REFERENCES leases,
    category_id  uuid NOT NULL REFERENCES budget_categories,
    kind         text NOT NULL CHECK (kind IN ('receipt', 'home_charging')),
    image_key    text NOT NULL REFERENCES uploads,
    amount       numeric(12, 2) NOT NULL CHECK (amount > 0 AND amount <= 10000),
    receipt_date date NOT NULL,
    ocr_amount   numeric(12, 2),
    ocr_date     date,
    state        text NOT NULL CHECK (state IN ('submitted', 'withdrawn', 'approved', 'rejected', 'reimbursed')),
    reason       text CHECK (state <> 'rejected' OR reason IS NOT NULL),
    paid_on      date,
    -- A home_charging claim covers start_km to end_km, driven from start_date to receipt_date.
    start_km     integer,
    end_km       integer CHECK (end_km > start_km),
    start_date   date,
    created_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL,
    CHECK (num_nonnulls(start_km, end_km, start_date) = CASE kind WHEN 'home_charging' THEN 3 ELSE 0 END)
);
CREATE INDEX claims_lease_idx ON claims (lease_id, created_at, id);
CREATE INDEX claims_queue_idx ON claims (provider_id, state, created_at, id);
CREATE INDEX claims_created_idx ON claims (provider_id, created_at, id);
CREATE INDEX claims_updated_idx ON claims (provider_id, updated_at, id);
CREATE INDEX claims_state_updated_idx ON claims (provider_id, state, updated_at, id);
CREATE INDEX claims_image_idx ON claims (image_key);

CREATE TABLE claim_events (
    id       uuid PRIMARY KEY,
    claim_id uuid NOT NULL REFERENCES claims,
    state    text NOT NULL,
    at       timestamptz NOT NULL,
    UNIQUE (claim_id, state)
);

CREATE TABLE budget_change_requests (
    id                  uuid PRIMARY KEY,
    provider_id         uuid NOT NULL REFERENCES providers,
    lease_id            uuid NOT NULL REFERENCES leases,
    category_id         uuid NOT NULL REFERENCES budget_categories,
    previous_annual     numeric(12, 2) NOT NULL,
    new_annual          numeric(12, 2) NOT NULL CHECK (new_annual BETWEEN 0 AND 100000),
    est_deduction_delta numeric(12, 2) NOT NULL,
    note                text NOT NULL,
    state               text NOT NULL CHECK (state IN ('pending', 'approved', 'declined')),
    reason              text,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    decided_at          timestamptz
);
CREATE UNIQUE INDEX budget_change_requests_pending_key ON budget_change_requests (category_id) WHERE state = 'pending';
CREATE INDEX budget_change_requests_lease_idx ON budget_change_requests (lease_id, created_at, id);
CREATE INDEX budget_change_requests_queue_idx ON budget_change_requests (provider_id, state, created_at, id);
CREATE INDEX budget_change_requests_created_idx ON budget_change_requests (provider_id, created_at, id);
CREATE INDEX budget_change_requests_updated_idx ON budget_change_requests (provider_id, updated_at, id);

CREATE TABLE odometer_readings (
    id          uuid PRIMARY KEY,
    provider_id uuid NOT NULL REFERENCES providers,
    lease_id    uuid NOT NULL REFERENCES leases,
    reading_km  integer NOT NULL CHECK (reading_km >= 0),
    date        date NOT NULL,
    updated_at  timestamptz NOT NULL,
    -- A replaced or deleted reading keeps its row, so that a replayed id changes nothing.
    removed_at  timestamptz
);
CREATE UNIQUE INDEX odometer_readings_date_key ON odometer_readings (lease_id, date) WHERE removed_at IS NULL;
CREATE INDEX odometer_readings_updated_idx ON odometer_readings (provider_id, updated_at, id);

CREATE TABLE statements (
    id           uuid PRIMARY KEY,
    provider_id  uuid NOT NULL REFERENCES providers,
    lease_id     uuid NOT NULL REFERENCES leases,
    period_start date NOT NULL,
    period_end   date NOT NULL CHECK (period_end >= period_start),
    pdf_key      text NOT NULL UNIQUE,
    size_bytes   bigint NOT NULL,
    updated_at   timestamptz NOT NULL,
    UNIQUE (lease_id, period_end, period_start)
);
CREATE INDEX statements_provider_idx ON statements (provider_id, updated_at, id);

CREATE TABLE charging_rates (
    id             uuid PRIMARY KEY,
    provider_id    uuid NOT NULL REFERENCES providers,
    effective_from date NOT NULL,
    cents_per_km   numeric(6, 2) NOT NULL CHECK (cents_per_km > 0),
    UNIQUE (provider_id, effective_from)
);

-- +goose Down
DROP TABLE charging_rates, statements, odometer_readings, budget_change_requests, claim_events, claims, uploads;
