import { tzOffset } from '@date-fns/tz';

import type { BasalEvent, BasalSegment, TableRecord } from '../../lib/api/types';
import { deriveRecordId } from '../../lib/records/recordIds';
import { fromMilliunits, toMilliunits } from '../../lib/units/insulin';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '../../lib/units/time';
import type { DemoProgram } from './demoAccounts';
import type { DemoActivity } from './demoDays';

export interface PatchPeriod {
  startMs: number;
  endMs: number;
  isRunning: boolean;
}

interface PatchContext {
  accountId: string;
  timeZone: string;
  program: DemoProgram;
}

export const PATCH_LIFE_MS = 72 * HOUR_MS;
const CHANGE_DURATION_MS = 10 * MINUTE_MS;
const NEWEST_PATCH_AGE_MS = 28 * HOUR_MS;
const FILL_U = 160;
const BOLUS_DURATION_MS_PER_U = 40_000;

/** Divides a period into patches that are changed every three days, oldest first. */
export function listPatchPeriods(startMs: number, endMs: number, isRunning: boolean) {
  const periods: PatchPeriod[] = [];
  let period = { startMs: endMs - NEWEST_PATCH_AGE_MS, endMs, isRunning };
  while (period.endMs > startMs) {
    periods.unshift({ ...period, startMs: Math.max(startMs, period.startMs) });
    period = {
      startMs: period.startMs - PATCH_LIFE_MS,
      endMs: period.startMs - CHANGE_DURATION_MS,
      isRunning: false,
    };
  }
  return periods;
}

/** Returns one patch, with its basal events and the doses of `activities` that fit its period. */
export function createPatchRecords(
  { startMs, endMs, isRunning }: PatchPeriod,
  activities: DemoActivity[],
  { accountId, timeZone, program }: PatchContext,
): TableRecord[] {
  const deviceId = deriveRecordId(accountId, 'demo-patch', startMs);
  const utcOffsetMin = tzOffset(timeZone, new Date(startMs));
  const getRateUh = (timeMs: number) => findRateUh(program.segments, timeMs, utcOffsetMin);
  const records: TableRecord[] = [];
  let usedU = (getRateUh(startMs) * (endMs - startMs)) / HOUR_MS;
  let seq = 0;

  const addEvent = (
    timeMs: number,
    event: Omit<BasalEvent, 'id' | 'version' | 'at' | 'deviceId' | 'seq'>,
  ) => {
    seq += 1;
    const header = { id: deriveRecordId(deviceId, seq), version: 1, deviceId, seq };
    records.push({
      table: 'basal_events',
      payload: { ...header, ...event, at: toIsoTime(timeMs) },
    });
  };

  addEvent(startMs, {
    type: 'program_start',
    rateUh: getRateUh(startMs),
    segments: program.segments,
    programName: program.name,
    utcOffsetMin,
    expiresAt: toIsoTime(startMs + PATCH_LIFE_MS),
  });

  for (const activity of activities) {
    if (activity.type !== 'bolus' && activity.type !== 'temp_basal') continue;
    const { timeMs } = activity;
    const endedAtMs =
      timeMs +
      (activity.type === 'bolus'
        ? Math.round(activity.units * BOLUS_DURATION_MS_PER_U)
        : activity.durationMin * MINUTE_MS);
    if (timeMs <= startMs || endedAtMs >= endMs) continue;
    const common = {
      id: deriveRecordId(deviceId, activity.type, timeMs),
      version: 1,
      deviceId,
      startedAt: toIsoTime(timeMs),
      endedAt: toIsoTime(endedAtMs),
    };

    if (activity.type === 'bolus') {
      usedU += activity.units;
      records.push({
        table: 'boluses',
        payload: {
          ...common,
          requestedU: activity.units,
          deliveredU: activity.units,
          carbsG: activity.carbsG,
          glucoseMgdl: activity.glucoseMgdl,
          state: 'completed',
          source: 'patch',
          isUnconfirmed: false,
          hasInvalidReport: false,
          stopReason: null,
        },
      });
    } else {
      const { percent, durationMin } = activity;
      const rateUh = fromMilliunits((toMilliunits(getRateUh(timeMs)) * percent) / 100);
      records.push({
        table: 'temp_basals',
        payload: { ...common, percent, durationMin, state: 'ended' },
      });
      addEvent(timeMs, { type: 'temp_start', rateUh, percent, durationMin });
      addEvent(endedAtMs, { type: 'temp_end', rateUh: getRateUh(endedAtMs) });
    }
  }

  if (!isRunning) addEvent(endMs, { type: 'suspend', rateUh: 0, reason: 'deactivated' });

  const device: TableRecord = {
    table: 'devices',
    payload: {
      id: deviceId,
      version: 1,
      kind: 'patch',
      hwAddress: `demo-${deviceId.slice(0, 8)}`,
      serial: `KP-${deviceId.slice(0, 6).toUpperCase()}`,
      pairedAt: toIsoTime(startMs),
      activatedAt: toIsoTime(startMs),
      lastSeenAt: toIsoTime(endMs),
      state: isRunning ? 'active' : 'removed',
      reservoirU: Math.max(0, Math.round(FILL_U - usedU)),
      batteryPct: Math.round(100 - (45 * (endMs - startMs)) / PATCH_LIFE_MS),
    },
  };
  return [device, ...records];
}

function findRateUh(segments: BasalSegment[], timeMs: number, utcOffsetMin: number): number {
  const hour = new Date(timeMs + utcOffsetMin * MINUTE_MS).getUTCHours();
  return segments.filter((segment) => segment.startHour <= hour).at(-1)?.rateUh ?? 0;
}
