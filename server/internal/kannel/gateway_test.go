package kannel_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/kannel"
)

const phone = "+919876543210"

func startSMSBox(t *testing.T, status int) (*kannel.Gateway, chan url.Values) {
	queries := make(chan url.Values, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		queries <- request.URL.Query()
		writer.WriteHeader(status)
	}))
	t.Cleanup(server.Close)
	settings := kannel.Settings{URL: server.URL + "/cgi-bin/sendsms", Username: "halbahi", Password: "secret", SenderID: "HLBAHI", MetaData: "?smpp?PE_ID=1&TEMPLATE_ID=2"}
	return kannel.NewGateway(settings), queries
}

func TestRequestCarriesTheMessageAndTheDLTIDs(t *testing.T) {
	gateway, queries := startSMSBox(t, http.StatusAccepted)

	require.NoError(t, gateway.SendSMS(t.Context(), phone, "Code 123456 FA+9qCX9VSu"))

	assert.Equal(t, url.Values{
		"username":  {"halbahi"},
		"password":  {"secret"},
		"from":      {"HLBAHI"},
		"to":        {phone},
		"text":      {"Code 123456 FA+9qCX9VSu"},
		"charset":   {"UTF-8"},
		"meta-data": {"?smpp?PE_ID=1&TEMPLATE_ID=2"},
	}, <-queries)
}

func TestDevanagariTextIsSentAsUCS2(t *testing.T) {
	gateway, queries := startSMSBox(t, http.StatusAccepted)

	require.NoError(t, gateway.SendSMS(t.Context(), phone, "कोड 123456"))

	assert.Equal(t, "2", (<-queries).Get("coding"))
}

func TestAnyStatusBut202IsAnError(t *testing.T) {
	for _, status := range []int{http.StatusOK, http.StatusForbidden, http.StatusServiceUnavailable} {
		gateway, _ := startSMSBox(t, status)

		assert.ErrorContains(t, gateway.SendSMS(t.Context(), phone, "123456"), strconv.Itoa(status))
	}
}

func TestConnectionErrorQuotesNeitherThePasswordNorTheCode(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	defer server.Close()

	err := kannel.NewGateway(kannel.Settings{URL: server.URL, Password: "secret"}).SendSMS(t.Context(), phone, "123456")

	require.Error(t, err)
	assert.NotRegexp(t, "secret|123456", err.Error())
}
