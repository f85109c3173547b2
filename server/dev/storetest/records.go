package storetest

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/recordsync"
)

func (s *Suite) TestRecordKeepsEveryField() {
	record := newRecord(1)

	s.writeRecords(s.ownerID, record)

	s.Equal([]recordsync.Record{record}, s.listRecords(s.ownerID))
}

func (s *Suite) TestRewrittenRecordReplacesEveryField() {
	original := newRecord(1)
	s.writeRecords(s.ownerID, original)
	replacement := newRecord(2)
	replacement.ID, replacement.Deleted, replacement.Payload = original.ID, false, json.RawMessage(`{}`)

	s.writeRecords(s.ownerID, replacement)

	s.Equal([]recordsync.Record{replacement}, s.listRecords(s.ownerID))
}

func (s *Suite) TestRecordsAreListedAfterTheCursorUpToTheLimit() {
	records := []recordsync.Record{newRecord(1), newRecord(2), newRecord(3), newRecord(4)}
	s.writeRecords(s.ownerID, records[3], records[1], records[0], records[2])

	page, err := s.store.ReadPage(s.T().Context(), s.ownerID, records[0].SyncedAt, 2)

	s.Require().NoError(err)
	s.Equal(records[1:3], convertToUTC(page.Records))
}

func (s *Suite) TestEmptyPageHasTheFormatVersion() {
	page, err := s.store.ReadPage(s.T().Context(), s.ownerID, time.Time{}, 1)

	s.Require().NoError(err)
	s.Equal(recordsync.Page{FormatVersion: recordsync.InitialFormatVersion}, page)
}

func (s *Suite) TestUpdateReceivesOnlyTheRequestedRecordsOfItsOwner() {
	requested, unrequested, foreign := newRecord(1), newRecord(2), newRecord(3)
	s.writeRecords(s.ownerID, requested, unrequested)
	s.writeRecords(s.otherOwnerID, foreign)

	var received map[string]recordsync.Record
	err := s.store.UpdateRecords(s.T().Context(), s.ownerID, []string{requested.ID, foreign.ID},
		func(_ *recordsync.OwnerState, storedRecords map[string]recordsync.Record) ([]recordsync.Record, error) {
			received = storedRecords
			return nil, nil
		})

	s.Require().NoError(err)
	s.Len(received, 1)
	s.Contains(received, requested.ID)
}

func (s *Suite) TestFailedUpdateWritesNothing() {
	err := s.store.UpdateRecords(s.T().Context(), s.ownerID, nil, func(*recordsync.OwnerState, map[string]recordsync.Record) ([]recordsync.Record, error) {
		return []recordsync.Record{newRecord(1)}, assert.AnError
	})

	s.ErrorIs(err, assert.AnError)
	s.Empty(s.listRecords(s.ownerID))
}

func (s *Suite) TestConcurrentUpdatesOfOneOwnerAreSerialized() {
	runConcurrently(func() {
		s.NoError(s.store.UpdateRecords(s.T().Context(), s.ownerID, nil, func(state *recordsync.OwnerState, _ map[string]recordsync.Record) ([]recordsync.Record, error) {
			state.FormatVersion++
			return []recordsync.Record{newRecord(state.FormatVersion)}, nil
		}))
	})

	page, err := s.store.ReadPage(s.T().Context(), s.ownerID, time.Time{}, 1)
	s.Require().NoError(err)
	s.Equal(recordsync.InitialFormatVersion+goroutineCount, page.FormatVersion)
}

func (s *Suite) TestUpdateOfAnUnknownOwnerFails() {
	s.ErrorIs(s.store.UpdateRecords(s.T().Context(), uuid.NewString(), nil, nil), recordsync.ErrOwnerNotFound)
}

func (s *Suite) TestListenerReceivesPublishedChanges() {
	ctx, cancel := context.WithTimeout(s.T().Context(), time.Minute)
	defer cancel()
	published := recordsync.Change{OwnerID: s.ownerID, WriterDeviceID: s.deviceID}
	var received recordsync.Change
	var publisher sync.WaitGroup
	publishChange := func() {
		publisher.Go(func() { s.NoError(s.store.PublishChanges(s.T().Context(), []recordsync.Change{published})) })
	}

	err := s.store.ListenForChanges(ctx, publishChange, func(change recordsync.Change) {
		received = change
		cancel()
	})
	publisher.Wait()

	s.ErrorIs(err, context.Canceled)
	s.Equal(published, received)
}

// newRecord returns a record whose timestamps and version increase with sequenceNumber.
func newRecord(sequenceNumber int) recordsync.Record {
	step := time.Duration(sequenceNumber)
	return recordsync.Record{
		ID:             uuid.NewString(),
		EntityType:     "farmer",
		CreatedAt:      baseTime.Add(step * time.Minute),
		UpdatedAt:      baseTime.Add(step * time.Hour),
		Deleted:        true,
		Payload:        json.RawMessage(`{"name": "रमेश"}`),
		Version:        sequenceNumber,
		WriterDeviceID: uuid.NewString(),
		SyncedAt:       baseTime.Add(step * time.Microsecond),
	}
}

func (s *Suite) writeRecords(ownerID string, records ...recordsync.Record) {
	s.Require().NoError(s.store.UpdateRecords(s.T().Context(), ownerID, nil, func(*recordsync.OwnerState, map[string]recordsync.Record) ([]recordsync.Record, error) {
		return records, nil
	}))
}

func (s *Suite) listRecords(ownerID string) []recordsync.Record {
	page, err := s.store.ReadPage(s.T().Context(), ownerID, time.Time{}, 100)
	s.Require().NoError(err)
	return convertToUTC(page.Records)
}

func convertToUTC(records []recordsync.Record) []recordsync.Record {
	for index := range records {
		record := &records[index]
		record.CreatedAt, record.UpdatedAt, record.SyncedAt = record.CreatedAt.UTC(), record.UpdatedAt.UTC(), record.SyncedAt.UTC()
	}
	return records
}
