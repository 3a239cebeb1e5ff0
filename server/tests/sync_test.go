package tests

import (
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
)

func (u user) readOnlyPayload() object {
	u.server.t.Helper()
	records := u.readPage(u, nil).Records
	require.Len(u.server.t, records, 1)
	return decodeJSON[object](u.server.t, records[0].Payload)
}

func TestSync_EveryTableReadsBackInItsContractShape(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	records := newRecordOfEachTable(server.getTime(0))
	contract, err := api.LoadContract()
	require.NoError(t, err)

	wearer.upload(records...)

	page := guardian.readPage(wearer, nil)
	require.Equal(t, listRecordIDs(records...), listEnvelopeIDs(t, page.Records))
	payloadByTable := object{}
	for _, envelope := range page.Records {
		payloadByTable[envelope.Table] = decodeJSON[object](t, envelope.Payload)
	}
	require.NoError(t, contract.Components.Schemas["RecordPayloads"].Value.VisitJSON(payloadByTable))
}

func TestSync_NormalizesTimesAndIDsAndDropsUnknownFields(t *testing.T) {
	server := startServer(t)
	wearer, other := server.signUp(api.RoleWearer, "Mia"), server.signUp(api.RoleWearer, "Theo")
	carbs := newCarbs(40, server.getTime(0))

	wearer.upload(carbs.withFields(object{
		"id": strings.ToUpper(carbs.getID().String()), "at": "2027-03-01T13:00:00+01:00", "accountId": other.ID, "deletedAt": nil,
	}))

	require.Equal(t, object{"id": carbs.getID().String(), "version": 1.0, "grams": 40.0, "at": "2027-03-01T12:00:00.000Z"}, wearer.readOnlyPayload())
	require.Empty(t, other.readPage(other, nil).Records)
}

func TestSync_SameIDUnderAnotherWearerIsAnotherRecord(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	carbs := newCarbs(40, server.getTime(0))
	wearer.upload(carbs)

	server.signUp(api.RoleWearer, "Theo").upload(carbs.revise(object{"grams": 99}))

	require.EqualValues(t, 40, wearer.readOnlyPayload()["grams"])
}

func TestSync_S1_DeleteAndAddUploadedTwiceTotalsOnce(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	original, replacement := newCarbs(17, server.getTime(0)), newCarbs(17, server.getTime(0))
	batch := []testRecord{original, original.revise(object{"deletedAt": server.getTime(0)}), replacement}

	wearer.upload(batch...)
	wearer.upload(batch...)

	require.Equal(t, listRecordIDs(replacement), listEnvelopeIDs(t, guardian.readPage(wearer, server.newPeriod(-day, day)).Records))
	require.Equal(t, listRecordIDs(replacement), listEnvelopeIDs(t, guardian.listWearers()[0].Records))
}

func TestSync_S2_InvalidRecordFailsAloneAndLaterAlarmIsPushed(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	batch := newRecordOfEachTable(server.getTime(0))
	batch[2] = newReading(900, server.getTime(0))

	results := wearer.sendBatch(batch...)

	require.Equal(t, api.SyncResultStatusRejected, results[2].Status)
	require.Equal(t, batch[2].getID().String(), results[2].ID)
	require.Len(t, guardian.readPage(wearer, nil).Records, 9)
	require.Len(t, guardian.listPushes(), 1)
}

func TestSync_RejectionNamesTheField(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	now := server.getTime(0)
	carbs, bolus, program := newCarbs(10, now), newBolus(now), newProgram()
	for _, row := range []struct {
		record   testRecord
		expected string
	}{
		{newRecord("accounts", nil), `table "accounts" is unknown`},
		{carbs.withFields(object{"id": "7"}), "id must be a UUID"},
		{carbs.withFields(object{"version": 1 << 40}), "version:"},
		{carbs.withFields(object{"grams": 7.5}), "grams:"},
		{carbs.withFields(object{"grams": "7"}), "grams:"},
		{carbs.withFields(object{"grams": nil}), "grams is required"},
		{carbs.withFields(object{"at": "yesterday"}), "at must be an RFC 3339 time"},
		{carbs.withFields(object{"at": "9999-12-31T23:59:59-12:00"}), "at must be an RFC 3339 time"},
		{carbs.withFields(object{"at": 5}), "at:"},
		{bolus.withFields(object{"deliveredU": 7}), "deliveredU 7 exceeds requestedU 2"},
		{bolus.withFields(object{"requestedU": 26}), "requestedU 26 exceeds the patch maximum 25"},
		{bolus.withFields(object{"deletedAt": now}), "deletedAt is allowed only"},
		{newReading(100, now).withFields(object{"deletedAt": now}), "deletedAt is allowed only"},
		{program.withFields(object{"deletedAt": now}), "deletedAt is allowed only"},
		{program.withFields(object{"name": "a\x00b"}), "name must not contain U+0000"},
		{program.withFields(object{"segments": []any{nil}}), "segments"},
		{program.withFields(object{"segments": []object{{"startHour": 0, "rateUh": 6}}}), "segments.0.rateUh:"},
		{program.withFields(object{"segments": []object{{"startHour": 3, "rateUh": 1}}}), "segments[0].startHour must be 0"},
		{testRecord{Table: "carb_entries"}, "id is required"},
	} {
		results := wearer.sendBatch(row.record, newCarbs(10, now))

		require.Equal(t, api.SyncResultStatusRejected, results[0].Status, row.expected)
		require.Contains(t, *results[0].Error, row.expected)
		require.Equal(t, api.SyncResultStatusAccepted, results[1].Status)
	}
}

