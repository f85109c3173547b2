package routes_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/standin"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/app"
	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/builtin"
)

// testserver validates every response against openapi.yaml.
var (
	voiceBody   = json.RawMessage(`{"text": "सुरेश का थ्रेशर ढाई घंटे नौ सौ रुपये", "language": "hi"}`)
	advisorBody = json.RawMessage(`{"language": "en", "topic": "break_even", "dieselPricePaise": 10000, "dailyWagePaise": null,
		"tractors": [{"id": "0b8f1c1e-6f0a-4c56-9a53-3d2f6a7b8c9d", "name": "Swaraj", "hp": 45, "litresPerHour": null}],
		"implements": [{"kind": "custom", "size": null}, {"kind": "rotavator", "size": "6 ft", "defaultUnit": "acre"}]}`)
	auditBody = json.RawMessage(`{"language": "en", "scoreParts": [{"name": "recentDues", "weight": 20, "ratio": 0.5}],
		"revenuePaise": 900000, "costsPaise": 0, "dieselCostPaise": 0, "writeOffsPaise": 0, "outstandingPaise": 500000,
		"outstandingOver60DaysPaise": 300000, "hasUpiId": true, "fuelIntervalCount": 0, "overdueTaskCount": 0}`)
	jsonBodies = map[string]json.RawMessage{"/ai/voice-parse": voiceBody, "/ai/advisor": advisorBody, "/ai/audit": auditBody}
)

func signIn(t *testing.T, options ...testserver.Option) *testserver.Client {
	t.Helper()
	return testserver.Start(t, options...).SignIn(testserver.OwnerPhone)
}

func readFuelBill(t *testing.T) []byte {
	t.Helper()
	content, err := os.ReadFile("testdata/fuel-bill.png")
	require.NoError(t, err)
	return content
}

func postScan(t *testing.T, client *testserver.Client, documentType string, content []byte) testserver.Response {
	t.Helper()
	return client.SendImage(http.MethodPost, "/ai/scan", content, map[string]string{"documentType": documentType})
}

func TestVoiceParseReturnsOnlyTheStatedFields(t *testing.T) {
	response := signIn(t).SendJSON(http.MethodPost, "/ai/voice-parse", voiceBody)
	assert.JSONEq(t, `{"farmerName": "सुरेश", "implementKind": "thresher", "unit": "hour", "durationMinutes": 150, "ratePaise": 90000}`, string(response.Body))
}

func TestScanReadsAFuelBill(t *testing.T) {
	response := postScan(t, signIn(t), "fuel_bill", readFuelBill(t))
	const fields = `"litres": "40.5", "pricePerLitrePaise": 9250, "totalPaise": 374625, "date": "2026-11-12"`
	assert.JSONEq(t, `{`+fields+`, "fuelBill": {`+fields+`}, "lowConfidenceFields": []}`, string(response.Body))
}

func TestTheAdvisorAnswersEveryTopicWithDeclaredMessages(t *testing.T) {
	client := signIn(t)
	for _, topic := range []api.AdvisorTopic{"implement_fit", "diesel_use", "break_even", "high_diesel_use"} {
		body := json.RawMessage(bytes.Replace(advisorBody, []byte("break_even"), []byte(topic), 1))
		answer := testserver.DecodeBody[api.AdvisorAnswer](client.SendJSON(http.MethodPost, "/ai/advisor", body).RequireStatus(http.StatusOK))
		assert.Equal(t, &topic, answer.Topic)
	}
}

func TestTheAuditStartsWithTheLargestStake(t *testing.T) {
	report := testserver.DecodeBody[api.AuditReport](signIn(t).SendJSON(http.MethodPost, "/ai/audit", auditBody).RequireStatus(http.StatusOK))
	assert.Equal(t, api.AuditTip{Key: "collectOldDues", StakePaise: 300_000, Screen: "collection_list", ScoreGain: new(50)}, report.Tips[0])
}

func TestEveryRouteRequiresSignIn(t *testing.T) {
	client := testserver.Start(t).NewClient()
	for path, body := range jsonBodies {
		client.SendJSON(http.MethodPost, path, body).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
	postScan(t, client, "fuel_bill", readFuelBill(t)).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAnInvalidScanIsRefusedWithItsReason(t *testing.T) {
	client := signIn(t)
	postScan(t, client, "passport", readFuelBill(t)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	postScan(t, client, "fuel_bill", []byte("text")).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	postScan(t, client, "fuel_bill", make([]byte, assistant.MaxImageBytes+1)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestWithoutTesseractOnlyScanningFails(t *testing.T) {
	client := signIn(t, func(dependencies *app.Dependencies) {
		dependencies.Assistant = builtin.New(builtin.Settings{TesseractPath: filepath.Join(t.TempDir(), "tesseract")}).GetServices()
	})
	failure := postScan(t, client, "fuel_bill", readFuelBill(t)).RequireError(http.StatusNotFound, api.ErrorCodeFeatureUnavailable)
	assert.Contains(t, failure.Message, "tesseract")
	client.SendJSON(http.MethodPost, "/ai/voice-parse", voiceBody).RequireStatus(http.StatusOK)
}

func TestOneOwnersRateLimitDoesNotAffectAnother(t *testing.T) {
	const auditsPerHour = 60
	server := testserver.Start(t)
	limited, other := server.SignIn("+919876543210"), server.SignIn("+919876543211")
	for range auditsPerHour {
		limited.SendJSON(http.MethodPost, "/ai/audit", auditBody).RequireStatus(http.StatusOK)
	}
	limited.SendJSON(http.MethodPost, "/ai/audit", auditBody).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	other.SendJSON(http.MethodPost, "/ai/audit", auditBody).RequireStatus(http.StatusOK)
}

func TestTheFixedStandInFollowsTheContract(t *testing.T) {
	client := signIn(t, func(dependencies *app.Dependencies) { dependencies.Assistant = standin.NewFixedAssistant() })
	for path, body := range jsonBodies {
		client.SendJSON(http.MethodPost, path, body).RequireStatus(http.StatusOK)
	}
	for _, documentType := range []string{"fuel_bill", "job_slip"} {
		postScan(t, client, documentType, readFuelBill(t)).RequireStatus(http.StatusOK)
	}
}
