package postgres

import (
	"context"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/show"
)

const (
	helpRequestQuery = `
		SELECT id, screen_id, screen_name, (SELECT show_id FROM stages WHERE id = help_requests.stage_id),
			stage_id, (SELECT name FROM stages WHERE id = help_requests.stage_id), artist, reason, state, is_delivered,
			created_at, handled_by, (SELECT display_name FROM members WHERE id = help_requests.handled_by), handled_at
		FROM help_requests`

	// stageInOrganizationSQL is a condition on stage_id, in which $1 is the organization.
	stageInOrganizationSQL = `stage_id IN (
		SELECT stages.id FROM stages JOIN shows ON shows.id = stages.show_id WHERE shows.org_id = $1)`

	helpOriginSQL = `
		SELECT screen.name, stages.show_id, stages.id, stages.name,
			(SELECT artist FROM sets WHERE stage_id = stages.id AND state IN ('running', 'paused'))
		FROM paired_screens AS screen LEFT JOIN stages ON stages.id = screen.stage_id
		WHERE screen.org_id = $1 AND screen.id = $2`
)

func scanHelpRequest(row pgx.CollectableRow) (request api.HelpRequest, err error) {
	err = row.Scan(&request.ID, &request.ScreenID, &request.ScreenName, &request.ShowID, &request.StageID,
		&request.StageName, &request.Artist, &request.Reason, &request.State, &request.IsDelivered, &request.CreatedAt,
		&request.HandledBy, &request.HandledByName, &request.HandledAt)
	return request, err
}

// getHelpInboxSQL selects, among the requests that match an SQL condition, every
// unresolved one and the resolvedCount latest resolved ones, oldest first.
func getHelpInboxSQL(condition string, resolvedCount int) string {
	return helpRequestQuery + `
		WHERE ` + condition + ` AND (state <> 'resolved' OR id = ANY (ARRAY(
			SELECT id FROM help_requests WHERE ` + condition + ` AND state = 'resolved'
			ORDER BY handled_at DESC, id LIMIT ` + strconv.Itoa(resolvedCount) + `)))
		ORDER BY created_at, id`
}

// helpOrigin is the screen that asks for help. Its stage's fields are nil while it has no stage.
type helpOrigin struct {
	ScreenName string
	ShowID     *uuid.UUID
	StageID    *uuid.UUID
	StageName  *string
	Artist     *string
}

// CreateHelpRequest applies help.request and returns the events of its acknowledgement.
func (s *Store) CreateHelpRequest(ctx context.Context, actor Actor, create api.HelpRequestCreate) ([]api.ServerEvent, error) {
	screenID, err := getAskingScreenID(actor, create)
	if err != nil {
		return nil, err
	}
	// Checked before applyAction, which would log the whole text that a screen sent.
	if create.Reason, err = show.NormalizeText("reason", create.Reason, show.MaxShortTextLength); err != nil {
		return nil, err
	}
	var origin *helpOrigin
	var knownRequests []api.HelpRequest
	return s.applyAction(ctx, actor, action{
		name: "help.request", id: create.ActionID, payload: &create, issuedAt: &create.IssuedAt,
		showIDSQL: `(SELECT show_id FROM stages WHERE id = (SELECT stage_id FROM paired_screens WHERE id = $2))`,
		targetID:  screenID,
		queueReads: func(reads *pgx.Batch) {
			queueOptionalRow(reads, &origin, pgx.RowToStructByPos[helpOrigin], helpOriginSQL, actor.OrganizationID, screenID)
			queueRows(reads, &knownRequests, scanHelpRequest,
				helpRequestQuery+` WHERE id = $1 OR screen_id = $2 AND state <> 'resolved'`, create.HelpRequestID, screenID)
		},
		decideOutcome: func(_ actionScope, writes *pgx.Batch) (outcome, error) {
			if origin == nil {
				return outcome{}, apierror.NotFound.WithMessage("screen %s does not exist", screenID)
			}
			existing, err := show.FindEquivalentHelpRequest(knownRequests, screenID, create)
			if err != nil {
				return outcome{}, err
			}
			if existing != nil {
				event, err := newHelpUpdatedEvent(actor.OrganizationID, &create.ActionID, *existing)
				return outcome{events: []broadcast.Event{event}, isUnchanged: true, stageID: &existing.StageID}, err
			}
			return queueHelpRequestInsert(writes, actor, screenID, *origin, create)
		},
	})
}

