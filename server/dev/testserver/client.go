package testserver

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/apiclient"
	"halbahi/server/dev/standin"
	"halbahi/server/internal/api"
)

// OwnerPhone and OtherOwnerPhone are test logins, which no rate limit applies to.
var (
	OwnerPhone      = standin.FormatTestPhone(1)
	OtherOwnerPhone = standin.FormatTestPhone(2)
)

// JPEGHeader is enough of a JPEG file for content type detection.
const JPEGHeader = "\xff\xd8\xff\xe0"

// Client is a device that fails its test on a transport error, or on a response that openapi.yaml does not allow.
type Client struct {
	// API returns errors, for use in other goroutines and where a failure is expected.
	API     *apiclient.Client
	OwnerID string
	t       testing.TB
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client {
	return &Client{API: apiclient.New(s.URL, ""), t: s.t}
}

// SignIn returns a new device of the owner of phone.
func (s *Server) SignIn(phone string) *Client {
	client := s.NewClient()
	client.RequestCode(phone).RequireStatus(http.StatusNoContent)
	response := DecodeBody[api.SignInResponse](client.VerifyCode(phone, s.ReadCode(phone)).RequireStatus(http.StatusOK))
	client.API.Token, client.OwnerID = response.Token, response.OwnerID
	return client
}

// SubscribeToBackups verifies email as the backup address of client.
func (s *Server) SubscribeToBackups(client *Client, email string, language api.Language) {
	client.SendJSON(http.MethodPost, "/backup/email/request", api.BackupEmailRequest{Email: email, Language: language}).RequireStatus(http.StatusNoContent)
	client.SendJSON(http.MethodPost, "/backup/email/verify", api.BackupEmailVerification{Code: s.ReadCode(email), Language: language}).RequireStatus(http.StatusOK)
}

func (c *Client) Send(method, path, contentType string, body io.Reader) Response {
	response, err := c.API.Send(method, path, contentType, body)
	require.NoError(c.t, err)
	return newResponse(c.t, response)
}

func (c *Client) SendJSON(method, path string, body any) Response {
	response, err := c.API.SendJSON(method, path, body)
	require.NoError(c.t, err)
	return newResponse(c.t, response)
}

func (c *Client) Get(path string) Response {
	return c.SendJSON(http.MethodGet, path, nil)
}

func (c *Client) Delete(path string) Response {
	return c.SendJSON(http.MethodDelete, path, nil)
}

func (c *Client) RequestCode(phone string) Response {
	return c.SendJSON(http.MethodPost, "/auth/otp/request", api.OtpRequest{Phone: phone})
}

func (c *Client) VerifyCode(phone, code string) Response {
	return c.SendJSON(http.MethodPost, "/auth/otp/verify", api.OtpVerification{Phone: phone, Code: code})
}

func (c *Client) PushRecords(records ...api.PushRecord) []api.PushResult {
	response := c.SendJSON(http.MethodPost, "/sync/push", api.PushRequest{Records: records})
	return DecodeBody[api.PushResponse](response.RequireStatus(http.StatusOK)).Results
}

func (c *Client) PushRecord(record api.PushRecord) api.PushResult {
	return c.PushRecords(record)[0]
}

func (c *Client) PullPage(cursor string) api.PullResponse {
	return DecodeBody[api.PullResponse](c.Get("/sync/pull?since=" + cursor).RequireStatus(http.StatusOK))
}

func (c *Client) PullAllRecords() []api.ServerRecord {
	records, err := c.API.PullAllRecords()
	require.NoError(c.t, err)
	return records
}

func (c *Client) UploadPhoto(photoID, content string) Response {
	return c.SendImage(http.MethodPut, "/photos/"+photoID, []byte(content), nil)
}

// SendImage sends a multipart form with content as its file "image".
func (c *Client) SendImage(method, path string, content []byte, textFields map[string]string) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range textFields {
		require.NoError(c.t, form.WriteField(name, value))
	}
	file, err := form.CreateFormFile("image", "photo.jpg")
	require.NoError(c.t, err)
	_, err = file.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.Send(method, path, form.FormDataContentType(), &body)
}

// OpenSocket returns a WebSocket whose reads fail after WaitTimeout.
func (c *Client) OpenSocket() *websocket.Conn {
	socket, err := c.API.OpenSocket()
	require.NoError(c.t, err)
	c.t.Cleanup(func() { socket.Close() })
	require.NoError(c.t, socket.SetReadDeadline(time.Now().Add(WaitTimeout)))
	return socket
}
