package sockettest

import (
	"maps"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/instant"
)

// NewAction returns fields with a new actionId, issued now.
func NewAction(fields map[string]any) map[string]any {
	action := map[string]any{"actionId": uuid.New(), "issuedAt": instant.Now()}
	maps.Copy(action, fields)
	return action
}

// NewSetCreation returns a set.command that creates a 30-minute set.
func NewSetCreation(stageID, setID uuid.UUID) map[string]any {
	return NewAction(map[string]any{
		"command": "create", "stageId": stageID, "setId": setID,
		"artist": "The Night Ferries", "plannedStart": instant.Now(), "durationSeconds": 1800,
	})
}

// NewReport returns a monitor's screen.report that shows cueText.
func NewReport(cueText string) api.ScreenReport {
	return api.ScreenReport{Content: api.DisplayContent{
		Role:        api.ScreenRoleMonitor,
		Cue:         &api.DisplayCue{ID: uuid.New(), Kind: api.CueKindCustom, Text: &cueText},
		Emergencies: []api.Emergency{},
	}}
}
