package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"

	"halbahi/server/internal/otp"
)

type challengeRow struct {
	otp.Challenge
	Subject string `gorm:"primaryKey"`
}

func (challengeRow) TableName() string { return "otp_challenges" }

// UpdateChallenge implements otp.Store.
func (s *Store) UpdateChallenge(ctx context.Context, subject string, update func(*otp.Challenge) error) error {
	return s.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row := challengeRow{Subject: subject}
		if err := lockOrCreateRow(tx, "subject", &row); err != nil {
			return err
		}
		if err := update(&row.Challenge); err != nil {
			return err
		}
		return tx.Save(&row).Error
	})
}

// DeleteChallengesExpiredBefore implements otp.Store.
func (s *Store) DeleteChallengesExpiredBefore(ctx context.Context, cutoff time.Time) error {
	return s.orm.WithContext(ctx).Where("expires_at < ?", cutoff).Delete(&challengeRow{}).Error
}
