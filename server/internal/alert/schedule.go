package alert

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/account"
	"kindose/server/internal/database"
	"kindose/server/internal/ratelimit"
	"kindose/server/internal/share"
)

var testAlertRule = ratelimit.Rule{Name: "test alerts per account", MaxCount: 20, Window: time.Hour}

// rescheduleAssignments gives a delivery a new message and voids any attempt in flight.
const rescheduleAssignments = `push_kind = @pushKind, pending_since = @dueAt, next_attempt_at = @dueAt,
	lease_expires_at = NULL, failing_since = NULL, generation = alert_deliveries.generation + 1`

// delivery is a row of alert_deliveries; the migration documents the columns.
type delivery struct {
	ID             uuid.UUID
	AlertID        *uuid.UUID
	WearerID       *uuid.UUID
	RecipientID    uuid.UUID
	EndedShareID   *uuid.UUID
	PushKind       api.PushDataKind
	PendingSince   *time.Time
	NextAttemptAt  *time.Time
	LeaseExpiresAt *time.Time
	Generation     int
	FailingSince   *time.Time
	PushedAt       *time.Time
	MailedAt       *time.Time
	SeenAt         *time.Time
	IsUnreachable  bool
}

func (delivery) TableName() string { return "alert_deliveries" }

// SendTestAlert schedules a test from a wearer to each guardian, or from a guardian to themself.
func (s *Service) SendTestAlert(ctx context.Context, caller account.Account, delay time.Duration) error {
	if err := s.Limiter.CountAttempt(ctx, testAlertRule, caller.ID.String()); err != nil {
		return err
	}
	defer s.WakeDispatcher()
	db := s.DB.WithContext(ctx)
	now := s.Clock.Now()
	if caller.Role == api.RoleGuardian {
		return db.Create(newNotice(caller.ID, api.PushDataKindTest, now.Add(delay))).Error
	}
	test := Alert{ID: uuid.New(), WearerID: caller.ID, Kind: api.AlertKindTest, OccurredAt: now, CreatedAt: now, OpenUntil: now}
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&test).Error; err != nil {
			return err
		}
		return scheduleForGuardians(tx, caller.ID, test.ID, api.PushDataKindTest, now.Add(delay))
	})
	if err != nil {
		return fmt.Errorf("schedule test alert: %w", err)
	}
	s.publishAlerts(db, caller.ID)
	return nil
}

// CancelShareAlerts implements share.AlertOutbox.
func (s *Service) CancelShareAlerts(tx *gorm.DB, ended share.Share) error {
	for _, statement := range []string{
		`DELETE FROM alerts WHERE wearer_id = ? AND guardian_id = ?`,
		`DELETE FROM alert_responses WHERE wearer_id = ? AND guardian_id = ?`,
		`DELETE FROM alert_deliveries WHERE wearer_id = ? AND recipient_id = ?`,
	} {
		if err := tx.Exec(statement, ended.WearerID, ended.GuardianID).Error; err != nil {
			return fmt.Errorf("cancel alerts: %w", err)
		}
	}
	recipientID := ended.WearerID
	if *ended.EndedBy == api.RoleWearer {
		recipientID = *ended.GuardianID
	}
	notice := newNotice(recipientID, api.PushDataKindShareEnded, s.Clock.Now())
	notice.EndedShareID = &ended.ID
	return tx.Create(notice).Error
}

// RunSweep schedules the messages that only the passing of time causes. Any number of instances may run it at once.
func (s *Service) RunSweep(ctx context.Context) error {
	defer s.WakeDispatcher()
	return errors.Join(s.openNoDataAlerts(ctx), s.scheduleFollowUps(ctx))
}

// DeleteFinishedNotices removes the sent deliveries that no alert lists.
func (s *Service) DeleteFinishedNotices(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&delivery{}, "alert_id IS NULL AND next_attempt_at IS NULL").Error
}

// scheduleFollowUps covers a low that somebody responded to and that no reading has closed since.
func (s *Service) scheduleFollowUps(ctx context.Context) error {
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var due []Alert
		err := tx.Raw(`
			UPDATE alerts SET followed_up_at = @now WHERE (id, wearer_id) IN (
				SELECT id, wearer_id FROM alerts
				WHERE closed_at IS NULL AND open_until > @now AND alarm_type = 'low_glucose' AND followed_up_at IS NULL
					AND ((NOT is_severe AND acknowledged_at <= @respondedBefore AND created_at <= @respondedBefore)
						OR EXISTS (SELECT FROM alert_responses response WHERE response.alert_id = alerts.id
							AND response.wearer_id = alerts.wearer_id AND responded_at <= @respondedBefore))
				FOR NO KEY UPDATE SKIP LOCKED)
			RETURNING id, wearer_id`, database.Params{"now": now, "respondedBefore": now.Add(-followUpDelay)}).Scan(&due).Error
		if err != nil {
			return fmt.Errorf("find due follow-ups: %w", err)
		}
		for _, low := range due {
			if err := scheduleForGuardians(tx, low.WearerID, low.ID, api.PushDataKindFollowUp, now); err != nil {
				return fmt.Errorf("schedule follow-up: %w", err)
			}
		}
		return nil
	})
}

// scheduleForGuardians makes a message of an alert due for each active guardian.
func scheduleForGuardians(tx *gorm.DB, wearerID, alertID uuid.UUID, pushKind api.PushDataKind, dueAt time.Time) error {
	return tx.Exec(`
		INSERT INTO alert_deliveries (alert_id, wearer_id, recipient_id, push_kind, pending_since, next_attempt_at)
		SELECT @alertID, wearer_id, guardian_id, @pushKind, @dueAt, @dueAt FROM active_shares WHERE wearer_id = @wearerID
		ON CONFLICT (alert_id, wearer_id, recipient_id) DO UPDATE SET `+rescheduleAssignments,
		database.Params{"wearerID": wearerID, "alertID": alertID, "pushKind": pushKind, "dueAt": dueAt}).Error
}

func newNotice(recipientID uuid.UUID, pushKind api.PushDataKind, dueAt time.Time) *delivery {
	return &delivery{ID: uuid.New(), RecipientID: recipientID, PushKind: pushKind, PendingSince: &dueAt, NextAttemptAt: &dueAt}
}
