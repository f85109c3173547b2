package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/app"
)

const day = 24 * time.Hour

func listDevices(client *testserver.Client) []api.Device {
	return testserver.DecodeBody[api.DeviceList](client.Get("/devices").RequireStatus(http.StatusOK)).Devices
}

func requireSignedOut(client *testserver.Client) {
	client.Get("/devices").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func parseClaims(t *testing.T, token string) jwt.MapClaims {
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	return claims
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	server := testserver.Start(t)
	otherServer := testserver.StartOnDatabase(t, server.DatabaseURL, func(dependencies *app.Dependencies) { dependencies.Auth.TokenSecret = "other" })
	client := server.NewClient()

	client.API.Token = otherServer.SignIn(testserver.OwnerPhone).API.Token

	requireSignedOut(client)
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, parseClaims(t, client.API.Token)).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	client.API.Token = unsignedToken

	requireSignedOut(client)
}

func TestTokenExpiresAfter180Days(t *testing.T) {
	server := testserver.Start(t)
	server.AdvanceClock(-180 * day)

	requireSignedOut(server.SignIn(testserver.OwnerPhone))
}

func TestRefreshedTokenLastsAnother180Days(t *testing.T) {
	server := testserver.Start(t)
	server.AdvanceClock(-179 * day)
	client := server.SignIn(testserver.OwnerPhone)
	server.AdvanceClock(179 * day)

	response := client.SendJSON(http.MethodPost, "/auth/refresh", nil).RequireStatus(http.StatusOK)

	expiresAt, err := parseClaims(t, testserver.DecodeBody[api.RefreshResponse](response).Token).GetExpirationTime()
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(180*day), expiresAt.Time, time.Hour)
}

func TestDeviceListMarksTheCaller(t *testing.T) {
	server := testserver.Start(t)
	server.SignIn(testserver.OwnerPhone)

	devices := listDevices(server.SignIn(testserver.OwnerPhone))

	require.Len(t, devices, 2)
	assert.Equal(t, []bool{false, true}, []bool{devices[0].IsCurrent, devices[1].IsCurrent})
}

func TestRequestUpdatesTheLastSeenTime(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	server.AdvanceClock(day)

	device := listDevices(client)[0]
	assert.Greater(t, device.LastSeenAt, device.CreatedAt)
}

func TestSignOutRevokesOnlyTheCaller(t *testing.T) {
	server := testserver.Start(t)
	caller, otherDevice := server.SignIn(testserver.OwnerPhone), server.SignIn(testserver.OwnerPhone)

	caller.SendJSON(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	requireSignedOut(caller)
	assert.Len(t, listDevices(otherDevice), 1)
}

func TestLostDeviceIsRevokedFromAnotherOne(t *testing.T) {
	server := testserver.Start(t)
	lostDevice := server.SignIn(testserver.OwnerPhone)

	server.SignIn(testserver.OwnerPhone).Delete("/devices/" + listDevices(lostDevice)[0].ID).RequireStatus(http.StatusNoContent)

	requireSignedOut(lostDevice)
}

func TestOwnerCannotRevokeTheDeviceOfAnotherOwner(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	server.SignIn(testserver.OtherOwnerPhone).Delete("/devices/" + listDevices(client)[0].ID)

	assert.Len(t, listDevices(client), 1)
}
