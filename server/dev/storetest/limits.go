package storetest

import (
	"time"

	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/otp"
	"halbahi/server/internal/ratelimit"
)

var hourlyRule = ratelimit.Rule{Name: "hourly", Limit: 1, Window: time.Hour}

func (s *Suite) TestConcurrentChallengeUpdatesAreSerialized() {
	runConcurrently(func() {
		s.NoError(s.store.UpdateChallenge(s.T().Context(), ownerPhone, func(challenge *otp.Challenge) error {
			challenge.AttemptCount++
			return nil
		}))
	})

	s.Equal(goroutineCount, s.loadChallenge(ownerPhone).AttemptCount)
}

func (s *Suite) TestFailedChallengeUpdateSavesNothing() {
	err := s.store.UpdateChallenge(s.T().Context(), ownerPhone, func(challenge *otp.Challenge) error {
		challenge.AttemptCount = 3
		return assert.AnError
	})

	s.ErrorIs(err, assert.AnError)
	s.Zero(s.loadChallenge(ownerPhone).AttemptCount)
}

func (s *Suite) TestChallengeCanBeResetToZeroValues() {
	s.saveChallenge(ownerPhone, otp.Challenge{CodeHash: "hash"})

	s.saveChallenge(ownerPhone, otp.Challenge{})

	s.Empty(s.loadChallenge(ownerPhone).CodeHash)
}

func (s *Suite) TestOnlyExpiredChallengesAreDeleted() {
	s.saveChallenge(ownerPhone, otp.Challenge{CodeHash: "expired", ExpiresAt: baseTime.Add(-time.Second)})
	s.saveChallenge(otherOwnerPhone, otp.Challenge{CodeHash: "valid", ExpiresAt: baseTime.Add(time.Second)})

	s.Require().NoError(s.store.DeleteChallengesExpiredBefore(s.T().Context(), baseTime))

	s.Empty(s.loadChallenge(ownerPhone).CodeHash)
	s.Equal("valid", s.loadChallenge(otherOwnerPhone).CodeHash)
}

func (s *Suite) TestConcurrentRequestsAreAllCounted() {
	runConcurrently(func() { s.incrementCounter(ownerPhone, baseTime) })

	s.Equal(goroutineCount+1, s.incrementCounter(ownerPhone, baseTime).RequestCount)
}

func (s *Suite) TestLaterRequestDoesNotExtendTheWindow() {
	s.incrementCounter(ownerPhone, baseTime)

	s.Equal(baseTime.Add(time.Hour), s.incrementCounter(ownerPhone, baseTime.Add(time.Minute)).ExpiresAt.UTC())
}

func (s *Suite) TestCounterRestartsAfterItsWindow() {
	s.incrementCounter(ownerPhone, baseTime)

	s.Equal(1, s.incrementCounter(ownerPhone, baseTime.Add(time.Hour)).RequestCount)
}

func (s *Suite) TestOnlyExpiredCountersAreDeleted() {
	s.incrementCounter(ownerPhone, baseTime)
	s.incrementCounter(otherOwnerPhone, baseTime.Add(time.Minute))

	s.Require().NoError(s.store.DeleteExpiredCounters(s.T().Context(), baseTime.Add(time.Hour)))

	s.Equal(1, s.incrementCounter(ownerPhone, baseTime).RequestCount)
	s.Equal(2, s.incrementCounter(otherOwnerPhone, baseTime).RequestCount)
}

func (s *Suite) incrementCounter(subject string, now time.Time) ratelimit.Counter {
	counter, err := s.store.IncrementCounter(s.T().Context(), hourlyRule, subject, now)
	s.NoError(err)
	return counter
}

func (s *Suite) saveChallenge(subject string, saved otp.Challenge) {
	s.Require().NoError(s.store.UpdateChallenge(s.T().Context(), subject, func(challenge *otp.Challenge) error {
		*challenge = saved
		return nil
	}))
}

func (s *Suite) loadChallenge(subject string) (loaded otp.Challenge) {
	s.Require().NoError(s.store.UpdateChallenge(s.T().Context(), subject, func(challenge *otp.Challenge) error {
		loaded = *challenge
		return nil
	}))
	return loaded
}
