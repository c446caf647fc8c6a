package importer

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

// Plan is what a preview promised. It is stored as JSON, so that any server
// process can apply it without the file.
type Plan struct {
	OrderHash     string         `json:"orderHash"`
	NeedsStage    bool           `json:"needsStage"`
	NewStages     []PlannedStage `json:"newStages"`
	Sets          []PlannedSet   `json:"sets"`
	MissingSetIDs []uuid.UUID    `json:"missingSetIds"`
}

// PlannedStage is a stage to create.
type PlannedStage struct {
	ID   uuid.UUID `json:"id"`
	Name string    `json:"name"`
}

// PlannedSet is a set to create, or to update if the show has its ID.
type PlannedSet struct {
	ID              uuid.UUID       `json:"id"`
	StageID         uuid.UUID       `json:"stageId"`
	Artist          string          `json:"artist"`
	PlannedStart    instant.Instant `json:"plannedStart"`
	DurationSeconds int             `json:"durationSeconds"`
}

// Changes is the result of a plan.
type Changes struct {
	NewStages       []api.Stage
	TouchedStageIDs []uuid.UUID
	// SetsBefore and SetsAfter are the whole lists of the touched stages.
	SetsBefore []api.StageSet
	SetsAfter  []api.StageSet
	// SetCount is the number of sets created, updated or deleted.
	SetCount int
}

// hashOrder covers everything that a preview depends on. Stage revisions would
// not do: a cue or a pause raises them, and must not make a preview stale.
func hashOrder(snapshot api.Snapshot) string {
	content := fmt.Appendln(nil, snapshot.Show.Date, snapshot.Show.TimeZone)
	for _, stage := range snapshot.Stages {
		content = fmt.Appendf(content, "%s %q\n", stage.ID, stage.Name)
		for _, set := range stage.Sets {
			content = fmt.Appendf(content, "%s %q %d %d %t\n",
				set.ID, set.Artist, set.PlannedStart.UnixMilli(), set.DurationSeconds, set.State == api.SetStatePending)
		}
	}
	hash := sha256.Sum256(content)
	return hex.EncodeToString(hash[:])
}

// Apply computes the changes to snapshot, which it does not modify.
func (p Plan) Apply(snapshot api.Snapshot, deleteMissingSets bool) (Changes, error) {
	if p.OrderHash != hashOrder(snapshot) {
		return Changes{}, apierror.Stale.WithMessage("The running order changed after this preview. Preview the file again.")
	}
	if p.NeedsStage {
		return Changes{}, apierror.InvalidState.WithMessage("The file has no stage column. Pick a stage first.")
	}

	changes := Changes{SetCount: len(p.Sets)}
	for index, stage := range p.NewStages {
		changes.NewStages = append(changes.NewStages, api.Stage{
			ID: stage.ID, Name: stage.Name, Position: len(snapshot.Stages) + index,
			MinimumChangeoverSeconds: show.DefaultMinimumChangeoverSeconds,
		})
	}
	isRemoved := map[uuid.UUID]bool{}
	if deleteMissingSets {
		changes.SetCount += len(p.MissingSetIDs)
		for _, id := range p.MissingSetIDs {
			isRemoved[id] = true
		}
	}
	for _, set := range p.Sets {
		isRemoved[set.ID] = true
	}
	addedSetsByStage := p.buildSets(snapshot)

	for _, stage := range slices.Concat(snapshot.Stages, changes.NewStages) {
		keptSets := slices.DeleteFunc(slices.Clone(stage.Sets), func(set api.StageSet) bool { return isRemoved[set.ID] })
		if len(keptSets) == len(stage.Sets) && len(addedSetsByStage[stage.ID]) == 0 {
			continue
		}
		sets := orderSets(append(keptSets, addedSetsByStage[stage.ID]...))
		if len(sets) > show.MaxSetCount {
			return Changes{}, apierror.InvalidState.WithMessage(
				"%s would pass the limit of %d sets a stage. Delete the sets that the file no longer has.", stage.Name, show.MaxSetCount)
		}
		changes.TouchedStageIDs = append(changes.TouchedStageIDs, stage.ID)
		changes.SetsBefore = append(changes.SetsBefore, stage.Sets...)
		changes.SetsAfter = append(changes.SetsAfter, sets...)
	}
	return changes, nil
}

func (p Plan) buildSets(snapshot api.Snapshot) map[uuid.UUID][]api.StageSet {
	versions := map[uuid.UUID]int{}
	for _, set := range listSets(snapshot.Stages) {
		versions[set.ID] = set.Version
	}
	setsByStage := map[uuid.UUID][]api.StageSet{}
	for _, set := range p.Sets {
		setsByStage[set.StageID] = append(setsByStage[set.StageID], api.StageSet{
			ID: set.ID, StageID: set.StageID, Artist: set.Artist, PlannedStart: set.PlannedStart,
			DurationSeconds: set.DurationSeconds, State: api.SetStatePending, Version: versions[set.ID] + 1,
		})
	}
	return setsByStage
}

// orderSets sorts the pending sets by planned start among the indexes that
// pending sets hold, and renumbers the list in place.
func orderSets(sets []api.StageSet) []api.StageSet {
	pendingSets := slices.DeleteFunc(slices.Clone(sets), func(set api.StageSet) bool { return set.State != api.SetStatePending })
	slices.SortStableFunc(pendingSets, func(a, b api.StageSet) int { return a.PlannedStart.Compare(b.PlannedStart.Time) })
	for index := range sets {
		if sets[index].State == api.SetStatePending {
			sets[index], pendingSets = pendingSets[0], pendingSets[1:]
		}
		sets[index].Position = index
	}
	return sets
}
