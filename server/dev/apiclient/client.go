// Package apiclient calls the API for tests and load runs.
package apiclient

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/fasthttp/websocket"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

const requestTimeout = 30 * time.Second

// Client is one device. Header is sent with every request.
type Client struct {
	BaseURL string
	Token   string
	Header  http.Header
	HTTP    *http.Client
}

// Response is a complete HTTP response.
type Response struct {
	Request *http.Request
	Status  int
	Header  http.Header
	Body    []byte
}

// New returns a Client with its own connections. token may be empty.
func New(baseURL, token string) *Client {
	httpClient := &http.Client{Timeout: requestTimeout, Transport: &http.Transport{}}
	return &Client{BaseURL: baseURL, Token: token, Header: http.Header{}, HTTP: httpClient}
}

// Send makes one request. A response with any status is a success.
func (c *Client) Send(method, path, contentType string, body io.Reader) (Response, error) {
	request, err := http.NewRequest(method, c.BaseURL+path, body)
	if err != nil {
		return Response{}, err
	}
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Request: request, Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

// SendJSON is Send with body encoded as JSON. A nil body sends none.
func (c *Client) SendJSON(method, path string, body any) (Response, error) {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return Response{}, err
	}
	return c.Send(method, path, "application/json", bytes.NewReader(encodedBody))
}

// PushRecords fails on any status but 200.
func (c *Client) PushRecords(records ...api.PushRecord) ([]api.PushResult, error) {
	response, err := fetchJSON[api.PushResponse](c, http.MethodPost, "/sync/push", api.PushRequest{Records: records})
	return response.Results, err
}

// PullPage fails on any status but 200.
func (c *Client) PullPage(cursor string) (api.PullResponse, error) {
	return fetchJSON[api.PullResponse](c, http.MethodGet, "/sync/pull?since="+url.QueryEscape(cursor), nil)
}

// PullAllRecords reads every page, as a new phone does.
func (c *Client) PullAllRecords() (records []api.ServerRecord, err error) {
	for page := (api.PullResponse{HasMore: true}); page.HasMore && err == nil; {
		page, err = c.PullPage(page.NextCursor)
		records = append(records, page.Records...)
	}
	return records, err
}

// OpenSocket connects to the change notifications, with the token as a subprotocol.
func (c *Client) OpenSocket() (*websocket.Conn, error) {
	dialer := websocket.Dialer{HandshakeTimeout: requestTimeout, Subprotocols: []string{httpapi.BearerSubprotocol, c.Token}}
	socket, response, err := dialer.Dial(strings.Replace(c.BaseURL, "http", "ws", 1)+"/sync/changes", nil)
	if err != nil {
		return nil, err
	}
	return socket, response.Body.Close()
}

func fetchJSON[Result any](client *Client, method, path string, body any) (result Result, err error) {
	response, err := client.SendJSON(method, path, body)
	if err != nil {
		return result, err
	}
	if response.Status != http.StatusOK {
		return result, fmt.Errorf("%s %s: status %d: %s", method, path, response.Status, response.Body)
	}
	err = json.Unmarshal(response.Body, &result)
	return result, err
}
