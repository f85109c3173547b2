// Package memorystore implements app.Store in memory, for the stand-in server and for tests.
package memorystore

import (
	"context"
	"maps"
	"sync"

	"halbahi/server/internal/auth"
	"halbahi/server/internal/backup"
	"halbahi/server/internal/otp"
	"halbahi/server/internal/ratelimit"
	"halbahi/server/internal/recordsync"
)

// Store implements app.Store. Its maps are keyed by owner id unless their name says otherwise.
type Store struct {
	mutex               sync.Mutex
	ownerIDsByPhone     map[string]string
	states              map[string]recordsync.OwnerState
	devices             map[string][]auth.Device
	records             map[string]map[string]recordsync.Record
	subscriptions       map[string]backup.Subscription
	challengesBySubject map[string]otp.Challenge
	countersByKey       map[counterKey]ratelimit.Counter
	changeListeners     map[*func(recordsync.Change)]struct{}
}

// New returns an empty Store.
func New() *Store {
	return &Store{
		ownerIDsByPhone:     map[string]string{},
		states:              map[string]recordsync.OwnerState{},
		devices:             map[string][]auth.Device{},
		records:             map[string]map[string]recordsync.Record{},
		subscriptions:       map[string]backup.Subscription{},
		challengesBySubject: map[string]otp.Challenge{},
		countersByKey:       map[counterKey]ratelimit.Counter{},
		changeListeners:     map[*func(recordsync.Change)]struct{}{},
	}
}

func (s *Store) Ping(context.Context) error {
	return nil
}

func (s *Store) FindOwnerID(_ context.Context, phone string) (string, bool, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	ownerID, isFound := s.ownerIDsByPhone[phone]
	return ownerID, isFound, nil
}

func (s *Store) DeleteAccount(_ context.Context, ownerID string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for phone, candidateID := range s.ownerIDsByPhone {
		if candidateID == ownerID {
			delete(s.ownerIDsByPhone, phone)
			s.deleteSubject(phone)
		}
	}
	s.deleteSubject(ownerID)
	delete(s.states, ownerID)
	delete(s.devices, ownerID)
	delete(s.records, ownerID)
	delete(s.subscriptions, ownerID)
	return nil
}

func (s *Store) deleteSubject(subject string) {
	delete(s.challengesBySubject, subject)
	maps.DeleteFunc(s.countersByKey, func(key counterKey, _ ratelimit.Counter) bool { return key.subject == subject })
}
