package postgres_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/postgres"
	"setcall/server/internal/servertest"
)

func newHelpRequestCreate(reason string) api.HelpRequestCreate {
	return api.HelpRequestCreate{ActionID: uuid.New(), IssuedAt: instant.Now(), HelpRequestID: uuid.New(), Reason: reason}
}

func (f showFixture) sendHelpRequest(actor postgres.Actor, create api.HelpRequestCreate) ([]api.ServerEvent, error) {
	return f.Store.CreateHelpRequest(f.t.Context(), actor, create)
}

func (f showFixture) requestHelp(screen postgres.Actor, reason string) api.HelpRequest {
	f.t.Helper()
	events := f.requireEvents(f.sendHelpRequest(screen, newHelpRequestCreate(reason)))
	return decodeOnlyEvent[api.HelpChanged](f.t, events, "help.created").HelpRequest
}

func (f showFixture) sendHelpUpdate(id uuid.UUID, state api.HelpRequestState) ([]api.ServerEvent, error) {
	update := api.HelpUpdate{ActionID: uuid.New(), IssuedAt: instant.Now(), HelpRequestID: id, State: state}
	return f.Store.UpdateHelpRequest(f.t.Context(), f.actor, update)
}

func (f showFixture) requireHelpUpdated(events []api.ServerEvent, err error) api.HelpRequest {
	f.t.Helper()
	return decodeOnlyEvent[api.HelpChanged](f.t, f.requireEvents(events, err), "help.updated").HelpRequest
}

func TestHelpRequestAcknowledgesTheStoredRequest(t *testing.T) {
	f := createShowFixture(t)

	request := f.requestHelp(f.pairMonitor(f.mainID), "mic")

	assert.Equal(t, api.HelpRequestStateOpen, request.State)
	assert.Equal(t, []api.HelpRequest{request}, f.getMemberHello().HelpRequests)
}

func TestHelpRequestNamesTheLiveArtistOfTheScreensStage(t *testing.T) {
	f := createShowFixture(t)
	f.createRunningSet(f.mainID, "A")
	f.createRunningSet(f.tentID, "B")

	assert.Equal(t, new("B"), f.requestHelp(f.pairMonitor(f.tentID), "mic").Artist)
}

func TestRelayOfAResolvedRequestCreatesNothing(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	resolved := f.requireHelpUpdated(f.sendHelpUpdate(f.requestHelp(screen, "mic").ID, api.HelpRequestStateResolved))
	relayed := newHelpRequestCreate("mic")
	relayed.HelpRequestID, relayed.ScreenID = resolved.ID, &screen.ID

	assert.Equal(t, resolved, f.requireHelpUpdated(f.sendHelpRequest(f.actor, relayed)))
}

func TestScreenAndRelayWithTheSameActionIDCreateOneRequest(t *testing.T) {
	f := createShowFixture(t)
	senders := []postgres.Actor{f.pairMonitor(f.mainID), f.actor}
	create := newHelpRequestCreate("mic")
	create.ScreenID = &senders[0].ID

	failures := sendConcurrently(len(senders), func(index int) ([]api.ServerEvent, error) {
		return f.sendHelpRequest(senders[index], create)
	})

	assert.Empty(t, failures)
	assert.Len(t, f.getMemberHello().HelpRequests, 1)
}

func TestRelayWithoutScreenIDIsRefused(t *testing.T) {
	f := createShowFixture(t)

	_, err := f.sendHelpRequest(f.actor, newHelpRequestCreate("mic"))

	assert.ErrorIs(t, err, apierror.InvalidInput)
}

func TestRepeatedReasonAcknowledgesTheOpenRequest(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	first := f.requestHelp(screen, "mic")

	assert.Equal(t, first, f.requireHelpUpdated(f.sendHelpRequest(screen, newHelpRequestCreate(" Mic "))))
}

func TestReasonOfAResolvedRequestCreatesANewOne(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	resolved := f.requireHelpUpdated(f.sendHelpUpdate(f.requestHelp(screen, "mic").ID, api.HelpRequestStateResolved))

	assert.NotEqual(t, resolved.ID, f.requestHelp(screen, "mic").ID)
}

func TestReasonOfAnAcknowledgedRequestCreatesANewOne(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	acknowledged := f.requireHelpUpdated(f.sendHelpUpdate(f.requestHelp(screen, "mic").ID, api.HelpRequestStateAcknowledged))

	assert.NotEqual(t, acknowledged.ID, f.requestHelp(screen, "mic").ID)
}

