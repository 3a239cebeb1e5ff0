// Package localdb creates and removes the databases and Redis keys of the dev entry, the tests and the benchmark.
package localdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL            = "postgres:///kindose_dev"
	maintenanceDatabase   = "postgres"
	connectTimeout        = 10 * time.Second
	duplicateDatabaseCode = "42P04"
	unknownDatabaseCode   = "3D000"
)

// GetURL returns DATABASE_URL, or the local server with the current user's role.
func GetURL() string {
	if databaseURL := os.Getenv("DATABASE_URL"); databaseURL != "" {
		return databaseURL
	}
	return defaultURL
}

// CreateIfMissing creates the database that databaseURL names. Its error is one line for a newcomer.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasCode(err, unknownDatabaseCode) {
		return describeConnectError(config, err)
	}
	err = runMaintenance(ctx, databaseURL, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	if err != nil && !hasCode(err, duplicateDatabaseCode) {
		return fmt.Errorf("create database %s: %w", config.Database, err)
	}
	return nil
}

// CreateTemporary creates an empty database beside the one of GetURL, and returns its URL and a
// function that drops it.
func CreateTemporary(ctx context.Context, prefix string) (databaseURL string, drop func() error, err error) {
	parsed, err := url.Parse(GetURL())
	if err != nil {
		return "", nil, errors.New("DATABASE_URL is not a URL")
	}
	name := prefix + "_" + strings.ToLower(rand.Text())
	parsed.Path = "/" + name
	drop = func() error {
		return runMaintenance(context.WithoutCancel(ctx), GetURL(), "DROP DATABASE "+name+" WITH (FORCE)")
	}
	return parsed.String(), drop, runMaintenance(ctx, GetURL(), "CREATE DATABASE "+name)
}

func runMaintenance(ctx context.Context, databaseURL, statement string) error {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	config.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return describeConnectError(config, err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func parseConfig(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	return config, nil
}

func describeConnectError(config *pgx.ConnConfig, err error) error {
	if refusal, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s:%d refused role %q (%s): create the role as the README says, or set DATABASE_URL",
			config.Host, config.Port, config.User, refusal.Message)
	}
	return fmt.Errorf("PostgreSQL does not answer at %s:%d: start it, or set DATABASE_URL to a running server", config.Host, config.Port)
}

func hasCode(err error, code string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == code
}
