package servertest

import (
	"context"
	"encoding/json"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
)

// SendConcurrently calls send from requestCount goroutines at once. It counts the
// responses by error code, with successes under the empty code.
func SendConcurrently(requestCount int, send func(index int) Response) map[api.ErrorCode]int {
	responses := make([]Response, requestCount)
	var senders sync.WaitGroup
	for index := range responses {
		senders.Go(func() { responses[index] = send(index) })
	}
	senders.Wait()

	countsByCode := map[api.ErrorCode]int{}
	for _, response := range responses {
		var body api.Error
		if response.Status/100 != 2 && json.Unmarshal(response.Body, &body) != nil {
			body.Code = "malformed_response"
		}
		countsByCode[body.Code]++
	}
	return countsByCode
}

// LockTable blocks the server's queries on table until unlock is called or the test ends.
func (s *Server) LockTable(t testing.TB, table string) (unlock func()) {
	t.Helper()
	tx, err := s.Store.Pool().Begin(t.Context())
	require.NoError(t, err)
	unlock = sync.OnceFunc(func() { require.NoError(t, tx.Rollback(context.WithoutCancel(t.Context()))) })
	t.Cleanup(unlock)
	_, err = tx.Exec(t.Context(), "LOCK TABLE "+table)
	require.NoError(t, err)
	return unlock
}

// WaitUntilBlocked returns once a query waits for a table that LockTable holds.
func (s *Server) WaitUntilBlocked(t testing.TB) {
	t.Helper()
	require.Eventually(t, func() bool {
		return QueryValue[bool](t, s, `SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation')`)
	}, 20*time.Second, 10*time.Millisecond)
}
