package httpapi

import (
	"context"

	"kindose/server/api"
)

// ListShares implements api.StrictServerInterface.
func (h *Handlers) ListShares(ctx context.Context, _ api.ListSharesRequestObject) (api.ListSharesResponseObject, error) {
	shares, err := h.Shares.ListShares(ctx, getCaller(ctx).Account)
	return api.ListShares200JSONResponse{Shares: shares}, err
}

// CreateShare implements api.StrictServerInterface.
func (h *Handlers) CreateShare(ctx context.Context, request api.CreateShareRequestObject) (api.CreateShareResponseObject, error) {
	share, err := h.Shares.CreateShare(ctx, getCaller(ctx).Account, request.Body.InviteEmail)
	return api.CreateShare200JSONResponse{ShareJSONResponse: api.ShareJSONResponse(share)}, err
}

// AcceptShare implements api.StrictServerInterface.
func (h *Handlers) AcceptShare(ctx context.Context, request api.AcceptShareRequestObject) (api.AcceptShareResponseObject, error) {
	share, err := h.Shares.AcceptShare(ctx, getCaller(ctx).Account, request.ID, request.Body.InviteCode)
	return api.AcceptShare200JSONResponse{ShareJSONResponse: api.ShareJSONResponse(share)}, err
}

// DeclineShare implements api.StrictServerInterface.
func (h *Handlers) DeclineShare(ctx context.Context, request api.DeclineShareRequestObject) (api.DeclineShareResponseObject, error) {
	share, err := h.Shares.DeclineShare(ctx, getCaller(ctx).Account, request.ID)
	return api.DeclineShare200JSONResponse{ShareJSONResponse: api.ShareJSONResponse(share)}, err
}

// RevokeShare implements api.StrictServerInterface.
func (h *Handlers) RevokeShare(ctx context.Context, request api.RevokeShareRequestObject) (api.RevokeShareResponseObject, error) {
	share, err := h.Shares.RevokeShare(ctx, getCaller(ctx).Account, request.ID)
	return api.RevokeShare200JSONResponse{ShareJSONResponse: api.ShareJSONResponse(share)}, err
}

// ResendInvite implements api.StrictServerInterface.
func (h *Handlers) ResendInvite(ctx context.Context, request api.ResendInviteRequestObject) (api.ResendInviteResponseObject, error) {
	share, err := h.Shares.ResendInvite(ctx, getCaller(ctx).Account, request.ID)
	return api.ResendInvite200JSONResponse{ShareJSONResponse: api.ShareJSONResponse(share)}, err
}
