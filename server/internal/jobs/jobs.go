// Package jobs runs the periodic clean-up. Every server process runs every job,
// so a job must be idempotent and safe to run concurrently with itself.
package jobs

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is one periodic task.
type Job struct {
	Name string
	Run  func(ctx context.Context) error
}

// Start runs each job at once and then every interval, and cancels a run that takes
// longer. The returned function cancels the running jobs and waits for them.
func Start(logger *slog.Logger, interval time.Duration, jobs ...Job) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLogger(cronLogger), cron.WithChain(cron.Recover(cronLogger)))
	var firstRuns sync.WaitGroup
	for _, job := range jobs {
		entryID := scheduler.Schedule(cron.Every(interval), cron.FuncJob(func() {
			runContext, cancelRun := context.WithTimeout(ctx, interval)
			defer cancelRun()
			if err := job.Run(runContext); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		}))
		firstRuns.Go(scheduler.Entry(entryID).WrappedJob.Run)
	}
	scheduler.Start()
	return func() {
		cancel()
		<-scheduler.Stop().Done()
		firstRuns.Wait()
	}
}
