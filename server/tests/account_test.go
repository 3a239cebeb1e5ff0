package tests

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/internal/realtime"
)

func (u user) requireSignedOut() {
	u.server.t.Helper()
	u.send(http.MethodGet, "/account", nil).requireProblem(api.ProblemCodeUnauthorized)
}

func (u user) requireSignedIn() {
	u.server.t.Helper()
	u.send(http.MethodGet, "/account", nil).requireSuccess()
}

func TestSignUp_NamesTheInvalidField(t *testing.T) {
	server := startServer(t)
	server.signUp(api.RoleWearer, "Mia")
	for _, row := range []struct {
		fields   object
		expected api.ProblemCode
	}{
		{object{"email": " MIA@Example.com "}, api.ProblemCodeEmailTaken},
		{object{"email": "theo@example"}, api.ProblemCodeInvalidEmail},
		{object{"email": "Theo <theo@example.com>"}, api.ProblemCodeInvalidEmail},
		{object{"password": "123456789"}, api.ProblemCodeInvalidPassword},
		{object{"password": strings.Repeat("é", 37)}, api.ProblemCodeInvalidPassword},
		{object{"displayName": "  "}, api.ProblemCodeInvalidDisplayName},
		{object{"displayName": "Theo\r\nBcc: x@example.com"}, api.ProblemCodeInvalidDisplayName},
		{object{"displayName": strings.Repeat("a", 61)}, api.ProblemCodeInvalidDisplayName},
		{object{"role": "admin"}, api.ProblemCodeInvalidRequest},
		{object{"deviceInstallId": "a\x00"}, api.ProblemCodeInvalidRequest},
	} {
		server.send(http.MethodPost, "/auth/signup", mergeFields(newSignUp(api.RoleWearer, "Theo"), row.fields)).requireProblem(row.expected)
	}
}

func TestLogIn_IgnoresCaseAndSpacesInEmail(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")

	require.Equal(t, wearer.ID, server.newUser(wearer.logIn(object{"email": " MIA@example.com "})).ID)
}

func TestLogIn_AnswersAlikeForUnknownEmailAndWrongPassword(t *testing.T) {
	wearer := startServer(t).signUp(api.RoleWearer, "Mia")

	wrongPassword, unknownEmail := wearer.logIn(object{"password": "wrong"}), wearer.logIn(object{"email": "nobody@example.com"})

	wrongPassword.requireProblem(api.ProblemCodeInvalidCredentials)
	require.Equal(t, wrongPassword.body, unknownEmail.body)
}

func TestLogIn_SecondPhoneNeedsConfirmationAndEndsTheFirst(t *testing.T) {
	server := startServer(t)
	firstPhone := server.signUp(api.RoleWearer, "Mia")
	socket := firstPhone.openSocket()

	firstPhone.logIn(object{"deviceInstallId": "second"}).requireProblem(api.ProblemCodeOtherPhoneActive)
	firstPhone.requireSignedIn()
	secondPhone := server.newUser(firstPhone.logIn(object{"deviceInstallId": "second", "replacePhone": true}))

	secondPhone.requireSignedIn()
	firstPhone.requireSignedOut()
	socket.requireClosed(realtime.CloseUnauthorized)
}

func TestLogIn_PortalAndGuardianLoginsEndNoOther(t *testing.T) {
	wearer, guardian := startServer(t).signUpFamily()

	wearer.logIn(object{"client": "portal"}).requireSuccess()
	guardian.logIn(object{"deviceInstallId": "tablet"}).requireSuccess()

	wearer.requireSignedIn()
	guardian.requireSignedIn()
}

func TestLogIn_RateLimitExpiresAndNeverBlocksSync(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	for range 10 {
		wearer.logIn(object{"password": "wrong"}).requireProblem(api.ProblemCodeInvalidCredentials)
	}

	wearer.logIn(nil).requireProblem(api.ProblemCodeRateLimited)
	wearer.upload(newCarbs(10, server.getTime(0)))
	server.advanceClock(15 * time.Minute)
	wearer.logIn(nil).requireSuccess()
}

