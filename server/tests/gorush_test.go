package tests

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/internal/push"
)

const acceptedByRelay = `{"counts":1,"logs":[],"success":"ok"}`

// startRelay returns a local relay's URL. It answers each notification with respond's result.
func startRelay(t *testing.T, respond func(notification object) string) string {
	t.Helper()
	relay := httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		var body struct{ Notifications []object }
		assert.Equal(t, "POST /api/push", request.Method+" "+request.URL.Path)
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		fmt.Fprint(response, respond(body.Notifications[0]))
	}))
	t.Cleanup(relay.Close)
	return relay.URL
}

func (s *testServer) newGorushGateway(relayURL string) push.GorushGateway {
	parsed, err := url.Parse(relayURL + "/api/push")
	require.NoError(s.t, err)
	return push.GorushGateway{TokenStore: push.TokenStore{DB: s.db}, URL: parsed, IOSTopic: "com.example.kindose", Timeout: waitTimeout}
}

func startWithPushToken(t *testing.T, platform string) (*testServer, user) {
	t.Helper()
	server := startServer(t)
	guardian := server.signUp(api.RoleGuardian, "Dana")
	guardian.registerPushToken("secret-token", platform)
	return server, guardian
}

func formatFailedPush(message string) string {
	return `{"counts":1,"logs":[{"type":"failed-push","error":"` + message + `"}],"success":"ok"}`
}

func TestGorush_RequestHasEachPlatformsFields(t *testing.T) {
	t.Parallel()
	common := object{"tokens": []any{"secret-token"}, "title": `"Mia" <b>`, "message": "Body", "priority": "high"}
	for platform, expected := range map[string]object{
		"ios": {
			"platform": 1.0, "topic": "com.example.kindose", "push_type": "alert", "sound": "alarm.wav",
			"interruption_level": "time-sensitive", "data": object{"body": object{"kind": "alarm"}},
		},
		"android": {
			"platform": 2.0, "data": object{"body": `{"kind":"alarm"}`},
			"android": object{"priority": "high", "notification": object{"channel_id": "danger-v1"}},
		},
	} {
		t.Run(platform, func(t *testing.T) {
			server, guardian := startWithPushToken(t, platform)
			received := make(chan object, 1)
			gateway := server.newGorushGateway(startRelay(t, func(notification object) string {
				received <- notification
				return acceptedByRelay
			}))

			require.NoError(t, gateway.Send(t.Context(), guardian.ID,
				push.Notification{Title: `"Mia" <b>`, Body: "Body", Data: api.PushData{Kind: api.PushDataKindAlarm}, IsUrgent: true}))

			notification := <-received
			delete(notification, "notif_id")
			require.Equal(t, mergeFields(common, expected), notification)
		})
	}
}

func TestGorush_FailureInsideStatus200IsAnError(t *testing.T) {
	server, guardian := startWithPushToken(t, "ios")
	for _, answer := range []string{formatFailedPush("Post /3/device/secret-token: timeout"), `{"counts":0,"logs":[]}`, "<html>"} {
		gateway := server.newGorushGateway(startRelay(t, func(object) string { return answer }))

		err := gateway.Send(t.Context(), guardian.ID, push.Notification{})

		require.Error(t, err, answer)
		require.NotContains(t, err.Error(), "secret-token")
	}
	require.Equal(t, 1, server.countRows("push_tokens"))
}

func TestGorush_UnregisteredTokenIsRemovedAndOtherPhoneSuffices(t *testing.T) {
	server, guardian := startWithPushToken(t, "ios")
	server.newUser(guardian.logIn(nil)).registerPushToken("android-token", "android")
	gateway := server.newGorushGateway(startRelay(t, func(notification object) string {
		if notification["topic"] != nil {
			return formatFailedPush("Unregistered")
		}
		return acceptedByRelay
	}))

	require.NoError(t, gateway.Send(t.Context(), guardian.ID, push.Notification{}))

	require.Zero(t, server.countRows("push_tokens WHERE platform = 'ios'"))
	require.Equal(t, 1, server.countRows("push_tokens"))
}

func TestGorush_StalledRelayTimesOut(t *testing.T) {
	server, guardian := startWithPushToken(t, "ios")
	relay := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	}))
	defer relay.Close()
	gateway := server.newGorushGateway(relay.URL)
	gateway.Timeout = 50 * time.Millisecond

	require.ErrorIs(t, gateway.Send(t.Context(), guardian.ID, push.Notification{}), context.DeadlineExceeded)
}

func TestGorush_GuardianWithoutTokenIsMailedAtOnce(t *testing.T) {
	server := createDeployment(t)
	server.options.Gateway = server.newGorushGateway(startRelay(t, func(object) string { return acceptedByRelay }))
	wearer, guardian := server.start().signUpFamily()

	wearer.upload(newLowAlarm("65", server.getTime(0)))

	require.Equal(t, "Kindose: Mia: low glucose", guardian.listAlertMails()[0].Subject)
}
