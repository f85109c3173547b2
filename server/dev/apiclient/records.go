package apiclient

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"halbahi/server/internal/api"
)

// NewRecord returns a record that has never been pushed.
func NewRecord(entityType api.EntityType, payloadJSON string) api.PushRecord {
	const createdAt = "2026-06-15T08:30:00.100Z"
	return api.PushRecord{
		ID:         uuid.NewString(),
		EntityType: string(entityType),
		CreatedAt:  createdAt,
		UpdatedAt:  createdAt,
		Payload:    json.RawMessage(payloadJSON),
	}
}

// NewSessions returns count new work sessions, with every field that the app sends.
func NewSessions(count int) []api.PushRecord {
	const payloadFormat = `{"farmerId":%q,"tractorId":%q,"implementId":%q,"driverId":null,"contractId":null,"date":"2026-06-15",` +
		`"unit":"acre","quantity":"2.5","durationMinutes":null,"ratePaise":120000,"amountPaise":300000,"source":"manual","note":"नहर वाला खेत"}`
	records := make([]api.PushRecord, count)
	for index := range records {
		records[index] = NewRecord(api.EntityTypeWorkSession, fmt.Sprintf(payloadFormat, uuid.NewString(), uuid.NewString(), uuid.NewString()))
	}
	return records
}

// ListAcceptedIDs returns the ids of the accepted results.
func ListAcceptedIDs(results []api.PushResult) []string {
	var recordIDs []string
	for _, result := range results {
		if result.Status == api.PushStatusAccepted {
			recordIDs = append(recordIDs, result.ID)
		}
	}
	return recordIDs
}

// ListRecordIDs returns the id of each record.
func ListRecordIDs(records []api.ServerRecord) []string {
	var recordIDs []string
	for _, record := range records {
		recordIDs = append(recordIDs, record.ID)
	}
	return recordIDs
}
