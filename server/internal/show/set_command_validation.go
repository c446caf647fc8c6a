package show

import (
	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
)

// normalizeSetCommand checks what can be checked without the stage.
func normalizeSetCommand(command api.SetCommand) (api.SetCommand, error) {
	if err := checkRequiredFields(command); err != nil {
		return command, err
	}
	if command.Artist != nil {
		artist, err := NormalizeText("artist", *command.Artist, MaxShortTextLength)
		if err != nil {
			return command, err
		}
		command.Artist = &artist
	}
	if err := checkRange("durationSeconds", command.DurationSeconds, MinDurationSeconds, MaxDurationSeconds); err != nil {
		return command, err
	}
	return command, checkRange("seconds", command.Seconds, minExtensionSeconds, maxExtensionSeconds)
}

func checkRequiredFields(command api.SetCommand) error {
	hasArtist, hasPlannedStart, hasDuration := command.Artist != nil, command.PlannedStart != nil, command.DurationSeconds != nil
	switch {
	case command.Command == api.SetCommandNameCreate:
		if !hasArtist || !hasPlannedStart || !hasDuration {
			return apierror.InvalidInput.WithMessage("create requires artist, plannedStart and durationSeconds")
		}
	case command.Version == nil:
		return apierror.InvalidInput.WithMessage("%s requires version", command.Command)
	case command.Command == api.SetCommandNameEdit:
		if !hasArtist && !hasPlannedStart && !hasDuration && command.StartedAt == nil {
			return apierror.InvalidInput.WithMessage("edit requires artist, plannedStart, durationSeconds or startedAt")
		}
	case command.Command == api.SetCommandNameExtend && command.Seconds == nil:
		return apierror.InvalidInput.WithMessage("extend requires seconds")
	}
	return nil
}

// checkRange accepts an absent value.
func checkRange(field string, value *int, minimum, maximum int) error {
	if value != nil && (*value < minimum || *value > maximum) {
		return newFieldError(field, "must be between %d and %d, got %d", minimum, maximum, *value)
	}
	return nil
}

func checkSetCount(stage api.Stage) error {
	if len(stage.Sets) > MaxSetCount {
		return apierror.InvalidInput.WithMessage("a stage can have at most %d sets, got %d", MaxSetCount, len(stage.Sets))
	}
	return nil
}

func checkSetVersion(set api.StageSet, version int) error {
	if set.Version != version {
		return apierror.Stale.WithMessage("version of set %s is %d, got %d", set.ID, set.Version, version)
	}
	return nil
}
