-- +goose Up
-- Each lease names its own categories, so the console can filter a provider's claims through an index only if the name is on the claim.
-- The copy cannot go stale: no code renames a category or moves a claim to another.
ALTER TABLE claims ADD COLUMN category_name text;
UPDATE claims SET category_name = category.name FROM budget_categories category WHERE category.id = claims.category_id;
ALTER TABLE claims ALTER COLUMN category_name SET NOT NULL;
CREATE INDEX claims_category_idx ON claims (provider_id, state, lower(category_name), created_at, id);
ANALYZE claims;

-- A trigger also fills the column for an instance of the previous release, which runs until it is restarted.
-- +goose StatementBegin
CREATE FUNCTION copy_claim_category_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.category_name := (SELECT name FROM budget_categories WHERE id = NEW.category_id);
    RETURN NEW;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER claims_category_name_trigger BEFORE INSERT ON claims FOR EACH ROW EXECUTE FUNCTION copy_claim_category_name();

-- +goose Down
DROP FUNCTION copy_claim_category_name CASCADE;
ALTER TABLE claims DROP COLUMN category_name;
