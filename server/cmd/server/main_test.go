package main

import (
	"net/http"
	"os"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/serverprocess"
	"halbahi/server/dev/testserver"
)

type fixture struct {
	databaseURL string
	cluster     *serverprocess.Cluster
	process     *serverprocess.Process
	client      *apiclient.Client
}

func startBinary(t *testing.T) fixture {
	databaseURL := testserver.CreateDatabase(t)
	cluster, err := serverprocess.NewCluster(t.Context(), t.TempDir(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { cluster.Close() })
	process, err := cluster.StartProcess(t.Context())
	require.NoError(t, err)
	token, err := cluster.IssueToken(t.Context(), testserver.OwnerPhone)
	require.NoError(t, err)
	return fixture{databaseURL: databaseURL, cluster: cluster, process: process, client: apiclient.New(process.URL, token)}
}

func TestServerRefusesToStartWithoutItsSettings(t *testing.T) {
	assert.ErrorContains(t, run(t.Context(), map[string]string{}), "DATABASE_URL")
}

func TestServerHasNoDevelopmentRoutes(t *testing.T) {
	response, err := startBinary(t).client.SendJSON(http.MethodGet, "/dev/messages", nil)

	require.NoError(t, err)
	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestSIGTERMLetsAPushInProgressFinish(t *testing.T) {
	server := startBinary(t)
	exitResult := make(chan error, 1)

	err := testserver.InterruptPush(t, server.databaseURL, server.client, apiclient.NewSessions(5), func() {
		go func() { exitResult <- server.process.Stop(syscall.SIGTERM) }()
		testserver.WaitUntil(t, func() bool {
			_, err := server.client.SendJSON(http.MethodGet, "/healthz", nil)
			return err != nil
		})
	})

	assert.NoError(t, err)
	assert.NoError(t, <-exitResult)
}

func TestSIGKILLDuringAPushLosesAndDoublesNothing(t *testing.T) {
	server, sessions := startBinary(t), apiclient.NewSessions(10)
	_, err := server.client.PushRecords(sessions[:5]...)
	require.NoError(t, err)

	require.Error(t, testserver.InterruptPush(t, server.databaseURL, server.client, sessions[5:], func() {
		require.ErrorContains(t, server.process.Stop(os.Kill), "killed")
	}))

	restartedProcess, err := server.cluster.StartProcess(t.Context())
	require.NoError(t, err)
	server.client.BaseURL = restartedProcess.URL
	_, err = server.client.PushRecords(sessions[5:]...)
	require.NoError(t, err)
	records, err := server.client.PullAllRecords()
	require.NoError(t, err)
	assert.Len(t, records, len(sessions))
}