func getAskingScreenID(actor Actor, create api.HelpRequestCreate) (uuid.UUID, error) {
	switch {
	case actor.IsScreen && create.ScreenID != nil && *create.ScreenID != actor.ID:
		return uuid.Nil, apierror.Forbidden.WithMessage("a screen cannot request help for screen %s", create.ScreenID)
	case actor.IsScreen:
		return actor.ID, nil
	case create.ScreenID == nil:
		return uuid.Nil, apierror.InvalidInput.WithMessage("screenId is required when a member relays help.request")
	}
	return *create.ScreenID, nil
}

func queueHelpRequestInsert(writes *pgx.Batch, actor Actor, screenID uuid.UUID, origin helpOrigin, create api.HelpRequestCreate) (outcome, error) {
	if origin.StageID == nil {
		return outcome{}, apierror.InvalidState.WithMessage("screen %s has no stage", screenID)
	}
	request := api.HelpRequest{
		ID: create.HelpRequestID, ScreenID: screenID, ScreenName: origin.ScreenName,
		ShowID: *origin.ShowID, StageID: *origin.StageID, StageName: *origin.StageName, Artist: origin.Artist,
		Reason: create.Reason, State: api.HelpRequestStateOpen, CreatedAt: create.IssuedAt,
		// A member's device that relays a request has received it.
		IsDelivered: !actor.IsScreen,
	}
	writes.Queue(`
		INSERT INTO help_requests (id, screen_id, screen_name, stage_id, artist, reason, is_delivered, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		request.ID, request.ScreenID, request.ScreenName, request.StageID, request.Artist, request.Reason,
		request.IsDelivered, request.CreatedAt)
	event, err := broadcast.NewEvent("help.created", api.HelpChanged{ActionID: &create.ActionID, HelpRequest: request},
		broadcast.OrganizationRoom(actor.OrganizationID))
	return outcome{events: []broadcast.Event{event}, stageID: origin.StageID}, err
}

// UpdateHelpRequest applies help.update and returns the events of its acknowledgement.
func (s *Store) UpdateHelpRequest(ctx context.Context, actor Actor, update api.HelpUpdate) ([]api.ServerEvent, error) {
	var request *api.HelpRequest
	return s.applyMemberAction(ctx, actor, action{
		name: "help.update", id: update.ActionID, payload: &update, issuedAt: &update.IssuedAt,
		showIDSQL: `(SELECT show_id FROM stages WHERE id = (SELECT stage_id FROM help_requests WHERE id = $2))`,
		targetID:  update.HelpRequestID,
		queueReads: func(reads *pgx.Batch) {
			queueOptionalRow(reads, &request, scanHelpRequest, helpRequestQuery+` WHERE id = $1`, update.HelpRequestID)
		},
		decideOutcome: func(scope actionScope, writes *pgx.Batch) (outcome, error) {
			if request == nil {
				return outcome{}, apierror.NotFound
			}
			updated := show.AdvanceHelpRequest(*request, update, actor.ID, scope.actorName)
			isUnchanged := updated.State == request.State
			if !isUnchanged {
				writes.Queue(`UPDATE help_requests SET state = $2, is_delivered = $3, handled_by = $4, handled_at = $5 WHERE id = $1`,
					updated.ID, updated.State, updated.IsDelivered, updated.HandledBy, updated.HandledAt)
			}
			event, err := newHelpUpdatedEvent(actor.OrganizationID, &update.ActionID, updated)
			return outcome{events: []broadcast.Event{event}, isUnchanged: isUnchanged, stageID: &updated.StageID}, err
		},
	})
}

// MarkHelpRequestDelivered records that a member's device has received a request.
// Only the first call for one of the organization's requests has an effect.
func (s *Store) MarkHelpRequestDelivered(ctx context.Context, organizationID, helpRequestID uuid.UUID) error {
	return s.withTransaction(ctx, func(tx pgx.Tx) error {
		tag, err := tx.Exec(ctx, `UPDATE help_requests SET is_delivered = true
			WHERE id = $2 AND NOT is_delivered AND `+stageInOrganizationSQL, organizationID, helpRequestID)
		if err != nil {
			return err
		}
		rows, _ := tx.Query(ctx, helpRequestQuery+` WHERE id = $2 AND `+stageInOrganizationSQL, organizationID, helpRequestID)
		request, err := pgx.CollectExactlyOneRow(rows, scanHelpRequest)
		if err != nil || tag.RowsAffected() == 0 {
			return replaceNoRows(err, apierror.NotFound.WithMessage("help request %s does not exist", helpRequestID))
		}
		event, err := newHelpUpdatedEvent(organizationID, nil, request)
		if err != nil {
			return err
		}
		return broadcast.Publish(ctx, tx, broadcast.Message{Events: []broadcast.Event{event}})
	})
}
