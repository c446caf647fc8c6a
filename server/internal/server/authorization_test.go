package server_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

// TestAuthorization walks every route and client event in openapi.yaml as every
// kind of caller. Each ends with an allowed caller's success, which shows that the
// refusals came from authorization and not from a malformed request.
func TestAuthorization(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	server := servertest.Start(t)

	var operationIDs []string
	for pattern, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
			t.Run(operation.OperationID, func(t *testing.T) { checkRoute(t, server, operation.OperationID, method, pattern) })
		}
	}
	require.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(fixture{}.getRouteCases())))

	events := spec.Extensions["x-socket-events"].(jsonObject)["client"].(jsonObject)
	for name := range events {
		t.Run(name, func(t *testing.T) { checkEvent(t, server, name) })
	}
	require.ElementsMatch(t, slices.Collect(maps.Keys(events)), slices.Collect(maps.Keys(fixture{}.getEventCases())))
}

// refusedToken is a token that authenticates nobody.
type refusedToken struct {
	name, token string
	reason      api.UnauthorizedReason
}

// caller is a valid token, and the error that it gets, or nil if it is allowed.
type caller struct {
	name, token   string
	expectedError *apierror.Error
}

func createRefusedTokens(t *testing.T, server *servertest.Server, f fixture) []refusedToken {
	t.Helper()
	expired, deactivated := server.SignInColleague(t, f.owner), server.SignInColleague(t, f.owner)
	server.Exec(t, `UPDATE sessions SET expires_at = now() WHERE member_id = $1`, expired.ID)
	_, err := server.Store.DeactivateMember(t.Context(), deactivated.Email)
	require.NoError(t, err)
	// The owner's claims under the screen's signature.
	tampered := f.owner.Token[:strings.LastIndex(f.owner.Token, ".")] + f.screen.Token[strings.LastIndex(f.screen.Token, "."):]
	return []refusedToken{
		{"no token", "", api.UnauthorizedReasonInvalid},
		{"expired token", expired.Token, api.UnauthorizedReasonExpired},
		{"tampered token", tampered, api.UnauthorizedReasonInvalid},
		{"deactivated member", deactivated.Token, api.UnauthorizedReasonDeactivated},
	}
}

// createCallers returns the refused callers first, since a success may delete the object.
func createCallers(t *testing.T, server *servertest.Server, f fixture, rule access) []caller {
	t.Helper()
	outsider := caller{name: "another organization's member", token: server.SignInNewMember(t).Token}
	screen := caller{name: "screen", token: f.screen.Token}
	owner := caller{name: "owner", token: f.owner.Token}
	if rule == owningMember || rule == owningMemberOrScreen {
		outsider.expectedError = apierror.NotFound
	}
	if rule == anyMember || rule == owningMember {
		screen.expectedError = apierror.Forbidden
	}
	if rule == screenOnly {
		outsider.expectedError, owner.expectedError = apierror.Forbidden, apierror.Forbidden
		return []caller{outsider, owner, screen}
	}
	return []caller{outsider, screen, owner}
}

func checkRoute(t *testing.T, server *servertest.Server, operationID, method, pattern string) {
	f := newFixture(t, server)
	testCase, hasCase := f.getRouteCases()[operationID]
	require.True(t, hasCase, "add %s to getRouteCases", operationID)
	path := strings.NewReplacer("{showId}", f.showID.String(), "{stageId}", f.stageID.String(),
		"{screenId}", f.screen.ID.String(), "{importId}", f.importID.String()).Replace(pattern)
	sendAs := func(token string) servertest.Response {
		return sendRequest(t, server.NewClient(token), method, path, testCase.body)
	}

	if testCase.access == public {
		requireSuccess(t, sendAs(""))
		// A code is spent by now, but no token may change how a public route treats its caller.
		expectedStatus := sendAs("").Status
		for _, refused := range createRefusedTokens(t, server, f) {
			sendAs(refused.token).RequireStatus(t, expectedStatus)
		}
		for _, caller := range createCallers(t, server, f, public) {
			sendAs(caller.token).RequireStatus(t, expectedStatus)
		}
		return
	}
	for _, refused := range createRefusedTokens(t, server, f) {
		require.Equal(t, &refused.reason, sendAs(refused.token).RequireError(t, apierror.Unauthorized).Reason, refused.name)
	}
	for _, caller := range createCallers(t, server, f, testCase.access) {
		t.Log("as", caller.name)
		response := sendAs(caller.token)
		if caller.expectedError != nil {
			response.RequireError(t, caller.expectedError)
		} else {
			requireSuccess(t, response)
		}
		if caller.token != f.owner.Token && testCase.access == anyMember {
			requireNoFixtureData(t, f, response.Body)
		}
	}
}

func checkEvent(t *testing.T, server *servertest.Server, name string) {
	f := newFixture(t, server)
	testCase, hasCase := f.getEventCases()[name]
	require.True(t, hasCase, "add %s to getEventCases", name)

	// These never get a socket to emit on.
	for _, refused := range createRefusedTokens(t, server, f) {
		refusal := sockettest.RequireHandshakeError(t, server.URL, refused.token)
		require.Equal(t, apierror.Unauthorized.WithReason(refused.reason).Body, refusal, refused.name)
	}
	for _, caller := range createCallers(t, server, f, testCase.access) {
		reply, err := sockettest.Connect(t, server.URL, caller.token).Call(name, testCase.body)
		require.NoError(t, err, caller.name)
		var acknowledgement api.ErrorAcknowledgement
		require.NoError(t, json.Unmarshal(reply, &acknowledgement))
		var expectedError api.ActionError
		if caller.expectedError != nil {
			expectedError = caller.expectedError.Acknowledgement().Error
		}
		require.Equal(t, expectedError, acknowledgement.Error, "as %s: %s", caller.name, reply)
		if caller.token != f.owner.Token && testCase.access == anyMember {
			requireNoFixtureData(t, f, reply)
		}
	}
}

func requireSuccess(t *testing.T, response servertest.Response) {
	t.Helper()
	require.Contains(t, []int{http.StatusOK, http.StatusCreated, http.StatusNoContent}, response.Status, "body: %s", response.Body)
}

func requireNoFixtureData(t *testing.T, f fixture, reply []byte) {
	t.Helper()
	for _, id := range []api.ID{f.showID, f.screen.ID, f.emergencyID, f.helpRequestID} {
		require.NotContains(t, string(reply), id.String())
	}
}
