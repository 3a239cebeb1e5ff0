package record

import (
	"bytes"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/database"
	"kindose/server/internal/problem"
)

type storedRecord struct {
	ID      uuid.UUID
	Version int
	Payload []byte
}

// WriteBatch stores the records whose version is higher than the stored one and completes
// batch.Results. It holds the wearer's row lock until tx ends.
func (w *Writer) WriteBatch(tx *gorm.DB, wearerID uuid.UUID, batch *Batch, now time.Time) (Changes, error) {
	firstRevision, err := reserveRevisions(tx, wearerID, len(batch.Results), &now)
	if err != nil {
		return nil, err
	}
	recordsByTable := map[string][]Record{}
	for _, incoming := range batch.records {
		recordsByTable[incoming.table.name] = append(recordsByTable[incoming.table.name], incoming)
	}
	changes := Changes{}
	for tableName, records := range recordsByTable {
		stored, err := readStoredRecords(tx, tableName, wearerID, records)
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", tableName, err)
		}
		hasStored := len(stored) > 0
		changed, err := w.selectNewerRecords(batch, records, stored)
		if err != nil {
			return nil, fmt.Errorf("compare %s: %w", tableName, err)
		}
		if len(changed) == 0 {
			continue
		}
		if err := writeRecords(tx, tableName, wearerID, changed, firstRevision, hasStored); err != nil {
			return nil, fmt.Errorf("write %s: %w", tableName, err)
		}
		changes[tableName] = changed
	}
	return changes, nil
}

// AcknowledgeAlarm sets an alarm's ackAt unless it has one. The version stays, because only the
// phone assigns versions.
func (w *Writer) AcknowledgeAlarm(tx *gorm.DB, wearerID, alarmID uuid.UUID, now time.Time) error {
	revision, err := reserveRevisions(tx, wearerID, 1, nil)
	if err != nil {
		return err
	}
	stored, err := readStoredRecords(tx, TableAlarms, wearerID, []Record{{id: alarmID}})
	if err != nil {
		return err
	}
	if len(stored) == 0 {
		return problem.New(api.ProblemCodeNotFound, "the wearer has no alarm %s", alarmID)
	}
	alarm, err := w.decodeStored(TableAlarms, stored[alarmID])
	if err != nil || alarm.fields["ackAt"] != nil {
		return err
	}
	if err := alarm.setField("ackAt", api.Timestamp(now)); err != nil {
		return err
	}
	return writeRecords(tx, TableAlarms, wearerID, []Record{alarm}, revision, true)
}

