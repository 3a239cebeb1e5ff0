// Command server is the production entry. docs/deployment.md describes its configuration.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"kindose/server/internal/app"
	"kindose/server/internal/config"
	"kindose/server/internal/database"
	"kindose/server/internal/mail"
	"kindose/server/internal/push"
)

const passwordCost = 12

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	redis.SetLogger(redisLogger{logger})
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A second signal then ends the process at once.
	context.AfterFunc(ctx, stop)

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, app.Options{
		DB: db, RedisURL: settings.RedisURL, Clock: clockwork.NewRealClock(), Logger: logger,
		Gateway: push.GorushGateway{
			TokenStore: push.TokenStore{DB: db}, URL: settings.PushGatewayURL, IOSTopic: settings.PushIOSTopic, Timeout: push.SendTimeout,
		},
		Mailer:    mail.SMTPSender{URL: settings.SMTPURL, FromAddress: settings.MailFrom, Timeout: mail.SendTimeout},
		JWTSecret: []byte(settings.JWTSecret), PublicURL: settings.PublicURL, PortalDirectory: settings.PortalDirectory,
		PasswordCost: passwordCost, RateLimitMultiplier: 1, TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}

	var listenConfig net.ListenConfig
	apiListener, err := listenConfig.Listen(ctx, "tcp", net.JoinHostPort(settings.ListenHost, strconv.Itoa(int(settings.Port))))
	if err != nil {
		return fmt.Errorf("PORT: %w", err)
	}
	metricsListener, err := listenConfig.Listen(ctx, "tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", apiListener.Addr().String(), "metricsAddress", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Serve(ctx, apiListener) })
	group.Go(func() error { return instance.ServeMetrics(ctx, metricsListener) })
	return group.Wait()
}

// redisLogger keeps the Redis client's messages in the JSON log.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...), "component", "redis")
}
