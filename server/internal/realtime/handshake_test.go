package realtime_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"runtime"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/auth"
	"setcall/server/internal/realtime"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

func requireUnauthorized(t *testing.T, serverURL, token string, expectedReason api.UnauthorizedReason) {
	t.Helper()
	refusal := sockettest.RequireHandshakeError(t, serverURL, token)
	require.Equal(t, api.ErrorCodeUnauthorized, refusal.Code)
	require.Equal(t, &expectedReason, refusal.Reason)
}

func TestHandshakeWithAnInvalidTokenIsUnauthorized(t *testing.T) {
	requireUnauthorized(t, servertest.Start(t).URL, "not-a-token", api.UnauthorizedReasonInvalid)
}

func TestSignOutClosesTheSessionsSocketOnAnotherProcess(t *testing.T) {
	f := newFixture(t)
	peer := f.StartPeer(t)
	client := sockettest.Connect(t, peer.URL, f.member.Token)

	f.member.Send(t, "POST", "/auth/sign-out", nil).RequireStatus(t, http.StatusNoContent)

	client.RequireClosed(t, time.Second)
	requireUnauthorized(t, peer.URL, f.member.Token, api.UnauthorizedReasonRevoked)
}

func TestSignOutLeavesTheMembersOtherSessionConnected(t *testing.T) {
	f := newFixture(t)
	otherSession := f.SignIn(t, f.member.Email)

	otherSession.Send(t, "POST", "/auth/sign-out", nil).RequireStatus(t, http.StatusNoContent)
	f.sendCue(t, f.mainStage)

	require.Equal(t, f.mainStage, waitForCueStage(t, f.operator))
}

func TestUnpairingClosesTheScreensSocket(t *testing.T) {
	f := newFixture(t)
	client, screen := f.connectScreen(t, f.mainStage)

	f.member.Send(t, "DELETE", "/screens/"+screen.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	client.RequireClosed(t, time.Second)
	requireUnauthorized(t, f.URL, screen.Token, api.UnauthorizedReasonUnpaired)
}

// startSocketServer starts an endpoint of its own on server's database.
func startSocketServer(t *testing.T, server *servertest.Server, sessionRenewalInterval time.Duration) *realtime.Server {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	logger := slog.New(slog.DiscardHandler)
	sockets, err := realtime.Start(t.Context(), realtime.Dependencies{
		Store: server.Store, Spec: spec, Logger: logger,
		Auth:                   auth.NewService(server.Store, nil, logger, server.Settings.TokenSecret),
		SessionRenewalInterval: sessionRenewalInterval,
	})
	require.NoError(t, err)
	t.Cleanup(sockets.Shutdown)
	return sockets
}

func TestOpenSocketDoesNotRetainItsResponseWriter(t *testing.T) {
	server := servertest.Start(t)
	sockets := startSocketServer(t, server, time.Hour)
	var isCollected atomic.Bool
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		trackedWriter := &struct {
			http.ResponseWriter
			http.Hijacker
		}{writer, writer.(http.Hijacker)}
		runtime.AddCleanup(trackedWriter, isCollected.Store, true)
		sockets.ServeHTTP(trackedWriter, request)
	}))
	t.Cleanup(httpServer.Close)

	client := sockettest.Connect(t, httpServer.URL, server.SignInNewMember(t).Token)

	require.Eventually(t, func() bool {
		runtime.GC()
		return isCollected.Load()
	}, sockettest.Timeout, 10*time.Millisecond)
	sockettest.Request[any](t, client, "clock.sync", JSON{})
}

func TestOpenSocketRenewsItsSession(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	httpServer := httptest.NewServer(startSocketServer(t, server, 10*time.Millisecond))
	t.Cleanup(httpServer.Close)
	sockettest.Connect(t, httpServer.URL, member.Token)

	server.Exec(t, `UPDATE sessions SET expires_at = now() + interval '1 day'`)

	require.Eventually(t, func() bool {
		return servertest.QueryValue[bool](t, server, `SELECT expires_at > now() + interval '29 days' FROM sessions`)
	}, sockettest.Timeout, 10*time.Millisecond)
}
