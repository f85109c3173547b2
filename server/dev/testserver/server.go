// Package testserver runs the real server on loopback and on its own PostgreSQL database, for tests.
package testserver

import (
	"context"
	"io"
	"log/slog"
	"net"
	"os"
	"path/filepath"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/devapp"
	"halbahi/server/internal/app"
	"halbahi/server/internal/postgres"
)

const (
	// WaitTimeout bounds the wait for an asynchronous effect.
	WaitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

var codePattern = regexp.MustCompile(`\d{6}`)

// Server is one running instance. It stops when its test ends.
type Server struct {
	devapp.StandIns
	URL         string
	DatabaseURL string
	Store       *postgres.Store
	App         *app.App

	t           testing.TB
	logPath     string
	clockOffset atomic.Int64
}

// Option changes the dependencies before the server starts.
type Option func(*app.Dependencies)

// Start starts a server on a new database.
func Start(t testing.TB, options ...Option) *Server {
	return StartOnDatabase(t, CreateDatabase(t), options...)
}

// StartOnDatabase starts a server on an existing database.
func StartOnDatabase(t testing.TB, databaseURL string, options ...Option) *Server {
	listener := Listen(t)
	server := &Server{
		StandIns:    devapp.NewStandIns(io.Discard, t.TempDir()),
		URL:         "http://" + listener.Addr().String(),
		DatabaseURL: databaseURL,
		Store:       OpenStore(t, databaseURL),
		t:           t,
		logPath:     filepath.Join(t.TempDir(), "server.log"),
	}
	logFile, err := os.Create(server.logPath)
	require.NoError(t, err)
	t.Cleanup(func() { logFile.Close() })
	logger := slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))

	dependencies := server.BuildDependencies(server.Store, logger)
	dependencies.Now = func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) }
	for _, option := range options {
		option(&dependencies)
	}
	server.App = server.NewApp(dependencies)
	RunInBackground(t, func(ctx context.Context) error { return server.App.ServeAPI(ctx, listener) })
	return server
}

// StartJobs starts the background jobs, which Start leaves off.
func (s *Server) StartJobs() {
	RunInBackground(s.t, func(ctx context.Context) error { return s.App.Jobs.Run(ctx, s.Store.Pool()) })
}

// AdvanceClock moves the server's clock by offset, which may be negative.
func (s *Server) AdvanceClock(offset time.Duration) {
	s.clockOffset.Add(int64(offset))
}

// ReadCode returns the code in the last SMS or mail to recipient.
func (s *Server) ReadCode(recipient string) string {
	messages := s.Outbox.ListMessages(recipient)
	require.NotEmpty(s.t, messages, "no message to %s", recipient)
	return codePattern.FindString(messages[len(messages)-1].Body)
}

// ReadLog returns everything that the server has logged, at any level.
func (s *Server) ReadLog() string {
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

// Listen listens on a free loopback port.
func Listen(t testing.TB) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// RunInBackground runs run until the test ends, and expects no error.
func RunInBackground(t testing.TB, run func(ctx context.Context) error) {
	ctx, result := t.Context(), make(chan error, 1)
	go func() { result <- run(ctx) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
}

// WaitUntil polls isSatisfied, and fails the test after WaitTimeout.
func WaitUntil(t testing.TB, isSatisfied func() bool) {
	t.Helper()
	require.Eventually(t, isSatisfied, WaitTimeout, pollInterval)
}
