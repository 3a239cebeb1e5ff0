package localdb

import (
	"context"
	"net/url"
	"strings"

	"github.com/redis/go-redis/v9"
)

// DeleteRedisKeys removes the Redis keys of the servers on one database and leaves all others.
func DeleteRedisKeys(ctx context.Context, redisURL, databaseURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return err
	}
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()
	queueName := strings.TrimPrefix(parsed.Path, "/")
	keys, err := client.Keys(ctx, "asynq:{"+queueName+"}:*").Result()
	if err != nil || len(keys) == 0 {
		return err
	}
	if err := client.SRem(ctx, "asynq:queues", queueName).Err(); err != nil {
		return err
	}
	return client.Del(ctx, keys...).Err()
}
