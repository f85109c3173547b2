package postgres

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"halbahi/server/internal/backup"
)

type subscriptionRow backup.Subscription

func (subscriptionRow) TableName() string { return "backup_subscriptions" }

// SaveSubscription implements backup.Store.
func (s *Store) SaveSubscription(ctx context.Context, subscription backup.Subscription) error {
	replaceExisting := clause.OnConflict{Columns: []clause.Column{{Name: "owner_id"}}, UpdateAll: true}
	return s.orm.WithContext(ctx).Clauses(replaceExisting).Create(new(subscriptionRow(subscription))).Error
}

// FindSubscription implements backup.Store.
func (s *Store) FindSubscription(ctx context.Context, ownerID string) (backup.Subscription, bool, error) {
	var row subscriptionRow
	result := s.orm.WithContext(ctx).Where("owner_id = ?", ownerID).Find(&row)
	return backup.Subscription(row), result.RowsAffected > 0, result.Error
}

// ListDueOwnerIDs implements backup.Store.
func (s *Store) ListDueOwnerIDs(ctx context.Context, cutoff time.Time) ([]string, error) {
	var ownerIDs []string
	err := s.orm.WithContext(ctx).Model(&subscriptionRow{}).
		Where("last_sent_at IS NULL OR last_sent_at <= ?", cutoff).Pluck("owner_id", &ownerIDs).Error
	return ownerIDs, err
}

// SetSubscriptionLastSent implements backup.Store.
func (s *Store) SetSubscriptionLastSent(ctx context.Context, ownerID, email string, lastSentAt time.Time) error {
	return s.orm.WithContext(ctx).Model(&subscriptionRow{}).
		Where("owner_id = ? AND email = ?", ownerID, email).Update("last_sent_at", lastSentAt).Error
}

// DeleteSubscription implements backup.Store.
func (s *Store) DeleteSubscription(ctx context.Context, ownerID string) error {
	return s.orm.WithContext(ctx).Where("owner_id = ?", ownerID).Delete(&subscriptionRow{}).Error
}
