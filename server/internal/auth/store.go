package auth

import (
	"context"
	"time"
)

// Owner is one account.
type Owner struct {
	ID string
	// RestoredAt is nil unless the account's records were restored from a dump.
	RestoredAt *time.Time
}

// Device is one sign-in. Its tokens are valid only while it is stored.
type Device struct {
	ID         string
	Name       string
	CreatedAt  time.Time
	LastSeenAt time.Time
}

// Store persists owners and their devices.
type Store interface {
	// CreateDevice adds device to the owner of phone, whom it creates if there is none.
	CreateDevice(ctx context.Context, phone string, device Device) (Owner, error)
	FindDevice(ctx context.Context, ownerID, deviceID string) (device Device, isFound bool, err error)
	// ListDevices returns the oldest device first.
	ListDevices(ctx context.Context, ownerID string) ([]Device, error)
	SetDeviceLastSeen(ctx context.Context, ownerID, deviceID string, lastSeenAt time.Time) error
	DeleteDevice(ctx context.Context, ownerID, deviceID string) error
}
