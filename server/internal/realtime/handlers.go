package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/broadcast"
	"setcall/server/internal/instant"
	"setcall/server/internal/postgres"
)

// Every member receives every report, so a report is bounded more tightly than a message.
const (
	maxReportSetCount = 10
	maxReportBytes    = 32 << 10
)

type emptyAcknowledgement struct{}

func (s *Server) getEventHandlers() map[string]eventHandler {
	return map[string]eventHandler{
		"clock.sync":      syncClock,
		"member.hello":    s.greetMember,
		"show.join":       bindPayload(s.joinShow),
		"screen.hello":    s.greetScreen,
		"screen.report":   bindPayload(s.recordReport),
		"help.receive":    bindPayload(s.markHelpRequestDelivered),
		"set.command":     bindAction(s.store.ApplySetCommand),
		"order.command":   bindAction(s.store.ApplyOrderCommand),
		"cue.send":        bindAction(s.store.SendCue),
		"emergency.raise": bindAction(s.store.RaiseEmergency),
		"emergency.clear": bindAction(s.store.ClearEmergency),
		"help.request":    bindAction(s.store.CreateHelpRequest),
		"help.update":     bindAction(s.store.UpdateHelpRequest),
	}
}

// bindAction only acknowledges: apply has published the events in its transaction.
func bindAction[Action any](apply func(context.Context, postgres.Actor, Action) ([]api.ServerEvent, error)) eventHandler {
	return bindPayload(func(ctx context.Context, c *connection, action Action) (any, error) {
		actor := postgres.Actor{OrganizationID: c.principal.OrganizationID, ID: c.principal.ID, IsScreen: c.principal.IsScreen}
		events, err := apply(ctx, actor, action)
		return api.ActionAcknowledgement{Events: events}, err
	})
}

func syncClock(context.Context, *connection, any) (any, error) {
	return api.ClockSyncAcknowledgement{ServerTime: instant.Now()}, nil
}

func (s *Server) greetMember(ctx context.Context, c *connection, _ any) (any, error) {
	return s.store.GetMemberHello(ctx, c.principal.Member)
}

func (s *Server) joinShow(ctx context.Context, c *connection, request api.ShowJoin) (any, error) {
	return s.readAndSubscribe(c, func() (any, []broadcast.Room, error) {
		snapshot, err := s.store.GetSnapshot(ctx, c.principal.OrganizationID, request.ShowID)
		return api.ShowJoinAcknowledgement{Snapshot: snapshot}, []broadcast.Room{broadcast.ShowRoom(request.ShowID)}, err
	})
}

func (s *Server) greetScreen(ctx context.Context, c *connection, _ any) (any, error) {
	return s.readAndSubscribe(c, func() (any, []broadcast.Room, error) {
		hello, err := s.store.GetScreenHello(ctx, c.principal.ID)
		screen := hello.Screen
		if screen.StageID == nil || screen.ShowID == nil {
			return hello, nil, err
		}
		return hello, []broadcast.Room{broadcast.StageRoom(*screen.StageID), broadcast.ShowScreensRoom(*screen.ShowID)}, err
	})
}

// readAndSubscribe returns state such that every later event reaches c. The read
// comes first because it authorizes and names the rooms; it is repeated if an
// event was dispatched before c was in them.
func (s *Server) readAndSubscribe(c *connection, read func() (any, []broadcast.Room, error)) (any, error) {
	for {
		sequence := s.hub.sequence.Load()
		state, rooms, err := read()
		if err != nil {
			return nil, err
		}
		if !s.hub.subscribe(c, rooms) || s.hub.sequence.Load() == sequence {
			return state, nil
		}
	}
}

func (s *Server) markHelpRequestDelivered(ctx context.Context, c *connection, receipt api.HelpReceive) (any, error) {
	return emptyAcknowledgement{}, s.store.MarkHelpRequestDelivered(ctx, c.principal.OrganizationID, receipt.HelpRequestID)
}

func (s *Server) recordReport(_ context.Context, c *connection, report api.ScreenReport) (any, error) {
	if stage := report.Content.Stage; stage != nil && len(stage.Sets) > maxReportSetCount {
		return nil, apierror.InvalidInput.WithMessage("content.stage.sets must have at most %d items, got %d", maxReportSetCount, len(stage.Sets))
	}
	encoded, err := json.Marshal(report)
	if err != nil {
		return nil, fmt.Errorf("encode report: %w", err)
	}
	if len(encoded) > maxReportBytes {
		return nil, apierror.InvalidInput.WithMessage("report must be at most %d bytes, got %d", maxReportBytes, len(encoded))
	}
	s.presence.markReported(c, encoded)
	return emptyAcknowledgement{}, nil
}
