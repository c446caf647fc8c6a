package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

// Subqueries, unlike joins, cost nothing to plan or run when no emergency matches.
const emergencyQuery = `
	SELECT id, show_id, (SELECT name FROM shows WHERE id = emergencies.show_id),
		stage_id, (SELECT name FROM stages WHERE id = emergencies.stage_id),
		text, active, raised_by, (SELECT display_name FROM members WHERE id = emergencies.raised_by), raised_at,
		cleared_at, (SELECT display_name FROM members WHERE id = emergencies.cleared_by)
	FROM emergencies`

func scanEmergency(row pgx.CollectableRow) (emergency api.Emergency, err error) {
	err = row.Scan(&emergency.ID, &emergency.ShowID, &emergency.ShowName, &emergency.StageID, &emergency.StageName,
		&emergency.Text, &emergency.Active, &emergency.RaisedBy, &emergency.RaisedByName, &emergency.RaisedAt,
		&emergency.ClearedAt, &emergency.ClearedByName)
	return emergency, err
}

// RaiseEmergency applies emergency.raise and returns the events of its acknowledgement.
func (s *Store) RaiseEmergency(ctx context.Context, actor Actor, raise api.EmergencyRaise) ([]api.ServerEvent, error) {
	var stored *api.Emergency
	var stageName *string
	return s.applyMemberAction(ctx, actor, action{
		name: "emergency.raise", id: raise.ActionID, payload: &raise, issuedAt: &raise.IssuedAt,
		showIDSQL: `$2`, targetID: raise.ShowID,
		queueReads: func(reads *pgx.Batch) {
			queueOptionalRow(reads, &stored, scanEmergency, emergencyQuery+` WHERE id = $1`, raise.EmergencyID)
			queueOptionalRow(reads, &stageName, pgx.RowTo[string],
				`SELECT name FROM stages WHERE id = $1 AND show_id = $2`, raise.StageID, raise.ShowID)
		},
		decideOutcome: func(scope actionScope, writes *pgx.Batch) (outcome, error) {
			text, err := show.NormalizeText("text", raise.Text, show.MaxEmergencyTextLength)
			if err != nil {
				return outcome{}, err
			}
			if raise.StageID != nil && stageName == nil {
				return outcome{}, apierror.NotFound.WithMessage("stage %s is not in show %s", raise.StageID, raise.ShowID)
			}
			raise.Text = text
			incoming := newEmergency(actor, scope, raise.EmergencyID, raise.IssuedAt)
			incoming.StageID, incoming.StageName, incoming.Text = raise.StageID, stageName, text
			if raise.IsCleared != nil && *raise.IsCleared {
				incoming = show.ClearEmergency(incoming, raise.IssuedAt, &scope.actorName)
			}
			return queueEmergencyMerge(writes, actor, raise.ActionID, stored, incoming)
		},
	})
}

// ClearEmergency applies emergency.clear and returns the events of its
// acknowledgement. An unknown id is stored as cleared, in case its raise arrives later.
func (s *Store) ClearEmergency(ctx context.Context, actor Actor, request api.EmergencyClear) ([]api.ServerEvent, error) {
	var stored *api.Emergency
	return s.applyMemberAction(ctx, actor, action{
		name: "emergency.clear", id: request.ActionID, payload: &request, issuedAt: &request.IssuedAt,
		showIDSQL: `$2`, targetID: request.ShowID,
		queueReads: func(reads *pgx.Batch) {
			queueOptionalRow(reads, &stored, scanEmergency, emergencyQuery+` WHERE id = $1`, request.EmergencyID)
		},
		decideOutcome: func(scope actionScope, writes *pgx.Batch) (outcome, error) {
			incoming := newEmergency(actor, scope, request.EmergencyID, request.IssuedAt)
			incoming = show.ClearEmergency(incoming, request.IssuedAt, &scope.actorName)
			return queueEmergencyMerge(writes, actor, request.ActionID, stored, incoming)
		},
	})
}

func newEmergency(actor Actor, scope actionScope, id uuid.UUID, raisedAt instant.Instant) api.Emergency {
	return api.Emergency{
		ID: id, ShowID: scope.show.ID, ShowName: scope.show.Name, Active: true,
		RaisedBy: actor.ID, RaisedByName: scope.actorName, RaisedAt: raisedAt,
	}
}

func queueEmergencyMerge(writes *pgx.Batch, actor Actor, actionID uuid.UUID, stored *api.Emergency, incoming api.Emergency) (outcome, error) {
	merged := incoming
	if stored != nil {
		if stored.ShowID != incoming.ShowID {
			return outcome{}, apierror.NotFound.WithMessage("emergency %s is not in show %s", incoming.ID, incoming.ShowID)
		}
		merged = show.MergeEmergency(*stored, incoming)
	}
	isUnchanged := stored != nil && merged == *stored
	if !isUnchanged {
		queueEmergencyWrite(writes, actor, stored, merged)
	}
	event, err := newEmergencyEvent(actor.OrganizationID, actionID, merged)
	return outcome{events: []broadcast.Event{event}, isUnchanged: isUnchanged, stageID: merged.StageID}, err
}

func queueEmergencyWrite(writes *pgx.Batch, actor Actor, stored *api.Emergency, merged api.Emergency) {
	var clearedBy *uuid.UUID
	if !merged.Active && (stored == nil || stored.Active) {
		clearedBy = &actor.ID
	}
	sql := `
		UPDATE emergencies SET stage_id = $3, text = $4, active = $5, raised_by = $6, raised_at = $7, cleared_at = $8,
			cleared_by = coalesce(cleared_by, $9)
		WHERE id = $1 AND show_id = $2`
	if stored == nil {
		sql = `
			INSERT INTO emergencies (id, show_id, stage_id, text, active, raised_by, raised_at, cleared_at, cleared_by)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`
	}
	writes.Queue(sql, merged.ID, merged.ShowID, merged.StageID, merged.Text, merged.Active, merged.RaisedBy,
		merged.RaisedAt, merged.ClearedAt, clearedBy)
}

// ListEmergencies returns one page of a show's emergencies, newest first, and the next page's cursor.
func (s *Store) ListEmergencies(ctx context.Context, organizationID, showID uuid.UUID, cursor *string) ([]api.Emergency, *string, error) {
	return readPage(ctx, s, pageQuery[api.Emergency]{
		parentSQL: `SELECT FROM shows WHERE org_id = $1 AND id = $2`,
		rowsSQL: emergencyQuery + ` WHERE show_id = $1 AND text <> '' AND (raised_at, id) < ($2, $3)
			ORDER BY raised_at DESC, id DESC`,
		scan:   scanEmergency,
		getKey: func(emergency api.Emergency) pageKey { return pageKey{emergency.RaisedAt, emergency.ID} },
	}, organizationID, showID, cursor)
}
