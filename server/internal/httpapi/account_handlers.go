package httpapi

import (
	"context"

	"kindose/server/api"
	"kindose/server/internal/push"
)

// SignUp implements api.StrictServerInterface.
func (h *Handlers) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	login, err := h.Accounts.SignUp(ctx, *request.Body, getClientAddress(ctx))
	return api.SignUp200JSONResponse{LoginJSONResponse: api.LoginJSONResponse(login)}, err
}

// LogIn implements api.StrictServerInterface.
func (h *Handlers) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	login, err := h.Accounts.LogIn(ctx, *request.Body, getClientAddress(ctx))
	return api.LogIn200JSONResponse{LoginJSONResponse: api.LoginJSONResponse(login)}, err
}

// RefreshToken implements api.StrictServerInterface.
func (h *Handlers) RefreshToken(ctx context.Context, _ api.RefreshTokenRequestObject) (api.RefreshTokenResponseObject, error) {
	caller := getCaller(ctx)
	login, err := h.Accounts.IssueToken(caller.Account, caller.LoginID)
	return api.RefreshToken200JSONResponse{LoginJSONResponse: api.LoginJSONResponse(login)}, err
}

// LogOut implements api.StrictServerInterface.
func (h *Handlers) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	caller := getCaller(ctx)
	defer h.Shares.PublishReachability(ctx, caller.ID)
	return api.LogOut204Response{}, h.Accounts.LogOut(ctx, caller)
}

// RequestPasswordReset implements api.StrictServerInterface.
func (h *Handlers) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx))
}

// ConfirmPasswordReset implements api.StrictServerInterface.
func (h *Handlers) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	return api.ConfirmPasswordReset204Response{}, h.Accounts.ConfirmPasswordReset(ctx, *request.Body, getClientAddress(ctx))
}

// GetAccount implements api.StrictServerInterface.
func (h *Handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	return api.GetAccount200JSONResponse(getCaller(ctx).ToAPI()), nil
}

// DeleteAccount implements api.StrictServerInterface.
func (h *Handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	caller := getCaller(ctx)
	if err := h.Shares.DeleteAccountShares(ctx, caller.Account); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, caller.ID)
}

// ChangePassword implements api.StrictServerInterface.
func (h *Handlers) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getCaller(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
}

// GetGuardianPreferences implements api.StrictServerInterface.
func (h *Handlers) GetGuardianPreferences(ctx context.Context, _ api.GetGuardianPreferencesRequestObject) (api.GetGuardianPreferencesResponseObject, error) {
	preferences, err := h.Accounts.GetPreferences(ctx, getCaller(ctx).ID)
	return api.GetGuardianPreferences200JSONResponse{GuardianPreferencesJSONResponse: api.GuardianPreferencesJSONResponse(preferences)}, err
}

// PutGuardianPreferences implements api.StrictServerInterface.
func (h *Handlers) PutGuardianPreferences(ctx context.Context, request api.PutGuardianPreferencesRequestObject) (api.PutGuardianPreferencesResponseObject, error) {
	err := h.Accounts.PutPreferences(ctx, getCaller(ctx).ID, *request.Body)
	return api.PutGuardianPreferences200JSONResponse{GuardianPreferencesJSONResponse: api.GuardianPreferencesJSONResponse(*request.Body)}, err
}

// RegisterPushToken implements api.StrictServerInterface.
func (h *Handlers) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	caller := getCaller(ctx)
	defer h.Shares.PublishReachability(ctx, caller.ID)
	return api.RegisterPushToken204Response{}, h.Gateway.Register(ctx, push.Token{
		LoginID: caller.LoginID, AccountID: caller.ID,
		DeviceInstallID: request.Body.DeviceInstallID, Token: request.Body.Token, Platform: request.Body.Platform,
	})
}

// RemovePushToken implements api.StrictServerInterface.
func (h *Handlers) RemovePushToken(ctx context.Context, _ api.RemovePushTokenRequestObject) (api.RemovePushTokenResponseObject, error) {
	caller := getCaller(ctx)
	defer h.Shares.PublishReachability(ctx, caller.ID)
	return api.RemovePushToken204Response{}, push.TokenStore{DB: h.DB}.RemoveLoginToken(ctx, caller.LoginID)
}
