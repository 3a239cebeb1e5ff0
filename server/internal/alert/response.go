package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/database"
	"kindose/server/internal/problem"
	"kindose/server/internal/share"
)

const markSeenStatement = `
	UPDATE alert_deliveries SET seen_at = @now
	WHERE alert_id = @alertID AND wearer_id = @wearerID AND recipient_id = @guardianID AND seen_at IS NULL`

// AcknowledgeAlarm sets the wearer's ackAt, once.
func (s *Service) AcknowledgeAlarm(ctx context.Context, wearerID, alarmID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	now := s.Clock.Now()
	var readerIDs []uuid.UUID
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if err := s.Records.AcknowledgeAlarm(tx, wearerID, alarmID, now); err != nil {
			return err
		}
		if readerIDs, err = share.ListReaderIDs(tx, wearerID); err != nil {
			return err
		}
		var alert Alert
		result := tx.Find(&alert, "id = ? AND wearer_id = ?", alarmID, wearerID)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		alert.acknowledge(now)
		return tx.Select("acknowledged_at", "open_until").Updates(&alert).Error
	})
	if err != nil {
		return fmt.Errorf("acknowledge alarm: %w", err)
	}
	s.Hub.PublishEvent(api.InvalidationEventTypeRecords, wearerID, readerIDs...)
	s.Hub.PublishEvent(api.InvalidationEventTypeAlerts, wearerID, readerIDs...)
	return nil
}

// AddResponse records a guardian's "I'm on it", which pauses the repeats for every guardian.
func (s *Service) AddResponse(ctx context.Context, guardianID, alertID uuid.UUID) error {
	return s.changeAsGuardian(ctx, guardianID, alertID, `
		WITH seen AS (`+markSeenStatement+`)
		INSERT INTO alert_responses VALUES (@alertID, @wearerID, @guardianID, @now) ON CONFLICT DO NOTHING`)
}

// WithdrawResponse removes a guardian's response, so the repeats go on.
func (s *Service) WithdrawResponse(ctx context.Context, guardianID, alertID uuid.UUID) error {
	return s.changeAsGuardian(ctx, guardianID, alertID,
		`DELETE FROM alert_responses WHERE alert_id = @alertID AND wearer_id = @wearerID AND guardian_id = @guardianID`)
}

// MarkSeen records that the guardian has opened the alert.
func (s *Service) MarkSeen(ctx context.Context, guardianID, alertID uuid.UUID) error {
	return s.changeAsGuardian(ctx, guardianID, alertID, markSeenStatement)
}

// changeAsGuardian runs a statement on an alert that the guardian may read.
func (s *Service) changeAsGuardian(ctx context.Context, guardianID, alertID uuid.UUID, statement string) error {
	db := s.DB.WithContext(ctx)
	var wearerIDs []uuid.UUID
	// Two wearers can use the same alarm id, so the guardian's own wearer sorts first.
	err := db.Raw(`
		SELECT wearer_id FROM alerts WHERE id = @alertID AND (guardian_id IS NULL OR guardian_id = @guardianID)
		ORDER BY wearer_id IN (SELECT wearer_id FROM active_shares WHERE guardian_id = @guardianID) DESC LIMIT 1`,
		database.Params{"alertID": alertID, "guardianID": guardianID}).Scan(&wearerIDs).Error
	if err != nil {
		return fmt.Errorf("find alert: %w", err)
	}
	if len(wearerIDs) == 0 {
		return problem.New(api.ProblemCodeNotFound, "there is no alert %s", alertID)
	}
	wearerID := wearerIDs[0]
	if err := share.AuthorizeRead(db, guardianID, wearerID); problem.HasCode(err, api.ProblemCodeForbidden) {
		return problem.New(api.ProblemCodeForbidden, "no active share with the wearer of alert %s", alertID)
	} else if err != nil {
		return err
	}
	result := db.Exec(statement, database.Params{"alertID": alertID, "wearerID": wearerID, "guardianID": guardianID, "now": s.Clock.Now()})
	if result.Error != nil {
		return fmt.Errorf("update alert: %w", result.Error)
	}
	// Clients refetch on each event, so an event for a repeated call could make them loop.
	if result.RowsAffected > 0 {
		s.publishAlerts(db, wearerID)
	}
	return nil
}
