package backup

import (
	"context"
	"encoding/json"
	"math"
	"time"

	"halbahi/server/internal/api"
	"halbahi/server/internal/recordsync"
)

// buildFile returns the encoded api.BackupFile of ownerID.
func buildFile(ctx context.Context, store recordsync.Store, ownerID string, exportedAt time.Time) ([]byte, error) {
	// One page is one snapshot, so a concurrent push cannot split or repeat an edit.
	page, err := store.ReadPage(ctx, ownerID, time.Time{}, math.MaxInt)
	if err != nil {
		return nil, err
	}

	file := api.BackupFile{
		Format:        api.BackupFileFormatHalbahiBackup,
		FormatVersion: page.FormatVersion,
		ExportedAt:    api.FormatTimestamp(exportedAt),
		OwnerID:       &ownerID,
		Records:       make([]api.SyncRecord, len(page.Records)),
	}
	for index, record := range page.Records {
		file.Records[index] = api.SyncRecord{
			ID:         record.ID,
			EntityType: record.EntityType,
			CreatedAt:  api.FormatTimestamp(record.CreatedAt),
			UpdatedAt:  api.FormatTimestamp(record.UpdatedAt),
			Deleted:    record.Deleted,
			Payload:    record.Payload,
		}
	}
	return json.Marshal(file)
}
