package httpapi

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"

	"setcall/server/internal/api"
	"setcall/server/internal/show"
)

func (h *handler) ListScreens(ctx context.Context, _ api.ListScreensRequestObject) (api.ListScreensResponseObject, error) {
	screens, err := h.store.ListScreens(ctx, getPrincipal(ctx).OrganizationID)
	return api.ListScreens200JSONResponse{Screens: screens}, err
}

func (h *handler) CreatePairCode(ctx context.Context, request api.CreatePairCodeRequestObject) (_ api.CreatePairCodeResponseObject, err error) {
	if request.Body.Name, err = show.NormalizeText("name", request.Body.Name, show.MaxShortTextLength); err != nil {
		return nil, err
	}
	pairCode, err := h.auth.CreatePairCode(ctx, getPrincipal(ctx).OrganizationID, *request.Body)
	return api.CreatePairCode201JSONResponse(pairCode), err
}

func (h *handler) PairScreen(ctx context.Context, request api.PairScreenRequestObject) (api.PairScreenResponseObject, error) {
	token, screen, err := h.auth.PairScreen(ctx, middleware.GetClientIPAddr(ctx), request.Body.Code)
	return api.PairScreen200JSONResponse{Token: token, Screen: screen}, err
}

func (h *handler) UpdateScreen(ctx context.Context, request api.UpdateScreenRequestObject) (_ api.UpdateScreenResponseObject, err error) {
	if request.Body.Name, err = show.NormalizeText("name", request.Body.Name, show.MaxShortTextLength); err != nil {
		return nil, err
	}
	screen, err := h.store.UpdateScreen(ctx, getPrincipal(ctx).OrganizationID, request.ScreenID, *request.Body)
	return api.UpdateScreen200JSONResponse(screen), err
}

func (h *handler) MoveScreens(ctx context.Context, request api.MoveScreensRequestObject) (api.MoveScreensResponseObject, error) {
	movedCount, unmatchedNames, err := h.store.MoveScreens(ctx, getPrincipal(ctx).OrganizationID, request.Body.FromShowID, request.ShowID)
	return api.MoveScreens200JSONResponse{MovedCount: movedCount, UnmatchedScreenNames: unmatchedNames}, err
}

func (h *handler) DeleteScreen(ctx context.Context, request api.DeleteScreenRequestObject) (api.DeleteScreenResponseObject, error) {
	return api.DeleteScreen204Response{}, h.store.UnpairScreen(ctx, getPrincipal(ctx).OrganizationID, request.ScreenID)
}

func (h *handler) UnpairOwnScreen(ctx context.Context, _ api.UnpairOwnScreenRequestObject) (api.UnpairOwnScreenResponseObject, error) {
	screen := getPrincipal(ctx)
	return api.UnpairOwnScreen204Response{}, h.store.UnpairScreen(ctx, screen.OrganizationID, screen.ID)
}

func (h *handler) ResyncScreen(ctx context.Context, request api.ResyncScreenRequestObject) (api.ResyncScreenResponseObject, error) {
	return api.ResyncScreen204Response{}, h.store.ResyncScreen(ctx, getPrincipal(ctx).OrganizationID, request.ScreenID)
}
