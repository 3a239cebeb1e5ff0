package alert

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/database"
	"kindose/server/internal/share"
)

// subject is the state that a delivery is about, read afresh for each attempt.
type subject struct {
	now time.Time
	// alert is zero for a delivery without one.
	alert Alert

	RecipientEmail    string
	RecipientRole     api.Role
	Unit              api.GlucoseUnit
	NoDataIntervalMin int
	WearerName        string
	LastSyncAt        time.Time
	HasResponse       bool
	// EndedByName names who ended the share; it is empty when they deleted their account.
	EndedByName string
}

// readSubject returns a forbidden problem when the recipient may no longer read the wearer's data.
func readSubject(db *gorm.DB, current delivery, now time.Time) (subject, error) {
	var result subject
	err := db.Raw(`
		SELECT recipient.email AS recipient_email, recipient.role AS recipient_role, unit, no_data_interval_min,
			(SELECT display_name FROM accounts WHERE id = @wearerID) AS wearer_name,
			(SELECT last_sync_at FROM wearer_states WHERE account_id = @wearerID) AS last_sync_at,
			EXISTS (SELECT FROM alert_responses JOIN active_shares USING (wearer_id, guardian_id)
				WHERE alert_id = @alertID AND wearer_id = @wearerID) AS has_response,
			(SELECT display_name FROM shares
				JOIN accounts ON accounts.id = CASE ended_by WHEN 'wearer' THEN wearer_id ELSE guardian_id END
				WHERE shares.id = @shareID) AS ended_by_name
		FROM accounts recipient LEFT JOIN guardian_preferences ON account_id = recipient.id
		WHERE recipient.id = @recipientID`,
		database.Params{
			"recipientID": current.RecipientID, "wearerID": current.WearerID, "alertID": current.AlertID, "shareID": current.EndedShareID,
		}).Take(&result).Error
	if err != nil {
		return result, fmt.Errorf("read recipient: %w", err)
	}
	result.now = now
	if current.AlertID == nil {
		return result, nil
	}
	if err := db.Take(&result.alert, "id = ? AND wearer_id = ?", current.AlertID, current.WearerID).Error; err != nil {
		return result, fmt.Errorf("read alert: %w", err)
	}
	return result, share.AuthorizeRead(db, current.RecipientID, *current.WearerID)
}

// shouldSend decides whether a due delivery still has something to say.
func (s subject) shouldSend(current delivery) bool {
	if current.PendingSince == nil {
		return s.canRepeat(current, s.now) && !s.HasResponse
	}
	if s.now.Sub(*current.PendingSince) >= maxPendingDuration {
		return false
	}
	switch current.PushKind {
	case api.PushDataKindFollowUp:
		return s.alert.isOpen(s.now)
	case api.PushDataKindDataResumed:
		return current.PushedAt != nil || current.MailedAt != nil || current.SeenAt != nil
	default:
		// Every guardian gets an alarm once, even when it has been handled meanwhile.
		return true
	}
}

// canRepeat reports whether a repeat at the given time is possible, apart from guardians' responses.
func (s subject) canRepeat(current delivery, at time.Time) bool {
	switch current.PushKind {
	case api.PushDataKindAlarm:
		return s.alert.isOpen(at) && !s.alert.isHandledByWearer() && !at.After(s.alert.CreatedAt.Add(repeatWindow))
	case api.PushDataKindNoData:
		return s.alert.isOpen(at) && current.SeenAt == nil && s.NoDataIntervalMin > 0
	default:
		return false
	}
}
