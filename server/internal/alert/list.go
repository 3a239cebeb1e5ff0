package alert

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/account"
	"kindose/server/internal/database"
	"kindose/server/internal/record"
	"kindose/server/internal/share"
)

// How many alerts that are no longer open each list holds.
const (
	statusHistoryCount = 10
	listHistoryCount   = 50
)

// A guardian sees every alarm, and the no-data and test alerts that were addressed to them.
const visibleAlertsQuery = `
	SELECT * FROM alerts WHERE wearer_id = @wearerID AND (kind = 'alarm' OR wearer_id = @readerID OR EXISTS (
		SELECT FROM alert_deliveries
		WHERE alert_id = alerts.id AND wearer_id = alerts.wearer_id AND recipient_id = @readerID))`

// ListAlerts returns a wearer's open alerts and the latest others, newest first.
func (s *Service) ListAlerts(ctx context.Context, readerID, wearerID uuid.UUID) (alerts []api.Alert, err error) {
	err = record.ReadSnapshot(ctx, s.DB, func(tx *gorm.DB) error {
		if err := share.AuthorizeRead(tx, readerID, wearerID); err != nil {
			return err
		}
		alerts, err = readAlerts(tx, readerID, wearerID, listHistoryCount, s.Clock.Now())
		return err
	})
	return alerts, err
}

// ListWearerStatuses returns the status of each wearer that the caller may read.
func (s *Service) ListWearerStatuses(ctx context.Context, caller account.Account) ([]api.WearerStatus, error) {
	statuses := []api.WearerStatus{}
	now := s.Clock.Now()
	err := record.ReadSnapshot(ctx, s.DB, func(tx *gorm.DB) (err error) {
		wearerIDs := []uuid.UUID{caller.ID}
		if caller.Role == api.RoleGuardian {
			if wearerIDs, err = share.ListWearerIDs(tx, caller.ID); err != nil {
				return err
			}
		}
		for _, wearerID := range wearerIDs {
			if err := share.AuthorizeRead(tx, caller.ID, wearerID); err != nil {
				return err
			}
			status, err := record.ReadStatus(tx, wearerID, now)
			if err != nil {
				return err
			}
			if status.Alerts, err = readAlerts(tx, caller.ID, wearerID, statusHistoryCount, now); err != nil {
				return err
			}
			statuses = append(statuses, status)
		}
		return nil
	})
	return statuses, err
}

func readAlerts(tx *gorm.DB, readerID, wearerID uuid.UUID, historyCount int, now time.Time) ([]api.Alert, error) {
	var rows []struct {
		Alert
		AlarmPayload []byte
	}
	err := tx.Raw(`
		SELECT listed.*, (SELECT payload FROM alarms WHERE id = listed.id AND account_id = listed.wearer_id) AS alarm_payload
		FROM (`+visibleAlertsQuery+` AND closed_at IS NULL AND open_until > @now
			UNION ALL (`+visibleAlertsQuery+` AND (closed_at IS NOT NULL OR open_until <= @now)
				ORDER BY created_at DESC, occurred_at DESC LIMIT @historyCount)) listed
		ORDER BY created_at DESC, occurred_at DESC, id`,
		database.Params{"wearerID": wearerID, "readerID": readerID, "now": now, "historyCount": historyCount}).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list alerts: %w", err)
	}
	alerts := make([]api.Alert, len(rows))
	for index, row := range rows {
		alerts[index] = api.Alert{
			ID: row.ID, WearerID: wearerID, Kind: row.Kind, IsOpen: row.isOpen(now),
			CreatedAt: api.Timestamp(row.CreatedAt), ClosedAt: (*api.Timestamp)(row.ClosedAt),
			Deliveries: []api.AlertDelivery{}, Responses: []api.AlertResponse{},
		}
		if row.AlarmPayload != nil {
			if err := json.Unmarshal(row.AlarmPayload, &alerts[index].Alarm); err != nil {
				return nil, fmt.Errorf("decode alarm %s: %w", row.ID, err)
			}
		}
	}
	return alerts, attachGuardianStates(tx, wearerID, alerts)
}

// attachGuardianStates fills in each alert's deliveries and responses.
func attachGuardianStates(tx *gorm.DB, wearerID uuid.UUID, alerts []api.Alert) error {
	if len(alerts) == 0 {
		return nil
	}
	alertIDs := make([][16]byte, len(alerts))
	for index, alert := range alerts {
		alertIDs[index] = alert.ID
	}
	var rows []struct {
		AlertIndex   int
		GuardianID   uuid.UUID
		GuardianName string
		State        *api.AlertDeliveryState
		RespondedAt  *time.Time
	}
	err := tx.Raw(`
		SELECT listed.ordinal - 1 AS alert_index, share.guardian_id, display_name AS guardian_name, responded_at,
			CASE WHEN seen_at IS NOT NULL THEN 'seen' WHEN pushed_at IS NOT NULL THEN 'sent'
				WHEN is_unreachable THEN 'unreachable' WHEN delivery.id IS NOT NULL THEN 'pending' END AS state
		FROM unnest(CAST(? AS uuid[])) WITH ORDINALITY listed (id, ordinal)
		JOIN active_shares share ON share.wearer_id = ?
		JOIN accounts ON accounts.id = share.guardian_id
		LEFT JOIN alert_deliveries delivery
			ON (delivery.alert_id, delivery.wearer_id, recipient_id) = (listed.id, share.wearer_id, share.guardian_id)
		LEFT JOIN alert_responses response
			ON (response.alert_id, response.wearer_id, response.guardian_id) = (listed.id, share.wearer_id, share.guardian_id)
		ORDER BY responded_at, share.created_at, share.id`, database.NewArray(alertIDs), wearerID).Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("list deliveries: %w", err)
	}
	for _, row := range rows {
		alert := &alerts[row.AlertIndex]
		if row.State != nil {
			alert.Deliveries = append(alert.Deliveries,
				api.AlertDelivery{GuardianID: row.GuardianID, GuardianName: row.GuardianName, State: *row.State})
		}
		if row.RespondedAt != nil {
			alert.Responses = append(alert.Responses,
				api.AlertResponse{GuardianID: row.GuardianID, GuardianName: row.GuardianName, RespondedAt: api.Timestamp(*row.RespondedAt)})
		}
	}
	return nil
}
