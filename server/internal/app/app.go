// Package app wires the services into a running server. The production entry, the dev entry and
// the tests all start it, each with its own push gateway and mail sender.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"

	"github.com/jonboulle/clockwork"
	"github.com/labstack/echo/v4"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/account"
	"kindose/server/internal/alert"
	"kindose/server/internal/httpapi"
	"kindose/server/internal/ingest"
	"kindose/server/internal/mail"
	"kindose/server/internal/mailcode"
	"kindose/server/internal/push"
	"kindose/server/internal/ratelimit"
	"kindose/server/internal/realtime"
	"kindose/server/internal/record"
	"kindose/server/internal/share"
	"kindose/server/internal/web"
)

// Options holds what an entry point decides.
type Options struct {
	DB       *gorm.DB
	RedisURL string
	Clock    clockwork.Clock
	Logger   *slog.Logger
	Gateway  push.Gateway
	Mailer   mail.Sender

	JWTSecret           []byte
	PublicURL           *url.URL
	PasswordCost        int
	RateLimitMultiplier int
	TrustedProxies      []*net.IPNet
	// PortalDirectory may be empty, for no portal.
	PortalDirectory string
}

// App is one server instance.
type App struct {
	Router   *echo.Echo
	Registry *prometheus.Registry
	Accounts *account.Service
	Shares   *share.Service
	Alerts   *alert.Service

	clock   clockwork.Clock
	logger  *slog.Logger
	redis   *redis.Client
	hub     *realtime.Hub
	limiter *ratelimit.Limiter
}

// New builds an instance. Nothing runs until Serve is called.
func New(ctx context.Context, options Options) (*App, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		// The parser's error would repeat the URL with its password.
		return nil, errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}
	redisOptions.ContextTimeoutEnabled = true
	db, clock, logger := options.DB, options.Clock, options.Logger
	// Redis names carry the database's name, so deployments that share a Redis do not take each other's tasks.
	var namespace string
	if err := db.WithContext(ctx).Raw(`SELECT current_database()`).Scan(&namespace).Error; err != nil {
		return nil, fmt.Errorf("read database name: %w", err)
	}

	redisClient := redis.NewClient(redisOptions)
	hub := realtime.NewHub(redisClient, namespace+":events", logger)
	registry, err := newRegistry(db, hub)
	if err != nil {
		return nil, err
	}
	limiter := &ratelimit.Limiter{DB: db, Clock: clock, Multiplier: options.RateLimitMultiplier}
	codes := mailcode.Issuer{Secret: options.JWTSecret, PublicURL: options.PublicURL.Scheme + "://" + options.PublicURL.Host}
	records := record.NewWriter(contract)
	accounts := &account.Service{
		DB: db, Clock: clock, Logger: logger, Hub: hub, Limiter: limiter, Mailer: options.Mailer, Codes: codes,
		Hasher: account.NewPasswordHasher(options.PasswordCost), JWTSecret: options.JWTSecret,
	}
	alerts := &alert.Service{
		DB: db, Clock: clock, Logger: logger, Hub: hub, Limiter: limiter, Records: records,
		Gateway: options.Gateway, Mailer: options.Mailer,
		Metrics: alert.NewMetrics(registry, db, clock), Queue: alert.NewQueue(redisClient, namespace, logger),
	}
	shares := &share.Service{
		DB: db, Clock: clock, Logger: logger, Hub: hub, Limiter: limiter, Mailer: options.Mailer, Codes: codes, Outbox: alerts,
	}
	router, err := httpapi.NewRouter(&httpapi.Handlers{
		DB: db, Logger: logger, Hub: hub, Gateway: options.Gateway, Accounts: accounts, Shares: shares, Alerts: alerts,
		Ingest: &ingest.Service{DB: db, Clock: clock, Hub: hub, Records: records, Alerts: alerts},
	}, contract, options.TrustedProxies, registry)
	if err != nil {
		return nil, err
	}
	web.RegisterLinks(router)
	if options.PortalDirectory != "" {
		web.RegisterPortal(router, options.PortalDirectory, options.PublicURL)
	}
	return &App{
		Router: router, Registry: registry, Accounts: accounts, Shares: shares, Alerts: alerts,
		clock: clock, logger: logger, redis: redisClient, hub: hub, limiter: limiter,
	}, nil
}

func newRegistry(db *gorm.DB, hub *realtime.Hub) (*prometheus.Registry, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "kindose"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "kindose_open_sockets", Help: "Authenticated WebSockets on this instance."},
			func() float64 { return float64(hub.CountSockets()) }),
	)
	return registry, nil
}
