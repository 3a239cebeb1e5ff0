// Package share owns invites, shares and the permission to read a wearer's data.
package share

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kindose/server/api"
	"kindose/server/internal/account"
	"kindose/server/internal/database"
	"kindose/server/internal/mail"
	"kindose/server/internal/mailcode"
	"kindose/server/internal/problem"
	"kindose/server/internal/ratelimit"
	"kindose/server/internal/realtime"
)

const endedShareVisibility = 7 * 24 * time.Hour

// Share is a row of shares.
type Share struct {
	ID                 uuid.UUID
	WearerID           uuid.UUID
	GuardianID         *uuid.UUID
	InviteEmail        string
	State              api.ShareState
	CodeHash           []byte
	FailedAttemptCount int
	InviteExpiresAt    time.Time
	CreatedAt          time.Time
	EndedAt            *time.Time
	EndedBy            *api.Role
}

// AlertOutbox is what the end of an active share needs from the alert package.
type AlertOutbox interface {
	// CancelShareAlerts runs in the transaction that ends the share. It drops the guardian's alerts
	// and schedules a notice to the other side.
	CancelShareAlerts(tx *gorm.DB, ended Share) error
	// WakeDispatcher is called after that transaction commits.
	WakeDispatcher()
}

// Service implements the share operations.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Hub     *realtime.Hub
	Limiter *ratelimit.Limiter
	Mailer  mail.Sender
	Codes   mailcode.Issuer
	Outbox  AlertOutbox
}

// ListShares returns the caller's current shares, and those that the other side ended recently
// and that no new invite has replaced.
func (s *Service) ListShares(ctx context.Context, caller account.Account) ([]api.Share, error) {
	return listShareViews(whereParty(s.DB.WithContext(ctx), caller).Where(`
		state IN ('pending', 'active') OR (ended_by <> @role AND ended_at > @endedAfter
			AND (wearer_id = @callerID OR guardian_id = @callerID)
			AND NOT EXISTS (
				SELECT FROM shares successor
				WHERE successor.wearer_id = shares.wearer_id AND successor.invite_email = shares.invite_email
					AND successor.id <> shares.id AND successor.created_at >= shares.ended_at))`,
		database.Params{"role": caller.Role, "callerID": caller.ID, "endedAfter": s.Clock.Now().Add(-endedShareVisibility)}))
}

// PublishReachability tells a guardian's wearers that the guardian's push tokens have changed. The
// change is already stored and clients poll too, so a failure is only logged.
func (s *Service) PublishReachability(ctx context.Context, guardianID uuid.UUID) {
	wearerIDs, err := ListWearerIDs(s.DB.WithContext(ctx), guardianID)
	if err != nil {
		s.Logger.Warn("publish reachability", "error", err)
	}
	for _, wearerID := range wearerIDs {
		s.Hub.PublishEvent(api.InvalidationEventTypeShares, wearerID, wearerID)
	}
}

// publishShare tells both sides that a share has changed and returns its wire form.
func (s *Service) publishShare(ctx context.Context, changed Share) (api.Share, error) {
	db := s.DB.WithContext(ctx)
	var inviteeIDs []uuid.UUID
	if err := db.Model(&account.Account{}).Where("email = ? AND role = ?", changed.InviteEmail, api.RoleGuardian).
		Pluck("id", &inviteeIDs).Error; err != nil {
		return api.Share{}, fmt.Errorf("find invitee: %w", err)
	}
	s.Hub.PublishEvent(api.InvalidationEventTypeShares, changed.WearerID, append(inviteeIDs, changed.WearerID)...)

	views, err := listShareViews(db.Where("shares.id = ?", changed.ID))
	if err != nil {
		return api.Share{}, err
	}
	if len(views) == 0 {
		return api.Share{}, newNotFoundError(changed.ID)
	}
	return views[0], nil
}

// whereParty limits a query to the shares that the caller created or was invited to.
func whereParty(db *gorm.DB, caller account.Account) *gorm.DB {
	if caller.Role == api.RoleWearer {
		return db.Where("wearer_id = ?", caller.ID)
	}
	return db.Where("invite_email = ?", caller.Email)
}

func lockShare(tx *gorm.DB, caller account.Account, shareID uuid.UUID) (Share, error) {
	var locked Share
	result := whereParty(tx, caller).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Find(&locked, "id = ?", shareID)
	if result.Error == nil && result.RowsAffected == 0 {
		return Share{}, newNotFoundError(shareID)
	}
	return locked, result.Error
}

func lockPendingShare(tx *gorm.DB, caller account.Account, shareID uuid.UUID) (Share, error) {
	locked, err := lockShare(tx, caller, shareID)
	if err == nil && locked.State != api.ShareStatePending {
		return Share{}, problem.New(api.ProblemCodeShareNotPending, "share %s is %s", shareID, locked.State)
	}
	return locked, err
}

func newNotFoundError(shareID uuid.UUID) error {
	return problem.New(api.ProblemCodeNotFound, "the caller has no share %s", shareID)
}

func listShareViews(query *gorm.DB) ([]api.Share, error) {
	var rows []struct {
		Share
		WearerName          string
		GuardianName        *string
		IsGuardianReachable bool
	}
	err := query.Table("shares").
		Select(`shares.*, wearer.display_name AS wearer_name, guardian.display_name AS guardian_name,
			state = 'active' AND EXISTS (SELECT FROM push_tokens WHERE account_id = guardian_id) AS is_guardian_reachable`).
		Joins("JOIN accounts wearer ON wearer.id = wearer_id").
		Joins("LEFT JOIN accounts guardian ON guardian.id = guardian_id").
		Order("shares.created_at, shares.id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list shares: %w", err)
	}
	views := make([]api.Share, len(rows))
	for index, row := range rows {
		views[index] = api.Share{
			ID: row.ID, WearerID: row.WearerID, WearerName: row.WearerName,
			GuardianID: row.GuardianID, GuardianName: row.GuardianName, IsGuardianReachable: row.IsGuardianReachable,
			InviteEmail: row.InviteEmail, State: row.State, CreatedAt: api.Timestamp(row.CreatedAt),
			InviteExpiresAt: api.Timestamp(row.InviteExpiresAt), EndedAt: (*api.Timestamp)(row.EndedAt),
		}
	}
	return views, nil
}
