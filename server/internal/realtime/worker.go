package realtime

import (
	"context"
	"time"
)

// wakeupSignal tells a worker that it has work. Signals coalesce, and send never blocks.
type wakeupSignal chan struct{}

func newWakeupSignal() wakeupSignal {
	return make(wakeupSignal, 1)
}

func (w wakeupSignal) send() {
	select {
	case w <- struct{}{}:
	default:
	}
}

func sleepUnlessDone(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
