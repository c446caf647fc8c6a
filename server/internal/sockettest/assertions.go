package sockettest

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
)

// Connect dials with token and closes the socket when the test ends.
func Connect(t testing.TB, serverURL, token string) *Client {
	t.Helper()
	client, err := Dial(serverURL, token)
	require.NoError(t, err)
	t.Cleanup(client.Close)
	return client
}

// RequireHandshakeError dials with token and returns the data of the refusal.
func RequireHandshakeError(t testing.TB, serverURL, token string) api.Error {
	t.Helper()
	client, err := Dial(serverURL, token)
	if err == nil {
		client.Close()
	}
	var refusal *HandshakeError
	require.ErrorAs(t, err, &refusal)
	return refusal.Data
}

// Request emits an event and decodes its acknowledgement, which must not be an error.
func Request[Acknowledgement any](t testing.TB, client *Client, name string, payload any) Acknowledgement {
	t.Helper()
	reply, err := client.Call(name, payload)
	require.NoError(t, err)
	require.Empty(t, decode[api.ErrorAcknowledgement](t, reply).Error, "%s was refused: %.500s", name, reply)
	return decode[Acknowledgement](t, reply)
}

// Apply sends an action, which must succeed, and returns its events.
func (c *Client) Apply(t testing.TB, name string, action any) []api.ServerEvent {
	t.Helper()
	return Request[api.ActionAcknowledgement](t, c, name, action).Events
}

// RequestError emits an event and returns the acknowledgement's error, which is empty on success.
func (c *Client) RequestError(t testing.TB, name string, payload any) api.ErrorAcknowledgement {
	t.Helper()
	reply, err := c.Call(name, payload)
	require.NoError(t, err)
	return decode[api.ErrorAcknowledgement](t, reply)
}

// WaitForEvent takes the oldest event with the given name and decodes its payload.
func WaitForEvent[Payload any](t testing.TB, client *Client, name string) Payload {
	t.Helper()
	event, err := client.TakeEvent(func(event api.ServerEvent) bool { return event.Name == name })
	require.NoError(t, err, "waiting for %s", name)
	return decode[Payload](t, event.Payload)
}

// WaitForScreenStatus takes screen.status events until one lists screenID in a
// state for which matches is true.
func (c *Client) WaitForScreenStatus(t testing.TB, screenID api.ID, matches func(api.PairedScreen) bool) api.PairedScreen {
	t.Helper()
	for {
		for _, screen := range WaitForEvent[api.ScreenStatus](t, c, "screen.status").Screens {
			if screen.ID == screenID && matches(screen) {
				return screen
			}
		}
	}
}

// RequireClosed fails unless the server closes the socket within timeout.
func (c *Client) RequireClosed(t testing.TB, timeout time.Duration) {
	t.Helper()
	select {
	case <-c.closed:
	case <-time.After(timeout):
		require.FailNow(t, "socket is still open", "after %s", timeout)
	}
}

func decode[Value any](t testing.TB, encoded json.RawMessage) Value {
	t.Helper()
	var value Value
	if encoded != nil {
		require.NoError(t, json.Unmarshal(encoded, &value))
	}
	return value
}
