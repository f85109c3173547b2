package recordsync_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
)

const (
	earlierTime = "2026-06-16T08:00:00.000Z"
	laterTime   = "2026-06-17T08:00:00.000Z"
)

func newFarmer(name string) api.PushRecord {
	return apiclient.NewRecord(api.EntityTypeFarmer, fmt.Sprintf(`{"name":%q,"archived":false}`, name))
}

func renameFarmer(farmer api.PushRecord, name string, baseVersion int, updatedAt string) api.PushRecord {
	farmer.Payload, farmer.BaseVersion, farmer.UpdatedAt = newFarmer(name).Payload, baseVersion, updatedAt
	return farmer
}

// startWithFarmer returns two devices of one owner, and a farmer that the first has stored as version 1.
func startWithFarmer(t *testing.T) (writer, otherDevice *testserver.Client, farmer api.PushRecord) {
	server := testserver.Start(t)
	writer, otherDevice, farmer = server.SignIn(testserver.OwnerPhone), server.SignIn(testserver.OwnerPhone), newFarmer("रमेश")
	requireAccepted(t, 1, writer.PushRecord(farmer))
	return writer, otherDevice, farmer
}

func requireAccepted(t *testing.T, expectedVersion int, result api.PushResult) {
	t.Helper()
	require.Equal(t, api.PushResult{ID: result.ID, Status: api.PushStatusAccepted, Version: &expectedVersion}, result)
}

func requireOnlyFarmer(t *testing.T, expectedName string, client *testserver.Client) {
	t.Helper()
	records := client.PullAllRecords()
	require.Len(t, records, 1)
	require.JSONEq(t, string(newFarmer(expectedName).Payload), string(records[0].Payload))
}

func TestEditOfTheStoredVersionIsAcceptedFromAClockYearsBehind(t *testing.T) {
	writer, otherDevice, farmer := startWithFarmer(t)

	requireAccepted(t, 2, otherDevice.PushRecord(renameFarmer(farmer, "Suresh", 1, "2001-01-01T00:00:00.000Z")))

	requireOnlyFarmer(t, "Suresh", writer)
}

func TestRepeatedPushWritesNothing(t *testing.T) {
	writer, _, farmer := startWithFarmer(t)
	cursor := writer.PullPage("").NextCursor

	requireAccepted(t, 1, writer.PushRecord(farmer))

	assert.Empty(t, writer.PullPage(cursor).Records)
}

func TestEditAfterALostResponseIsAccepted(t *testing.T) {
	writer, _, farmer := startWithFarmer(t)

	requireAccepted(t, 2, writer.PushRecord(renameFarmer(farmer, "Suresh", 0, laterTime)))

	requireOnlyFarmer(t, "Suresh", writer)
}

func TestLateRequestDoesNotUndoANewerEdit(t *testing.T) {
	writer, _, farmer := startWithFarmer(t)
	writer.PushRecord(renameFarmer(farmer, "Newer", 1, laterTime))

	requireAccepted(t, 2, writer.PushRecord(renameFarmer(farmer, "Older", 1, earlierTime)))

	requireOnlyFarmer(t, "Newer", writer)
}

func TestSameContentFromAnotherDeviceIsNotAConflict(t *testing.T) {
	_, otherDevice, farmer := startWithFarmer(t)
	farmer.UpdatedAt, farmer.Payload = laterTime, json.RawMessage(`{"village":null,"archived":false,"name":"रमेश"}`)

	requireAccepted(t, 1, otherDevice.PushRecord(farmer))
}

func TestEditsOnTwoDevicesConflictAndKeepTheStoredOne(t *testing.T) {
	writer, otherDevice, farmer := startWithFarmer(t)
	writer.PushRecord(renameFarmer(farmer, "First", 1, earlierTime))

	result := otherDevice.PushRecord(renameFarmer(farmer, "Second", 1, laterTime))

	assert.Equal(t, api.PushResult{ID: farmer.ID, Status: api.PushStatusConflict, ServerRecord: &writer.PullAllRecords()[0]}, result)
	requireOnlyFarmer(t, "First", writer)
}

func TestDeletionFromAnOutdatedVersionConflicts(t *testing.T) {
	_, otherDevice, farmer := startWithFarmer(t)
	farmer.Deleted = true

	assert.Equal(t, api.PushStatusConflict, otherDevice.PushRecord(farmer).Status)
}

func TestRepeatedIDInOneBatchIsAppliedInOrder(t *testing.T) {
	writer, _, farmer := startWithFarmer(t)

	results := writer.PushRecords(renameFarmer(farmer, "Older", 1, earlierTime), renameFarmer(farmer, "Newer", 1, laterTime))

	requireAccepted(t, 3, results[1])
	requireOnlyFarmer(t, "Newer", writer)
}

func TestRejectedRecordDoesNotBlockItsBatch(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	results := client.PushRecords(newFarmer(""), newFarmer("Suresh"))

	assert.Equal(t, api.PushStatusRejected, results[0].Status)
	requireOnlyFarmer(t, "Suresh", client)
}

func TestFullBatchHasEachResultAtTheIndexOfItsRecord(t *testing.T) {
	const invalidIndex = 317
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	records := apiclient.NewSessions(500)
	records[invalidIndex] = newFarmer("")

	results := client.PushRecords(records...)

	require.Len(t, results, len(records))
	for index, result := range results {
		require.Equal(t, records[index].ID, result.ID)
		require.Equal(t, index == invalidIndex, result.Status == api.PushStatusRejected, "index %d", index)
	}
}

func TestRecordCannotChangeItsEntityType(t *testing.T) {
	writer, _, farmer := startWithFarmer(t)
	farmer.EntityType, farmer.BaseVersion = string(api.EntityTypeDriver), 1

	requireRejected(t, "entityType", writer.PushRecord(farmer))
}

func TestOwnerCannotReadTheRecordsOfAnotherOwner(t *testing.T) {
	server := testserver.Start(t)

	server.SignIn(testserver.OwnerPhone).PushRecord(newFarmer("Ramesh"))

	assert.Empty(t, server.SignIn(testserver.OtherOwnerPhone).PullAllRecords())
}

func TestOwnerCannotChangeTheRecordOfAnotherOwnerWithTheSameID(t *testing.T) {
	server := testserver.Start(t)
	owner, otherOwner, farmer := server.SignIn(testserver.OwnerPhone), server.SignIn(testserver.OtherOwnerPhone), newFarmer("Ramesh")
	owner.PushRecord(farmer)

	requireAccepted(t, 1, otherOwner.PushRecord(renameFarmer(farmer, "Suresh", 1, laterTime)))

	requireOnlyFarmer(t, "Ramesh", owner)
	requireOnlyFarmer(t, "Suresh", otherOwner)
}

func TestAppOlderThanTheAccountsDataMustUpgrade(t *testing.T) {
	newerApp, olderApp, _ := startWithFarmer(t)
	newerApp.API.Header.Set("X-Format-Version", "2")

	newerApp.PushRecord(newFarmer("Suresh"))

	olderApp.Get("/sync/pull").RequireError(http.StatusUpgradeRequired, api.ErrorCodeUpgradeRequired)
	olderApp.SendJSON(http.MethodPost, "/sync/push", api.PushRequest{Records: apiclient.NewSessions(1)}).
		RequireError(http.StatusUpgradeRequired, api.ErrorCodeUpgradeRequired)
}
