package postgres_test

import (
	"context"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/postgres"
	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

// beginTentRemoval blocks the removal of "Tent" between its reads and its
// deletion. The returned function lets it commit.
func (f showFixture) beginTentRemoval() (finish func()) {
	unlock := f.HoldLock(f.t, `SELECT FROM stages WHERE id = $1 FOR NO KEY UPDATE`, f.mainID)
	current := f.getSnapshot().Show
	responses := f.member.SendAsync(f.t, "PUT", "/shows/"+f.showID.String(), api.UpdateShowRequest{
		Version: current.Version, Name: current.Name, Date: current.Date, TimeZone: current.TimeZone,
		Stages: []api.StageInput{{ID: &f.mainID, Name: "Main"}},
	})
	f.WaitUntilBlocked(f.t, 1)
	return func() {
		unlock()
		(<-responses).RequireStatus(f.t, http.StatusOK)
	}
}

func TestPairCodeForAStageThatIsBeingRemovedIsNotFound(t *testing.T) {
	f := createShowFixture(t)
	finishRemoval := f.beginTentRemoval()

	responses := f.member.SendAsync(t, "POST", "/screens/pair-codes", servertest.JSON{"stageId": f.tentID, "role": "board", "name": "Left"})
	f.WaitUntilBlocked(t, 2)
	finishRemoval()

	(<-responses).RequireError(t, apierror.NotFound)
}

func TestScreenCannotMoveToAStageThatIsBeingRemoved(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	finishRemoval := f.beginTentRemoval()

	responses := f.member.SendAsync(t, "PUT", "/screens/"+screen.ID.String(), servertest.JSON{"stageId": f.tentID, "role": "board", "name": "Left"})
	f.WaitUntilBlocked(t, 2)
	finishRemoval()

	(<-responses).RequireError(t, apierror.NotFound)
}

func TestScreenThatPairsWhileItsStageIsBeingRemovedHasNoStage(t *testing.T) {
	f := createShowFixture(t)
	code := f.member.CreatePairCode(t, f.tentID, api.ScreenRoleMonitor).Code
	finishRemoval := f.beginTentRemoval()

	responses := f.NewClient("").SendAsync(t, "POST", "/screens/pair", servertest.JSON{"code": code})
	f.WaitUntilBlocked(t, 2)
	finishRemoval()

	require.Nil(t, servertest.Decode[api.PairScreen200JSONResponse](t, <-responses, http.StatusOK).Screen.StageID)
}

func TestShowDeletionAndKeyReplacementDoNotDeadlock(t *testing.T) {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	snapshot := member.CreateShow(t, "Main", "Tent", "Field")
	// The deletion writes screens in stage order, and the replacement in pairing order.
	for _, stage := range slices.Backward(snapshot.Stages) {
		member.PairScreen(t, stage.ID, api.ScreenRoleMonitor)
	}
	unlock := server.HoldLock(t, `SELECT FROM screens WHERE stage_id = $1 FOR UPDATE`, snapshot.Stages[1].ID)

	deletions := member.SendAsync(t, "DELETE", "/shows/"+snapshot.Show.ID.String(), nil)
	server.WaitUntilBlocked(t, 1)
	revocations := member.SendAsync(t, "POST", "/auth/sign-out-others", nil)
	server.WaitUntilBlocked(t, 2)
	unlock()

	(<-deletions).RequireStatus(t, http.StatusNoContent)
	(<-revocations).RequireStatus(t, http.StatusNoContent)
}

func TestReconnectingScreensLeaveAPoolConnectionForActions(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	store, err := postgres.Open(t.Context(), f.Settings.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	poolSize := int(store.Pool().Config().MaxConns)
	unlock := f.HoldLock(t, `LOCK TABLE cues`)
	var hellos errgroup.Group
	for range 10 * poolSize {
		hellos.Go(func() error {
			_, err := store.GetScreenHello(t.Context(), screen.ID)
			return err
		})
	}
	f.WaitUntilBlocked(t, poolSize-1)
	ctx, cancel := context.WithTimeout(t.Context(), sockettest.Timeout)
	defer cancel()

	_, err = store.RaiseEmergency(ctx, postgres.Actor{OrganizationID: f.member.OrganizationID, ID: f.member.ID}, api.EmergencyRaise{
		ActionID: uuid.New(), IssuedAt: instant.Now(), ShowID: f.showID, EmergencyID: uuid.New(), Text: "Lightning",
	})

	unlock()
	require.NoError(t, hellos.Wait())
	require.NoError(t, err)
}
