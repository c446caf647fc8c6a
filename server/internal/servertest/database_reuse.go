package servertest

import (
	"fmt"
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"setcall/server/internal/postgres"
)

// deleteAllRowsSQL builds one statement, so that foreign keys are checked only at its end.
const deleteAllRowsSQL = `
	SELECT 'WITH ' || string_agg(format('deleted_%1$s AS (DELETE FROM %1$I)', tablename), ', ') || ' SELECT'
	FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`

// idleDatabases holds the databases that tests reuse. Creating and dropping
// one costs far more than a test, since DROP DATABASE waits for a checkpoint.
var idleDatabases struct {
	sync.Mutex
	names []string
	// hasCleanUp is true inside RunTests.
	hasCleanUp bool
}

// RunTests is the TestMain of a package that calls Start. It fails on a leaked
// goroutine, and drops the package's databases.
func RunTests(m *testing.M) {
	idleDatabases.hasCleanUp = true
	goleak.VerifyTestMain(m, goleak.Cleanup(func(exitCode int) {
		for _, name := range idleDatabases.names {
			if err := dropDatabase(name); err != nil {
				fmt.Fprintln(os.Stderr, err)
				exitCode = 1
			}
		}
		os.Exit(exitCode)
	}))
}

// acquireDatabase returns a migrated database with no rows, which no other test
// uses until this one ends.
func acquireDatabase(t testing.TB) (store *postgres.Store, databaseURL string) {
	t.Helper()
	require.True(t, idleDatabases.hasCleanUp, "TestMain must call servertest.RunTests")
	name, isFound := popIdleDatabase()
	if !isFound {
		name = createDatabase(t)
	}
	t.Cleanup(func() {
		// A failed test may have left the schema changed.
		if t.Failed() {
			require.NoError(t, dropDatabase(name))
			return
		}
		idleDatabases.Lock()
		defer idleDatabases.Unlock()
		idleDatabases.names = append(idleDatabases.names, name)
	})

	databaseURL = getDatabaseURL(t, name)
	store = openMigratedStore(t, databaseURL)
	var sql string
	require.NoError(t, store.Pool().QueryRow(t.Context(), deleteAllRowsSQL).Scan(&sql))
	_, err := store.Pool().Exec(t.Context(), sql)
	require.NoError(t, err)
	return store, databaseURL
}

func popIdleDatabase() (name string, isFound bool) {
	idleDatabases.Lock()
	defer idleDatabases.Unlock()
	if len(idleDatabases.names) == 0 {
		return "", false
	}
	name, idleDatabases.names = idleDatabases.names[0], idleDatabases.names[1:]
	return name, true
}
