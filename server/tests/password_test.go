package tests

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/internal/realtime"
)

const newPassword = "a brand new password"

func (u user) requestResetCode() string {
	u.server.t.Helper()
	u.server.send(http.MethodPost, "/auth/password-reset", object{"email": u.Email}).requireSuccess()
	u.server.app.Accounts.WaitForResetMails()
	return u.server.mailbox.FindLatestCode(u.Email)
}

func (u user) confirmReset(code string) response {
	u.server.t.Helper()
	return u.server.send(http.MethodPost, "/auth/password-reset/confirm", object{"email": u.Email, "resetCode": code, "password": newPassword})
}

func TestPasswordReset_SetsPasswordAndEndsEveryLogin(t *testing.T) {
	wearer := startServer(t).signUp(api.RoleWearer, "Mia")
	socket := wearer.openSocket()
	code := wearer.requestResetCode()

	wearer.confirmReset(" " + strings.ToLower(code[:4]+"-"+code[4:])).requireSuccess()

	wearer.requireSignedOut()
	socket.requireClosed(realtime.CloseUnauthorized)
	wearer.logIn(nil).requireProblem(api.ProblemCodeInvalidCredentials)
	wearer.logIn(object{"password": newPassword}).requireSuccess()
}

func TestPasswordReset_CodeWorksOnce(t *testing.T) {
	wearer := startServer(t).signUp(api.RoleWearer, "Mia")
	code := wearer.requestResetCode()
	wearer.confirmReset(code).requireSuccess()

	wearer.confirmReset(code).requireProblem(api.ProblemCodeInvalidCode)
}

func TestPasswordReset_CodeExpiresAfterAnHour(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	code := wearer.requestResetCode()

	server.advanceClock(time.Hour)

	wearer.confirmReset(code).requireProblem(api.ProblemCodeInvalidCode)
}

func TestPasswordReset_FiveWrongCodesNeedANewCode(t *testing.T) {
	wearer := startServer(t).signUp(api.RoleWearer, "Mia")
	code := wearer.requestResetCode()
	for range 5 {
		wearer.confirmReset("00000000").requireProblem(api.ProblemCodeInvalidCode)
	}

	wearer.confirmReset(code).requireProblem(api.ProblemCodeInvalidCode)
	wearer.confirmReset(wearer.requestResetCode()).requireSuccess()
}

func TestPasswordReset_UnknownEmailGetsSameAnswersAndNoMail(t *testing.T) {
	unknown := user{server: startServer(t), Account: api.Account{Email: "nobody@example.com"}}

	require.Empty(t, unknown.requestResetCode())
	unknown.confirmReset("ABCDEFGH").requireProblem(api.ProblemCodeInvalidCode)
}

func TestChangePassword_NeedsCurrentPassword(t *testing.T) {
	wearer := startServer(t).signUp(api.RoleWearer, "Mia")

	reply := wearer.send(http.MethodPost, "/account/password", object{"currentPassword": "wrong", "newPassword": newPassword})

	reply.requireProblem(api.ProblemCodeWrongPassword)
}

func TestChangePassword_EndsOnlyOtherLogins(t *testing.T) {
	server := startServer(t)
	phone := server.signUp(api.RoleWearer, "Mia")
	portal := server.newUser(phone.logIn(object{"client": "portal"}))

	phone.send(http.MethodPost, "/account/password", object{"currentPassword": testPassword, "newPassword": newPassword}).requireSuccess()

	phone.requireSignedIn()
	portal.requireSignedOut()
	phone.logIn(object{"password": newPassword}).requireSuccess()
}
