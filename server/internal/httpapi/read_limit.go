package httpapi

import (
	"context"
	"net/http"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/semaphore"

	"kindose/server/api"
)

// limitReads runs at most maxCount authenticated GET requests at once. Every client refetches after
// an outage, and those reads must leave database connections for uploads and pushes. It wraps the
// handler only, so a slow download does not count.
func limitReads(maxCount int) api.StrictMiddlewareFunc {
	runningReads := semaphore.NewWeighted(int64(maxCount))
	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(c echo.Context, request any) (any, error) {
			if c.Request().Method != http.MethodGet || c.Get(callerKey) == nil {
				return next(c, request)
			}
			if err := runningReads.Acquire(c.Get(clientContextKey).(context.Context), 1); err != nil {
				return nil, err
			}
			defer runningReads.Release(1)
			return next(c, request)
		}
	}
}
