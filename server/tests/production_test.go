package tests

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/dev/fakes"
	"kindose/server/dev/production"
	"kindose/server/internal/mail"
)

func TestProductionBinary_ServesPortalDeliversAlertAndStopsGracefully(t *testing.T) {
	databaseURL, redisURL := createTestDatabase(t)
	binaryPath, err := production.BuildBinary(t.Context(), t.TempDir())
	require.NoError(t, err)
	clock := clockwork.NewFakeClockAt(time.Now())
	mailbox := &fakes.FakeMailbox{Clock: clock}
	notifications := make(chan object, 1)
	process, err := production.StartProcess(t.Context(), binaryPath, production.Settings{
		DatabaseURL: databaseURL, RedisURL: redisURL, PortalDirectory: createPortalBuild(t),
		SMTPURL: startSMTPServer(t, func(message mail.Message) error { return mailbox.Send(context.Background(), message) }).String(),
		PushGatewayURL: startRelay(t, func(notification object) string {
			notifications <- notification
			return acceptedByRelay
		}),
	}, t.Output())
	require.NoError(t, err)
	server := &testServer{t: t, instance: &instance{url: process.URL}, clock: clock, mailbox: mailbox}

	require.Equal(t, portalIndex, string(server.send(http.MethodGet, "/portal/", nil).body))
	server.send(http.MethodGet, "/dev/mailbox", nil).requireProblem(api.ProblemCodeNotFound)
	server.send(http.MethodGet, "/metrics", nil).requireProblem(api.ProblemCodeNotFound)

	wearer, guardian := server.signUpFamily()
	guardian.registerPushToken("token", "android")
	socket := guardian.openSocket()
	wearer.upload(newLowAlarm("65", server.getTime(0)))
	waitUntil(t, "the metrics show the delivered alert", func() bool {
		metrics := string(sendRequest(t, http.MethodGet, process.MetricsURL, nil, nil).body)
		return strings.Contains(metrics, `kindose_alert_latency_seconds_count{kind="alarm"} 1`) &&
			strings.Contains(metrics, "kindose_outbox_oldest_age_seconds 0\n")
	})
	require.Equal(t, "Mia: low glucose", (<-notifications)["title"])

	require.NoError(t, process.Stop())
	socket.requireClosed(websocket.CloseGoingAway)
}
