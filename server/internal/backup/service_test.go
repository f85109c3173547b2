package backup_test

import (
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/standin"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/backup"
)

func startWithSubscriber(t *testing.T) (*testserver.Server, *testserver.Client) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)
	server.SubscribeToBackups(client, email, api.LanguageTa)
	return server, client
}

// sendDueBackup returns every backup mail so far.
func sendDueBackup(t *testing.T, server *testserver.Server, client *testserver.Client) []standin.Message {
	require.NoError(t, server.App.Jobs.Backups.SendDueBackup(t.Context(), client.OwnerID))
	return slices.DeleteFunc(server.Outbox.ListMessages(email), func(message standin.Message) bool { return message.Attachment == "" })
}

func TestFileMatchesTheBackupFileSchema(t *testing.T) {
	server, client := startWithSubscriber(t)
	client.PushRecords(apiclient.NewSessions(1)...)

	var file any
	require.NoError(t, json.Unmarshal([]byte(sendDueBackup(t, server, client)[0].Attachment), &file))

	assert.NoError(t, api.GetSpec().Components.Schemas["BackupFile"].Value.VisitJSON(file))
}

func TestFileHoldsEveryRecordOfItsOwnerIncludingDeletedOnes(t *testing.T) {
	server, client := startWithSubscriber(t)
	sessions := apiclient.NewSessions(502)
	sessions[500].Deleted = true
	client.PushRecords(sessions[:500]...)
	client.PushRecord(sessions[500])
	server.SignIn(testserver.OtherOwnerPhone).PushRecord(sessions[501])

	var file api.BackupFile
	require.NoError(t, json.Unmarshal([]byte(sendDueBackup(t, server, client)[0].Attachment), &file))

	assert.Equal(t, &client.OwnerID, file.OwnerID)
	require.Len(t, file.Records, 501)
	assert.True(t, file.Records[500].Deleted)
}

func TestBackupMailIsInTheSubscribersLanguage(t *testing.T) {
	server, client := startWithSubscriber(t)

	assert.Equal(t, "உங்கள் இந்த மாத Halbahi பேக்கப்", sendDueBackup(t, server, client)[0].Subject)
}

func TestBackupIsSentOncePerMonth(t *testing.T) {
	server, client := startWithSubscriber(t)
	sendDueBackup(t, server, client)

	server.AdvanceClock(27 * 24 * time.Hour)
	assert.Len(t, sendDueBackup(t, server, client), 1)

	server.AdvanceClock(5 * 24 * time.Hour)
	assert.Len(t, sendDueBackup(t, server, client), 2)
}

func TestStatusReportsTheLastBackup(t *testing.T) {
	server, client := startWithSubscriber(t)

	sendDueBackup(t, server, client)

	assert.NotNil(t, getStatus(client).LastSentAt)
}

func TestUnsubscribedOwnerGetsNoBackup(t *testing.T) {
	server, client := startWithSubscriber(t)

	client.Delete("/backup/email").RequireStatus(http.StatusNoContent)

	assert.Empty(t, sendDueBackup(t, server, client))
}

type failingMailer struct{}

func (failingMailer) SendMail(context.Context, backup.Mail) error {
	return assert.AnError
}

func TestFailedBackupStaysDue(t *testing.T) {
	server, client := startWithSubscriber(t)
	failingService := *server.App.Jobs.Backups
	failingService.Mailer = failingMailer{}

	require.ErrorIs(t, failingService.SendDueBackup(t.Context(), client.OwnerID), assert.AnError)

	assert.Len(t, sendDueBackup(t, server, client), 1)
}
