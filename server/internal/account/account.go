// Package account owns accounts, logins, passwords and guardians' preferences.
package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kindose/server/api"
	"kindose/server/internal/mail"
	"kindose/server/internal/mailcode"
	"kindose/server/internal/problem"
	"kindose/server/internal/ratelimit"
	"kindose/server/internal/realtime"
)

var signUpRule = ratelimit.Rule{Name: "sign-ups per address", MaxCount: 30, Window: time.Hour}

// Account is a row of accounts.
type Account struct {
	ID           uuid.UUID
	Email        string
	Role         api.Role
	DisplayName  string
	PasswordHash []byte
	CreatedAt    time.Time
}

// ToAPI returns the wire form.
func (a Account) ToAPI() api.Account {
	return api.Account{ID: a.ID, Email: a.Email, Role: a.Role, DisplayName: a.DisplayName, CreatedAt: api.Timestamp(a.CreatedAt)}
}

// Service implements the account operations.
type Service struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Hub       *realtime.Hub
	Limiter   *ratelimit.Limiter
	Mailer    mail.Sender
	Codes     mailcode.Issuer
	Hasher    *PasswordHasher
	JWTSecret []byte

	resetMails sync.WaitGroup
}

// SignUp creates an account and its first phone login.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest, clientAddress string) (api.Login, error) {
	email, err := ParseEmail(request.Email)
	if err != nil {
		return api.Login{}, err
	}
	displayName, err := parseDisplayName(request.DisplayName)
	if err != nil {
		return api.Login{}, err
	}
	if err := validatePassword(request.Password); err != nil {
		return api.Login{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, signUpRule, clientAddress); err != nil {
		return api.Login{}, err
	}
	passwordHash, err := s.Hasher.hashPassword(request.Password)
	if err != nil {
		return api.Login{}, err
	}

	created := Account{
		ID: uuid.New(), Email: email, Role: request.Role, DisplayName: displayName,
		PasswordHash: passwordHash, CreatedAt: s.Clock.Now(),
	}
	firstLogin := s.newLogin(created.ID, api.LogInRequestClientPhone, request.DeviceInstallID)
	roleTable := "guardian_preferences"
	if created.Role == api.RoleWearer {
		roleTable = "wearer_states"
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&created).Error; err != nil {
			return err
		}
		if err := tx.Table(roleTable).Create(map[string]any{"account_id": created.ID}).Error; err != nil {
			return err
		}
		return tx.Create(&firstLogin).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return api.Login{}, problem.New(api.ProblemCodeEmailTaken, "an account with this email exists")
	}
	if err != nil {
		return api.Login{}, fmt.Errorf("create account: %w", err)
	}
	return s.IssueToken(created, firstLogin.ID)
}

// DeleteAccount removes the account and, by cascade, every row that refers to it.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// An upload locks wearer_states before accounts; the same order here avoids a deadlock.
		if err := tx.Exec(`DELETE FROM wearer_states WHERE account_id = ?`, accountID).Error; err != nil {
			return err
		}
		return tx.Delete(&Account{ID: accountID}).Error
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	s.Hub.PublishLoginsEnded(accountID)
	return nil
}

// GetPreferences returns a guardian's preferences.
func (s *Service) GetPreferences(ctx context.Context, guardianID uuid.UUID) (api.GuardianPreferences, error) {
	var preferences api.GuardianPreferences
	err := s.DB.WithContext(ctx).Take(&preferences, "account_id = ?", guardianID).Error
	return preferences, err
}

// PutPreferences replaces a guardian's preferences.
func (s *Service) PutPreferences(ctx context.Context, guardianID uuid.UUID, preferences api.GuardianPreferences) error {
	return s.DB.WithContext(ctx).Select("*").Where("account_id = ?", guardianID).Updates(&preferences).Error
}

// Lock reads an account and holds its row until tx ends, which serialises checks of per-account limits.
func Lock(tx *gorm.DB, accountID uuid.UUID) (Account, error) {
	var locked Account
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&locked, "id = ?", accountID).Error
	return locked, err
}

// findByEmail returns the zero Account when the email is unknown.
func (s *Service) findByEmail(ctx context.Context, email string) (Account, error) {
	var found Account
	err := s.DB.WithContext(ctx).Find(&found, "email = ?", email).Error
	return found, err
}
