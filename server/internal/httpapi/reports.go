package httpapi

import (
	"bytes"
	"context"

	"setcall/server/internal/api"
	"setcall/server/internal/importer"
)

func (h *handler) ListActivity(ctx context.Context, request api.ListActivityRequestObject) (api.ListActivityResponseObject, error) {
	entries, nextCursor, err := h.store.ListActivity(ctx, getPrincipal(ctx).OrganizationID, request.ShowID, request.Params.Cursor)
	return api.ListActivity200JSONResponse{Entries: entries, NextCursor: nextCursor}, err
}

func (h *handler) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	report, err := h.store.GetReport(ctx, getPrincipal(ctx).OrganizationID, request.ShowID)
	return api.GetReport200JSONResponse(report), err
}

func (h *handler) ExportReport(ctx context.Context, request api.ExportReportRequestObject) (api.ExportReportResponseObject, error) {
	report, err := h.store.GetReport(ctx, getPrincipal(ctx).OrganizationID, request.ShowID)
	if err != nil {
		return nil, err
	}
	content, err := importer.ExportReport(report)
	return api.ExportReport200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func (h *handler) ExportOrder(ctx context.Context, request api.ExportOrderRequestObject) (api.ExportOrderResponseObject, error) {
	snapshot, err := h.store.GetSnapshot(ctx, getPrincipal(ctx).OrganizationID, request.ShowID)
	if err != nil {
		return nil, err
	}
	content, err := importer.ExportOrder(snapshot)
	return api.ExportOrder200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
