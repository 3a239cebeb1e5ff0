package tests

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/dev/fakes"
)

const testPassword = "correct horse battery"

// user is an account with one login.
type user struct {
	api.Account
	server *testServer
	token  string
}

func (s *testServer) send(method, path string, body any) response {
	s.t.Helper()
	return sendRequest(s.t, method, s.url+path, nil, body)
}

func (s *testServer) newUser(reply response) user {
	s.t.Helper()
	login := decodeBody[api.Login](reply)
	return user{Account: login.Account, server: s, token: login.Token}
}

func newSignUp(role api.Role, name string) object {
	return object{"email": strings.ToLower(name) + "@example.com", "password": testPassword, "role": role, "displayName": name}
}

func (s *testServer) signUp(role api.Role, name string) user {
	s.t.Helper()
	return s.newUser(s.send(http.MethodPost, "/auth/signup", newSignUp(role, name)))
}

// signUpFamily returns the wearer Mia and her guardian Dana.
func (s *testServer) signUpFamily() (wearer, guardian user) {
	s.t.Helper()
	wearer = s.signUp(api.RoleWearer, "Mia")
	return wearer, wearer.addGuardian("Dana")
}

func (u user) send(method, path string, body any) response {
	u.server.t.Helper()
	return sendRequest(u.server.t, method, u.server.url+path, http.Header{"Authorization": {"Bearer " + u.token}}, body)
}

func (u user) logIn(fields object) response {
	u.server.t.Helper()
	return u.server.send(http.MethodPost, "/auth/login", mergeFields(object{"email": u.Email, "password": testPassword}, fields))
}

func (u user) sendInvite(email string) response {
	u.server.t.Helper()
	return u.send(http.MethodPost, "/shares", object{"inviteEmail": email})
}

// invite returns the share's path and the mailed code.
func (u user) invite(guardian user) (sharePath, code string) {
	u.server.t.Helper()
	share := decodeBody[api.Share](u.sendInvite(guardian.Email))
	return "/shares/" + share.ID.String(), u.server.mailbox.FindLatestCode(guardian.Email)
}

func (u user) accept(sharePath, code string) response {
	u.server.t.Helper()
	return u.send(http.MethodPost, sharePath+"/accept", object{"inviteCode": code})
}

func (u user) addGuardian(name string) user {
	u.server.t.Helper()
	guardian := u.server.signUp(api.RoleGuardian, name)
	guardian.accept(u.invite(guardian)).requireSuccess()
	return guardian
}

func (u user) listShares() []api.Share {
	u.server.t.Helper()
	return decodeBody[api.ListShares200JSONResponse](u.send(http.MethodGet, "/shares", nil)).Shares
}

func (u user) revokeFirstShare() {
	u.server.t.Helper()
	u.send(http.MethodPost, "/shares/"+u.listShares()[0].ID.String()+"/revoke", nil).requireSuccess()
}

func (u user) registerPushToken(token, platform string) {
	u.server.t.Helper()
	u.send(http.MethodPost, "/push-tokens", object{"deviceInstallId": "install-" + platform, "token": token, "platform": platform}).requireSuccess()
}

func (u user) putPreferences(unit api.GlucoseUnit, noDataIntervalMin int) {
	u.server.t.Helper()
	u.send(http.MethodPut, "/account/preferences", object{"unit": unit, "noDataIntervalMin": noDataIntervalMin}).requireSuccess()
}

func (u user) sendBatch(records ...testRecord) []api.SyncResult {
	u.server.t.Helper()
	return u.sendBatchAt(api.Timestamp(u.server.clock.Now()), records...)
}

func (u user) sendBatchAt(phoneNow api.Timestamp, records ...testRecord) []api.SyncResult {
	u.server.t.Helper()
	body := object{"sentAt": phoneNow, "records": append([]testRecord{}, records...)}
	return decodeBody[api.SyncRecords200JSONResponse](u.send(http.MethodPost, "/sync", body)).Results
}

// upload fails the test unless every record is accepted.
func (u user) upload(records ...testRecord) {
	u.server.t.Helper()
	for _, result := range u.sendBatch(records...) {
		require.Empty(u.server.t, result.Error, "%s", encodeJSON(u.server.t, result))
	}
}

func (u user) readPage(wearer user, query url.Values) api.RecordPage {
	u.server.t.Helper()
	return decodeBody[api.RecordPage](u.send(http.MethodGet, "/wearers/"+wearer.ID.String()+"/records?"+query.Encode(), nil))
}

func (u user) listWearers() []api.WearerStatus {
	u.server.t.Helper()
	return decodeBody[api.ListWearers200JSONResponse](u.send(http.MethodGet, "/wearers", nil)).Wearers
}

func (u user) listAlerts(wearer user) []api.Alert {
	u.server.t.Helper()
	return decodeBody[api.ListAlerts200JSONResponse](u.send(http.MethodGet, "/wearers/"+wearer.ID.String()+"/alerts", nil)).Alerts
}

func (u user) acknowledge(alarm testRecord) {
	u.server.t.Helper()
	u.send(http.MethodPost, "/alarms/"+alarm.getID().String()+"/ack", nil).requireSuccess()
}

func (u user) markSeen(alertID uuid.UUID) {
	u.server.t.Helper()
	u.send(http.MethodPost, "/alerts/"+alertID.String()+"/seen", nil).requireSuccess()
}

// listPushes first lets the outbox send what is due.
func (u user) listPushes() []fakes.Push {
	u.server.t.Helper()
	u.server.waitForOutbox()
	return u.server.gateway.ListPushes(u.ID)
}

func (u user) listPushKinds() []api.PushDataKind {
	u.server.t.Helper()
	var kinds []api.PushDataKind
	for _, sent := range u.listPushes() {
		kinds = append(kinds, sent.Data.Kind)
	}
	return kinds
}

func (u user) listAlertMails() (mails []fakes.Mail) {
	u.server.waitForOutbox()
	for _, sent := range u.server.mailbox.ListMails(u.Email) {
		if strings.HasPrefix(sent.Subject, "Kindose: ") {
			mails = append(mails, sent)
		}
	}
	return mails
}

func (u user) openSocket() eventSocket {
	u.server.t.Helper()
	socket := dialSocket(u.server.t, u.server.url, u.token)
	socket.waitForEvent(api.InvalidationEventTypeReady)
	return socket
}
