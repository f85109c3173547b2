// Command server is the development server: the real handlers and jobs on PostgreSQL, with stand-ins for SMS, mail and
// object storage. It reads PORT and DATABASE_URL, and creates the database if it is missing.
package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"golang.org/x/sync/errgroup"

	"halbahi/server/dev/devapp"
	"halbahi/server/dev/devdb"
	"halbahi/server/internal/postgres"
)

// maxConnections lets several development servers share PostgreSQL's default limit of 100.
const maxConnections = 10

func main() {
	devapp.RunMain(run)
}

func run(ctx context.Context) error {
	databaseURL := devdb.ResolveURL(ctx, "DATABASE_URL", "halbahi_dev")
	if err := devdb.CreateIfMissing(ctx, databaseURL); err != nil {
		// pgx reports each connection attempt on its own line.
		lines := strings.Split(err.Error(), "\n")
		return fmt.Errorf("cannot reach PostgreSQL; start it, or set PGPASSWORD or DATABASE_URL: %s", strings.TrimSpace(lines[len(lines)-1]))
	}
	store, err := postgres.Open(ctx, databaseURL, maxConnections)
	if err != nil {
		return err
	}
	defer store.Close()

	standIns := devapp.NewStandIns(os.Stdout, filepath.Join(os.TempDir(), "halbahi-dev-objects"))
	server := standIns.NewApp(standIns.BuildDependencies(store, devapp.NewLogger()))

	// Every interface, so that a phone on the same network can connect.
	listener, err := devapp.Listen("")
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.ServeAPI(ctx, listener) })
	group.Go(func() error { return server.Jobs.Run(ctx, store.Pool()) })
	return group.Wait()
}
