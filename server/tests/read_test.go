package tests

import (
	"net/http"
	"net/url"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kindose/server/api"
	"kindose/server/internal/ingest"
	"kindose/server/internal/record"
)

// readAllPages returns the ids of every page and the last cursor.
func (u user) readAllPages(query url.Values) (ids []uuid.UUID, pageCount int, cursor string) {
	for hasMore := true; hasMore; pageCount++ {
		page := u.readPage(u, query)
		ids, cursor, hasMore = append(ids, listEnvelopeIDs(u.server.t, page.Records)...), page.NextCursor, page.HasMore
		query.Set("since", cursor)
	}
	return ids, pageCount, cursor
}

func TestListRecords_CursorFindsLateUploadsAndTombstones(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	unchanged, deleted, late := newCarbs(10, server.getTime(0)), newCarbs(20, server.getTime(0)), newReading(100, server.getTime(-30*day))
	wearer.upload(unchanged, deleted)
	cursor := wearer.readPage(wearer, nil).NextCursor

	wearer.upload(unchanged, deleted.revise(object{"deletedAt": server.getTime(0)}), late)

	require.Equal(t, listRecordIDs(deleted, late), listEnvelopeIDs(t, wearer.readPage(wearer, url.Values{"since": {cursor}}).Records))
}

func TestListRecords_CursorMissesNothingDuringConcurrentUploads(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	const uploadCount = 40
	var uploads sync.WaitGroup
	for range uploadCount {
		uploads.Go(func() { wearer.upload(newCarbs(10, server.getTime(0)), newReading(100, server.getTime(0))) })
	}

	var ids []uuid.UUID
	query := url.Values{}
	waitUntil(t, "the reader has every record", func() bool {
		newIDs, _, _ := wearer.readAllPages(query)
		ids = append(ids, newIDs...)
		return len(ids) >= 2*uploadCount
	})
	uploads.Wait()

	require.Len(t, ids, 2*uploadCount)
}

func TestListRecords_PagesHoldEachRecordOnce(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	// Equal times, so a page ends between rows that only their revision tells apart.
	var records []testRecord
	for range record.PeriodPageSize + 1 {
		records = append(records, newCarbs(10, server.getTime(0)))
	}
	records = append(records, newReading(100, server.getTime(-time.Hour)))
	for batch := range slices.Chunk(records, ingest.MaxBatchSize) {
		wearer.upload(batch...)
	}

	changeIDs, changePageCount, _ := wearer.readAllPages(url.Values{})
	periodIDs, periodPageCount, cursor := wearer.readAllPages(server.newPeriod(-day, day))

	require.Equal(t, listRecordIDs(records...), changeIDs)
	require.Equal(t, listRecordIDs(records...), periodIDs)
	require.Equal(t, []int{4, 2}, []int{changePageCount, periodPageCount})
	require.Empty(t, wearer.readPage(wearer, url.Values{"since": {cursor}}).Records)
}

func TestListRecords_PeriodIncludesStartAndExcludesEnd(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	included := []testRecord{newSettings(70), newProgram(), newCarbs(10, server.getTime(-day))}
	wearer.upload(append(included, newCarbs(10, server.getTime(-day-time.Millisecond)), newCarbs(10, server.getTime(0)))...)

	page := wearer.readPage(wearer, server.newPeriod(-day, 0))

	require.ElementsMatch(t, listRecordIDs(included...), listEnvelopeIDs(t, page.Records))
}

func TestListRecords_PeriodIncludesBasalEventsInForceAtItsStart(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	oldPatch, patch := newPatch(server.getTime(-10*day)), newPatch(server.getTime(-3*day))
	inForce := []testRecord{newBasalEvent(patch, server.getTime(-3*day)), newBasalEvent(patch, server.getTime(-2*day))}
	wearer.upload(append(inForce, newBasalEvent(oldPatch, server.getTime(-10*day)))...)

	page := wearer.readPage(wearer, server.newPeriod(-day, 0))

	require.Equal(t, listRecordIDs(inForce...), listEnvelopeIDs(t, page.Records))
}

func TestListRecords_RefusesMalformedQueries(t *testing.T) {
	server := startServer(t)
	wearer := server.signUp(api.RoleWearer, "Mia")
	for _, query := range []string{"since=!", "startTime=today", "startTime=2027-03-01T00:00:00Z", server.newPeriod(0, -day).Encode()} {
		wearer.send(http.MethodGet, "/wearers/"+wearer.ID.String()+"/records?"+query, nil).requireProblem(api.ProblemCodeInvalidRequest)
	}
}

func TestListWearers_HoldsCurrentPatchRecentRecordsAndNewestOfAnyAge(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	// The removed patch was paired while the phone's clock was ahead.
	removedPatch, patch := newPatch(server.getTime(30*day)).withFields(object{"state": "removed"}), newPatch(server.getTime(-2*day))
	expected := []testRecord{
		newSettings(70), patch, newBasalEvent(patch, server.getTime(-2*day)), newBolus(server.getTime(-9 * day)),
		newReading(100, server.getTime(-11*time.Hour)), newReading(110, server.getTime(0)), newCarbs(10, server.getTime(-day)),
	}
	wearer.upload(removedPatch)
	wearer.upload(append(expected,
		newBasalEvent(removedPatch, server.getTime(-5*day)), newBolus(server.getTime(-10*day)),
		newReading(90, server.getTime(-13*time.Hour)), newCarbs(10, server.getTime(-2*day)))...)

	status := guardian.listWearers()[0]

	require.Equal(t, "Mia", status.DisplayName)
	require.ElementsMatch(t, listRecordIDs(expected...), listEnvelopeIDs(t, status.Records))
}
