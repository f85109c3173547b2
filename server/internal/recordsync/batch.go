package recordsync

import (
	"maps"
	"slices"
	"time"

	"halbahi/server/internal/api"
)

// writeBatch applies the edits of one push in order, so that a repeated id sees the edit before it.
type writeBatch struct {
	state          *OwnerState
	currentRecords map[string]Record
	changedRecords map[string]Record
	now            time.Time
}

func newWriteBatch(state *OwnerState, storedRecords map[string]Record, now time.Time) *writeBatch {
	return &writeBatch{
		state:          state,
		currentRecords: storedRecords,
		changedRecords: map[string]Record{},
		now:            now.UTC().Truncate(time.Microsecond),
	}
}

func (b *writeBatch) applyEdit(incoming Record, baseVersion int) api.PushResult {
	stored, isStored := b.currentRecords[incoming.ID]
	if !isStored {
		return b.writeRecord(incoming, 1)
	}
	if incoming.EntityType != stored.EntityType {
		return newRejectedResult(incoming.ID, newRejection("entityType", "differs from the stored record's type "+stored.EntityType))
	}
	switch resolveEdit(stored, incoming, baseVersion) {
	case storeIncoming:
		return b.writeRecord(incoming, stored.Version+1)
	case keepStored:
		return newAcceptedResult(stored)
	default:
		return api.PushResult{ID: stored.ID, Status: api.PushStatusConflict, ServerRecord: new(convertToServerRecord(stored))}
	}
}

func (b *writeBatch) writeRecord(record Record, version int) api.PushResult {
	record.Version = version
	record.SyncedAt = b.now
	if !record.SyncedAt.After(b.state.LastSyncedAt) {
		record.SyncedAt = b.state.LastSyncedAt.Add(time.Microsecond)
	}
	b.state.LastSyncedAt = record.SyncedAt
	b.currentRecords[record.ID] = record
	b.changedRecords[record.ID] = record
	return newAcceptedResult(record)
}

func (b *writeBatch) listChangedRecords() []Record {
	return slices.SortedFunc(maps.Values(b.changedRecords), CompareSyncedAt)
}

// CompareSyncedAt orders records as a pull returns them.
func CompareSyncedAt(first, second Record) int {
	return first.SyncedAt.Compare(second.SyncedAt)
}

func newAcceptedResult(record Record) api.PushResult {
	return api.PushResult{ID: record.ID, Status: api.PushStatusAccepted, Version: new(record.Version)}
}

func newRejectedResult(recordID string, rejection *api.APIError) api.PushResult {
	return api.PushResult{ID: recordID, Status: api.PushStatusRejected, Error: rejection}
}
