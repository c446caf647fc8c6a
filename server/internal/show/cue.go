package show

import (
	"github.com/google/uuid"

	"setcall/server/internal/api"
)

// NewCue validates send. Only a custom cue keeps its text, and only a text cue keeps its set.
func NewCue(send api.CueSend, senderID uuid.UUID, senderName string) (api.Cue, error) {
	cue := api.Cue{
		ID: send.ActionID, StageID: send.StageID, Kind: send.Kind, ScreenID: send.ScreenID,
		IssuedAt: send.IssuedAt, SentBy: senderID, SentByName: senderName,
	}
	if send.Kind == api.CueKindCustom {
		if send.Text == nil {
			return api.Cue{}, newFieldError("text", "is required when kind is custom")
		}
		text, err := NormalizeText("text", *send.Text, MaxShortTextLength)
		if err != nil {
			return api.Cue{}, err
		}
		cue.Text = &text
	}
	if isTextCueKind(send.Kind) {
		if send.ScreenID != nil {
			return api.Cue{}, newFieldError("screenId", "must be null when kind is %s", send.Kind)
		}
		cue.SetID = send.SetID
	}
	return cue, nil
}

func isTextCueKind(kind api.CueKind) bool {
	return kind == api.CueKindWrapUp || kind == api.CueKindFinalSong || kind == api.CueKindCustom
}
