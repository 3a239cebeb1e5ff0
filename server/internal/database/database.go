// Package database opens PostgreSQL and applies the migrations.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"kindose/server/migrations"
)

const maxConnectionIdleTime = time.Minute

func init() {
	// Scan formats its statement with every parameter for the log, even when the log is discarded.
	logger.RecorderParamsFilter = func(context.Context, string, ...any) (string, []any) { return "", nil }
}

// Open connects to databaseURL and brings its schema up to date.
func Open(ctx context.Context, databaseURL string, poolSize int) (*gorm.DB, error) {
	dialector := postgres.New(postgres.Config{DSN: databaseURL, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(configureSession)}})
	db, err := gorm.Open(dialector, &gorm.Config{
		// GORM's log would print bound parameters, which hold health values.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return nil, err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return nil, fmt.Errorf("apply migrations: %w", err)
	}
	return db, nil
}

// configureSession turns off JIT, which takes longer than any query here. The timeout releases the
// locks of an instance whose host has failed; a wearer's uploads would otherwise block for hours.
func configureSession(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, `SET jit = off; SET idle_in_transaction_session_timeout = '30s'`)
	return err
}

// Params holds the values of a statement's @name placeholders.
type Params = map[string]any

// NewArray binds values as one PostgreSQL array. GORM would expand a slice into one parameter per
// element, and so prepare a statement per length.
func NewArray[T any](values []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1} //nolint:gosec // Request limits bound the length.
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
