package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/importer"
	"setcall/server/internal/postgres"
	"setcall/server/internal/show"
	"setcall/server/internal/uploads"
)

// importForm is the body of createImport.
type importForm struct {
	content []byte
	// fileName is only displayed. It is empty for pasted rows.
	fileName string
	stageID  *uuid.UUID
}

func (h *handler) CreateImport(ctx context.Context, request api.CreateImportRequestObject) (api.CreateImportResponseObject, error) {
	form, err := readImportForm(request.Body)
	if err != nil {
		return nil, err
	}
	snapshot, err := h.store.GetSnapshot(ctx, getPrincipal(ctx).OrganizationID, request.ShowID)
	if err != nil {
		return nil, err
	}
	preview, plan, err := importer.Preview(form.content, snapshot, form.stageID)
	if err != nil {
		return nil, err
	}
	preview.ImportID = uuid.New()
	if err := uploads.Save(h.uploadDirectory, preview.ImportID, form.content); err != nil {
		return nil, fmt.Errorf("save upload: %w", err)
	}
	err = h.store.CreateImport(ctx, postgres.Import{ID: preview.ImportID, ShowID: request.ShowID, FileName: form.fileName, Plan: plan})
	return api.CreateImport201JSONResponse(preview), err
}

func (h *handler) ApplyImport(ctx context.Context, request api.ApplyImportRequestObject) (api.ApplyImportResponseObject, error) {
	snapshot, err := h.store.ApplyImport(ctx, getPrincipal(ctx).Member, request.ShowID, request.ImportID, request.Body.DeleteMissingSets)
	return api.ApplyImport200JSONResponse(snapshot), err
}

func readImportForm(reader *multipart.Reader) (form importForm, err error) {
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			break
		} else if err != nil {
			return form, convertUploadError(err)
		}
		value, err := io.ReadAll(part)
		if err != nil {
			return form, convertUploadError(err)
		}
		switch part.FormName() {
		case "file":
			if form.content != nil {
				return form, apierror.InvalidInput.WithMessage("file must be sent once").WithField("file")
			}
			form.content, form.fileName = value, getDisplayName(part)
		case "stageId":
			stageID, err := uuid.ParseBytes(value)
			if err != nil {
				return form, apierror.InvalidInput.WithMessage("stageId must be a UUID").WithField("stageId")
			}
			form.stageID = &stageID
		}
	}
	if form.content == nil {
		return form, apierror.InvalidInput.WithMessage("file is required").WithField("file")
	}
	return form, nil
}

// getDisplayName returns "" for a missing name, or one that cannot be stored.
func getDisplayName(part *multipart.Part) string {
	name := part.FileName()
	// React Native percent-encodes the name.
	if decodedName, err := url.PathUnescape(name); err == nil {
		name = decodedName
	}
	name, err := show.NormalizeText("filename", strings.ToValidUTF8(name, "\ufffd"), show.MaxShortTextLength)
	if err != nil {
		return ""
	}
	return name
}

func convertUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return importer.ErrFileTooLarge
	}
	return convertRequestError(err)
}
