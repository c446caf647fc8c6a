package postgres

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
)

// pairedScreenQuery selects the columns of scanPairedScreen. Callers append a WHERE clause on sc.
const pairedScreenQuery = `
	SELECT sc.id, sc.name, sc.role, sc.stage_id, st.name, st.show_id, sc.link, sc.last_seen, sc.showing, sc.link_key
	FROM paired_screens sc LEFT JOIN stages st ON st.id = sc.stage_id `

var errScreenNotFound = apierror.NotFound.WithMessage("That screen is not paired.")

func scanPairedScreen(row pgx.CollectableRow) (api.PairedScreen, error) {
	var screen api.PairedScreen
	// pgx would parse the JSON to fill a json.RawMessage.
	var report []byte
	err := row.Scan(&screen.ID, &screen.Name, &screen.Role, &screen.StageID, &screen.StageName, &screen.ShowID,
		&screen.Link, &screen.LastSeenAt, &report, &screen.LinkKey)
	if report != nil {
		screen.Report = new(json.RawMessage(report))
	}
	return screen, err
}

// ListScreens returns the organization's paired screens, ordered by name.
func (s *Store) ListScreens(ctx context.Context, organizationID uuid.UUID) ([]api.PairedScreen, error) {
	rows, _ := s.pool.Query(ctx, pairedScreenQuery+`WHERE sc.org_id = $1 ORDER BY sc.name, sc.id`, organizationID)
	return pgx.CollectRows(rows, scanPairedScreen)
}

// ListScreensByIDs returns those of the screens that are paired.
func (s *Store) ListScreensByIDs(ctx context.Context, screenIDs []uuid.UUID) ([]api.PairedScreen, error) {
	rows, _ := s.pool.Query(ctx, pairedScreenQuery+`WHERE sc.id IN (SELECT unnest($1::uuid[]))`, screenIDs)
	return pgx.CollectRows(rows, scanPairedScreen)
}

func getPairedScreen(ctx context.Context, tx pgx.Tx, screenID uuid.UUID) (api.PairedScreen, error) {
	rows, _ := tx.Query(ctx, pairedScreenQuery+`WHERE sc.id = $1`, screenID)
	return pgx.CollectExactlyOneRow(rows, scanPairedScreen)
}

// GetScreenOrganizationID returns apierror.Unauthorized once the screen is unpaired.
func (s *Store) GetScreenOrganizationID(ctx context.Context, screenID uuid.UUID) (uuid.UUID, error) {
	var organizationID uuid.UUID
	err := withSemaphore(ctx, s.screenReadSemaphore, func() error {
		return s.pool.QueryRow(ctx, `SELECT org_id FROM paired_screens WHERE id = $1`, screenID).Scan(&organizationID)
	})
	return organizationID, replaceNoRows(err, errScreenUnpaired)
}

var errScreenUnpaired = apierror.Unauthorized.WithMessage("This screen was unpaired.").WithReason(api.UnauthorizedReasonUnpaired)

// UnpairScreen ends a screen's token and sockets, or withdraws its unused pair code.
func (s *Store) UnpairScreen(ctx context.Context, organizationID, screenID uuid.UUID) error {
	return s.withTransaction(ctx, func(tx pgx.Tx) error {
		err := tx.QueryRow(ctx, `
			UPDATE screens SET unpaired_at = now(), stage_id = NULL, link = 'offline', showing = NULL
			WHERE id = $1 AND org_id = $2 AND unpaired_at IS NULL RETURNING id`, screenID, organizationID).Scan(&screenID)
		if err != nil {
			return replaceNoRows(err, errScreenNotFound)
		}
		return publishScreenChanges(ctx, tx, broadcast.ScreenChanges{OrganizationID: organizationID, RemovedIDs: []uuid.UUID{screenID}})
	})
}

// ResyncScreen tells a screen to drop the pending set commands that it holds from the local link.
func (s *Store) ResyncScreen(ctx context.Context, organizationID, screenID uuid.UUID) error {
	err := s.pool.QueryRow(ctx, `SELECT FROM paired_screens WHERE id = $1 AND org_id = $2`, screenID, organizationID).Scan()
	if err != nil {
		return replaceNoRows(err, errScreenNotFound)
	}
	event := broadcast.Event{Name: "screen.resync", Rooms: []broadcast.Room{broadcast.ScreenRoom(screenID)}}
	return broadcast.Publish(ctx, s.pool, broadcast.Message{Events: []broadcast.Event{event}})
}

func publishScreenChanges(ctx context.Context, tx pgx.Tx, changes broadcast.ScreenChanges) error {
	return broadcast.Publish(ctx, tx, broadcast.Message{Screens: &changes})
}
