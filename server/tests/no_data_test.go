package tests

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
)

func startWithPatch(t *testing.T) (server *testServer, wearer, guardian user, patch testRecord) {
	t.Helper()
	server = startServer(t)
	wearer, guardian = server.signUpFamily()
	patch = newPatch(server.getTime(0))
	wearer.upload(patch)
	return server, wearer, guardian, patch
}

func TestNoData_G1_ServerNotifiesWithoutAnyRequest(t *testing.T) {
	server := createDeployment(t)
	// The server's own tickers drive this test.
	server.options.Clock = server.clock
	wearer, guardian := server.start().signUpFamily()
	wearer.upload(newPatch(server.getTime(0)))

	server.clock.Advance(30 * time.Minute)

	waitUntil(t, "the guardian has a push", func() bool { return len(server.gateway.ListPushes(guardian.ID)) > 0 })
	sent := guardian.listPushes()[0]
	require.Equal(t, "Mia: no data for 30 min", sent.Title)
	require.Contains(t, sent.Body, "off or offline")
}

func TestNoData_EachGuardianHasTheirOwnInterval(t *testing.T) {
	server, wearer, defaultGuardian, _ := startWithPatch(t)
	earlyGuardian, disabledGuardian := wearer.addGuardian("Sam"), wearer.addGuardian("Kim")
	earlyGuardian.putPreferences(api.GlucoseUnitMgdl, 15)
	disabledGuardian.putPreferences(api.GlucoseUnitMgdl, 0)

	server.advanceClock(29 * time.Minute)
	require.Len(t, earlyGuardian.listPushes(), 1)
	require.Empty(t, defaultGuardian.listPushes())
	require.Empty(t, defaultGuardian.listAlerts(wearer))
	server.advanceClock(2 * time.Hour)

	require.Len(t, defaultGuardian.listPushes(), 1)
	require.Empty(t, disabledGuardian.listPushes())
}

func TestNoData_RepeatsUntilOpened(t *testing.T) {
	server, wearer, guardian, _ := startWithPatch(t)
	server.advanceClockInSteps(40*time.Minute, repeatInterval)
	require.Len(t, guardian.listPushes(), 3)

	guardian.markSeen(guardian.listAlerts(wearer)[0].ID)
	server.advanceClockInSteps(2*day, day/2)

	require.Len(t, guardian.listPushes(), 3)
}

func TestNoData_SaysWhenDataReturnsAndAlertsAgainNextTime(t *testing.T) {
	server, wearer, guardian, patch := startWithPatch(t)
	server.advanceClock(30 * time.Minute)

	wearer.upload(patch.revise(object{"lastSeenAt": server.getTime(0)}))

	require.False(t, guardian.listAlerts(wearer)[0].IsOpen)
	server.advanceClockInSteps(30*time.Minute, 15*time.Minute)
	require.Equal(t, []api.PushDataKind{api.PushDataKindNoData, api.PushDataKindDataResumed, api.PushDataKindNoData}, guardian.listPushKinds())
}

func TestNoData_SilentPatchIsReportedWhilePhoneSyncs(t *testing.T) {
	server, wearer, guardian, patch := startWithPatch(t)
	server.advanceClock(28 * time.Minute)

	wearer.upload(patch.revise(nil))
	server.advanceClock(2 * time.Minute)

	require.Contains(t, guardian.listPushes()[0].Body, "online but can't reach the patch")
}

func TestNoData_WrongPhoneClockRaisesNothing(t *testing.T) {
	server, wearer, guardian, patch := startWithPatch(t)
	phoneNow := server.getTime(-3 * time.Hour)

	wearer.sendBatchAt(phoneNow, patch.revise(object{"lastSeenAt": phoneNow}))
	server.advanceClock(time.Minute)

	require.Empty(t, guardian.listPushes())
}

func TestNoData_RemovedPatchRaisesNothing(t *testing.T) {
	server, wearer, guardian, patch := startWithPatch(t)

	wearer.upload(patch.revise(object{"state": "removed"}))
	server.advanceClock(day)

	require.Empty(t, guardian.listPushes())
}

func TestNoData_PatchOfALostPhoneDoesNotCountAfterItsSuccessorIsRemoved(t *testing.T) {
	server, wearer, guardian, _ := startWithPatch(t)
	server.advanceClock(time.Minute)
	successor := newPatch(server.getTime(0))
	wearer.upload(successor)

	wearer.upload(successor.revise(object{"state": "removed"}))
	server.advanceClock(day)

	require.Empty(t, guardian.listPushes())
	require.Equal(t, listRecordIDs(successor), listEnvelopeIDs(t, guardian.listWearers()[0].Records))
}
