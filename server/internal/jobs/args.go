package jobs

import (
	"time"

	"github.com/riverqueue/river"
)

// secondPurgeDelay exceeds the duration of an upload that was authenticated just before the account was deleted.
const secondPurgeDelay = 5 * time.Minute

type purgePhotosArgs struct {
	OwnerID string `json:"ownerId"`
}

func (purgePhotosArgs) Kind() string { return "purge_photos" }

type scheduleBackupsArgs struct{}

func (scheduleBackupsArgs) Kind() string { return "schedule_backups" }

type sendBackupArgs struct {
	OwnerID string `json:"ownerId"`
}

func (sendBackupArgs) Kind() string { return "send_backup" }

// InsertOpts keeps one job per owner, also while a failed one waits for its retry.
func (sendBackupArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: backupQueue, UniqueOpts: river.UniqueOpts{ByArgs: true}}
}

type deleteExpiredRowsArgs struct{}

func (deleteExpiredRowsArgs) Kind() string { return "delete_expired_rows" }

// BuildPhotoPurgeJobs returns the jobs to insert in the transaction that deletes the account ownerID.
func BuildPhotoPurgeJobs(ownerID string) []river.InsertManyParams {
	args := purgePhotosArgs{OwnerID: ownerID}
	return []river.InsertManyParams{
		{Args: args},
		{Args: args, InsertOpts: &river.InsertOpts{ScheduledAt: time.Now().Add(secondPurgeDelay)}},
	}
}
