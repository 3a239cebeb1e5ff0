package tests

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
)

// The callers, in the order of accessRow.expected. Those who may end the share or the account come last.
var callerNames = [...]string{"anonymous", "stranger", "otherWearer", "declined", "revoked", "pending", "portal", "active", "owner"}

type accessRow struct {
	body     any
	expected [len(callerNames)]int
}

func repeatStatus(status int) (statuses [len(callerNames)]int) {
	for index := range statuses {
		statuses[index] = status
	}
	return statuses
}

// accessTable has a row per operation. {id} names the owner, the owner's alarm, or a share of the
// owner: the active one for revokeShare and the pending one otherwise. `portal` is the owner's
// portal login. Public routes get an invalid body, to show that a token changes nothing.
var accessTable = map[string]accessRow{
	"getHealth":            {nil, repeatStatus(204)},
	"getReadiness":         {nil, repeatStatus(204)},
	"signUp":               {object{}, repeatStatus(400)},
	"logIn":                {object{}, repeatStatus(400)},
	"requestPasswordReset": {object{}, repeatStatus(400)},
	"confirmPasswordReset": {object{}, repeatStatus(400)},
	"openEventSocket":      {nil, repeatStatus(400)},

	"refreshToken":           {nil, [...]int{401, 200, 200, 200, 200, 200, 200, 200, 200}},
	"logOut":                 {nil, [...]int{401, 204, 204, 204, 204, 204, 204, 204, 204}},
	"getAccount":             {nil, [...]int{401, 200, 200, 200, 200, 200, 200, 200, 200}},
	"deleteAccount":          {nil, [...]int{401, 204, 204, 204, 204, 204, 403, 204, 204}},
	"getGuardianPreferences": {nil, [...]int{401, 200, 403, 200, 200, 200, 403, 200, 403}},
	"removePushToken":        {nil, [...]int{401, 204, 204, 204, 204, 204, 403, 204, 204}},
	"listWearers":            {nil, [...]int{401, 200, 200, 200, 200, 200, 200, 200, 200}},
	"listRecords":            {nil, [...]int{401, 403, 403, 403, 403, 403, 200, 200, 200}},
	"listAlerts":             {nil, [...]int{401, 403, 403, 403, 403, 403, 200, 200, 200}},
	"acknowledgeAlarm":       {nil, [...]int{401, 403, 404, 403, 403, 403, 403, 204, 204}},
	"withdrawAlarmResponse":  {nil, [...]int{401, 403, 403, 403, 403, 403, 403, 204, 403}},
	"markAlertSeen":          {nil, [...]int{401, 403, 403, 403, 403, 403, 403, 204, 403}},
	"listShares":             {nil, [...]int{401, 200, 200, 200, 200, 200, 200, 200, 200}},
	"declineShare":           {nil, [...]int{401, 404, 403, 404, 404, 200, 403, 404, 403}},
	"revokeShare":            {nil, [...]int{401, 404, 404, 404, 404, 404, 403, 200, 200}},
	"resendInvite":           {nil, [...]int{401, 403, 404, 403, 403, 403, 403, 403, 200}},

	"syncRecords":   {object{"records": []any{}}, [...]int{401, 403, 200, 403, 403, 403, 403, 403, 200}},
	"sendTestAlert": {object{"delaySec": 0}, [...]int{401, 204, 204, 204, 204, 204, 403, 204, 204}},
	"createShare":   {object{"inviteEmail": "new@example.com"}, [...]int{401, 403, 200, 403, 403, 403, 403, 403, 200}},
	"acceptShare":   {object{"inviteCode": "{code}"}, [...]int{401, 404, 403, 404, 404, 200, 403, 404, 403}},
	"changePassword": {
		object{"currentPassword": testPassword, "newPassword": testPassword},
		[...]int{401, 204, 204, 204, 204, 204, 403, 204, 204},
	},
	"putGuardianPreferences": {
		object{"unit": "mmol", "noDataIntervalMin": 15},
		[...]int{401, 200, 403, 200, 200, 200, 403, 200, 403},
	},
	"registerPushToken": {
		object{"deviceInstallId": "install", "token": "token", "platform": "ios"},
		[...]int{401, 204, 204, 204, 204, 204, 403, 204, 204},
	},
}

func TestAccess_EveryRouteAndCaller(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				row, hasRow := accessTable[operation.OperationID]
				require.True(t, hasRow, "accessTable has no row for %s %s", method, path)
				checkRouteAccess(t, method, path, row)
			})
		}
	}
}

func checkRouteAccess(t *testing.T, method, path string, row accessRow) {
	t.Helper()
	server := startServer(t)
	owner := server.signUp(api.RoleWearer, "Owner")
	callers := map[string]user{
		"anonymous": {server: server}, "owner": owner, "portal": server.newUser(owner.logIn(object{"client": "portal"})),
		"otherWearer": server.signUp(api.RoleWearer, "Other"), "stranger": server.signUp(api.RoleGuardian, "Stranger"),
		"declined": server.signUp(api.RoleGuardian, "Declined"), "pending": server.signUp(api.RoleGuardian, "Pending"),
		"revoked": owner.addGuardian("Revoked"), "active": owner.addGuardian("Active"),
	}
	alarm := newLowAlarm("65", server.getTime(0))
	owner.upload(alarm)
	server.waitForOutbox()
	owner.send(http.MethodPost, "/shares/"+callers["revoked"].listShares()[0].ID.String()+"/revoke", nil).requireSuccess()
	declinedPath, _ := owner.invite(callers["declined"])
	callers["declined"].send(http.MethodPost, declinedPath+"/decline", nil).requireSuccess()
	pendingPath, code := owner.invite(callers["pending"])

	path = strings.NewReplacer(
		"/shares/{id}/revoke", "/shares/"+callers["active"].listShares()[0].ID.String()+"/revoke",
		"/shares/{id}", pendingPath,
		"/wearers/{id}", "/wearers/"+owner.ID.String(),
		"{id}", alarm.getID().String(),
	).Replace(path)
	body := strings.ReplaceAll(string(encodeJSON(t, row.body)), "{code}", code)
	for index, name := range callerNames {
		reply := callers[name].send(method, path, strings.NewReader(body))
		require.Equal(t, row.expected[index], reply.status, "%s: %s", name, reply.body)
		if name != "owner" && name != "portal" && name != "active" {
			require.NotContains(t, string(reply.body), "low_glucose", "%s got the owner's alarm", name)
		}
	}
}

func TestAccess_FailedShareLookupIsNotForbidden(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	require.NoError(t, server.db.Exec("DROP VIEW active_shares").Error)

	guardian.send(http.MethodGet, "/wearers/"+wearer.ID.String()+"/records", nil).requireProblem(api.ProblemCodeInternal)
}

func TestAccess_DatabaseOutageIsNotUnauthorized(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	server.closeDatabase()

	wearer.send(http.MethodGet, "/account", nil).requireProblem(api.ProblemCodeInternal)
	server.send(http.MethodGet, "/ready", nil).requireProblem(api.ProblemCodeUnavailable)
	server.send(http.MethodGet, "/health", nil).requireSuccess()
}
