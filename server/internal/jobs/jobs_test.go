package jobs_test

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/jobs"
)

// runForThreeIntervals starts a job four times on synctest's fake clock and returns the log.
func runForThreeIntervals(t *testing.T, run func(ctx context.Context) error) string {
	var log bytes.Buffer
	synctest.Test(t, func(*testing.T) {
		stop := jobs.Start(slog.New(slog.NewTextHandler(&log, nil)), time.Minute, jobs.Job{Name: "sample", Run: run})
		<-time.After(3*time.Minute + time.Second)
		stop()
	})
	return log.String()
}

func TestFailedJobIsLoggedAndRunsAgain(t *testing.T) {
	log := runForThreeIntervals(t, func(context.Context) error { return errors.New("broken") })
	require.Equal(t, 4, strings.Count(log, "job=sample error=broken"))
}

func TestPanicDoesNotStopTheSchedule(t *testing.T) {
	log := runForThreeIntervals(t, func(context.Context) error { panic("broken") })
	require.Equal(t, 4, strings.Count(log, "error=broken"))
}

func TestBlockedJobIsCanceledAfterItsInterval(t *testing.T) {
	log := runForThreeIntervals(t, func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	})
	require.Equal(t, 3, strings.Count(log, "deadline exceeded"))
}
