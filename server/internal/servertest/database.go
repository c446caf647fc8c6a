package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/postgres"
)

// adminURL is read at start-up, before any test changes DATABASE_URL.
var adminURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")

// CreateEmptyDatabase creates a database that is dropped when the test ends, and
// returns its URL.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	name := "setcall_test_" + strings.ToLower(rand.Text())
	executeAsAdmin(t, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeAsAdmin(t, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL, err := url.Parse(adminURL)
	require.NoError(t, err, "DATABASE_URL must be a URL")
	databaseURL.Path = "/" + name
	query := databaseURL.Query()
	// Test packages run in parallel and share PostgreSQL's max_connections.
	query.Set("pool_max_conns", "4")
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

// CreateDatabase is CreateEmptyDatabase followed by the migrations.
func CreateDatabase(t testing.TB) (store *postgres.Store, databaseURL string) {
	t.Helper()
	databaseURL = CreateEmptyDatabase(t)
	store, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	require.NoError(t, store.Migrate())
	return store, databaseURL
}

func executeAsAdmin(t testing.TB, sql string) {
	t.Helper()
	// The test's own context is already canceled during cleanup.
	ctx := context.WithoutCancel(t.Context())
	store, err := postgres.Open(ctx, adminURL)
	require.NoError(t, err, "the tests need a running PostgreSQL server; set DATABASE_URL to its address")
	defer store.Close()
	_, err = store.Pool().Exec(ctx, sql)
	require.NoError(t, err)
}

// Exec runs sql on the server's database, typically to backdate a row.
func (s *Server) Exec(t testing.TB, sql string, arguments ...any) {
	t.Helper()
	_, err := s.Store.Pool().Exec(t.Context(), sql, arguments...)
	require.NoError(t, err)
}

// QueryValue returns the only value that sql selects.
func QueryValue[T any](t testing.TB, s *Server, sql string, arguments ...any) T {
	t.Helper()
	rows, _ := s.Store.Pool().Query(t.Context(), sql, arguments...)
	value, err := pgx.CollectExactlyOneRow(rows, pgx.RowTo[T])
	require.NoError(t, err)
	return value
}
