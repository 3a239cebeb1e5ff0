// Package ingest owns the /sync transaction, in which records and their alerts commit together.
package ingest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/alert"
	"kindose/server/internal/problem"
	"kindose/server/internal/realtime"
	"kindose/server/internal/record"
	"kindose/server/internal/share"
)

// MaxBatchSize is the largest number of records in one upload.
const MaxBatchSize = 500

// Service stores uploads.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Hub     *realtime.Hub
	Records *record.Writer
	Alerts  *alert.Service
}

// SyncRecords stores a batch and returns one result per record.
func (s *Service) SyncRecords(ctx context.Context, wearerID uuid.UUID, request api.SyncRecordsJSONRequestBody) ([]api.SyncResult, error) {
	if request.Records == nil {
		return nil, problem.New(api.ProblemCodeInvalidRequest, "records is required")
	}
	if len(request.Records) > MaxBatchSize {
		return nil, problem.New(api.ProblemCodeRequestTooLarge, "records has %d entries; the maximum is %d", len(request.Records), MaxBatchSize)
	}
	clock := alert.PhoneClock{Now: s.Clock.Now(), SentAt: (*time.Time)(request.SentAt)}
	// Validation precedes the wearer's lock, so a backlog delays an alarm by one write at most.
	batch := s.Records.DecodeBatch(request.Records)

	var readerIDs []uuid.UUID
	var hasAlertChange bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		changes, err := s.Records.WriteBatch(tx, wearerID, batch, clock.Now)
		if err != nil {
			return err
		}
		if hasAlertChange, err = alert.ApplyUpload(tx, wearerID, changes, clock); err != nil {
			return err
		}
		readerIDs, err = share.ListReaderIDs(tx, wearerID)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("sync records: %w", err)
	}

	if hasAlertChange {
		s.Hub.PublishEvent(api.InvalidationEventTypeAlerts, wearerID, readerIDs...)
		s.Alerts.WakeDispatcher()
	}
	// Also for a batch that changed no record, since it moved lastSyncAt.
	s.Hub.PublishEvent(api.InvalidationEventTypeRecords, wearerID, readerIDs...)
	return batch.Results, nil
}
