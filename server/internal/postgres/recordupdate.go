package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"halbahi/server/internal/recordsync"
)

var errConcurrentUpdate = errors.New("owner state changed between the read and the write")

// upsertRecordsSQL writes nothing unless the owner still has the expected state. It holds the owner's row lock until
// it commits, which makes SyncedAt order equal commit order. It takes one array per column, so that one prepared
// statement serves every batch size.
const upsertRecordsSQL = `
WITH updated_owner AS (
    UPDATE owners SET format_version = ?, last_synced_at = ?
    WHERE id = ? AND format_version = ? AND last_synced_at = ?
    RETURNING id
)
INSERT INTO records (owner_id, ` + recordColumns + `)
SELECT updated_owner.id, unnest(?::text[]::uuid[]), unnest(?::text[]), unnest(?::timestamptz[]), unnest(?::timestamptz[]),
    unnest(?::boolean[]), unnest(?::jsonb[]), unnest(?::integer[]), unnest(?::text[]::uuid[]), unnest(?::timestamptz[])
FROM updated_owner
ON CONFLICT (owner_id, id) DO UPDATE SET
    created_at = excluded.created_at, updated_at = excluded.updated_at, deleted = excluded.deleted,
    payload = excluded.payload, version = excluded.version, writer_device_id = excluded.writer_device_id,
    synced_at = excluded.synced_at`

// UpdateRecords implements recordsync.Store. One owner's pushes rarely overlap, so the first attempt is optimistic and
// takes two round trips. The retry locks the owner before it reads, and so cannot conflict.
func (s *Store) UpdateRecords(ctx context.Context, ownerID string, recordIDs []string, update recordsync.UpdateFunc) error {
	session := s.orm.WithContext(ctx)
	if err := applyUpdate(session, ownerID, recordIDs, update); !errors.Is(err, errConcurrentUpdate) {
		return err
	}
	return session.Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", ownerID).Find(&ownerRow{}).Error; err != nil {
			return err
		}
		return applyUpdate(tx, ownerID, recordIDs, update)
	})
}

// applyUpdate returns errConcurrentUpdate, having written nothing, if another update commits after its read.
func applyUpdate(session *gorm.DB, ownerID string, recordIDs []string, update recordsync.UpdateFunc) error {
	storedState, records, err := readSnapshot(session.Raw(selectRecordsByIDSQL, newArray(recordIDs), ownerID, ownerID))
	if err != nil {
		return err
	}
	storedRecords := make(map[string]recordsync.Record, len(recordIDs))
	for _, record := range records {
		storedRecords[record.ID] = record
	}
	newState := storedState
	changedRecords, err := update(&newState, storedRecords)
	if err != nil || len(changedRecords) == 0 {
		return err
	}
	return upsertRecords(session, ownerID, storedState, newState, changedRecords)
}

func upsertRecords(session *gorm.DB, ownerID string, expectedState, newState recordsync.OwnerState, records []recordsync.Record) error {
	result := session.Exec(upsertRecordsSQL,
		newState.FormatVersion, newState.LastSyncedAt,
		ownerID, expectedState.FormatVersion, expectedState.LastSyncedAt,
		collectColumn(records, func(record recordsync.Record) string { return record.ID }),
		collectColumn(records, func(record recordsync.Record) string { return record.EntityType }),
		collectColumn(records, func(record recordsync.Record) time.Time { return record.CreatedAt }),
		collectColumn(records, func(record recordsync.Record) time.Time { return record.UpdatedAt }),
		collectColumn(records, func(record recordsync.Record) bool { return record.Deleted }),
		collectColumn(records, func(record recordsync.Record) []byte { return record.Payload }),
		collectColumn(records, func(record recordsync.Record) int { return record.Version }),
		collectColumn(records, func(record recordsync.Record) string { return record.WriterDeviceID }),
		collectColumn(records, func(record recordsync.Record) time.Time { return record.SyncedAt }),
	)
	if result.Error == nil && result.RowsAffected == 0 {
		return errConcurrentUpdate
	}
	return result.Error
}

func collectColumn[Value any](records []recordsync.Record, getValue func(recordsync.Record) Value) pgtype.Array[Value] {
	values := make([]Value, len(records))
	for index, record := range records {
		values[index] = getValue(record)
	}
	return newArray(values)
}
