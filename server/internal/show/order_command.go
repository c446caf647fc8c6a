package show

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
)

// ApplyOrderCommand removes the listed sets from their stages, then inserts them
// by ascending position. Unlisted sets keep their relative order and their
// versions. stages must include every stage that command names or takes a set from.
func ApplyOrderCommand(stages []api.Stage, command api.OrderCommand) ([]api.Stage, error) {
	if err := checkOrderCommand(stages, command); err != nil {
		return nil, err
	}
	placedSets, err := placeSets(indexSets(GetAllSets(stages)), command.Sets)
	if err != nil {
		return nil, err
	}
	placedSetsByID := indexSets(placedSets)
	newStages := slices.Clone(stages)
	for index, stage := range newStages {
		sets := slices.DeleteFunc(slices.Clone(stage.Sets), func(set api.StageSet) bool { return placedSetsByID[set.ID] != nil })
		for _, set := range placedSets {
			if set.StageID == stage.ID {
				sets = slices.Insert(sets, min(set.Position, len(sets)), set)
			}
		}
		newStages[index].Sets = renumberSets(sets)
		if err := checkSetCount(newStages[index]); err != nil {
			return nil, err
		}
	}
	return newStages, nil
}

func checkOrderCommand(stages []api.Stage, command api.OrderCommand) error {
	listedIDs := map[uuid.UUID]bool{}
	for _, placement := range command.Sets {
		listedIDs[placement.SetID] = true
	}
	if len(listedIDs) == 0 || len(listedIDs) != len(command.Sets) {
		return newFieldError("sets", "must list at least one set, and each set once")
	}
	for _, placement := range command.Sets {
		if findStageIndex(stages, placement.StageID) < 0 {
			return apierror.NotFound.WithMessage("stage %s is not in show %s", placement.StageID, command.ShowID)
		}
	}
	if command.ExpectedOrders == nil {
		return nil
	}
	for _, order := range *command.ExpectedOrders {
		stageIndex := findStageIndex(stages, order.StageID)
		if stageIndex < 0 || !slices.Equal(GetSetIDs(stages[stageIndex].Sets), order.SetIds) {
			return apierror.Stale.WithMessage("the order of stage %s differs from expectedOrders", order.StageID)
		}
	}
	return nil
}

// placeSets returns the listed sets with their new values, by ascending position.
func placeSets(setsByID map[uuid.UUID]*api.StageSet, placements []api.SetPlacement) ([]api.StageSet, error) {
	placedSets := make([]api.StageSet, len(placements))
	for index, placement := range placements {
		if setsByID[placement.SetID] == nil {
			return nil, apierror.Stale.WithMessage("set %s no longer exists", placement.SetID)
		}
		set := *setsByID[placement.SetID]
		if err := checkSetVersion(set, placement.Version); err != nil {
			return nil, err
		}
		isRescheduled := placement.StageID != set.StageID || placement.PlannedStart != set.PlannedStart
		if isRescheduled && !isPending(set) {
			return nil, apierror.InvalidState.WithMessage("set %s is %s, so its stageId and plannedStart cannot change", set.ID, set.State)
		}
		set.StageID, set.Position, set.PlannedStart = placement.StageID, placement.Position, placement.PlannedStart
		set.Version++
		placedSets[index] = set
	}
	slices.SortStableFunc(placedSets, func(first, second api.StageSet) int { return cmp.Compare(first.Position, second.Position) })
	return placedSets, nil
}

// findStageIndex returns -1 if no stage has that id.
func findStageIndex(stages []api.Stage, id uuid.UUID) int {
	return slices.IndexFunc(stages, func(stage api.Stage) bool { return stage.ID == id })
}
