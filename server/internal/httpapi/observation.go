package httpapi

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"setcall/server/internal/logging"
)

// newObservationMiddleware gives each request an id, a log record and a duration
// sample. It records the route's pattern, never the URL, headers or body, which
// can hold codes and tokens.
func newObservationMiddleware(logger *slog.Logger, registerer prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "setcall_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startedAt := time.Now()
			requestID := rand.Text()
			ctx := logging.WithRequestID(r.Context(), requestID)
			w.Header().Set("X-Request-Id", requestID)
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

			next.ServeHTTP(recorder, r.WithContext(ctx))

			duration := time.Since(startedAt)
			route, level := "unmatched", slog.LevelInfo
			pattern := chi.RouteContext(ctx).RoutePattern()
			if pattern != "" {
				route = r.Method + " " + pattern
			}
			if pattern == "/healthz" || pattern == "/readyz" {
				level = slog.LevelDebug
			}
			durations.WithLabelValues(route, strconv.Itoa(recorder.Status())).Observe(duration.Seconds())
			logger.Log(ctx, level, "request", "route", route, "status", recorder.Status(),
				"durationMs", float64(duration.Microseconds())/1000, "client", middleware.GetClientIP(ctx))
		})
	}
}
