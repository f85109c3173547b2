package recordsync

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/sourcegraph/conc/iter"

	"halbahi/server/internal/api"
)

const (
	maxPayloadBytes = 64 << 10
	maxPayloadDepth = 8
	// parseChunkSize keeps a small push on one goroutine.
	parseChunkSize = 32
)

// parseResult has either a record or a rejection.
type parseResult struct {
	record    Record
	rejection *api.APIError
}

// parseRecords returns one result per record, in order. It runs in parallel, because validation is the largest CPU
// cost of a full push. iter.Map repeats a panic on the calling goroutine, where the middleware recovers it.
func parseRecords(pushed []api.PushRecord) []parseResult {
	chunks := slices.Collect(slices.Chunk(pushed, parseChunkSize))
	return slices.Concat(iter.Map(chunks, func(chunk *[]api.PushRecord) []parseResult {
		results := make([]parseResult, len(*chunk))
		for index, pushedRecord := range *chunk {
			results[index].record, results[index].rejection = parseRecord(pushedRecord)
		}
		return results
	})...)
}

// parseRecord converts pushed to a Record without its server fields, or returns the reason to reject it.
func parseRecord(pushed api.PushRecord) (Record, *api.APIError) {
	// PostgreSQL returns a uuid in lower case, which the phone would take for a second record.
	if pushed.ID != strings.ToLower(pushed.ID) {
		return Record{}, newRejection("id", "must be lower case")
	}
	if !api.EntityType(pushed.EntityType).Valid() {
		return Record{}, newRejection("entityType", "unknown entity type")
	}
	createdAt, rejection := parseTimestamp("createdAt", pushed.CreatedAt)
	if rejection != nil {
		return Record{}, rejection
	}
	updatedAt, rejection := parseTimestamp("updatedAt", pushed.UpdatedAt)
	if rejection != nil {
		return Record{}, rejection
	}
	payload, rejection := normalizePayload(pushed.EntityType, pushed.Payload)
	if rejection != nil {
		return Record{}, rejection
	}
	return Record{
		ID:         pushed.ID,
		EntityType: pushed.EntityType,
		CreatedAt:  createdAt,
		UpdatedAt:  updatedAt,
		Deleted:    pushed.Deleted,
		Payload:    payload,
	}, nil
}

func parseTimestamp(field, text string) (time.Time, *api.APIError) {
	instant, err := time.Parse(time.RFC3339, text)
	instant = instant.UTC().Truncate(time.Millisecond)
	if err != nil || instant.Year() < 1 || instant.Year() > 9999 {
		return time.Time{}, newRejection(field, "must be an RFC 3339 time in the UTC years 1 to 9999")
	}
	return instant, nil
}

// normalizePayload validates rawPayload and encodes it again. The round trip removes what jsonb refuses: a lone
// surrogate or invalid UTF-8 becomes U+FFFD, and every number becomes a float64.
func normalizePayload(entityType string, rawPayload []byte) ([]byte, *api.APIError) {
	if len(rawPayload) > maxPayloadBytes {
		return nil, newRejection("payload", fmt.Sprintf("exceeds %d bytes", maxPayloadBytes))
	}
	// The library decodes and encodes a *any without reflection, unlike a map.
	var payload any
	if err := json.Unmarshal(rawPayload, &payload, jsontext.AllowInvalidUTF8(true)); err != nil {
		return nil, newRejection("payload", "contains a number outside the float64 range")
	}
	// The request's schema guarantees an object.
	if rejection := validatePayload(entityType, payload.(map[string]any)); rejection != nil {
		return nil, rejection
	}
	normalized, err := json.Marshal(&payload)
	if err != nil {
		return nil, newRejection("payload", "cannot be encoded as JSON")
	}
	return normalized, nil
}

func validatePayload(entityType string, payload map[string]any) *api.APIError {
	if err := api.GetPayloadSchema(entityType).VisitJSON(payload, api.ValidationOptions...); err != nil {
		field, reason := api.DescribeSchemaError(err)
		return newRejection("payload."+field, reason)
	}
	if api.EntityType(entityType) == api.EntityTypeWorkSession {
		// As an OpenAPI anyOf, this rule could not name the missing field.
		measureField := "quantity"
		if payload["unit"] == string(api.UnitHour) {
			measureField = "durationMinutes"
		}
		if payload[measureField] == nil {
			return newRejection("payload."+measureField, fmt.Sprintf("is required for unit %q", payload["unit"]))
		}
	}
	for field, value := range payload {
		if !isStorable(field, 0) || !isStorable(value, 1) {
			return newRejection("payload."+field, fmt.Sprintf("contains U+0000 or is nested over %d levels", maxPayloadDepth))
		}
	}
	return nil
}

// isStorable reports whether jsonb accepts value. It also covers the unknown fields of a newer format.
func isStorable(value any, depth int) bool {
	if depth > maxPayloadDepth {
		return false
	}
	switch typed := value.(type) {
	case string:
		return !strings.ContainsRune(typed, 0)
	case []any:
		for _, item := range typed {
			if !isStorable(item, depth+1) {
				return false
			}
		}
	case map[string]any:
		for key, item := range typed {
			if !isStorable(key, depth) || !isStorable(item, depth+1) {
				return false
			}
		}
	}
	return true
}

func newRejection(field, reason string) *api.APIError {
	return &api.APIError{Code: api.ErrorCodeInvalidRecord, Field: &field, Message: field + ": " + reason}
}
