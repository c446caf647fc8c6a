package realtime

import (
	"maps"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/zishang520/socket.io/parsers/socket/v3/parser"

	"setcall/server/internal/broadcast"
)

type connectionSet map[*connection]struct{}

// hub indexes this process's connections by room. It replaces the library's
// adapter, which can lose a join that races with the last member's leave, and
// which builds a prepared WebSocket message for every recipient.
type hub struct {
	encoder parser.Encoder
	// sequence rises before each dispatch or eviction. If it is the same before a
	// database read and after a join, the connection missed nothing in between.
	sequence atomic.Uint64

	mutex      sync.Mutex
	isRefusing bool
	rooms      map[broadcast.Room]connectionSet
	// subscriptions holds each connection's show and stage rooms.
	subscriptions map[*connection][]broadcast.Room
}

func newHub(encoder parser.Encoder) *hub {
	return &hub{
		encoder:       encoder,
		rooms:         map[broadcast.Room]connectionSet{},
		subscriptions: map[*connection][]broadcast.Room{},
	}
}

// addConnection returns false while the hub is not accepting connections.
func (h *hub) addConnection(c *connection) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isRefusing {
		return false
	}
	h.subscriptions[c] = nil
	h.joinRooms(c, c.getIdentityRooms())
	return true
}

func (h *hub) removeConnection(c *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.leaveRooms(c, c.getIdentityRooms())
	h.leaveRooms(c, h.subscriptions[c])
	delete(h.subscriptions, c)
}

// subscribe replaces the connection's show and stage rooms.
func (h *hub) subscribe(c *connection, rooms []broadcast.Room) (hasChanged bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	previousRooms, isConnected := h.subscriptions[c]
	if !isConnected || slices.Equal(previousRooms, rooms) {
		return false
	}
	h.leaveRooms(c, previousRooms)
	h.joinRooms(c, rooms)
	h.subscriptions[c] = rooms
	return true
}

// unsubscribeRoom takes the connections in room out of their show and stage rooms.
func (h *hub) unsubscribeRoom(room broadcast.Room) {
	h.sequence.Add(1)
	for _, c := range h.listMembers(room) {
		h.subscribe(c, nil)
	}
}

// joinRooms requires the mutex.
func (h *hub) joinRooms(c *connection, rooms []broadcast.Room) {
	for _, room := range rooms {
		if h.rooms[room] == nil {
			h.rooms[room] = connectionSet{}
		}
		h.rooms[room][c] = struct{}{}
	}
}

// leaveRooms requires the mutex.
func (h *hub) leaveRooms(c *connection, rooms []broadcast.Room) {
	for _, room := range rooms {
		delete(h.rooms[room], c)
		if len(h.rooms[room]) == 0 {
			delete(h.rooms, room)
		}
	}
}

// listMembers returns each connection that is in any of rooms, once.
func (h *hub) listMembers(rooms ...broadcast.Room) []*connection {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var members []*connection
	for index, room := range rooms {
		for c := range h.rooms[room] {
			isListed := slices.ContainsFunc(rooms[:index], func(earlierRoom broadcast.Room) bool {
				_, isMember := h.rooms[earlierRoom][c]
				return isMember
			})
			if !isListed {
				members = append(members, c)
			}
		}
	}
	return members
}

func (h *hub) hasMembers(room broadcast.Room) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.rooms[room]) > 0
}

func (h *hub) listConnections() []*connection {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Keys(h.subscriptions))
}

func (h *hub) getConnectionCount() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.subscriptions)
}

// dispatchEvent emits an event that a snapshot read earlier would lack.
func (h *hub) dispatchEvent(event broadcast.Event) {
	h.sequence.Add(1)
	data := []any{event.Name}
	if event.Payload != nil {
		data = append(data, event.Payload)
	}
	h.emit(data, event.Rooms...)
}

// emit encodes one packet for all recipients. data is the event's name, then its payload if it has one.
func (h *hub) emit(data []any, rooms ...broadcast.Room) {
	recipients := h.listMembers(rooms...)
	if len(recipients) == 0 {
		return
	}
	packet := h.encoder.Encode(&parser.Packet{Type: parser.EVENT, Data: data})[0].String()
	for _, c := range recipients {
		c.writePacket(packet)
	}
}

func (h *hub) closeRooms(rooms ...broadcast.Room) {
	for _, room := range rooms {
		h.sequence.Add(1)
		for _, c := range h.listMembers(room) {
			c.close()
		}
	}
}

func (h *hub) isAccepting() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return !h.isRefusing
}

// setAccepting(false) also closes every connection.
func (h *hub) setAccepting(isAccepting bool) {
	h.sequence.Add(1)
	h.mutex.Lock()
	h.isRefusing = !isAccepting
	h.mutex.Unlock()
	if !isAccepting {
		for _, c := range h.listConnections() {
			c.close()
		}
	}
}
