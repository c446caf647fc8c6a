package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/sockettest"
)

// joinShow connects a member who has seen every earlier broadcast.
func (f showFixture) joinShow() *sockettest.Client {
	client := sockettest.Connect(f.t, f.URL, f.member.Token)
	sockettest.Request[api.ShowJoinAcknowledgement](f.t, client, "show.join", api.ShowJoin{ShowID: f.showID})
	f.takeEventNames(client)
	return client
}

// takeEventNames removes the events that were committed so far, and returns their
// names. Broadcasts arrive in commit order, so a flash marks the end.
func (f showFixture) takeEventNames(client *sockettest.Client) []string {
	f.t.Helper()
	f.applyCue(api.CueKindFlash, 0, nil)
	names := []string{}
	for {
		event, err := client.TakeEvent(func(api.ServerEvent) bool { return true })
		require.NoError(f.t, err)
		if event.Name == "cue.sent" {
			return names
		}
		names = append(names, event.Name)
	}
}

func (f showFixture) connectMonitor(stageID uuid.UUID) *sockettest.Client {
	client := sockettest.Connect(f.t, f.URL, f.member.PairScreen(f.t, stageID, api.ScreenRoleMonitor).Token)
	sockettest.Request[api.ScreenHelloAcknowledgement](f.t, client, "screen.hello", struct{}{})
	return client
}

// keepOnlyMainStage removes "Tent" and gives "Main" a name.
func (f showFixture) keepOnlyMainStage(name string) {
	f.t.Helper()
	show := f.getSnapshot().Show
	_, err := f.Store.UpdateShow(f.t.Context(), f.actor.OrganizationID, f.showID, api.UpdateShowRequest{
		Version: show.Version, Name: show.Name, Date: show.Date, TimeZone: show.TimeZone,
		Stages: []api.StageInput{{ID: &f.mainID, Name: name}},
	})
	require.NoError(f.t, err)
}

func TestFirstLiveSetOfAShowEmitsShowsChanged(t *testing.T) {
	f := createShowFixture(t)
	client := f.joinShow()

	f.createRunningSet(f.mainID, "A")

	assert.Equal(t, []string{"order.changed", "set.updated", "shows.changed"}, f.takeEventNames(client))
}

func TestSecondLiveSetOfAShowDoesNotEmitShowsChanged(t *testing.T) {
	f := createShowFixture(t)
	f.createRunningSet(f.tentID, "A")
	client := f.joinShow()

	f.createRunningSet(f.mainID, "B")

	assert.Equal(t, []string{"order.changed", "set.updated"}, f.takeEventNames(client))
}

func TestEndOfTheLastLiveSetEmitsShowsChanged(t *testing.T) {
	f := createShowFixture(t)
	running := f.createRunningSet(f.mainID, "A")
	client := f.joinShow()

	f.applyCommand(api.SetCommandNameEnd, running, instant.Now())

	assert.Equal(t, []string{"set.updated", "shows.changed"}, f.takeEventNames(client))
}

func TestRepeatedActionIsNotBroadcastAgain(t *testing.T) {
	f := createShowFixture(t)
	command := newCreateCommand(f.mainID, "A")
	f.requireEvents(f.sendSetCommand(command))
	client := f.joinShow()

	f.requireEvents(f.sendSetCommand(command))

	assert.Empty(t, f.takeEventNames(client))
}

func TestRejectedActionIsNotBroadcast(t *testing.T) {
	f := createShowFixture(t)
	pending := f.createSet(f.mainID, "A")
	client := f.joinShow()

	_, err := f.sendSetCommand(newSetCommand(api.SetCommandNamePause, pending))

	require.ErrorIs(t, err, apierror.InvalidState)
	assert.Empty(t, f.takeEventNames(client))
}

func TestRepeatedHelpReasonIsNotBroadcast(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	f.requestHelp(screen, "mic")
	client := f.joinShow()

	f.requireEvents(f.sendHelpRequest(screen, newHelpRequestCreate("mic")))

	assert.NotContains(t, f.takeEventNames(client), "help.updated")
}

func TestNewShowEmitsShowsChanged(t *testing.T) {
	f := createShowFixture(t)
	client := f.joinShow()

	f.member.CreateShow(t, "Main")

	assert.Equal(t, []string{"shows.changed"}, f.takeEventNames(client))
}

func TestEditedShowEmitsShowUpdatedAndShowsChanged(t *testing.T) {
	f := createShowFixture(t)
	client := f.joinShow()

	f.keepOnlyMainStage("Main")

	assert.Equal(t, []string{"show.updated", "shows.changed"}, f.takeEventNames(client))
}

func TestRenamedStageReachesMembersThroughScreenStatus(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	client := f.joinShow()

	f.keepOnlyMainStage("Pyramid")

	client.WaitForScreenStatus(t, screen.ID, func(status api.PairedScreen) bool { return *status.StageName == "Pyramid" })
}

func TestScreenOfARemovedStageGetsScreenUpdated(t *testing.T) {
	f := createShowFixture(t)
	monitor := f.connectMonitor(f.tentID)

	f.keepOnlyMainStage("Main")

	sockettest.WaitForEvent[any](t, monitor, "screen.updated")
	assert.Nil(t, sockettest.Request[api.ScreenHelloAcknowledgement](t, monitor, "screen.hello", struct{}{}).Screen.StageID)
}

func TestRemovingAStageResolvesItsHelpRequests(t *testing.T) {
	f := createShowFixture(t)
	f.requestHelp(f.pairMonitor(f.tentID), "mic")
	client := f.joinShow()

	f.keepOnlyMainStage("Main")

	assert.Equal(t, api.HelpRequestStateResolved, sockettest.WaitForEvent[api.HelpChanged](t, client, "help.updated").HelpRequest.State)
}

func TestDeletingAShowClearsItsEmergencies(t *testing.T) {
	f := createShowFixture(t)
	emergency := f.raiseEmergency(nil, "Lightning")
	client := f.joinShow()

	require.NoError(t, f.Store.DeleteShow(t.Context(), f.actor.OrganizationID, f.showID))

	assert.Equal(t, emergency.ID, sockettest.WaitForEvent[api.EmergencyChanged](t, client, "emergency.cleared").Emergency.ID)
}
