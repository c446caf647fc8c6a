package auth_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

// sessionEnding is one way to end the session of member.
type sessionEnding struct {
	end             func(t *testing.T, server *servertest.Server, member servertest.Member)
	reason          api.UnauthorizedReason
	replacesLinkKey bool
}

var sessionEndings = map[string]sessionEnding{
	"sign-out": {func(t *testing.T, _ *servertest.Server, member servertest.Member) {
		member.Send(t, "POST", "/auth/sign-out", nil).RequireStatus(t, http.StatusNoContent)
	}, api.UnauthorizedReasonRevoked, false},
	"sign-out from another device": {func(t *testing.T, server *servertest.Server, member servertest.Member) {
		server.SignIn(t, member.Email).Send(t, "POST", "/auth/sign-out-others", nil).RequireStatus(t, http.StatusNoContent)
	}, api.UnauthorizedReasonRevoked, true},
	"revocation": {func(t *testing.T, server *servertest.Server, member servertest.Member) {
		_, err := server.Store.RevokeMemberSessions(t.Context(), member.Email)
		require.NoError(t, err)
	}, api.UnauthorizedReasonRevoked, true},
	"deactivation": {func(t *testing.T, server *servertest.Server, member servertest.Member) {
		_, err := server.Store.DeactivateMember(t.Context(), member.Email)
		require.NoError(t, err)
	}, api.UnauthorizedReasonDeactivated, true},
}

func forEachSessionEnding(t *testing.T, test func(t *testing.T, server *servertest.Server, member servertest.Member, ending sessionEnding)) {
	server := servertest.Start(t)
	for name, ending := range sessionEndings {
		t.Run(name, func(t *testing.T) { test(t, server, server.SignInNewMember(t), ending) })
	}
}

func getSessionDaysLeft(t *testing.T, server *servertest.Server) float64 {
	t.Helper()
	return servertest.QueryValue[float64](t, server, `SELECT extract(epoch FROM expires_at - now()) / 86400 FROM sessions`)
}

func TestEndedSessionIsRefusedWithItsReason(t *testing.T) {
	forEachSessionEnding(t, func(t *testing.T, server *servertest.Server, member servertest.Member, ending sessionEnding) {
		ending.end(t, server, member)
		requireUnauthorized(t, member.Client, ending.reason)
		require.Equal(t, &ending.reason, sockettest.RequireHandshakeError(t, server.URL, member.Token).Reason)
	})
}

func TestEndedSessionLosesItsSocketOnAnotherProcessWithinASecond(t *testing.T) {
	forEachSessionEnding(t, func(t *testing.T, server *servertest.Server, member servertest.Member, ending sessionEnding) {
		socket := sockettest.Connect(t, server.StartPeer(t).URL, member.Token)
		ending.end(t, server, member)
		socket.RequireClosed(t, time.Second)
	})
}

func TestEndedSessionLeavesColleaguesSignedIn(t *testing.T) {
	forEachSessionEnding(t, func(t *testing.T, server *servertest.Server, member servertest.Member, ending sessionEnding) {
		colleague := server.SignInColleague(t, member)
		ending.end(t, server, member)
		colleague.Send(t, "GET", "/screens", nil).RequireStatus(t, http.StatusOK)
	})
}

func TestRevocationReplacesLinkKeysButSignOutDoesNot(t *testing.T) {
	forEachSessionEnding(t, func(t *testing.T, server *servertest.Server, member servertest.Member, ending sessionEnding) {
		screen := member.PairScreen(t, member.CreateShow(t, "Main").Stages[0].ID, api.ScreenRoleMonitor)
		ending.end(t, server, member)
		linkKey := servertest.QueryValue[string](t, server, `SELECT link_key FROM screens WHERE id = $1`, screen.ID)
		require.Equal(t, ending.replacesLinkKey, linkKey != screen.LinkKey)
	})
}

func TestNewLinkKeyReachesTheScreenAndColleaguesButNotTheRevokedDevice(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	screen := member.PairScreen(t, member.CreateShow(t, "Main").Stages[0].ID, api.ScreenRoleMonitor)
	screenSocket := sockettest.Connect(t, server.URL, screen.Token)
	colleagueSocket := sockettest.Connect(t, server.URL, server.SignInColleague(t, member).Token)
	revokedSocket := sockettest.Connect(t, server.URL, member.Token)

	sessionEndings["revocation"].end(t, server, member)

	sockettest.WaitForEvent[any](t, screenSocket, "screen.updated")
	newKey := sockettest.Request[api.ScreenHelloAcknowledgement](t, screenSocket, "screen.hello", servertest.JSON{}).Screen.LinkKey
	require.NotEqual(t, screen.LinkKey, newKey)
	colleagueSocket.WaitForScreenStatus(t, screen.ID, func(status api.PairedScreen) bool { return status.LinkKey == newKey })
	_, err := revokedSocket.TakeEvent(func(event api.ServerEvent) bool { return bytes.Contains(event.Payload, []byte(newKey)) })
	require.ErrorIs(t, err, sockettest.ErrClosed)
}

func TestSignOutOthersKeepsTheCallingSession(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	member.Send(t, "POST", "/auth/sign-out-others", nil).RequireStatus(t, http.StatusNoContent)
	member.Send(t, "GET", "/screens", nil).RequireStatus(t, http.StatusOK)
}

func TestReactivationDoesNotRestoreOldSessions(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	sessionEndings["deactivation"].end(t, server, member)
	_, err := server.Store.InviteMember(t.Context(), member.OrganizationID, member.Email, "Ana")
	require.NoError(t, err)
	requireUnauthorized(t, member.Client, api.UnauthorizedReasonRevoked)
}

func TestNewSessionLastsThirtyDays(t *testing.T) {
	server := servertest.Start(t)
	server.SignInNewMember(t)
	require.InDelta(t, 30, getSessionDaysLeft(t, server), 0.01)
}

func TestUseRenewsASession(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	server.Exec(t, `UPDATE sessions SET expires_at = now() + interval '1 day'`)
	member.Send(t, "GET", "/screens", nil).RequireStatus(t, http.StatusOK)
	require.InDelta(t, 30, getSessionDaysLeft(t, server), 0.01)
}

func TestUseDoesNotRestoreAnExpiredSession(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	server.Exec(t, `UPDATE sessions SET expires_at = now()`)
	for range 2 {
		requireUnauthorized(t, member.Client, api.UnauthorizedReasonExpired)
	}
}

func TestTokenNeedsThePinnedAlgorithmAndTheSecret(t *testing.T) {
	server := servertest.Start(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.SignInNewMember(t).Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
		jwt.SigningMethodHS512: []byte(server.Settings.TokenSecret),
		jwt.SigningMethodHS256: []byte("another secret"),
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		requireUnauthorized(t, server.NewClient(token), api.UnauthorizedReasonInvalid)
	}
}
