package tests

import (
	"bytes"
	"context"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// lockTable blocks every query of a table until unlock is called.
func (s *testServer) lockTable(tableName string) (unlock func()) {
	s.t.Helper()
	tx := s.db.Begin()
	require.NoError(s.t, tx.Exec("LOCK TABLE "+tableName).Error)
	unlock = sync.OnceFunc(func() { require.NoError(s.t, tx.Rollback().Error) })
	s.t.Cleanup(unlock)
	return unlock
}

func (s *testServer) waitForBlockedQueries(count int) {
	s.t.Helper()
	waitUntil(s.t, "queries are blocked", func() bool {
		return s.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") >= count
	})
}

// serveRequest calls the router directly, so ctx is the request's context, and returns the status.
func (u user) serveRequest(ctx context.Context, method, path string, body []byte) int {
	request := httptest.NewRequestWithContext(ctx, method, path, bytes.NewReader(body))
	request.Header = http.Header{"Authorization": {"Bearer " + u.token}, "Content-Type": {"application/json"}}
	recorder := httptest.NewRecorder()
	u.server.app.Router.ServeHTTP(recorder, request)
	return recorder.Code
}

func TestContention_BlockedReadsDoNotDelayAnAlert(t *testing.T) {
	const readCount = 2 * testPoolSize
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	unlock := server.lockTable("exercise_entries")
	statuses := make(chan int, readCount)
	for range readCount {
		go func() { statuses <- guardian.serveRequest(t.Context(), http.MethodGet, "/wearers", nil) }()
	}
	server.waitForBlockedQueries(testPoolSize / 2)

	wearer.upload(newLowAlarm("65", server.getTime(0)))

	require.Len(t, guardian.listPushes(), 1)
	require.Empty(t, statuses)
	unlock()
	for range readCount {
		require.Equal(t, http.StatusOK, <-statuses)
	}
}

func TestContention_UploadCompletesAfterItsClientDisconnects(t *testing.T) {
	server := startServer(t)
	wearer, guardian := server.signUpFamily()
	unlock := server.lockTable("alarms")
	body := encodeJSON(t, object{"records": []testRecord{newLowAlarm("65", server.getTime(0))}})
	ctx, disconnect := context.WithCancel(t.Context())
	status := make(chan int, 1)
	go func() { status <- wearer.serveRequest(ctx, http.MethodPost, "/sync", body) }()
	server.waitForBlockedQueries(1)

	disconnect()
	unlock()

	require.Equal(t, http.StatusOK, <-status)
	require.Len(t, guardian.listPushes(), 1)
}
