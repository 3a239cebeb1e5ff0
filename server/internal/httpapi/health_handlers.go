package httpapi

import (
	"context"
	"time"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

const readinessTimeout = 2 * time.Second

// GetHealth implements api.StrictServerInterface.
func (h *Handlers) GetHealth(_ context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness implements api.StrictServerInterface.
func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	// Redis is not checked: without it an instance still stores records and sends alerts.
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		h.Logger.Error("check readiness", "error", err)
		return nil, problem.New(api.ProblemCodeUnavailable, "PostgreSQL does not answer")
	}
	return api.GetReadiness204Response{}, nil
}
