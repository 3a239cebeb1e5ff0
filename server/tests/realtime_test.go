package tests

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/internal/realtime"
)

// startSecondInstance returns once both instances listen to Redis. Later requests go to the second.
func (s *testServer) startSecondInstance() {
	s.start()
	options, err := redis.ParseURL(s.options.RedisURL)
	require.NoError(s.t, err)
	client := redis.NewClient(options)
	defer client.Close()
	channel := s.db.Migrator().CurrentDatabase() + ":events"
	waitUntil(s.t, "both instances have subscribed", func() bool { return client.PubSubNumSub(s.t.Context(), channel).Val()[channel] == 2 })
}

func TestSocket_InvalidTokenIsClosedWith4401(t *testing.T) {
	dialSocket(t, startServer(t).url, "invalid").requireClosed(realtime.CloseUnauthorized)
}

func TestSocket_SyncToOneInstanceReachesGuardianOnAnother(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	socket := guardian.openSocket()
	server.startSecondInstance()

	wearer.upload(newLowAlarm("65", server.getTime(0)))

	require.Equal(t, &wearer.ID, socket.waitForEvent(api.InvalidationEventTypeAlerts).WearerID)
	require.Len(t, guardian.listPushes(), 1)
}

func TestSocket_SignOutOnOneInstanceClosesSocketOnAnother(t *testing.T) {
	server := startServer(t)
	guardian := server.signUp(api.RoleGuardian, "Dana")
	socket := guardian.openSocket()
	server.startSecondInstance()

	guardian.send(http.MethodPost, "/auth/logout", nil).requireSuccess()

	socket.requireClosed(realtime.CloseUnauthorized)
}

func TestSocket_RevokedGuardianGetsNoFurtherEvents(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	wearer.revokeFirstShare()
	socket := guardian.openSocket()

	wearer.upload(newLowAlarm("65", server.getTime(0)))
	// Events are ordered, so any event of the upload would precede this invite's.
	wearer.invite(guardian)

	for _, event := range socket.readEventsUntil(api.InvalidationEventTypeShares) {
		require.NotContains(t, []api.InvalidationEventType{api.InvalidationEventTypeRecords, api.InvalidationEventTypeAlerts}, event.Type)
	}
}

func TestSocket_WearerHearsOfResponsesAndReachability(t *testing.T) {
	_, wearer, guardian, alarm := startWithLow(t, "65")
	socket := wearer.openSocket()

	guardian.acknowledge(alarm)
	guardian.registerPushToken("token", "ios")

	socket.waitForEvent(api.InvalidationEventTypeAlerts)
	socket.waitForEvent(api.InvalidationEventTypeShares)
}

func TestSocket_G5_OpenAlarmShowsAtOnceAfterRestart(t *testing.T) {
	server, _, guardian, alarm := startWithLow(t, "65")
	socket := guardian.openSocket()
	server.stop()
	socket.requireClosed(websocket.CloseGoingAway)

	server.start()
	guardian.openSocket()

	alert := guardian.listWearers()[0].Alerts[0]
	require.Equal(t, alarm.getID(), alert.ID)
	require.True(t, alert.IsOpen)
}
