package realtime_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/sockettest"
)

func TestBroadcastCarriesTheEventOfTheAcknowledgement(t *testing.T) {
	f := newFixture(t)
	screen, _ := f.connectScreen(t, f.mainStage)

	acknowledged := f.sendCue(t, f.mainStage)[0]

	for _, client := range []*sockettest.Client{f.operator, screen} {
		event, err := client.TakeEvent(func(event api.ServerEvent) bool { return event.Name == "cue.sent" })
		require.NoError(t, err)
		require.JSONEq(t, string(acknowledged.Payload), string(event.Payload))
	}
}

func TestScreenReceivesOnlyItsOwnStageEvents(t *testing.T) {
	f := newFixture(t)
	screen, screenRecord := f.connectScreen(t, f.mainStage)
	f.operator.WaitForScreenStatus(t, screenRecord.ID, isOnline)
	otherScreen, _ := f.connectScreen(t, f.sideStage)

	f.operator.Apply(t, "set.command", sockettest.NewSetCreation(f.sideStage, uuid.New()))
	f.raiseEmergency(t, f.sideStage)
	otherScreen.Apply(t, "help.request", sockettest.NewAction(JSON{"helpRequestId": uuid.New(), "reason": "mic"}))
	f.member.CreateShow(t, "Other")
	f.sendCue(t, f.sideStage)
	f.sendCue(t, f.mainStage)

	require.Equal(t, f.mainStage, waitForCueStage(t, screen))
	require.Empty(t, screen.ListEventNames())
}

func TestEmergencyForAllStagesReachesEveryScreen(t *testing.T) {
	f := newFixture(t)
	mainScreen, _ := f.connectScreen(t, f.mainStage)
	sideScreen, _ := f.connectScreen(t, f.sideStage)

	f.raiseEmergency(t, nil)

	for _, screen := range []*sockettest.Client{mainScreen, sideScreen} {
		require.Equal(t, "Weather hold", sockettest.WaitForEvent[api.EmergencyChanged](t, screen, "emergency.raised").Emergency.Text)
	}
}

func TestHelpRequestReachesAMemberWithNoShowOpen(t *testing.T) {
	f := newFixture(t)
	colleague := sockettest.Connect(t, f.URL, f.SignInColleague(t, f.member).Token)
	screen, _ := f.connectScreen(t, f.mainStage)

	screen.Apply(t, "help.request", sockettest.NewAction(JSON{"helpRequestId": uuid.New(), "reason": "mic"}))

	require.Equal(t, "mic", sockettest.WaitForEvent[api.HelpChanged](t, colleague, "help.created").HelpRequest.Reason)
}

func TestHelpReceiptReachesTheScreenThatAsked(t *testing.T) {
	f := newFixture(t)
	screen, _ := f.connectScreen(t, f.mainStage)
	helpRequestID := uuid.New()
	screen.Apply(t, "help.request", sockettest.NewAction(JSON{"helpRequestId": helpRequestID, "reason": "mic"}))

	require.NoError(t, f.operator.WriteText(`42["help.receive",{"helpRequestId":"`+helpRequestID.String()+`"}]`))

	require.True(t, sockettest.WaitForEvent[api.HelpChanged](t, screen, "help.updated").HelpRequest.IsDelivered)
}

func TestShowJoinReplacesThePreviousShow(t *testing.T) {
	f := newFixture(t)
	otherShow := f.member.CreateShow(t, "Tent")
	joinShow(t, f.operator, otherShow.Show.ID)

	f.sendCue(t, f.mainStage)
	f.sendCue(t, otherShow.Stages[0].ID)

	require.Equal(t, otherShow.Stages[0].ID, waitForCueStage(t, f.operator))
}

func TestRefusedShowJoinSubscribesToNothing(t *testing.T) {
	f := newFixture(t)
	outsider := f.SignInNewMember(t)
	client := sockettest.Connect(t, f.URL, outsider.Token)
	require.Equal(t, api.ActionErrorNotFound, client.RequestError(t, "show.join", api.ShowJoin{ShowID: f.showID}).Error)

	f.sendCue(t, f.mainStage)
	f.raiseEmergency(t, nil)
	outsider.CreateShow(t, "Own")

	sockettest.WaitForEvent[any](t, client, "shows.changed")
	require.Empty(t, client.ListEventNames())
}

func TestReassignedScreenLeavesItsStageAtOnceAndJoinsTheNewOneOnHello(t *testing.T) {
	f := newFixture(t)
	client, screen := f.connectScreen(t, f.mainStage)

	f.member.Send(t, "PUT", "/screens/"+screen.ID.String(), JSON{"name": "Wedge", "role": "monitor", "stageId": f.sideStage}).
		RequireStatus(t, http.StatusOK)
	f.sendCue(t, f.mainStage)
	sockettest.WaitForEvent[any](t, client, "screen.updated")
	require.Equal(t, f.sideStage, sendHello(t, client).Snapshot.Stages[0].ID)
	f.sendCue(t, f.sideStage)

	require.Equal(t, f.sideStage, waitForCueStage(t, client))
}

func TestScreenThatJoinsDuringActionsMissesNoRevision(t *testing.T) {
	const cueCount = 60
	f := newFixture(t)
	token := f.member.PairScreen(t, f.mainStage, api.ScreenRoleMonitor).Token
	clients := make([]*sockettest.Client, 20)
	for index := range clients {
		clients[index] = sockettest.Connect(t, f.URL, token)
	}
	for range cueCount {
		_, err := f.operator.Send("cue.send", sockettest.NewAction(JSON{"stageId": f.mainStage, "kind": "wrap_up"}))
		require.NoError(t, err)
	}
	revisions := make([]int, len(clients))
	for index, client := range clients {
		revisions[index] = sendHello(t, client).Snapshot.Stages[0].Revision
	}
	finalRevision := joinShow(t, f.operator, f.showID).Stages[0].Revision

	for index, client := range clients {
		for revision := revisions[index]; revision < finalRevision; {
			received := sockettest.WaitForEvent[api.CueSent](t, client, "cue.sent").Revision
			require.LessOrEqual(t, received, revision+1)
			revision = max(revision, received)
		}
	}
}
