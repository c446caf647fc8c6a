// Package broadcast carries messages from a database transaction to every server
// process through PostgreSQL's NOTIFY and LISTEN.
package broadcast

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// Message is what one transaction tells the open sockets once it commits.
type Message struct {
	// Events are emitted in order.
	Events []Event `json:"events,omitempty"`
	// ClosedRooms names the rooms whose sockets are closed.
	ClosedRooms []Room         `json:"closedRooms,omitempty"`
	Screens     *ScreenChanges `json:"screens,omitempty"`
}

// Event is a Socket.IO event and its audience. A socket that is in several of
// the rooms receives the event once.
type Event struct {
	Name string `json:"name"`
	// Payload is nil for an event that has none.
	Payload json.RawMessage `json:"payload,omitempty"`
	Rooms   []Room          `json:"rooms"`
}

// ScreenChanges lists the changed screens of one organization. Its members
// receive all three lists through screen.status.
type ScreenChanges struct {
	OrganizationID uuid.UUID   `json:"organizationId"`
	StatusIDs      []uuid.UUID `json:"statusIds,omitempty"`
	// UpdatedIDs are the screens that also receive screen.updated.
	UpdatedIDs []uuid.UUID `json:"updatedIds,omitempty"`
	// RemovedIDs are the unpaired screens. Their sockets are closed.
	RemovedIDs []uuid.UUID `json:"removedIds,omitempty"`
}

// NewEvent returns an event whose payload is the JSON encoding of payload.
func NewEvent(name string, payload any, rooms ...Room) (Event, error) {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return Event{}, fmt.Errorf("encode payload of %s: %w", name, err)
	}
	return Event{Name: name, Payload: encoded, Rooms: rooms}, nil
}