func TestSync_WrongPhoneClockIsNoReasonToReject(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	epoch := api.Timestamp(time.Unix(0, 0))

	wearer.upload(newBolus(epoch), newBolus(server.getTime(3650*day)), newLowAlarm("60", epoch))

	require.Len(t, wearer.readPage(wearer, nil).Records, 3)
}

func TestSync_LowerVersionChangesNothing(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	carbs := newCarbs(10, server.getTime(0))
	wearer.upload(carbs.revise(object{"grams": 20}))

	result := wearer.sendBatch(carbs)[0]

	require.Equal(t, api.SyncResult{ID: carbs.getID().String(), Status: api.SyncResultStatusAccepted, StoredVersion: new(2)}, result)
	require.EqualValues(t, 20, wearer.readOnlyPayload()["grams"])
}

func TestSync_SameVersionWithOtherContentIsAConflict(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	carbs := newCarbs(10, server.getTime(0))
	wearer.upload(carbs)

	result := wearer.sendBatch(carbs.withFields(object{"grams": 20}))[0]

	require.Equal(t, api.SyncResultStatusRejected, result.Status)
	require.Equal(t, new(1), result.StoredVersion)
	require.EqualValues(t, 10, wearer.readOnlyPayload()["grams"])
}

func TestSync_HigherVersionUndoesDeletion(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	deleted := newCarbs(10, server.getTime(0)).withFields(object{"deletedAt": server.getTime(0)})
	wearer.upload(deleted)

	wearer.upload(deleted.revise(object{"deletedAt": nil}))

	require.Len(t, wearer.readPage(wearer, server.newPeriod(-day, day)).Records, 1)
}

func TestSync_AckAtIsSetOnce(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	alarm := newLowAlarm("65", server.getTime(0))
	wearer.upload(alarm)
	wearer.acknowledge(alarm)
	server.advanceClock(time.Minute)

	wearer.acknowledge(alarm)
	wearer.upload(alarm, alarm.revise(object{"ackAt": server.getTime(0)}), alarm.withFields(object{"version": 3}))

	payload := wearer.readOnlyPayload()
	require.Equal(t, "2027-03-01T12:00:00.000Z", payload["ackAt"])
	require.EqualValues(t, 3, payload["version"])
}

func TestSync_RefusesOversizedAndMalformedRequests(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	oversized := `{"records":[],"padding":"` + strings.Repeat("x", 1<<20) + `"}`
	for _, row := range []struct {
		body     any
		expected api.ProblemCode
	}{
		{object{"records": slices.Repeat([]testRecord{newCarbs(10, server.getTime(0))}, 501)}, api.ProblemCodeRequestTooLarge},
		{strings.NewReader(oversized), api.ProblemCodeRequestTooLarge},
		// Without a Content-Length.
		{io.MultiReader(strings.NewReader(oversized)), api.ProblemCodeRequestTooLarge},
		{strings.NewReader(`{"records":[`), api.ProblemCodeInvalidRequest},
		{object{}, api.ProblemCodeInvalidRequest},
	} {
		wearer.send(http.MethodPost, "/sync", row.body).requireProblem(row.expected)
	}
	require.Empty(t, wearer.readPage(wearer, nil).Records)
}

func TestSync_EmptyBatchMovesLastSyncAt(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	require.Nil(t, guardian.listWearers()[0].LastSyncAt)

	wearer.upload()

	require.Equal(t, new(server.getTime(0)), guardian.listWearers()[0].LastSyncAt)
}
