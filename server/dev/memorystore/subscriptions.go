package memorystore

import (
	"context"
	"time"

	"halbahi/server/internal/backup"
)

func (s *Store) SaveSubscription(_ context.Context, subscription backup.Subscription) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.subscriptions[subscription.OwnerID] = subscription
	return nil
}

func (s *Store) FindSubscription(_ context.Context, ownerID string) (backup.Subscription, bool, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	subscription, isFound := s.subscriptions[ownerID]
	return subscription, isFound, nil
}

func (s *Store) ListDueOwnerIDs(_ context.Context, cutoff time.Time) ([]string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var ownerIDs []string
	for ownerID, subscription := range s.subscriptions {
		if subscription.IsDue(cutoff) {
			ownerIDs = append(ownerIDs, ownerID)
		}
	}
	return ownerIDs, nil
}

func (s *Store) SetSubscriptionLastSent(_ context.Context, ownerID, email string, lastSentAt time.Time) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if subscription, isFound := s.subscriptions[ownerID]; isFound && subscription.Email == email {
		subscription.LastSentAt = &lastSentAt
		s.subscriptions[ownerID] = subscription
	}
	return nil
}

func (s *Store) DeleteSubscription(_ context.Context, ownerID string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.subscriptions, ownerID)
	return nil
}
