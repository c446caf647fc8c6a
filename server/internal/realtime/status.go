package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/postgres"
)

const statusRetryDelay = time.Second

// statusEmitter sends screen.status to this process's members. It reads the
// changed screens itself, off the LISTEN goroutine, so that notifications stay
// small and a wave of reports never delays an action's broadcast.
type statusEmitter struct {
	store  *postgres.Store
	hub    *hub
	logger *slog.Logger
	wakeup wakeupSignal

	mutex sync.Mutex
	// pending holds the set of changed screen ids of each organization.
	pending map[uuid.UUID]map[uuid.UUID]struct{}
}

func newStatusEmitter(store *postgres.Store, hub *hub, logger *slog.Logger) *statusEmitter {
	return &statusEmitter{store: store, hub: hub, logger: logger, wakeup: newWakeupSignal(), pending: map[uuid.UUID]map[uuid.UUID]struct{}{}}
}

func (e *statusEmitter) enqueue(changes broadcast.ScreenChanges) {
	// A member who connects later reads the change through member.hello.
	if !e.hub.hasMembers(broadcast.OrganizationRoom(changes.OrganizationID)) {
		return
	}
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.pending[changes.OrganizationID] == nil {
		e.pending[changes.OrganizationID] = map[uuid.UUID]struct{}{}
	}
	for _, screenID := range slices.Concat(changes.StatusIDs, changes.UpdatedIDs, changes.RemovedIDs) {
		e.pending[changes.OrganizationID][screenID] = struct{}{}
	}
	e.wakeup.send()
}

func (e *statusEmitter) takePending() map[uuid.UUID]map[uuid.UUID]struct{} {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	pending := e.pending
	e.pending = map[uuid.UUID]map[uuid.UUID]struct{}{}
	return pending
}

func (e *statusEmitter) run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-e.wakeup:
		}
		delay := batchInterval
		for organizationID, screenIDSet := range e.takePending() {
			screenIDs := slices.Collect(maps.Keys(screenIDSet))
			if err := e.emitStatuses(ctx, organizationID, screenIDs); err != nil && ctx.Err() == nil {
				e.logger.Error("emit screen.status", "error", err)
				e.enqueue(broadcast.ScreenChanges{OrganizationID: organizationID, StatusIDs: screenIDs})
				delay = statusRetryDelay
			}
		}
		sleepUnlessDone(ctx, delay)
	}
}

func (e *statusEmitter) emitStatuses(ctx context.Context, organizationID uuid.UUID, screenIDs []uuid.UUID) error {
	for batch := range slices.Chunk(screenIDs, maxBatchSize) {
		status, err := e.readStatus(ctx, batch)
		if err != nil {
			return err
		}
		e.hub.emit([]any{"screen.status", status}, broadcast.OrganizationRoom(organizationID))
	}
	return nil
}

// readStatus reports a screen that is no longer paired as removed.
func (e *statusEmitter) readStatus(ctx context.Context, screenIDs []uuid.UUID) (api.ScreenStatus, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	screens, err := e.store.ListScreensByIDs(ctx, screenIDs)
	if err != nil {
		return api.ScreenStatus{}, fmt.Errorf("read %d screens: %w", len(screenIDs), err)
	}
	status := api.ScreenStatus{Screens: screens, RemovedScreenIds: []uuid.UUID{}}
	for _, screenID := range screenIDs {
		if !slices.ContainsFunc(screens, func(screen api.PairedScreen) bool { return screen.ID == screenID }) {
			status.RemovedScreenIds = append(status.RemovedScreenIds, screenID)
		}
	}
	return status, nil
}
