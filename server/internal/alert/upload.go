package alert

import (
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/database"
	"kindose/server/internal/record"
)

const (
	severeLowMgdl = 54
	// An alarm that was over this long before its upload is history and notifies nobody.
	historyAge = time.Hour
)

// upload is the evaluation of one batch against a wearer's alerts.
type upload struct {
	tx       *gorm.DB
	wearerID uuid.UUID
	clock    PhoneClock
	// alerts holds the open alerts, those of the batch's alarms, and the new ones.
	alerts []*Alert
	// stored holds each alert as it was read; a new alert has no entry.
	stored map[uuid.UUID]Alert
}

// ApplyUpload opens, updates and closes alerts for the records that a batch has written, and
// reports whether any alert changed. It runs in the batch's transaction, so a stored danger
// alarm always has its deliveries.
func ApplyUpload(tx *gorm.DB, wearerID uuid.UUID, changes record.Changes, clock PhoneClock) (bool, error) {
	hasAlarmChange, err := applyAlarmsAndReadings(tx, wearerID, changes, clock)
	if err != nil {
		return false, fmt.Errorf("apply alarms: %w", err)
	}
	hasDataResumed, err := applyDevices(tx, wearerID, changes, clock)
	if err != nil {
		return false, fmt.Errorf("apply devices: %w", err)
	}
	return hasAlarmChange || hasDataResumed, nil
}

func applyAlarmsAndReadings(tx *gorm.DB, wearerID uuid.UUID, changes record.Changes, clock PhoneClock) (bool, error) {
	alarms, err := record.DecodePayloads[api.Alarm](changes, record.TableAlarms)
	if err != nil || (len(alarms) == 0 && len(changes[record.TableGlucoseReadings]) == 0) {
		return false, err
	}
	current := upload{tx: tx, wearerID: wearerID, clock: clock, stored: map[uuid.UUID]Alert{}}
	if err := current.readAlerts(alarms); err != nil {
		return false, err
	}
	for _, alarm := range alarms {
		if err := current.applyAlarm(alarm); err != nil {
			return false, err
		}
	}
	if err := current.applyReadings(changes); err != nil {
		return false, err
	}
	current.supersedeAlerts()
	return current.writeAlerts()
}

func (u *upload) readAlerts(alarms []api.Alarm) error {
	alarmIDs := make([][16]byte, len(alarms))
	for index, alarm := range alarms {
		alarmIDs[index] = alarm.ID
	}
	err := u.tx.Raw(`
		SELECT * FROM alerts WHERE wearer_id = @wearerID AND kind = 'alarm' AND closed_at IS NULL AND open_until > @now
		UNION SELECT * FROM alerts WHERE wearer_id = @wearerID AND id = ANY (CAST(@alarmIDs AS uuid[]))`,
		database.Params{"wearerID": u.wearerID, "now": u.clock.Now, "alarmIDs": database.NewArray(alarmIDs)},
	).Scan(&u.alerts).Error
	for _, alert := range u.alerts {
		u.stored[alert.ID] = *alert
	}
	return err
}

func (u *upload) applyAlarm(alarm api.Alarm) error {
	index := slices.IndexFunc(u.alerts, func(alert *Alert) bool { return alert.ID == alarm.ID })
	if index < 0 {
		if alarm.Severity != api.AlarmSeverityDanger {
			return nil
		}
		phoneTime, err := u.findCauseTime(alarm)
		if err != nil {
			return err
		}
		index = len(u.alerts)
		u.alerts = append(u.alerts, &Alert{
			ID: alarm.ID, WearerID: u.wearerID, Kind: api.AlertKindAlarm, AlarmType: alarm.Type,
			PhoneTime: phoneTime, OccurredAt: u.clock.toServerTime(phoneTime),
			CreatedAt: u.clock.Now, OpenUntil: u.clock.Now.Add(alarmOpenDuration),
		})
	}
	alert := u.alerts[index]
	alert.AlarmValue = alarm.Value
	valueMgdl, err := strconv.Atoi(alarm.Value)
	// An unreadable value, such as LO, counts as severe.
	alert.IsSevere = alarm.Type == api.AlarmTypeLowGlucose && (err != nil || valueMgdl < severeLowMgdl)
	if alarm.AckAt != nil {
		alert.acknowledge(u.convertEventTime(alert, *alarm.AckAt))
	}
	if alarm.ResolvedAt != nil {
		alert.close(u.convertEventTime(alert, *alarm.ResolvedAt))
	}
	return nil
}

// convertEventTime converts the time of an acknowledgement or a resolution. Either happened after
// the server received the alarm without it, whatever the phone's clock says.
func (u *upload) convertEventTime(alert *Alert, phoneTime api.Timestamp) time.Time {
	serverTime := u.clock.toServerTime(time.Time(phoneTime))
	if _, isStored := u.stored[alert.ID]; isStored && serverTime.Before(alert.CreatedAt) {
		return alert.CreatedAt
	}
	return serverTime
}

