package postgres

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
)

const (
	// entry_id spells the log's sequence number as the UUID that a page key needs,
	// so that actions of the same millisecond stay in order.
	activitySQL = `
		SELECT entry_id::text, issued_at, actor_name,
			concat_ws(':', log.name, coalesce(payload->>'command', payload->>'kind', payload->>'state')),
			stages.name, artists[:3], coalesce((payload->>'setCount')::integer, cardinality(artists)),
			coalesce(nullif(emergencies.text, ''), help_requests.reason, payload->>'reason', payload->>'text'),
			(payload->>'seconds')::integer
		FROM action_log AS log
		CROSS JOIN LATERAL (SELECT lpad(to_hex(log.id), 32, '0')::uuid AS entry_id) AS entry
		CROSS JOIN LATERAL (
			SELECT ARRAY(
				SELECT changed.set->>'artist'
				FROM jsonb_array_elements(CASE sets_after WHEN '[]' THEN sets_before ELSE sets_after END)
					WITH ORDINALITY AS changed (set, index)
				ORDER BY changed.set->>'id' = payload->>'setId' DESC, index
			) AS artists
		) AS names
		LEFT JOIN emergencies ON emergencies.id = (payload->>'emergencyId')::uuid
		LEFT JOIN help_requests ON help_requests.id = (payload->>'helpRequestId')::uuid
		LEFT JOIN stages ON stages.id = coalesce(log.stage_id, emergencies.stage_id)
		WHERE log.show_id = $1 AND error_code IS NULL AND issued_at <= $2 AND (issued_at, entry_id) < ($2, $3)
		ORDER BY issued_at DESC, entry_id DESC`

	// startedSetsSQL selects each set as its latest start or changeover left it. CASE
	// keeps ->> away from rejected payloads, on whose NUL it would fail.
	startedSetsSQL = `
		SELECT DISTINCT ON (started.set->>'id') started.set
		FROM action_log, jsonb_array_elements(sets_after) AS started (set)
		WHERE show_id = $1 AND CASE WHEN error_code IS NULL THEN payload->>'command' IN ('start', 'changeover') END
			AND started.set->>'state' <> 'done'
		ORDER BY started.set->>'id', id DESC`
)

func scanActivityEntry(row pgx.CollectableRow) (entry api.ActivityEntry, err error) {
	err = row.Scan(&entry.ID, &entry.IssuedAt, &entry.ActorName, &entry.Kind, &entry.StageName, &entry.Artists,
		&entry.SetCount, &entry.Text, &entry.Seconds)
	return entry, err
}

// ListActivity returns one page of a show's applied actions, newest first, and the next page's cursor.
func (s *Store) ListActivity(ctx context.Context, organizationID, showID uuid.UUID, cursor *string) ([]api.ActivityEntry, *string, error) {
	return readPage(ctx, s, pageQuery[api.ActivityEntry]{
		parentSQL: `SELECT FROM shows WHERE org_id = $1 AND id = $2`,
		rowsSQL:   activitySQL,
		scan:      scanActivityEntry,
		getKey:    func(entry api.ActivityEntry) pageKey { return pageKey{entry.IssuedAt, uuid.MustParse(entry.ID)} },
	}, organizationID, showID, cursor)
}

// GetReport compares each set with its plan as it stood when the set started.
func (s *Store) GetReport(ctx context.Context, organizationID, showID uuid.UUID) (api.ShowReport, error) {
	var rows snapshotRows
	var startedSets []api.StageSet
	err := s.readConsistently(ctx, func(reads *pgx.Batch) {
		rows.queueMemberReads(reads, organizationID, showID)
		queueRows(reads, &startedSets, pgx.RowTo[api.StageSet], startedSetsSQL, showID)
	})
	if err != nil {
		return api.ShowReport{}, fmt.Errorf("read report of show %s: %w", showID, err)
	}
	snapshot, err := rows.buildSnapshot()
	if err != nil {
		return api.ShowReport{}, err
	}

	startedSetsByID := map[uuid.UUID]api.StageSet{}
	for _, set := range startedSets {
		startedSetsByID[set.ID] = set
	}
	report := api.ShowReport{Show: snapshot.Show, Stages: []api.ReportStage{}}
	for _, stage := range snapshot.Stages {
		reportStage := api.ReportStage{ID: stage.ID, Name: stage.Name, Sets: []api.ReportSet{}}
		for _, set := range stage.Sets {
			plan, wasStarted := startedSetsByID[set.ID]
			if !wasStarted || set.StartedAt == nil {
				plan = set
			}
			reportStage.Sets = append(reportStage.Sets, buildReportSet(set, plan))
		}
		report.Stages = append(report.Stages, reportStage)
	}
	return report, nil
}

func buildReportSet(set, plan api.StageSet) api.ReportSet {
	result := api.ReportSet{
		SetID: set.ID, Artist: set.Artist, State: set.State,
		PlannedStart: plan.PlannedStart, PlannedDurationSeconds: plan.DurationSeconds,
		StartedAt: set.StartedAt, EndedAt: set.EndedAt,
		ExtendedSeconds: set.ExtendedSeconds, PausedTotalSeconds: set.PausedTotalSeconds,
	}
	if set.StartedAt != nil && set.EndedAt != nil {
		playedSeconds := set.EndedAt.Sub(set.StartedAt.Time).Seconds() - set.PausedTotalSeconds
		result.OverrunSeconds = new(int(math.Round(playedSeconds)) - plan.DurationSeconds)
	}
	return result
}
