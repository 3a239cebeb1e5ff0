package record

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"kindose/server/api"
)

const decodeChunkSize = 64

// Record is a valid record in canonical form.
type Record struct {
	table   *table
	fields  object
	id      uuid.UUID
	version int
	payload []byte
	// index is the record's position in its batch.
	index int
}

// Batch is an upload after validation.
type Batch struct {
	// Results has one entry per uploaded record. WriteBatch completes it.
	Results []api.SyncResult
	records []Record
}

// Writer validates records against the contract and stores them.
type Writer struct {
	schemas map[string]tableSchema
}

type tableSchema struct {
	table  *table
	fields []field
}

// NewWriter reads each table's schema from the contract's RecordPayloads.
func NewWriter(contract *openapi3.T) *Writer {
	payloads := contract.Components.Schemas["RecordPayloads"].Value.Properties
	writer := &Writer{schemas: map[string]tableSchema{}}
	for index, definition := range tables {
		writer.schemas[definition.name] = tableSchema{table: &tables[index], fields: listFields(payloads[definition.name].Value)}
	}
	return writer
}

// DecodeBatch validates each record alone, so a bad one does not affect the others.
func (w *Writer) DecodeBatch(envelopes []api.RecordEnvelope) *Batch {
	batch := &Batch{Results: make([]api.SyncResult, len(envelopes))}
	records := make([]Record, len(envelopes))
	// In sequence, decoding a full batch takes about half as long as storing it.
	var group sync.WaitGroup
	for start := 0; start < len(envelopes); start += decodeChunkSize {
		group.Go(func() {
			for index := start; index < min(start+decodeChunkSize, len(envelopes)); index++ {
				records[index] = w.decodeEnvelope(batch, index, envelopes[index])
			}
		})
	}
	group.Wait()
	batch.records = slices.DeleteFunc(records, func(decoded Record) bool { return decoded.table == nil })
	return batch
}

// decodeEnvelope sets the result at index, and returns the zero Record for a rejected one.
func (w *Writer) decodeEnvelope(batch *Batch, index int, envelope api.RecordEnvelope) Record {
	// The router's recovery does not reach this goroutine, and one record must not stop the process.
	defer func() {
		if cause := recover(); cause != nil {
			batch.rejectRecord(index, fmt.Errorf("payload could not be validated: %v", cause))
		}
	}()
	var input object
	if err := json.Unmarshal(envelope.Payload, &input); err != nil {
		batch.rejectRecord(index, errors.New("payload must be a JSON object with finite numbers"))
		return Record{}
	}
	id, _ := input["id"].(string)
	batch.Results[index] = api.SyncResult{ID: id, Status: api.SyncResultStatusAccepted}
	decoded, err := w.decodeRecord(envelope.Table, input)
	if err != nil {
		batch.rejectRecord(index, err)
		return Record{}
	}
	decoded.index = index
	return decoded
}

func (w *Writer) decodeRecord(tableName string, input object) (Record, error) {
	schema, isKnown := w.schemas[tableName]
	if !isKnown {
		return Record{}, fmt.Errorf("table %.40q is unknown", tableName)
	}
	fields, err := normalizeObject(schema.fields, input)
	if err != nil {
		return Record{}, err
	}
	if fields["deletedAt"] != nil && (schema.table.isDeletable == nil || !schema.table.isDeletable(fields)) {
		return Record{}, errors.New("deletedAt is allowed only on manual entries, inactive programs and patch removals")
	}
	if schema.table.validate != nil {
		if err := schema.table.validate(fields); err != nil {
			return Record{}, err
		}
	}
	payload, err := json.Marshal(fields)
	return Record{
		table: schema.table, fields: fields, payload: payload,
		id: uuid.MustParse(fields["id"].(string)), version: int(fields["version"].(float64)),
	}, err
}

func (b *Batch) rejectRecord(index int, reason error) {
	b.Results[index].Status = api.SyncResultStatusRejected
	b.Results[index].Error = new(reason.Error())
}

// getTime returns a time field, or nil when it is null or absent.
func (r Record) getTime(name string) *time.Time {
	text, _ := r.fields[name].(string)
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return nil
	}
	return &parsed
}

// Changes holds the records that a batch has written, by table.
type Changes map[string][]Record

// DecodePayloads returns the changed records of a table as their API type.
func DecodePayloads[T any](changes Changes, tableName string) ([]T, error) {
	payloads := make([]T, len(changes[tableName]))
	for index, changed := range changes[tableName] {
		if err := json.Unmarshal(changed.payload, &payloads[index]); err != nil {
			return nil, fmt.Errorf("decode %s %s: %w", tableName, changed.id, err)
		}
	}
	return payloads, nil
}
