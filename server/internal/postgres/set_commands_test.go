package postgres_test

import (
	"fmt"
	"slices"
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

func TestCreateAcknowledgesTheStoredOrder(t *testing.T) {
	f := createShowFixture(t)
	f.createSet(f.mainID, "Late")
	command := newCreateCommand(f.mainID, "Early")
	command.PlannedStart = new(instant.New(command.PlannedStart.Add(-time.Hour)))

	event := decodeOnlyEvent[api.OrderChanged](t, f.requireEvents(f.sendSetCommand(command)), "order.changed")

	assert.Equal(t, []string{"Early", "Late"}, getArtists(event.Sets))
	assert.Equal(t, f.getMainStage().Sets, event.Sets)
}

func TestCreateRefusesTheIDOfAnotherOrganizationsSet(t *testing.T) {
	f := createShowFixture(t)
	other := f.createOtherOrganization()
	otherSet := other.createSet(other.mainID, "Theirs")
	command := newCreateCommand(f.mainID, "Ours")
	command.SetID = otherSet.ID

	_, err := f.sendSetCommand(command)

	require.ErrorIs(t, err, apierror.InvalidInput)
	assert.Equal(t, []api.StageSet{otherSet}, other.getMainStage().Sets)
}

func TestDeleteRenumbersTheStoredSets(t *testing.T) {
	f := createShowFixture(t)
	first, second := f.createSet(f.mainID, "A"), f.createSet(f.mainID, "B")

	f.requireEvents(f.sendSetCommand(newSetCommand(api.SetCommandNameDelete, first)))

	second.Position = 0
	assert.Equal(t, []api.StageSet{second}, f.getMainStage().Sets)
}

func TestChangeoverAcknowledgesTheStoredStage(t *testing.T) {
	f := createShowFixture(t)
	command := newSetCommand(api.SetCommandNameChangeover, f.createRunningSet(f.mainID, "A"))
	command.NextSetID = new(f.createSet(f.mainID, "B").ID)

	event := decodeOnlyEvent[api.SetUpdated](t, f.requireEvents(f.sendSetCommand(command)), "set.updated")

	stage := f.getMainStage()
	assert.Equal(t, api.SetUpdated{
		StageID: stage.ID, Revision: stage.Revision, ActionID: command.ActionID,
		Sets: stage.Sets, UndoableAction: stage.UndoableAction, LastTransitionAt: stage.LastTransitionAt,
	}, event)
}

func TestUndoOfAChangeoverRestoresBothStoredSets(t *testing.T) {
	f := createShowFixture(t)
	running, next := f.createRunningSet(f.mainID, "A"), f.createSet(f.mainID, "B")
	changeover := newSetCommand(api.SetCommandNameChangeover, running)
	changeover.NextSetID = &next.ID
	f.requireEvents(f.sendSetCommand(changeover))

	f.applyCommand(api.SetCommandNameUndo, f.getMainStage().Sets[1], changeover.IssuedAt)

	running.Version += 2
	next.Version += 2
	assert.Equal(t, []api.StageSet{running, next}, f.getMainStage().Sets)
}

func TestCommandRaisesOnlyItsOwnStagesRevision(t *testing.T) {
	f := createShowFixture(t)

	f.createRunningSet(f.mainID, "A")

	stages := f.getSnapshot().Stages
	assert.Equal(t, []int{2, 0}, []int{stages[0].Revision, stages[1].Revision})
}

func TestTwentyConcurrentStartsLeaveOneSetRunning(t *testing.T) {
	f := createShowFixture(t)
	var sets []api.StageSet
	for index := range 20 {
		sets = append(sets, f.createSet(f.mainID, fmt.Sprint("Artist ", index)))
	}

	failures := sendConcurrently(len(sets), func(index int) ([]api.ServerEvent, error) {
		return f.sendSetCommand(newSetCommand(api.SetCommandNameStart, sets[index]))
	})

	require.Len(t, failures, 19)
	for _, err := range failures {
		assert.ErrorIs(t, err, apierror.InvalidState)
	}
	assert.Len(t, slices.DeleteFunc(f.getMainStage().Sets, show.IsLive), 19)
}

func TestSecondOfTwoConcurrentEditsIsStale(t *testing.T) {
	f := createShowFixture(t)
	set := f.createSet(f.mainID, "A")

	failures := sendConcurrently(2, func(index int) ([]api.ServerEvent, error) {
		command := newSetCommand(api.SetCommandNameEdit, set)
		command.DurationSeconds = new(600 + index)
		return f.sendSetCommand(command)
	})

	require.Len(t, failures, 1)
	assert.ErrorIs(t, failures[0], apierror.Stale)
}

func TestPauseDeliveredLateCountsFromItsIssuedAt(t *testing.T) {
	f := createShowFixture(t)
	running := f.applyCommand(api.SetCommandNameStart, f.createSet(f.mainID, "A"), getInstantFromNow(-15*time.Minute))
	issuedAt := getInstantFromNow(-10 * time.Minute)

	f.applyCommand(api.SetCommandNamePause, running, issuedAt)

	assert.Equal(t, &issuedAt, f.getMainStage().Sets[0].PausedAt)
}

func TestIssuedAtInTheFutureCountsFromTheServersTime(t *testing.T) {
	f := createShowFixture(t)
	earliest := instant.Now()

	running := f.applyCommand(api.SetCommandNameStart, f.createSet(f.mainID, "A"), getInstantFromNow(time.Hour))

	assert.WithinRange(t, running.StartedAt.Time, earliest.Time, time.Now())
}

func TestStoredPausedTotalKeepsMilliseconds(t *testing.T) {
	f := createShowFixture(t)
	startedAt := getInstantFromNow(-time.Minute)
	running := f.applyCommand(api.SetCommandNameStart, f.createSet(f.mainID, "A"), startedAt)
	paused := f.applyCommand(api.SetCommandNamePause, running, startedAt)

	f.applyCommand(api.SetCommandNameResume, paused, instant.New(startedAt.Add(1001*time.Millisecond)))

	assert.Equal(t, 1.001, f.getMainStage().Sets[0].PausedTotalSeconds)
}

func TestOverrunIsDerivedOnReadWithoutANewVersion(t *testing.T) {
	f := createShowFixture(t)
	running := f.createRunningSet(f.mainID, "A")
	f.Exec(t, `UPDATE sets SET started_at = started_at - interval '30 minutes'`)

	set := f.getMainStage().Sets[0]

	assert.Equal(t, api.SetStateOverrun, set.State)
	assert.Equal(t, running.Version, set.Version)
}

func TestDatabaseRefusesASecondLiveSet(t *testing.T) {
	f := createShowFixture(t)
	f.createRunningSet(f.mainID, "A")
	pending := f.createSet(f.mainID, "B")

	_, err := f.Store.Pool().Exec(t.Context(), `UPDATE sets SET state = 'running', started_at = now() WHERE id = $1`, pending.ID)

	assert.ErrorContains(t, err, "sets_one_live_per_stage")
}

func TestDatabaseRefusesARepeatedPosition(t *testing.T) {
	f := createShowFixture(t)
	f.createSet(f.mainID, "A")
	f.createSet(f.mainID, "B")

	_, err := f.Store.Pool().Exec(t.Context(), `UPDATE sets SET position = 0`)

	assert.ErrorContains(t, err, "sets_unique_position")
}

func (f showFixture) sendOrderCommand(placements ...api.SetPlacement) ([]api.ServerEvent, error) {
	command := api.OrderCommand{ActionID: uuid.New(), IssuedAt: instant.Now(), ShowID: f.showID, Sets: placements}
	return f.Store.ApplyOrderCommand(f.t.Context(), f.actor, command)
}

func newPlacement(set api.StageSet, stageID uuid.UUID, position int) api.SetPlacement {
	return api.SetPlacement{SetID: set.ID, Version: set.Version, StageID: stageID, Position: position, PlannedStart: set.PlannedStart}
}

func TestReorderSwapsStoredPositions(t *testing.T) {
	f := createShowFixture(t)
	first, second := f.createSet(f.mainID, "A"), f.createSet(f.mainID, "B")

	f.requireEvents(f.sendOrderCommand(newPlacement(first, f.mainID, 1), newPlacement(second, f.mainID, 0)))

	assert.Equal(t, []string{"B", "A"}, getArtists(f.getMainStage().Sets))
}

func TestMoveAcknowledgesTheStoredOrderOfBothStages(t *testing.T) {
	f := createShowFixture(t)
	moved := f.createSet(f.mainID, "A")
	f.createSet(f.mainID, "B")

	events := f.requireEvents(f.sendOrderCommand(newPlacement(moved, f.tentID, 0)))

	require.Len(t, events, 2)
	for index, stage := range f.getSnapshot().Stages {
		event := decodeOnlyEvent[api.OrderChanged](t, events[index:index+1], "order.changed")
		assert.Equal(t, stage.Revision, event.Revision)
		assert.Equal(t, stage.Sets, event.Sets)
		assert.Len(t, stage.Sets, 1)
	}
}

func TestOrderCommandWithOneStaleSetChangesNothing(t *testing.T) {
	f := createShowFixture(t)
	first, second := f.createSet(f.mainID, "A"), f.createSet(f.mainID, "B")
	f.applyCommand(api.SetCommandNameSkip, second, instant.Now())
	expectedSnapshot := f.getSnapshot()

	_, err := f.sendOrderCommand(newPlacement(first, f.tentID, 0), newPlacement(second, f.mainID, 0))

	require.ErrorIs(t, err, apierror.Stale)
	assert.Equal(t, expectedSnapshot, f.getSnapshot())
}

func TestOrderCommandCannotTakeAnotherOrganizationsSet(t *testing.T) {
	f := createShowFixture(t)
	other := f.createOtherOrganization()

	_, err := f.sendOrderCommand(newPlacement(other.createSet(other.mainID, "Theirs"), f.mainID, 0))

	assert.ErrorIs(t, err, apierror.Stale)
}

func TestOrderCommandCannotMoveASetToAnotherShow(t *testing.T) {
	f := createShowFixture(t)
	otherStageID := f.member.CreateShow(t, "Main").Stages[0].ID

	_, err := f.sendOrderCommand(newPlacement(f.createSet(f.mainID, "A"), otherStageID, 0))

	assert.ErrorIs(t, err, apierror.NotFound)
}
