package otp

import (
	"context"
	"net/http"
	"time"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

const (
	codeLifetime = 10 * time.Minute
	lockDuration = 15 * time.Minute
	maxAttempts  = 5
)

var errCodeExpired = httpapi.NewError(http.StatusBadRequest, api.ErrorCodeCodeExpired, "code has expired, was already used or was never requested")

// Challenge is the state of one subject's code. The zero value has no code and no failed attempt.
type Challenge struct {
	Recipient    string
	CodeHash     string
	ExpiresAt    time.Time
	AttemptCount int
	LockedUntil  time.Time
}

// Store persists challenges.
type Store interface {
	// UpdateChallenge calls update with subject's challenge under an exclusive lock, and saves it unless update fails.
	UpdateChallenge(ctx context.Context, subject string, update func(*Challenge) error) error
	DeleteChallengesExpiredBefore(ctx context.Context, cutoff time.Time) error
}

// checkLock fails during a lock, and resets the challenge after one.
func (c *Challenge) checkLock(now time.Time) error {
	if now.Before(c.LockedUntil) {
		return httpapi.NewRetryError(api.ErrorCodeCodeLocked, "locked after 5 incorrect codes", c.LockedUntil.Sub(now))
	}
	if c.AttemptCount >= maxAttempts {
		*c = Challenge{}
	}
	return nil
}

// replaceCode keeps AttemptCount, so that a new request grants no more guesses.
func (c *Challenge) replaceCode(recipient, codeHash string, now time.Time) error {
	if err := c.checkLock(now); err != nil {
		return err
	}
	c.Recipient, c.CodeHash, c.ExpiresAt = recipient, codeHash, now.Add(codeLifetime)
	return nil
}

func (c *Challenge) countAttempt(now time.Time) error {
	if err := c.checkLock(now); err != nil {
		return err
	}
	if !now.Before(c.ExpiresAt) {
		return errCodeExpired
	}
	c.AttemptCount++
	if c.AttemptCount == maxAttempts {
		c.LockedUntil = now.Add(lockDuration)
	}
	return nil
}

// consumeCode fails if a concurrent request has used or replaced the code with codeHash.
func (c *Challenge) consumeCode(codeHash string) error {
	if c.CodeHash != codeHash {
		return errCodeExpired
	}
	*c = Challenge{}
	return nil
}
