package faulttest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/sockettest"
)

// maxHeapBytes is far below what an unbounded queue reaches in these tests.
const maxHeapBytes = 100 << 20

// dialWithoutReading returns a socket that never reads after its handshake.
func dialWithoutReading(t *testing.T, p *process, token string) *websocket.Conn {
	t.Helper()
	connection, err := sockettest.DialRaw(p.getURL(), token)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() }) // The server may have closed it.
	return connection
}

// writeUntilDropped repeats packet until the server closes the connection.
func writeUntilDropped(t *testing.T, connection *websocket.Conn, packet string) {
	t.Helper()
	err := connection.SetWriteDeadline(time.Now().Add(sockettest.Timeout))
	for message := []byte(packet); err == nil; {
		err = connection.WriteMessage(websocket.TextMessage, message)
	}
	require.False(t, os.IsTimeout(err), "the server never closed the connection")
}

func requireBoundedHeap(t *testing.T, p *process) {
	t.Helper()
	require.Less(t, p.getMetric(t, "go_memstats_heap_sys_bytes"), float64(maxHeapBytes))
}

func TestClientThatStopsReadingIsDroppedWithoutBlockingOthers(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		c.Exec(t, `
			INSERT INTO sets (id, stage_id, artist, position, planned_start, duration_s)
			SELECT gen_random_uuid(), $1, repeat('🎤', 120), position, now(), 600 FROM generate_series(0, 499) AS position`, c.stageID)
		operator, healthyScreen := c.connectOperator(t), c.connectScreen(t, c.pairScreen(t))
		stalled := dialWithoutReading(t, c.screenProcess, c.pairScreen(t).Token)

		// Pongs keep the ping timeout away, and each hello queues 400 kB.
		for round := 0; !strings.Contains(c.screenProcess.getLog(), "outbound backlog"); round++ {
			require.Less(t, round, 400, "the stalled client was never dropped")
			for _, packet := range []string{"3", `421["screen.hello",{}]`} {
				_ = stalled.WriteMessage(websocket.TextMessage, []byte(packet)) // It fails once the client is dropped.
			}
			sockettest.Request[any](t, healthyScreen, "screen.hello", JSON{})
			c.requireCueDelivery(t, operator, healthyScreen)
		}

		writeUntilDropped(t, stalled, "3")
		c.requireCueDelivery(t, operator, healthyScreen)
		requireBoundedHeap(t, c.screenProcess)
	})
}

func TestFloodFromOneSocketIsDroppedWithoutAffectingOthers(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		operator, screen := c.connectOperator(t), c.connectScreen(t, c.pairScreen(t))

		writeUntilDropped(t, dialWithoutReading(t, c.screenProcess, c.pairScreen(t).Token), `421["screen.hello",{}]`)

		c.requireCueDelivery(t, operator, screen)
		requireBoundedHeap(t, c.screenProcess)
	})
}

func TestFloodOfRefusedHandshakesIsDropped(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		p := c.operatorProcess
		for index, packet := range []string{`40{"token":"invalid"}`, `40/other,`} {
			connection, err := sockettest.DialWebSocket(p.getURL())
			require.NoError(t, err)

			writeUntilDropped(t, connection, packet)

			require.NoError(t, connection.Close())
			waitUntil(t, "the limit is logged", func() bool { return strings.Count(p.getLog(), "inbound backlog") == index+1 })
		}
		requireBoundedHeap(t, p)
	})
}

func TestFloodBehindABlockedActionIsDropped(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		flooder := dialWithoutReading(t, c.operatorProcess, c.member.Token)
		c.lockShow(t)
		event, err := json.Marshal([]any{"cue.send", c.newCue()})
		require.NoError(t, err)
		require.NoError(t, flooder.WriteMessage(websocket.TextMessage, append([]byte("42"), event...)))
		c.waitForBlockedAction(t)

		writeUntilDropped(t, flooder, fmt.Sprintf(`42["clock.sync",%q]`, strings.Repeat("a", 100_000)))

		waitUntil(t, "the limit is logged", func() bool { return strings.Contains(c.operatorProcess.getLog(), "inbound backlog") })
		requireBoundedHeap(t, c.operatorProcess)
	})
}

