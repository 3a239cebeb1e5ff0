package record

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/database"
)

const (
	statusWindow = 12 * time.Hour
	// Covers the current day in any time zone, even one on which the clocks go back.
	dailyTotalWindow = 25 * time.Hour
	// The thresholds that apply until the wearer's settings arrive.
	defaultLowAlertMgdl  = 70
	defaultHighAlertMgdl = 250
)

// The worn patch is the one that the phone wrote last, which holds even when its clock is wrong.
// The patch of a lost phone is never marked as removed, so one with a successor does not count.
const newestPatchQuery = `
	SELECT * FROM devices WHERE account_id = @wearerID AND kind = 'patch' AND (state = 'removed' OR NOT EXISTS (
		SELECT FROM devices successor WHERE account_id = @wearerID AND kind = 'patch'
			AND successor.revision > devices.revision AND successor.occurred_at > devices.occurred_at))
	ORDER BY state = 'removed', CASE WHEN state <> 'removed' THEN revision END DESC, occurred_at DESC LIMIT 1`

const settingsQuery = `SELECT * FROM settings WHERE account_id = @wearerID ORDER BY revision DESC LIMIT 1`

var statusQuery = `WITH patch AS (` + newestPatchQuery + `)
	SELECT 'settings', payload, occurred_at, revision FROM (` + settingsQuery + `) current_settings
	UNION ALL SELECT 'devices', payload, occurred_at, revision FROM patch` +
	selectRecords("basal_events", "device_id = (SELECT id FROM patch)") +
	selectRecords("temp_basals", "device_id = (SELECT id FROM patch)") +
	selectRecentOrNewest(TableGlucoseReadings) +
	selectRecentOrNewest("boluses") +
	selectRecordsSince("carb_entries", "@dayStart") +
	selectRecordsSince("exercise_entries", "@dayStart") +
	selectRecordsSince(TableAlarms, "@windowStart")

// ReadStatus returns what a status card shows of a wearer, without the alerts. The caller has authorised the read.
func ReadStatus(tx *gorm.DB, wearerID uuid.UUID, now time.Time) (api.WearerStatus, error) {
	var wearer struct {
		DisplayName string
		LastSyncAt  *time.Time
	}
	err := tx.Raw(`SELECT display_name, last_sync_at FROM accounts JOIN wearer_states ON account_id = id WHERE id = ?`, wearerID).
		Scan(&wearer).Error
	if err != nil {
		return api.WearerStatus{}, fmt.Errorf("read wearer: %w", err)
	}
	page := api.RecordPage{Records: []api.RecordEnvelope{}}
	values := database.Params{"wearerID": wearerID, "windowStart": now.Add(-statusWindow), "dayStart": now.Add(-dailyTotalWindow)}
	if _, err := appendRows(&page, -1, tx.Raw(statusQuery, values)); err != nil {
		return api.WearerStatus{}, fmt.Errorf("read status records: %w", err)
	}
	return api.WearerStatus{
		ID: wearerID, DisplayName: wearer.DisplayName, LastSyncAt: (*api.Timestamp)(wearer.LastSyncAt), Records: page.Records,
	}, nil
}

// FindWornPatch returns the patch from which statuses are expected, or nil.
func FindWornPatch(tx *gorm.DB, wearerID uuid.UUID) (*api.Device, error) {
	var payloads []string
	err := tx.Raw(`SELECT payload FROM (`+newestPatchQuery+`) patch WHERE state NOT IN ('pairing', 'removed')`,
		database.Params{"wearerID": wearerID}).Scan(&payloads).Error
	if err != nil || len(payloads) == 0 {
		return nil, err
	}
	var patch api.Device
	err = json.Unmarshal([]byte(payloads[0]), &patch)
	return &patch, err
}

// Thresholds are a wearer's alert limits in mg/dL.
type Thresholds struct {
	LowAlert  int
	HighAlert int
}

// ReadThresholds returns the wearer's thresholds, or the defaults.
func ReadThresholds(tx *gorm.DB, wearerID uuid.UUID) (Thresholds, error) {
	var rows []Thresholds
	err := tx.Raw(`SELECT low_alert, high_alert FROM (`+settingsQuery+`) current_settings`,
		database.Params{"wearerID": wearerID}).Scan(&rows).Error
	if err != nil || len(rows) == 0 {
		return Thresholds{LowAlert: defaultLowAlertMgdl, HighAlert: defaultHighAlertMgdl}, err
	}
	return rows[0], nil
}

func selectRecords(tableName, condition string) string {
	return ` UNION ALL (SELECT '` + tableName + `', payload, occurred_at, revision FROM ` + tableName +
		` WHERE account_id = @wearerID AND deleted_at IS NULL AND ` + condition + `)`
}

// selectRecordsSince orders by time, which within ReadSnapshot leaves the planner only the time index.
func selectRecordsSince(tableName, startTime string) string {
	return selectRecords(tableName, `occurred_at >= `+startTime+` ORDER BY occurred_at, revision`)
}

func selectRecentOrNewest(tableName string) string {
	return selectRecordsSince(tableName, `least(@windowStart, (SELECT occurred_at FROM `+tableName+`
		WHERE account_id = @wearerID AND deleted_at IS NULL ORDER BY occurred_at DESC LIMIT 1))`)
}
