package importer

import (
	"slices"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/show"
)

// Preview parses data and compares it with snapshot. stageID is the stage of a
// file that has no stage column. The caller assigns the preview's ImportID.
func Preview(data []byte, snapshot api.Snapshot, stageID *uuid.UUID) (api.ImportPreview, Plan, error) {
	day, err := newShowDay(snapshot.Show)
	if err != nil {
		return api.ImportPreview{}, Plan{}, err
	}
	source, err := readTable(data, day)
	if err != nil {
		return api.ImportPreview{}, Plan{}, err
	}
	rows := source.parseRows(day)
	scheduleNotices := scheduleRows(rows, day)

	// A file with no stage column describes one stage and leaves the others alone.
	coveredStages := snapshot.Stages
	if !source.header.hasColumn(stageColumn) {
		if coveredStages, err = selectStage(snapshot.Stages, stageID); err != nil {
			return api.ImportPreview{}, Plan{}, err
		}
		for _, stage := range coveredStages {
			for _, row := range rows {
				row.StageName = stage.Name
			}
		}
	}
	sets := listSets(coveredStages)
	dayRows := removeOtherDays(rows, sets)
	for _, stageRows := range groupByStage(dayRows) {
		checkStageRows(stageRows)
	}

	matches, unmatchedSets := matchRows(dayRows, sets)
	// A file with no usable row, such as another day's, says nothing about this show's sets.
	if !slices.ContainsFunc(dayRows, (*row).isValid) {
		unmatchedSets = nil
	}
	builder := newPlanBuilder(snapshot, unmatchedSets)
	preview := api.ImportPreview{
		Rows:             make([]api.ImportRow, 0, len(dayRows)),
		NewStageNames:    []string{},
		MissingSets:      builder.missingSets,
		OtherDayRowCount: len(rows) - len(dayRows),
		NeedsStage:       len(coveredStages) == 0,
		Notices:          append(append([]string{}, scheduleNotices...), source.notices...),
	}
	for _, row := range dayRows {
		row.Change = builder.addRow(row, matches[row])
		preview.Rows = append(preview.Rows, row.ImportRow)
	}
	for _, stage := range builder.plan.NewStages {
		preview.NewStageNames = append(preview.NewStageNames, stage.Name)
	}
	builder.plan.NeedsStage = preview.NeedsStage
	return preview, builder.plan, nil
}

// selectStage returns no stage while the operator has yet to pick among several.
func selectStage(stages []api.Stage, stageID *uuid.UUID) ([]api.Stage, error) {
	if stageID == nil {
		if len(stages) == 1 {
			return stages, nil
		}
		return nil, nil
	}
	index := slices.IndexFunc(stages, func(stage api.Stage) bool { return stage.ID == *stageID })
	if index < 0 {
		return nil, apierror.NotFound.WithMessage("That stage is not in this show.").WithField("stageId")
	}
	return stages[index : index+1], nil
}

func listSets(stages []api.Stage) []*existingSet {
	var sets []*existingSet
	for _, stage := range stages {
		for _, set := range stage.Sets {
			sets = append(sets, &existingSet{set, stage.Name})
		}
	}
	return sets
}

// removeOtherDays keeps a row of another day only if the show already has that
// exact set, as after a shift past 06:00.
func removeOtherDays(rows []*row, sets []*existingSet) []*row {
	isExisting := map[matchKey]bool{}
	for _, set := range sets {
		isExisting[getSetKey(set)] = true
	}
	return slices.DeleteFunc(slices.Clone(rows), func(row *row) bool {
		return row.isOtherDay && !isExisting[getRowKey(row)]
	})
}

func groupByStage(rows []*row) map[string][]*row {
	groups := map[string][]*row{}
	for _, row := range rows {
		key := foldName(row.StageName)
		groups[key] = append(groups[key], row)
	}
	return groups
}

