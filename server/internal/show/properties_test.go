package show_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

const (
	seedCount = 15
	stepCount = 200
)

var commandNames = []api.SetCommandName{
	api.SetCommandNameCreate, api.SetCommandNameEdit, api.SetCommandNameDelete, api.SetCommandNameStart,
	api.SetCommandNamePause, api.SetCommandNameResume, api.SetCommandNameExtend, api.SetCommandNameChangeover,
	api.SetCommandNameEnd, api.SetCommandNameSkip, api.SetCommandNameReset, api.SetCommandNameUndo,
}

// randomAction is a set or order command, bound to its payload.
type randomAction struct {
	name  string
	apply func(stages []api.Stage) ([]api.Stage, error)
}

// step is an accepted action with the stages before and after it.
type step struct {
	randomAction
	oldStages, newStages []api.Stage
}

// checkRandomSteps calls check for each accepted action of seeded random sequences on two stages.
func checkRandomSteps(t *testing.T, check func(step step) (isValid bool)) {
	acceptedNames := map[string]bool{}
	for seed := range uint64(seedCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		stages := []api.Stage{{ID: uuid.UUID{1}}, {ID: uuid.UUID{2}}}
		now := time.Date(2030, time.July, 5, 18, 0, 0, 0, time.UTC)
		for stepIndex := range stepCount {
			// issuedAt sometimes goes backward, as it does for an action that was queued offline.
			now = now.Add(time.Duration(random.IntN(40_000)-10_000) * time.Millisecond)
			action := drawAction(random, stages, uuid.UUID{3, byte(stepIndex)}, instant.New(now))
			newStages, err := action.apply(stages)
			if err != nil {
				continue
			}
			require.True(t, check(step{action, stages, newStages}), "seed %d, step %d, %s", seed, stepIndex, action.name)
			acceptedNames[action.name], stages = true, newStages
		}
	}
	require.Len(t, acceptedNames, len(commandNames)+1, "the sequences must exercise every command")
}

func drawAction(random *rand.Rand, stages []api.Stage, newID uuid.UUID, issuedAt instant.Instant) randomAction {
	stageIndex := random.IntN(len(stages))
	stage := stages[stageIndex]
	command := api.SetCommand{
		ActionID: newID, IssuedAt: issuedAt, StageID: stage.ID, SetID: newID, Command: api.SetCommandNameCreate,
		Artist: new("Artist"), DurationSeconds: new(60 + random.IntN(600)), Seconds: new(60),
		PlannedStart: new(instant.New(issuedAt.Add(time.Duration(random.IntN(120)) * time.Minute))),
	}
	if len(stage.Sets) > 0 {
		if random.IntN(len(commandNames)) == 0 {
			return drawOrderAction(random, stages)
		}
		command.Command = commandNames[random.IntN(len(commandNames))]
	}
	if command.Command != api.SetCommandNameCreate {
		set := stage.Sets[random.IntN(len(stage.Sets))]
		command.SetID, command.Version = set.ID, &set.Version
		command.NextSetID = &stage.Sets[random.IntN(len(stage.Sets))].ID
	}
	return randomAction{string(command.Command), func(stages []api.Stage) (newStages []api.Stage, err error) {
		newStages = slices.Clone(stages)
		newStages[stageIndex], err = show.ApplySetCommand(stages[stageIndex], command)
		return newStages, err
	}}
}

func drawOrderAction(random *rand.Rand, stages []api.Stage) randomAction {
	var command api.OrderCommand
	for _, set := range show.GetAllSets(stages) {
		if random.IntN(2) == 0 {
			command.Sets = append(command.Sets, api.SetPlacement{
				SetID: set.ID, Version: set.Version, PlannedStart: set.PlannedStart,
				StageID: stages[random.IntN(len(stages))].ID, Position: random.IntN(5),
			})
		}
	}
	return randomAction{"order", func(stages []api.Stage) ([]api.Stage, error) { return show.ApplyOrderCommand(stages, command) }}
}

// checkRandomSets is checkRandomSteps for a property of each set after the step.
func checkRandomSets(t *testing.T, check func(stage api.Stage, setIndex int, set api.StageSet) (isValid bool)) {
	checkRandomSteps(t, func(step step) bool {
		for _, stage := range step.newStages {
			for setIndex, set := range stage.Sets {
				if !check(stage, setIndex, set) {
					return false
				}
			}
		}
		return true
	})
}

func TestAStageNeverHasTwoLiveSets(t *testing.T) {
	checkRandomSets(t, func(stage api.Stage, setIndex int, set api.StageSet) bool {
		return !show.IsLive(set) || slices.IndexFunc(stage.Sets, show.IsLive) == setIndex
	})
}

func TestPositionsAreUniqueAndContiguous(t *testing.T) {
	checkRandomSets(t, func(stage api.Stage, setIndex int, set api.StageSet) bool {
		return set.Position == setIndex && set.StageID == stage.ID
	})
}

func TestTimestampsMatchTheState(t *testing.T) {
	checkRandomSets(t, func(_ api.Stage, _ int, set api.StageSet) bool {
		isDone := set.State == api.SetStateDone
		return (set.PausedAt != nil) == (set.State == api.SetStatePaused) &&
			(set.StartedAt != nil) == (show.IsLive(set) || set.EndedAt != nil) &&
			(set.EndedAt == nil || isDone && !set.EndedAt.Before(set.StartedAt.Time))
	})
}

func TestPausedTotalIsNeverNegative(t *testing.T) {
	checkRandomSets(t, func(_ api.Stage, _ int, set api.StageSet) bool { return set.PausedTotalSeconds >= 0 })
}

func TestAReplayedActionIsRefused(t *testing.T) {
	checkRandomSteps(t, func(step step) bool {
		_, err := step.apply(step.newStages)
		return err != nil
	})
}

func TestOnlyCreateAndDeleteChangeWhichSetsExist(t *testing.T) {
	checkRandomSteps(t, func(step step) bool {
		changes := show.CompareSets(show.GetAllSets(step.oldStages), show.GetAllSets(step.newStages))
		return (len(changes.Created) > 0) == (step.name == "create") && (len(changes.Deleted) > 0) == (step.name == "delete")
	})
}

func TestAChangedSetsVersionRisesByOne(t *testing.T) {
	checkRandomSteps(t, func(step step) bool {
		before, after := show.GetCommandedSets(show.GetAllSets(step.oldStages), show.GetAllSets(step.newStages))
		for _, oldSet := range before {
			if slices.ContainsFunc(after, func(set api.StageSet) bool { return set.ID == oldSet.ID && set.Version != oldSet.Version+1 }) {
				return false
			}
		}
		return len(before)+len(after) > 0
	})
}

func TestOnlyTheDeclaredCommandsChangeLiveness(t *testing.T) {
	checkRandomSteps(t, func(step step) bool {
		return show.CanChangeLiveness(api.SetCommandName(step.name)) ||
			slices.EqualFunc(step.oldStages, step.newStages, func(oldStage, newStage api.Stage) bool {
				return show.HasLiveSet(oldStage) == show.HasLiveSet(newStage)
			})
	})
}

func TestRulesDoNotModifyTheirArguments(t *testing.T) {
	checkRandomSteps(t, func(step step) bool {
		stages := decodeLayers[[]api.Stage](t, encodeJSON(t, step.oldStages))
		expectedJSON := encodeJSON(t, stages)
		_, err := step.apply(stages)
		return err == nil && slices.Equal(expectedJSON, encodeJSON(t, stages))
	})
}
