package alert

import (
	"context"
	"fmt"
	"sync"
	"time"

	"kindose/server/internal/database"
)

const (
	pollInterval = 250 * time.Millisecond
	// A task that no worker has started by then is taken to be lost.
	queueLease     = 5 * time.Second
	claimBatchSize = 100
	// After a database failover, a query on an old connection would block the dispatcher for minutes.
	dispatchTimeout = 5 * time.Second
)

// WakeDispatcher makes the dispatcher look for due deliveries now instead of at its next poll.
func (s *Service) WakeDispatcher() {
	select {
	case s.Queue.wakeUp <- struct{}{}:
	default:
	}
}

// RunDispatcher hands due deliveries to the workers until ctx ends, then waits for the running attempts.
func (s *Service) RunDispatcher(ctx context.Context) error {
	if err := s.Queue.startWorkers(s.runAttempt); err != nil {
		return fmt.Errorf("start workers: %w", err)
	}
	defer s.Queue.server.Shutdown()
	var localAttempts sync.WaitGroup
	defer localAttempts.Wait()
	ticker := s.Clock.NewTicker(pollInterval)
	defer ticker.Stop()

	for {
		if err := s.dispatchDueDeliveries(ctx, &localAttempts); err != nil && ctx.Err() == nil {
			s.Logger.Error("dispatch deliveries", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.Chan():
		case <-s.Queue.wakeUp:
		}
	}
}

func (s *Service) dispatchDueDeliveries(ctx context.Context, localAttempts *sync.WaitGroup) error {
	ctx, cancel := context.WithTimeout(ctx, dispatchTimeout)
	defer cancel()
	now := s.Clock.Now()
	var claims []struct {
		Task    attemptTask `gorm:"embedded"`
		WasLost bool
	}
	err := s.DB.WithContext(ctx).Raw(`
		WITH due AS (
			SELECT id, lease_expires_at IS NOT NULL AS was_lost FROM alert_deliveries
			WHERE next_attempt_at <= @now AND (lease_expires_at IS NULL OR lease_expires_at <= @now)
			ORDER BY next_attempt_at LIMIT @limit FOR NO KEY UPDATE SKIP LOCKED)
		UPDATE alert_deliveries SET lease_expires_at = @leaseExpiresAt FROM due WHERE alert_deliveries.id = due.id
		RETURNING due.id, generation, was_lost`,
		database.Params{"now": now, "leaseExpiresAt": now.Add(queueLease), "limit": claimBatchSize}).Scan(&claims).Error
	if err != nil {
		return err
	}
	if len(claims) == claimBatchSize {
		s.WakeDispatcher()
	}

	var enqueueErr error
	for _, claim := range claims {
		if enqueueErr == nil && !claim.WasLost {
			if enqueueErr = s.Queue.enqueueTask(ctx, claim.Task); enqueueErr == nil {
				continue
			}
		}
		// Redis is down or has lost this task once, and the alert must not wait for it to recover.
		s.Metrics.localAttempts.Inc()
		localAttempts.Go(func() { s.runAttempt(context.WithoutCancel(ctx), claim.Task) })
	}
	if enqueueErr != nil {
		return fmt.Errorf("enqueue failed, so the attempts run on this instance: %w", enqueueErr)
	}
	return nil
}
