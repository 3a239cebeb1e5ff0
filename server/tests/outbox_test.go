package tests

import (
	"net/http/httptest"
	"net/url"
	"path"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/dev/fakes"
	"kindose/server/dev/localdb"
	"kindose/server/internal/app"
)

const retryInterval = 2 * time.Second

func startWithFailingGateway(t *testing.T) (server *testServer, wearer, guardian user) {
	t.Helper()
	server = startServer(t)
	wearer, guardian = server.signUpFamily()
	server.gateway.SetBehavior(fakes.PushBehavior{IsFailing: true})
	wearer.upload(newLowAlarm("65", server.getTime(0)))
	return server, wearer, guardian
}

func TestOutbox_GatewayFailingFor20SecondsLosesNothing(t *testing.T) {
	server, wearer, guardian := startWithFailingGateway(t)
	server.advanceClockInSteps(20*time.Second, retryInterval)
	require.Equal(t, api.AlertDeliveryStatePending, guardian.listAlerts(wearer)[0].Deliveries[0].State)

	server.gateway.SetBehavior(fakes.PushBehavior{})
	server.advanceClock(retryInterval)

	require.Len(t, guardian.listPushes(), 1)
	require.Empty(t, guardian.listAlertMails())
}

func TestOutbox_MetricShowsAgeOfOldestUnsentMessage(t *testing.T) {
	server, _, _ := startWithFailingGateway(t)

	server.advanceClock(20 * time.Second)

	families, err := server.app.Registry.Gather()
	require.NoError(t, err)
	valuesByName := map[string]float64{}
	for _, family := range families {
		valuesByName[family.GetName()] = family.GetMetric()[0].GetGauge().GetValue()
	}
	require.InDelta(t, 20, valuesByName["kindose_outbox_oldest_age_seconds"], 0.001)
}

func TestOutbox_MailsAfter30SecondsOfFailure(t *testing.T) {
	server, wearer, guardian := startWithFailingGateway(t)

	server.advanceClock(28 * time.Second)
	require.Empty(t, guardian.listAlertMails())
	server.advanceClock(retryInterval)

	require.Contains(t, guardian.listAlertMails()[0].Text, "65 mg/dL")
	require.Equal(t, api.AlertDeliveryStateUnreachable, wearer.listAlerts(wearer)[0].Deliveries[0].State)
}

func TestOutbox_RepeatsSendNoSecondMailAndPushOnceGatewayRecovers(t *testing.T) {
	server, wearer, guardian := startWithFailingGateway(t)
	server.advanceClockInSteps(6*time.Minute, 30*time.Second)

	server.gateway.SetBehavior(fakes.PushBehavior{})
	server.advanceClock(repeatInterval)

	require.Len(t, guardian.listAlertMails(), 1)
	require.Equal(t, api.AlertDeliveryStateSent, wearer.listAlerts(wearer)[0].Deliveries[0].State)
}

func TestOutbox_FailedMailIsRetried(t *testing.T) {
	server, _, guardian := startWithFailingGateway(t)
	server.mailbox.IsFailing.Store(true)
	server.advanceClockInSteps(2*time.Hour, time.Hour)

	server.mailbox.IsFailing.Store(false)
	server.advanceClock(30 * time.Second)

	require.Len(t, guardian.listAlertMails(), 1)
}

func TestOutbox_SlowPushDoesNotDelayAnotherGuardian(t *testing.T) {
	server := startServer(t)
	wearer, slowGuardian := server.signUpFamily()
	otherGuardian := wearer.addGuardian("Sam")
	server.gateway.SetBehavior(fakes.PushBehavior{AccountID: slowGuardian.ID, DelayMs: 4000})

	wearer.upload(newLowAlarm("65", server.getTime(0)))

	require.NoError(t, server.clock.BlockUntilContext(t.Context(), 1))
	waitUntil(t, "the other guardian has a push", func() bool { return len(server.gateway.ListPushes(otherGuardian.ID)) == 1 })
	require.Empty(t, server.gateway.ListPushes(slowGuardian.ID))
	server.clock.Advance(4 * time.Second)
	require.Len(t, slowGuardian.listPushes(), 1)
}

func TestOutbox_StopBetweenCommitAndEnqueueLosesNothing(t *testing.T) {
	server := createDeployment(t)
	// This instance answers requests but never runs its dispatcher.
	crashing, err := app.New(t.Context(), server.options)
	require.NoError(t, err)
	httpServer := httptest.NewServer(crashing.Router)
	server.instance = &instance{url: httpServer.URL}
	wearer, guardian := server.signUpFamily()
	wearer.upload(newReading(65, server.getTime(0)), newLowAlarm("65", server.getTime(0)))
	httpServer.Close()
	require.Empty(t, server.gateway.ListPushes(guardian.ID))

	server.start()

	require.Len(t, guardian.listPushes(), 1)
	require.Len(t, guardian.readPage(wearer, nil).Records, 2)
}

func TestOutbox_FlushedRedisLosesNothing(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	connection, err := asynq.ParseRedisURI(server.options.RedisURL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(connection)
	defer inspector.Close()
	databaseURL, err := url.Parse(server.databaseURL)
	require.NoError(t, err)
	queueName := path.Base(databaseURL.Path)
	// Paused, so that the task is still in Redis at the flush.
	require.NoError(t, inspector.PauseQueue(queueName))
	wearer.upload(newLowAlarm("65", server.getTime(0)))
	waitUntil(t, "the task is queued", func() bool {
		tasks, err := inspector.ListPendingTasks(queueName)
		return err == nil && len(tasks) == 1
	})

	require.NoError(t, localdb.DeleteRedisKeys(t.Context(), server.options.RedisURL, server.databaseURL))
	server.clock.Advance(5 * time.Second)
	server.app.Alerts.WakeDispatcher()

	require.Len(t, guardian.listPushes(), 1)
	wearer.upload(newLowAlarm("60", server.getTime(0)))
	require.Len(t, guardian.listPushes(), 2)
}

func TestOutbox_AlertsAndLocalSocketsWorkWhileRedisIsDown(t *testing.T) {
	server := createDeployment(t)
	redisServer := miniredis.RunT(t)
	server.options.RedisURL = "redis://" + redisServer.Addr()
	wearer, guardian := server.start().signUpFamily()
	socket := guardian.openSocket()
	redisServer.SetError("LOADING Redis is loading the dataset in memory")

	wearer.upload(newLowAlarm("65", server.getTime(0)))

	socket.waitForEvent(api.InvalidationEventTypeAlerts)
	require.Len(t, guardian.listPushes(), 1)
}

func TestOutbox_TwoInstancesSendEachMessageOnce(t *testing.T) {
	server, _, guardian, _ := startWithPatch(t)
	first := server.instance
	server.start()

	server.clock.Advance(30 * time.Minute)
	sweepResult := make(chan error)
	go func() { sweepResult <- first.app.Alerts.RunSweep(t.Context()) }()
	require.NoError(t, server.app.Alerts.RunSweep(t.Context()))
	require.NoError(t, <-sweepResult)

	require.Len(t, guardian.listPushes(), 1)
}