type clientEvent struct {
	Senders []string `json:"senders"`
	Payload string   `json:"payload"`
}

// listMalformedPayloads returns values that are not objects, an empty object,
// and an object whose fields all have the wrong type.
func listMalformedPayloads(fieldNames []string) []any {
	wrongTypes := JSON{}
	for _, name := range fieldNames {
		wrongTypes[name] = []any{[]any{}}
	}
	return []any{nil, "text", 7, []any{}, JSON{}, wrongTypes}
}

func TestMalformedAndOversizedPayloadsAreRefusedOnEveryEvent(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var events map[string]map[string]clientEvent
	require.NoError(t, runtime.BindJSONValue(spec.Extensions["x-socket-events"], &events))
	require.NotEmpty(t, events["client"])

	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		screen := c.pairScreen(t)
		for name, event := range events["client"] {
			client := c.connectOperator(t)
			if event.Senders[0] == "screen" {
				client = c.connectScreen(t, screen)
			}
			if event.Payload != "" {
				for _, payload := range listMalformedPayloads(spec.Components.Schemas[event.Payload].Value.Required) {
					require.Equal(t, api.ActionErrorInvalidInput, client.RequestError(t, name, payload).Error, "%s with %v", name, payload)
				}
			}
			_, _ = client.Send(name, strings.Repeat("a", 129<<10)) // The server may close before the write ends.
			client.RequireClosed(t, sockettest.Timeout)
		}
		c.requireCueDelivery(t, c.connectOperator(t), c.connectScreen(t, screen))
	})
}

func TestMalformedPacketClosesOnlyItsOwnSocket(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		operator, screen := c.connectOperator(t), c.connectScreen(t, c.pairScreen(t))

		for _, packet := range []string{"4", "49", `42{`, `42[]`, `42[null]`, `42["disconnect"]`, `42/other,["clock.sync"]`, `40{}`, "41", "2"} {
			client := c.connectOperator(t)
			require.NoError(t, client.WriteText(packet))
			client.RequireClosed(t, sockettest.Timeout)
		}

		c.requireCueDelivery(t, operator, screen)
	})
}

func TestMalformedAndOversizedBodiesAreRefusedOnEveryRoute(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		spec, err := api.GetSpec()
		require.NoError(t, err)
		for template, pathItem := range spec.Paths.Map() {
			path := regexp.MustCompile(`\{\w+\}`).ReplaceAllString(strings.ReplaceAll(template, "{showId}", c.showID.String()), uuid.NewString())
			for method, operation := range pathItem.Operations() {
				if operation.RequestBody == nil {
					continue
				}
				t.Run(operation.OperationID, func(t *testing.T) {
					contentType, oversized := "application/json", `{"name":"`+strings.Repeat("a", 129<<10)+`"}`
					if operation.RequestBody.Value.Content.Get(contentType) == nil {
						contentType = "multipart/form-data; boundary=b"
						oversized = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.csv\"\r\n\r\n" +
							strings.Repeat("a", 5<<20+1) + "\r\n--b--\r\n"
					}
					for _, body := range []string{"", "{", "[]", "{}", "null", "\xff\x00"} {
						c.member.SendBytes(t, method, path, contentType, []byte(body)).RequireError(t, apierror.InvalidInput)
					}
					c.member.SendBytes(t, method, path, contentType, []byte(oversized)).RequireError(t, apierror.TooLarge)
				})
			}
		}
		require.Equal(t, http.StatusOK, c.operatorProcess.getReadinessStatus(t))
	})
}

func TestClosedSocketsLeaveNoGoroutineInTheServer(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, c *cluster) {
		p, screen := c.screenProcess, c.pairScreen(t)
		// The margin covers HTTP and pool connections. One leak for each socket exceeds it.
		const socketCount, margin = 40, 10
		initialCount := p.getMetric(t, "go_goroutines")

		for range socketCount {
			c.connectScreen(t, screen).Close()
			sockettest.RequireHandshakeError(t, p.getURL(), "invalid")
			require.NoError(t, c.connectOperator(t).WriteText("42{"))
		}

		waitUntil(t, "the goroutines have ended", func() bool {
			return p.getMetric(t, "setcall_sockets_open") == 0 && p.getMetric(t, "go_goroutines") <= initialCount+margin
		})
	})
}
