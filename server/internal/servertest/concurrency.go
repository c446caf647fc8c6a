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

// HoldLock runs sql in a transaction that lasts until unlock is called or the test ends.
func (s *Server) HoldLock(t testing.TB, sql string, arguments ...any) (unlock func()) {
	t.Helper()
	tx, err := s.Store.Pool().Begin(t.Context())
	require.NoError(t, err)
	unlock = sync.OnceFunc(func() { require.NoError(t, tx.Rollback(context.WithoutCancel(t.Context()))) })
	t.Cleanup(unlock)
	_, err = tx.Exec(t.Context(), sql, arguments...)
	require.NoError(t, err)
	return unlock
}

// WaitUntilBlocked returns once at least queryCount queries wait for a lock.
func (s *Server) WaitUntilBlocked(t testing.TB, queryCount int) {
	t.Helper()
	require.Eventually(t, func() bool {
		return QueryValue[int](t, s, `SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) >= queryCount
	}, 20*time.Second, 10*time.Millisecond)
}

// SendAsync is Send in a goroutine.
func (c *Client) SendAsync(t testing.TB, method, path string, body any) <-chan Response {
	responses := make(chan Response, 1)
	go func() { responses <- c.Send(t, method, path, body) }()
	return responses
}
