package tests

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/dev/fakes"
)

// countCodesConcurrently sends requestCount requests at once and counts their problem codes, "" for success.
func countCodesConcurrently(requestCount int, send func(index int) response) map[api.ProblemCode]int {
	replies := make([]response, requestCount)
	var group sync.WaitGroup
	for index := range replies {
		group.Go(func() { replies[index] = send(index) })
	}
	group.Wait()
	counts := map[api.ProblemCode]int{}
	for _, reply := range replies {
		counts[reply.getProblemCode()]++
	}
	return counts
}

func startWithInvite(t *testing.T) (wearer, guardian user, sharePath, code string) {
	t.Helper()
	server := startServer(t)
	wearer, guardian = server.signUp(api.RoleWearer, "Mia"), server.signUp(api.RoleGuardian, "Dana")
	sharePath, code = wearer.invite(guardian)
	return wearer, guardian, sharePath, code
}

func TestCreateShare_MailsLinksWithTheCode(t *testing.T) {
	wearer, guardian, _, code := startWithInvite(t)

	text := wearer.server.mailbox.ListMails(guardian.Email)[0].Text

	query := fmt.Sprintf("invites?shareId=%s&inviteCode=%s", guardian.listShares()[0].ID, code)
	require.Contains(t, text, "https://kindose.example.com/links/"+query)
	require.Contains(t, text, "kindose://"+query)
}

func TestCreateShare_PendingGuardianSeesNoWearer(t *testing.T) {
	_, guardian, _, _ := startWithInvite(t)

	require.Equal(t, api.ShareStatePending, guardian.listShares()[0].State)
	require.Empty(t, guardian.listWearers())
}

func TestCreateShare_RefusesSelfRepeatAndMalformedEmail(t *testing.T) {
	wearer, _, _, _ := startWithInvite(t)

	wearer.sendInvite("MIA@example.com").requireProblem(api.ProblemCodeSelfInvite)
	wearer.sendInvite(" Dana@example.com").requireProblem(api.ProblemCodeAlreadyInvited)
	wearer.sendInvite("dana").requireProblem(api.ProblemCodeInvalidEmail)
}

func TestCreateShare_FailedMailLeavesNoInvite(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	server.mailbox.IsFailing.Store(true)

	wearer.sendInvite("dana@example.com").requireProblem(api.ProblemCodeMailFailed)

	require.Empty(t, wearer.listShares())
}

func TestCreateShare_ConcurrentInvitesStopAtFive(t *testing.T) {
	wearer := startServer(t).signUp(api.RoleWearer, "Mia")

	counts := countCodesConcurrently(12, func(index int) response { return wearer.sendInvite(fmt.Sprintf("guardian%d@example.com", index)) })

	require.Equal(t, map[api.ProblemCode]int{"": 5, api.ProblemCodeGuardianLimit: 7}, counts)
}

func TestAcceptShare_ConcurrentAcceptsStopAtFive(t *testing.T) {
	server := startServer(t)
	guardian := server.signUp(api.RoleGuardian, "Dana")
	var sharePaths, codes [12]string
	for index := range sharePaths {
		sharePaths[index], codes[index] = server.signUp(api.RoleWearer, fmt.Sprint("Wearer", index)).invite(guardian)
	}

	counts := countCodesConcurrently(12, func(index int) response { return guardian.accept(sharePaths[index], codes[index]) })

	require.Equal(t, map[api.ProblemCode]int{"": 5, api.ProblemCodeWearerLimit: 7}, counts)
	require.Len(t, guardian.listWearers(), 5)
}

func TestAcceptShare_ConcurrentWrongCodesStopAtFive(t *testing.T) {
	_, guardian, sharePath, code := startWithInvite(t)

	counts := countCodesConcurrently(12, func(int) response { return guardian.accept(sharePath, "00000000") })

	require.Equal(t, map[api.ProblemCode]int{api.ProblemCodeInvalidCode: 5, api.ProblemCodeCodeExpired: 7}, counts)
	guardian.accept(sharePath, code).requireProblem(api.ProblemCodeCodeExpired)
}