// reserveRevisions locks the wearer's row and returns the first of count revisions. Unused ones leave harmless gaps.
func reserveRevisions(tx *gorm.DB, wearerID uuid.UUID, count int, syncedAt *time.Time) (int64, error) {
	var lastRevision int64
	result := tx.Raw(`
		UPDATE wearer_states SET revision = revision + ?, last_sync_at = coalesce(?, last_sync_at)
		WHERE account_id = ? RETURNING revision`, count, syncedAt, wearerID).Scan(&lastRevision)
	if result.Error != nil {
		return 0, fmt.Errorf("lock wearer: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return 0, problem.New(api.ProblemCodeUnauthorized, "the account has been deleted")
	}
	return lastRevision - int64(count) + 1, nil
}

func readStoredRecords(tx *gorm.DB, tableName string, wearerID uuid.UUID, records []Record) (map[uuid.UUID]storedRecord, error) {
	ids := make([][16]byte, len(records))
	for index, incoming := range records {
		ids[index] = incoming.id
	}
	var rows []storedRecord
	// LATERAL, LIMIT and IS NOT DISTINCT FROM leave the planner only the primary key. Statistics are
	// stale during a backlog, and an account_id index would scan all of the wearer's rows for each id.
	err := tx.Raw(`
		SELECT stored.* FROM unnest(CAST(? AS uuid[])) incoming (id), LATERAL (
			SELECT id, version, payload FROM `+tableName+` WHERE id = incoming.id AND account_id IS NOT DISTINCT FROM ? LIMIT 1
		) stored`, database.NewArray(ids), wearerID).Scan(&rows).Error
	stored := make(map[uuid.UUID]storedRecord, len(records))
	for _, row := range rows {
		stored[row.ID] = row
	}
	return stored, err
}

// selectNewerRecords returns the last writable version of each id, and notes the others in batch.Results.
func (w *Writer) selectNewerRecords(batch *Batch, records []Record, stored map[uuid.UUID]storedRecord) ([]Record, error) {
	newer := make([]Record, 0, len(records))
	indexByID := make(map[uuid.UUID]int, len(records))
	for _, incoming := range records {
		if current, exists := stored[incoming.id]; exists {
			isSame, err := w.mergeStored(&incoming, current)
			if err != nil {
				return nil, err
			}
			if isSame {
				continue
			}
			if incoming.version <= current.Version {
				batch.Results[incoming.index].StoredVersion = &current.Version
				if incoming.version == current.Version {
					batch.rejectRecord(incoming.index, fmt.Errorf("conflict: version %d is stored with other content", current.Version))
				}
				continue
			}
		}
		stored[incoming.id] = storedRecord{ID: incoming.id, Version: incoming.version, Payload: incoming.payload}
		if index, isRepeated := indexByID[incoming.id]; isRepeated {
			newer[index] = incoming
		} else {
			indexByID[incoming.id] = len(newer)
			newer = append(newer, incoming)
		}
	}
	return newer, nil
}

// mergeStored carries the write-once field over to incoming and reports whether the two are then equal.
func (w *Writer) mergeStored(incoming *Record, stored storedRecord) (isSame bool, err error) {
	if bytes.Equal(incoming.payload, stored.Payload) {
		return true, nil
	}
	current, err := w.decodeStored(incoming.table.name, stored)
	if err != nil {
		return false, err
	}
	if name := incoming.table.writeOnceField; current.fields[name] != nil && !incoming.table.isReopened(current.fields, incoming.fields) {
		if err := incoming.setField(name, current.fields[name]); err != nil {
			return false, err
		}
	}
	return bytes.Equal(incoming.payload, current.payload), nil
}

// decodeStored does not validate: a row that an earlier release accepted must stay replaceable.
func (w *Writer) decodeStored(tableName string, stored storedRecord) (Record, error) {
	decoded := Record{table: w.schemas[tableName].table, id: stored.ID, version: stored.Version, payload: stored.Payload}
	err := json.Unmarshal(stored.Payload, &decoded.fields)
	return decoded, err
}

func (r *Record) setField(name string, value any) (err error) {
	r.fields[name] = value
	r.payload, err = json.Marshal(r.fields)
	return err
}

// writeRecords upserts only when hasStored, since the conflict check slows down a backlog of new
// records. Under the wearer's row lock no other transaction can insert one of them.
func writeRecords(tx *gorm.DB, tableName string, wearerID uuid.UUID, records []Record, firstRevision int64, hasStored bool) error {
	count := len(records)
	ids, versions, revisions := make([][16]byte, count), make([]int, count), make([]int64, count)
	occurredAts, deletedAts, payloads := make([]*time.Time, count), make([]*time.Time, count), make([]string, count)
	for index, incoming := range records {
		ids[index], versions[index], revisions[index] = incoming.id, incoming.version, firstRevision+int64(incoming.index)
		occurredAts[index], deletedAts[index] = incoming.getTime(incoming.table.timeField), incoming.getTime("deletedAt")
		payloads[index] = string(incoming.payload)
	}
	statement := `
		INSERT INTO ` + tableName + ` (account_id, id, version, revision, occurred_at, deleted_at, payload)
		SELECT ?, * FROM unnest(CAST(? AS uuid[]), CAST(? AS integer[]), CAST(? AS bigint[]),
			CAST(? AS timestamptz[]), CAST(? AS timestamptz[]), CAST(? AS json[]))`
	if hasStored {
		statement += ` ON CONFLICT (id, account_id) DO UPDATE SET
			version = excluded.version, revision = excluded.revision, occurred_at = excluded.occurred_at,
			deleted_at = excluded.deleted_at, payload = excluded.payload`
	}
	return tx.Exec(statement, wearerID, database.NewArray(ids), database.NewArray(versions), database.NewArray(revisions),
		database.NewArray(occurredAts), database.NewArray(deletedAts), database.NewArray(payloads)).Error
}
