// Command dev runs the server for development and end-to-end tests, with a fake push gateway, a
// fake mailbox and demo accounts. It needs only PostgreSQL.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"kindose/server/dev/fakes"
	"kindose/server/dev/localdb"
	"kindose/server/internal/app"
	"kindose/server/internal/database"
	"kindose/server/internal/push"
)

const (
	// Fixed, so that logins survive a restart.
	jwtSecret = "kindose-development-secret"
	poolSize  = 10
	// End-to-end tests send every request from one address.
	rateLimitMultiplier = 1000
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if err := localdb.CreateIfMissing(ctx, localdb.GetURL()); err != nil {
		return err
	}
	db, err := database.Open(ctx, localdb.GetURL(), poolSize)
	if err != nil {
		return err
	}
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		redisURL = "redis://" + redisServer.Addr()
	}

	port := cmp.Or(os.Getenv("PORT"), "8080")
	publicURL := &url.URL{Scheme: "http", Host: "localhost:" + port}
	clock := clockwork.NewRealClock()
	gateway := &fakes.FakePushGateway{TokenStore: push.TokenStore{DB: db}, Clock: clock}
	mailbox := &fakes.FakeMailbox{Clock: clock}
	instance, err := app.New(ctx, app.Options{
		DB: db, RedisURL: redisURL, Clock: clock, Logger: slog.Default(), Gateway: gateway, Mailer: mailbox,
		JWTSecret: []byte(jwtSecret), PublicURL: publicURL, PortalDirectory: os.Getenv("PORTAL_DIRECTORY"),
		PasswordCost: bcrypt.MinCost, RateLimitMultiplier: rateLimitMultiplier,
	})
	if err != nil {
		return err
	}
	registerDevRoutes(instance.Router, gateway, mailbox)
	if err := seedDemoAccounts(ctx, instance, mailbox); err != nil {
		return fmt.Errorf("seed demo accounts: %w", err)
	}

	// Every interface, so that a phone on the same network can connect.
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", ":"+port)
	if err != nil {
		return fmt.Errorf("%w: stop the other process, or set PORT", err)
	}
	fmt.Println("Kindose dev server:", publicURL)
	return instance.Serve(ctx, listener)
}
