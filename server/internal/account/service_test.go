package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
)

func TestDeletedAccountLeavesNoRow(t *testing.T) {
	const rateLimitedPhone = "+919876543210"
	server := testserver.Start(t)
	client := server.SignIn(rateLimitedPhone)
	client.PushRecords(apiclient.NewSessions(3)...)
	server.SubscribeToBackups(client, "owner@example.com", api.LanguageEn)
	tables := server.QueryColumn(`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^(goose|river)_'`)
	require.NotEmpty(t, tables)
	listRows := func(table string) []string {
		return server.QueryColumn("SELECT entry::text FROM " + table + " AS entry")
	}
	for _, table := range tables {
		require.NotEmpty(t, listRows(table), "this test must fill table %s", table)
	}

	client.Delete("/account").RequireStatus(http.StatusNoContent)

	for _, table := range tables {
		assert.Empty(t, listRows(table), table)
	}
}

func TestDeletedAccountLeavesNoWorkingTokenEvenAfterANewSignIn(t *testing.T) {
	server := testserver.Start(t)
	caller, otherDevice := server.SignIn(testserver.OwnerPhone), server.SignIn(testserver.OwnerPhone)

	caller.Delete("/account")
	server.SignIn(testserver.OwnerPhone)

	caller.Get("/sync/pull").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	otherDevice.Get("/sync/pull").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignInAfterDeletionCreatesANewOwner(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	client.Delete("/account")

	assert.NotEqual(t, client.OwnerID, server.SignIn(testserver.OwnerPhone).OwnerID)
}
