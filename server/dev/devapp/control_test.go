package devapp_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/standin"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
)

func startWithFault(t *testing.T, fault standin.Fault) *testserver.Client {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	client.SendJSON(http.MethodPost, "/dev/faults", fault).RequireStatus(http.StatusNoContent)
	return client
}

func TestStatusFaultAffectsItsCountOfMatchingRequests(t *testing.T) {
	client := startWithFault(t, standin.Fault{Path: "/sync", Count: 2, Status: http.StatusUnauthorized})

	statuses := []int{client.Get("/devices").Status, client.Get("/sync/pull").Status, client.Get("/sync/pull").Status, client.Get("/sync/pull").Status}

	assert.Equal(t, []int{200, 401, 401, 200}, statuses)
}

func TestFaultWithoutACountLastsUntilItIsCleared(t *testing.T) {
	client := startWithFault(t, standin.Fault{Status: http.StatusInternalServerError})
	for range 3 {
		client.Get("/sync/pull").RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	}

	client.Delete("/dev/faults")

	client.Get("/sync/pull").RequireStatus(http.StatusOK)
}

func TestDroppedResponseIsCommittedAndDroppedRequestIsNot(t *testing.T) {
	for drop, expectedCount := range map[string]int{standin.DropResponse: 1, standin.DropRequest: 0} {
		client := startWithFault(t, standin.Fault{Path: "/sync/push", Drop: drop})

		_, err := client.API.PushRecords(apiclient.NewSessions(1)...)

		require.Error(t, err)
		assert.Len(t, client.PullAllRecords(), expectedCount)
	}
}

func TestDelayFaultPostponesTheResponse(t *testing.T) {
	client := startWithFault(t, standin.Fault{DelayMs: 100})
	startedAt := time.Now()

	client.Get("/healthz").RequireStatus(http.StatusOK)

	assert.GreaterOrEqual(t, time.Since(startedAt), 100*time.Millisecond)
}

func TestBackupMailIsTriggeredAndReadOverHTTP(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)
	server.SubscribeToBackups(client, "owner@example.com", api.LanguageEn)

	client.SendJSON(http.MethodPost, "/dev/owners/"+client.OwnerID+"/backup-email", nil).RequireStatus(http.StatusNoContent)

	messages := testserver.DecodeBody[[]standin.Message](client.Get("/dev/messages?to=owner@example.com"))
	assert.Contains(t, messages[1].Attachment, `"format":"halbahi-backup"`)
}
