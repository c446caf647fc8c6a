package realtime

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"setcall/server/internal/postgres"
)

const (
	// offlineTimeout is how long a screen may be silent and still count as online.
	offlineTimeout = 15 * time.Second
	// sweepInterval is how often heartbeats are written and silent screens marked offline.
	sweepInterval = time.Second
	// batchInterval is the least time between two writes, during which reports coalesce.
	batchInterval = 25 * time.Millisecond
	maxBatchSize  = 250
)

type sighting struct {
	postgres.ScreenSighting
	source *connection
}

// presenceTracker writes what this process hears from screens to the database,
// in batches from one goroutine. The database alone decides who is offline, so
// the screens of a process that died go offline too.
type presenceTracker struct {
	store  *postgres.Store
	logger *slog.Logger
	wakeup wakeupSignal

	mutex   sync.Mutex
	pending map[uuid.UUID]sighting
}

func newPresenceTracker(store *postgres.Store, logger *slog.Logger) *presenceTracker {
	return &presenceTracker{store: store, logger: logger, wakeup: newWakeupSignal(), pending: map[uuid.UUID]sighting{}}
}

// markSeen records a heartbeat for the next write. It ignores members.
func (p *presenceTracker) markSeen(c *connection) {
	p.recordSighting(c, nil)
}

// markConnected is markSeen with an immediate write.
func (p *presenceTracker) markConnected(c *connection) {
	p.markReported(c, nil)
}

func (p *presenceTracker) markReported(c *connection, report []byte) {
	p.recordSighting(c, report)
	p.wakeup.send()
}

func (p *presenceTracker) recordSighting(c *connection, report []byte) {
	if !c.principal.IsScreen {
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	screenID := c.principal.ID
	if report == nil {
		report = p.pending[screenID].Report
	}
	p.pending[screenID] = sighting{postgres.ScreenSighting{ScreenID: screenID, SeenAt: time.Now(), Report: report}, c}
}

// restoreSighting keeps an unwritten sighting for the next write, behind any
// newer one. After its connection has closed, the screen may have sent a newer
// report to another process, so it is discarded.
func (p *presenceTracker) restoreSighting(unwritten sighting) {
	if !unwritten.source.isOpen() {
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if newer, hasNewer := p.pending[unwritten.ScreenID]; hasNewer {
		if newer.Report != nil {
			return
		}
		unwritten.SeenAt = newer.SeenAt
	}
	p.pending[unwritten.ScreenID] = unwritten
}

func (p *presenceTracker) takePending() []sighting {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	sightings := slices.Collect(maps.Values(p.pending))
	p.pending = map[uuid.UUID]sighting{}
	return sightings
}

func (p *presenceTracker) run(ctx context.Context) {
	ticker := time.NewTicker(sweepInterval)
	defer ticker.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case <-p.wakeup:
			err = p.writeSightings(ctx)
		case <-ticker.C:
			if err = p.writeSightings(ctx); err == nil {
				err = p.markSilentScreensOffline(ctx)
			}
		}
		if err != nil && ctx.Err() == nil {
			p.logger.Error("write screen presence", "error", err)
		}
		sleepUnlessDone(ctx, batchInterval)
	}
}

func (p *presenceTracker) writeSightings(ctx context.Context) error {
	var err error
	for batch := range slices.Chunk(p.takePending(), maxBatchSize) {
		var writtenIDs []uuid.UUID
		if err == nil {
			writtenIDs, err = p.writeBatch(ctx, batch)
		}
		for _, item := range batch {
			if !slices.Contains(writtenIDs, item.ScreenID) {
				p.restoreSighting(item)
			}
		}
	}
	return err
}

func (p *presenceTracker) writeBatch(ctx context.Context, batch []sighting) (writtenIDs []uuid.UUID, err error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	sightings := make([]postgres.ScreenSighting, len(batch))
	for index, item := range batch {
		sightings[index] = item.ScreenSighting
	}
	return p.store.RecordScreenSightings(ctx, sightings)
}

func (p *presenceTracker) markSilentScreensOffline(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	return p.store.MarkScreensOffline(ctx, time.Now().Add(-offlineTimeout))
}
