package tests

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
)

const repeatInterval = 5 * time.Minute

// startWithLow returns a server on which the first push of a low has been sent.
func startWithLow(t *testing.T, value string) (server *testServer, wearer, guardian user, alarm testRecord) {
	t.Helper()
	server = startServer(t)
	wearer, guardian = server.signUpFamily()
	alarm = newLowAlarm(value, server.getTime(0))
	wearer.upload(alarm)
	require.Len(t, guardian.listPushes(), 1)
	return server, wearer, guardian, alarm
}

func TestAlert_DangerAlarmReachesOnlyActiveGuardians(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	second, invited := wearer.addGuardian("Sam"), server.signUp(api.RoleGuardian, "Kim")
	wearer.invite(invited)
	alarm := newLowAlarm("65", server.getTime(0))

	wearer.upload(alarm)

	sent := guardian.listPushes()[0]
	require.Equal(t, "Mia: low glucose", sent.Title)
	require.Equal(t, "Glucose reading: 65 mg/dL. Please check on them.", sent.Body)
	require.Equal(t, api.PushData{Kind: api.PushDataKindAlarm, WearerID: &wearer.ID, AlertID: new(alarm.getID())}, sent.Data)
	require.True(t, sent.IsUrgent)
	require.Len(t, second.listPushes(), 1)
	require.Empty(t, invited.listPushes())
}

func TestAlert_N3_UsesEachGuardiansUnit(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	mmolGuardian := wearer.addGuardian("Sam")
	mmolGuardian.putPreferences(api.GlucoseUnitMmol, 30)

	wearer.upload(newLowAlarm("65", server.getTime(0)))

	require.Contains(t, mmolGuardian.listPushes()[0].Body, "3.6 mmol/L")
	require.Contains(t, guardian.listPushes()[0].Body, "65 mg/dL")
}

func TestAlert_RepeatedUploadPushesOnce(t *testing.T) {
	_, wearer, guardian, alarm := startWithLow(t, "65")

	wearer.upload(alarm)
	wearer.upload(alarm.revise(nil))

	require.Len(t, guardian.listPushes(), 1)
}

func TestAlert_WarningIsPushedOnlyWhenItRisesToDanger(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	warning := newAlarm(api.AlarmTypeDeliveryFailed, "unconfirmed", server.getTime(0)).withFields(object{"severity": "warning"})

	wearer.upload(warning)
	require.Empty(t, guardian.listPushes())
	wearer.upload(warning.revise(object{"severity": "danger"}))

	require.Len(t, guardian.listPushes(), 1)
}

func TestAlert_AcknowledgedWarningRepeatsOnceItRisesToDanger(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	danger := newAlarm(api.AlarmTypeDeliveryFailed, "unconfirmed", server.getTime(0))
	wearer.upload(danger.withFields(object{"severity": "warning", "ackAt": server.getTime(0)}))
	server.advanceClock(2 * time.Hour)

	wearer.upload(danger.revise(object{"raisedAt": server.getTime(0)}))
	server.advanceClock(repeatInterval)

	require.Len(t, guardian.listPushes(), 2)
	require.Nil(t, guardian.listAlerts(wearer)[0].Alarm.AckAt)
}

func TestAlert_WearerSeesSentThenSeen(t *testing.T) {
	_, wearer, guardian, alarm := startWithLow(t, "65")
	require.Equal(t, api.AlertDeliveryStateSent, wearer.listAlerts(wearer)[0].Deliveries[0].State)

	guardian.markSeen(alarm.getID())

	require.Equal(t, api.AlertDeliveryStateSeen, wearer.listAlerts(wearer)[0].Deliveries[0].State)
}

func TestAlert_RepeatsEveryFiveMinutesForAnHour(t *testing.T) {
	server, _, guardian, _ := startWithLow(t, "65")

	server.advanceClock(repeatInterval - time.Second)
	require.Len(t, guardian.listPushes(), 1)
	server.advanceClock(time.Second)
	require.Equal(t, "Glucose reading: 65 mg/dL. This was 5 min ago. Nobody has responded yet.", guardian.listPushes()[1].Body)
	server.advanceClockInSteps(90*time.Minute, repeatInterval)

	require.Len(t, guardian.listPushes(), 13)
}

func TestAlert_WearersAcknowledgementStopsRepeats(t *testing.T) {
	server, wearer, guardian, alarm := startWithLow(t, "54")

	wearer.upload(alarm.revise(object{"ackAt": server.getTime(0)}))
	server.advanceClockInSteps(15*time.Minute, repeatInterval)

	require.Len(t, guardian.listPushes(), 1)
}

