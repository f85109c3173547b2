package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"

	"halbahi/server/internal/recordsync"
)

// snapshotRow is an owner's state joined to one record. The queries that produce it return no row for an unknown
// owner, and one row without a record if no record matches.
type snapshotRow struct {
	recordsync.OwnerState
	recordsync.Record
}

const selectPageSQL = `
SELECT owners.format_version, page.*
FROM owners
    LEFT JOIN (
        SELECT ` + recordColumns + ` FROM records WHERE owner_id = ? AND synced_at > ? ORDER BY synced_at LIMIT ?
    ) AS page ON true
WHERE owners.id = ?
ORDER BY page.synced_at`

// selectRecordsByIDSQL forces one primary key lookup per id. For id = ANY(...) with many ids, the planner assumes an
// average owner and scans the whole ledger. The subquery hides the array's length, which would cause a new plan per call.
const selectRecordsByIDSQL = `
SELECT owners.format_version, owners.last_synced_at, stored.*
FROM owners
    LEFT JOIN (
        unnest((SELECT ?::text[]::uuid[])) AS requested (id)
        CROSS JOIN LATERAL (SELECT ` + recordColumns + ` FROM records WHERE owner_id = ? AND id = requested.id LIMIT 1) AS stored
    ) ON true
WHERE owners.id = ?`

// recordColumns has one column per field of recordsync.Record.
const recordColumns = "id, entity_type, created_at, updated_at, deleted, payload, version, writer_device_id, synced_at"

// ReadPage implements recordsync.Store.
func (s *Store) ReadPage(ctx context.Context, ownerID string, since time.Time, limit int) (recordsync.Page, error) {
	state, records, err := readSnapshot(s.orm.WithContext(ctx).Raw(selectPageSQL, ownerID, since, limit, ownerID))
	return recordsync.Page{FormatVersion: state.FormatVersion, Records: records}, err
}

// readSnapshot runs a query that produces snapshotRows.
func readSnapshot(query *gorm.DB) (recordsync.OwnerState, []recordsync.Record, error) {
	var rows []snapshotRow
	// Scan would render the statement with its parameters for the logger, even for logger.Discard.
	if err := query.Find(&rows).Error; err != nil {
		return recordsync.OwnerState{}, nil, err
	}
	if len(rows) == 0 {
		return recordsync.OwnerState{}, nil, recordsync.ErrOwnerNotFound
	}
	if rows[0].ID == "" {
		return rows[0].OwnerState, nil, nil
	}
	records := make([]recordsync.Record, len(rows))
	for index, row := range rows {
		records[index] = row.Record
	}
	return rows[0].OwnerState, records, nil
}
