package show

import (
	"cmp"
	"slices"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
)

// commandContext is a validated command, its set, and the instant from which it counts.
type commandContext struct {
	stage   api.Stage
	set     api.StageSet
	command api.SetCommand
	at      instant.Instant
}

// ApplySetCommand returns the stage after command. The caller clamps
// command.IssuedAt to the server's time, and raises the stage's revision.
func ApplySetCommand(stage api.Stage, command api.SetCommand) (api.Stage, error) {
	command, err := normalizeSetCommand(command)
	if err != nil {
		return api.Stage{}, err
	}
	if command.Command == api.SetCommandNameCreate {
		return createSet(stage, command)
	}
	setIndex := findSetIndex(stage.Sets, command.SetID)
	if setIndex < 0 {
		return api.Stage{}, apierror.NotFound.WithMessage("set %s is not on stage %s", command.SetID, stage.ID)
	}
	set := stage.Sets[setIndex]
	if err := checkSetVersion(set, *command.Version); err != nil {
		return api.Stage{}, err
	}
	at := getLaterInstant(command.IssuedAt, *cmp.Or(stage.LastTransitionAt, &command.IssuedAt))
	context := commandContext{stage: stage, set: set, command: command, at: at}
	if err := context.checkState(); err != nil {
		return api.Stage{}, err
	}
	return context.applyCommand()
}

// CanChangeLiveness reports whether a command can give a stage a live set or take it away.
func CanChangeLiveness(name api.SetCommandName) bool {
	return slices.Contains([]api.SetCommandName{
		api.SetCommandNameStart, api.SetCommandNameChangeover, api.SetCommandNameEnd, api.SetCommandNameReset, api.SetCommandNameUndo,
	}, name)
}

// createSet inserts the set before the first pending set that is planned later.
func createSet(stage api.Stage, command api.SetCommand) (api.Stage, error) {
	if findSetIndex(stage.Sets, command.SetID) >= 0 {
		return api.Stage{}, apierror.InvalidState.WithMessage("set %s already exists", command.SetID)
	}
	position := slices.IndexFunc(stage.Sets, func(set api.StageSet) bool {
		return isPending(set) && set.PlannedStart.After(command.PlannedStart.Time)
	})
	if position < 0 {
		position = len(stage.Sets)
	}
	stage.Sets = renumberSets(slices.Insert(slices.Clone(stage.Sets), position, api.StageSet{
		ID:              command.SetID,
		StageID:         stage.ID,
		Artist:          *command.Artist,
		PlannedStart:    *command.PlannedStart,
		DurationSeconds: *command.DurationSeconds,
		State:           api.SetStatePending,
		Version:         1,
	}))
	return stage, checkSetCount(stage)
}

func (c commandContext) checkState() error {
	var isAllowed bool
	switch c.command.Command {
	case api.SetCommandNameEdit:
		isAllowed = c.command.StartedAt == nil || IsLive(c.set)
	case api.SetCommandNameDelete:
		isAllowed = !IsLive(c.set)
	case api.SetCommandNameStart:
		if isPending(c.set) && HasLiveSet(c.stage) {
			return apierror.InvalidState.WithMessage("stage %s already has a live set", c.stage.ID)
		}
		isAllowed = isPending(c.set)
	case api.SetCommandNamePause:
		isAllowed = IsLive(c.set) && c.set.State != api.SetStatePaused
	case api.SetCommandNameResume:
		isAllowed = c.set.State == api.SetStatePaused
	case api.SetCommandNameExtend, api.SetCommandNameChangeover, api.SetCommandNameEnd:
		isAllowed = IsLive(c.set)
	case api.SetCommandNameSkip:
		isAllowed = isPending(c.set)
	case api.SetCommandNameReset:
		isAllowed = !isPending(c.set)
	default:
		isAllowed = true
	}
	if !isAllowed {
		return apierror.InvalidState.WithMessage("%s does not apply to a set that is %s", c.command.Command, c.set.State)
	}
	return nil
}

func (c commandContext) applyCommand() (api.Stage, error) {
	switch c.command.Command {
	case api.SetCommandNameEdit:
		return c.editSet()
	case api.SetCommandNameDelete:
		c.stage.Sets = renumberSets(slices.DeleteFunc(slices.Clone(c.stage.Sets), func(set api.StageSet) bool {
			return set.ID == c.set.ID
		}))
		return c.stage, nil
	case api.SetCommandNameStart:
		return c.writeUndoableTransition(startSet(c.set, c.at)), nil
	case api.SetCommandNamePause:
		return c.writeTransition(pauseSet(c.set, c.at)), nil
	case api.SetCommandNameResume:
		return c.writeTransition(resumeSet(c.set, c.at)), nil
	case api.SetCommandNameExtend:
		c.set.ExtendedSeconds += *c.command.Seconds
		return c.writeSets(c.set), nil
	case api.SetCommandNameChangeover:
		return c.changeOver()
	case api.SetCommandNameEnd:
		return c.writeUndoableTransition(endSet(c.set, c.at)), nil
	case api.SetCommandNameSkip:
		c.set.State = api.SetStateDone
		return c.writeSets(c.set), nil
	case api.SetCommandNameReset:
		return c.writeTransition(resetSet(c.set)), nil
	case api.SetCommandNameUndo:
		return c.undoTransition()
	default:
		return api.Stage{}, newFieldError("command", "is unknown, got %q", c.command.Command)
	}
}

