package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/instant"
)

// Actor is the member or screen that sent an action.
type Actor struct {
	OrganizationID uuid.UUID
	ID             uuid.UUID
	IsScreen       bool
}

// action describes one kind of change to applyAction.
type action struct {
	name    string
	id      uuid.UUID
	payload any
	// issuedAt points into payload. applyAction clamps it to the server's time.
	issuedAt *instant.Instant
	// showIDSQL is an SQL expression for the show to lock, in which $2 is targetID.
	showIDSQL string
	targetID  uuid.UUID
	// queueReads queues the queries whose results decideOutcome needs. They run under the lock.
	queueReads func(reads *pgx.Batch)
	// decideOutcome queues the action's writes. A catalog error rejects the action and discards them.
	decideOutcome func(scope actionScope, writes *pgx.Batch) (outcome, error)
}

// actionScope is what every action knows once it holds the lock.
type actionScope struct {
	// show is nil when the actor's organization has no such show.
	show      *api.Show
	actorName string
	now       instant.Instant
}

// outcome is the result of an accepted action.
type outcome struct {
	events []broadcast.Event
	// isUnchanged means that only the sender needs events.
	isUnchanged bool
	// hasListChanged adds shows.changed to the broadcast.
	hasListChanged bool
	// stageID, oldSets and newSets are for the action log.
	stageID          *uuid.UUID
	oldSets, newSets []api.StageSet
}

// actionResult is the acknowledgement, as the action log stores it.
type actionResult struct {
	events       []api.ServerEvent
	errorCode    *api.ErrorCode
	errorMessage *string
}

const (
	showOfStageSQL = `(SELECT show_id FROM stages WHERE id = $2)`

	readResultSQL = `
		SELECT actor.name, action_log.events, action_log.error_code, action_log.error_message
		FROM (
			SELECT display_name AS name FROM members WHERE id = $1 AND active
			UNION ALL
			SELECT name FROM paired_screens WHERE id = $1
		) AS actor
		LEFT JOIN action_log ON action_log.actor_id = $1 AND action_log.action_id = $2`

	insertLogSQL = `
		INSERT INTO action_log (org_id, show_id, stage_id, actor_id, actor_name, action_id, name, payload,
			issued_at, created_at, error_code, error_message, events, sets_before, sets_after)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, coalesce($14::jsonb, '[]'), coalesce($15::jsonb, '[]'))`
)

var errActorRevoked = apierror.Forbidden.WithMessage("the sender is deactivated or unpaired")

// applyAction runs one transaction in two round trips: the first locks and
// reads, the second writes, logs, notifies and commits. BEGIN and COMMIT are
// statements of the batches, because pgx.Tx would spend a round trip on each.
func (s *Store) applyAction(ctx context.Context, actor Actor, action action) ([]api.ServerEvent, error) {
	var result actionResult
	err := s.withBatchTransaction(ctx, func(conn *pgxpool.Conn) error {
		scope, storedResult, err := beginAction(ctx, conn, actor, action)
		if err != nil {
			return err
		}
		if storedResult.events != nil {
			result = storedResult
			return nil
		}
		result, err = commitAction(ctx, conn, actor, action, scope)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("apply %s %s: %w", action.name, action.id, err)
	}
	if result.errorCode != nil {
		// Only sockets send actions, so the error needs no HTTP status.
		return nil, &apierror.Error{Body: api.Error{Code: *result.errorCode, Message: *result.errorMessage}}
	}
	return result.events, nil
}

// beginAction locks the show and runs the reads. storedResult.events is nil
// unless this actor has sent the action before.
func beginAction(ctx context.Context, conn *pgxpool.Conn, actor Actor, action action) (scope actionScope, storedResult actionResult, err error) {
	reads := &pgx.Batch{}
	reads.Queue(`BEGIN`)
	// A process that is cut off from PostgreSQL must not hold the show's lock against the others.
	reads.Queue(`SET LOCAL idle_in_transaction_session_timeout = '10s'`)
	queueOptionalRow(reads, &scope.show, scanShow, getLockShowSQL(action.showIDSQL), actor.OrganizationID, action.targetID)
	reads.Queue(readResultSQL, actor.ID, action.id).QueryRow(func(row pgx.Row) error {
		err := row.Scan(&scope.actorName, &storedResult.events, &storedResult.errorCode, &storedResult.errorMessage)
		return replaceNoRows(err, errActorRevoked)
	})
	action.queueReads(reads)
	err = conn.SendBatch(ctx, reads).Close()
	scope.now = instant.Now()
	return scope, storedResult, err
}

func commitAction(ctx context.Context, conn *pgxpool.Conn, actor Actor, action action, scope actionScope) (actionResult, error) {
	if action.issuedAt.After(scope.now.Time) {
		*action.issuedAt = scope.now
	}
	result := actionResult{events: []api.ServerEvent{}}
	writes := &pgx.Batch{}
	decision, err := action.decideOutcome(scope, writes)
	if rejection, isRejected := errors.AsType[*apierror.Error](err); isRejected {
		writes, decision = &pgx.Batch{}, outcome{}
		result.errorCode, result.errorMessage = &rejection.Body.Code, &rejection.Body.Message
	} else if err != nil {
		return result, err
	}
	for _, event := range decision.events {
		result.events = append(result.events, api.ServerEvent{Name: event.Name, Payload: event.Payload})
	}

	var showID *uuid.UUID
	if scope.show != nil {
		showID = &scope.show.ID
	}
	writes.Queue(insertLogSQL, actor.OrganizationID, showID, decision.stageID, actor.ID, scope.actorName, action.id,
		action.name, action.payload, *action.issuedAt, scope.now, result.errorCode, result.errorMessage, result.events,
		decision.oldSets, decision.newSets)
	if decision.hasListChanged {
		decision.events = append(decision.events, newShowsChangedEvent(actor.OrganizationID))
	}
	if len(decision.events) > 0 && !decision.isUnchanged {
		if err := broadcast.Queue(writes, broadcast.Message{Events: decision.events}); err != nil {
			return result, err
		}
	}
	writes.Queue(`COMMIT`)
	return result, conn.SendBatch(ctx, writes).Close()
}

// applyMemberAction is applyAction for an action that needs a member and an existing show.
func (s *Store) applyMemberAction(ctx context.Context, actor Actor, memberAction action) ([]api.ServerEvent, error) {
	if actor.IsScreen {
		return nil, apierror.Forbidden.WithMessage("a screen cannot send %s", memberAction.name)
	}
	decideOutcome := memberAction.decideOutcome
	memberAction.decideOutcome = func(scope actionScope, writes *pgx.Batch) (outcome, error) {
		if scope.show == nil {
			return outcome{}, apierror.NotFound
		}
		return decideOutcome(scope, writes)
	}
	return s.applyAction(ctx, actor, memberAction)
}
