package app_test

import (
	"context"
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/standin"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/app"
)

func getCapabilities(server *testserver.Server) api.Capabilities {
	return testserver.DecodeBody[api.Capabilities](server.NewClient().Get("/capabilities"))
}

func TestCapabilitiesListOnlyTheConfiguredFeatures(t *testing.T) {
	withoutMail := testserver.Start(t, func(dependencies *app.Dependencies) { dependencies.Mailer = nil })
	withoutStorage := testserver.Start(t, func(dependencies *app.Dependencies) { dependencies.Objects = nil })

	assert.Equal(t, api.Capabilities{Photos: true}, getCapabilities(withoutMail))
	assert.Equal(t, api.Capabilities{BackupEmail: true}, getCapabilities(withoutStorage))
}

func TestOnlyThePublicOperationsWorkWithoutAToken(t *testing.T) {
	client := testserver.Start(t).NewClient()

	var publicOperationIDs []string
	for _, route := range api.ListRoutes() {
		if client.SendJSON(route.Method, buildPath(route), nil).Status != http.StatusUnauthorized {
			publicOperationIDs = append(publicOperationIDs, route.Operation.OperationID)
		}
	}

	expected := []string{"getHealth", "getReadiness", "getCapabilities", "requestOtp", "verifyOtp", "getDeletionPage", "submitDeletionForm"}
	assert.ElementsMatch(t, expected, publicOperationIDs)
}

func TestUnknownRouteAndMethodGetTheErrorShape(t *testing.T) {
	client := testserver.Start(t).NewClient()

	client.Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	client.Delete("/healthz").RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}

func TestLogHoldsNoPhoneCodeTokenOrLedgerText(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	client.PushRecord(apiclient.NewRecord(api.EntityTypeFarmer, `{"name":"Ramesh","archived":false}`))
	client.SendJSON(http.MethodPost, "/sync/push", map[string]string{"records": "Ramesh"})

	logWithoutDurations := regexp.MustCompile(`duration=\S+`).ReplaceAllString(server.ReadLog(), "")
	require.Contains(t, logWithoutDurations, "route=/sync/push status=400")
	for _, secret := range []string{testserver.OwnerPhone, standin.TestLoginCode, client.API.Token, "Ramesh"} {
		assert.NotContains(t, logWithoutDurations, secret)
	}
}

func TestMetricsAreServedOnTheirOwnPortByRoutePattern(t *testing.T) {
	server, listener := testserver.Start(t), testserver.Listen(t)
	testserver.RunInBackground(t, func(ctx context.Context) error { return server.App.ServeMetrics(ctx, listener) })
	server.NewClient().Get("/photos/" + uuid.NewString())

	response, err := apiclient.New("http://"+listener.Addr().String(), "").SendJSON(http.MethodGet, "/metrics", nil)

	require.NoError(t, err)
	assert.Contains(t, string(response.Body), `halbahi_http_request_duration_seconds_count{method="GET",route="/photos/:photoId",status="401"} 1`)
	server.NewClient().Get("/metrics").RequireStatus(http.StatusNotFound)
}