type planBuilder struct {
	plan        Plan
	missingSets []api.StageSet
	// stagesByName is keyed by foldName and includes the new stages.
	stagesByName map[string]PlannedStage
	stageCount   int
	// setCounts leaves out the missing sets, which the operator may delete.
	setCounts map[uuid.UUID]int
}

func newPlanBuilder(snapshot api.Snapshot, unmatchedSets []*existingSet) *planBuilder {
	builder := &planBuilder{
		plan:         Plan{OrderHash: hashOrder(snapshot)},
		missingSets:  []api.StageSet{},
		stagesByName: map[string]PlannedStage{},
		stageCount:   len(snapshot.Stages),
		setCounts:    map[uuid.UUID]int{},
	}
	for _, stage := range slices.Backward(snapshot.Stages) {
		builder.stagesByName[foldName(stage.Name)] = PlannedStage{stage.ID, stage.Name}
		builder.setCounts[stage.ID] = len(stage.Sets)
	}
	for _, set := range unmatchedSets {
		if set.State == api.SetStatePending {
			builder.missingSets = append(builder.missingSets, set.StageSet)
			builder.plan.MissingSetIDs = append(builder.plan.MissingSetIDs, set.ID)
			builder.setCounts[set.StageID]--
		}
	}
	return builder
}

// addRow plans the row's change. match is nil for a new set.
func (b *planBuilder) addRow(row *row, match *existingSet) api.ImportChange {
	stageKey := foldName(row.StageName)
	stage, isKnownStage := b.stagesByName[stageKey]
	if match != nil && foldName(match.stageName) == stageKey {
		stage = PlannedStage{match.StageID, match.stageName}
	}
	if isKnownStage {
		row.StageName = stage.Name
	}
	switch {
	case !row.isValid():
		return api.ImportChangeInvalid
	case row.StageName == "":
		return api.ImportChangeCreate
	case match != nil && !row.recordDifferences(match, stage.ID):
		return api.ImportChangeUnchanged
	case match != nil && match.State != api.SetStatePending:
		return api.ImportChangeLocked
	case !isKnownStage && b.stageCount >= show.MaxStageCount:
		row.addError("the stage %s would pass the limit of %d stages a show", quoteValue(row.StageName), show.MaxStageCount)
		return api.ImportChangeInvalid
	case b.setCounts[stage.ID] >= show.MaxSetCount && (match == nil || match.StageID != stage.ID):
		row.addError("this set would pass the limit of %d sets a stage", show.MaxSetCount)
		return api.ImportChangeInvalid
	}

	if !isKnownStage {
		stage = PlannedStage{uuid.New(), row.StageName}
		b.stagesByName[stageKey] = stage
		b.stageCount++
		b.plan.NewStages = append(b.plan.NewStages, stage)
	}
	b.setCounts[stage.ID]++
	set := PlannedSet{ID: uuid.New(), StageID: stage.ID, Artist: row.Artist, PlannedStart: *row.PlannedStart, DurationSeconds: *row.DurationSeconds}
	change := api.ImportChangeCreate
	if match != nil {
		set.ID, change = match.ID, api.ImportChangeUpdate
		b.setCounts[match.StageID]--
	}
	b.plan.Sets = append(b.plan.Sets, set)
	return change
}

// recordDifferences stores the values of set that the row replaces, and reports
// whether there are any. A set keeps the spelling of its artist.
func (r *row) recordDifferences(set *existingSet, stageID uuid.UUID) bool {
	r.Artist = set.Artist
	if *r.PlannedStart != set.PlannedStart {
		r.PreviousPlannedStart = &set.PlannedStart
	}
	if *r.DurationSeconds != set.DurationSeconds {
		r.PreviousDurationSeconds = &set.DurationSeconds
	}
	if stageID != set.StageID {
		r.PreviousStageName = &set.stageName
	}
	return r.PreviousPlannedStart != nil || r.PreviousDurationSeconds != nil || r.PreviousStageName != nil
}
