package httpapi

import (
	"context"
	"time"

	"kindose/server/api"
)

// ListWearers implements api.StrictServerInterface.
func (h *Handlers) ListWearers(ctx context.Context, _ api.ListWearersRequestObject) (api.ListWearersResponseObject, error) {
	wearers, err := h.Alerts.ListWearerStatuses(ctx, getCaller(ctx).Account)
	return api.ListWearers200JSONResponse{Wearers: wearers}, err
}

// ListAlerts implements api.StrictServerInterface.
func (h *Handlers) ListAlerts(ctx context.Context, request api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	alerts, err := h.Alerts.ListAlerts(ctx, getCaller(ctx).ID, request.ID)
	return api.ListAlerts200JSONResponse{Alerts: alerts}, err
}

// AcknowledgeAlarm implements api.StrictServerInterface.
func (h *Handlers) AcknowledgeAlarm(ctx context.Context, request api.AcknowledgeAlarmRequestObject) (api.AcknowledgeAlarmResponseObject, error) {
	caller := getCaller(ctx)
	if caller.Role == api.RoleWearer {
		return api.AcknowledgeAlarm204Response{}, h.Alerts.AcknowledgeAlarm(ctx, caller.ID, request.ID)
	}
	return api.AcknowledgeAlarm204Response{}, h.Alerts.AddResponse(ctx, caller.ID, request.ID)
}

// WithdrawAlarmResponse implements api.StrictServerInterface.
func (h *Handlers) WithdrawAlarmResponse(ctx context.Context, request api.WithdrawAlarmResponseRequestObject) (api.WithdrawAlarmResponseResponseObject, error) {
	return api.WithdrawAlarmResponse204Response{}, h.Alerts.WithdrawResponse(ctx, getCaller(ctx).ID, request.ID)
}

// MarkAlertSeen implements api.StrictServerInterface.
func (h *Handlers) MarkAlertSeen(ctx context.Context, request api.MarkAlertSeenRequestObject) (api.MarkAlertSeenResponseObject, error) {
	return api.MarkAlertSeen204Response{}, h.Alerts.MarkSeen(ctx, getCaller(ctx).ID, request.ID)
}

// SendTestAlert implements api.StrictServerInterface.
func (h *Handlers) SendTestAlert(ctx context.Context, request api.SendTestAlertRequestObject) (api.SendTestAlertResponseObject, error) {
	return api.SendTestAlert204Response{}, h.Alerts.SendTestAlert(ctx, getCaller(ctx).Account, time.Duration(request.Body.DelaySec)*time.Second)
}
