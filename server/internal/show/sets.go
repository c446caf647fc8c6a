package show

import (
	"slices"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/instant"
)

// IsLive reports whether set is running, paused or overrun.
func IsLive(set api.StageSet) bool {
	return set.State != api.SetStatePending && set.State != api.SetStateDone
}

func isPending(set api.StageSet) bool {
	return set.State == api.SetStatePending
}

// HasLiveSet reports whether one of stage's sets is live.
func HasLiveSet(stage api.Stage) bool {
	return slices.ContainsFunc(stage.Sets, IsLive)
}

// DeriveStates returns a copy of sets in which a running set with no time left at now is overrun.
func DeriveStates(sets []api.StageSet, now instant.Instant) []api.StageSet {
	derived := slices.Clone(sets)
	for index, set := range derived {
		if set.State == api.SetStateRunning && getRemainingMs(set, now) <= 0 {
			derived[index].State = api.SetStateOverrun
		}
	}
	return derived
}

// GetAllSets returns the sets of all stages in one list.
func GetAllSets(stages []api.Stage) []api.StageSet {
	var sets []api.StageSet
	for _, stage := range stages {
		sets = append(sets, stage.Sets...)
	}
	return sets
}

// GetSetIDs returns the id of each set.
func GetSetIDs(sets []api.StageSet) []uuid.UUID {
	ids := make([]uuid.UUID, len(sets))
	for index, set := range sets {
		ids[index] = set.ID
	}
	return ids
}

// SetChanges is the difference between two lists of sets.
type SetChanges struct {
	Created, Updated, Deleted []api.StageSet
}

// CompareSets matches sets by id. Updated holds the new values.
func CompareSets(oldSets, newSets []api.StageSet) SetChanges {
	var changes SetChanges
	unmatchedSets := indexSets(oldSets)
	for _, set := range newSets {
		oldSet, isKnown := unmatchedSets[set.ID]
		delete(unmatchedSets, set.ID)
		if !isKnown {
			changes.Created = append(changes.Created, set)
		} else if set != *oldSet {
			changes.Updated = append(changes.Updated, set)
		}
	}
	for _, set := range unmatchedSets {
		changes.Deleted = append(changes.Deleted, *set)
	}
	return changes
}

// GetCommandedSets returns the old and new values of the sets that an action
// created, deleted or gave a new version. It leaves out the merely renumbered ones.
func GetCommandedSets(oldSets, newSets []api.StageSet) (before, after []api.StageSet) {
	return filterUnmatchedVersions(oldSets, newSets), filterUnmatchedVersions(newSets, oldSets)
}

func filterUnmatchedVersions(sets, otherSets []api.StageSet) []api.StageSet {
	otherSetsByID := indexSets(otherSets)
	var unmatchedSets []api.StageSet
	for _, set := range sets {
		if other, isKnown := otherSetsByID[set.ID]; !isKnown || other.Version != set.Version {
			unmatchedSets = append(unmatchedSets, set)
		}
	}
	return unmatchedSets
}

func indexSets(sets []api.StageSet) map[uuid.UUID]*api.StageSet {
	setsByID := make(map[uuid.UUID]*api.StageSet, len(sets))
	for index := range sets {
		setsByID[sets[index].ID] = &sets[index]
	}
	return setsByID
}

// findSetIndex returns -1 if no set has that id.
func findSetIndex(sets []api.StageSet, id uuid.UUID) int {
	return slices.IndexFunc(sets, func(set api.StageSet) bool { return set.ID == id })
}

// renumberSets makes each position equal its index, in place. Versions stay as they are.
func renumberSets(sets []api.StageSet) []api.StageSet {
	for index := range sets {
		sets[index].Position = index
	}
	return sets
}
