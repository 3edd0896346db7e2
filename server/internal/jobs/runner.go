// Package jobs runs the scheduled work. Every job is idempotent, so any instance may run it at any time.
package jobs

import (
	"context"
	"errors"
	"log/slog"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"novalane/server/internal/clock"
	"novalane/server/internal/domain"
)

// schedule is hourly because 9 am falls at a different hour for each provider's time zone.
const schedule = "@hourly"

// Runner runs the jobs.
type Runner struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Logger   *slog.Logger
	Services domain.Services
}

// Run runs the jobs at once, which makes up for runs missed while the server was down, and then on schedule until ctx is done.
func (r *Runner) Run(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(r.Logger.Handler(), slog.LevelError))
	job := cron.NewChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)).Then(cron.FuncJob(func() {
		if err := r.RunAll(ctx); err != nil && ctx.Err() == nil {
			r.Logger.Error("scheduled jobs failed", "error", err)
		}
	}))
	scheduler := cron.New()
	if _, err := scheduler.AddJob(schedule, job); err != nil {
		panic(err)
	}
	scheduler.Start()
	job.Run()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// RunAll runs each job once. A failed job does not stop the others.
func (r *Runner) RunAll(ctx context.Context) error {
	return errors.Join(
		r.notifyDrivers(ctx),
		r.Services.Auth.DeleteExpired(ctx),
		r.Services.Claims.DeleteUnusedUploads(ctx),
		r.Services.Feed.DiscardExpiredPreviews(ctx),
	)
}
