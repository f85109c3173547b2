package recordsync

import (
	"encoding/json"
	"reflect"
)

type resolution int

const (
	storeIncoming resolution = iota
	keepStored
	reportConflict
)

// resolveEdit decides between a stored record and an incoming edit that started from baseVersion.
func resolveEdit(stored, incoming Record, baseVersion int) resolution {
	switch {
	case baseVersion == stored.Version:
		return storeIncoming
	case incoming.WriterDeviceID == stored.WriterDeviceID:
		// A lost response or a late request. Both timestamps come from one phone, so they are comparable.
		if incoming.UpdatedAt.After(stored.UpdatedAt) {
			return storeIncoming
		}
		return keepStored
	case hasSameContent(stored, incoming):
		return keepStored
	default:
		return reportConflict
	}
}

// hasSameContent ignores timestamps, key order, and the difference between a null and an absent field.
func hasSameContent(first, second Record) bool {
	var firstPayload, secondPayload any
	if json.Unmarshal(first.Payload, &firstPayload) != nil || json.Unmarshal(second.Payload, &secondPayload) != nil {
		return false
	}
	deleteNullFields(firstPayload)
	deleteNullFields(secondPayload)
	return first.Deleted == second.Deleted && reflect.DeepEqual(firstPayload, secondPayload)
}

func deleteNullFields(value any) {
	switch typed := value.(type) {
	case []any:
		for _, item := range typed {
			deleteNullFields(item)
		}
	case map[string]any:
		for key, item := range typed {
			if item == nil {
				delete(typed, key)
			}
			deleteNullFields(item)
		}
	}
}
