package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/stretchr/testify/suite"

	"halbahi/server/dev/storetest"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/app"
)

func TestStoreContract(t *testing.T) {
	store := testserver.OpenStore(t, testserver.CreateDatabase(t))

	suite.Run(t, &storetest.Suite{NewStore: func(t *testing.T) app.Store {
		_, err := store.Pool().ExecContext(t.Context(), "TRUNCATE owners, otp_challenges, rate_limit_counters CASCADE")
		require.NoError(t, err)
		return store
	}})
}
