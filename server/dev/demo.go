package main

import (
	"context"

	"kindose/server/api"
	"kindose/server/dev/fakes"
	"kindose/server/internal/account"
	"kindose/server/internal/app"
)

const demoPassword = "kindose-demo"

var (
	demoGuardian = api.SignUpRequest{Email: "dana@example.com", DisplayName: "Dana", Role: api.RoleGuardian, Password: demoPassword}
	demoWearers  = []api.SignUpRequest{
		{Email: "mia@example.com", DisplayName: "Mia", Role: api.RoleWearer, Password: demoPassword},
		{Email: "theo@example.com", DisplayName: "Theo", Role: api.RoleWearer, Password: demoPassword},
	}
)

// seedDemoAccounts creates the demo accounts that are missing, and their shares. A share that was
// ended by hand stays ended.
func seedDemoAccounts(ctx context.Context, instance *app.App, mailbox *fakes.FakeMailbox) error {
	guardian, isNewGuardian, err := ensureAccount(ctx, instance.Accounts, demoGuardian)
	if err != nil {
		return err
	}
	for _, request := range demoWearers {
		wearer, isNewWearer, err := ensureAccount(ctx, instance.Accounts, request)
		if err != nil {
			return err
		}
		if !isNewGuardian && !isNewWearer {
			continue
		}
		invite, err := instance.Shares.CreateShare(ctx, wearer, guardian.Email)
		if err != nil {
			return err
		}
		if _, err := instance.Shares.AcceptShare(ctx, guardian, invite.ID, mailbox.FindLatestCode(guardian.Email)); err != nil {
			return err
		}
	}
	return nil
}

func ensureAccount(ctx context.Context, accounts *account.Service, request api.SignUpRequest) (found account.Account, isNew bool, err error) {
	result := accounts.DB.WithContext(ctx).Find(&found, "email = ?", request.Email)
	if result.Error != nil || result.RowsAffected > 0 {
		return found, false, result.Error
	}
	login, err := accounts.SignUp(ctx, request, "seed")
	if err != nil {
		return found, false, err
	}
	caller, err := accounts.Authenticate(ctx, login.Token)
	if err != nil {
		return found, false, err
	}
	// Otherwise the first real sign-in would be asked to replace this login's phone.
	return caller.Account, true, accounts.LogOut(ctx, caller)
}
