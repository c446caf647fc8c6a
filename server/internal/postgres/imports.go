package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/importer"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

// Import is a previewed file. FileName is empty for pasted rows.
type Import struct {
	ID       uuid.UUID
	ShowID   uuid.UUID
	FileName string
	Plan     importer.Plan
}

// CreateImport stores a preview. The caller has checked the show's organization.
func (s *Store) CreateImport(ctx context.Context, preview Import) error {
	_, err := s.pool.Exec(ctx, `INSERT INTO imports (id, show_id, file_name, plan) VALUES ($1, $2, nullif($3, ''), $4)`,
		preview.ID, preview.ShowID, preview.FileName, preview.Plan)
	return err
}

// ApplyImport applies a preview once, and returns the show's state.
func (s *Store) ApplyImport(ctx context.Context, member api.Member, showID, importID uuid.UUID, deleteMissingSets bool) (snapshot api.Snapshot, err error) {
	err = s.withTransaction(ctx, func(tx pgx.Tx) error {
		if _, err := lockShow(ctx, tx, member.OrganizationID, showID); err != nil {
			return err
		}
		var plan importer.Plan
		var fileName *string
		var isApplied bool
		err := tx.QueryRow(ctx, `SELECT plan, file_name, applied_at IS NOT NULL FROM imports WHERE id = $1 AND show_id = $2`,
			importID, showID).Scan(&plan, &fileName, &isApplied)
		if errors.Is(err, pgx.ErrNoRows) {
			return apierror.NotFound.WithMessage("This preview has expired. Preview the file again.")
		} else if err != nil {
			return err
		}
		if snapshot, err = readSnapshot(ctx, tx, member.OrganizationID, showID); err != nil || isApplied {
			return err
		}
		changes, err := plan.Apply(snapshot, deleteMissingSets)
		if err != nil {
			return err
		}

		now := instant.Now()
		writes := &pgx.Batch{}
		writes.Queue(`UPDATE imports SET applied_at = $2 WHERE id = $1`, importID, now)
		for _, stage := range changes.NewStages {
			queueStageInsert(writes, showID, stage)
		}
		if len(changes.NewStages) > 0 {
			writes.Queue(`UPDATE shows SET version = version + 1 WHERE id = $1`, showID)
		}
		queueSetChanges(writes, changes.SetsBefore, changes.SetsAfter)
		oldSets, newSets := show.GetCommandedSets(changes.SetsBefore, changes.SetsAfter)
		writes.Queue(insertLogSQL, member.OrganizationID, showID, nil, member.ID, member.DisplayName, importID, "import.apply",
			map[string]any{"text": fileName, "setCount": changes.SetCount}, now, now, nil, nil, []api.ServerEvent{}, oldSets, newSets)
		if err := queueShowUpdated(writes, member.OrganizationID, showID, changes.TouchedStageIDs); err != nil {
			return err
		}
		snapshot, err = writeAndReadSnapshot(ctx, tx, writes, member.OrganizationID, showID)
		return err
	})
	return snapshot, err
}

// DeleteImports deletes the previews created before cutoff.
func (s *Store) DeleteImports(ctx context.Context, cutoff time.Time) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM imports WHERE created_at < $1`, cutoff)
	return err
}
