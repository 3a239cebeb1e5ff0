package tests

import (
	"maps"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"

	"kindose/server/api"
)

const day = 24 * time.Hour

type testRecord struct {
	Table   string `json:"table"`
	Payload object `json:"payload"`
}

func mergeFields(base, overrides object) object {
	merged := maps.Clone(base)
	maps.Copy(merged, overrides)
	return merged
}

func newRecord(table string, fields object) testRecord {
	return testRecord{Table: table, Payload: mergeFields(object{"id": uuid.New(), "version": 1}, fields)}
}

func (r testRecord) getID() uuid.UUID { return r.Payload["id"].(uuid.UUID) }

// withFields returns a copy with other fields and the same version.
func (r testRecord) withFields(fields object) testRecord {
	return testRecord{Table: r.Table, Payload: mergeFields(r.Payload, fields)}
}

// revise returns the next version.
func (r testRecord) revise(fields object) testRecord {
	return r.withFields(mergeFields(object{"version": r.Payload["version"].(int) + 1}, fields))
}

// getTime returns the time at an offset from the fake clock.
func (s *testServer) getTime(offset time.Duration) api.Timestamp {
	return api.Timestamp(s.clock.Now().Add(offset))
}

func (s *testServer) newPeriod(startOffset, endOffset time.Duration) url.Values {
	return url.Values{
		"startTime": {s.clock.Now().Add(startOffset).Format(time.RFC3339)},
		"endTime":   {s.clock.Now().Add(endOffset).Format(time.RFC3339)},
	}
}

func newCarbs(grams int, at api.Timestamp) testRecord {
	return newRecord("carb_entries", object{"grams": grams, "at": at})
}

func newReading(valueMgdl int, at api.Timestamp) testRecord {
	return newRecord("glucose_readings", object{"valueMgdl": valueMgdl, "source": "meter", "takenAt": at})
}

func newAlarm(alarmType api.AlarmType, value string, at api.Timestamp) testRecord {
	return newRecord("alarms", object{"type": alarmType, "severity": "danger", "value": value, "raisedAt": at})
}

func newLowAlarm(value string, at api.Timestamp) testRecord {
	return newAlarm(api.AlarmTypeLowGlucose, value, at)
}

func newPatch(at api.Timestamp) testRecord {
	return newRecord("devices", object{"kind": "patch", "hwAddress": "AA:01", "serial": "P-1", "pairedAt": at, "state": "active", "lastSeenAt": at})
}

func newBolus(at api.Timestamp) testRecord {
	return newRecord("boluses", object{"requestedU": 2, "deliveredU": 2, "state": "completed", "startedAt": at})
}

func newBasalEvent(patch testRecord, at api.Timestamp) testRecord {
	return newRecord("basal_events", object{"type": "program_start", "rateUh": 0.8, "at": at, "deviceId": patch.getID(), "seq": 1})
}

func newProgram() testRecord {
	return newRecord("basal_programs", object{"name": "Weekday", "active": true, "segments": []object{{"startHour": 0, "rateUh": 0.8}}})
}

func newSettings(lowAlert int) testRecord {
	return newRecord("settings", object{
		"unit": "mgdl", "maxBolus": 10, "maxBasal": 2, "lowAlert": lowAlert, "highAlert": 250, "insulinActionHours": 4,
	})
}

func newRecordOfEachTable(at api.Timestamp) []testRecord {
	patch := newPatch(at)
	return []testRecord{
		newSettings(70), patch, newReading(65, at), newBolus(at), newProgram(), newBasalEvent(patch, at), newCarbs(40, at),
		newRecord("temp_basals", object{"percent": 50, "durationMin": 60, "startedAt": at, "state": "running", "deviceId": patch.getID()}),
		newRecord("exercise_entries", object{"minutes": 30, "intensity": "light", "at": at}),
		newLowAlarm("65", at),
	}
}

func listRecordIDs(records ...testRecord) (ids []uuid.UUID) {
	for _, fixture := range records {
		ids = append(ids, fixture.getID())
	}
	return ids
}

func listEnvelopeIDs(t *testing.T, envelopes []api.RecordEnvelope) (ids []uuid.UUID) {
	t.Helper()
	for _, envelope := range envelopes {
		ids = append(ids, decodeJSON[api.RecordHeader](t, envelope.Payload).ID)
	}
	return ids
}
