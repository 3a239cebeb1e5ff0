package alert

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/database"
	"kindose/server/internal/record"
)

// Data counts as back when the patch was heard within the shortest interval that a guardian can choose.
const minNoDataInterval = 15 * time.Minute

// applyDevices notes when the patch was last heard and reports whether that closed a no-data alert.
// A silent phone uploads nothing, so this one time covers the silence of both phone and patch.
func applyDevices(tx *gorm.DB, wearerID uuid.UUID, changes record.Changes, clock PhoneClock) (bool, error) {
	devices, err := record.DecodePayloads[api.Device](changes, record.TableDevices)
	if err != nil || len(devices) == 0 {
		return false, err
	}
	patch, err := record.FindWornPatch(tx, wearerID)
	if err != nil {
		return false, err
	}
	var contactAt *time.Time
	if patch != nil {
		if !slices.ContainsFunc(devices, func(device api.Device) bool { return device.ID == patch.ID }) {
			return false, nil
		}
		contactAt = &clock.Now
		if clock.SentAt != nil && patch.LastSeenAt != nil {
			contactAt = new(clock.toServerTime(time.Time(*patch.LastSeenAt)))
		}
	}

	var closedIDs []uuid.UUID
	err = tx.Raw(`
		WITH contact AS (UPDATE wearer_states SET patch_contact_at = @contactAt WHERE account_id = @wearerID)
		UPDATE alerts SET closed_at = @now
		WHERE wearer_id = @wearerID AND kind = 'no_data' AND closed_at IS NULL AND @hasData RETURNING id`,
		database.Params{
			"wearerID": wearerID, "now": clock.Now, "contactAt": contactAt,
			"hasData": contactAt == nil || clock.Now.Sub(*contactAt) < minNoDataInterval,
		}).Scan(&closedIDs).Error
	if err != nil || len(closedIDs) == 0 {
		return false, err
	}
	return true, tx.Exec(`UPDATE alert_deliveries SET `+rescheduleAssignments+` WHERE wearer_id = @wearerID AND alert_id IN @closedIDs`,
		database.Params{"wearerID": wearerID, "closedIDs": closedIDs, "pushKind": api.PushDataKindDataResumed, "dueAt": clock.Now}).Error
}

// openNoDataAlerts alerts each guardian whose interval has passed without data, once per outage.
func (s *Service) openNoDataAlerts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	now := s.Clock.Now()
	var wearerIDs []uuid.UUID
	err := db.Raw(`
		WITH opened AS (
			INSERT INTO alerts (id, wearer_id, guardian_id, kind, occurred_at, created_at, open_until)
			SELECT gen_random_uuid(), share.wearer_id, share.guardian_id, 'no_data', patch_contact_at, @now, @openUntil
			FROM wearer_states
			JOIN active_shares share ON share.wearer_id = wearer_states.account_id
			JOIN guardian_preferences ON guardian_preferences.account_id = share.guardian_id
			WHERE patch_contact_at <= @latestContactAt AND no_data_interval_min > 0
				AND patch_contact_at + no_data_interval_min * interval '1 minute' <= @now
				AND NOT EXISTS (SELECT FROM alerts WHERE kind = 'no_data' AND closed_at IS NULL
					AND wearer_id = share.wearer_id AND guardian_id = share.guardian_id)
			FOR SHARE OF wearer_states SKIP LOCKED
			ON CONFLICT DO NOTHING
			RETURNING id, wearer_id, guardian_id)
		INSERT INTO alert_deliveries (alert_id, wearer_id, recipient_id, push_kind, pending_since, next_attempt_at)
		SELECT id, wearer_id, guardian_id, 'no_data', @now, @now FROM opened
		RETURNING wearer_id`,
		database.Params{"now": now, "openUntil": now.Add(noDataOpenDuration), "latestContactAt": now.Add(-minNoDataInterval)},
	).Scan(&wearerIDs).Error
	if err != nil {
		return fmt.Errorf("open no-data alerts: %w", err)
	}
	for _, wearerID := range wearerIDs {
		s.publishAlerts(db, wearerID)
	}
	return nil
}
