package account

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kindose/server/api"
	"kindose/server/internal/mail"
	"kindose/server/internal/mailcode"
	"kindose/server/internal/problem"
	"kindose/server/internal/ratelimit"
)

const resetCodeLifetime = time.Hour

const resetMailText = `Someone asked to reset the password of your Kindose account.

Your code is %s. It works for one hour.

%s

If this wasn't you, ignore this mail. Your password stays the same.
`

var (
	resetAddressRule   = ratelimit.Rule{Name: "password resets per address", MaxCount: 30, Window: time.Hour}
	resetEmailRule     = ratelimit.Rule{Name: "password resets per email", MaxCount: 5, Window: time.Hour}
	passwordChangeRule = ratelimit.Rule{Name: "password changes per account", MaxCount: 10, Window: 15 * time.Minute}
)

// One answer for every failure, because code_expired would reveal that the email has an account.
var errInvalidResetCode = problem.New(api.ProblemCodeInvalidCode, "resetCode is wrong or has expired")

type passwordReset struct {
	AccountID          uuid.UUID `gorm:"primaryKey"`
	CodeHash           []byte
	FailedAttemptCount int
	ExpiresAt          time.Time
}

// RequestPasswordReset mails a code. The work runs after the call returns, so neither the result
// nor the duration reveals whether the email has an account.
func (s *Service) RequestPasswordReset(ctx context.Context, emailInput, clientAddress string) error {
	email, err := ParseEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, resetAddressRule, clientAddress); err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, resetEmailRule, email); err != nil {
		return err
	}
	s.resetMails.Go(func() {
		if err := s.sendResetCode(context.WithoutCancel(ctx), email); err != nil {
			s.Logger.Error("send password reset code", "error", err)
		}
	})
	return nil
}

// WaitForResetMails blocks until the mails of earlier RequestPasswordReset calls are sent.
func (s *Service) WaitForResetMails() {
	s.resetMails.Wait()
}

// ConfirmPasswordReset sets a new password and ends every login of the account.
func (s *Service) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetJSONRequestBody, clientAddress string) error {
	email, err := ParseEmail(request.Email)
	if err != nil {
		return err
	}
	if err := validatePassword(request.Password); err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, resetAddressRule, clientAddress); err != nil {
		return err
	}
	passwordHash, err := s.Hasher.hashPassword(request.Password)
	if err != nil {
		return err
	}

	var reset passwordReset
	var isValid bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Find(&reset, "account_id = (SELECT id FROM accounts WHERE email = ?)", email)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		stored := mailcode.Stored{Hash: reset.CodeHash, FailedAttemptCount: reset.FailedAttemptCount, ExpiresAt: reset.ExpiresAt}
		if isValid = s.Codes.VerifyCode(request.ResetCode, stored, s.Clock.Now()) == nil; !isValid {
			return tx.Model(&reset).Update("failed_attempt_count", reset.FailedAttemptCount+1).Error
		}
		return replacePassword(tx, reset.AccountID, passwordHash, uuid.Nil)
	})
	if err != nil {
		return fmt.Errorf("reset password: %w", err)
	}
	if !isValid {
		return errInvalidResetCode
	}
	s.Hub.PublishLoginsEnded(reset.AccountID)
	return nil
}

// ChangePassword sets a new password and ends the account's other logins.
func (s *Service) ChangePassword(ctx context.Context, caller Caller, currentPassword, newPassword string) error {
	if err := validatePassword(newPassword); err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, passwordChangeRule, caller.ID.String()); err != nil {
		return err
	}
	isMatch, err := s.Hasher.verifyPassword(caller.PasswordHash, currentPassword)
	if err != nil {
		return err
	}
	if !isMatch {
		return problem.New(api.ProblemCodeWrongPassword, "currentPassword is wrong")
	}
	passwordHash, err := s.Hasher.hashPassword(newPassword)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return replacePassword(tx, caller.ID, passwordHash, caller.LoginID)
	})
	if err != nil {
		return fmt.Errorf("change password: %w", err)
	}
	s.Hub.PublishLoginsEnded(caller.ID)
	return nil
}

func (s *Service) sendResetCode(ctx context.Context, email string) error {
	found, err := s.findByEmail(ctx, email)
	if err != nil || found.ID == uuid.Nil {
		return err
	}
	code, codeHash := s.Codes.GenerateCode()
	reset := passwordReset{AccountID: found.ID, CodeHash: codeHash, ExpiresAt: s.Clock.Now().Add(resetCodeLifetime)}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return err
	}
	links := s.Codes.FormatLinks("reset-password", "email="+url.QueryEscape(email)+"&resetCode="+code)
	return s.Mailer.Send(ctx, mail.Message{
		To:      email,
		Subject: "Reset your Kindose password",
		Text:    fmt.Sprintf(resetMailText, mailcode.FormatCode(code), links),
	})
}

func replacePassword(tx *gorm.DB, accountID uuid.UUID, passwordHash []byte, retainedLoginID uuid.UUID) error {
	if err := tx.Delete(&passwordReset{AccountID: accountID}).Error; err != nil {
		return err
	}
	if err := tx.Model(&Account{ID: accountID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	return tx.Delete(&login{}, "account_id = ? AND id <> ?", accountID, retainedLoginID).Error
}
