package alert

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	attemptTaskType = "alert:attempt"
	// Attempts mostly wait on the network, and a stalled one must not delay another guardian's.
	workerCount = 200
	// asynq polls Redis, so this interval adds to each alert's latency.
	taskCheckInterval = 50 * time.Millisecond
	enqueueTimeout    = time.Second
)

// attemptTask names one attempt at a delivery. It holds no health value.
type attemptTask struct {
	ID         uuid.UUID `json:"id"`
	Generation int       `json:"generation"`
}

// Queue spreads attempts over the instances with asynq. It never retries: the outbox is the only schedule.
type Queue struct {
	name   string
	client *asynq.Client
	server *asynq.Server
	wakeUp chan struct{}
}

// NewQueue returns the queue with a name.
func NewQueue(client *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{
		name:   name,
		client: asynq.NewClientFromRedisClient(client),
		server: asynq.NewServerFromRedisClient(client, asynq.Config{
			Concurrency:       workerCount,
			Queues:            map[string]int{name: 1},
			TaskCheckInterval: taskCheckInterval,
			Logger:            asynqLogger{logger.With("component", "asynq")},
			LogLevel:          asynq.WarnLevel,
		}),
		wakeUp: make(chan struct{}, 1),
	}
}

func (q *Queue) startWorkers(runAttempt func(context.Context, attemptTask)) error {
	return q.server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		var payload attemptTask
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return err
		}
		runAttempt(ctx, payload)
		return nil
	}))
}

func (q *Queue) enqueueTask(ctx context.Context, task attemptTask) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	payload, err := json.Marshal(task)
	if err == nil {
		_, err = q.client.EnqueueContext(ctx, asynq.NewTask(attemptTaskType, payload), asynq.Queue(q.name), asynq.MaxRetry(0))
	}
	return err
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
