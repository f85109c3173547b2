// Package serverprocess runs the production binary as a child process, for load runs and crash tests.
package serverprocess

import (
	"bufio"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"halbahi/server/internal/auth"
	"halbahi/server/internal/postgres"
)

// Cluster starts instances that share one database and one token secret.
type Cluster struct {
	Store       *postgres.Store
	binaryPath  string
	databaseURL string
	tokenSecret string
	// smsGateway refuses everything: IssueToken signs in without SMS.
	smsGateway *httptest.Server
}

// Process is one running instance.
type Process struct {
	URL        string
	MetricsURL string
	command    *exec.Cmd
}

// NewCluster builds cmd/server into outputDirectory, and migrates databaseURL.
func NewCluster(ctx context.Context, outputDirectory, databaseURL string) (*Cluster, error) {
	binaryPath := filepath.Join(outputDirectory, "server")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "halbahi/server/cmd/server").CombinedOutput(); err != nil {
		return nil, fmt.Errorf("build cmd/server: %w: %s", err, output)
	}
	store, err := postgres.Open(ctx, databaseURL, 2)
	if err != nil {
		return nil, err
	}
	return &Cluster{
		Store:       store,
		binaryPath:  binaryPath,
		databaseURL: databaseURL,
		tokenSecret: rand.Text() + rand.Text(),
		smsGateway:  httptest.NewServer(http.NotFoundHandler()),
	}, nil
}

// IssueToken signs in a new device of phone directly in the database.
func (c *Cluster) IssueToken(ctx context.Context, phone string) (string, error) {
	signIn := auth.Service{Settings: auth.Settings{TokenSecret: c.tokenSecret}, Store: c.Store, Now: time.Now}
	response, err := signIn.SignInDevice(ctx, phone, "")
	return response.Token, err
}

// StartProcess returns once a new instance listens. The instance is killed when ctx ends.
func (c *Cluster) StartProcess(ctx context.Context) (*Process, error) {
	command := exec.CommandContext(ctx, c.binaryPath)
	command.Env = []string{
		"PATH=" + os.Getenv("PATH"), "PGPASSWORD=" + os.Getenv("PGPASSWORD"), "PORT=0", "METRICS_ADDRESS=127.0.0.1:0",
		"DATABASE_URL=" + c.databaseURL, "TOKEN_SECRET=" + c.tokenSecret, "SMS_TEMPLATE=" + auth.CodePlaceholder,
		"KANNEL_URL=" + c.smsGateway.URL, "KANNEL_USERNAME=unused", "KANNEL_PASSWORD=unused", "KANNEL_SENDER_ID=unused",
	}
	logPipe, err := command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &Process{command: command}
	if err := process.readAddresses(bufio.NewReader(logPipe)); err != nil {
		return nil, errors.Join(err, command.Wait())
	}
	return process, nil
}

// Close releases what NewCluster opened.
func (c *Cluster) Close() error {
	c.smsGateway.Close()
	return c.Store.Close()
}

// PID returns the operating system's id of the process.
func (p *Process) PID() int {
	return p.command.Process.Pid
}

// Stop sends signal and waits for the exit. It fails unless the exit status is 0.
func (p *Process) Stop(signal os.Signal) error {
	return errors.Join(p.command.Process.Signal(signal), p.command.Wait())
}

// readAddresses waits for the "listening" entry of log, and copies every other line to stderr.
func (p *Process) readAddresses(log *bufio.Reader) error {
	for {
		line, err := log.ReadBytes('\n')
		if err != nil {
			return fmt.Errorf("server exited before it listened: %w", err)
		}
		var entry struct {
			API     netip.AddrPort `json:"api"`
			Metrics netip.AddrPort `json:"metrics"`
		}
		if json.Unmarshal(line, &entry) == nil && entry.API.IsValid() {
			p.URL = fmt.Sprintf("http://127.0.0.1:%d", entry.API.Port())
			p.MetricsURL = fmt.Sprintf("http://%s/metrics", entry.Metrics)
			go func() { _, _ = io.Copy(os.Stderr, log) }()
			return nil
		}
		fmt.Fprintf(os.Stderr, "%s", line)
	}
}
