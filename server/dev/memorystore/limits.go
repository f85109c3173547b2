package memorystore

import (
	"context"
	"maps"
	"time"

	"halbahi/server/internal/otp"
	"halbahi/server/internal/ratelimit"
)

type counterKey struct {
	subject  string
	ruleName string
}

func (s *Store) IncrementCounter(_ context.Context, rule ratelimit.Rule, subject string, now time.Time) (ratelimit.Counter, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	key := counterKey{subject: subject, ruleName: rule.Name}
	counter := s.countersByKey[key]
	if !counter.ExpiresAt.After(now) {
		counter = ratelimit.Counter{ExpiresAt: now.Add(rule.Window)}
	}
	counter.RequestCount++
	s.countersByKey[key] = counter
	return counter, nil
}

func (s *Store) DeleteExpiredCounters(_ context.Context, now time.Time) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	maps.DeleteFunc(s.countersByKey, func(_ counterKey, counter ratelimit.Counter) bool { return !counter.ExpiresAt.After(now) })
	return nil
}

func (s *Store) UpdateChallenge(_ context.Context, subject string, update func(*otp.Challenge) error) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	challenge := s.challengesBySubject[subject]
	if err := update(&challenge); err != nil {
		return err
	}
	s.challengesBySubject[subject] = challenge
	return nil
}

func (s *Store) DeleteChallengesExpiredBefore(_ context.Context, cutoff time.Time) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	maps.DeleteFunc(s.challengesBySubject, func(_ string, challenge otp.Challenge) bool { return challenge.ExpiresAt.Before(cutoff) })
	return nil
}
