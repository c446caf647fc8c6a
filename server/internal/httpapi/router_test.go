package httpapi_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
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

func TestMalformedValueNamesItsFieldAndTheExpectedFormat(t *testing.T) {
	member := servertest.Start(t).SignInNewMember(t)
	screenBody := servertest.JSON{"stageId": "main", "role": "board", "name": "Left"}
	for name, testCase := range map[string]struct {
		method, path                  string
		body                          servertest.JSON
		expectedField, expectedFormat string
	}{
		"id":          {"POST", "/screens/pair-codes", screenBody, "stageId", "UUID"},
		"path id":     {"DELETE", "/screens/left", nil, "screenId", "UUID"},
		"nullable id": {"PUT", "/screens/" + uuid.NewString(), screenBody, "stageId", "UUID"},
		"date": {
			"POST", "/shows", servertest.JSON{"name": "Friday", "date": "2030-02-30", "timeZone": "UTC", "stageNames": []string{"Main"}},
			"date", "2030-07-05",
		},
	} {
		t.Run(name, func(t *testing.T) {
			body := member.Send(t, testCase.method, testCase.path, testCase.body).RequireError(t, apierror.InvalidInput)
			require.Equal(t, &testCase.expectedField, body.Field, body.Message)
			require.Contains(t, body.Message, testCase.expectedFormat)
		})
	}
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

func TestClientDisconnectionIsNotLoggedAsAFailure(t *testing.T) {
	server := servertest.Start(t)
	server.HoldLock(t, `LOCK TABLE rate_limits`)
	ctx, cancel := context.WithCancel(t.Context())
	request, err := http.NewRequestWithContext(ctx, "POST", server.URL+"/auth/code", strings.NewReader(`{"email": "a@example.test"}`))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	results := make(chan error, 1)
	go func() {
		response, err := http.DefaultClient.Do(request)
		if err == nil {
			err = response.Body.Close()
		}
		results <- err
	}()
	server.WaitUntilBlocked(t, 1)

	cancel()

	require.ErrorIs(t, <-results, context.Canceled)
	require.Eventually(t, func() bool { return strings.Contains(server.GetLog(), "POST /auth/code") }, 20*time.Second, 10*time.Millisecond)
	require.NotContains(t, server.GetLog(), `"level":"ERROR"`)
}
