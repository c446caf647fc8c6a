package auth_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/config"
	"setcall/server/internal/servertest"
)

type codeCounts = map[api.ErrorCode]int

// startWithInvitation returns a server and an address that is invited to it.
func startWithInvitation(t *testing.T, options ...servertest.Option) (server *servertest.Server, email string) {
	t.Helper()
	server = servertest.Start(t, options...)
	return server, server.InviteMember(t, server.CreateOrganization(t), "Ana")
}

func postCodeRequest(t *testing.T, client *servertest.Client, email string) servertest.Response {
	t.Helper()
	return client.Send(t, "POST", "/auth/code", servertest.JSON{"email": email})
}

func postVerification(t *testing.T, server *servertest.Server, email, code string) servertest.Response {
	t.Helper()
	return server.NewClient("").Send(t, "POST", "/auth/verify", servertest.JSON{"email": email, "code": code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func trustLoopbackProxy(settings *config.Server) {
	settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
}

func newForwardedClient(server *servertest.Server, forwardedFor string) *servertest.Client {
	client := server.NewClient("")
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client
}

// exhaustLimits fills the counters whose key matches the LIKE pattern.
func exhaustLimits(t *testing.T, server *servertest.Server, keyPattern string) {
	t.Helper()
	server.Exec(t, `UPDATE rate_limits SET hit_count = 100000 WHERE key LIKE $1`, keyPattern)
}

// expireShortWindows ends every window shorter than a day.
func expireShortWindows(t *testing.T, server *servertest.Server) {
	t.Helper()
	server.Exec(t, `UPDATE rate_limits SET expires_at = now() WHERE expires_at < now() + interval '2 hours'`)
}

func requireUnauthorized(t *testing.T, client *servertest.Client, expectedReason api.UnauthorizedReason) {
	t.Helper()
	body := client.Send(t, "GET", "/screens", nil).RequireError(t, apierror.Unauthorized)
	require.Equal(t, &expectedReason, body.Reason)
}
