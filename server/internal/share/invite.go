package share

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/account"
	"kindose/server/internal/mail"
	"kindose/server/internal/mailcode"
	"kindose/server/internal/problem"
	"kindose/server/internal/ratelimit"
)

const (
	maxGuardianCount = 5
	maxWearerCount   = 5
	inviteLifetime   = 7 * 24 * time.Hour
)

const inviteMailText = `%[1]s invited you to be their guardian on Kindose. You will see their glucose and insulin, and be alerted when they may need help.

Install Kindose and sign up as a guardian with this address: %[2]s

Your invite code is %[3]s. It works for 7 days.

%[4]s

If you don't know %[1]s, ignore this mail.
`

var (
	inviteRule = ratelimit.Rule{Name: "invite mails per wearer", MaxCount: 20, Window: time.Hour}
	acceptRule = ratelimit.Rule{Name: "invite code attempts per guardian", MaxCount: 30, Window: time.Hour}
)

// CreateShare invites a guardian. When the mail fails, no invite is left behind.
func (s *Service) CreateShare(ctx context.Context, wearer account.Account, emailInput string) (api.Share, error) {
	email, err := account.ParseEmail(emailInput)
	if err != nil {
		return api.Share{}, err
	}
	if email == wearer.Email {
		return api.Share{}, problem.New(api.ProblemCodeSelfInvite, "inviteEmail is the caller's own email")
	}
	if err := s.Limiter.CountAttempt(ctx, inviteRule, wearer.ID.String()); err != nil {
		return api.Share{}, err
	}

	now := s.Clock.Now()
	code, codeHash := s.Codes.GenerateCode()
	invite := Share{
		ID: uuid.New(), WearerID: wearer.ID, InviteEmail: email, State: api.ShareStatePending,
		CodeHash: codeHash, InviteExpiresAt: now.Add(inviteLifetime), CreatedAt: now,
	}
	if err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return insertInvite(tx, invite) }); err != nil {
		return api.Share{}, fmt.Errorf("create share: %w", err)
	}
	if mailErr := s.sendInvite(ctx, wearer, invite, code); mailErr != nil {
		if err := s.DB.WithContext(context.WithoutCancel(ctx)).Delete(&invite, "state = ?", api.ShareStatePending).Error; err != nil {
			return api.Share{}, fmt.Errorf("delete unsent invite: %w", err)
		}
		return api.Share{}, mailErr
	}
	return s.publishShare(ctx, invite)
}

// ResendInvite mails a new code. The earlier code stays valid when the mail fails.
func (s *Service) ResendInvite(ctx context.Context, wearer account.Account, shareID uuid.UUID) (api.Share, error) {
	db := s.DB.WithContext(ctx)
	invite, err := lockPendingShare(db, wearer, shareID)
	if err != nil {
		return api.Share{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, inviteRule, wearer.ID.String()); err != nil {
		return api.Share{}, err
	}
	code, codeHash := s.Codes.GenerateCode()
	if err := s.sendInvite(ctx, wearer, invite, code); err != nil {
		return api.Share{}, err
	}
	err = db.Model(&invite).Where("state = ?", api.ShareStatePending).Updates(map[string]any{
		"code_hash": codeHash, "failed_attempt_count": 0, "invite_expires_at": s.Clock.Now().Add(inviteLifetime),
	}).Error
	if err != nil {
		return api.Share{}, fmt.Errorf("store invite code: %w", err)
	}
	return s.publishShare(ctx, invite)
}

// AcceptShare activates an invite. Sign-up does not prove an email, so it needs the mailed code too.
func (s *Service) AcceptShare(ctx context.Context, guardian account.Account, shareID uuid.UUID, code string) (api.Share, error) {
	if err := s.Limiter.CountAttempt(ctx, acceptRule, guardian.ID.String()); err != nil {
		return api.Share{}, err
	}
	var invite Share
	// Kept apart from the transaction's error, because a failed attempt must commit its count.
	var codeErr error
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err := account.Lock(tx, guardian.ID); err != nil {
			return err
		}
		if invite, err = lockPendingShare(tx, guardian, shareID); err != nil {
			return err
		}
		stored := mailcode.Stored{Hash: invite.CodeHash, FailedAttemptCount: invite.FailedAttemptCount, ExpiresAt: invite.InviteExpiresAt}
		if codeErr = s.Codes.VerifyCode(code, stored, s.Clock.Now()); codeErr != nil {
			return tx.Model(&invite).Update("failed_attempt_count", invite.FailedAttemptCount+1).Error
		}
		wearerIDs, err := ListWearerIDs(tx, guardian.ID)
		if err != nil {
			return err
		}
		if len(wearerIDs) >= maxWearerCount {
			return problem.New(api.ProblemCodeWearerLimit, "a guardian follows at most %d wearers", maxWearerCount)
		}
		return tx.Model(&invite).Updates(map[string]any{"state": api.ShareStateActive, "guardian_id": guardian.ID, "code_hash": nil}).Error
	})
	if err != nil {
		return api.Share{}, fmt.Errorf("accept share: %w", err)
	}
	if codeErr != nil {
		return api.Share{}, codeErr
	}
	return s.publishShare(ctx, invite)
}

func insertInvite(tx *gorm.DB, invite Share) error {
	if _, err := account.Lock(tx, invite.WearerID); err != nil {
		return err
	}
	var emails []string
	err := tx.Model(&Share{}).Where("wearer_id = ? AND state IN ('pending', 'active')", invite.WearerID).
		Pluck("invite_email", &emails).Error
	if err != nil {
		return err
	}
	if slices.Contains(emails, invite.InviteEmail) {
		return problem.New(api.ProblemCodeAlreadyInvited, "inviteEmail has a pending or active share")
	}
	if len(emails) >= maxGuardianCount {
		return problem.New(api.ProblemCodeGuardianLimit, "a wearer has at most %d pending and active shares", maxGuardianCount)
	}
	return tx.Create(&invite).Error
}

func (s *Service) sendInvite(ctx context.Context, wearer account.Account, invite Share, code string) error {
	links := s.Codes.FormatLinks("invites", "shareId="+invite.ID.String()+"&inviteCode="+code)
	err := s.Mailer.Send(ctx, mail.Message{
		To:      invite.InviteEmail,
		Subject: wearer.DisplayName + " invited you to Kindose",
		Text:    fmt.Sprintf(inviteMailText, wearer.DisplayName, invite.InviteEmail, mailcode.FormatCode(code), links),
	})
	if err != nil {
		s.Logger.Error("send invite", "shareId", invite.ID, "error", err)
		return problem.New(api.ProblemCodeMailFailed, "the mail server did not accept the invite")
	}
	return nil
}
