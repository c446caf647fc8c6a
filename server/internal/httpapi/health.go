package httpapi

import (
	"context"
	"fmt"
	"time"

	"setcall/server/internal/api"
)

const readinessTimeout = 2 * time.Second

func (h *handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

func (h *handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.checkReadiness(ctx); err != nil {
		return nil, fmt.Errorf("check readiness: %w", err)
	}
	return api.GetReadiness200Response{}, nil
}
