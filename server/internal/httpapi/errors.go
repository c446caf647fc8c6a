package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"setcall/server/internal/apierror"
)

// writeError sends the catalog error in err. It logs any other error and sends
// apierror.Unavailable in its place.
func (h *handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	apiError, isExpected := apierror.From(err)
	if !isExpected {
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
	// A SchemaError's own text repeats the schema and the whole value.
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field := strings.Join(schemaError.JSONPointer(), ".")
		if field == "" {
			return apierror.InvalidInput.WithMessage("%s", schemaError.Reason)
		}
		return apierror.InvalidInput.WithMessage("%s: %s", field, schemaError.Reason).WithField(field)
	}
	return apierror.InvalidInput.WithMessage("%.300s", err.Error())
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
