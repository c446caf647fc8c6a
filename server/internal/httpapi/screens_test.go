package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

// screenFixture is a show with the stages Main and Tent, and a monitor on Main.
type screenFixture struct {
	server                 *servertest.Server
	member                 servertest.Member
	showID, mainID, tentID uuid.UUID
	screen                 servertest.Screen
	screenPath             string
}

func newScreenFixture(t *testing.T) screenFixture {
	t.Helper()
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	snapshot := member.CreateShow(t, "Main", "Tent")
	screen := member.PairScreen(t, snapshot.Stages[0].ID, api.ScreenRoleMonitor)
	return screenFixture{server, member, snapshot.Show.ID, snapshot.Stages[0].ID, snapshot.Stages[1].ID, screen, "/screens/" + screen.ID.String()}
}

func (f screenFixture) listScreens(t *testing.T) []api.PairedScreen {
	t.Helper()
	return servertest.Decode[api.ListScreens200JSONResponse](t, f.member.Send(t, "GET", "/screens", nil), http.StatusOK).Screens
}

func (f screenFixture) putScreen(t *testing.T, name string, stageID *uuid.UUID) servertest.Response {
	t.Helper()
	return f.member.Send(t, "PUT", f.screenPath, servertest.JSON{"name": name, "role": "board", "stageId": stageID})
}

func (f screenFixture) postScreenMove(t *testing.T, fromShowID, toShowID uuid.UUID) servertest.Response {
	t.Helper()
	return f.member.Send(t, "POST", "/shows/"+toShowID.String()+"/screen-moves", servertest.JSON{"fromShowId": fromShowID})
}

// blackOutScreen returns the socket, joined to the show, that sent the cue.
func (f screenFixture) blackOutScreen(t *testing.T) *sockettest.Client {
	t.Helper()
	socket := sockettest.Connect(t, f.server.URL, f.member.Token)
	sockettest.Request[api.ShowJoinAcknowledgement](t, socket, "show.join", api.ShowJoin{ShowID: f.showID})
	socket.Apply(t, "cue.send", api.CueSend{
		ActionID: uuid.New(), IssuedAt: instant.Now(), StageID: f.mainID, Kind: api.CueKindBlackout, ScreenID: &f.screen.ID,
	})
	return socket
}

func (f screenFixture) getMainStage(t *testing.T) api.Stage {
	t.Helper()
	return servertest.Decode[api.Snapshot](t, f.member.Send(t, "GET", "/shows/"+f.showID.String()+"/snapshot", nil), http.StatusOK).Stages[0]
}

func TestScreenListOmitsUnusedPairCodes(t *testing.T) {
	f := newScreenFixture(t)
	f.member.CreatePairCode(t, f.mainID, api.ScreenRoleBoard)
	require.Equal(t, []api.PairedScreen{f.screen.PairedScreen}, f.listScreens(t))
}

func TestScreenUpdateIsStored(t *testing.T) {
	f := newScreenFixture(t)
	screen := servertest.Decode[api.PairedScreen](t, f.putScreen(t, " Bar ", &f.tentID), http.StatusOK)
	require.Equal(t, []any{"Bar", api.ScreenRoleBoard, new("Tent")}, []any{screen.Name, screen.Role, screen.StageName})
	require.Equal(t, []api.PairedScreen{screen}, f.listScreens(t))
}

func TestScreenCanBeLeftWithoutAStage(t *testing.T) {
	f := newScreenFixture(t)
	require.Nil(t, servertest.Decode[api.PairedScreen](t, f.putScreen(t, "Spare", nil), http.StatusOK).StageID)
}

func TestReassignedScreenIsNotifiedAndGetsOnlyItsNewStage(t *testing.T) {
	f := newScreenFixture(t)
	socket := sockettest.Connect(t, f.server.URL, f.screen.Token)
	f.putScreen(t, "Bar", &f.tentID).RequireStatus(t, http.StatusOK)
	sockettest.WaitForEvent[any](t, socket, "screen.updated")
	stages := sockettest.Request[api.ScreenHelloAcknowledgement](t, socket, "screen.hello", servertest.JSON{}).Snapshot.Stages
	require.Len(t, stages, 1)
	require.Equal(t, f.tentID, stages[0].ID)
}

func TestInvalidScreenNameIsRefused(t *testing.T) {
	f := newScreenFixture(t)
	for _, name := range []string{" ", strings.Repeat("a", 121), "a\x00"} {
		f.putScreen(t, name, &f.mainID).RequireError(t, apierror.InvalidInput)
		f.member.Send(t, "POST", "/screens/pair-codes", servertest.JSON{"name": name, "role": "board", "stageId": f.mainID}).
			RequireError(t, apierror.InvalidInput)
	}
}

