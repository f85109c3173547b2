package postgres

import (
	"context"
	"time"

	"halbahi/server/internal/ratelimit"
)

type counterRow struct {
	ratelimit.Counter
}

func (counterRow) TableName() string { return "rate_limit_counters" }

// incrementCounterSQL turns synchronous_commit off for its own transaction, so a request does not wait for a WAL flush.
// A PostgreSQL crash can lose the latest counts, but not those of a sent code: storing the code flushes them first.
const incrementCounterSQL = `
INSERT INTO rate_limit_counters AS counter (subject, rule_name, request_count, expires_at)
VALUES (@subject, @ruleName, 1, @expiresAt)
ON CONFLICT (subject, rule_name) DO UPDATE SET
    request_count = CASE WHEN counter.expires_at > @now THEN counter.request_count + 1 ELSE 1 END,
    expires_at    = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
RETURNING request_count, expires_at, set_config('synchronous_commit', 'off', true)`

// IncrementCounter implements ratelimit.Store.
func (s *Store) IncrementCounter(ctx context.Context, rule ratelimit.Rule, subject string, now time.Time) (ratelimit.Counter, error) {
	var row counterRow
	parameters := map[string]any{"subject": subject, "ruleName": rule.Name, "now": now, "expiresAt": now.Add(rule.Window)}
	err := s.orm.WithContext(ctx).Raw(incrementCounterSQL, parameters).Find(&row).Error
	return row.Counter, err
}

// DeleteExpiredCounters implements ratelimit.Store.
func (s *Store) DeleteExpiredCounters(ctx context.Context, now time.Time) error {
	return s.orm.WithContext(ctx).Where("expires_at <= ?", now).Delete(&counterRow{}).Error
}
