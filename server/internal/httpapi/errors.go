package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strconv"

	"setcall/server/internal/apierror"
)

// writeError sends the catalog error in err. It logs any other error and sends
// apierror.Unavailable in its place.
func (h *handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	apiError, isExpected := apierror.From(err)
	// The request's context is canceled when its client disconnects.
	if !isExpected && !errors.Is(r.Context().Err(), context.Canceled) {
		h.logger.ErrorContext(r.Context(), "request failed", "error", err)
	}
	if seconds := apiError.Body.RetryAfterSeconds; seconds != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*seconds))
	}
	if apiError.Status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(apiError.Status)
	if err := json.NewEncoder(w).Encode(apiError.Body); err != nil {
		h.logger.DebugContext(r.Context(), "write error response", "error", err)
	}
}

// writeRequestError refuses a request that could not be validated or decoded.
func (h *handler) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, convertRequestError(err))
}

func convertRequestError(err error) *apierror.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apierror.TooLarge.WithMessage("request body must be at most %d KiB", sizeError.Limit/1024)
	}
	return apierror.FromValidationError(err)
}

func (h *handler) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				h.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
