-- +goose Up
-- Set by scripts/after_restore.sql.
ALTER TABLE owners ADD COLUMN restored_at timestamptz;

-- +goose Down
ALTER TABLE owners DROP COLUMN restored_at;