func TestLogIn_ReadsForwardedAddressOnlyFromTrustedProxy(t *testing.T) {
	server := startServer(t)
	logInFrom := func(address string) response {
		body := object{"email": "mia@example.com", "password": "wrong"}
		return sendRequest(t, http.MethodPost, server.url+"/auth/login", http.Header{"X-Forwarded-For": {address}}, body)
	}
	for range 10 {
		logInFrom("192.0.2.1")
	}
	logInFrom("192.0.2.2").requireProblem(api.ProblemCodeRateLimited)

	server.options.TrustedProxies = []*net.IPNet{{IP: net.IPv4(127, 0, 0, 1), Mask: net.CIDRMask(32, 32)}}
	server.start()
	logInFrom("192.0.2.2").requireProblem(api.ProblemCodeInvalidCredentials)
}

func TestToken_UseRenewsItAndIdlenessEndsIt(t *testing.T) {
	server := startServer(t)
	guardian := server.signUp(api.RoleGuardian, "Dana")

	for range 3 {
		server.advanceClock(60 * day)
		guardian.requireSignedIn()
	}
	server.advanceClock(90 * day)

	guardian.requireSignedOut()
}

func TestToken_ExpiredLoginKeepsItsPushToken(t *testing.T) {
	server := startServer(t)
	guardian := server.signUp(api.RoleGuardian, "Dana")
	guardian.registerPushToken("token", "ios")
	guardian.logIn(object{"client": "portal"}).requireSuccess()
	server.advanceClock(100 * day)

	require.NoError(t, server.app.Accounts.DeleteExpiredLogins(t.Context()))

	require.Equal(t, 1, server.countRows("logins"))
	require.Equal(t, 1, server.countRows("push_tokens"))
}

func TestToken_OtherSignatureIsRefused(t *testing.T) {
	wearer := startServer(t).signUp(api.RoleWearer, "Mia")
	parsed, _, err := jwt.NewParser().ParseUnverified(wearer.token, jwt.MapClaims{})
	require.NoError(t, err)

	wearer.token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, parsed.Claims).SignedString([]byte("other secret"))

	require.NoError(t, err)
	wearer.requireSignedOut()
}

func TestLogOut_EndsLoginSocketAndPushToken(t *testing.T) {
	wearer, guardian := startServer(t).signUpFamily()
	guardian.registerPushToken("token", "ios")
	socket := guardian.openSocket()
	require.True(t, wearer.listShares()[0].IsGuardianReachable)

	guardian.send(http.MethodPost, "/auth/logout", nil).requireSuccess()

	guardian.requireSignedOut()
	socket.requireClosed(realtime.CloseUnauthorized)
	require.False(t, wearer.listShares()[0].IsGuardianReachable)
}

func TestRegisterPushToken_MovesTokenToNewAccount(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	longToken := strings.Repeat("t", 4096)
	guardian.registerPushToken(longToken, "android")

	server.signUp(api.RoleGuardian, "Sam").registerPushToken(longToken, "android")

	require.False(t, wearer.listShares()[0].IsGuardianReachable)
}

func TestDeleteAccount_LeavesNoRowInAnyTable(t *testing.T) {
	t.Parallel()
	for _, role := range []api.Role{api.RoleWearer, api.RoleGuardian} {
		t.Run(string(role), func(t *testing.T) {
			server := startServer(t)
			deleted, remaining := server.signUpFamily()
			records := newRecordOfEachTable(server.getTime(0))
			deleted.upload(records...)
			remaining.acknowledge(records[len(records)-1])
			server.advanceClock(30 * time.Minute)
			if role == api.RoleGuardian {
				deleted, remaining = remaining, deleted
			}
			server.signUp(api.RoleWearer, "Theo").invite(deleted)
			deleted.registerPushToken("token", "ios")
			deleted.requestResetCode()
			require.NotEmpty(t, server.listTablesMentioning(deleted))

			deleted.send(http.MethodDelete, "/account", nil).requireSuccess()

			require.Empty(t, server.listTablesMentioning(deleted))
			deleted.requireSignedOut()
			require.Contains(t, remaining.listPushKinds(), api.PushDataKindShareEnded)
		})
	}
}

// listTablesMentioning searches every column of every table for the account's id, email and name.
func (s *testServer) listTablesMentioning(account user) (matches []string) {
	var tableNames []string
	require.NoError(s.t, s.db.Raw(`SELECT table_name FROM information_schema.tables WHERE table_schema = 'public'`).Scan(&tableNames).Error)
	pattern := account.ID.String() + "|" + account.Email + "|" + account.DisplayName
	for _, tableName := range tableNames {
		if s.countRows(tableName+" candidate WHERE candidate::text ~ ?", pattern) > 0 {
			matches = append(matches, tableName)
		}
	}
	return matches
}
