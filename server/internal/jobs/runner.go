// Package jobs runs background work on River. Every job is safe to run twice.
package jobs

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"

	"halbahi/server/internal/backup"
	"halbahi/server/internal/otp"
	"halbahi/server/internal/photo"
	"halbahi/server/internal/ratelimit"
)

const (
	// backupQueue has few workers, because each holds a whole ledger in memory.
	backupQueue     = "backup"
	insertBatchSize = 1000
)

// Runner works the job queues.
type Runner struct {
	Logger  *slog.Logger
	Photos  *photo.Service
	Backups *backup.Service
	Codes   *otp.Service
	Limiter *ratelimit.Limiter
}

// Run works the queues in database until ctx ends. Any number of instances may run it at once.
func (r *Runner) Run(ctx context.Context, database *sql.DB) error {
	workers := river.NewWorkers()
	river.AddWorker(workers, river.WorkFunc(r.purgePhotos))
	river.AddWorker(workers, river.WorkFunc(r.scheduleBackups))
	river.AddWorker(workers, river.WorkFunc(r.sendBackup))
	river.AddWorker(workers, river.WorkFunc(r.deleteExpiredRows))

	client, err := river.NewClient(riverdatabasesql.New(database), &river.Config{
		Logger:          r.Logger,
		Workers:         workers,
		Queues:          map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 4}, backupQueue: {MaxWorkers: 2}},
		PeriodicJobs:    []*river.PeriodicJob{newHourlyJob(scheduleBackupsArgs{}), newHourlyJob(deleteExpiredRowsArgs{})},
		JobTimeout:      10 * time.Minute,
		SoftStopTimeout: 20 * time.Second,
		// A completed job holds an owner id, which must not outlive a deleted account for long.
		CompletedJobRetentionPeriod: time.Minute,
	})
	if err != nil {
		return fmt.Errorf("create job client: %w", err)
	}
	if err := client.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start job client: %w", err)
	}
	<-client.Stopped()
	return nil
}

func newHourlyJob(args river.JobArgs) *river.PeriodicJob {
	buildJob := func() (river.JobArgs, *river.InsertOpts) { return args, &river.InsertOpts{MaxAttempts: 3} }
	return river.NewPeriodicJob(river.PeriodicInterval(time.Hour), buildJob, &river.PeriodicJobOpts{RunOnStart: true})
}

func (r *Runner) purgePhotos(ctx context.Context, job *river.Job[purgePhotosArgs]) error {
	return r.Photos.PurgePhotos(ctx, job.Args.OwnerID)
}

func (r *Runner) scheduleBackups(ctx context.Context, _ *river.Job[scheduleBackupsArgs]) error {
	ownerIDs, err := r.Backups.ListDueOwnerIDs(ctx)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(ownerIDs, insertBatchSize) {
		sendJobs := make([]river.InsertManyParams, len(batch))
		for index, ownerID := range batch {
			sendJobs[index].Args = sendBackupArgs{OwnerID: ownerID}
		}
		if _, err := river.ClientFromContext[*sql.Tx](ctx).InsertMany(ctx, sendJobs); err != nil {
			return err
		}
	}
	return nil
}

func (r *Runner) sendBackup(ctx context.Context, job *river.Job[sendBackupArgs]) error {
	return r.Backups.SendDueBackup(ctx, job.Args.OwnerID)
}

func (r *Runner) deleteExpiredRows(ctx context.Context, _ *river.Job[deleteExpiredRowsArgs]) error {
	return errors.Join(r.Codes.DeleteExpiredCodes(ctx), r.Limiter.DeleteExpiredCounters(ctx))
}
