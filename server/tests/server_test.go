// Package tests drives the whole server through its API. Each test has its own PostgreSQL
// database, a fake clock, and miniredis unless REDIS_URL names a real Redis.
package tests

import (
	"context"
	"log/slog"
	"net"
	"net/url"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"kindose/server/dev/fakes"
	"kindose/server/dev/localdb"
	"kindose/server/internal/app"
	"kindose/server/internal/database"
	"kindose/server/internal/push"
)

const (
	testPoolSize = 5
	// Only a failing test waits this long.
	waitTimeout  = time.Minute
	waitInterval = 5 * time.Millisecond
)

// Keeps the connections of parallel tests below PostgreSQL's default limit on any number of processors.
var databaseSemaphore = make(chan struct{}, 4)

// manualClock never ticks, so the test decides when the server sweeps and polls.
type manualClock struct{ *clockwork.FakeClock }

func (manualClock) NewTicker(interval time.Duration) clockwork.Ticker {
	return clockwork.NewFakeClock().NewTicker(interval)
}

// testServer is a deployment: one database and Redis, the fakes, and the current instance.
type testServer struct {
	*instance
	t           *testing.T
	databaseURL string
	db          *gorm.DB
	clock       *clockwork.FakeClock
	gateway     *fakes.FakePushGateway
	mailbox     *fakes.FakeMailbox
	options     app.Options
}

type instance struct {
	app  *app.App
	url  string
	stop func()
}

// createTestDatabase returns the URLs of an empty database and of Redis, and marks the test as parallel.
func createTestDatabase(t *testing.T) (databaseURL, redisURL string) {
	t.Helper()
	t.Parallel()
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })
	databaseURL, drop, err := localdb.CreateTemporary(t.Context(), "kindose_test")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop()) })

	if redisURL = os.Getenv("REDIS_URL"); redisURL == "" {
		redisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	t.Cleanup(func() { require.NoError(t, localdb.DeleteRedisKeys(context.Background(), redisURL, databaseURL)) })
	return databaseURL, redisURL
}

// createDeployment prepares a server whose options a test can change before it calls start.
func createDeployment(t *testing.T) *testServer {
	t.Helper()
	databaseURL, redisURL := createTestDatabase(t)
	db, err := database.Open(t.Context(), databaseURL, testPoolSize)
	require.NoError(t, err)
	clock := clockwork.NewFakeClockAt(time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC))
	server := &testServer{
		t: t, databaseURL: databaseURL, db: db, clock: clock,
		gateway: &fakes.FakePushGateway{TokenStore: push.TokenStore{DB: db}, Clock: clock},
		mailbox: &fakes.FakeMailbox{Clock: clock},
	}
	t.Cleanup(server.closeDatabase)
	server.options = app.Options{
		DB: db, RedisURL: redisURL, Clock: manualClock{clock}, Logger: slog.New(slog.NewTextHandler(t.Output(), nil)),
		Gateway: server.gateway, Mailer: server.mailbox, JWTSecret: []byte("test secret"),
		PublicURL:    &url.URL{Scheme: "https", Host: "kindose.example.com"},
		PasswordCost: bcrypt.MinCost, RateLimitMultiplier: 1,
	}
	return server
}

func startServer(t *testing.T) *testServer {
	t.Helper()
	return createDeployment(t).start()
}

// start runs a new instance and sends later requests to it. Earlier instances keep running.
func (s *testServer) start() *testServer {
	s.t.Helper()
	application, err := app.New(s.t.Context(), s.options)
	require.NoError(s.t, err)
	listener := listenOnLoopback(s.t)
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- application.Serve(ctx, listener) }()
	s.instance = &instance{app: application, url: "http://" + listener.Addr().String(), stop: sync.OnceFunc(func() {
		cancel()
		require.NoError(s.t, <-result)
	})}
	s.t.Cleanup(s.stop)
	return s
}

func (s *testServer) closeDatabase() {
	pool, err := s.db.DB()
	require.NoError(s.t, err)
	require.NoError(s.t, pool.Close())
}

// advanceClock moves the clock in one jump and returns when everything then due has been attempted.
func (s *testServer) advanceClock(duration time.Duration) {
	s.t.Helper()
	s.waitForOutbox()
	s.clock.Advance(duration)
	require.NoError(s.t, s.app.Alerts.RunSweep(s.t.Context()))
	s.waitForOutbox()
}

// advanceClockInSteps lets the server act after each step.
func (s *testServer) advanceClockInSteps(total, step time.Duration) {
	s.t.Helper()
	for range total / step {
		s.advanceClock(step)
	}
}

func (s *testServer) waitForOutbox() {
	s.t.Helper()
	waitUntil(s.t, "no delivery is due", func() bool {
		return s.countRows("alert_deliveries WHERE next_attempt_at <= ?", s.clock.Now()) == 0
	})
}

func (s *testServer) countRows(source string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.db.Raw("SELECT count(*) FROM "+source, arguments...).Scan(&rowCount).Error)
	return rowCount
}

func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	ticker, timeout := time.Tick(waitInterval), time.After(waitTimeout)
	for !isMet() {
		select {
		case <-ticker:
		case <-timeout:
			t.Fatalf("timed out waiting until %s", description)
		}
	}
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
