package recordsync

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

const (
	pullPageSize = 500
	cursorLayout = "2006-01-02T15:04:05.000000Z"
)

// Service implements the sync routes.
type Service struct {
	Store Store
	Hub   *Hub
	// CheckDevice fails for a device that was revoked after it opened its WebSocket.
	CheckDevice func(ctx context.Context, identity httpapi.Identity) error
	Now         func() time.Time
}

type edit struct {
	resultIndex int
	record      Record
	baseVersion int
}

func (s *Service) pushRecords(ctx context.Context, identity httpapi.Identity, formatVersion int, pushed []api.PushRecord) ([]api.PushResult, error) {
	results := make([]api.PushResult, len(pushed))
	var edits []edit
	var recordIDs []string
	for index, parsed := range parseRecords(pushed) {
		if parsed.rejection != nil {
			results[index] = newRejectedResult(pushed[index].ID, parsed.rejection)
			continue
		}
		record := parsed.record
		record.WriterDeviceID = identity.DeviceID
		edits = append(edits, edit{resultIndex: index, record: record, baseVersion: pushed[index].BaseVersion})
		recordIDs = append(recordIDs, record.ID)
	}

	var changedRecords []Record
	err := s.Store.UpdateRecords(ctx, identity.OwnerID, recordIDs, func(state *OwnerState, storedRecords map[string]Record) ([]Record, error) {
		if err := checkFormatVersion(formatVersion, state.FormatVersion); err != nil {
			return nil, err
		}
		state.FormatVersion = formatVersion
		batch := newWriteBatch(state, storedRecords, s.Now())
		for _, edit := range edits {
			results[edit.resultIndex] = batch.applyEdit(edit.record, edit.baseVersion)
		}
		changedRecords = batch.listChangedRecords()
		return changedRecords, nil
	})
	if err != nil {
		return nil, fmt.Errorf("update records: %w", err)
	}
	if len(changedRecords) > 0 {
		s.Hub.publishChange(Change{OwnerID: identity.OwnerID, WriterDeviceID: identity.DeviceID})
	}
	return results, nil
}

func (s *Service) pullRecords(ctx context.Context, ownerID string, formatVersion int, since time.Time) (api.PullResponse, error) {
	page, err := s.Store.ReadPage(ctx, ownerID, since, pullPageSize+1)
	if err != nil {
		return api.PullResponse{}, fmt.Errorf("read page: %w", err)
	}
	if err := checkFormatVersion(formatVersion, page.FormatVersion); err != nil {
		return api.PullResponse{}, err
	}

	records := make([]api.ServerRecord, min(len(page.Records), pullPageSize))
	cursor := since
	for index := range records {
		records[index] = convertToServerRecord(page.Records[index])
		cursor = page.Records[index].SyncedAt
	}
	return api.PullResponse{Records: records, NextCursor: cursor.UTC().Format(cursorLayout), HasMore: len(page.Records) > pullPageSize}, nil
}

func checkFormatVersion(requestVersion, accountVersion int) error {
	if requestVersion >= accountVersion {
		return nil
	}
	return httpapi.NewError(http.StatusUpgradeRequired, api.ErrorCodeUpgradeRequired,
		fmt.Sprintf("X-Format-Version %d is older than the account's format %d", requestVersion, accountVersion))
}
