package postgres

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

// touchedStagesSQL compares a stage id with those of show $1 that are in $2 or hold a set of $3.
const touchedStagesSQL = `= ANY (ARRAY(
	SELECT id FROM stages
	WHERE show_id = $1 AND id = ANY ($2::uuid[] || ARRAY(SELECT DISTINCT stage_id FROM sets WHERE id = ANY ($3)))))`

const isOtherStageLiveSQL = `
	SELECT EXISTS (
		SELECT FROM sets JOIN stages ON stages.id = sets.stage_id
		WHERE state IN ('running', 'paused') AND stages.id <> $1 AND show_id = (SELECT show_id FROM stages WHERE id = $1))`

// ApplySetCommand applies set.command and returns the events of its acknowledgement.
func (s *Store) ApplySetCommand(ctx context.Context, actor Actor, command api.SetCommand) ([]api.ServerEvent, error) {
	var stages []api.Stage
	var isIDTaken, isOtherStageLive bool
	return s.applyMemberAction(ctx, actor, action{
		name: "set.command", id: command.ActionID, payload: &command, issuedAt: &command.IssuedAt,
		showIDSQL: showOfStageSQL, targetID: command.StageID,
		queueReads: func(reads *pgx.Batch) {
			queueStageReads(reads, &stages, `= $1`, command.StageID)
			if command.Command == api.SetCommandNameCreate {
				queueValue(reads, &isIDTaken, `SELECT EXISTS (SELECT FROM sets WHERE id = $1 AND stage_id <> $2)`,
					command.SetID, command.StageID)
			}
			if show.CanChangeLiveness(command.Command) {
				queueValue(reads, &isOtherStageLive, isOtherStageLiveSQL, command.StageID)
			}
		},
		decideOutcome: func(scope actionScope, writes *pgx.Batch) (outcome, error) {
			if len(stages) == 0 {
				return outcome{}, apierror.NotFound.WithMessage("stage %s does not exist", command.StageID)
			}
			if isIDTaken {
				return outcome{}, apierror.InvalidInput.WithMessage("setId %s is already in use", command.SetID)
			}
			oldStage := stages[0]
			newStage, err := show.ApplySetCommand(oldStage, command)
			if err != nil {
				return outcome{}, err
			}
			newStage.Revision++
			queueSetChanges(writes, oldStage.Sets, newStage.Sets)
			queueStageProgress(writes, newStage)

			decision := outcome{stageID: &command.StageID}
			decision.oldSets, decision.newSets = show.GetCommandedSets(oldStage.Sets, newStage.Sets)
			decision.hasListChanged = !isOtherStageLive && show.HasLiveSet(oldStage) != show.HasLiveSet(newStage)
			event, err := newSetCommandEvent(scope, command, newStage, decision.newSets)
			decision.events = []broadcast.Event{event}
			return decision, err
		},
	})
}

func newSetCommandEvent(scope actionScope, command api.SetCommand, stage api.Stage, changedSets []api.StageSet) (broadcast.Event, error) {
	if command.Command == api.SetCommandNameCreate || command.Command == api.SetCommandNameDelete {
		return newOrderChangedEvent(scope.show.ID, command.ActionID, stage, scope.now)
	}
	return newStageEvent("set.updated", api.SetUpdated{
		StageID:          stage.ID,
		Revision:         stage.Revision,
		ActionID:         command.ActionID,
		Sets:             show.DeriveStates(changedSets, scope.now),
		UndoableAction:   stage.UndoableAction,
		LastTransitionAt: stage.LastTransitionAt,
	}, scope.show.ID, stage.ID)
}

func newOrderChangedEvent(showID, actionID uuid.UUID, stage api.Stage, now instant.Instant) (broadcast.Event, error) {
	return newStageEvent("order.changed", api.OrderChanged{
		StageID:  stage.ID,
		Revision: stage.Revision,
		ActionID: actionID,
		Sets:     show.DeriveStates(stage.Sets, now),
	}, showID, stage.ID)
}

// ApplyOrderCommand applies order.command and returns the events of its acknowledgement.
func (s *Store) ApplyOrderCommand(ctx context.Context, actor Actor, command api.OrderCommand) ([]api.ServerEvent, error) {
	var oldStages []api.Stage
	return s.applyMemberAction(ctx, actor, action{
		name: "order.command", id: command.ActionID, payload: &command, issuedAt: &command.IssuedAt,
		showIDSQL: `$2`, targetID: command.ShowID,
		queueReads: func(reads *pgx.Batch) {
			stageIDs, setIDs := getNamedIDs(command)
			queueStageReads(reads, &oldStages, touchedStagesSQL, command.ShowID, stageIDs, setIDs)
		},
		decideOutcome: func(scope actionScope, writes *pgx.Batch) (outcome, error) {
			newStages, err := show.ApplyOrderCommand(oldStages, command)
			if err != nil {
				return outcome{}, err
			}
			oldSets, newSets := show.GetAllSets(oldStages), show.GetAllSets(newStages)
			queueSetChanges(writes, oldSets, newSets)

			var decision outcome
			decision.oldSets, decision.newSets = show.GetCommandedSets(oldSets, newSets)
			for index, stage := range newStages {
				if slices.Equal(stage.Sets, oldStages[index].Sets) {
					continue
				}
				stage.Revision++
				queueStageProgress(writes, stage)
				event, err := newOrderChangedEvent(command.ShowID, command.ActionID, stage, scope.now)
				if err != nil {
					return outcome{}, err
				}
				decision.events = append(decision.events, event)
			}
			if len(decision.events) == 1 {
				decision.stageID = &command.Sets[0].StageID
			}
			return decision, nil
		},
	})
}

// getNamedIDs returns the stages and sets that command names.
func getNamedIDs(command api.OrderCommand) (stageIDs, setIDs []uuid.UUID) {
	for _, placement := range command.Sets {
		setIDs = append(setIDs, placement.SetID)
		if !slices.Contains(stageIDs, placement.StageID) {
			stageIDs = append(stageIDs, placement.StageID)
		}
	}
	if command.ExpectedOrders != nil {
		for _, order := range *command.ExpectedOrders {
			stageIDs = append(stageIDs, order.StageID)
		}
	}
	return stageIDs, setIDs
}
