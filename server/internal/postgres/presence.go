package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/broadcast"
)

// ScreenSighting is the latest that a server process heard from a screen.
type ScreenSighting struct {
	ScreenID uuid.UUID
	SeenAt   time.Time
	// Report is an encoded api.ScreenReport, or nil to keep the stored one.
	Report []byte
}

// Presence writes skip locked rows, so they can neither deadlock with nor delay
// an operator's edit of several screens. Each statement returns rows of
// (id, org_id, is_changed, is_locked).
const (
	recordSightingsSQL = `
		WITH sightings AS (
			SELECT * FROM unnest($1::uuid[], $2::timestamptz[], $3::jsonb[]) AS input (id, seen_at, report)
		), unlocked AS (
			SELECT id, link FROM paired_screens WHERE id = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED
		), updated AS (
			UPDATE screens
			SET last_seen = greatest(screens.last_seen, sightings.seen_at),
				link = 'internet',
				showing = coalesce(sightings.report, screens.showing)
			FROM sightings JOIN unlocked USING (id)
			WHERE screens.id = sightings.id
			RETURNING screens.id, unlocked.link <> 'internet' OR sightings.report IS NOT NULL AS is_changed
		)
		SELECT id, org_id, coalesce(updated.is_changed, false), updated.is_changed IS NULL
		FROM paired_screens LEFT JOIN updated USING (id)
		WHERE id = ANY ($1)`

	markOfflineSQL = `
		UPDATE screens SET link = 'offline'
		WHERE id IN (
			SELECT id FROM screens WHERE link <> 'offline' AND last_seen < $1 FOR NO KEY UPDATE SKIP LOCKED
		)
		RETURNING id, org_id, true, false`
)

// RecordScreenSightings marks screens online, stores their reports and publishes
// the changes. It returns the screens that were skipped because they were locked.
func (s *Store) RecordScreenSightings(ctx context.Context, sightings []ScreenSighting) (lockedIDs []uuid.UUID, err error) {
	screenIDs := make([]uuid.UUID, len(sightings))
	seenTimes := make([]time.Time, len(sightings))
	reports := make([][]byte, len(sightings))
	for index, sighting := range sightings {
		screenIDs[index], seenTimes[index], reports[index] = sighting.ScreenID, sighting.SeenAt, sighting.Report
	}
	return s.updatePresence(ctx, recordSightingsSQL, screenIDs, seenTimes, reports)
}

// MarkScreensOffline marks the screens last seen before cutoff offline and publishes the changes.
func (s *Store) MarkScreensOffline(ctx context.Context, cutoff time.Time) error {
	_, err := s.updatePresence(ctx, markOfflineSQL, cutoff)
	return err
}

func (s *Store) updatePresence(ctx context.Context, sql string, arguments ...any) (lockedIDs []uuid.UUID, err error) {
	err = s.withTransaction(ctx, func(tx pgx.Tx) error {
		changedIDs := map[uuid.UUID][]uuid.UUID{}
		batch := &pgx.Batch{}
		// NOTIFY holds a database-wide lock through the commit, so waiting for the WAL
		// flush here would delay actions. Screens report again after a database crash.
		batch.Queue(`SET LOCAL synchronous_commit = off`)
		batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) error {
			var screenID, organizationID uuid.UUID
			var isChanged, isLocked bool
			_, err := pgx.ForEachRow(rows, []any{&screenID, &organizationID, &isChanged, &isLocked}, func() error {
				if isChanged {
					changedIDs[organizationID] = append(changedIDs[organizationID], screenID)
				}
				if isLocked {
					lockedIDs = append(lockedIDs, screenID)
				}
				return nil
			})
			return err
		})
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return err
		}
		for organizationID, screenIDs := range changedIDs {
			changes := broadcast.ScreenChanges{OrganizationID: organizationID, StatusIDs: screenIDs}
			if err := broadcast.Publish(ctx, tx, broadcast.Message{Screens: &changes}); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("update presence: %w", err)
	}
	return lockedIDs, nil
}
