package server_test

import (
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/apierror"
	"setcall/server/internal/config"
	"setcall/server/internal/servertest"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

func TestRunningServerIsHealthyAndReady(t *testing.T) {
	client := servertest.Start(t).NewClient("")
	client.Send(t, "GET", "/healthz", nil).RequireStatus(t, http.StatusOK)
	client.Send(t, "GET", "/readyz", nil).RequireStatus(t, http.StatusOK)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	server := servertest.Start(t, func(settings *config.Server) { settings.MetricsAddress = "127.0.0.1:0" })
	server.NewClient("").Send(t, "GET", "/metrics", nil).RequireError(t, apierror.NotFound)
	response := (&servertest.Client{BaseURL: "http://" + server.MetricsAddress}).Send(t, "GET", "/metrics", nil)
	require.Contains(t, string(response.Body), `setcall_http_request_duration_seconds_count{route="unmatched",status="404"} 1`)
}

func TestShutdownFinishesARunningRequest(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	unlockTable := server.HoldLock(t, `LOCK TABLE members`)
	responses := member.SendAsync(t, "GET", "/screens", nil)
	server.WaitUntilBlocked(t, 1)

	stopped := make(chan struct{})
	go func() { server.Shutdown(); close(stopped) }()
	require.Eventually(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.Address)
		return err != nil || connection.Close() != nil
	}, waitTimeout, pollInterval)
	unlockTable()

	(<-responses).RequireStatus(t, http.StatusOK)
	<-stopped
}
