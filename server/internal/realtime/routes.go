package realtime

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"setcall/server/internal/apierror"
)

// eventHandler returns the acknowledgement of a payload that passed its schema.
type eventHandler func(ctx context.Context, c *connection, payload any) (any, error)

// route is a client event of `x-socket-events`.
type route struct {
	senders []string
	// schema is nil for an event without a payload.
	schema *openapi3.Schema
	handle eventHandler
}

// buildRoutes takes each event's senders and schema from the contract.
func buildRoutes(spec *openapi3.T, handlers map[string]eventHandler) (map[string]route, error) {
	var events struct {
		Client map[string]struct {
			Senders []string `json:"senders"`
			Payload string   `json:"payload"`
		} `json:"client"`
	}
	if err := runtime.BindJSONValue(spec.Extensions["x-socket-events"], &events); err != nil {
		return nil, fmt.Errorf("read x-socket-events: %w", err)
	}
	routes := map[string]route{}
	for name, event := range events.Client {
		eventRoute := route{senders: event.Senders, handle: handlers[name]}
		if eventRoute.handle == nil {
			return nil, fmt.Errorf("socket event %s has no handler", name)
		}
		if event.Payload != "" {
			eventRoute.schema = spec.Components.Schemas[event.Payload].Value
		}
		routes[name] = eventRoute
	}
	return routes, nil
}

// bindPayload decodes the payload into the type that handle takes.
func bindPayload[Payload any](handle func(context.Context, *connection, Payload) (any, error)) eventHandler {
	return func(ctx context.Context, c *connection, value any) (any, error) {
		var payload Payload
		if err := runtime.BindJSONValue(value, &payload); err != nil {
			return nil, apierror.FromValidationError(err)
		}
		return handle(ctx, c, payload)
	}
}

// handleEvent runs one event and acknowledges it, whatever the outcome. The
// library calls it serially for each socket, with the event's name, its
// arguments and, if the client asked for one, the acknowledgement callback.
func (s *Server) handleEvent(c *connection, arguments []any) {
	defer c.countHandledPacket()
	if !c.isOpen() {
		return
	}
	name, _ := arguments[0].(string)
	acknowledge, hasCallback := arguments[len(arguments)-1].(socket.Ack)
	if hasCallback {
		arguments = arguments[:len(arguments)-1]
	}
	var payload any
	if len(arguments) > 1 {
		payload = arguments[1]
	}

	var reply any
	var err error = apierror.Unavailable
	if s.requestLock.TryRLock() {
		defer s.requestLock.RUnlock()
		reply, err = s.runRoute(c, name, payload)
	}
	if err != nil {
		refusal, isExpected := apierror.From(err)
		if !isExpected {
			s.logger.Error("socket event failed", "event", name, "principalId", c.principal.ID, "error", err)
		} else if !hasCallback && !errors.Is(err, apierror.RateLimited) {
			s.logger.Warn("socket event refused", "event", fmt.Sprintf("%.64s", name), "principalId", c.principal.ID, "error", err)
		}
		reply = refusal.Acknowledgement()
	}
	if hasCallback {
		acknowledge([]any{reply}, nil)
	}
}

func (s *Server) runRoute(c *connection, name string, payload any) (reply any, err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	if !c.eventLimiter.Allow() {
		if !c.refusalLimiter.Allow() {
			c.drop("event rate")
		}
		return nil, apierror.RateLimited.WithMessage("the limit is %d events a second, in bursts of %d", eventsPerSecond, eventBurst)
	}
	eventRoute, isKnown := s.routes[name]
	if !isKnown {
		return nil, apierror.InvalidInput.WithMessage("unknown event %.64q", name)
	}
	sender := "member"
	if c.principal.IsScreen {
		sender = "screen"
	}
	if !slices.Contains(eventRoute.senders, sender) {
		return nil, apierror.Forbidden.WithMessage("a %s cannot send %s", sender, name)
	}
	if eventRoute.schema != nil {
		if err := eventRoute.schema.VisitJSON(payload); err != nil {
			return nil, apierror.FromValidationError(err)
		}
	}
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	return eventRoute.handle(ctx, c, payload)
}
