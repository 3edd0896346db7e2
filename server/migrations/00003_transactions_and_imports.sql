-- +goose Up
CREATE TABLE transactions (
    id              uuid PRIMARY KEY,
    provider_id     uuid NOT NULL REFERENCES providers,
    lease_id        uuid NOT NULL REFERENCES leases,
    category_id     uuid NOT NULL REFERENCES budget_categories,
    -- NULL for a reimbursement that the feed has not sent.
    transaction_ref text,
    claim_id        uuid REFERENCES claims,
    date            date NOT NULL,
    amount          numeric(12, 2) NOT NULL,
    source          text NOT NULL CHECK (source IN ('card', 'claim')),
    description     text,
    posted_at       timestamptz NOT NULL,
    UNIQUE (provider_id, transaction_ref),
    CHECK (transaction_ref IS NOT NULL OR claim_id IS NOT NULL)
);
CREATE UNIQUE INDEX transactions_claim_key ON transactions (claim_id) WHERE claim_id IS NOT NULL;
CREATE INDEX transactions_category_idx ON transactions (category_id, date, id);
CREATE INDEX transactions_lease_idx ON transactions (lease_id, date, id);

CREATE TABLE imports (
    id                  uuid PRIMARY KEY,
    provider_id         uuid NOT NULL REFERENCES providers,
    kind                text NOT NULL CHECK (kind IN ('leases', 'balances', 'budgets', 'transactions')),
    actor_type          text NOT NULL,
    actor_name          text NOT NULL,
    file_name           text,
    -- The media key of a console upload, until it is imported or discarded.
    file_key            text,
    default_as_of       text NOT NULL,
    state               text NOT NULL CHECK (state IN ('previewing', 'previewed', 'running', 'completed', 'failed', 'discarded')),
    row_count           integer NOT NULL,
    processed_row_count integer NOT NULL,
    created_count       integer NOT NULL,
    updated_count       integer NOT NULL,
    unchanged_count     integer NOT NULL,
    ignored_columns     jsonb,
    sample_changes      jsonb,
    error_message       text,
    row_errors          jsonb,
    created_at          timestamptz NOT NULL,
    -- The instance that works on the import advances this every few seconds.
    heartbeat_at        timestamptz NOT NULL
);
CREATE INDEX imports_provider_idx ON imports (provider_id, created_at, id);
CREATE INDEX imports_file_idx ON imports (heartbeat_at) WHERE file_key IS NOT NULL;

-- +goose Down
DROP TABLE imports, transactions;
