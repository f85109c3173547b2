// Package recordsync implements push, pull and change notifications. docs/sync-protocol.md describes the protocol.
package recordsync

import (
	"context"
	"encoding/json"
	"time"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

// InitialFormatVersion is the format of a new account, and of a request without X-Format-Version.
const InitialFormatVersion = 1

// ErrOwnerNotFound reports an account that was deleted after its request was authenticated.
var ErrOwnerNotFound = httpapi.ErrUnauthorized

// Record is the stored version of one ledger entry.
type Record struct {
	ID         string
	EntityType string
	// CreatedAt and UpdatedAt come from the clock of a phone.
	CreatedAt      time.Time
	UpdatedAt      time.Time
	Deleted        bool
	Payload        json.RawMessage
	Version        int
	WriterDeviceID string
	// SyncedAt strictly increases per owner in commit order, so it can serve as the pull cursor.
	SyncedAt time.Time
}

// OwnerState is the part of an account that a push reads and advances.
type OwnerState struct {
	FormatVersion int
	LastSyncedAt  time.Time
}

// Page is one snapshot of an account, so FormatVersion covers every one of its Records.
type Page struct {
	FormatVersion int
	Records       []Record
}

// UpdateFunc receives the owner's state and the requested records by id. It returns the records to write, and changes
// state to match: a store detects a concurrent update by its changed state, and then calls the function again.
type UpdateFunc func(state *OwnerState, storedRecords map[string]Record) ([]Record, error)

// Store persists records. Both methods return ErrOwnerNotFound for an unknown ownerID.
type Store interface {
	// UpdateRecords calls update, and saves its records together with the state in one transaction. The updates of one
	// owner are serializable.
	UpdateRecords(ctx context.Context, ownerID string, recordIDs []string, update UpdateFunc) error
	// ReadPage returns up to limit records with a SyncedAt after since, in SyncedAt order.
	ReadPage(ctx context.Context, ownerID string, since time.Time, limit int) (Page, error)
}

func convertToServerRecord(record Record) api.ServerRecord {
	return api.ServerRecord{
		ID:         record.ID,
		EntityType: record.EntityType,
		CreatedAt:  api.FormatTimestamp(record.CreatedAt),
		UpdatedAt:  api.FormatTimestamp(record.UpdatedAt),
		Deleted:    record.Deleted,
		Payload:    record.Payload,
		Version:    record.Version,
	}
}
