package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
)

// screenAssignment is a screen's change of stage. A nil stage means none.
type screenAssignment struct {
	screenID               uuid.UUID
	oldStageID, newStageID *uuid.UUID
}

// UpdateScreen renames or reassigns a paired screen.
func (s *Store) UpdateScreen(ctx context.Context, organizationID, screenID uuid.UUID, update api.UpdateScreenJSONRequestBody) (screen api.PairedScreen, err error) {
	err = s.withOrganizationLock(ctx, organizationID, func(tx pgx.Tx) error {
		assignment := screenAssignment{screenID: screenID, newStageID: update.StageID}
		err := tx.QueryRow(ctx, `SELECT stage_id FROM paired_screens WHERE id = $1 AND org_id = $2`,
			screenID, organizationID).Scan(&assignment.oldStageID)
		if err != nil {
			return replaceNoRows(err, errScreenNotFound)
		}
		if err := assignScreens(ctx, tx, organizationID, []screenAssignment{assignment}); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE screens SET name = $2, role = $3 WHERE id = $1`, screenID, update.Name, update.Role); err != nil {
			return err
		}
		screen, err = getPairedScreen(ctx, tx, screenID)
		return replaceNoRows(err, errScreenNotFound)
	})
	return screen, err
}

// MoveScreens moves each screen of fromShowID to the stage of toShowID that has
// the same name, ignoring case. A screen with no such stage stays.
func (s *Store) MoveScreens(ctx context.Context, organizationID, fromShowID, toShowID uuid.UUID) (movedCount int, unmatchedScreenNames []string, err error) {
	if fromShowID == toShowID {
		return 0, nil, apierror.InvalidInput.WithMessage("fromShowId must differ from showId").WithField("fromShowId")
	}
	var assignments []screenAssignment
	unmatchedScreenNames = []string{}
	err = s.withOrganizationLock(ctx, organizationID, func(tx pgx.Tx) error {
		for _, showID := range []uuid.UUID{fromShowID, toShowID} {
			if _, err := lockShow(ctx, tx, organizationID, showID); err != nil {
				return err
			}
		}
		rows, _ := tx.Query(ctx, `
			SELECT sc.id, sc.name, sc.stage_id,
				(SELECT id FROM stages WHERE show_id = $2 AND lower(name) = lower(st.name) ORDER BY position LIMIT 1)
			FROM paired_screens sc JOIN stages st ON st.id = sc.stage_id
			WHERE st.show_id = $1 ORDER BY sc.name`, fromShowID, toShowID)
		var row screenAssignment
		var screenName string
		_, err := pgx.ForEachRow(rows, []any{&row.screenID, &screenName, &row.oldStageID, &row.newStageID}, func() error {
			if row.newStageID == nil {
				unmatchedScreenNames = append(unmatchedScreenNames, screenName)
			} else {
				assignments = append(assignments, row)
			}
			return nil
		})
		if err != nil {
			return err
		}
		return assignScreens(ctx, tx, organizationID, assignments)
	})
	return len(assignments), unmatchedScreenNames, err
}

// assignScreens stores the assignments and tells the screens and members. A
// screen that changes stage loses its own cue.
func assignScreens(ctx context.Context, tx pgx.Tx, organizationID uuid.UUID, assignments []screenAssignment) error {
	var screenIDs []uuid.UUID
	var oldStageIDs, newStageIDs []*uuid.UUID
	for _, assignment := range assignments {
		screenIDs = append(screenIDs, assignment.screenID)
		oldStageIDs = append(oldStageIDs, assignment.oldStageID)
		newStageIDs = append(newStageIDs, assignment.newStageID)
	}
	_, err := tx.Exec(ctx, `
		SELECT FROM shows
		WHERE org_id = $1 AND id IN (SELECT show_id FROM stages WHERE id = ANY ($2) OR id = ANY ($3))
		FOR NO KEY UPDATE`, organizationID, oldStageIDs, newStageIDs)
	if err != nil {
		return err
	}
	missingStageIDs, err := queryIDs(ctx, tx, `
		SELECT id FROM unnest($2::uuid[]) AS id WHERE id IS NOT NULL
		EXCEPT SELECT st.id FROM stages st JOIN shows sh ON sh.id = st.show_id WHERE sh.org_id = $1 AND st.id = ANY ($2)`,
		organizationID, newStageIDs)
	if err != nil {
		return err
	}
	if len(missingStageIDs) > 0 {
		return errStageNotFound
	}

	movedIDs, err := queryIDs(ctx, tx, `
		UPDATE paired_screens sc SET stage_id = input.stage_id
		FROM unnest($1::uuid[], $2::uuid[]) AS input (id, stage_id)
		WHERE sc.id = input.id AND sc.stage_id IS DISTINCT FROM input.stage_id
		RETURNING sc.id`, screenIDs, newStageIDs)
	if err != nil {
		return err
	}
	if err := discardScreenCues(ctx, tx, organizationID, movedIDs); err != nil {
		return err
	}
	return publishScreenChanges(ctx, tx, broadcast.ScreenChanges{OrganizationID: organizationID, UpdatedIDs: screenIDs})
}

// discardScreenCues leaves the cues in the history. The caller holds the locks of their shows.
func discardScreenCues(ctx context.Context, tx pgx.Tx, organizationID uuid.UUID, screenIDs []uuid.UUID) error {
	rows, _ := tx.Query(ctx, `
		WITH discarded AS (
			UPDATE cues SET is_discarded = true WHERE screen_id = ANY ($1) AND NOT is_discarded RETURNING stage_id
		)
		SELECT show_id, array_agg(id) FROM stages WHERE id IN (SELECT stage_id FROM discarded) GROUP BY show_id`, screenIDs)
	writes := &pgx.Batch{}
	var showID uuid.UUID
	var stageIDs []uuid.UUID
	_, err := pgx.ForEachRow(rows, []any{&showID, &stageIDs}, func() error {
		return queueShowUpdated(writes, organizationID, showID, stageIDs)
	})
	if err != nil {
		return err
	}
	return tx.SendBatch(ctx, writes).Close()
}
