// Package ratelimit counts attempts in fixed windows. The counters are in PostgreSQL, so every
// instance shares them and a Redis outage neither lifts a limit nor blocks sign-in.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/database"
	"kindose/server/internal/problem"
)

// Rule allows MaxCount attempts per subject in each Window.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	// Multiplier scales every rule's MaxCount.
	Multiplier int
}

// CountAttempt counts one attempt by subject and returns a rate_limited problem above the limit.
func (l *Limiter) CountAttempt(ctx context.Context, rule Rule, subject string) error {
	now := l.Clock.Now()
	keyHash := sha256.Sum256([]byte(rule.Name + "\n" + subject))
	var attemptCount int
	err := l.DB.WithContext(ctx).Raw(`
		INSERT INTO rate_limit_counters AS counter (attempt_count, key_hash, expires_at) VALUES (1, @keyHash, @expiresAt)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count`,
		database.Params{"keyHash": keyHash[:], "now": now, "expiresAt": now.Add(rule.Window)},
	).Scan(&attemptCount).Error
	if err != nil {
		return fmt.Errorf("count %s: %w", rule.Name, err)
	}
	if maxCount := rule.MaxCount * l.Multiplier; attemptCount > maxCount {
		return problem.New(api.ProblemCodeRateLimited, "%s exceed %d in %s", rule.Name, maxCount, rule.Window)
	}
	return nil
}

// DeleteExpiredCounters removes the counters of past windows.
func (l *Limiter) DeleteExpiredCounters(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec(`DELETE FROM rate_limit_counters WHERE expires_at <= ?`, l.Clock.Now()).Error
}
