import { tz } from '@date-fns/tz';
import { eachDayOfInterval } from 'date-fns';

import type { TableRecord } from '../../lib/api/types';
import { deriveRecordId } from '../../lib/records/recordIds';
import { DEFAULT_SETTINGS } from '../../lib/units/defaultSettings';
import { DAY_MS, MINUTE_MS, toIsoTime } from '../../lib/units/time';
import { DEMO_PROFILES, type DemoProfile } from './demoAccounts';
import { type DemoActivity, planDay } from './demoDays';
import { createPatchRecords, listPatchPeriods } from './demoPatches';
import { SeededRandom } from './seededRandom';

export interface DemoHistoryOptions {
  accountId: string;
  startMs: number;
  endMs: number;
  timeZone?: string;
  profile?: DemoProfile;
  /** Leaves the newest patch active. Otherwise it is removed at `endMs`. */
  isPatchRunning?: boolean;
}

/** Returns a wearer's settings, programs, meter and history. Equal options give equal records. */
export function generateDemoRecords(options: DemoHistoryOptions): TableRecord[] {
  return [...createSetupRecords(options), ...generateDemoHistory(options)];
}

/** Returns the patches, doses, readings, meals, exercise and alarms from `startMs` to `endMs`. */
export function generateDemoHistory({
  accountId,
  startMs,
  endMs,
  timeZone = 'UTC',
  profile = DEMO_PROFILES.mia,
  isPatchRunning = false,
}: DemoHistoryOptions): TableRecord[] {
  const activities = eachDayOfInterval({ start: startMs, end: endMs }, { in: tz(timeZone) })
    .map((midnight) => midnight.getTime())
    .flatMap((midnightMs) => {
      const seed = Math.round(midnightMs / DAY_MS) * 7919 + profile.seed;
      return planDay(midnightMs, profile, new SeededRandom(seed));
    })
    .filter(({ timeMs }) => timeMs > startMs && timeMs < endMs);

  const context = { accountId, timeZone, program: profile.programs[0] };
  return [
    ...listPatchPeriods(startMs, endMs, isPatchRunning).flatMap((period) =>
      createPatchRecords(period, activities, context),
    ),
    ...activities.flatMap((activity) => createEntryRecords(activity, accountId, endMs)),
  ];
}

function getMeterId(accountId: string): string {
  return deriveRecordId(accountId, 'demo-meter');
}

function createSetupRecords({
  accountId,
  startMs,
  timeZone = 'UTC',
  profile = DEMO_PROFILES.mia,
}: DemoHistoryOptions): TableRecord[] {
  const startedAt = toIsoTime(startMs);
  const settings = { ...DEFAULT_SETTINGS, ...profile.therapy, timeZone, changedAt: startedAt };
  return [
    { table: 'settings', payload: { ...settings, id: accountId, version: 1 } },
    ...profile.programs.map((program, index): TableRecord => ({
      table: 'basal_programs',
      payload: {
        ...program,
        id: deriveRecordId(accountId, 'demo-program', index),
        version: 1,
        active: index === 0,
      },
    })),
    {
      table: 'devices',
      payload: {
        id: getMeterId(accountId),
        version: 1,
        kind: 'meter',
        hwAddress: 'demo-meter',
        serial: 'GM-104233',
        pairedAt: startedAt,
        state: 'removed',
        reservoirU: null,
        batteryPct: null,
        activatedAt: null,
        lastSeenAt: null,
      },
    },
  ];
}

function createEntryRecords(
  activity: DemoActivity,
  accountId: string,
  endMs: number,
): TableRecord[] {
  const header = { id: deriveRecordId(accountId, activity.type, activity.timeMs), version: 1 };
  const at = toIsoTime(activity.timeMs);
  switch (activity.type) {
    case 'carbs':
      return [{ table: 'carb_entries', payload: { ...header, at, grams: activity.grams } }];
    case 'exercise': {
      const { minutes, intensity } = activity;
      return [{ table: 'exercise_entries', payload: { ...header, at, minutes, intensity } }];
    }
    case 'reading': {
      const reading: TableRecord = {
        table: 'glucose_readings',
        payload: {
          ...header,
          valueMgdl: activity.valueMgdl,
          source: 'meter',
          takenAt: at,
          deviceId: getMeterId(accountId),
          meterLimit: null,
          isTimeEstimated: false,
        },
      };
      return [reading, ...createAlarmRecords(header.id, activity, endMs)];
    }
    default:
      return [];
  }
}

function createAlarmRecords(
  readingId: string,
  { timeMs, valueMgdl }: { timeMs: number; valueMgdl: number },
  endMs: number,
): TableRecord[] {
  const isLow = valueMgdl <= DEFAULT_SETTINGS.lowAlert;
  if (!isLow && valueMgdl < DEFAULT_SETTINGS.highAlert) return [];
  const getLaterTime = (delayMin: number) =>
    toIsoTime(Math.min(endMs, timeMs + delayMin * MINUTE_MS));
  return [
    {
      table: 'alarms',
      payload: {
        id: deriveRecordId(readingId, 'alarm'),
        version: 1,
        type: isLow ? 'low_glucose' : 'high_glucose',
        severity: 'danger',
        value: String(valueMgdl),
        raisedAt: toIsoTime(timeMs),
        ackAt: getLaterTime(1),
        resolvedAt: getLaterTime(isLow ? 17 : 120),
        sourceId: readingId,
      },
    },
  ];
}
