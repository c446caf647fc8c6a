package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"setcall/server/internal/apierror"
)

const (
	maxBodyBytes = 128 << 10
	// maxUploadBodyBytes leaves room for multipart framing around a 5 MiB file.
	maxUploadBodyBytes = 5<<20 + maxBodyBytes

	// RequestTimeout bounds a request, including its upload.
	RequestTimeout = time.Minute
)

// getRoute returns the operation of a request that chi has matched.
func (h *handler) getRoute(r *http.Request) *routers.Route {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	pathItem := h.spec.Paths.Value(pattern)
	return &routers.Route{Spec: h.spec, Path: pattern, PathItem: pathItem, Method: r.Method, Operation: pathItem.GetOperation(r.Method)}
}

// validateRequest checks the parameters and the JSON body against openapi.yaml.
// An upload is only capped in size, and streams to its handler.
func (h *handler) validateRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := h.getRoute(r)
		body := route.Operation.RequestBody
		isUpload := body != nil && body.Value.Content.Get("multipart/form-data") != nil
		if isUpload {
			r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
		} else {
			r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		}

		input := &openapi3filter.RequestValidationInput{
			Request:    r,
			Route:      route,
			PathParams: map[string]string{},
			Options:    &openapi3filter.Options{KeepValidatedValue: true},
		}
		for _, parameter := range route.Operation.Parameters {
			input.PathParams[parameter.Value.Name] = chi.URLParam(r, parameter.Value.Name)
			if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
				refusal := apierror.FromValidationError(err)
				h.writeError(w, r, refusal.WithMessage("%s: %s", parameter.Value.Name, refusal).WithField(parameter.Value.Name))
				return
			}
		}
		if body != nil && !isUpload {
			if err := openapi3filter.ValidateRequestBody(r.Context(), input, body.Value); err != nil {
				h.writeRequestError(w, r, err)
				return
			}
		}
		next.ServeHTTP(w, r)
	})
}

// limitDuration cancels a request's database work after RequestTimeout.
func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), RequestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}
