package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
	"setcall/server/internal/show"
)

const (
	memberResolvedHelpRequestCount = 50
	screenResolvedHelpRequestCount = 1

	stageOfScreenSQL = `(SELECT stage_id FROM paired_screens WHERE id = $1)`
	showOfScreenSQL  = `(SELECT show_id FROM stages WHERE id = ` + stageOfScreenSQL + `)`
)

// snapshotScope holds the SQL that limits a snapshot's queries.
type snapshotScope struct {
	stageIDComparison, screenCondition, emergencyCondition string
}

var (
	// In memberScope, $1 is a show.
	memberScope = snapshotScope{
		stageIDComparison:  stagesOfShowSQL,
		screenCondition:    `stage_id ` + stagesOfShowSQL,
		emergencyCondition: `show_id = $1`,
	}
	// In screenScope, $1 is a screen.
	screenScope = snapshotScope{
		stageIDComparison:  `= ` + stageOfScreenSQL,
		screenCondition:    `id = $1`,
		emergencyCondition: `show_id = ` + showOfScreenSQL + ` AND (stage_id IS NULL OR stage_id = ` + stageOfScreenSQL + `)`,
	}
)

// snapshotRows receives the results of a snapshot's queries.
type snapshotRows struct {
	show        *api.Show
	stages      []api.Stage
	cues        []api.Cue
	emergencies []api.Emergency
}

func (r *snapshotRows) queueContentReads(reads *pgx.Batch, scope snapshotScope, id uuid.UUID) {
	queueStageReads(reads, &r.stages, scope.stageIDComparison, id)
	queueRows(reads, &r.cues, scanCue, getLatestCuesSQL(scope), id)
	queueRows(reads, &r.emergencies, scanEmergency, emergencyQuery+` WHERE `+scope.emergencyCondition+` ORDER BY raised_at, id`, id)
}

func (r *snapshotRows) queueMemberReads(reads *pgx.Batch, organizationID, showID uuid.UUID) {
	queueOptionalRow(reads, &r.show, scanShow, showQuery+` WHERE org_id = $1 AND id = $2`, organizationID, showID)
	r.queueContentReads(reads, memberScope, showID)
}

func (r *snapshotRows) buildSnapshot() (api.Snapshot, error) {
	if r.show == nil {
		return api.Snapshot{}, apierror.NotFound
	}
	snapshot := api.Snapshot{Show: *r.show, Stages: r.stages, Emergencies: []api.Emergency{}, ClearedEmergencyIds: []uuid.UUID{}}
	now := instant.Now()
	stagesByID := indexStages(snapshot.Stages)
	for _, stage := range stagesByID {
		stage.Sets = show.DeriveStates(stage.Sets, now)
	}
	for _, cue := range r.cues {
		stage := stagesByID[cue.StageID]
		if cue.ScreenID == nil {
			stage.ActiveCue = &cue
		} else {
			stage.ScreenCues = append(stage.ScreenCues, cue)
		}
	}
	for _, emergency := range r.emergencies {
		if emergency.Active {
			snapshot.Emergencies = append(snapshot.Emergencies, emergency)
		} else {
			snapshot.ClearedEmergencyIds = append(snapshot.ClearedEmergencyIds, emergency.ID)
		}
	}
	return snapshot, nil
}

// GetSnapshot returns a show's state as of one instant.
func (s *Store) GetSnapshot(ctx context.Context, organizationID, showID uuid.UUID) (api.Snapshot, error) {
	var rows snapshotRows
	err := s.readConsistently(ctx, func(reads *pgx.Batch) { rows.queueMemberReads(reads, organizationID, showID) })
	if err != nil {
		return api.Snapshot{}, fmt.Errorf("read snapshot of show %s: %w", showID, err)
	}
	return rows.buildSnapshot()
}

// readSnapshot is GetSnapshot inside a transaction that has locked or created the show.
func readSnapshot(ctx context.Context, sender batchSender, organizationID, showID uuid.UUID) (api.Snapshot, error) {
	return writeAndReadSnapshot(ctx, sender, &pgx.Batch{}, organizationID, showID)
}

// writeAndReadSnapshot sends writes and returns the state that they leave.
func writeAndReadSnapshot(ctx context.Context, sender batchSender, writes *pgx.Batch, organizationID, showID uuid.UUID) (api.Snapshot, error) {
	var rows snapshotRows
	rows.queueMemberReads(writes, organizationID, showID)
	if err := sender.SendBatch(ctx, writes).Close(); err != nil {
		return api.Snapshot{}, fmt.Errorf("send batch for show %s: %w", showID, err)
	}
	return rows.buildSnapshot()
}

// GetScreenHello returns a screen, its own stage and its help requests, in one round trip.
func (s *Store) GetScreenHello(ctx context.Context, screenID uuid.UUID) (api.ScreenHelloAcknowledgement, error) {
	var hello api.ScreenHelloAcknowledgement
	var screen *api.PairedScreen
	var rows snapshotRows
	queueReads := func(reads *pgx.Batch) {
		queueOptionalRow(reads, &screen, scanPairedScreen, pairedScreenQuery+` WHERE sc.id = $1`, screenID)
		queueOptionalRow(reads, &rows.show, scanShow, showQuery+` WHERE id = `+showOfScreenSQL, screenID)
		rows.queueContentReads(reads, screenScope, screenID)
		queueRows(reads, &hello.HelpRequests, scanHelpRequest, getHelpInboxSQL(`screen_id = $1`, screenResolvedHelpRequestCount), screenID)
	}
	err := withSemaphore(ctx, s.screenReadSemaphore, func() error { return s.readConsistently(ctx, queueReads) })
	if err != nil {
		return hello, fmt.Errorf("read state of screen %s: %w", screenID, err)
	}
	if screen == nil {
		return hello, apierror.NotFound
	}
	hello.Screen = *screen
	// A screen has no use for its own report, which is a quarter of a typical acknowledgement.
	hello.Screen.Report = nil
	if rows.show == nil {
		return hello, nil
	}
	snapshot, err := rows.buildSnapshot()
	hello.Snapshot = &snapshot
	return hello, err
}

// GetMemberHello returns the state of a member's organization that belongs to no one show.
func (s *Store) GetMemberHello(ctx context.Context, member api.Member) (api.MemberHelloAcknowledgement, error) {
	hello := api.MemberHelloAcknowledgement{Member: member}
	err := s.readConsistently(ctx, func(reads *pgx.Batch) {
		queueRows(reads, &hello.Screens, scanPairedScreen,
			pairedScreenQuery+` WHERE sc.org_id = $1 ORDER BY sc.name, sc.id`, member.OrganizationID)
		queueRows(reads, &hello.Emergencies, scanEmergency,
			emergencyQuery+` WHERE active AND show_id IN (SELECT id FROM shows WHERE org_id = $1) ORDER BY raised_at, id`,
			member.OrganizationID)
		queueRows(reads, &hello.HelpRequests, scanHelpRequest,
			getHelpInboxSQL(stageInOrganizationSQL, memberResolvedHelpRequestCount), member.OrganizationID)
	})
	if err != nil {
		return hello, fmt.Errorf("read state of organization %s: %w", member.OrganizationID, err)
	}
	return hello, nil
}
