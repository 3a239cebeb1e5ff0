// Package alert turns danger alarms and silence into alerts, and delivers them to guardians
// through an outbox in PostgreSQL.
package alert

import (
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/mail"
	"kindose/server/internal/push"
	"kindose/server/internal/ratelimit"
	"kindose/server/internal/realtime"
	"kindose/server/internal/record"
	"kindose/server/internal/share"
)

const (
	repeatInterval = 5 * time.Minute
	// An alarm's push repeats for this long after the server received it.
	repeatWindow  = time.Hour
	followUpDelay = 20 * time.Minute
	// An alert that nothing closes stops being open after these durations.
	alarmOpenDuration           = 6 * time.Hour
	acknowledgedLowOpenDuration = time.Hour
	noDataOpenDuration          = 24 * time.Hour
)

// Alert is a row of alerts; the migration documents the columns.
type Alert struct {
	ID             uuid.UUID `gorm:"primaryKey"`
	WearerID       uuid.UUID `gorm:"primaryKey"`
	Kind           api.AlertKind
	GuardianID     *uuid.UUID
	AlarmType      api.AlarmType
	AlarmValue     string
	IsSevere       bool
	PhoneTime      time.Time
	OccurredAt     time.Time
	CreatedAt      time.Time
	OpenUntil      time.Time
	AcknowledgedAt *time.Time
	FollowedUpAt   *time.Time
	ClosedAt       *time.Time
}

func (a *Alert) isOpen(now time.Time) bool {
	return a.ClosedAt == nil && now.Before(a.OpenUntil)
}

// isHandledByWearer is false for a severe low, where the wearer may be unable to treat it.
func (a *Alert) isHandledByWearer() bool {
	return a.AcknowledgedAt != nil && !a.IsSevere
}

// acknowledge records the wearer's acknowledgement. A low stays open, awaiting the recheck.
func (a *Alert) acknowledge(at time.Time) {
	if a.AcknowledgedAt != nil {
		return
	}
	a.AcknowledgedAt = &at
	switch {
	case a.IsSevere:
	case a.AlarmType == api.AlarmTypeLowGlucose:
		a.limitOpenUntil(at.Add(acknowledgedLowOpenDuration))
	default:
		a.limitOpenUntil(at)
	}
}

func (a *Alert) limitOpenUntil(limit time.Time) {
	if limit.Before(a.OpenUntil) {
		a.OpenUntil = limit
	}
}

func (a *Alert) close(at time.Time) {
	if a.ClosedAt == nil {
		a.ClosedAt = &at
	}
}

// Service implements the alert operations.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Hub     *realtime.Hub
	Limiter *ratelimit.Limiter
	Records *record.Writer
	Gateway push.Gateway
	Mailer  mail.Sender
	Metrics *Metrics
	Queue   *Queue
}

// publishAlerts tells the wearer and their guardians that the alert list has changed. The change
// is already stored and clients poll too, so a failure is only logged.
func (s *Service) publishAlerts(db *gorm.DB, wearerID uuid.UUID) {
	readerIDs, err := share.ListReaderIDs(db, wearerID)
	if err != nil {
		s.Logger.Warn("publish alerts", "error", err)
		return
	}
	s.Hub.PublishEvent(api.InvalidationEventTypeAlerts, wearerID, readerIDs...)
}
