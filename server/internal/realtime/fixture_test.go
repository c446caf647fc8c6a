package realtime_test

import (
	"testing"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

type JSON = servertest.JSON

func TestMain(m *testing.M) {
	servertest.RunTests(m)
}

// fixture is a show with two stages, and an operator who has joined it.
type fixture struct {
	*servertest.Server
	member                       servertest.Member
	operator                     *sockettest.Client
	showID, mainStage, sideStage uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	snapshot := member.CreateShow(t, "Main", "Side")
	f := fixture{
		Server: server, member: member, operator: sockettest.Connect(t, server.URL, member.Token),
		showID: snapshot.Show.ID, mainStage: snapshot.Stages[0].ID, sideStage: snapshot.Stages[1].ID,
	}
	joinShow(t, f.operator, f.showID)
	return f
}

func joinShow(t *testing.T, client *sockettest.Client, showID uuid.UUID) api.Snapshot {
	t.Helper()
	return sockettest.Request[api.ShowJoinAcknowledgement](t, client, "show.join", api.ShowJoin{ShowID: showID}).Snapshot
}

func sendHello(t *testing.T, client *sockettest.Client) api.ScreenHelloAcknowledgement {
	t.Helper()
	return sockettest.Request[api.ScreenHelloAcknowledgement](t, client, "screen.hello", JSON{})
}

// connectScreen pairs a monitor and sends its screen.hello.
func (f fixture) connectScreen(t *testing.T, stageID uuid.UUID) (*sockettest.Client, servertest.Screen) {
	t.Helper()
	screen := f.member.PairScreen(t, stageID, api.ScreenRoleMonitor)
	client := sockettest.Connect(t, f.URL, screen.Token)
	sendHello(t, client)
	return client, screen
}

func (f fixture) sendCue(t *testing.T, stageID uuid.UUID) []api.ServerEvent {
	t.Helper()
	return f.operator.Apply(t, "cue.send", sockettest.NewAction(JSON{"stageId": stageID, "kind": "wrap_up"}))
}

// raiseEmergency takes a stage id, or nil for all stages.
func (f fixture) raiseEmergency(t *testing.T, stageID any) {
	t.Helper()
	f.operator.Apply(t, "emergency.raise", sockettest.NewAction(JSON{
		"showId": f.showID, "emergencyId": uuid.New(), "stageId": stageID, "text": "Weather hold",
	}))
}

// waitForCueStage returns the stage of the next cue.sent. Events keep commit
// order, so a client that receives a later cue was not sent an earlier one.
func waitForCueStage(t *testing.T, client *sockettest.Client) uuid.UUID {
	t.Helper()
	return sockettest.WaitForEvent[api.CueSent](t, client, "cue.sent").StageID
}
