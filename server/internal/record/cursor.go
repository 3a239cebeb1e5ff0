package record

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

// cursor is the content of the opaque `since` value.
type cursor struct {
	// Revision is the last revision that the client has.
	Revision int64 `json:"revision"`
	// Position is set between the pages of a period read.
	Position *periodPosition `json:"position,omitempty"`
}

// periodPosition is the last row of a period page, in the order of the time index.
type periodPosition struct {
	// FirstPageRevision becomes the final cursor, so changes made while paging are not missed.
	FirstPageRevision int64     `json:"firstPageRevision"`
	SectionIndex      int       `json:"sectionIndex"`
	OccurredAt        time.Time `json:"occurredAt"`
	Revision          int64     `json:"revision"`
}

func parseCursor(since *string) (cursor, error) {
	var parsed cursor
	if since == nil || *since == "" {
		return parsed, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*since)
	if err != nil || json.Unmarshal(encoded, &parsed) != nil || (parsed.Position != nil && parsed.Position.SectionIndex < 0) {
		return parsed, problem.New(api.ProblemCodeInvalidRequest, "since must be the nextCursor of an earlier page")
	}
	return parsed, nil
}

func formatCursor(value cursor) (string, error) {
	encoded, err := json.Marshal(value)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}