func (c commandContext) editSet() (api.Stage, error) {
	if c.command.StartedAt != nil {
		if err := c.checkStartedAt(*c.command.StartedAt); err != nil {
			return api.Stage{}, err
		}
	}
	c.set.Artist = *cmp.Or(c.command.Artist, &c.set.Artist)
	c.set.PlannedStart = *cmp.Or(c.command.PlannedStart, &c.set.PlannedStart)
	c.set.DurationSeconds = *cmp.Or(c.command.DurationSeconds, &c.set.DurationSeconds)
	c.set.StartedAt = cmp.Or(c.command.StartedAt, c.set.StartedAt)
	return c.writeSets(c.set), nil
}

func (c commandContext) checkStartedAt(startedAt instant.Instant) error {
	for _, set := range c.stage.Sets {
		if set.EndedAt != nil && startedAt.Before(set.EndedAt.Time) {
			return newFieldError("startedAt", "must not be before the previous set's end at %s, got %s", set.EndedAt, startedAt)
		}
	}
	if startedAt.UnixMilli()+getPausedTotalMs(c.set) > cmp.Or(c.set.PausedAt, &c.at).UnixMilli() {
		return newFieldError("startedAt", "must not make the played time negative, got %s", startedAt)
	}
	return nil
}

func (c commandContext) changeOver() (api.Stage, error) {
	nextIndex := slices.IndexFunc(c.stage.Sets, isPending)
	switch {
	case nextIndex < 0 && c.command.NextSetID == nil:
		return c.writeUndoableTransition(endSet(c.set, c.at)), nil
	case nextIndex < 0 || c.command.NextSetID == nil || *c.command.NextSetID != c.stage.Sets[nextIndex].ID:
		return api.Stage{}, apierror.Stale.WithMessage("nextSetId is not the stage's first pending set")
	}
	return c.writeUndoableTransition(endSet(c.set, c.at), startSet(c.stage.Sets[nextIndex], c.at)), nil
}

func (c commandContext) undoTransition() (api.Stage, error) {
	undoable := c.stage.UndoableAction
	if undoable == nil {
		return api.Stage{}, apierror.InvalidState.WithMessage("stage %s has no action to undo", c.stage.ID)
	}
	if findSetIndex(undoable.PreviousSets, c.set.ID) < 0 {
		return api.Stage{}, apierror.Stale.WithMessage("action %s did not change set %s", undoable.ActionID, c.set.ID)
	}
	restoredSets := slices.Clone(undoable.PreviousSets)
	for index, previousSet := range restoredSets {
		currentIndex := findSetIndex(c.stage.Sets, previousSet.ID)
		if currentIndex < 0 || c.stage.Sets[currentIndex].Version != previousSet.Version+1 {
			return api.Stage{}, apierror.Stale.WithMessage("set %s has changed since action %s", previousSet.ID, undoable.ActionID)
		}
		restoredSets[index].Position = c.stage.Sets[currentIndex].Position
		restoredSets[index].Version = c.stage.Sets[currentIndex].Version
	}
	if elapsed := c.at.Sub(undoable.IssuedAt.Time); elapsed > undoTimeout {
		return api.Stage{}, apierror.InvalidState.WithMessage("undo must be issued within %s, got %s", undoTimeout, elapsed)
	}
	stage := c.writeTransition(restoredSets...)
	stage.UndoableAction = nil
	return stage, nil
}

// writeSets replaces the stage's sets that have the ids of changedSets, and raises their versions.
func (c commandContext) writeSets(changedSets ...api.StageSet) api.Stage {
	stage := c.stage
	stage.Sets = slices.Clone(stage.Sets)
	for _, set := range changedSets {
		set.Version++
		stage.Sets[findSetIndex(stage.Sets, set.ID)] = set
	}
	return stage
}

func (c commandContext) writeTransition(changedSets ...api.StageSet) api.Stage {
	stage := c.writeSets(changedSets...)
	stage.LastTransitionAt = &c.at
	return stage
}

func (c commandContext) writeUndoableTransition(changedSets ...api.StageSet) api.Stage {
	stage := c.writeTransition(changedSets...)
	stage.UndoableAction = &api.UndoableAction{
		ActionID:     c.command.ActionID,
		IssuedAt:     c.at,
		PreviousSets: filterUnmatchedVersions(c.stage.Sets, stage.Sets),
	}
	return stage
}
