package broadcast

import "github.com/google/uuid"

// Room names a group of sockets. Only the server puts a socket in a room.
type Room string

// OrganizationRoom holds the sockets of an organization's members.
func OrganizationRoom(organizationID uuid.UUID) Room { return newRoom("org", organizationID) }

// ShowRoom holds the sockets of the members that joined a show.
func ShowRoom(showID uuid.UUID) Room { return newRoom("show", showID) }

// ShowScreensRoom holds the sockets of the screens on any stage of a show.
func ShowScreensRoom(showID uuid.UUID) Room { return newRoom("show-screens", showID) }

// StageRoom holds the sockets of a stage's screens.
func StageRoom(stageID uuid.UUID) Room { return newRoom("stage", stageID) }

// ScreenRoom holds the sockets of one screen.
func ScreenRoom(screenID uuid.UUID) Room { return newRoom("screen", screenID) }

// SessionRoom holds the sockets of one session.
func SessionRoom(sessionID uuid.UUID) Room { return newRoom("session", sessionID) }

func newRoom(kind string, id uuid.UUID) Room { return Room(kind + ":" + id.String()) }