// findCauseTime prefers the reading's time, since a meter may hand a reading over minutes later.
func (u *upload) findCauseTime(alarm api.Alarm) (time.Time, error) {
	causeTime := time.Time(alarm.RaisedAt)
	if alarm.SourceID == nil || !isGlucoseAlarm(alarm.Type) {
		return causeTime, nil
	}
	err := u.tx.Raw(`SELECT occurred_at FROM glucose_readings WHERE id = ? AND account_id = ?`, alarm.SourceID, u.wearerID).
		Scan(&causeTime).Error
	return causeTime, err
}

// applyReadings closes glucose alerts. Only this batch's readings count: one that the server
// already had is older than the alarm, even when a changed clock says otherwise.
func (u *upload) applyReadings(changes record.Changes) error {
	hasGlucoseAlert := slices.ContainsFunc(u.alerts, func(alert *Alert) bool {
		return isGlucoseAlarm(alert.AlarmType) && alert.ClosedAt == nil
	})
	if !hasGlucoseAlert || len(changes[record.TableGlucoseReadings]) == 0 {
		return nil
	}
	readings, err := record.DecodePayloads[api.GlucoseReading](changes, record.TableGlucoseReadings)
	if err != nil {
		return err
	}
	thresholds, err := record.ReadThresholds(u.tx, u.wearerID)
	if err != nil {
		return err
	}
	for _, alert := range u.alerts {
		for _, reading := range readings {
			if reading.DeletedAt == nil && u.clock.isNewer(time.Time(reading.TakenAt), alert.PhoneTime) &&
				isRecovery(alert, reading.ValueMgdl, thresholds) {
				alert.close(u.convertEventTime(alert, reading.TakenAt))
			}
		}
	}
	return nil
}

// isRecovery also compares with the alarm's value, because the phone's thresholds may not have arrived yet.
func isRecovery(alert *Alert, valueMgdl int, thresholds record.Thresholds) bool {
	alarmMgdl, err := strconv.Atoi(alert.AlarmValue)
	switch alert.AlarmType {
	case api.AlarmTypeLowGlucose:
		return valueMgdl > thresholds.LowAlert && (err != nil || valueMgdl > alarmMgdl)
	case api.AlarmTypeHighGlucose:
		return valueMgdl < thresholds.HighAlert && (err != nil || valueMgdl < alarmMgdl)
	default:
		return false
	}
}

// supersedeAlerts leaves one alert of a type open, so two lows in a row do not both repeat.
func (u *upload) supersedeAlerts() {
	for _, successor := range u.alerts {
		if _, isStored := u.stored[successor.ID]; isStored {
			continue
		}
		for _, alert := range u.alerts {
			if alert.AlarmType == successor.AlarmType && u.clock.isNewer(successor.PhoneTime, alert.PhoneTime) {
				alert.limitOpenUntil(successor.OccurredAt)
			}
		}
	}
}

func (u *upload) writeAlerts() (hasChange bool, err error) {
	var created []*Alert
	var currentIDs []uuid.UUID
	for _, alert := range u.alerts {
		previous, isStored := u.stored[alert.ID]
		switch {
		case !isStored && isHistory(alert, u.clock.Now):
			alert.CreatedAt = alert.OccurredAt
			alert.limitOpenUntil(alert.OccurredAt)
			created = append(created, alert)
		case !isStored:
			created, currentIDs = append(created, alert), append(currentIDs, alert.ID)
		case *alert != previous:
			hasChange = true
			// The follow-up sweep owns followed_up_at and does not take the wearer's lock.
			if err := u.tx.Select("*").Omit("followed_up_at").Updates(alert).Error; err != nil {
				return false, err
			}
		}
	}
	if len(created) == 0 {
		return hasChange, nil
	}
	if err := u.tx.Create(created).Error; err != nil {
		return false, err
	}
	for _, alertID := range currentIDs {
		if err := scheduleForGuardians(u.tx, u.wearerID, alertID, api.PushDataKindAlarm, u.clock.Now); err != nil {
			return false, err
		}
	}
	return true, nil
}

// isHistory reports whether a new alert was acknowledged, closed or superseded long ago. Age
// alone is no reason: an alarm that nobody has attended to is sent however old it looks.
func isHistory(alert *Alert, now time.Time) bool {
	cutoff := now.Add(-historyAge)
	return slices.ContainsFunc([]*time.Time{alert.AcknowledgedAt, alert.ClosedAt, &alert.OpenUntil}, func(endedAt *time.Time) bool {
		return endedAt != nil && endedAt.Before(cutoff)
	})
}

func isGlucoseAlarm(alarmType api.AlarmType) bool {
	return alarmType == api.AlarmTypeLowGlucose || alarmType == api.AlarmTypeHighGlucose
}
