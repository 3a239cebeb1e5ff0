package tests

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
)

func TestClosing_NewerReadingAboveLowAlertClosesLow(t *testing.T) {
	server, wearer, guardian, _ := startWithLow(t, "65")
	server.advanceClock(time.Minute)

	wearer.upload(newReading(71, server.getTime(0)))
	server.advanceClock(repeatInterval)

	alert := guardian.listAlerts(wearer)[0]
	require.False(t, alert.IsOpen)
	require.Equal(t, new(server.getTime(-repeatInterval)), alert.ClosedAt)
	require.Len(t, guardian.listPushes(), 1)
}

func TestClosing_OtherReadingsLeaveLowOpen(t *testing.T) {
	server, wearer, guardian, _ := startWithLow(t, "65")
	wearer.upload(newSettings(80))
	server.advanceClock(time.Minute)
	for description, reading := range map[string]testRecord{
		"at the wearer's lowAlert":        newReading(80, server.getTime(0)),
		"older than the alarm":            newReading(120, server.getTime(-time.Hour)),
		"stamped before a clock set-back": newReading(120, server.getTime(3*time.Hour)),
		"deleted":                         newReading(120, server.getTime(0)).withFields(object{"source": "manual", "deletedAt": server.getTime(0)}),
	} {
		wearer.upload(reading)

		require.True(t, guardian.listAlerts(wearer)[0].IsOpen, description)
	}
}

func TestClosing_ReadingBelowHighAlertClosesHigh(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	wearer.upload(newAlarm(api.AlarmTypeHighGlucose, "HI", server.getTime(0)))
	server.advanceClock(time.Minute)

	wearer.upload(newReading(249, server.getTime(0)))

	require.False(t, guardian.listAlerts(wearer)[0].IsOpen)
}

func TestClosing_ResolvedAtClosesAlert(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	alarm := newAlarm(api.AlarmTypeOcclusion, "", server.getTime(0))
	wearer.upload(alarm)

	wearer.upload(alarm.revise(object{"resolvedAt": server.getTime(0)}))

	require.NotNil(t, guardian.listAlerts(wearer)[0].ClosedAt)
}

func TestClosing_UnacknowledgedAlertIsNotOpenAfterSixHours(t *testing.T) {
	server, wearer, guardian, _ := startWithLow(t, "65")

	server.advanceClock(6*time.Hour - time.Second)
	require.True(t, guardian.listAlerts(wearer)[0].IsOpen)
	server.advanceClock(time.Second)

	require.False(t, guardian.listAlerts(wearer)[0].IsOpen)
}

func TestClosing_NewerLowTakesOverTheRepeats(t *testing.T) {
	server, wearer, guardian, _ := startWithLow(t, "65")
	server.advanceClock(time.Minute)

	wearer.upload(newLowAlarm("58", server.getTime(0)))
	server.advanceClock(repeatInterval)

	alerts := guardian.listAlerts(wearer)
	require.Equal(t, []bool{true, false}, []bool{alerts[0].IsOpen, alerts[1].IsOpen})
	pushes := guardian.listPushes()
	require.Len(t, pushes, 3)
	require.Contains(t, pushes[2].Body, "58 mg/dL")
}

func TestBacklog_AlarmsThatEndedLongAgoAreListedButNotPushed(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()

	wearer.upload(
		newAlarm(api.AlarmTypeHighGlucose, "300", server.getTime(-2*day)).withFields(object{"ackAt": server.getTime(-2 * day)}),
		newAlarm(api.AlarmTypeOcclusion, "", server.getTime(-day)).withFields(object{"resolvedAt": server.getTime(-20 * time.Hour)}),
		newLowAlarm("50", server.getTime(-5*time.Hour)), newReading(110, server.getTime(-4*time.Hour)),
	)
	server.advanceClock(30 * time.Minute)

	require.Empty(t, guardian.listPushes())
	alerts := guardian.listAlerts(wearer)
	require.Len(t, alerts, 3)
	for _, alert := range alerts {
		require.False(t, alert.IsOpen)
	}
}

func TestBacklog_UnattendedAlarmIsPushedWithItsAge(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()

	wearer.upload(newLowAlarm("60", server.getTime(-150*time.Minute)))

	require.Contains(t, guardian.listPushes()[0].Body, "This was 2 h 30 min ago.")
}

func TestBacklog_HourlyAlarmsPushOnlyTheLatest(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	var alarms []testRecord
	for hours := time.Duration(8); hours > 1; hours-- {
		alarms = append(alarms, newAlarm(api.AlarmTypeNoDelivery, "60", server.getTime(-hours*time.Hour)))
	}

	wearer.upload(alarms...)

	require.Len(t, guardian.listPushes(), 1)
}

func TestBacklog_AlarmThatJustEndedIsANoticeWithoutSound(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()

	wearer.upload(newLowAlarm("60", server.getTime(-25*time.Minute)), newReading(110, server.getTime(-5*time.Minute)))

	sent := guardian.listPushes()[0]
	require.Contains(t, sent.Body, "It has since ended.")
	require.False(t, sent.IsUrgent)
}

func TestPhoneClock_WrongClockNeitherHidesNorAgesAnAlarm(t *testing.T) {
	t.Parallel()
	for _, offset := range []time.Duration{-3 * time.Hour, 3 * time.Hour} {
		t.Run(offset.String(), func(t *testing.T) {
			server := startServer(t)
			wearer, guardian := server.signUpFamily()
			phoneNow := server.getTime(offset)

			wearer.sendBatchAt(phoneNow, newLowAlarm("50", phoneNow).withFields(object{"ackAt": phoneNow}))

			require.NotContains(t, guardian.listPushes()[0].Body, "ago")
			server.advanceClock(repeatInterval)
			require.Contains(t, guardian.listPushes()[1].Body, "This was 5 min ago.")
		})
	}
}

func TestPhoneClock_EarlierReadingDoesNotCloseLowAfterClockSetBack(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	wearer.upload(newReading(120, server.getTime(0)))
	phoneNow := server.getTime(-3 * time.Hour)

	wearer.sendBatchAt(phoneNow, newReading(55, phoneNow), newLowAlarm("55", phoneNow))

	require.True(t, guardian.listAlerts(wearer)[0].IsOpen)
	require.True(t, guardian.listPushes()[0].IsUrgent)
}

func TestPhoneClock_AgeComesFromTheReading(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	reading := newReading(60, server.getTime(-20*time.Minute))

	wearer.upload(newLowAlarm("60", server.getTime(0)).withFields(object{"sourceId": reading.getID()}), reading)

	require.Contains(t, guardian.listPushes()[0].Body, "This was 20 min ago.")
}