func TestAlert_SevereLowRepeatsDespiteWearersAcknowledgement(t *testing.T) {
	t.Parallel()
	for _, value := range []string{"53", "LO"} {
		t.Run(value, func(t *testing.T) {
			server, wearer, guardian, alarm := startWithLow(t, value)

			wearer.acknowledge(alarm)
			server.advanceClockInSteps(10*time.Minute, repeatInterval)

			require.Len(t, guardian.listPushes(), 3)
		})
	}
}

func TestAlert_G2_ResponseShowsToOthersAndCanBeWithdrawn(t *testing.T) {
	server := startServer(t)
	wearer, responder := server.signUpFamily()
	other := wearer.addGuardian("Sam")
	alarm := newLowAlarm("52", server.getTime(0))
	wearer.upload(alarm)
	server.waitForOutbox()

	responder.acknowledge(alarm)

	alert := other.listAlerts(wearer)[0]
	require.Equal(t, []api.AlertResponse{{GuardianID: responder.ID, GuardianName: "Dana", RespondedAt: server.getTime(0)}}, alert.Responses)
	require.Nil(t, alert.Alarm.AckAt)
	require.True(t, alert.IsOpen)
	server.advanceClock(repeatInterval)
	require.Len(t, other.listPushes(), 1)

	responder.send(http.MethodDelete, "/alarms/"+alarm.getID().String()+"/ack", nil).requireSuccess()

	require.Empty(t, other.listAlerts(wearer)[0].Responses)
	server.advanceClock(repeatInterval)
	require.Len(t, other.listPushes(), 2)
}

func TestAlert_RepeatsResumeWhenResponderLeaves(t *testing.T) {
	server, wearer, guardian, alarm := startWithLow(t, "52")
	responder := wearer.addGuardian("Sam")
	responder.acknowledge(alarm)
	server.advanceClock(repeatInterval)

	responder.revokeFirstShare()
	server.advanceClock(repeatInterval)

	require.Len(t, guardian.listPushes(), 2)
}

func TestAlert_G3_AcknowledgedHighDoesNotMuteLaterLow(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	high := newAlarm(api.AlarmTypeHighGlucose, "260", server.getTime(0))
	wearer.upload(high)
	wearer.acknowledge(high)
	server.advanceClock(50 * time.Minute)

	wearer.upload(newReading(62, server.getTime(0)), newLowAlarm("62", server.getTime(0)))

	pushes := guardian.listPushes()
	require.Len(t, pushes, 2)
	require.Contains(t, pushes[1].Body, "62 mg/dL")
}

func TestAlert_OneFollowUpTwentyMinutesAfterAResponse(t *testing.T) {
	t.Parallel()
	for _, role := range []api.Role{api.RoleWearer, api.RoleGuardian} {
		t.Run(string(role), func(t *testing.T) {
			server, wearer, guardian, alarm := startWithLow(t, "65")
			map[api.Role]user{api.RoleWearer: wearer, api.RoleGuardian: guardian}[role].acknowledge(alarm)

			server.advanceClock(19 * time.Minute)
			require.Len(t, guardian.listPushes(), 1)
			server.advanceClock(time.Minute)
			require.Len(t, guardian.listPushes(), 2)
			server.advanceClockInSteps(time.Hour, 20*time.Minute)

			require.Equal(t, []api.PushDataKind{api.PushDataKindAlarm, api.PushDataKindFollowUp}, guardian.listPushKinds())
		})
	}
}

func TestAlert_RecoveryReadingPreventsFollowUp(t *testing.T) {
	server, wearer, guardian, alarm := startWithLow(t, "65")
	guardian.acknowledge(alarm)
	server.advanceClock(15 * time.Minute)

	wearer.upload(newReading(95, server.getTime(0)))
	server.advanceClock(10 * time.Minute)

	require.Len(t, guardian.listPushes(), 1)
}

func TestTestAlert_FromWearerReachesGuardiansOnceAfterItsDelay(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()

	wearer.send(http.MethodPost, "/test-alerts", object{"delaySec": 10}).requireSuccess()

	server.advanceClock(9 * time.Second)
	require.Equal(t, api.AlertDeliveryStatePending, wearer.listAlerts(wearer)[0].Deliveries[0].State)
	server.advanceClock(time.Second)
	server.advanceClock(repeatInterval)
	require.Equal(t, []api.PushDataKind{api.PushDataKindTest}, guardian.listPushKinds())
	require.Equal(t, "Test alert from Mia", guardian.listPushes()[0].Title)
}

func TestTestAlert_FromGuardianReachesOnlyThatGuardian(t *testing.T) {
	wearer, guardian := startServer(t).signUpFamily()
	other := wearer.addGuardian("Sam")

	guardian.send(http.MethodPost, "/test-alerts", object{"delaySec": 0}).requireSuccess()

	require.True(t, guardian.listPushes()[0].IsUrgent)
	require.Empty(t, other.listPushes())
}
