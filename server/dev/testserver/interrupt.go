package testserver

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/internal/api"
)

// InterruptPush calls interrupt while a push of records waits for the table lock that its write needs.
// It returns the error of that push.
func InterruptPush(t testing.TB, databaseURL string, client *apiclient.Client, records []api.PushRecord, interrupt func()) error {
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "BEGIN; LOCK TABLE records IN SHARE MODE")
	require.NoError(t, err)

	pushResult := make(chan error, 1)
	go func() {
		_, err := client.PushRecords(records...)
		pushResult <- err
	}()
	WaitUntil(t, func() (isBlocked bool) {
		const query = "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
		return connection.QueryRow(t.Context(), query).Scan(&isBlocked) == nil && isBlocked
	})
	interrupt()

	_, err = connection.Exec(t.Context(), "ROLLBACK")
	require.NoError(t, err)
	return <-pushResult
}
