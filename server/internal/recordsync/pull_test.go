package recordsync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
)

func TestPullReturnsTheTimestampsAsTheAppWroteThem(t *testing.T) {
	_, otherDevice, farmer := startWithFarmer(t)

	record := otherDevice.PullPage("").Records[0]

	assert.Equal(t, []string{farmer.CreatedAt, farmer.UpdatedAt}, []string{record.CreatedAt, record.UpdatedAt})
}

func TestPullIncludesDeletions(t *testing.T) {
	writer, otherDevice, farmer := startWithFarmer(t)
	cursor := otherDevice.PullPage("").NextCursor
	farmer.Deleted, farmer.BaseVersion = true, 1

	writer.PushRecord(farmer)

	assert.True(t, otherDevice.PullPage(cursor).Records[0].Deleted)
}

func TestEmptyPageKeepsTheCursor(t *testing.T) {
	client, _, _ := startWithFarmer(t)
	cursor := client.PullPage("").NextCursor

	assert.Equal(t, api.PullResponse{Records: []api.ServerRecord{}, NextCursor: cursor}, client.PullPage(cursor))
}

func TestPullPagesBy500Records(t *testing.T) {
	client, _, _ := startWithFarmer(t)
	client.PushRecords(apiclient.NewSessions(500)...)

	firstPage := client.PullPage("")
	lastPage := client.PullPage(firstPage.NextCursor)

	assert.Equal(t, []int{500, 1}, []int{len(firstPage.Records), len(lastPage.Records)})
	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, lastPage.HasMore})
}

func TestPullIsCompressed(t *testing.T) {
	client, _, _ := startWithFarmer(t)
	client.PushRecords(apiclient.NewSessions(5)...)
	client.API.Header.Set("Accept-Encoding", "gzip")

	response, err := client.API.SendJSON(http.MethodGet, "/sync/pull", nil)

	require.NoError(t, err)
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestPullThatFitsOnePacketIsNotCompressed(t *testing.T) {
	client, _, _ := startWithFarmer(t)
	client.API.Header.Set("Accept-Encoding", "gzip")

	response, err := client.API.SendJSON(http.MethodGet, "/sync/pull", nil)

	require.NoError(t, err)
	assert.Empty(t, response.Header.Get("Content-Encoding"))
}

func TestMalformedCursorIsRefused(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	client.Get("/sync/pull?since=yesterday").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestPullMissesNothingAfterTheServerClockMovesBack(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)
	client.PushRecord(newFarmer("Ramesh"))
	cursor := client.PullPage("").NextCursor

	server.AdvanceClock(-time.Hour)
	client.PushRecord(newFarmer("Suresh"))

	assert.Len(t, client.PullPage(cursor).Records, 1)
}

func TestPullDuringConcurrentPushesMissesNothing(t *testing.T) {
	const writerCount, pushCount, recordsPerPush = 4, 25, 3
	server := testserver.Start(t)
	reader := testserver.StartOnDatabase(t, server.DatabaseURL).SignIn(testserver.OwnerPhone)
	writers, writersCtx := errgroup.WithContext(t.Context())
	for range writerCount {
		writer := server.SignIn(testserver.OwnerPhone)
		writers.Go(func() (err error) {
			for pushIndex := 0; pushIndex < pushCount && err == nil; pushIndex++ {
				_, err = writer.API.PushRecords(apiclient.NewSessions(recordsPerPush)...)
			}
			return err
		})
	}
	writersResult := make(chan error, 1)
	go func() { writersResult <- writers.Wait() }()

	var pulledIDs []string
	var page api.PullResponse
	for hasFinished := false; !hasFinished; {
		hasFinished = writersCtx.Err() != nil
		page = reader.PullPage(page.NextCursor)
		pulledIDs = append(pulledIDs, apiclient.ListRecordIDs(page.Records)...)
	}

	require.NoError(t, <-writersResult)
	assert.Len(t, pulledIDs, writerCount*pushCount*recordsPerPush)
	assert.Equal(t, apiclient.ListRecordIDs(reader.PullAllRecords()), pulledIDs)
}
