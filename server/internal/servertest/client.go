package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
)

var httpClient = &http.Client{Transport: &http.Transport{}}

// JSON is a request body.
type JSON = map[string]any

// Client sends HTTP requests to one server.
type Client struct {
	BaseURL string
	// Token is the bearer token, or empty for none.
	Token string
	// Header is added to every request.
	Header http.Header
}

// Response is an HTTP response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client that sends token, or no token if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{BaseURL: s.URL, Token: token, Header: http.Header{}}
}

// Send sends body as JSON, or no body if it is nil. It may be called from any goroutine.
func (c *Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	if body == nil {
		return c.SendBytes(t, method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	assert.NoError(t, err)
	return c.SendBytes(t, method, path, "application/json", encoded)
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(t testing.TB, method, path, contentType string, body []byte) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.BaseURL+path, bytes.NewReader(body))
	if !assert.NoError(t, err) {
		return Response{}
	}
	maps.Copy(request.Header, c.Header)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	if !assert.NoError(t, err) {
		return Response{}
	}
	responseBody, err := io.ReadAll(response.Body)
	assert.NoError(t, err)
	assert.NoError(t, response.Body.Close())
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(t testing.TB, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the response has expected's status and code.
func (r Response) RequireError(t testing.TB, expected *apierror.Error) api.Error {
	t.Helper()
	body := Decode[api.Error](t, r, expected.Status)
	require.Equal(t, expected.Body.Code, body.Code, "body: %s", r.Body)
	return body
}

// Decode returns the JSON body of a response that must have expectedStatus.
func Decode[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	response.RequireStatus(t, expectedStatus)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}
