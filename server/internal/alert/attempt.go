package alert

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/mail"
	"kindose/server/internal/problem"
	"kindose/server/internal/push"
)

const (
	// Covers one push and one mail at their timeouts.
	attemptLease = push.SendTimeout + mail.SendTimeout + 5*time.Second
	// With the dispatcher's poll, a failed push is retried after 1 to 2 s.
	minRetryDelay     = time.Second
	maxRetryJitter    = 700 * time.Millisecond
	pushRetryWindow   = 30 * time.Second
	mailRetryInterval = 30 * time.Second
	// A message that neither push nor mail could carry is dropped after this long.
	maxPendingDuration = 24 * time.Hour
)

// runAttempt only logs an error: the lease then expires, and the dispatcher claims the row again.
func (s *Service) runAttempt(ctx context.Context, task attemptTask) {
	ctx, cancel := context.WithTimeout(ctx, attemptLease)
	defer cancel()
	if err := s.attemptDelivery(ctx, task); err != nil {
		s.Logger.Error("attempt delivery", "deliveryId", task.ID, "error", err)
	}
}

func (s *Service) attemptDelivery(ctx context.Context, task attemptTask) error {
	db := s.DB.WithContext(ctx)
	var current delivery
	result := db.Raw(`
		UPDATE alert_deliveries SET generation = generation + 1, lease_expires_at = ?
		WHERE id = ? AND generation = ? RETURNING *`, s.Clock.Now().Add(attemptLease), task.ID, task.Generation).Scan(&current)
	// No row means that the delivery was cancelled or that a duplicate task ran first.
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	subject, err := readSubject(db, current, s.Clock.Now())
	if problem.HasCode(err, api.ProblemCodeForbidden) || errors.Is(err, gorm.ErrRecordNotFound) {
		return db.Delete(&current).Error
	}
	if err != nil {
		return err
	}

	previous := current
	if subject.shouldSend(current) {
		s.sendMessage(ctx, &current, subject)
	} else {
		current.scheduleRepeat(subject, s.Clock.Now())
	}

	current.LeaseExpiresAt = nil
	err = db.Where("generation = ?", current.Generation).Select("*").Omit("id", "seen_at", "ended_share_id").Updates(&current).Error
	if err != nil {
		return fmt.Errorf("store result: %w", err)
	}
	hasNewState := (previous.PushedAt == nil) != (current.PushedAt == nil) || previous.IsUnreachable != current.IsUnreachable
	if hasNewState && current.WearerID != nil {
		s.publishAlerts(db, *current.WearerID)
	}
	return nil
}

// sendMessage pushes, falls back to mail once the retries are used up, and schedules the next attempt.
func (s *Service) sendMessage(ctx context.Context, current *delivery, subject subject) {
	notification := composeNotification(*current, subject)
	pushErr := s.Gateway.Send(ctx, current.RecipientID, notification)
	now := s.Clock.Now()
	s.Metrics.countAttempt("push", pushErr)
	if pushErr == nil {
		s.Metrics.observeLatency(*current, now)
		current.PushedAt = &now
		current.scheduleRepeat(subject, now)
		return
	}

	if current.FailingSince == nil {
		current.FailingSince = &subject.now
		s.Logger.Warn("push failed", "deliveryId", current.ID, "error", pushErr)
	}
	if !errors.Is(pushErr, push.ErrNoToken) && now.Sub(*current.FailingSince) < pushRetryWindow {
		current.NextAttemptAt = new(now.Add(minRetryDelay + rand.N(maxRetryJitter))) //nolint:gosec // Jitter needs no secrecy.
		return
	}
	current.IsUnreachable = true
	// Repeats mail only a guardian who has had no mail about this alert.
	if current.PendingSince == nil && current.MailedAt != nil {
		current.scheduleRepeat(subject, now)
		return
	}

	mailErr := s.Mailer.Send(ctx, composeMail(subject.RecipientEmail, notification))
	s.Metrics.countAttempt("mail", mailErr)
	if mailErr == nil {
		s.Metrics.observeLatency(*current, s.Clock.Now())
		current.MailedAt = &now
		current.scheduleRepeat(subject, now)
		return
	}
	s.Logger.Error("alert mail failed", "deliveryId", current.ID, "error", mailErr)
	current.NextAttemptAt = new(now.Add(mailRetryInterval))
}

// scheduleRepeat ends the current message. A response does not end the schedule but makes each
// repeat a no-op, so the repeats resume when the response is withdrawn or its guardian leaves.
func (d *delivery) scheduleRepeat(subject subject, now time.Time) {
	d.PendingSince, d.FailingSince, d.NextAttemptAt = nil, nil, nil
	if d.PushKind == api.PushDataKindFollowUp {
		d.PushKind = api.PushDataKindAlarm
	}
	if repeatAt := now.Add(repeatInterval); subject.canRepeat(*d, repeatAt) {
		d.NextAttemptAt = &repeatAt
	}
}