func TestAcceptShare_CodeExpiresAfterSevenDays(t *testing.T) {
	_, guardian, sharePath, code := startWithInvite(t)

	guardian.server.advanceClock(7 * day)

	guardian.accept(sharePath, code).requireProblem(api.ProblemCodeCodeExpired)
}

func TestAcceptShare_RevokedInviteIsRefused(t *testing.T) {
	wearer, guardian, sharePath, code := startWithInvite(t)

	wearer.revokeFirstShare()

	guardian.accept(sharePath, code).requireProblem(api.ProblemCodeShareNotPending)
	require.Empty(t, guardian.listShares())
}

func TestResendInvite_ReplacesTheCodeAndItsExpiry(t *testing.T) {
	wearer, guardian, sharePath, firstCode := startWithInvite(t)
	wearer.server.advanceClock(8 * day)

	wearer.send(http.MethodPost, sharePath+"/resend", nil).requireSuccess()

	guardian.accept(sharePath, firstCode).requireProblem(api.ProblemCodeInvalidCode)
	guardian.accept(sharePath, wearer.server.mailbox.FindLatestCode(guardian.Email)).requireSuccess()
}

func TestResendInvite_FailedMailKeepsTheEarlierCode(t *testing.T) {
	wearer, guardian, sharePath, code := startWithInvite(t)
	wearer.server.mailbox.IsFailing.Store(true)

	wearer.send(http.MethodPost, sharePath+"/resend", nil).requireProblem(api.ProblemCodeMailFailed)

	guardian.accept(sharePath, code).requireSuccess()
}

func TestDeclineShare_ShowsToWearerForSevenDays(t *testing.T) {
	wearer, guardian, sharePath, _ := startWithInvite(t)

	guardian.send(http.MethodPost, sharePath+"/decline", nil).requireSuccess()

	require.Empty(t, guardian.listShares())
	require.Equal(t, api.ShareStateDeclined, wearer.listShares()[0].State)
	wearer.server.advanceClock(7 * day)
	require.Empty(t, wearer.listShares())
}

func TestListShares_NewInviteHidesTheEndedShare(t *testing.T) {
	wearer, guardian := startServer(t).signUpFamily()
	guardian.revokeFirstShare()

	wearer.invite(guardian)

	require.Len(t, wearer.listShares(), 1)
}

func TestRevokeShare_DeniesNextReadAndTellsGuardian(t *testing.T) {
	wearer, guardian := startServer(t).signUpFamily()
	socket := guardian.openSocket()

	wearer.revokeFirstShare()

	guardian.send(http.MethodGet, "/wearers/"+wearer.ID.String()+"/records", nil).requireProblem(api.ProblemCodeForbidden)
	require.Empty(t, guardian.listWearers())
	require.Equal(t, &wearer.ID, socket.waitForEvent(api.InvalidationEventTypeShareRevoked).WearerID)
	require.Equal(t, "Mia stopped sharing with you", guardian.listPushes()[0].Title)
}

func TestRevokeShare_ByGuardianTellsWearer(t *testing.T) {
	wearer, guardian := startServer(t).signUpFamily()

	guardian.revokeFirstShare()

	require.Equal(t, "Dana is no longer your guardian", wearer.listPushes()[0].Title)
	require.Empty(t, guardian.listPushes())
}

func TestRevokeShare_CancelsPendingAlerts(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	server.gateway.SetBehavior(fakes.PushBehavior{IsFailing: true})
	wearer.upload(newLowAlarm("65", server.getTime(0)))
	server.waitForOutbox()

	wearer.revokeFirstShare()
	server.gateway.SetBehavior(fakes.PushBehavior{})
	server.advanceClock(time.Minute)

	require.Equal(t, []api.PushDataKind{api.PushDataKindShareEnded}, guardian.listPushKinds())
	require.Empty(t, guardian.listAlertMails())
}

func TestRevokeShare_EachAttemptChecksTheShare(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	wearer.upload(newLowAlarm("65", server.getTime(0)))
	server.waitForOutbox()

	// The state after an upload and a revoke that committed at the same time.
	require.NoError(t, server.db.Exec("UPDATE shares SET state = 'revoked'").Error)
	server.advanceClock(5 * time.Minute)

	require.Len(t, guardian.listPushes(), 1)
}
