package httpapi

import (
	"context"

	"setcall/server/internal/api"
	"setcall/server/internal/postgres"
)

func getMemberActor(ctx context.Context) postgres.Actor {
	principal := getPrincipal(ctx)
	return postgres.Actor{OrganizationID: principal.OrganizationID, ID: principal.ID}
}

func (h *handler) ListShows(ctx context.Context, _ api.ListShowsRequestObject) (api.ListShowsResponseObject, error) {
	shows, err := h.store.ListShows(ctx, getPrincipal(ctx).OrganizationID)
	return api.ListShows200JSONResponse{Shows: shows}, err
}

func (h *handler) CreateShow(ctx context.Context, request api.CreateShowRequestObject) (api.CreateShowResponseObject, error) {
	snapshot, err := h.store.CreateShow(ctx, getMemberActor(ctx), *request.Body)
	return api.CreateShow201JSONResponse(snapshot), err
}

func (h *handler) UpdateShow(ctx context.Context, request api.UpdateShowRequestObject) (api.UpdateShowResponseObject, error) {
	snapshot, err := h.store.UpdateShow(ctx, getPrincipal(ctx).OrganizationID, request.ShowID, *request.Body)
	return api.UpdateShow200JSONResponse(snapshot), err
}

func (h *handler) DeleteShow(ctx context.Context, request api.DeleteShowRequestObject) (api.DeleteShowResponseObject, error) {
	return api.DeleteShow204Response{}, h.store.DeleteShow(ctx, getPrincipal(ctx).OrganizationID, request.ShowID)
}

func (h *handler) DuplicateShow(ctx context.Context, request api.DuplicateShowRequestObject) (api.DuplicateShowResponseObject, error) {
	body := request.Body
	snapshot, err := h.store.DuplicateShow(ctx, getMemberActor(ctx), request.ShowID, body.Name, body.Date.Time, body.IncludeSets)
	return api.DuplicateShow201JSONResponse(snapshot), err
}

func (h *handler) GetSnapshot(ctx context.Context, request api.GetSnapshotRequestObject) (api.GetSnapshotResponseObject, error) {
	snapshot, err := h.store.GetSnapshot(ctx, getPrincipal(ctx).OrganizationID, request.ShowID)
	return api.GetSnapshot200JSONResponse(snapshot), err
}

func (h *handler) ListCues(ctx context.Context, request api.ListCuesRequestObject) (api.ListCuesResponseObject, error) {
	cues, nextCursor, err := h.store.ListCues(ctx, getPrincipal(ctx).OrganizationID, request.StageID, request.Params.Cursor)
	return api.ListCues200JSONResponse{Cues: cues, NextCursor: nextCursor}, err
}

func (h *handler) ListEmergencies(ctx context.Context, request api.ListEmergenciesRequestObject) (api.ListEmergenciesResponseObject, error) {
	emergencies, nextCursor, err := h.store.ListEmergencies(ctx, getPrincipal(ctx).OrganizationID, request.ShowID, request.Params.Cursor)
	return api.ListEmergencies200JSONResponse{Emergencies: emergencies, NextCursor: nextCursor}, err
}
