package show

import (
	"setcall/server/internal/api"
	"setcall/server/internal/instant"
)

// ClearEmergency returns emergency as cleared, no earlier than it was raised.
func ClearEmergency(emergency api.Emergency, clearedAt instant.Instant, clearedByName *string) api.Emergency {
	emergency.Active = false
	emergency.ClearedAt = new(getLaterInstant(clearedAt, emergency.RaisedAt))
	emergency.ClearedByName = clearedByName
	return emergency
}

// MergeEmergency combines two records of one emergency. The first raise and the
// first clear count, in either order of arrival. A record with no text is a clear
// whose raise has not arrived.
func MergeEmergency(stored, incoming api.Emergency) api.Emergency {
	switch {
	case stored.Text == "" && incoming.Text != "":
		return ClearEmergency(incoming, *stored.ClearedAt, stored.ClearedByName)
	case stored.Active && !incoming.Active:
		return ClearEmergency(stored, *incoming.ClearedAt, incoming.ClearedByName)
	default:
		return stored
	}
}
