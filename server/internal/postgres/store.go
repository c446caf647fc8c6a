// Package postgres holds all of the server's SQL.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"golang.org/x/sync/semaphore"
)

const defaultConnectTimeout = 5 * time.Second

// Store runs the server's operations on a connection pool.
type Store struct {
	pool               *pgxpool.Pool
	rateLimitSemaphore *semaphore.Weighted
	// screenReadSemaphore admits one read fewer than the pool has connections. Screens
	// reconnect all at once, and an action would otherwise queue behind all of them.
	screenReadSemaphore *semaphore.Weighted
}

// Open connects to the database at databaseURL.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	// Otherwise pgx encodes each uuid.UUID by formatting it and parsing the text.
	poolConfig.AfterConnect = func(_ context.Context, conn *pgx.Conn) error {
		pgxuuid.Register(conn.TypeMap())
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		if hasErrorCode(err, pgerrcode.InvalidAuthorizationSpecification) {
			return nil, fmt.Errorf("DATABASE_URL: %w; if the role does not exist, run `sudo -u postgres createuser --createdb %s`",
				err, poolConfig.ConnConfig.User)
		}
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	return &Store{
		pool:                pool,
		rateLimitSemaphore:  semaphore.NewWeighted(1),
		screenReadSemaphore: semaphore.NewWeighted(max(1, int64(poolConfig.MaxConns)-1)),
	}, nil
}

// Pool returns the connection pool.
func (s *Store) Pool() *pgxpool.Pool {
	return s.pool
}

// Close waits for running operations and closes the pool.
func (s *Store) Close() {
	s.pool.Close()
}

// withTransaction commits if operation returns nil, and rolls back otherwise.
func (s *Store) withTransaction(ctx context.Context, operation func(tx pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, s.pool, operation)
}

// withSemaphore runs operation while it holds one unit of limit.
func withSemaphore(ctx context.Context, limit *semaphore.Weighted, operation func() error) error {
	if err := limit.Acquire(ctx, 1); err != nil {
		return err
	}
	defer limit.Release(1)
	return operation()
}

// hasErrorCode reports whether err is a PostgreSQL error with the SQLSTATE code.
func hasErrorCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}

// replaceNoRows returns replacement if err is pgx.ErrNoRows, and err otherwise.
func replaceNoRows(err, replacement error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return replacement
	}
	return err
}
