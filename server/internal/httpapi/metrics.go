package httpapi

import (
	"strconv"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

func measureRequests(registry prometheus.Registerer) echo.MiddlewareFunc {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "kindose_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route pattern and status.",
	}, []string{"route", "status"})
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			startedAt := time.Now()
			if err := next(c); err != nil {
				c.Error(err)
			}
			durations.WithLabelValues(c.Path(), strconv.Itoa(c.Response().Status)).Observe(time.Since(startedAt).Seconds())
			return nil
		}
	}
}
