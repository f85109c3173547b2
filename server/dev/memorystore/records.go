package memorystore

import (
	"context"
	"slices"
	"time"

	"halbahi/server/internal/recordsync"
)

func (s *Store) UpdateRecords(_ context.Context, ownerID string, recordIDs []string, update recordsync.UpdateFunc) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	state, isFound := s.states[ownerID]
	if !isFound {
		return recordsync.ErrOwnerNotFound
	}
	storedRecords := map[string]recordsync.Record{}
	for _, recordID := range recordIDs {
		if record, isStored := s.records[ownerID][recordID]; isStored {
			storedRecords[recordID] = record
		}
	}
	changedRecords, err := update(&state, storedRecords)
	if err != nil || len(changedRecords) == 0 {
		return err
	}
	s.states[ownerID] = state
	for _, record := range changedRecords {
		s.records[ownerID][record.ID] = record
	}
	return nil
}

func (s *Store) ReadPage(_ context.Context, ownerID string, since time.Time, limit int) (recordsync.Page, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	state, isFound := s.states[ownerID]
	if !isFound {
		return recordsync.Page{}, recordsync.ErrOwnerNotFound
	}
	var records []recordsync.Record
	for _, record := range s.records[ownerID] {
		if record.SyncedAt.After(since) {
			records = append(records, record)
		}
	}
	slices.SortFunc(records, recordsync.CompareSyncedAt)
	return recordsync.Page{FormatVersion: state.FormatVersion, Records: records[:min(len(records), limit)]}, nil
}

func (s *Store) PublishChanges(_ context.Context, changes []recordsync.Change) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for onChange := range s.changeListeners {
		for _, change := range changes {
			(*onChange)(change)
		}
	}
	return nil
}

func (s *Store) ListenForChanges(ctx context.Context, onListening func(), onChange func(recordsync.Change)) error {
	s.mutex.Lock()
	s.changeListeners[&onChange] = struct{}{}
	s.mutex.Unlock()

	onListening()
	<-ctx.Done()

	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.changeListeners, &onChange)
	return ctx.Err()
}
