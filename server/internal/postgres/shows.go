package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/show"
)

const (
	showQuery = `SELECT id, name, date, time_zone, version FROM shows`

	listShowsSQL = `
		SELECT id, name, date, time_zone,
			ARRAY(SELECT name FROM stages WHERE show_id = shows.id ORDER BY position), totals.set_count, totals.is_live
		FROM shows, LATERAL (
			SELECT count(*) AS set_count, coalesce(bool_or(state IN ('running', 'paused')), false) AS is_live
			FROM sets WHERE stage_id = ANY (ARRAY(SELECT id FROM stages WHERE show_id = shows.id))
		) AS totals
		WHERE org_id = $1
		ORDER BY date, name, id`
)

func scanShow(row pgx.CollectableRow) (scanned api.Show, err error) {
	err = row.Scan(&scanned.ID, &scanned.Name, &scanned.Date.Time, &scanned.TimeZone, &scanned.Version)
	return scanned, err
}

// getLockShowSQL locks organization $1's show whose id is an SQL expression.
// NO KEY lets other transactions insert rows that reference the show.
func getLockShowSQL(showIDSQL string) string {
	return showQuery + ` WHERE org_id = $1 AND id = ` + showIDSQL + ` FOR NO KEY UPDATE`
}

// lockShow serializes the writers of a show.
func lockShow(ctx context.Context, tx pgx.Tx, organizationID, showID uuid.UUID) (api.Show, error) {
	rows, _ := tx.Query(ctx, getLockShowSQL(`$2`), organizationID, showID)
	locked, err := pgx.CollectOneRow(rows, scanShow)
	return locked, replaceNoRows(err, apierror.NotFound)
}

// ListShows returns an organization's shows by date.
func (s *Store) ListShows(ctx context.Context, organizationID uuid.UUID) ([]api.ShowSummary, error) {
	rows, _ := s.pool.Query(ctx, listShowsSQL, organizationID)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (summary api.ShowSummary, err error) {
		err = row.Scan(&summary.ID, &summary.Name, &summary.Date.Time, &summary.TimeZone, &summary.StageNames,
			&summary.SetCount, &summary.IsLive)
		return summary, err
	})
}

// CreateShow stores a show with empty stages.
func (s *Store) CreateShow(ctx context.Context, actor Actor, request api.CreateShowRequest) (api.Snapshot, error) {
	plan, err := show.NewPlan(request)
	if err != nil {
		return api.Snapshot{}, err
	}
	return s.insertShow(ctx, actor, plan)
}

// DuplicateShow copies a show's stages, and optionally its sets, to another date.
func (s *Store) DuplicateShow(ctx context.Context, actor Actor, showID uuid.UUID, name string, date time.Time, includeSets bool) (api.Snapshot, error) {
	original, err := s.GetSnapshot(ctx, actor.OrganizationID, showID)
	if err != nil {
		return api.Snapshot{}, err
	}
	plan, err := show.DuplicatePlan(show.Plan{Show: original.Show, Stages: original.Stages}, name, date, includeSets)
	if err != nil {
		return api.Snapshot{}, err
	}
	return s.insertShow(ctx, actor, plan)
}

func (s *Store) insertShow(ctx context.Context, actor Actor, plan show.Plan) (snapshot api.Snapshot, err error) {
	writes := &pgx.Batch{}
	writes.Queue(`INSERT INTO shows (id, org_id, name, date, time_zone, created_by) VALUES ($1, $2, $3, $4, $5, $6)`,
		plan.Show.ID, actor.OrganizationID, plan.Show.Name, plan.Show.Date.Time, plan.Show.TimeZone, actor.ID)
	for _, stage := range plan.Stages {
		queueStageInsert(writes, plan.Show.ID, stage)
	}
	queueSetChanges(writes, nil, show.GetAllSets(plan.Stages))
	message := broadcast.Message{Events: []broadcast.Event{newShowsChangedEvent(actor.OrganizationID)}}
	if err := broadcast.Queue(writes, message); err != nil {
		return snapshot, err
	}
	err = s.withTransaction(ctx, func(tx pgx.Tx) (err error) {
		snapshot, err = writeAndReadSnapshot(ctx, tx, writes, actor.OrganizationID, plan.Show.ID)
		return err
	})
	return snapshot, err
}
