package postgres_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/stretchr/testify/suite"

	"halbahi/server/dev/storetest"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/app"
	"halbahi/server/internal/postgres"
)

func runContract(t *testing.T, store *postgres.Store) {
	suite.Run(t, &storetest.Suite{NewStore: func(t *testing.T) app.Store {
		_, err := store.Pool().ExecContext(t.Context(), "DELETE FROM owners; DELETE FROM otp_challenges; DELETE FROM rate_limit_counters")
		require.NoError(t, err)
		return store
	}})
}

func TestStoreContract(t *testing.T) {
	runContract(t, testserver.OpenStore(t, testserver.CreateDatabase(t)))
}

func TestStoreContractWithRecordsPartitionedByOwner(t *testing.T) {
	store := testserver.OpenStore(t, testserver.CreateDatabase(t))
	script, err := os.ReadFile("testdata/partition_records.sql")
	require.NoError(t, err)
	_, err = store.Pool().ExecContext(t.Context(), string(script))
	require.NoError(t, err)

	runContract(t, store)
}
