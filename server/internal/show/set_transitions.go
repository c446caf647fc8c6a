package show

import (
	"cmp"
	"math"

	"setcall/server/internal/api"
	"setcall/server/internal/instant"
)

const secondMs = 1000

func getPausedTotalMs(set api.StageSet) int64 {
	return int64(math.Round(set.PausedTotalSeconds * secondMs))
}

// getRemainingMs returns a live set's remaining time, which is negative in overrun.
func getRemainingMs(set api.StageSet, now instant.Instant) int64 {
	playedMs := cmp.Or(set.PausedAt, &now).UnixMilli() - set.StartedAt.UnixMilli() - getPausedTotalMs(set)
	return int64(set.DurationSeconds+set.ExtendedSeconds)*secondMs - playedMs
}

func startSet(set api.StageSet, at instant.Instant) api.StageSet {
	set.State, set.StartedAt = api.SetStateRunning, &at
	return set
}

func pauseSet(set api.StageSet, at instant.Instant) api.StageSet {
	set.State, set.PausedAt = api.SetStatePaused, &at
	return set
}

func resumeSet(set api.StageSet, at instant.Instant) api.StageSet {
	if set.PausedAt != nil {
		set.PausedTotalSeconds = float64(getPausedTotalMs(set)+at.UnixMilli()-set.PausedAt.UnixMilli()) / secondMs
	}
	set.State, set.PausedAt = api.SetStateRunning, nil
	return set
}

func endSet(set api.StageSet, at instant.Instant) api.StageSet {
	set = resumeSet(set, at)
	set.State, set.EndedAt = api.SetStateDone, &at
	return set
}

func resetSet(set api.StageSet) api.StageSet {
	set.State = api.SetStatePending
	set.StartedAt, set.PausedAt, set.EndedAt = nil, nil, nil
	set.PausedTotalSeconds, set.ExtendedSeconds = 0, 0
	return set
}

func getLaterInstant(first, second instant.Instant) instant.Instant {
	if first.After(second.Time) {
		return first
	}
	return second
}
