package jobs_test

import (
	"errors"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/app"
	"halbahi/server/internal/photo"
	"halbahi/server/internal/s3store"
)

func TestDeletedAccountLeavesNoObjectInS3(t *testing.T) {
	objects := s3store.New(testserver.StartS3(t))
	server := testserver.Start(t, func(dependencies *app.Dependencies) { dependencies.Objects = objects })
	owner, otherOwner, photoID := server.SignIn(testserver.OwnerPhone), server.SignIn(testserver.OtherOwnerPhone), uuid.NewString()
	owner.UploadPhoto(photoID, testserver.JPEGHeader)
	otherOwner.UploadPhoto(photoID, testserver.JPEGHeader)
	isPhotoDeleted := func() bool {
		_, err := objects.GetObject(t.Context(), "photos/"+owner.OwnerID+"/"+photoID)
		return errors.Is(err, photo.ErrObjectNotFound)
	}
	require.False(t, isPhotoDeleted())

	owner.Delete("/account")
	server.StartJobs()

	testserver.WaitUntil(t, isPhotoDeleted)
	otherOwner.Get("/photos/" + photoID).RequireStatus(http.StatusOK)
}

func TestTwoInstancesSendADueBackupOnce(t *testing.T) {
	const email = "owner@example.com"
	server := testserver.Start(t)
	otherServer := testserver.StartOnDatabase(t, server.DatabaseURL, func(dependencies *app.Dependencies) { dependencies.Mailer = server.Outbox })
	server.SubscribeToBackups(server.SignIn(testserver.OwnerPhone), email, api.LanguageEn)

	server.StartJobs()
	otherServer.StartJobs()

	testserver.WaitUntil(t, func() bool {
		return slices.Equal(server.QueryColumn("SELECT state::text FROM river_job WHERE kind = 'send_backup'"), []string{"completed"})
	})
	backupMails := server.Outbox.ListMessages(email)[1:]
	assert.Len(t, backupMails, 1)
}

func TestExpiredCodesAndCountersAreDeleted(t *testing.T) {
	const subjectsQuery = "SELECT subject FROM otp_challenges UNION ALL SELECT subject FROM rate_limit_counters"
	server := testserver.Start(t)
	server.NewClient().RequestCode("+919876543210")
	require.NotEmpty(t, server.QueryColumn(subjectsQuery))

	server.AdvanceClock(25 * time.Hour)
	server.StartJobs()

	testserver.WaitUntil(t, func() bool { return len(server.QueryColumn(subjectsQuery)) == 0 })
}
