package memorystore

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"halbahi/server/internal/auth"
	"halbahi/server/internal/recordsync"
)

func (s *Store) CreateDevice(_ context.Context, phone string, device auth.Device) (auth.Owner, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	ownerID, isFound := s.ownerIDsByPhone[phone]
	if !isFound {
		ownerID = uuid.NewString()
		s.ownerIDsByPhone[phone] = ownerID
		s.states[ownerID] = recordsync.OwnerState{FormatVersion: recordsync.InitialFormatVersion}
		s.records[ownerID] = map[string]recordsync.Record{}
	}
	s.devices[ownerID] = append(s.devices[ownerID], device)
	return auth.Owner{ID: ownerID}, nil
}

func (s *Store) FindDevice(_ context.Context, ownerID, deviceID string) (auth.Device, bool, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if index := s.findDeviceIndex(ownerID, deviceID); index >= 0 {
		return s.devices[ownerID][index], true, nil
	}
	return auth.Device{}, false, nil
}

func (s *Store) ListDevices(_ context.Context, ownerID string) ([]auth.Device, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.devices[ownerID]), nil
}

func (s *Store) SetDeviceLastSeen(_ context.Context, ownerID, deviceID string, lastSeenAt time.Time) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if index := s.findDeviceIndex(ownerID, deviceID); index >= 0 {
		s.devices[ownerID][index].LastSeenAt = lastSeenAt
	}
	return nil
}

func (s *Store) DeleteDevice(_ context.Context, ownerID, deviceID string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if index := s.findDeviceIndex(ownerID, deviceID); index >= 0 {
		s.devices[ownerID] = slices.Delete(s.devices[ownerID], index, index+1)
	}
	return nil
}

func (s *Store) findDeviceIndex(ownerID, deviceID string) int {
	return slices.IndexFunc(s.devices[ownerID], func(device auth.Device) bool { return device.ID == deviceID })
}
