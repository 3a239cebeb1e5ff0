import { groupRecords } from '../../api/recordSet';
import { DEFAULT_SETTINGS } from '../../units/defaultSettings';
import { HOUR_MS, toIsoTime } from '../../units/time';

const toTime = (time) => new Date(time).toISOString();

function createRecord(table, fields) {
  return { table, payload: { id: crypto.randomUUID(), version: 1, ...fields } };
}

export function createPeriod(start, end) {
  return { start: new Date(start), end: new Date(end) };
}

export function createRecordSet(...records) {
  return groupRecords(records.flat());
}

export function createSettings(fields = {}) {
  return createRecord('settings', { ...DEFAULT_SETTINGS, ...fields });
}

export function createReading(time, valueMgdl, fields = {}) {
  return createRecord('glucose_readings', {
    takenAt: toTime(time),
    valueMgdl,
    source: 'meter',
    meterLimit: null,
    ...fields,
  });
}

export function createBolus(time, units, fields = {}) {
  return createRecord('boluses', {
    startedAt: toTime(time),
    requestedU: units,
    deliveredU: units,
    state: 'completed',
    source: 'patch',
    ...fields,
  });
}

export function createCarbs(time, grams) {
  return createRecord('carb_entries', { at: toTime(time), grams });
}

export function createExercise(time, minutes) {
  return createRecord('exercise_entries', { at: toTime(time), minutes, intensity: 'moderate' });
}

export function createAlarm(time, type, value, fields = {}) {
  return createRecord('alarms', {
    raisedAt: toTime(time),
    type,
    value,
    severity: 'danger',
    ...fields,
  });
}

/** Returns a new patch's events: a flat program from `time`, then each of `laterEvents`. */
export function createPatchEvents(time, rateUh, laterEvents = [], programFields = {}) {
  const deviceId = crypto.randomUUID();
  const programStart = {
    type: 'program_start',
    at: time,
    rateUh,
    segments: [{ startHour: 0, rateUh }],
    utcOffsetMin: 0,
    expiresAt: toIsoTime(new Date(time).getTime() + 72 * HOUR_MS),
    ...programFields,
  };
  return [programStart, ...laterEvents].map((event, index) =>
    createRecord('basal_events', {
      rateUh: 0,
      ...event,
      at: toTime(event.at),
      deviceId,
      seq: index + 1,
    }),
  );
}
