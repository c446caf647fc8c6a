// Package sockettest is a minimal Socket.IO client for tests. It never reconnects.
package sockettest

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"setcall/server/internal/api"
)

// Timeout bounds every wait. It is long because tests share the machine.
const Timeout = 20 * time.Second

// ErrClosed means that the connection closed before the awaited packet arrived.
var ErrClosed = errors.New("socket is closed")

// HandshakeError is a refused handshake.
type HandshakeError struct {
	Data api.Error `json:"data"`
}

func (e *HandshakeError) Error() string {
	return fmt.Sprintf("handshake refused: %s: %s", e.Data.Code, e.Data.Message)
}

// Client is one socket. Its methods are safe for concurrent use.
type Client struct {
	connection *websocket.Conn
	writeMutex sync.Mutex
	closed     chan struct{}
	// changed is closed and replaced whenever an event arrives.
	changed chan struct{}

	mutex            sync.Mutex
	events           []api.ServerEvent
	acknowledgements map[int]chan json.RawMessage
	lastPacketID     int
}

// DialWebSocket opens the WebSocket and sends nothing. serverURL is http://host:port.
func DialWebSocket(serverURL string) (*websocket.Conn, error) {
	url := "ws" + strings.TrimPrefix(serverURL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := (&websocket.Dialer{HandshakeTimeout: Timeout}).Dial(url, nil)
	if err != nil {
		return nil, err
	}
	return connection, response.Body.Close()
}

// DialRaw completes the handshake and returns the WebSocket with nothing reading
// it. A refusal is a *HandshakeError.
func DialRaw(serverURL, token string) (*websocket.Conn, error) {
	connection, err := DialWebSocket(serverURL)
	if err != nil {
		return nil, err
	}
	if err := performHandshake(connection, token); err != nil {
		return nil, errors.Join(err, connection.Close())
	}
	return connection, nil
}

func performHandshake(connection *websocket.Conn, token string) error {
	if err := connection.SetReadDeadline(time.Now().Add(Timeout)); err != nil {
		return err
	}
	for {
		_, message, err := connection.ReadMessage()
		if err != nil {
			return err
		}
		switch text := string(message); {
		case strings.HasPrefix(text, "0"):
			if err := connection.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, `40{"token":%q}`, token)); err != nil {
				return err
			}
		case strings.HasPrefix(text, "44"):
			var refusal HandshakeError
			return errors.Join(&refusal, json.Unmarshal(message[2:], &refusal))
		case text == `42["connection.ready"]`:
			return connection.SetReadDeadline(time.Time{})
		}
	}
}

// Dial is DialRaw with a reader that answers pings and collects events. Call Close.
func Dial(serverURL, token string) (*Client, error) {
	connection, err := DialRaw(serverURL, token)
	if err != nil {
		return nil, err
	}
	client := &Client{
		connection:       connection,
		closed:           make(chan struct{}),
		changed:          make(chan struct{}),
		acknowledgements: map[int]chan json.RawMessage{},
	}
	go client.readPackets()
	return client, nil
}

func (c *Client) readPackets() {
	defer close(c.closed)
	for {
		_, message, err := c.connection.ReadMessage()
		if err != nil || c.handlePacket(string(message)) != nil {
			return
		}
	}
}

func (c *Client) handlePacket(text string) error {
	if text == "2" {
		return c.WriteText("3")
	}
	header, body, hasBody := strings.Cut(text, "[")
	if !hasBody {
		return fmt.Errorf("unexpected packet %q", text)
	}
	var arguments []json.RawMessage
	if err := json.Unmarshal([]byte("["+body), &arguments); err != nil {
		return err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if header != "42" {
		packetID, err := strconv.Atoi(strings.TrimPrefix(header, "43"))
		if err != nil {
			return err
		}
		c.acknowledgements[packetID] <- arguments[0]
		delete(c.acknowledgements, packetID)
		return nil
	}
	var event api.ServerEvent
	if len(arguments) > 1 {
		event.Payload = arguments[1]
	}
	if err := json.Unmarshal(arguments[0], &event.Name); err != nil {
		return err
	}
	c.events = append(c.events, event)
	close(c.changed)
	c.changed = make(chan struct{})
	return nil
}

// WriteText sends one raw Engine.IO packet.
func (c *Client) WriteText(text string) error {
	c.writeMutex.Lock()
	defer c.writeMutex.Unlock()
	return c.connection.WriteMessage(websocket.TextMessage, []byte(text))
}

// Send emits an event. The returned channel receives its acknowledgement.
func (c *Client) Send(name string, payload any) (<-chan json.RawMessage, error) {
	encoded, err := json.Marshal([]any{name, payload})
	if err != nil {
		return nil, err
	}
	acknowledgement := make(chan json.RawMessage, 1)
	c.mutex.Lock()
	c.lastPacketID++
	packetID := c.lastPacketID
	c.acknowledgements[packetID] = acknowledgement
	c.mutex.Unlock()
	return acknowledgement, c.WriteText(fmt.Sprintf("42%d%s", packetID, encoded))
}

// Call emits an event and returns its acknowledgement.
func (c *Client) Call(name string, payload any) (json.RawMessage, error) {
	acknowledgement, err := c.Send(name, payload)
	if err != nil {
		return nil, err
	}
	select {
	case reply := <-acknowledgement:
		return reply, nil
	case <-c.closed:
		if len(acknowledgement) > 0 {
			return <-acknowledgement, nil
		}
		return nil, ErrClosed
	case <-time.After(Timeout):
		return nil, fmt.Errorf("no acknowledgement of %s within %s", name, Timeout)
	}
}

// TakeEvent removes and returns the oldest event for which matches is true, waiting for one.
func (c *Client) TakeEvent(matches func(api.ServerEvent) bool) (api.ServerEvent, error) {
	deadline := time.After(Timeout)
	for isClosed := false; ; {
		c.mutex.Lock()
		changed := c.changed
		if index := slices.IndexFunc(c.events, matches); index >= 0 {
			defer c.mutex.Unlock()
			event := c.events[index]
			c.events = slices.Delete(c.events, index, index+1)
			return event, nil
		}
		c.mutex.Unlock()
		if isClosed {
			return api.ServerEvent{}, ErrClosed
		}
		select {
		case <-changed:
		case <-c.closed:
			isClosed = true
		case <-deadline:
			return api.ServerEvent{}, fmt.Errorf("no matching event within %s", Timeout)
		}
	}
}

// ListEventNames returns the names of the received events that have not been taken.
func (c *Client) ListEventNames() []string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	names := []string{}
	for _, event := range c.events {
		names = append(names, event.Name)
	}
	return names
}

// Close closes the TCP connection and waits for the reader.
func (c *Client) Close() {
	_ = c.connection.Close() // The server may have closed it already.
	<-c.closed
}
