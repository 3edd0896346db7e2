-- +goose Up
CREATE TABLE providers (
    id            uuid PRIMARY KEY,
    name          text NOT NULL CHECK (name <> ''),
    features      text[] NOT NULL CHECK (features <@ ARRAY['claims', 'budget_change', 'statements', 'km']),
    time_zone     text NOT NULL,
    contact_email text,
    contact_phone text,
    contact_url   text,
    feed_key_hash bytea NOT NULL UNIQUE,
    created_at    timestamptz NOT NULL
);

CREATE TABLE staff_members (
    id          uuid PRIMARY KEY,
    provider_id uuid NOT NULL REFERENCES providers,
    email       text NOT NULL UNIQUE,
    role        text NOT NULL CHECK (role IN ('admin', 'staff')),
    created_at  timestamptz NOT NULL
);
CREATE INDEX staff_members_provider_idx ON staff_members (provider_id, email);

CREATE TABLE drivers (
    id           uuid PRIMARY KEY,
    provider_id  uuid NOT NULL REFERENCES providers,
    driver_ref   text NOT NULL,
    -- NULL after the address has been reassigned to another driver.
    email        text UNIQUE,
    name         text,
    auth_subject text UNIQUE,
    lock_enabled boolean NOT NULL,
    UNIQUE (provider_id, driver_ref)
);

CREATE TABLE leases (
    id                    uuid PRIMARY KEY,
    provider_id           uuid NOT NULL REFERENCES providers,
    driver_id             uuid NOT NULL REFERENCES drivers,
    lease_ref             text NOT NULL,
    vehicle               text NOT NULL,
    rego                  text NOT NULL,
    start_date            date NOT NULL,
    term_months           integer NOT NULL CHECK (term_months > 0),
    residual_amount       numeric(12, 2) NOT NULL CHECK (residual_amount >= 0),
    residual_includes_gst boolean,
    annual_km_allowance   integer NOT NULL CHECK (annual_km_allowance >= 0),
    next_deduction_amount numeric(12, 2) NOT NULL CHECK (next_deduction_amount >= 0),
    next_deduction_date   date NOT NULL,
    pay_frequency         text NOT NULL CHECK (pay_frequency IN ('weekly', 'fortnightly', 'monthly')),
    registration_due      date,
    next_service_due      date,
    start_odometer_km     integer CHECK (start_odometer_km >= 0),
    is_electric           boolean NOT NULL,
    closed_on             date,
    updated_at            timestamptz NOT NULL,
    UNIQUE (provider_id, lease_ref)
);
CREATE INDEX leases_driver_idx ON leases (driver_id);

CREATE TABLE balances (
    lease_id  uuid PRIMARY KEY REFERENCES leases,
    available numeric(12, 2) NOT NULL,
    as_of     timestamptz NOT NULL
);

CREATE TABLE budget_categories (
    id                     uuid PRIMARY KEY,
    lease_id               uuid NOT NULL REFERENCES leases,
    name                   text NOT NULL CHECK (name <> ''),
    annual_budget          numeric(12, 2) NOT NULL CHECK (annual_budget >= 0),
    -- The last value that the feed sent. An import that repeats it leaves annual_budget alone.
    imported_annual_budget numeric(12, 2),
    -- spent_ytd is the provider's snapshot at as_of.
    spent_ytd              numeric(12, 2) NOT NULL,
    as_of                  timestamptz NOT NULL,
    year_start             date NOT NULL,
    cost_type              text NOT NULL CHECK (cost_type IN ('recurring', 'annual')),
    last_alert_at          timestamptz
);
CREATE UNIQUE INDEX budget_categories_name_key ON budget_categories (lease_id, lower(name));

CREATE TABLE audit_entries (
    id          uuid PRIMARY KEY,
    provider_id uuid NOT NULL REFERENCES providers,
    lease_id    uuid REFERENCES leases,
    actor_type  text NOT NULL CHECK (actor_type IN ('driver', 'staff', 'feed', 'operator')),
    actor_name  text NOT NULL,
    action      text NOT NULL,
    subject     text NOT NULL,
    changes     jsonb NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX audit_entries_provider_idx ON audit_entries (provider_id, created_at, id);
CREATE INDEX audit_entries_lease_idx ON audit_entries (lease_id, created_at, id) WHERE lease_id IS NOT NULL;

-- +goose Down
DROP TABLE audit_entries, budget_categories, balances, leases, drivers, staff_members, providers;
