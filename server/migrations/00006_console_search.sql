-- +goose Up
-- pg_trgm is a trusted extension, so the owner of the database can create it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A query uses these indexes only if it repeats the expression: see lease/search.go and audit/search.go.
CREATE INDEX leases_search_idx ON leases USING gin (replace(lease_ref || '|' || rego, ' ', '') gin_trgm_ops);
CREATE INDEX drivers_search_idx ON drivers USING gin ((coalesce(name, '') || '|' || coalesce(email, '') || '|' || driver_ref) gin_trgm_ops);
CREATE INDEX audit_entries_search_idx ON audit_entries USING gin ((actor_name || '|' || action || '|' || subject) gin_trgm_ops);
CREATE INDEX audit_entries_actor_idx ON audit_entries (provider_id, actor_type, created_at, id);

-- +goose Down
DROP INDEX audit_entries_actor_idx, audit_entries_search_idx, drivers_search_idx, leases_search_idx;
