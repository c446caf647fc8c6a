package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/show"
)

const (
	stageQuery = `
		SELECT id, name, position, revision, curfew, minimum_changeover_s, last_transition_at, undoable_action
		FROM stages`

	setQuery = `
		SELECT id, stage_id, artist, position, planned_start, duration_s, state, started_at, paused_at, ended_at,
			paused_total_s::float8, extended_s, version
		FROM sets`

	// stagesOfShowSQL compares a stage id with the stages of show $1.
	stagesOfShowSQL = `= ANY (ARRAY(SELECT id FROM stages WHERE show_id = $1))`

	// insertSetsSQL takes a JSON array of api.StageSet.
	insertSetsSQL = `
		INSERT INTO sets (id, stage_id, artist, position, planned_start, duration_s, state,
			started_at, paused_at, ended_at, paused_total_s, extended_s, version)
		SELECT id, "stageId", artist, position, "plannedStart", "durationSeconds", replace(state, 'overrun', 'running'),
			"startedAt", "pausedAt", "endedAt", "pausedTotalSeconds", "extendedSeconds", version
		FROM json_to_recordset($1) AS changed (id uuid, "stageId" uuid, artist text, position integer,
			"plannedStart" timestamptz, "durationSeconds" integer, state text, "startedAt" timestamptz,
			"pausedAt" timestamptz, "endedAt" timestamptz, "pausedTotalSeconds" numeric, "extendedSeconds" integer,
			version integer)`

	// An upsert always probes the primary key. For UPDATE FROM, the planner may scan the whole table.
	updateSetsSQL = insertSetsSQL + `
		ON CONFLICT (id) DO UPDATE SET
			stage_id = excluded.stage_id, artist = excluded.artist, position = excluded.position,
			planned_start = excluded.planned_start, duration_s = excluded.duration_s, state = excluded.state,
			started_at = excluded.started_at, paused_at = excluded.paused_at, ended_at = excluded.ended_at,
			paused_total_s = excluded.paused_total_s, extended_s = excluded.extended_s, version = excluded.version`
)

func scanStage(row pgx.CollectableRow) (api.Stage, error) {
	stage := api.Stage{Sets: []api.StageSet{}, ScreenCues: []api.Cue{}}
	err := row.Scan(&stage.ID, &stage.Name, &stage.Position, &stage.Revision, &stage.Curfew,
		&stage.MinimumChangeoverSeconds, &stage.LastTransitionAt, &stage.UndoableAction)
	return stage, err
}

// queueStageReads reads stages with their sets and without their cues.
// idComparison follows a stage id in SQL, as `= $1` does.
func queueStageReads(reads *pgx.Batch, stages *[]api.Stage, idComparison string, arguments ...any) {
	queueRows(reads, stages, scanStage, stageQuery+` WHERE id `+idComparison+` ORDER BY position`, arguments...)
	reads.Queue(setQuery+` WHERE stage_id `+idComparison+` ORDER BY position`, arguments...).Query(func(rows pgx.Rows) error {
		stagesByID := indexStages(*stages)
		var set api.StageSet
		// pgx decodes [16]byte and string directly, and their named types through reflection.
		targets := []any{(*[16]byte)(&set.ID), (*[16]byte)(&set.StageID), &set.Artist, &set.Position, &set.PlannedStart,
			&set.DurationSeconds, (*string)(&set.State), &set.StartedAt, &set.PausedAt, &set.EndedAt,
			&set.PausedTotalSeconds, &set.ExtendedSeconds, &set.Version}
		_, err := pgx.ForEachRow(rows, targets, func() error {
			// Outside a lock or a snapshot, the stage may have been created after the first query.
			if stage, isRead := stagesByID[set.StageID]; isRead {
				stage.Sets = append(stage.Sets, set)
			}
			return nil
		})
		return err
	})
}

func indexStages(stages []api.Stage) map[uuid.UUID]*api.Stage {
	stagesByID := make(map[uuid.UUID]*api.Stage, len(stages))
	for index := range stages {
		stagesByID[stages[index].ID] = &stages[index]
	}
	return stagesByID
}

func queueStageInsert(writes *pgx.Batch, showID uuid.UUID, stage api.Stage) {
	writes.Queue(`
		INSERT INTO stages (id, show_id, name, position, curfew, minimum_changeover_s)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		stage.ID, showID, stage.Name, stage.Position, stage.Curfew, stage.MinimumChangeoverSeconds)
}

// queueSetChanges writes the difference between two lists of sets.
func queueSetChanges(writes *pgx.Batch, oldSets, newSets []api.StageSet) {
	changes := show.CompareSets(oldSets, newSets)
	if len(changes.Deleted) > 0 {
		writes.Queue(`DELETE FROM sets WHERE id = ANY ($1)`, show.GetSetIDs(changes.Deleted))
	}
	if len(changes.Updated) > 0 {
		writes.Queue(updateSetsSQL, changes.Updated)
	}
	if len(changes.Created) > 0 {
		writes.Queue(insertSetsSQL, changes.Created)
	}
}

// queueStageProgress writes the part of a stage that set and order commands change.
func queueStageProgress(writes *pgx.Batch, stage api.Stage) {
	writes.Queue(`UPDATE stages SET revision = $2, last_transition_at = $3, undoable_action = $4 WHERE id = $1`,
		stage.ID, stage.Revision, stage.LastTransitionAt, stage.UndoableAction)
}
