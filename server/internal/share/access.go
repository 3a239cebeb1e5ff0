package share

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

// AuthorizeRead guards every read of a wearer's data, every push and every alert mail. It returns
// a forbidden problem unless the reader is the wearer or has an active share; a failed lookup is a
// plain error, so clients never mistake an outage for a revoked share.
func AuthorizeRead(db *gorm.DB, readerID, wearerID uuid.UUID) error {
	if readerID == wearerID {
		return nil
	}
	var isShared bool
	err := db.Raw(`SELECT EXISTS (SELECT FROM active_shares WHERE wearer_id = ? AND guardian_id = ?)`, wearerID, readerID).
		Scan(&isShared).Error
	if err != nil {
		return fmt.Errorf("read share of wearer %s: %w", wearerID, err)
	}
	if !isShared {
		return problem.New(api.ProblemCodeForbidden, "no active share with wearer %s", wearerID)
	}
	return nil
}

// ListReaderIDs returns the wearer and their active guardians.
func ListReaderIDs(db *gorm.DB, wearerID uuid.UUID) ([]uuid.UUID, error) {
	var guardianIDs []uuid.UUID
	err := db.Raw(`SELECT guardian_id FROM active_shares WHERE wearer_id = ?`, wearerID).Scan(&guardianIDs).Error
	return append(guardianIDs, wearerID), err
}

// ListWearerIDs returns the wearers that a guardian follows, oldest share first.
func ListWearerIDs(db *gorm.DB, guardianID uuid.UUID) ([]uuid.UUID, error) {
	var wearerIDs []uuid.UUID
	err := db.Raw(`SELECT wearer_id FROM active_shares WHERE guardian_id = ? ORDER BY created_at, id`, guardianID).
		Scan(&wearerIDs).Error
	return wearerIDs, err
}
