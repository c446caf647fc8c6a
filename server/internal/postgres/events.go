package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/api"
	"setcall/server/internal/broadcast"
)

func newStageEvent(name string, payload any, showID, stageID uuid.UUID) (broadcast.Event, error) {
	return broadcast.NewEvent(name, payload, broadcast.ShowRoom(showID), broadcast.StageRoom(stageID))
}

func newShowsChangedEvent(organizationID uuid.UUID) broadcast.Event {
	return broadcast.Event{Name: "shows.changed", Rooms: []broadcast.Room{broadcast.OrganizationRoom(organizationID)}}
}

// newEmergencyEvent returns emergency.raised or emergency.cleared, by the emergency's state.
func newEmergencyEvent(organizationID, actionID uuid.UUID, emergency api.Emergency) (broadcast.Event, error) {
	name := "emergency.cleared"
	if emergency.Active {
		name = "emergency.raised"
	}
	screensRoom := broadcast.ShowScreensRoom(emergency.ShowID)
	if emergency.StageID != nil {
		screensRoom = broadcast.StageRoom(*emergency.StageID)
	}
	payload := api.EmergencyChanged{ShowID: emergency.ShowID, ActionID: actionID, Emergency: emergency}
	return broadcast.NewEvent(name, payload, broadcast.OrganizationRoom(organizationID), screensRoom)
}

func newHelpUpdatedEvent(organizationID uuid.UUID, actionID *uuid.UUID, request api.HelpRequest) (broadcast.Event, error) {
	return broadcast.NewEvent("help.updated", api.HelpChanged{ActionID: actionID, HelpRequest: request},
		broadcast.OrganizationRoom(organizationID), broadcast.ScreenRoom(request.ScreenID))
}

// queueShowUpdated raises the revisions of the touched stages and tells the
// show's clients to fetch a snapshot.
func queueShowUpdated(writes *pgx.Batch, organizationID, showID uuid.UUID, touchedStageIDs []uuid.UUID) error {
	writes.Queue(`UPDATE stages SET revision = revision + 1 WHERE id = ANY ($1)`, touchedStageIDs)
	event, err := broadcast.NewEvent("show.updated", api.ShowUpdated{ShowID: showID},
		broadcast.ShowRoom(showID), broadcast.ShowScreensRoom(showID))
	if err != nil {
		return err
	}
	return broadcast.Queue(writes, broadcast.Message{Events: []broadcast.Event{event, newShowsChangedEvent(organizationID)}})
}
