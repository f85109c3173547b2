package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/pressly/goose/v3"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"

	"halbahi/server/migrations"
)

// migrationLockID is "halbahi" in ASCII.
const migrationLockID int64 = 0x68616c62616869

// applyMigrations runs our migrations and River's under one advisory lock, so instances can start together.
// goose's own lock would not cover River's.
func (s *Store) applyMigrations(ctx context.Context) error {
	lockConnection, err := pgx.ConnectConfig(ctx, s.connectionConfig)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	// Closing the session releases the lock.
	defer lockConnection.Close(ctx)
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock($1)", migrationLockID); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}

	provider, err := goose.NewProvider(goose.DialectPostgres, s.pool, migrations.Files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}

	migrator, err := rivermigrate.New(riverdatabasesql.New(s.pool), nil)
	if err != nil {
		return fmt.Errorf("load River migrations: %w", err)
	}
	if _, err := migrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return nil
}
