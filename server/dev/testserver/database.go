package testserver

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/devdb"
	"halbahi/server/internal/postgres"
)

// maxConnections keeps the packages that go test runs at once within PostgreSQL's default limit of 100.
const maxConnections = 5

// CreateDatabase returns the URL of an empty database, which is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	databaseURL, dropDatabase, err := devdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	return databaseURL
}

// OpenStore opens and migrates databaseURL until the test ends.
func OpenStore(t testing.TB, databaseURL string) *postgres.Store {
	store, err := postgres.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { store.Close() })
	return store
}

// QueryColumn runs query on its own connection to the server's database, and returns its one text column.
func (s *Server) QueryColumn(query string, arguments ...any) []string {
	connection, err := pgx.Connect(s.t.Context(), s.DatabaseURL)
	require.NoError(s.t, err)
	defer connection.Close(s.t.Context())
	rows, err := connection.Query(s.t.Context(), query, arguments...)
	require.NoError(s.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.t, err)
	return values
}
