package httpapi

import (
	"context"
	"net/http"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/golang-jwt/jwt/v5/request"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/auth"
)

type principalKey struct{}

// getPrincipal returns the caller of an operation that requires a token.
func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalKey{}).(auth.Principal)
}

// authenticateRequest enforces the operation's `security` in openapi.yaml, before
// any of the body is read.
func (h *handler) authenticateRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requirements := h.spec.Security
		if override := h.getRoute(r).Operation.Security; override != nil {
			requirements = *override
		}
		if len(requirements) == 0 {
			next.ServeHTTP(w, r)
			return
		}
		principal, err := h.authorizeToken(r, requirements)
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), principalKey{}, principal)))
	})
}

func (h *handler) authorizeToken(r *http.Request, requirements openapi3.SecurityRequirements) (auth.Principal, error) {
	token, err := request.BearerExtractor{}.ExtractToken(r)
	if err != nil {
		return auth.Principal{}, apierror.Unauthorized.WithReason(api.UnauthorizedReasonInvalid)
	}
	principal, err := h.auth.Authenticate(r.Context(), token)
	if err != nil {
		return auth.Principal{}, err
	}
	schemeName := "memberToken"
	if principal.IsScreen {
		schemeName = "screenToken"
	}
	isAllowed := slices.ContainsFunc(requirements, func(requirement openapi3.SecurityRequirement) bool {
		_, hasScheme := requirement[schemeName]
		return hasScheme
	})
	if !isAllowed {
		return auth.Principal{}, apierror.Forbidden
	}
	return principal, nil
}
