package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
)

func TestDatabaseOutageFailsReadinessAndNotHealth(t *testing.T) {
	server := testserver.Start(t)
	server.NewClient().Get("/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, server.Store.Close())

	server.NewClient().Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	server.NewClient().Get("/healthz").RequireStatus(http.StatusOK)
}

func TestDatabaseOutageSignsNobodyOut(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	require.NoError(t, server.Store.Close())

	client.Get("/sync/pull").RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
}

func TestPushWhoseConnectionIsTerminatedIsStoredOnceAfterARetry(t *testing.T) {
	server := testserver.Start(t)
	client, sessions := server.SignIn(testserver.OwnerPhone), apiclient.NewSessions(5)

	err := testserver.InterruptPush(t, server.DatabaseURL, client.API, sessions, func() {
		server.QueryColumn(`SELECT pg_terminate_backend(pid, 10000)::text FROM pg_stat_activity
			WHERE datname = current_database() AND pid <> pg_backend_pid() AND state <> 'idle in transaction'`)
	})
	require.ErrorContains(t, err, "status 500")

	testserver.WaitUntil(t, func() bool {
		_, err := client.API.PushRecords(sessions...)
		return err == nil
	})
	assert.Equal(t, []string{"1", "1", "1", "1", "1"}, server.QueryColumn("SELECT version::text FROM records"))
}
