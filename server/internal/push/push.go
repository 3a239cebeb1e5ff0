// Package push stores push tokens and sends notifications to an account's phones.
package push

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
)

// ErrNoToken means that the account has no phone to push to, so a retry is pointless.
var ErrNoToken = errors.New("the account has no push token")

// Token is the native push token of one login.
type Token struct {
	LoginID         uuid.UUID `gorm:"primaryKey"`
	AccountID       uuid.UUID
	DeviceInstallID string
	Token           string
	Platform        api.PushTokenPlatform
}

// TableName implements GORM's schema.Tabler.
func (Token) TableName() string { return "push_tokens" }

// Notification is the content of one push.
type Notification struct {
	Title string
	Body  string
	Data  api.PushData
	// IsUrgent selects the alarm sound and breaks through focus modes.
	IsUrgent bool
}

// Gateway reaches phones.
type Gateway interface {
	Register(ctx context.Context, token Token) error
	// Send succeeds when at least one of the account's phones' push networks accepts the notification.
	Send(ctx context.Context, accountID uuid.UUID, notification Notification) error
}

// TokenStore keeps tokens in PostgreSQL. Gateways embed it for Register.
type TokenStore struct {
	DB *gorm.DB
}

// Register stores a token, replacing the install's earlier one and taking it from any other account.
func (s TokenStore) Register(ctx context.Context, token Token) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The rows to replace may not exist yet, so concurrent registrations lock the keys.
		err := tx.Exec(`SELECT pg_advisory_xact_lock(1, hashtext(?)), pg_advisory_xact_lock(2, hashtext(?))`,
			token.AccountID.String(), token.Token).Error
		if err != nil {
			return err
		}
		err = tx.Delete(&Token{}, "login_id = ? OR token = ? OR (account_id = ? AND device_install_id = ?)",
			token.LoginID, token.Token, token.AccountID, token.DeviceInstallID).Error
		if err != nil {
			return err
		}
		return tx.Create(&token).Error
	})
	if err != nil {
		return fmt.Errorf("register push token: %w", err)
	}
	return nil
}

// RemoveLoginToken deletes the token of a login, if it has one.
func (s TokenStore) RemoveLoginToken(ctx context.Context, loginID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&Token{}, "login_id = ?", loginID).Error
}
