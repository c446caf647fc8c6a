package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/apierror"
	"setcall/server/internal/servertest"
)

func TestUnknownRouteIsAJSONError(t *testing.T) {
	client := servertest.Start(t).NewClient("")
	client.Send(t, "GET", "/missing", nil).RequireError(t, apierror.NotFound)
	client.Send(t, "DELETE", "/auth/code", nil).RequireError(t, apierror.NotFound)
}

func TestMalformedBodyIsInvalidInput(t *testing.T) {
	client := servertest.Start(t).NewClient("")
	for _, body := range []string{``, `{`, `[]`, `null`, `{"EMAIL": "a@example.test"}`, strings.Repeat("[", 20_000)} {
		client.SendBytes(t, "POST", "/auth/code", "application/json", []byte(body)).RequireError(t, apierror.InvalidInput)
	}
	client.SendBytes(t, "POST", "/auth/code", "text/plain", []byte(`a@example.test`)).RequireError(t, apierror.InvalidInput)
}

func TestSchemaErrorNamesTheField(t *testing.T) {
	client := servertest.Start(t).NewClient("")
	for _, body := range []servertest.JSON{{"email": "a@example.test"}, {"email": "a@example.test", "code": 123456}} {
		require.Equal(t, new("code"), client.Send(t, "POST", "/auth/verify", body).RequireError(t, apierror.InvalidInput).Field)
	}
}

func TestMalformedIDIsInvalidInput(t *testing.T) {
	member := servertest.Start(t).SignInNewMember(t)
	member.Send(t, "DELETE", "/screens/left", nil).RequireError(t, apierror.InvalidInput)
	member.Send(t, "POST", "/screens/pair-codes", servertest.JSON{"stageId": "main", "role": "board", "name": "Left"}).RequireError(t, apierror.InvalidInput)
}

func TestOversizedBodyIsRefusedWithTheLimit(t *testing.T) {
	response := servertest.Start(t).NewClient("").Send(t, "POST", "/auth/code", servertest.JSON{"email": strings.Repeat("a", 128<<10)})
	require.Contains(t, response.RequireError(t, apierror.TooLarge).Message, "128 KiB")
}

func TestDatabaseFailureIsUnavailableRatherThanUnauthorized(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	server.RenameTable(t, "sessions")
	body := member.Send(t, "GET", "/screens", nil).RequireError(t, apierror.Unavailable)
	require.NotContains(t, body.Message, "sessions")
}

func TestFailureIsLoggedWithTheResponsesRequestID(t *testing.T) {
	server := servertest.Start(t)
	server.RenameTable(t, "rate_limits")
	response := server.NewClient("").Send(t, "POST", "/auth/code", servertest.JSON{"email": "a@example.test"})
	response.RequireStatus(t, http.StatusServiceUnavailable)
	require.Regexp(t, `"msg":"request failed".*rate_limits.*"requestId":"`+response.Header.Get("X-Request-Id")+`"`, server.GetLog())
}
