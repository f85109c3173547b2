package postgres

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"halbahi/server/internal/recordsync"
)

// recordRow converts to and from recordsync.Record. Its JSON keys are the column names, for upsertRecordsSQL.
type recordRow struct {
	ID             string          `json:"id"`
	EntityType     string          `json:"entity_type"`
	CreatedAt      time.Time       `json:"created_at"`
	UpdatedAt      time.Time       `json:"updated_at"`
	Deleted        bool            `json:"deleted"`
	Payload        json.RawMessage `json:"payload"`
	Version        int             `json:"version"`
	WriterDeviceID string          `json:"writer_device_id"`
	SyncedAt       time.Time       `json:"synced_at"`
}

func (recordRow) TableName() string { return "records" }

// pageRow is a row of selectPageSQL.
type pageRow struct {
	recordsync.Record
	FormatVersion int
}

// selectPageSQL returns no row for an unknown owner, and one row without a record for an empty page.
const selectPageSQL = `
SELECT owners.format_version, page.*
FROM owners
    LEFT JOIN (SELECT * FROM records WHERE owner_id = ? AND synced_at > ? ORDER BY synced_at LIMIT ?) AS page ON true
WHERE owners.id = ?
ORDER BY page.synced_at`

// selectRecordsByIDSQL forces one primary key lookup per id. For id = ANY(...) with many ids, the planner assumes an
// average owner and scans the whole ledger. The subquery hides the array's length, which would cause a new plan per call.
const selectRecordsByIDSQL = `
SELECT stored.*
FROM unnest((SELECT ?::uuid[])) AS requested (id),
    LATERAL (SELECT * FROM records WHERE owner_id = ? AND id = requested.id LIMIT 1) AS stored`

// upsertRecordsSQL takes the rows as one JSON array, so that one prepared statement serves every batch size.
const upsertRecordsSQL = `
WITH updated_owner AS (
    UPDATE owners SET format_version = ?, last_synced_at = ? WHERE id = ? RETURNING id AS owner_id
)
INSERT INTO records (owner_id, id, entity_type, created_at, updated_at, deleted, payload, version, writer_device_id, synced_at)
SELECT updated_owner.owner_id, id, entity_type, created_at, updated_at, deleted, payload, version, writer_device_id, synced_at
FROM updated_owner, jsonb_populate_recordset(NULL::records, ?::jsonb)
ON CONFLICT (owner_id, id) DO UPDATE SET
    created_at = excluded.created_at, updated_at = excluded.updated_at, deleted = excluded.deleted,
    payload = excluded.payload, version = excluded.version, writer_device_id = excluded.writer_device_id,
    synced_at = excluded.synced_at`

// UpdateRecords implements recordsync.Store. The owner's row lock makes SyncedAt order equal commit order.
func (s *Store) UpdateRecords(ctx context.Context, ownerID string, recordIDs []string, update recordsync.UpdateFunc) error {
	return s.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		state, err := lockOwnerState(tx, ownerID)
		if err != nil {
			return err
		}
		storedRecords, err := loadRecordsByID(tx, ownerID, recordIDs)
		if err != nil {
			return err
		}
		changedRecords, err := update(&state, storedRecords)
		if err != nil || len(changedRecords) == 0 {
			return err
		}
		return upsertRecords(tx, ownerID, state, changedRecords)
	})
}

// ReadPage implements recordsync.Store.
func (s *Store) ReadPage(ctx context.Context, ownerID string, since time.Time, limit int) (recordsync.Page, error) {
	var rows []pageRow
	if err := s.orm.WithContext(ctx).Raw(selectPageSQL, ownerID, since, limit, ownerID).Scan(&rows).Error; err != nil {
		return recordsync.Page{}, err
	}
	if len(rows) == 0 {
		return recordsync.Page{}, recordsync.ErrOwnerNotFound
	}
	page := recordsync.Page{FormatVersion: rows[0].FormatVersion}
	for _, row := range rows {
		if row.ID != "" {
			page.Records = append(page.Records, row.Record)
		}
	}
	return page, nil
}

func lockOwnerState(tx *gorm.DB, ownerID string) (recordsync.OwnerState, error) {
	var state recordsync.OwnerState
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Model(&ownerRow{}).Where("id = ?", ownerID).Take(&state).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return state, recordsync.ErrOwnerNotFound
	}
	return state, err
}

func loadRecordsByID(tx *gorm.DB, ownerID string, recordIDs []string) (map[string]recordsync.Record, error) {
	var rows []recordRow
	if err := tx.Raw(selectRecordsByIDSQL, newArray(recordIDs), ownerID).Scan(&rows).Error; err != nil {
		return nil, err
	}
	records := make(map[string]recordsync.Record, len(rows))
	for _, row := range rows {
		records[row.ID] = recordsync.Record(row)
	}
	return records, nil
}

func upsertRecords(tx *gorm.DB, ownerID string, state recordsync.OwnerState, records []recordsync.Record) error {
	rows := make([]recordRow, len(records))
	for index, record := range records {
		rows[index] = recordRow(record)
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return tx.Exec(upsertRecordsSQL, state.FormatVersion, state.LastSyncedAt, ownerID, string(encodedRows)).Error
}
