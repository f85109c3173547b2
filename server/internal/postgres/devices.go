package postgres

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"halbahi/server/internal/auth"
	"halbahi/server/internal/recordsync"
)

type deviceRow struct {
	auth.Device
	OwnerID string
}

func (deviceRow) TableName() string { return "devices" }

// CreateDevice implements auth.Store.
func (s *Store) CreateDevice(ctx context.Context, phone string, device auth.Device) (auth.Owner, error) {
	owner := ownerRow{ID: uuid.NewString(), Phone: phone, CreatedAt: device.CreatedAt, FormatVersion: recordsync.InitialFormatVersion}
	err := s.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockOrCreateRow(tx, "phone", &owner); err != nil {
			return err
		}
		return tx.Create(&deviceRow{Device: device, OwnerID: owner.ID}).Error
	})
	return auth.Owner{ID: owner.ID, RestoredAt: owner.RestoredAt}, err
}

// FindDevice implements auth.Store. It runs on every request, so it bypasses GORM's query builder and struct mapping.
func (s *Store) FindDevice(ctx context.Context, ownerID, deviceID string) (auth.Device, bool, error) {
	var device auth.Device
	row := s.orm.WithContext(ctx).Raw("SELECT id, name, created_at, last_seen_at FROM devices WHERE owner_id = ? AND id = ?", ownerID, deviceID).Row()
	err := row.Scan(&device.ID, &device.Name, &device.CreatedAt, &device.LastSeenAt)
	if errors.Is(err, sql.ErrNoRows) {
		return auth.Device{}, false, nil
	}
	return device, err == nil, err
}

// ListDevices implements auth.Store.
func (s *Store) ListDevices(ctx context.Context, ownerID string) ([]auth.Device, error) {
	var devices []auth.Device
	err := s.orm.WithContext(ctx).Model(&deviceRow{}).Where("owner_id = ?", ownerID).Order("created_at, id").Find(&devices).Error
	return devices, err
}

// SetDeviceLastSeen implements auth.Store.
func (s *Store) SetDeviceLastSeen(ctx context.Context, ownerID, deviceID string, lastSeenAt time.Time) error {
	return s.selectDevice(ctx, ownerID, deviceID).Update("last_seen_at", lastSeenAt).Error
}

// DeleteDevice implements auth.Store.
func (s *Store) DeleteDevice(ctx context.Context, ownerID, deviceID string) error {
	return s.selectDevice(ctx, ownerID, deviceID).Delete(&deviceRow{}).Error
}

func (s *Store) selectDevice(ctx context.Context, ownerID, deviceID string) *gorm.DB {
	return s.orm.WithContext(ctx).Model(&deviceRow{}).Where("owner_id = ? AND id = ?", ownerID, deviceID)
}

// lockOrCreateRow inserts row or, if its uniqueColumn is taken, locks the existing row and loads it into row.
func lockOrCreateRow(tx *gorm.DB, uniqueColumn string, row any) error {
	// DO NOTHING would neither lock nor return the existing row.
	noOpUpdate := clause.OnConflict{Columns: []clause.Column{{Name: uniqueColumn}}, DoUpdates: clause.AssignmentColumns([]string{uniqueColumn})}
	return tx.Clauses(noOpUpdate, clause.Returning{}).Create(row).Error
}
