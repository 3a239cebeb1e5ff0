package alert

import (
	"context"
	"errors"
	"math"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"kindose/server/internal/push"
)

const metricQueryTimeout = 2 * time.Second

// Metrics reports the health of alert delivery.
type Metrics struct {
	latency       *prometheus.HistogramVec
	attempts      *prometheus.CounterVec
	localAttempts prometheus.Counter
}

// NewMetrics registers the alert metrics.
func NewMetrics(registry prometheus.Registerer, db *gorm.DB, clock clockwork.Clock) *Metrics {
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "kindose_outbox_oldest_age_seconds",
		Help: "Age of the oldest due message that neither push nor mail has carried; NaN when PostgreSQL does not answer.",
	}, func() float64 { return readOutboxAgeSec(db, clock.Now()) })
	return &Metrics{
		latency: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "kindose_alert_latency_seconds",
			Help:    "Time from a message becoming due, for an alarm its receipt, until push or mail accepts it.",
			Buckets: []float64{0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 300},
		}, []string{"kind"}),
		attempts: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "kindose_alert_attempts_total",
			Help: "Delivery attempts by channel and result.",
		}, []string{"channel", "result"}),
		localAttempts: factory.NewCounter(prometheus.CounterOpts{
			Name: "kindose_alert_queue_bypasses_total",
			Help: "Attempts that ran without the queue, because Redis was down or a lease expired.",
		}),
	}
}

func (m *Metrics) countAttempt(channel string, err error) {
	result := "sent"
	if errors.Is(err, push.ErrNoToken) {
		result = "no_token"
	} else if err != nil {
		result = "failed"
	}
	m.attempts.WithLabelValues(channel, result).Inc()
}

// observeLatency ignores repeats.
func (m *Metrics) observeLatency(sent delivery, now time.Time) {
	if sent.PendingSince != nil {
		m.latency.WithLabelValues(string(sent.PushKind)).Observe(now.Sub(*sent.PendingSince).Seconds())
	}
}

func readOutboxAgeSec(db *gorm.DB, now time.Time) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), metricQueryTimeout)
	defer cancel()
	var ageSec float64
	err := db.WithContext(ctx).Raw(`
		SELECT greatest(0, date_part('epoch', CAST(? AS timestamptz) - min(pending_since)))
		FROM alert_deliveries WHERE next_attempt_at IS NOT NULL`, now).Scan(&ageSec).Error
	if err != nil {
		return math.NaN()
	}
	return ageSec
}
