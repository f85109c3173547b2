// Package ratelimit enforces fixed-window limits whose counters all server instances share.
package ratelimit

import (
	"context"
	"fmt"
	"time"
)

// Rule allows Limit requests per subject in each Window. Name identifies its counters.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Counter is the state of one subject's current window.
type Counter struct {
	RequestCount int
	ExpiresAt    time.Time
}

// Store persists counters.
type Store interface {
	// IncrementCounter atomically counts one request. It starts a new window if the last one has expired at now.
	IncrementCounter(ctx context.Context, rule Rule, subject string, now time.Time) (Counter, error)
	DeleteExpiredCounters(ctx context.Context, now time.Time) error
}

// ExceededError reports a request over the limit of the rule RuleName.
type ExceededError struct {
	RuleName   string
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit %s exceeded", e.RuleName)
}

// Limiter applies rules to subjects such as an owner id, a phone number or an IP address.
type Limiter struct {
	store Store
	now   func() time.Time
}

// NewLimiter returns a Limiter that reads the time from now.
func NewLimiter(store Store, now func() time.Time) *Limiter {
	return &Limiter{store: store, now: now}
}

// CountRequest counts one request by subject, and returns an *ExceededError if it is over the limit of rule.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	now := l.now()
	counter, err := l.store.IncrementCounter(ctx, rule, subject, now)
	if err != nil {
		return fmt.Errorf("increment counter %s: %w", rule.Name, err)
	}
	if counter.RequestCount > rule.Limit {
		return &ExceededError{RuleName: rule.Name, RetryAfter: counter.ExpiresAt.Sub(now)}
	}
	return nil
}

// DeleteExpiredCounters removes the counters whose window has ended.
func (l *Limiter) DeleteExpiredCounters(ctx context.Context) error {
	return l.store.DeleteExpiredCounters(ctx, l.now())
}
