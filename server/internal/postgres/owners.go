package postgres

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"halbahi/server/internal/jobs"
)

type ownerRow struct {
	ID            string
	Phone         string
	CreatedAt     time.Time
	FormatVersion int
	LastSyncedAt  time.Time
	RestoredAt    *time.Time
}

func (ownerRow) TableName() string { return "owners" }

// FindOwnerID implements account.Store.
func (s *Store) FindOwnerID(ctx context.Context, phone string) (string, bool, error) {
	var owner ownerRow
	result := s.orm.WithContext(ctx).Where("phone = ?", phone).Find(&owner)
	return owner.ID, result.RowsAffected > 0, result.Error
}

// DeleteAccount implements account.Store. The same transaction enqueues the deletion of the owner's photos.
func (s *Store) DeleteAccount(ctx context.Context, ownerID string) error {
	return s.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Devices, records and the backup subscription cascade.
		var owner ownerRow
		if err := tx.Clauses(clause.Returning{}).Where("id = ?", ownerID).Delete(&owner).Error; err != nil {
			return err
		}
		subjects := []string{ownerID, owner.Phone}
		if err := tx.Where("subject IN ?", subjects).Delete(&challengeRow{}).Error; err != nil {
			return err
		}
		if err := tx.Where("subject IN ?", subjects).Delete(&counterRow{}).Error; err != nil {
			return err
		}
		_, err := s.jobClient.InsertManyTx(ctx, tx.Statement.ConnPool.(*sql.Tx), jobs.BuildPhotoPurgeJobs(ownerID))
		return err
	})
}
