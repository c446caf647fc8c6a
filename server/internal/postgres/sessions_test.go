package postgres_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

// A renewal that waited would deadlock with a revocation that locks the same sessions in another order.
func TestSessionRenewalSkipsALockedSession(t *testing.T) {
	server := servertest.Start(t)
	server.SignIn(t, server.SignInNewMember(t).Email)
	server.Exec(t, `UPDATE sessions SET expires_at = now() + interval '1 day'`)
	sessionIDs := servertest.QueryValue[[]uuid.UUID](t, server, `SELECT array_agg(id) FROM sessions`)
	server.HoldLock(t, `UPDATE sessions SET revoked_at = now() WHERE id = $1`, sessionIDs[0])
	ctx, cancel := context.WithTimeout(t.Context(), sockettest.Timeout)
	defer cancel()

	require.NoError(t, server.Store.RenewSessions(ctx, sessionIDs))

	renewedIDs := servertest.QueryValue[[]uuid.UUID](t, server, `SELECT array_agg(id) FROM sessions WHERE expires_at > now() + interval '29 days'`)
	require.Equal(t, sessionIDs[1:], renewedIDs)
}
