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

// Presence writes skip locked rows, so they cannot deadlock with an operator's
// edit of several screens. Each statement returns (id, org_id, is_changed).
const (
	// LATERAL probes the primary key. A prepared `id = ANY ($1)` may compare
	// every row of the table with every id.
	recordSightingsSQL = `
		UPDATE paired_screens AS screen
		SET last_seen = greatest(screen.last_seen, sighting.seen_at),
			link = 'internet',
			showing = coalesce(sighting.report, screen.showing)
		FROM unnest($1::uuid[], $2::timestamptz[], $3::json[]) AS sighting (id, seen_at, report),
			LATERAL (SELECT link FROM screens WHERE id = sighting.id FOR NO KEY UPDATE SKIP LOCKED) AS previous
		WHERE screen.id = sighting.id
		RETURNING screen.id, screen.org_id, previous.link <> 'internet' OR sighting.report IS NOT NULL`

	markOfflineSQL = `
		UPDATE screens SET link = 'offline'
		WHERE id IN (
			SELECT id FROM screens WHERE link <> 'offline' AND last_seen < $1 FOR NO KEY UPDATE SKIP LOCKED
		)
		RETURNING id, org_id, true`
)

// RecordScreenSightings marks screens online, stores their reports and publishes
// the changes. A screen that is locked or unpaired is missing from writtenIDs.
func (s *Store) RecordScreenSightings(ctx context.Context, sightings []ScreenSighting) (writtenIDs []uuid.UUID, err error) {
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

func (s *Store) updatePresence(ctx context.Context, sql string, arguments ...any) (writtenIDs []uuid.UUID, err error) {
	err = s.withTransaction(ctx, func(tx pgx.Tx) error {
		changedIDs := map[uuid.UUID][]uuid.UUID{}
		batch := &pgx.Batch{}
		// NOTIFY holds a database-wide lock through the commit, so waiting for the WAL
		// flush here would delay actions. Screens report again after a database crash.
		batch.Queue(`SET LOCAL synchronous_commit = off`)
		batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) error {
			var screenID, organizationID uuid.UUID
			var isChanged bool
			_, err := pgx.ForEachRow(rows, []any{&screenID, &organizationID, &isChanged}, func() error {
				if isChanged {
					changedIDs[organizationID] = append(changedIDs[organizationID], screenID)
				}
				writtenIDs = append(writtenIDs, screenID)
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
	return writtenIDs, nil
}
