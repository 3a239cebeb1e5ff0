package account

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/problem"
	"kindose/server/internal/ratelimit"
)

// Use moves a login's expiry at most this often, which spares most requests a write.
const renewalInterval = time.Hour

var idleTimeouts = map[api.LogInRequestClient]time.Duration{
	api.LogInRequestClientPhone:  90 * 24 * time.Hour,
	api.LogInRequestClientPortal: 24 * time.Hour,
}

// The tight limit includes the address, so that a stranger cannot cheaply lock a guardian out.
var (
	logInAddressRule      = ratelimit.Rule{Name: "logins per address", MaxCount: 100, Window: 15 * time.Minute}
	logInEmailAddressRule = ratelimit.Rule{Name: "logins per email and address", MaxCount: 10, Window: 15 * time.Minute}
	logInEmailRule        = ratelimit.Rule{Name: "logins per email", MaxCount: 100, Window: 15 * time.Minute}
)

var (
	errInvalidCredentials = problem.New(api.ProblemCodeInvalidCredentials, "email or password is wrong")
	errInvalidToken       = problem.New(api.ProblemCodeUnauthorized, "the token is invalid or its login has ended")
)

type login struct {
	ID              uuid.UUID
	AccountID       uuid.UUID
	Client          api.LogInRequestClient
	DeviceInstallID string
	ExpiresAt       time.Time
}

// Caller is the account and login behind a request.
type Caller struct {
	Account
	LoginID        uuid.UUID
	Client         api.LogInRequestClient
	LoginExpiresAt time.Time
}

// LogIn checks the credentials and creates a login.
func (s *Service) LogIn(ctx context.Context, request api.LogInRequest, clientAddress string) (api.Login, error) {
	email, err := ParseEmail(request.Email)
	if err != nil {
		return api.Login{}, errInvalidCredentials
	}
	if err := s.countLogInAttempt(ctx, email, clientAddress); err != nil {
		return api.Login{}, err
	}
	found, err := s.findByEmail(ctx, email)
	if err != nil {
		return api.Login{}, err
	}
	isMatch, err := s.Hasher.verifyPassword(found.PasswordHash, request.Password)
	if err != nil {
		return api.Login{}, err
	}
	if !isMatch {
		return api.Login{}, errInvalidCredentials
	}

	client := api.LogInRequestClientPhone
	if request.Client != nil {
		client = *request.Client
	}
	created := s.newLogin(found.ID, client, request.DeviceInstallID)
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		locked, err := Lock(tx, found.ID)
		if err != nil {
			return err
		}
		// A reset may have committed while bcrypt ran.
		if !bytes.Equal(locked.PasswordHash, found.PasswordHash) {
			return errInvalidCredentials
		}
		if found.Role == api.RoleWearer && client == api.LogInRequestClientPhone {
			if err := s.endPhoneLogin(tx, created, request.ReplacePhone != nil && *request.ReplacePhone); err != nil {
				return err
			}
		}
		return tx.Create(&created).Error
	})
	if err != nil {
		return api.Login{}, fmt.Errorf("create login: %w", err)
	}
	s.Hub.PublishLoginsEnded(found.ID)
	return s.IssueToken(found, created.ID)
}

// LogOut ends the caller's login, which removes its push token.
func (s *Service) LogOut(ctx context.Context, caller Caller) error {
	if err := s.DB.WithContext(ctx).Delete(&login{ID: caller.LoginID}).Error; err != nil {
		return fmt.Errorf("delete login: %w", err)
	}
	s.Hub.PublishLoginsEnded(caller.ID)
	return nil
}

// IssueToken signs a token for a login. It has no `exp` claim: the login row holds the expiry, so
// use renews it even when the app never runs in the foreground.
func (s *Service) IssueToken(owner Account, loginID uuid.UUID) (api.Login, error) {
	claims := jwt.RegisteredClaims{ID: loginID.String(), Subject: owner.ID.String(), IssuedAt: jwt.NewNumericDate(s.Clock.Now())}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.JWTSecret)
	return api.Login{Token: token, Account: owner.ToAPI()}, err
}

// Authenticate returns the caller of a token and renews its login.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.JWTSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name})); err != nil {
		return Caller{}, errInvalidToken
	}
	now := s.Clock.Now()
	var caller Caller
	result := s.DB.WithContext(ctx).Raw(`
		SELECT accounts.id, email, role, display_name, password_hash, created_at,
			logins.id AS login_id, client, expires_at AS login_expires_at
		FROM logins JOIN accounts ON accounts.id = account_id
		WHERE logins.id = ? AND expires_at > ?`, claims.ID, now).Scan(&caller)
	if result.Error != nil {
		return Caller{}, fmt.Errorf("read login: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Caller{}, errInvalidToken
	}
	if expiresAt := now.Add(idleTimeouts[caller.Client]); expiresAt.Sub(caller.LoginExpiresAt) >= renewalInterval {
		if err := s.DB.WithContext(ctx).Model(&login{ID: caller.LoginID}).Update("expires_at", expiresAt).Error; err != nil {
			return Caller{}, fmt.Errorf("renew login: %w", err)
		}
	}
	return caller, nil
}

// DeleteExpiredLogins keeps those with a push token: a guardian who has not opened the app for
// months must still be alerted.
func (s *Service) DeleteExpiredLogins(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Delete(&login{}, "expires_at <= ? AND NOT EXISTS (SELECT FROM push_tokens WHERE login_id = logins.id)", s.Clock.Now()).Error
}

func (s *Service) newLogin(accountID uuid.UUID, client api.LogInRequestClient, deviceInstallID *string) login {
	created := login{ID: uuid.New(), AccountID: accountID, Client: client, ExpiresAt: s.Clock.Now().Add(idleTimeouts[client])}
	if deviceInstallID != nil {
		created.DeviceInstallID = *deviceInstallID
	}
	return created
}

func (s *Service) countLogInAttempt(ctx context.Context, email, clientAddress string) error {
	if err := s.Limiter.CountAttempt(ctx, logInAddressRule, clientAddress); err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, logInEmailAddressRule, email+" "+clientAddress); err != nil {
		return err
	}
	return s.Limiter.CountAttempt(ctx, logInEmailRule, email)
}

// endPhoneLogin keeps a wearer to one writing phone.
func (s *Service) endPhoneLogin(tx *gorm.DB, successor login, shouldReplace bool) error {
	var current login
	result := tx.Find(&current, "account_id = ? AND client = ?", successor.AccountID, api.LogInRequestClientPhone)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if !shouldReplace && current.DeviceInstallID != successor.DeviceInstallID && current.ExpiresAt.After(s.Clock.Now()) {
		return problem.New(api.ProblemCodeOtherPhoneActive, "another phone is signed in; set replacePhone to end its login")
	}
	return tx.Delete(&current).Error
}
