package backup_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/app"
)

const email = "owner@example.com"

func requestCode(client *testserver.Client, address string) testserver.Response {
	return client.SendJSON(http.MethodPost, "/backup/email/request", api.BackupEmailRequest{Email: address, Language: api.LanguageHi})
}

func verifyCode(client *testserver.Client, code string) testserver.Response {
	return client.SendJSON(http.MethodPost, "/backup/email/verify", api.BackupEmailVerification{Code: code, Language: api.LanguageHi})
}

func getStatus(client *testserver.Client) api.BackupEmailStatus {
	return testserver.DecodeBody[api.BackupEmailStatus](client.Get("/backup/email").RequireStatus(http.StatusOK))
}

func TestAddressIsSubscribedOnlyAfterItsCodeIsVerified(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	requestCode(client, email)
	assert.Nil(t, getStatus(client).Email)

	verifyCode(client, server.ReadCode(email))
	assert.Equal(t, new(email), getStatus(client).Email)
}

func TestCodeOfAnotherOwnerIsRefused(t *testing.T) {
	server := testserver.Start(t)
	requestCode(server.SignIn(testserver.OwnerPhone), email)

	verifyCode(server.SignIn(testserver.OtherOwnerPhone), server.ReadCode(email)).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestAnythingButOnePlainAddressIsRefused(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	for _, address := range []string{"owner", "Owner <owner@example.com>", "a@example.com, b@example.com", email + "\r\nBcc: b@example.com"} {
		requestCode(client, address).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
	}
}

func TestCodeRequestsAreLimitedPerOwner(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)
	for range 10 {
		requestCode(client, email).RequireStatus(http.StatusNoContent)
	}

	requestCode(client, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	requestCode(server.SignIn(testserver.OtherOwnerPhone), email).RequireStatus(http.StatusNoContent)
}

func TestSubscriptionIsUnavailableWithoutMail(t *testing.T) {
	server := testserver.Start(t, func(dependencies *app.Dependencies) { dependencies.Mailer = nil })

	requestCode(server.SignIn(testserver.OwnerPhone), email).RequireError(http.StatusNotFound, api.ErrorCodeFeatureUnavailable)
}
