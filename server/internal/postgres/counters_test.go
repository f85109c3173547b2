package postgres_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/ratelimit"
)

func TestIncrementingACounterKeepsLaterCommitsSynchronous(t *testing.T) {
	store := testserver.OpenStore(t, testserver.CreateDatabase(t))
	store.Pool().SetMaxOpenConns(1)
	_, err := store.Pool().ExecContext(t.Context(), "SET synchronous_commit = on")
	require.NoError(t, err)

	_, err = store.IncrementCounter(t.Context(), ratelimit.Rule{Name: "hourly", Window: time.Hour}, "subject", time.Now())

	require.NoError(t, err)
	var synchronousCommit string
	require.NoError(t, store.Pool().QueryRowContext(t.Context(), "SHOW synchronous_commit").Scan(&synchronousCommit))
	assert.Equal(t, "on", synchronousCommit)
}
