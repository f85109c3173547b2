-- Run once after a restore that lost commits, before any instance starts. See docs/deployment.md.
BEGIN;
-- A phone that sees a new restored_at pushes all of its records again.
UPDATE owners SET restored_at = now();
-- Phones learn restored_at at sign-in. This also ends the tokens that were revoked after the dump.
DELETE FROM devices;
COMMIT;
