package account_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/dev/standin"
	"halbahi/server/dev/testserver"
)

func submitForm(server *testserver.Server, fields url.Values) testserver.Response {
	return server.NewClient().Send(http.MethodPost, "/account/deletion", "application/x-www-form-urlencoded", strings.NewReader(fields.Encode()))
}

func submitBothSteps(server *testserver.Server, code string) string {
	submitForm(server, url.Values{"phone": {testserver.OwnerPhone}}).RequireStatus(http.StatusOK)
	return string(submitForm(server, url.Values{"phone": {testserver.OwnerPhone}, "code": {code}}).Body)
}

func TestPageDeletesTheAccountWithTheCorrectCode(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	assert.Contains(t, submitBothSteps(server, standin.TestLoginCode), "Your account has been deleted.")

	client.Get("/sync/pull").RequireStatus(http.StatusUnauthorized)
}

func TestPageKeepsTheAccountWithAnIncorrectCode(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(testserver.OwnerPhone)

	assert.Contains(t, submitBothSteps(server, "000000"), "That code is wrong.")

	client.Get("/sync/pull").RequireStatus(http.StatusOK)
}

func TestPageReportsANumberWithoutAnAccount(t *testing.T) {
	assert.Contains(t, submitBothSteps(testserver.Start(t), standin.TestLoginCode), "This number has no Halbahi account.")
}

func TestPageEscapesAnInvalidNumber(t *testing.T) {
	response := submitForm(testserver.Start(t), url.Values{"phone": {`"><b>`}}).RequireStatus(http.StatusBadRequest)

	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;"`)
}

func TestPageUsesTheBrowserLanguageUnlessOneIsSelected(t *testing.T) {
	client := testserver.Start(t).NewClient()
	client.API.Header.Set("Accept-Language", "fr, mr-IN;q=0.9, en;q=0.8")

	assert.Contains(t, string(client.Get("/account/deletion").Body), "तुमचे Halbahi खाते हटवा")
	assert.Contains(t, string(client.Get("/account/deletion?language=es").Body), "Elimina tu cuenta de Halbahi")
}
