package httpapi

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"

	"setcall/server/internal/api"
)

func (h *handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.auth.RequestSignInCode(ctx, middleware.GetClientIPAddr(ctx), request.Body.Email)
}

func (h *handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	token, member, err := h.auth.VerifySignInCode(ctx, middleware.GetClientIPAddr(ctx), request.Body.Email, request.Body.Code)
	return api.VerifySignInCode200JSONResponse{Token: token, Member: member}, err
}

func (h *handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.store.RevokeSession(ctx, getPrincipal(ctx).SessionID)
}

func (h *handler) SignOutOtherSessions(ctx context.Context, _ api.SignOutOtherSessionsRequestObject) (api.SignOutOtherSessionsResponseObject, error) {
	principal := getPrincipal(ctx)
	return api.SignOutOtherSessions204Response{}, h.store.RevokeOtherSessions(ctx, principal.Member, principal.SessionID)
}
