// Package httpapi implements the HTTP routes of openapi.yaml.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/auth"
	"setcall/server/internal/postgres"
)

// Dependencies are what the routes need.
type Dependencies struct {
	Spec            *openapi3.T
	Store           *postgres.Store
	Auth            *auth.Service
	Logger          *slog.Logger
	Metrics         prometheus.Registerer
	TrustedProxies  []netip.Prefix
	UploadDirectory string
	// CheckReadiness returns nil while the process can serve clients.
	CheckReadiness func(ctx context.Context) error
}

// handler implements api.StrictServerInterface, one file a topic. A method
// refuses a request by returning an *apierror.Error.
type handler struct {
	spec            *openapi3.T
	store           *postgres.Store
	auth            *auth.Service
	logger          *slog.Logger
	uploadDirectory string
	checkReadiness  func(ctx context.Context) error
}

// NewRouter returns the handler of every path in openapi.yaml.
func NewRouter(dependencies Dependencies) http.Handler {
	h := &handler{
		spec:            dependencies.Spec,
		store:           dependencies.Store,
		auth:            dependencies.Auth,
		logger:          dependencies.Logger,
		uploadDirectory: dependencies.UploadDirectory,
		checkReadiness:  dependencies.CheckReadiness,
	}

	router := chi.NewRouter()
	router.Use(
		newClientIPMiddleware(dependencies.TrustedProxies),
		newObservationMiddleware(dependencies.Logger, dependencies.Metrics),
		h.recoverPanic,
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	writeNoRoute := func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, apierror.NotFound.WithMessage("no route has this method and path"))
	}
	router.NotFound(writeNoRoute)
	router.MethodNotAllowed(writeNoRoute)

	strictHandler := api.NewStrictHandlerWithOptions(h, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeRequestError,
		ResponseErrorHandlerFunc: h.writeError,
	})
	// Group middleware runs after routing, so it can look up the operation.
	router.Group(func(routes chi.Router) {
		routes.Use(limitDuration, h.authenticateRequest, h.validateRequest)
		api.HandlerWithOptions(strictHandler, api.ChiServerOptions{BaseRouter: routes, ErrorHandlerFunc: h.writeRequestError})
	})
	return router
}

// newClientIPMiddleware reads X-Forwarded-For only from a peer in trustedProxies.
func newClientIPMiddleware(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}
