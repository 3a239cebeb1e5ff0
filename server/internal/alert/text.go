package alert

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"kindose/server/api"
	"kindose/server/internal/mail"
	"kindose/server/internal/push"
)

const (
	mgdlPerMmol = 18.0
	// A push names the age of anything older.
	justNowDuration = 2 * time.Minute
	// The phone syncs every 5 minutes even without patch statuses.
	phoneOnlineDuration = 10 * time.Minute
)

const mailFooter = `

Open Kindose to see the latest.

You are getting this by mail because Kindose couldn't reach your phone. To fix that, open the app and go to More, then Alert check.
`

func composeNotification(current delivery, subject subject) push.Notification {
	notification := push.Notification{
		Data:     api.PushData{Kind: current.PushKind, WearerID: current.WearerID, AlertID: current.AlertID},
		IsUrgent: true,
	}
	name, age := subject.WearerName, subject.now.Sub(subject.alert.OccurredAt)
	switch current.PushKind {
	case api.PushDataKindAlarm:
		notification.Title, notification.Body = composeAlarmText(current, subject)
		notification.IsUrgent = subject.alert.ClosedAt == nil
	case api.PushDataKindFollowUp:
		notification.Title = name + ": no recovery reading yet"
		notification.Body = fmt.Sprintf("Glucose was %s %s ago, and no reading since shows that the low is over. Please check on them.",
			formatGlucose(subject.alert.AlarmValue, subject.Unit), formatDuration(age))
	case api.PushDataKindNoData:
		notification.Title = fmt.Sprintf("%s: no data for %s", name, formatDuration(age))
		notification.Body = "Their phone may be off or offline, so alarms can't reach you. Please check on them."
		if subject.now.Sub(subject.LastSyncAt) < phoneOnlineDuration {
			notification.Body = "Their phone is online but can't reach the patch. Please check on them."
		}
	case api.PushDataKindDataResumed:
		notification.Title, notification.Body = name+": data is back", "Kindose is getting their updates again."
		notification.IsUrgent = false
	case api.PushDataKindTest:
		notification.Title, notification.Body = "Test alert", "This is only a test. A real alert will reach you the same way."
		if name != "" {
			notification.Title += " from " + name
		}
	case api.PushDataKindShareEnded:
		notification.Title, notification.Body = composeShareEndedText(subject)
		notification.IsUrgent = false
	}
	return notification
}

func composeAlarmText(current delivery, subject subject) (title, body string) {
	alert := subject.alert
	summary, detail := describeAlarm(alert, subject.Unit)
	sentences := []string{detail}
	if age := subject.now.Sub(alert.OccurredAt); age >= justNowDuration {
		sentences = append(sentences, "This was "+formatDuration(age)+" ago.")
	}
	switch {
	case alert.ClosedAt != nil:
		sentences = append(sentences, "It has since ended.")
	case alert.isHandledByWearer():
		sentences = append(sentences, "They have seen the alarm.")
	case alert.AcknowledgedAt != nil:
		sentences = append(sentences, "They have seen the alarm, but may need help.")
	case current.PendingSince == nil:
		sentences = append(sentences, "Nobody has responded yet.")
	default:
		sentences = append(sentences, "Please check on them.")
	}
	return subject.WearerName + ": " + summary, strings.Join(sentences, " ")
}

func describeAlarm(alert Alert, unit api.GlucoseUnit) (summary, detail string) {
	reading := "Glucose reading: " + formatGlucose(alert.AlarmValue, unit) + "."
	switch alert.AlarmType {
	case api.AlarmTypeLowGlucose:
		if alert.IsSevere {
			return "very low glucose", reading
		}
		return "low glucose", reading
	case api.AlarmTypeHighGlucose:
		return "high glucose", reading
	case api.AlarmTypeOcclusion:
		return "patch blocked", "The patch has stopped delivering insulin."
	case api.AlarmTypeLowReservoir:
		return "patch out of insulin", "The patch needs to be replaced."
	case api.AlarmTypePatchExpired:
		return "patch expired", "The patch has stopped delivering insulin."
	case api.AlarmTypeLostConnection:
		return "patch not connected", "Their phone can't reach the patch."
	case api.AlarmTypeNoDelivery:
		if minutes, err := strconv.Atoi(alert.AlarmValue); err == nil {
			return "no insulin delivery", "The patch has delivered no insulin for " + formatDuration(time.Duration(minutes)*time.Minute) + "."
		}
		return "no insulin delivery", "The patch is delivering no insulin."
	case api.AlarmTypeDeliveryFailed:
		return describeDeliveryFailure(alert.AlarmValue)
	default:
		return "alarm", "Their phone raised an alarm."
	}
}

func describeDeliveryFailure(value string) (summary, detail string) {
	outcome, unitsText, _ := strings.Cut(value, ":")
	command := "A command to the patch"
	if units, err := strconv.ParseFloat(unitsText, 64); err == nil {
		command = fmt.Sprintf("A bolus of %v U", units)
	}
	if outcome == "unconfirmed" {
		return "delivery not confirmed", command + " was not confirmed. It may or may not have gone through."
	}
	return "delivery failed", command + " failed."
}

func composeShareEndedText(subject subject) (title, body string) {
	switch {
	case subject.RecipientRole == api.RoleGuardian && subject.EndedByName == "":
		return "Sharing has ended", "Someone you followed deleted their account. You won't get their alerts any more."
	case subject.RecipientRole == api.RoleGuardian:
		return subject.EndedByName + " stopped sharing with you", "You won't see their data or get their alerts any more."
	case subject.EndedByName == "":
		return "A guardian has left", "One of your guardians deleted their account. They won't get your alerts any more."
	default:
		return subject.EndedByName + " is no longer your guardian", "They won't see your data or get your alerts any more."
	}
}

func composeMail(recipientEmail string, notification push.Notification) mail.Message {
	return mail.Message{
		To:      recipientEmail,
		Subject: "Kindose: " + notification.Title,
		Text:    notification.Title + "\n" + notification.Body + mailFooter,
	}
}

// formatGlucose renders an alarm's value, which is whole mg/dL, LO or HI.
func formatGlucose(value string, unit api.GlucoseUnit) string {
	valueMgdl, err := strconv.Atoi(value)
	switch {
	case value == "LO":
		return "LO (below the meter's range)"
	case value == "HI":
		return "HI (above the meter's range)"
	case err != nil:
		return "unknown"
	case unit == api.GlucoseUnitMmol:
		return fmt.Sprintf("%.1f mmol/L", float64(valueMgdl)/mgdlPerMmol)
	default:
		return fmt.Sprintf("%d mg/dL", valueMgdl)
	}
}

func formatDuration(duration time.Duration) string {
	hours, minutes := int(duration.Hours()), int(duration.Minutes())%60
	switch {
	case hours >= 48:
		return fmt.Sprintf("%d days", hours/24)
	case hours == 0:
		return fmt.Sprintf("%d min", minutes)
	case minutes == 0:
		return fmt.Sprintf("%d h", hours)
	default:
		return fmt.Sprintf("%d h %d min", hours, minutes)
	}
}
