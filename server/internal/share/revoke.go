package share

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kindose/server/api"
	"kindose/server/internal/account"
)

// DeclineShare refuses a pending invite.
func (s *Service) DeclineShare(ctx context.Context, guardian account.Account, shareID uuid.UUID) (api.Share, error) {
	var invite Share
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if invite, err = lockPendingShare(tx, guardian, shareID); err != nil {
			return err
		}
		return s.endShare(tx, invite, guardian.Role)
	})
	if err != nil {
		return api.Share{}, fmt.Errorf("decline share: %w", err)
	}
	return s.publishShare(ctx, invite)
}

// RevokeShare ends a share from either side. A share that has ended is returned unchanged.
func (s *Service) RevokeShare(ctx context.Context, caller account.Account, shareID uuid.UUID) (api.Share, error) {
	var previous Share
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if previous, err = lockShare(tx, caller, shareID); err != nil {
			return err
		}
		return s.endShare(tx, previous, caller.Role)
	})
	if err != nil {
		return api.Share{}, fmt.Errorf("revoke share: %w", err)
	}
	s.publishRevocation(previous)
	return s.publishShare(ctx, previous)
}

// DeleteAccountShares ends and deletes every share of an account that is about to be deleted,
// including invites to its email, which no foreign key reaches.
func (s *Service) DeleteAccountShares(ctx context.Context, owner account.Account) error {
	var shares []Share
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		const condition = "wearer_id = ? OR invite_email = ?"
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Order("id").
			Find(&shares, condition, owner.ID, owner.Email).Error
		if err != nil {
			return err
		}
		for _, previous := range shares {
			if err := s.endShare(tx, previous, owner.Role); err != nil {
				return err
			}
		}
		return tx.Delete(&Share{}, condition, owner.ID, owner.Email).Error
	})
	if err != nil {
		return fmt.Errorf("delete shares: %w", err)
	}
	for _, previous := range shares {
		s.publishRevocation(previous)
		s.Hub.PublishEvent(api.InvalidationEventTypeShares, previous.WearerID, previous.WearerID)
	}
	return nil
}

func (s *Service) endShare(tx *gorm.DB, previous Share, endedBy api.Role) error {
	if previous.EndedAt != nil {
		return nil
	}
	ended := previous
	ended.State, ended.CodeHash, ended.EndedAt, ended.EndedBy = api.ShareStateRevoked, nil, new(s.Clock.Now()), &endedBy
	if previous.State == api.ShareStatePending && endedBy == api.RoleGuardian {
		ended.State = api.ShareStateDeclined
	}
	if err := tx.Save(&ended).Error; err != nil || previous.State != api.ShareStateActive {
		return err
	}
	return s.Outbox.CancelShareAlerts(tx, ended)
}

// publishRevocation makes the guardian's clients drop the wearer's data. previous is the share before it ended.
func (s *Service) publishRevocation(previous Share) {
	if previous.State != api.ShareStateActive {
		return
	}
	s.Hub.PublishEvent(api.InvalidationEventTypeShareRevoked, previous.WearerID, *previous.GuardianID)
	s.Hub.PublishEvent(api.InvalidationEventTypeAlerts, previous.WearerID, previous.WearerID)
	s.Outbox.WakeDispatcher()
}
