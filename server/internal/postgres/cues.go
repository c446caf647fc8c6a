package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/show"
)

const cueColumns = `cues.id, cues.stage_id, cues.kind, cues.text, cues.set_id, cues.screen_id, cues.sent_at,
	cues.sent_by, (SELECT display_name FROM members WHERE id = cues.sent_by)`

func scanCue(row pgx.CollectableRow) (cue api.Cue, err error) {
	err = row.Scan(&cue.ID, &cue.StageID, &cue.Kind, &cue.Text, &cue.SetID, &cue.ScreenID, &cue.IssuedAt,
		&cue.SentBy, &cue.SentByName)
	return cue, err
}

// getLatestCuesSQL selects the latest cue, other than a flash, of each stage and screen in scope.
func getLatestCuesSQL(scope snapshotScope) string {
	const latest = `kind <> 'flash' ORDER BY sent_at DESC, id DESC LIMIT 1`
	return `
		SELECT ` + cueColumns + `
		FROM (SELECT id FROM stages WHERE id ` + scope.stageIDComparison + `) AS stage,
			LATERAL (SELECT * FROM cues WHERE stage_id = stage.id AND screen_id IS NULL AND ` + latest + `) AS cues
		UNION ALL
		SELECT ` + cueColumns + `
		FROM (SELECT id, stage_id FROM paired_screens WHERE ` + scope.screenCondition + `) AS screen,
			LATERAL (SELECT * FROM cues WHERE screen_id = screen.id AND stage_id = screen.stage_id AND NOT is_discarded AND ` + latest + `) AS cues`
}

// SendCue applies cue.send and returns the events of its acknowledgement.
func (s *Store) SendCue(ctx context.Context, actor Actor, send api.CueSend) ([]api.ServerEvent, error) {
	var revision *int
	var isIDTaken, isScreenOnStage bool
	return s.applyMemberAction(ctx, actor, action{
		name: "cue.send", id: send.ActionID, payload: &send, issuedAt: &send.IssuedAt,
		showIDSQL: showOfStageSQL, targetID: send.StageID,
		queueReads: func(reads *pgx.Batch) {
			reads.Queue(`
				SELECT (SELECT revision FROM stages WHERE id = $1),
					EXISTS (SELECT FROM cues WHERE id = $2),
					EXISTS (SELECT FROM paired_screens WHERE id = $3 AND stage_id = $1)`,
				send.StageID, send.ActionID, send.ScreenID,
			).QueryRow(func(row pgx.Row) error { return row.Scan(&revision, &isIDTaken, &isScreenOnStage) })
		},
		decideOutcome: func(scope actionScope, writes *pgx.Batch) (outcome, error) {
			cue, err := show.NewCue(send, actor.ID, scope.actorName)
			switch {
			case err != nil:
				return outcome{}, err
			case revision == nil:
				return outcome{}, apierror.NotFound.WithMessage("stage %s does not exist", send.StageID)
			case send.ScreenID != nil && !isScreenOnStage:
				return outcome{}, apierror.NotFound.WithMessage("screen %s is not on stage %s", send.ScreenID, send.StageID)
			case isIDTaken:
				return outcome{}, apierror.InvalidInput.WithMessage("actionId %s is already in use", send.ActionID)
			}
			send.Text = cue.Text
			writes.Queue(`
				INSERT INTO cues (id, stage_id, kind, text, set_id, screen_id, sent_by, sent_at)
				VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
				cue.ID, cue.StageID, cue.Kind, cue.Text, cue.SetID, cue.ScreenID, cue.SentBy, cue.IssuedAt)
			writes.Queue(`UPDATE stages SET revision = revision + 1 WHERE id = $1`, cue.StageID)
			payload := api.CueSent{StageID: cue.StageID, Revision: *revision + 1, ActionID: cue.ID, Cue: cue}
			event, err := newStageEvent("cue.sent", payload, scope.show.ID, cue.StageID)
			return outcome{events: []broadcast.Event{event}, stageID: &cue.StageID}, err
		},
	})
}

// ListCues returns one page of a stage's cues, newest first, and the next page's cursor.
func (s *Store) ListCues(ctx context.Context, organizationID, stageID uuid.UUID, cursor *string) ([]api.Cue, *string, error) {
	return readPage(ctx, s, pageQuery[api.Cue]{
		parentSQL: `SELECT FROM stages JOIN shows ON shows.id = stages.show_id WHERE shows.org_id = $1 AND stages.id = $2`,
		rowsSQL: `SELECT ` + cueColumns + ` FROM cues WHERE stage_id = $1 AND (sent_at, id) < ($2, $3)
			ORDER BY sent_at DESC, id DESC`,
		scan:   scanCue,
		getKey: func(cue api.Cue) pageKey { return pageKey{cue.IssuedAt, cue.ID} },
	}, organizationID, stageID, cursor)
}
