package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	sweepInterval   = 10 * time.Second
	cleanupInterval = time.Hour
	shutdownTimeout = 15 * time.Second
	// After a database failover, a query on an old connection would block a job for minutes.
	jobTimeout = 30 * time.Second
)

// Serve runs the instance until ctx ends. It then finishes the requests in flight, and only after
// them stops the workers and closes the sockets, so that those requests' events still go out.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		defer stopWorkers()
		return a.serveHTTP(ctx, listener, a.Router)
	})
	group.Go(func() error { return a.Alerts.RunDispatcher(workerCtx) })
	group.Go(func() error { a.hub.Run(workerCtx); return nil })
	group.Go(func() error { a.runPeriodically(workerCtx, sweepInterval, a.Alerts.RunSweep); return nil })
	group.Go(func() error { a.runPeriodically(workerCtx, cleanupInterval, a.deleteExpiredRows); return nil })

	err := group.Wait()
	a.Accounts.WaitForResetMails()
	return errors.Join(err, a.redis.Close())
}

// ServeMetrics serves /metrics until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.Registry, promhttp.HandlerOpts{DisableCompression: true}))
	return a.serveHTTP(ctx, listener, mux)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       time.Minute,
		WriteTimeout:      2 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    64 << 10,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}

func (a *App) runPeriodically(ctx context.Context, interval time.Duration, job func(context.Context) error) {
	ticker := a.clock.NewTicker(interval)
	defer ticker.Stop()
	for {
		jobCtx, cancel := context.WithTimeout(ctx, jobTimeout)
		if err := job(jobCtx); err != nil && ctx.Err() == nil {
			a.logger.Error("run periodic job", "error", err)
		}
		cancel()
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
		}
	}
}

func (a *App) deleteExpiredRows(ctx context.Context) error {
	return errors.Join(a.limiter.DeleteExpiredCounters(ctx), a.Accounts.DeleteExpiredLogins(ctx), a.Alerts.DeleteFinishedNotices(ctx))
}