func TestAcknowledgedRequestsDoNotCountTowardTheLimit(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	for index := range 5 {
		request := f.requestHelp(screen, fmt.Sprint("reason ", index))
		f.requireHelpUpdated(f.sendHelpUpdate(request.ID, api.HelpRequestStateAcknowledged))
	}

	assert.Equal(t, "mic", f.requestHelp(screen, "mic").Reason)
}

func TestSixthOpenRequestIsRefused(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	for index := range 5 {
		f.requestHelp(screen, fmt.Sprint("reason ", index))
	}

	_, err := f.sendHelpRequest(screen, newHelpRequestCreate("mic"))

	assert.ErrorIs(t, err, apierror.InvalidState)
}

func TestScreenCannotRequestHelpForAnotherScreen(t *testing.T) {
	f := createShowFixture(t)
	create := newHelpRequestCreate("mic")
	create.ScreenID = new(f.pairMonitor(f.tentID).ID)

	_, err := f.sendHelpRequest(f.pairMonitor(f.mainID), create)

	assert.ErrorIs(t, err, apierror.Forbidden)
}

func TestScreenCannotReadAnotherScreensRequestByItsID(t *testing.T) {
	f := createShowFixture(t)
	create := newHelpRequestCreate("mic")
	create.HelpRequestID = f.requestHelp(f.pairMonitor(f.tentID), "water").ID

	_, err := f.sendHelpRequest(f.pairMonitor(f.mainID), create)

	assert.ErrorIs(t, err, apierror.InvalidInput)
}

func TestScreenWithoutAStageCannotRequestHelp(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	f.Exec(t, `UPDATE screens SET stage_id = NULL`)

	_, err := f.sendHelpRequest(screen, newHelpRequestCreate("mic"))

	assert.ErrorIs(t, err, apierror.InvalidState)
}

func TestAcknowledgedRequestNamesTheMemberOnTheScreen(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)

	request := f.requireHelpUpdated(f.sendHelpUpdate(f.requestHelp(screen, "mic").ID, api.HelpRequestStateAcknowledged))

	assert.Equal(t, new("Ana"), request.HandledByName)
	assert.Equal(t, []api.HelpRequest{request}, f.getScreenHello(screen).HelpRequests)
}

func TestBackwardUpdateSucceedsAndChangesNothing(t *testing.T) {
	f := createShowFixture(t)
	resolved := f.requireHelpUpdated(f.sendHelpUpdate(f.requestHelp(f.pairMonitor(f.mainID), "mic").ID, api.HelpRequestStateResolved))
	f.actor = f.createColleague()

	f.requireHelpUpdated(f.sendHelpUpdate(resolved.ID, api.HelpRequestStateAcknowledged))

	assert.Equal(t, []api.HelpRequest{resolved}, f.getMemberHello().HelpRequests)
}

func TestRequestOutlivesItsUnpairedScreen(t *testing.T) {
	f := createShowFixture(t)
	request := f.requestHelp(f.pairMonitor(f.mainID), "mic")

	f.member.Send(t, "DELETE", "/screens/"+request.ScreenID.String(), nil).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, []api.HelpRequest{request}, f.getMemberHello().HelpRequests)
}

func TestOwnOrganizationMarksARequestDelivered(t *testing.T) {
	f := createShowFixture(t)
	request := f.requestHelp(f.pairMonitor(f.mainID), "mic")

	require.NoError(t, f.Store.MarkHelpRequestDelivered(t.Context(), f.actor.OrganizationID, request.ID))

	assert.True(t, f.getMemberHello().HelpRequests[0].IsDelivered)
}

func TestAnotherOrganizationCannotMarkARequestDelivered(t *testing.T) {
	f := createShowFixture(t)
	request := f.requestHelp(f.pairMonitor(f.mainID), "mic")

	require.ErrorIs(t, f.Store.MarkHelpRequestDelivered(t.Context(), f.CreateOrganization(t), request.ID), apierror.NotFound)

	assert.False(t, f.getMemberHello().HelpRequests[0].IsDelivered)
}

func TestScreenCannotFillTheActionLogWithAnOversizedReason(t *testing.T) {
	f := createShowFixture(t)

	_, err := f.sendHelpRequest(f.pairMonitor(f.mainID), newHelpRequestCreate(strings.Repeat("a", 100_000)))

	require.ErrorIs(t, err, apierror.InvalidInput)
	assert.Zero(t, servertest.QueryValue[int](t, f.Server, `SELECT count(*) FROM action_log`))
}
