package postgres_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
)

func newCueSend(stageID uuid.UUID, kind api.CueKind) api.CueSend {
	return api.CueSend{ActionID: uuid.New(), IssuedAt: instant.Now(), StageID: stageID, Kind: kind}
}

func (f showFixture) sendCue(send api.CueSend) ([]api.ServerEvent, error) {
	return f.Store.SendCue(f.t.Context(), f.actor, send)
}

// applyCue sends a cue that was issued age ago to the main stage, or to one of its screens.
func (f showFixture) applyCue(kind api.CueKind, age time.Duration, screenID *uuid.UUID) api.Cue {
	f.t.Helper()
	send := newCueSend(f.mainID, kind)
	send.IssuedAt, send.ScreenID = getInstantFromNow(-age), screenID
	return decodeOnlyEvent[api.CueSent](f.t, f.requireEvents(f.sendCue(send)), "cue.sent").Cue
}

func TestCustomCueAcknowledgesTheStoredActiveCue(t *testing.T) {
	f := createShowFixture(t)
	send := newCueSend(f.mainID, api.CueKindCustom)
	send.Text, send.SetID = new("<b>Two more</b>'; --"), new(f.createRunningSet(f.mainID, "A").ID)

	event := decodeOnlyEvent[api.CueSent](t, f.requireEvents(f.sendCue(send)), "cue.sent")

	stage := f.getMainStage()
	assert.Equal(t, api.CueSent{StageID: stage.ID, Revision: stage.Revision, ActionID: send.ActionID, Cue: *stage.ActiveCue}, event)
	assert.Equal(t, send.Text, stage.ActiveCue.Text)
}

func TestFlashDoesNotReplaceTheActiveCue(t *testing.T) {
	f := createShowFixture(t)
	blackout := f.applyCue(api.CueKindBlackout, time.Minute, nil)

	f.applyCue(api.CueKindFlash, 0, nil)

	assert.Equal(t, &blackout, f.getMainStage().ActiveCue)
}

func TestCueDeliveredLateDoesNotReplaceALaterClear(t *testing.T) {
	f := createShowFixture(t)
	clearCue := f.applyCue(api.CueKindClear, 0, nil)

	f.applyCue(api.CueKindWrapUp, time.Minute, nil)

	assert.Equal(t, &clearCue, f.getMainStage().ActiveCue)
}

func TestSimultaneousCuesLeaveTheGreatestActionIDActive(t *testing.T) {
	f := createShowFixture(t)
	issuedAt := instant.Now()
	actionIDs := uuid.UUIDs{uuid.New(), uuid.New(), uuid.New(), uuid.New()}

	failures := sendConcurrently(len(actionIDs), func(index int) ([]api.ServerEvent, error) {
		return f.sendCue(api.CueSend{ActionID: actionIDs[index], IssuedAt: issuedAt, StageID: f.mainID, Kind: api.CueKindWrapUp})
	})

	require.Empty(t, failures)
	assert.Equal(t, slices.Max(actionIDs.Strings()), f.getMainStage().ActiveCue.ID.String())
}

func TestRepeatedCueAddsOneHistoryRow(t *testing.T) {
	f := createShowFixture(t)
	send := newCueSend(f.mainID, api.CueKindFinalSong)
	f.requireEvents(f.sendCue(send))

	f.requireEvents(f.sendCue(send))

	cues, _, err := f.Store.ListCues(t.Context(), f.actor.OrganizationID, f.mainID, nil)
	require.NoError(t, err)
	assert.Len(t, cues, 1)
}

func TestCueWithAColleaguesActionIDIsRefused(t *testing.T) {
	f := createShowFixture(t)
	send := newCueSend(f.mainID, api.CueKindFinalSong)
	f.requireEvents(f.sendCue(send))

	_, err := f.Store.SendCue(t.Context(), f.createColleague(), send)

	assert.ErrorIs(t, err, apierror.InvalidInput)
}

func TestScreenCueIsStoredApartFromTheStagesCue(t *testing.T) {
	f := createShowFixture(t)
	screen := f.pairMonitor(f.mainID)
	f.applyCue(api.CueKindClear, time.Minute, &screen.ID)

	blackout := f.applyCue(api.CueKindBlackout, 0, &screen.ID)

	stage := f.getMainStage()
	assert.Equal(t, []api.Cue{blackout}, stage.ScreenCues)
	assert.Nil(t, stage.ActiveCue)
}

func TestCueForAScreenOfAnotherStageIsNotFound(t *testing.T) {
	f := createShowFixture(t)
	send := newCueSend(f.mainID, api.CueKindBlackout)
	send.ScreenID = new(f.pairMonitor(f.tentID).ID)

	_, err := f.sendCue(send)

	assert.ErrorIs(t, err, apierror.NotFound)
}
