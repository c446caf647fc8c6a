package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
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
	name := createDatabase(t)
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	return getDatabaseURL(t, name)
}

// CreateDatabase is CreateEmptyDatabase followed by the migrations.
func CreateDatabase(t testing.TB) (store *postgres.Store, databaseURL string) {
	t.Helper()
	databaseURL = CreateEmptyDatabase(t)
	return openMigratedStore(t, databaseURL), databaseURL
}

func createDatabase(t testing.TB) (name string) {
	t.Helper()
	name = "setcall_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeAsAdmin("CREATE DATABASE "+name))
	return name
}

func dropDatabase(name string) error {
	return executeAsAdmin("DROP DATABASE " + name + " WITH (FORCE)")
}

func getDatabaseURL(t testing.TB, name string) string {
	t.Helper()
	databaseURL, err := url.Parse(adminURL)
	require.NoError(t, err, "DATABASE_URL must be a URL")
	databaseURL.Path = "/" + name
	query := databaseURL.Query()
	// Test packages run in parallel and share PostgreSQL's max_connections.
	query.Set("pool_max_conns", "4")
	// No test crashes PostgreSQL, so a commit need not wait for the disk.
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

func openMigratedStore(t testing.TB, databaseURL string) *postgres.Store {
	t.Helper()
	store, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	require.NoError(t, store.Migrate())
	return store
}

// executeAsAdmin takes no context, because a test's is canceled before its cleanup.
func executeAsAdmin(sql string) error {
	store, err := postgres.Open(context.Background(), adminURL)
	if err != nil {
		return fmt.Errorf("the tests need a running PostgreSQL server; set DATABASE_URL to its address: %w", err)
	}
	defer store.Close()
	_, err = store.Pool().Exec(context.Background(), sql)
	return err
}

// Exec runs sql on the server's database, typically to backdate a row. A later
// test reuses the database, so the caller must undo a change of the schema.
func (s *Server) Exec(t testing.TB, sql string, arguments ...any) {
	t.Helper()
	_, err := s.Store.Pool().Exec(context.WithoutCancel(t.Context()), sql, arguments...)
	require.NoError(t, err)
}

// RenameTable makes the server's queries on table fail until the test ends.
func (s *Server) RenameTable(t testing.TB, table string) {
	t.Helper()
	s.Exec(t, "ALTER TABLE "+table+" RENAME TO renamed_"+table)
	t.Cleanup(func() { s.Exec(t, "ALTER TABLE renamed_"+table+" RENAME TO "+table) })
}

// QueryValue returns the only value that sql selects.
func QueryValue[T any](t testing.TB, s *Server, sql string, arguments ...any) T {
	t.Helper()
	rows, _ := s.Store.Pool().Query(t.Context(), sql, arguments...)
	value, err := pgx.CollectExactlyOneRow(rows, pgx.RowTo[T])
	require.NoError(t, err)
	return value
}
