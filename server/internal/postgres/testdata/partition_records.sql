-- Partitions records by owner. See docs/capacity.md.
BEGIN;
ALTER TABLE records RENAME TO unpartitioned_records;
CREATE TABLE records (
    LIKE unpartitioned_records INCLUDING ALL,
    FOREIGN KEY (owner_id) REFERENCES owners ON DELETE CASCADE
) PARTITION BY HASH (owner_id);
DO $$ BEGIN
    FOR remainder IN 0..63 LOOP
        EXECUTE format('CREATE TABLE records_%1$s PARTITION OF records FOR VALUES WITH (MODULUS 64, REMAINDER %1$s)', remainder);
    END LOOP;
END $$;
INSERT INTO records SELECT * FROM unpartitioned_records;
DROP TABLE unpartitioned_records;
COMMIT;
