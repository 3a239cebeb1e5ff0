import { randomUUID } from 'node:crypto';

import type {
  Alarm,
  Alert,
  Bolus,
  Device,
  Share,
  TableRecord,
  WearerStatus,
} from '../../api/types';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoTime } from '../../units/time';

export const NOW_MS = Date.parse('2027-01-10T13:42:00Z');
export const GUARDIAN_ID = 'dana';

const PATCH_ID = 'patch';

function createHeader() {
  return { id: randomUUID(), version: 1 };
}

export function getPastTime(ageMin: number): string {
  return toIsoTime(NOW_MS - ageMin * MINUTE_MS);
}

export function buildReading(valueMgdl: number, ageMin: number): TableRecord<'glucose_readings'> {
  return {
    table: 'glucose_readings',
    payload: {
      ...createHeader(),
      valueMgdl,
      source: 'meter',
      takenAt: getPastTime(ageMin),
      deviceId: null,
      meterLimit: null,
      isTimeEstimated: false,
    },
  };
}

export function buildCarbs(grams: number, ageMin: number): TableRecord {
  return { table: 'carb_entries', payload: { ...createHeader(), grams, at: getPastTime(ageMin) } };
}

export function buildExercise(minutes: number, ageMin: number): TableRecord {
  const payload = {
    ...createHeader(),
    minutes,
    intensity: 'moderate' as const,
    at: getPastTime(ageMin),
  };
  return { table: 'exercise_entries', payload };
}

export function buildBolus(
  units: number,
  ageMin: number,
  overrides: Partial<Bolus> = {},
): TableRecord {
  return {
    table: 'boluses',
    payload: {
      ...createHeader(),
      requestedU: units,
      deliveredU: units,
      state: 'completed',
      carbsG: null,
      glucoseMgdl: null,
      startedAt: getPastTime(ageMin),
      endedAt: getPastTime(ageMin),
      source: 'patch',
      deviceId: PATCH_ID,
      isUnconfirmed: false,
      hasInvalidReport: false,
      stopReason: null,
      ...overrides,
    },
  };
}

/** A patch that has delivered 0.8 U/h for a day. */
export function buildPatch(overrides: Partial<Device> = {}): TableRecord[] {
  const startedAt = toIsoTime(NOW_MS - DAY_MS);
  return [
    {
      table: 'devices',
      payload: {
        id: PATCH_ID,
        version: 1,
        kind: 'patch',
        hwAddress: 'C0:00:00:00:00:01',
        serial: 'KP-1042',
        pairedAt: startedAt,
        state: 'active',
        reservoirU: 98,
        batteryPct: 82,
        activatedAt: startedAt,
        lastSeenAt: getPastTime(0),
        ...overrides,
      },
    },
    {
      table: 'basal_events',
      payload: {
        ...createHeader(),
        type: 'program_start',
        rateUh: 0.8,
        at: startedAt,
        deviceId: PATCH_ID,
        seq: 1,
        segments: [{ startHour: 0, rateUh: 0.8 }],
        expiresAt: toIsoTime(NOW_MS + 48 * HOUR_MS),
      },
    },
  ];
}

/** A temporary basal of one hour on the patch of `buildPatch`. */
export function buildTempBasal(percent: number, ageMin: number): TableRecord {
  return {
    table: 'basal_events',
    payload: {
      ...createHeader(),
      type: 'temp_start',
      rateUh: (0.8 * percent) / 100,
      at: getPastTime(ageMin),
      deviceId: PATCH_ID,
      seq: 2,
      percent,
      durationMin: 60,
    },
  };
}

export function buildAlert(
  kind: Alert['kind'],
  ageMin: number,
  overrides: Partial<Alert> = {},
): Alert {
  return {
    id: createHeader().id,
    wearerId: 'mia',
    kind,
    alarm: null,
    createdAt: getPastTime(ageMin),
    closedAt: null,
    isOpen: true,
    deliveries: [{ guardianId: GUARDIAN_ID, guardianName: 'Dana', state: 'sent' }],
    responses: [],
    ...overrides,
  };
}

/** An open alert for a low of 65 mg/dL, unless the overrides say otherwise. */
export function buildAlarmAlert(
  ageMin: number,
  alarmOverrides: Partial<Alarm> = {},
  overrides: Partial<Alert> = {},
): Alert {
  const alarm: Alarm = {
    ...createHeader(),
    type: 'low_glucose',
    severity: 'danger',
    value: '65',
    raisedAt: getPastTime(ageMin),
    ackAt: null,
    resolvedAt: null,
    sourceId: null,
    ...alarmOverrides,
  };
  return buildAlert('alarm', ageMin, { id: alarm.id, alarm, ...overrides });
}

export function buildResponse(guardianName: string, ageMin: number): Alert['responses'][number] {
  return { guardianId: guardianName.toLowerCase(), guardianName, respondedAt: getPastTime(ageMin) };
}

export function buildWearer(
  displayName: string,
  overrides: Partial<WearerStatus> = {},
): WearerStatus {
  return {
    id: displayName.toLowerCase(),
    displayName,
    lastSyncAt: getPastTime(0),
    records: [],
    alerts: [],
    ...overrides,
  };
}

/** An active share from Mia to Dana, unless the overrides say otherwise. */
export function buildShare(overrides: Partial<Share> = {}): Share {
  return {
    id: createHeader().id,
    wearerId: 'mia',
    wearerName: 'Mia',
    guardianId: GUARDIAN_ID,
    guardianName: 'Dana',
    inviteEmail: 'dana@example.com',
    state: 'active',
    createdAt: toIsoTime(NOW_MS - DAY_MS),
    inviteExpiresAt: toIsoTime(NOW_MS + 6 * DAY_MS),
    endedAt: null,
    isGuardianReachable: true,
    ...overrides,
  };
}
