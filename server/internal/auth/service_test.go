package auth_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"halbahi/server/dev/memorystore"
	"halbahi/server/dev/standin"
	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/app"
)

// regularPhone is not a test login, so it gets a random code and the production limits.
const regularPhone = "+919876543210"

func countParallelVerificationStatuses(t *testing.T, client *testserver.Client, code string) map[int]int {
	statuses := make([]int, 50)
	var group errgroup.Group
	for index := range statuses {
		group.Go(func() error {
			response, err := client.API.SendJSON(http.MethodPost, "/auth/otp/verify", api.OtpVerification{Phone: testserver.OwnerPhone, Code: code})
			statuses[index] = response.Status
			return err
		})
	}
	require.NoError(t, group.Wait())
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func TestFiftyParallelIncorrectCodesGetFiveAttempts(t *testing.T) {
	client := testserver.Start(t).NewClient()
	client.RequestCode(testserver.OwnerPhone)

	counts := countParallelVerificationStatuses(t, client, "000000")

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 45}, counts)
}

func TestFiftyParallelCorrectCodesSignInOnce(t *testing.T) {
	client := testserver.Start(t).NewClient()
	client.RequestCode(testserver.OwnerPhone)

	counts := countParallelVerificationStatuses(t, client, standin.TestLoginCode)

	assert.Equal(t, 1, counts[http.StatusOK])
}

func TestEverySpellingOfANumberOpensTheSameAccount(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(regularPhone)

	for _, spelling := range []string{"98765 43210", "098765-43210", "+91 98765 43210"} {
		client.RequestCode(spelling).RequireStatus(http.StatusNoContent)
		response := client.VerifyCode(spelling, server.ReadCode(regularPhone)).RequireStatus(http.StatusOK)
		assert.Equal(t, client.OwnerID, testserver.DecodeBody[api.SignInResponse](response).OwnerID)
	}
}

func TestInvalidNumberIsRefused(t *testing.T) {
	testserver.Start(t).NewClient().RequestCode("+9112").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidPhone)
}

func TestNumberOutsideTheAllowedCountriesIsRefused(t *testing.T) {
	testserver.Start(t).NewClient().RequestCode("+34612345678").RequireError(http.StatusBadRequest, api.ErrorCodeCountryNotAllowed)
}

func TestLimitPerNumberHoldsAcrossInstances(t *testing.T) {
	first := testserver.Start(t)
	second := testserver.StartOnDatabase(t, first.DatabaseURL)
	for range 5 {
		first.NewClient().RequestCode(regularPhone).RequireStatus(http.StatusNoContent)
	}

	response := second.NewClient().RequestCode(regularPhone)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
	assert.Empty(t, second.Outbox.ListMessages(regularPhone))
}

func TestOneAddressGets300CodesPerHour(t *testing.T) {
	withoutExemptions := func(dependencies *app.Dependencies) { dependencies.Store = memorystore.New() }
	client := testserver.Start(t, withoutExemptions).NewClient()
	for range 299 {
		client.RequestCode(regularPhone)
	}

	client.RequestCode(testserver.OwnerPhone).RequireStatus(http.StatusNoContent)
	client.RequestCode(testserver.OtherOwnerPhone).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

type failingGateway struct{}

func (failingGateway) SendSMS(context.Context, string, string) error {
	return assert.AnError
}

func TestGatewayFailureIsReportedAsAFailedDelivery(t *testing.T) {
	server := testserver.Start(t, func(dependencies *app.Dependencies) { dependencies.SMS = failingGateway{} })

	server.NewClient().RequestCode(regularPhone).RequireError(http.StatusServiceUnavailable, api.ErrorCodeDeliveryFailed)
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	server := testserver.Start(t)

	server.NewClient().RequestCode(regularPhone)

	assert.Regexp(t, `^\$2a\$`, server.QueryColumn("SELECT code_hash FROM otp_challenges")[0])
}
