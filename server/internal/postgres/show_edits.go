package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

// UpdateShow edits a show and replaces its list of stages.
func (s *Store) UpdateShow(ctx context.Context, organizationID, showID uuid.UUID, request api.UpdateShowRequest) (snapshot api.Snapshot, err error) {
	err = s.withOrganizationLock(ctx, organizationID, func(tx pgx.Tx) error {
		oldPlan, err := lockPlan(ctx, tx, organizationID, showID)
		if err != nil {
			return err
		}
		newPlan, err := show.EditPlan(oldPlan, request)
		if err != nil {
			return err
		}
		writes := &pgx.Batch{}
		writes.Queue(`UPDATE shows SET name = $2, date = $3, time_zone = $4, version = $5 WHERE id = $1`,
			showID, newPlan.Show.Name, newPlan.Show.Date.Time, newPlan.Show.TimeZone, newPlan.Show.Version)
		changes := queueStageEdits(writes, oldPlan, newPlan)
		if err := queueStageChangeEvents(ctx, tx, writes, organizationID, changes); err != nil {
			return err
		}
		if err := queueShowUpdated(writes, organizationID, showID, changes.keptIDs); err != nil {
			return err
		}
		snapshot, err = writeAndReadSnapshot(ctx, tx, writes, organizationID, showID)
		return err
	})
	return snapshot, err
}

// DeleteShow deletes a show that has no live set. Its screens lose their stage.
func (s *Store) DeleteShow(ctx context.Context, organizationID, showID uuid.UUID) error {
	return s.withOrganizationLock(ctx, organizationID, func(tx pgx.Tx) error {
		plan, err := lockPlan(ctx, tx, organizationID, showID)
		if err != nil {
			return err
		}
		changes := stageChanges{deletedShowID: &showID}
		for _, stage := range plan.Stages {
			if err := show.CheckStageRemovable(stage); err != nil {
				return err
			}
			changes.removedIDs = append(changes.removedIDs, stage.ID)
		}
		writes := &pgx.Batch{}
		writes.Queue(`DELETE FROM shows WHERE id = $1`, showID)
		if err := queueStageChangeEvents(ctx, tx, writes, organizationID, changes); err != nil {
			return err
		}
		if err := queueShowUpdated(writes, organizationID, showID, nil); err != nil {
			return err
		}
		return tx.SendBatch(ctx, writes).Close()
	})
}

func lockPlan(ctx context.Context, tx pgx.Tx, organizationID, showID uuid.UUID) (plan show.Plan, err error) {
	if plan.Show, err = lockShow(ctx, tx, organizationID, showID); err != nil {
		return plan, err
	}
	reads := &pgx.Batch{}
	queueStageReads(reads, &plan.Stages, stagesOfShowSQL, showID)
	err = tx.SendBatch(ctx, reads).Close()
	return plan, err
}

// stageChanges lists what an edit or a deletion did to a show's existing stages.
type stageChanges struct {
	keptIDs, renamedIDs, removedIDs []uuid.UUID
	deletedShowID                   *uuid.UUID
}

func queueStageEdits(writes *pgx.Batch, oldPlan, newPlan show.Plan) (changes stageChanges) {
	remainingStages := indexStages(oldPlan.Stages)
	var oldSets []api.StageSet
	for _, stage := range newPlan.Stages {
		oldStage, isKept := remainingStages[stage.ID]
		if !isKept {
			queueStageInsert(writes, newPlan.Show.ID, stage)
			continue
		}
		delete(remainingStages, stage.ID)
		oldSets = append(oldSets, oldStage.Sets...)
		changes.keptIDs = append(changes.keptIDs, stage.ID)
		if stage.Name != oldStage.Name {
			changes.renamedIDs = append(changes.renamedIDs, stage.ID)
		}
		writes.Queue(`UPDATE stages SET name = $2, position = $3, curfew = $4, minimum_changeover_s = $5 WHERE id = $1`,
			stage.ID, stage.Name, stage.Position, stage.Curfew, stage.MinimumChangeoverSeconds)
	}
	for stageID := range remainingStages {
		changes.removedIDs = append(changes.removedIDs, stageID)
	}
	writes.Queue(`DELETE FROM stages WHERE id = ANY ($1)`, changes.removedIDs)
	queueSetChanges(writes, oldSets, show.GetAllSets(newPlan.Stages))
	return changes
}

// queueStageChangeEvents broadcasts the effects that a show's snapshot does not
// cover: screens whose stage is renamed or removed, and the emergencies and help
// requests that a removal deletes, whose banners would otherwise stay.
// It reads them at once, so it must run before writes is sent.
func queueStageChangeEvents(ctx context.Context, tx pgx.Tx, writes *pgx.Batch, organizationID uuid.UUID, changes stageChanges) error {
	var screenIDs []uuid.UUID
	var emergencies []api.Emergency
	var helpRequests []api.HelpRequest
	reads := &pgx.Batch{}
	// The locks delay the creation and the use of a removed stage's pair codes, so that no screen is missed.
	reads.Queue(`SELECT FROM stages WHERE id = ANY ($1) FOR UPDATE`, changes.removedIDs)
	reads.Queue(`SELECT FROM screens WHERE stage_id = ANY ($1) FOR NO KEY UPDATE`, changes.removedIDs)
	queueRows(reads, &screenIDs, pgx.RowTo[uuid.UUID],
		`SELECT id FROM paired_screens WHERE stage_id = ANY ($1) OR stage_id = ANY ($2)`, changes.renamedIDs, changes.removedIDs)
	queueRows(reads, &emergencies, scanEmergency,
		emergencyQuery+` WHERE active AND (stage_id = ANY ($1) OR show_id = $2)`, changes.removedIDs, changes.deletedShowID)
	queueRows(reads, &helpRequests, scanHelpRequest,
		helpRequestQuery+` WHERE state <> 'resolved' AND stage_id = ANY ($1)`, changes.removedIDs)
	if err := tx.SendBatch(ctx, reads).Close(); err != nil {
		return err
	}

	var message broadcast.Message
	if len(screenIDs) > 0 {
		message.Screens = &broadcast.ScreenChanges{OrganizationID: organizationID, UpdatedIDs: screenIDs}
	}
	now := instant.Now()
	for _, emergency := range emergencies {
		event, err := newEmergencyEvent(organizationID, uuid.New(), show.ClearEmergency(emergency, now, nil))
		if err != nil {
			return err
		}
		message.Events = append(message.Events, event)
	}
	for _, request := range helpRequests {
		request.State, request.HandledBy, request.HandledByName, request.HandledAt = api.HelpRequestStateResolved, nil, nil, &now
		event, err := newHelpUpdatedEvent(organizationID, nil, request)
		if err != nil {
			return err
		}
		message.Events = append(message.Events, event)
	}
	return broadcast.Queue(writes, message)
}
