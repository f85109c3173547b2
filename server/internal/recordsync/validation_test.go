package recordsync_test

import (
	"encoding/json"
	"maps"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/badinput"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
)

func requireRejected(t *testing.T, expectedField string, result api.PushResult) {
	t.Helper()
	require.Equal(t, api.PushStatusRejected, result.Status, "field %s", expectedField)
	require.Equal(t, &expectedField, result.Error.Field)
}

func buildRecord(t *testing.T, entityType string, payload any) api.PushRecord {
	encodedPayload, err := json.Marshal(payload)
	require.NoError(t, err)
	return apiclient.NewRecord(api.EntityType(entityType), string(encodedPayload))
}

func buildSession(t *testing.T, overrides map[string]any) api.PushRecord {
	payload := badinput.BuildValidValue(api.GetPayloadSchema("workSession")).(map[string]any)
	maps.Copy(payload, overrides)
	return buildRecord(t, "workSession", payload)
}

func listPayloadSchemas() map[string]*openapi3.Schema {
	schemas := map[string]*openapi3.Schema{}
	for _, entityType := range api.GetSpec().Components.Schemas["EntityType"].Value.Enum {
		schemas[entityType.(string)] = api.GetPayloadSchema(entityType.(string))
	}
	return schemas
}

// pushPayloadCases pushes each case whose payload is still an object, and calls check with its result.
func pushPayloadCases(t *testing.T, mutate badinput.Mutator, check func(badinput.Case, api.PushResult)) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	for entityType, schema := range listPayloadSchemas() {
		var cases []badinput.Case
		var records []api.PushRecord
		for _, testCase := range badinput.ListCases(schema, mutate) {
			if payload, isObject := testCase.Document.(map[string]any); isObject {
				cases, records = append(cases, testCase), append(records, buildRecord(t, entityType, payload))
			}
		}
		for index, result := range client.PushRecords(records...) {
			check(cases[index], result)
		}
	}
}

func TestValidPayloadOfEveryEntityIsAccepted(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	for entityType, schema := range listPayloadSchemas() {
		requireAccepted(t, 1, client.PushRecord(buildRecord(t, entityType, badinput.BuildValidValue(schema))))
	}
}

func TestEveryPayloadViolationIsRejectedNamingItsField(t *testing.T) {
	pushPayloadCases(t, badinput.ListViolations, func(testCase badinput.Case, result api.PushResult) {
		require.Equal(t, api.PushStatusRejected, result.Status, "%s: %s", testCase.Field(), testCase.Defect)
		assert.Contains(t, *result.Error.Field, "payload."+testCase.Field(), testCase.Defect)
	})
}

func TestExtremePayloadValueNeverFailsItsBatch(t *testing.T) {
	pushPayloadCases(t, badinput.ListExtremeValues, func(_ badinput.Case, result api.PushResult) {
		assert.Contains(t, []api.PushStatus{api.PushStatusAccepted, api.PushStatusRejected}, result.Status)
	})
}

func TestSessionNeedsTheMeasureOfItsUnit(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	requireAccepted(t, 1, client.PushRecord(buildSession(t, map[string]any{"unit": "hour", "quantity": nil})))
	requireRejected(t, "payload.durationMinutes", client.PushRecord(buildSession(t, map[string]any{"unit": "hour", "durationMinutes": nil})))
	requireRejected(t, "payload.quantity", client.PushRecord(buildSession(t, map[string]any{"unit": "acre", "quantity": nil})))
}

func TestQuantityMustBeAboveZeroAndAtMost10000(t *testing.T) {
	schema := api.GetSpec().Components.Schemas["Quantity"].Value

	for _, quantity := range []string{"0.001", "0.01", "0.5", "1", "02.50", "9999.999", "10000", "10000.000"} {
		assert.NoError(t, schema.VisitJSON(quantity))
	}
	for _, quantity := range []string{"", "0", "0.000", "-1", ".5", "1.", "1.2345", "10000.001", "10001"} {
		assert.Error(t, schema.VisitJSON(quantity), quantity)
	}
}

func TestRecordThatCannotBeStoredFaithfullyIsRejected(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	upperCaseID, fiveDigitYear := newFarmer("Ramesh"), newFarmer("Ramesh")
	upperCaseID.ID = "0B8F1C1E-6F0A-4C56-9A53-3D2F6A7B8C9D"
	fiveDigitYear.UpdatedAt = "9999-12-31T23:59:59-05:00"

	for expectedField, record := range map[string]api.PushRecord{
		"id":             upperCaseID,
		"updatedAt":      fiveDigitYear,
		"entityType":     apiclient.NewRecord("unknown", `{}`),
		"payload":        buildSession(t, map[string]any{"padding": strings.Repeat("a", 64<<10)}),
		"payload.date":   buildSession(t, map[string]any{"date": "2026-02-30"}),
		"payload.note":   buildSession(t, map[string]any{"note": "a\x00"}),
		"payload.nested": buildSession(t, map[string]any{"nested": json.RawMessage("[[[[[[[[[1]]]]]]]]]")}),
	} {
		requireRejected(t, expectedField, client.PushRecord(record))
	}
}

func TestUnknownPayloadFieldIsKept(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	session := buildSession(t, map[string]any{"fieldOfANewerFormat": 7})

	client.PushRecord(session)

	assert.JSONEq(t, string(session.Payload), string(client.PullAllRecords()[0].Payload))
}

func TestHalfOfAnEmojiIsStoredAsAReplacementCharacter(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	client.PushRecord(apiclient.NewRecord(api.EntityTypeFarmer, `{"name":"Ram\ud83d","archived":false}`))

	requireOnlyFarmer(t, "Ram\ufffd", client)
}
