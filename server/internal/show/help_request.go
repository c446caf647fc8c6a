package show

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
)

var helpStateOrder = []api.HelpRequestState{
	api.HelpRequestStateOpen, api.HelpRequestStateAcknowledged, api.HelpRequestStateResolved,
}

// FindEquivalentHelpRequest returns the request that makes create redundant, or
// nil if create is new and within the screen's limit. knownRequests holds the
// screen's unresolved requests, and the one with create's id if it exists.
// Only open requests count as duplicates or toward the limit, so that one that
// was acknowledged and never resolved cannot silence the screen.
func FindEquivalentHelpRequest(knownRequests []api.HelpRequest, screenID uuid.UUID, create api.HelpRequestCreate) (*api.HelpRequest, error) {
	for _, request := range knownRequests {
		if request.ID != create.HelpRequestID {
			continue
		}
		if request.ScreenID != screenID {
			return nil, newFieldError("helpRequestId", "%s is already in use", create.HelpRequestID)
		}
		return &request, nil
	}
	openCount := 0
	for _, request := range knownRequests {
		if request.State != api.HelpRequestStateOpen {
			continue
		}
		if strings.EqualFold(request.Reason, create.Reason) {
			return &request, nil
		}
		openCount++
	}
	if openCount >= maxOpenHelpRequestCount {
		return nil, apierror.InvalidState.WithMessage("a screen can have at most %d open help requests", maxOpenHelpRequestCount)
	}
	return nil, nil
}

// AdvanceHelpRequest applies update if it moves the request's state forward.
func AdvanceHelpRequest(request api.HelpRequest, update api.HelpUpdate, memberID uuid.UUID, memberName string) api.HelpRequest {
	if slices.Index(helpStateOrder, update.State) > slices.Index(helpStateOrder, request.State) {
		request.State, request.IsDelivered = update.State, true
		request.HandledBy, request.HandledByName = &memberID, &memberName
		request.HandledAt = new(getLaterInstant(update.IssuedAt, request.CreatedAt))
	}
	return request
}