func TestScreenCannotMoveToOrFromAnotherOrganization(t *testing.T) {
	f := newScreenFixture(t)
	foreignShow := f.server.SignInNewMember(t).CreateShow(t, "Main")
	f.putScreen(t, "Bar", &foreignShow.Stages[0].ID).RequireError(t, apierror.NotFound)
	f.postScreenMove(t, f.showID, foreignShow.Show.ID).RequireError(t, apierror.NotFound)
	f.postScreenMove(t, foreignShow.Show.ID, f.showID).RequireError(t, apierror.NotFound)
	require.Equal(t, []api.PairedScreen{f.screen.PairedScreen}, f.listScreens(t))
}

func TestReassignedScreenLosesItsCueEvenWhenItReturns(t *testing.T) {
	f := newScreenFixture(t)
	f.blackOutScreen(t)
	f.putScreen(t, "Bar", &f.tentID).RequireStatus(t, http.StatusOK)
	f.putScreen(t, "Bar", &f.mainID).RequireStatus(t, http.StatusOK)
	require.Empty(t, f.getMainStage(t).ScreenCues)
}

func TestLostScreenCueRaisesTheRevisionAndTellsOperators(t *testing.T) {
	f := newScreenFixture(t)
	socket := f.blackOutScreen(t)
	oldRevision := f.getMainStage(t).Revision
	f.putScreen(t, "Bar", &f.tentID).RequireStatus(t, http.StatusOK)
	require.Equal(t, f.showID, sockettest.WaitForEvent[api.ShowUpdated](t, socket, "show.updated").ShowID)
	require.Equal(t, oldRevision+1, f.getMainStage(t).Revision)
}

func TestRenamedScreenKeepsItsCue(t *testing.T) {
	f := newScreenFixture(t)
	f.blackOutScreen(t)
	f.putScreen(t, "Bar", &f.mainID).RequireStatus(t, http.StatusOK)
	require.Len(t, f.getMainStage(t).ScreenCues, 1)
}

func TestScreenMoveMatchesStagesByName(t *testing.T) {
	f := newScreenFixture(t)
	f.member.PairScreen(t, f.tentID, api.ScreenRoleBoard)
	saturday := f.member.CreateShow(t, "Forest", "MAIN")
	result := servertest.Decode[api.MoveScreens200JSONResponse](t, f.postScreenMove(t, f.showID, saturday.Show.ID), http.StatusOK)
	require.Equal(t, api.MoveScreens200JSONResponse{MovedCount: 1, UnmatchedScreenNames: []string{"board"}}, result)
	screens := f.listScreens(t)
	require.Equal(t, []uuid.UUID{f.tentID, saturday.Stages[1].ID}, []uuid.UUID{*screens[0].StageID, *screens[1].StageID})
}

func TestScreenMoveWithinOneShowIsRefused(t *testing.T) {
	f := newScreenFixture(t)
	f.postScreenMove(t, f.showID, f.showID).RequireError(t, apierror.InvalidInput)
}

func TestOppositeScreenMovesAndKeyChangesDoNotDeadlock(t *testing.T) {
	f := newScreenFixture(t)
	saturday := f.member.CreateShow(t, "Main")
	f.member.PairScreen(t, saturday.Stages[0].ID, api.ScreenRoleBoard)
	counts := servertest.SendConcurrently(30, func(index int) servertest.Response {
		switch index % 3 {
		case 0:
			return f.postScreenMove(t, f.showID, saturday.Show.ID)
		case 1:
			return f.postScreenMove(t, saturday.Show.ID, f.showID)
		default:
			return f.member.Send(t, "POST", "/auth/sign-out-others", nil)
		}
	})
	require.Equal(t, map[api.ErrorCode]int{"": 30}, counts)
}

func TestUnpairingEndsTheTokenAndTheSocketAtOnce(t *testing.T) {
	f := newScreenFixture(t)
	socket := sockettest.Connect(t, f.server.StartPeer(t).URL, f.screen.Token)
	f.member.Send(t, "DELETE", f.screenPath, nil).RequireStatus(t, http.StatusNoContent)
	socket.RequireClosed(t, time.Second)
	require.Equal(t, new(api.UnauthorizedReasonUnpaired), sockettest.RequireHandshakeError(t, f.server.URL, f.screen.Token).Reason)
}

func TestScreenUnpairsOnlyItself(t *testing.T) {
	f := newScreenFixture(t)
	board := f.member.PairScreen(t, f.mainID, api.ScreenRoleBoard)
	f.screen.Send(t, "POST", "/screens/unpair", nil).RequireStatus(t, http.StatusNoContent)
	require.Equal(t, []api.PairedScreen{board.PairedScreen}, f.listScreens(t))
}

func TestResyncReachesTheScreen(t *testing.T) {
	f := newScreenFixture(t)
	socket := sockettest.Connect(t, f.server.URL, f.screen.Token)
	f.member.Send(t, "POST", f.screenPath+"/resync", nil).RequireStatus(t, http.StatusNoContent)
	sockettest.WaitForEvent[any](t, socket, "screen.resync")
}
