package show_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

func TestDeriveStates(t *testing.T) {
	now := instant.Now()
	for _, c := range []struct {
		name          string
		elapsed       time.Duration
		set           api.StageSet
		expectedState api.SetState
	}{
		{"1 ms left is running", 30*time.Minute - time.Millisecond, api.StageSet{}, api.SetStateRunning},
		{"no time left is overrun", 30 * time.Minute, api.StageSet{}, api.SetStateOverrun},
		{"3:00 over and extended by 1:00 is overrun", 33 * time.Minute, api.StageSet{ExtendedSeconds: 60}, api.SetStateOverrun},
		{"3:00 over and extended by 6:00 is running", 33 * time.Minute, api.StageSet{ExtendedSeconds: 360}, api.SetStateRunning},
		{"paused time does not count", 30 * time.Minute, api.StageSet{PausedTotalSeconds: 0.001}, api.SetStateRunning},
	} {
		t.Run(c.name, func(t *testing.T) {
			c.set.State, c.set.DurationSeconds, c.set.StartedAt = api.SetStateRunning, 1800, new(instant.New(now.Add(-c.elapsed)))

			assert.Equal(t, c.expectedState, show.DeriveStates([]api.StageSet{c.set}, now)[0].State)
		})
	}
}

func newPendingStage(setCount int) api.Stage {
	stage := api.Stage{ID: uuid.New()}
	for position := range setCount {
		stage.Sets = append(stage.Sets, api.StageSet{ID: uuid.New(), StageID: stage.ID, Position: position, State: api.SetStatePending})
	}
	return stage
}

func TestCreateOnAFullStageNamesTheLimit(t *testing.T) {
	_, err := show.ApplySetCommand(newPendingStage(500), api.SetCommand{
		Command: api.SetCommandNameCreate, SetID: uuid.New(), Artist: new("A"), PlannedStart: new(instant.Now()), DurationSeconds: new(60),
	})

	require.ErrorIs(t, err, apierror.InvalidInput)
	assert.ErrorContains(t, err, "at most 500 sets")
}

func TestMoveToAFullStageIsRefused(t *testing.T) {
	source, target := newPendingStage(1), newPendingStage(500)

	_, err := show.ApplyOrderCommand([]api.Stage{source, target}, api.OrderCommand{
		Sets: []api.SetPlacement{{SetID: source.Sets[0].ID, StageID: target.ID}},
	})

	assert.ErrorIs(t, err, apierror.InvalidInput)
}
