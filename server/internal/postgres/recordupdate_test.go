package postgres_test

import (
	"encoding/json"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/auth"
	"halbahi/server/internal/postgres"
	"halbahi/server/internal/recordsync"
)

const updatedRecordID = "0b8f1c1e-6f0a-4c56-9a53-3d2f6a7b8c9d"

func openStoreWithOwner(t *testing.T) (store *postgres.Store, ownerID string) {
	store = testserver.OpenStore(t, testserver.CreateDatabase(t))
	owner, err := store.CreateDevice(t.Context(), testserver.OwnerPhone, auth.Device{ID: uuid.NewString()})
	require.NoError(t, err)
	return store, owner.ID
}

// incrementVersion stores the next version of updatedRecordID, and calls beforeWrite between each read and its write.
func incrementVersion(t *testing.T, store *postgres.Store, ownerID string, beforeWrite func()) error {
	return store.UpdateRecords(t.Context(), ownerID, []string{updatedRecordID},
		func(state *recordsync.OwnerState, storedRecords map[string]recordsync.Record) ([]recordsync.Record, error) {
			beforeWrite()
			state.LastSyncedAt = state.LastSyncedAt.Add(time.Microsecond)
			return []recordsync.Record{{
				ID:             updatedRecordID,
				Payload:        json.RawMessage(`{}`),
				Version:        storedRecords[updatedRecordID].Version + 1,
				WriterDeviceID: uuid.NewString(),
				SyncedAt:       state.LastSyncedAt,
			}}, nil
		})
}

func TestUpdateCommittedBetweenAReadAndItsWriteIsNotLost(t *testing.T) {
	store, ownerID := openStoreWithOwner(t)

	err := incrementVersion(t, store, ownerID, sync.OnceFunc(func() {
		assert.NoError(t, incrementVersion(t, store, ownerID, func() {}))
	}))

	require.NoError(t, err)
	page, err := store.ReadPage(t.Context(), ownerID, time.Time{}, 1)
	require.NoError(t, err)
	assert.Equal(t, 2, page.Records[0].Version)
}

func TestUpdateOfAnOwnerDeletedBetweenTheReadAndTheWriteFails(t *testing.T) {
	store, ownerID := openStoreWithOwner(t)

	err := incrementVersion(t, store, ownerID, func() { assert.NoError(t, store.DeleteAccount(t.Context(), ownerID)) })

	assert.ErrorIs(t, err, recordsync.ErrOwnerNotFound)
}
