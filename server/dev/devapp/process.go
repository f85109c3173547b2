package devapp

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"halbahi/server/dev/standin"
)

const defaultPort = "8080"

// RunMain calls run with a context that ends on SIGINT or SIGTERM. If run fails, it prints the error and exits with 1.
func RunMain(run func(ctx context.Context) error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// NewLogger returns a logger of warnings and errors, since the server shares a terminal with Metro.
func NewLogger() *slog.Logger {
	return slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
}

// Listen listens on host and the port in PORT, and prints the URL. PORT=0 selects a free port.
func Listen(host string) (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(host, cmp.Or(os.Getenv("PORT"), defaultPort)))
	if err != nil {
		return nil, fmt.Errorf("listen on PORT: %w", err)
	}
	fmt.Printf("Listening on http://127.0.0.1:%d\n", listener.Addr().(*net.TCPAddr).Port)
	fmt.Fprintf(os.Stderr, "Test login: %s, code %s\n", standin.FormatTestPhone(1), standin.TestLoginCode)
	return listener, nil
}
