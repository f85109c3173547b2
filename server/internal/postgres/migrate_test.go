package postgres_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/postgres"
)

func TestInstancesThatStartTogetherAllMigrate(t *testing.T) {
	databaseURL := testserver.CreateDatabase(t)

	var instances errgroup.Group
	for range 4 {
		instances.Go(func() error {
			store, err := postgres.Open(t.Context(), databaseURL, 2)
			if err != nil {
				return err
			}
			return store.Close()
		})
	}

	assert.NoError(t, instances.Wait())
}

func TestFormat1DumpKeepsItsBalancesThroughTheMigrations(t *testing.T) {
	server := testserver.StartOnDatabase(t, restoreDump(t, "testdata/format1.sql"))

	records := server.SignIn(testserver.OwnerPhone).PullAllRecords()

	assert.Equal(t, map[string]int{"रमेश": 140_000, "Suresh": -25_000}, sumBalancesByName(t, records))
}

func restoreDump(t *testing.T, dumpPath string) (databaseURL string) {
	dump, err := os.ReadFile(dumpPath)
	require.NoError(t, err)
	databaseURL = testserver.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), string(dump))
	require.NoError(t, err)
	return databaseURL
}

// sumBalancesByName expects each farmer before that farmer's entries.
func sumBalancesByName(t *testing.T, records []api.ServerRecord) map[string]int {
	signsByType := map[string]int{"workSession": 1, "payment": -1}
	namesByID, balancesPaise := map[string]string{}, map[string]int{}
	for _, record := range records {
		var payload struct {
			Name        string
			FarmerID    string
			AmountPaise int
		}
		require.NoError(t, json.Unmarshal(record.Payload, &payload))
		namesByID[record.ID] = payload.Name
		if sign, isEntry := signsByType[record.EntityType]; isEntry && !record.Deleted {
			balancesPaise[namesByID[payload.FarmerID]] += sign * payload.AmountPaise
		}
	}
	return balancesPaise
}
