package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

const oldEmergencyAge = 48 * time.Hour

// ClearOldEmergencies clears each emergency for which both its raise and the end
// of its show's day are more than 48 hours past.
func (s *Store) ClearOldEmergencies(ctx context.Context) error {
	now := instant.Now()
	rows, _ := s.pool.Query(ctx, `
		SELECT DISTINCT sh.org_id, sh.id FROM emergencies e JOIN shows sh ON sh.id = e.show_id
		WHERE e.active AND e.raised_at < $1`, now.Add(-oldEmergencyAge))
	candidates, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct{ OrganizationID, ShowID uuid.UUID }])
	for _, candidate := range candidates {
		showError := s.withTransaction(ctx, func(tx pgx.Tx) error {
			return clearOldShowEmergencies(ctx, tx, candidate.OrganizationID, candidate.ShowID, now)
		})
		// A show that was deleted meanwhile has nothing left to clear.
		if !errors.Is(showError, apierror.NotFound) {
			err = errors.Join(err, showError)
		}
	}
	return err
}

func clearOldShowEmergencies(ctx context.Context, tx pgx.Tx, organizationID, showID uuid.UUID, now instant.Instant) error {
	lockedShow, err := lockShow(ctx, tx, organizationID, showID)
	if err != nil {
		return err
	}
	location, err := show.LoadTimeZone(lockedShow.TimeZone)
	if err != nil {
		return err
	}
	cutoff := now.Add(-oldEmergencyAge)
	if !show.GetDayEnd(lockedShow.Date.Time, location).Before(cutoff) {
		return nil
	}

	clearedIDs, err := queryIDs(ctx, tx, `
		UPDATE emergencies SET active = false, cleared_at = $3 WHERE show_id = $1 AND active AND raised_at < $2 RETURNING id`,
		showID, cutoff, now)
	if err != nil {
		return err
	}
	rows, _ := tx.Query(ctx, emergencyQuery+` WHERE id = ANY ($1)`, clearedIDs)
	events, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (broadcast.Event, error) {
		emergency, err := scanEmergency(row)
		if err != nil {
			return broadcast.Event{}, err
		}
		return newEmergencyEvent(organizationID, uuid.New(), emergency)
	})
	if err != nil {
		return err
	}
	return broadcast.Publish(ctx, tx, broadcast.Message{Events: events})
}
