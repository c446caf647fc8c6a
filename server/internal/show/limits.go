// Package show holds the rules of shows, sets, cues, emergencies and help
// requests. It has no I/O and no clock, and never modifies its arguments.
//
// The app has the same set, order and cue rules in src/models. Both test suites
// run testdata/rule_cases.json to keep them equal.
package show

import "time"

// Limits and defaults. Text lengths count code points.
const (
	MaxStageCount                   = 100
	MaxSetCount                     = 500
	MaxShortTextLength              = 120
	MaxEmergencyTextLength          = 200
	MinDurationSeconds              = 60
	MaxDurationSeconds              = 36000
	DefaultMinimumChangeoverSeconds = 900

	minExtensionSeconds     = 60
	maxExtensionSeconds     = 3600
	maxOpenHelpRequestCount = 5
	minShowYear             = 2000
	maxShowYear             = 2999
	undoTimeout             = 2 * time.Minute
)
