package show

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
)

// Plan is a show with its stages and their sets.
type Plan struct {
	Show   api.Show
	Stages []api.Stage
}

// NewPlan returns a new show with empty stages.
func NewPlan(request api.CreateShowRequest) (Plan, error) {
	created, err := normalizeShow(api.Show{
		ID: uuid.New(), Name: request.Name, Date: request.Date, TimeZone: request.TimeZone, Version: 1,
	})
	if err != nil {
		return Plan{}, err
	}
	plan := Plan{Show: created}
	for position, stageName := range request.StageNames {
		name, err := NormalizeText(fmt.Sprintf("stageNames[%d]", position), stageName, MaxShortTextLength)
		if err != nil {
			return Plan{}, err
		}
		plan.Stages = append(plan.Stages, api.Stage{
			ID: uuid.New(), Name: name, Position: position, MinimumChangeoverSeconds: DefaultMinimumChangeoverSeconds,
		})
	}
	return plan, nil
}

// DuplicatePlan returns a new show on date with original's stages. With
// includeSets it has their sets too, unplayed and at the same local times.
func DuplicatePlan(original Plan, name string, date time.Time, includeSets bool) (Plan, error) {
	copied := api.Show{ID: uuid.New(), Name: name, TimeZone: original.Show.TimeZone, Version: 1}
	copied.Date.Time = date
	copied, err := normalizeShow(copied)
	if err != nil {
		return Plan{}, err
	}
	plan := Plan{Show: copied, Stages: slices.Clone(original.Stages)}
	for stageIndex := range plan.Stages {
		stage := &plan.Stages[stageIndex]
		stage.ID = uuid.New()
		if !includeSets {
			stage.Sets = nil
		}
		if stage.Sets, err = moveSets(stage.Sets, original.Show, copied); err != nil {
			return Plan{}, err
		}
		for setIndex, set := range stage.Sets {
			set.ID, set.StageID, set.Version = uuid.New(), stage.ID, 1
			stage.Sets[setIndex] = resetSet(set)
		}
	}
	return plan, nil
}

// EditPlan applies request. Sets keep their local times on a new date or in a new time zone.
func EditPlan(plan Plan, request api.UpdateShowRequest) (Plan, error) {
	edited, err := normalizeShow(api.Show{
		ID: plan.Show.ID, Name: request.Name, Date: request.Date, TimeZone: request.TimeZone, Version: plan.Show.Version + 1,
	})
	if err != nil {
		return Plan{}, err
	}
	if request.Version != plan.Show.Version {
		return Plan{}, apierror.Stale
	}
	stages, err := editStages(plan.Stages, request.Stages)
	if err != nil {
		return Plan{}, err
	}
	for index, stage := range stages {
		if stages[index].Sets, err = moveSets(stage.Sets, plan.Show, edited); err != nil {
			return Plan{}, err
		}
	}
	return Plan{Show: edited, Stages: stages}, nil
}

// CheckStageRemovable refuses a stage that has a live set.
func CheckStageRemovable(stage api.Stage) error {
	if HasLiveSet(stage) {
		return apierror.InvalidState.WithMessage("%s has a live set. End it first.", stage.Name)
	}
	return nil
}

func normalizeShow(show api.Show) (api.Show, error) {
	name, err := NormalizeText("name", show.Name, MaxShortTextLength)
	if err != nil {
		return show, err
	}
	show.Name = name
	if year := show.Date.Year(); year < minShowYear || year > maxShowYear {
		return show, newFieldError("date", "must be in the years %d to %d, got %d", minShowYear, maxShowYear, year)
	}
	_, err = LoadTimeZone(show.TimeZone)
	return show, err
}

func editStages(oldStages []api.Stage, inputs []api.StageInput) ([]api.Stage, error) {
	unlistedStages := slices.Clone(oldStages)
	stages := make([]api.Stage, len(inputs))
	for position, input := range inputs {
		name, err := NormalizeText(fmt.Sprintf("stages[%d].name", position), input.Name, MaxShortTextLength)
		if err != nil {
			return nil, err
		}
		stage := api.Stage{ID: uuid.New()}
		if input.ID != nil {
			index := findStageIndex(unlistedStages, *input.ID)
			if index < 0 {
				return nil, newFieldError(fmt.Sprintf("stages[%d].id", position), "must be a stage of this show that is listed once, got %s", input.ID)
			}
			stage = unlistedStages[index]
			unlistedStages = slices.Delete(unlistedStages, index, index+1)
		}
		stage.Name, stage.Position = name, position
		stage.Curfew, stage.MinimumChangeoverSeconds = input.Curfew, input.MinimumChangeoverSeconds
		stages[position] = stage
	}
	for _, stage := range unlistedStages {
		if err := CheckStageRemovable(stage); err != nil {
			return nil, err
		}
	}
	return stages, nil
}

// moveSets returns sets planned at the same local times on target's day as on
// source's. A set whose instant changes gets a new version.
func moveSets(sets []api.StageSet, source, target api.Show) ([]api.StageSet, error) {
	movedSets := slices.Clone(sets)
	// Moving to the same day would turn the second occurrence of a repeated time into the first.
	if source.Date.Equal(target.Date.Time) && source.TimeZone == target.TimeZone {
		return movedSets, nil
	}
	sourceDay, err := getShowDay(source)
	if err != nil {
		return nil, err
	}
	targetDay, err := getShowDay(target)
	if err != nil {
		return nil, err
	}
	for index, set := range movedSets {
		plannedStart, err := moveInstant(set.PlannedStart, sourceDay, targetDay)
		if err != nil {
			return nil, apierror.InvalidInput.WithMessage("%s: %v", set.Artist, err).WithField("date")
		}
		if plannedStart != set.PlannedStart {
			movedSets[index].PlannedStart = plannedStart
			movedSets[index].Version++
		}
	}
	return movedSets, nil
}

func getShowDay(show api.Show) (showDay, error) {
	location, err := LoadTimeZone(show.TimeZone)
	return showDay{date: show.Date.Time, location: location}, err
}
