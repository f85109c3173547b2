// Command memoryserver is the stand-in server for app tests: the real handlers on an in-memory store. It reads PORT,
// and runs no background jobs.
package main

import (
	"context"
	"os"

	"halbahi/server/dev/devapp"
	"halbahi/server/dev/memorystore"
	"halbahi/server/dev/standin"
)

func main() {
	devapp.RunMain(run)
}

func run(ctx context.Context) error {
	objectDirectory, err := os.MkdirTemp("", "halbahi-objects-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(objectDirectory)

	standIns := devapp.NewStandIns(os.Stdout, objectDirectory)
	dependencies := standIns.BuildDependencies(memorystore.New(), devapp.NewLogger())
	dependencies.Assistant = standin.NewFixedAssistant()
	server := standIns.NewApp(dependencies)

	listener, err := devapp.Listen("127.0.0.1")
	if err != nil {
		return err
	}
	return server.ServeAPI(ctx, listener)
}
