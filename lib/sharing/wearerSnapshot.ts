import { groupRecords, toTableRecords, type RecordSet } from '../api/recordSet';
import type { Alert, Device, WearerStatus } from '../api/types';
import { toSupportedTimeZone } from '../units/dateFormat';
import { DEFAULT_SETTINGS } from '../units/defaultSettings';
import { isStale } from '../units/time';

/** A `WearerStatus` with its records grouped. */
export interface WearerSnapshot {
  id: string;
  name: string;
  lastSyncAt: string | null;
  alerts: Alert[];
  records: RecordSet;
  settings: typeof DEFAULT_SETTINGS;
  /** Null before the first patch and after a removal. */
  patch: Device | null;
}

export type SilentDevice = { kind: 'phone' | 'patch'; lastContactAt: string } | { kind: 'unknown' };

export function toWearerSnapshot(status: WearerStatus): WearerSnapshot {
  const records = groupRecords(toTableRecords(status.records));
  const settings = records.settings ?? DEFAULT_SETTINGS;
  const patches = records.devices.filter(
    ({ kind, state }) => kind === 'patch' && state !== 'removed',
  );
  return {
    id: status.id,
    name: status.displayName,
    lastSyncAt: status.lastSyncAt,
    alerts: status.alerts,
    records,
    settings: { ...settings, timeZone: toSupportedTimeZone(settings.timeZone) },
    patch: patches.at(-1) ?? null,
  };
}

export function findOpenNoDataAlert(alerts: readonly Alert[]): Alert | undefined {
  return alerts.find(({ kind, closedAt }) => kind === 'no_data' && !closedAt);
}

/**
 * Returns the device that has been silent for over 15 minutes, and when it was last heard. The
 * server's no-data alert counts too: a wrong clock on either phone makes old times look recent,
 * and the device is then `unknown`.
 */
export function findSilentDevice(
  { alerts, lastSyncAt, patch }: WearerSnapshot,
  nowMs: number,
): SilentDevice | null {
  if (lastSyncAt && isStale(lastSyncAt, nowMs)) return { kind: 'phone', lastContactAt: lastSyncAt };
  if (patch?.lastSeenAt && isStale(patch.lastSeenAt, nowMs)) {
    return { kind: 'patch', lastContactAt: patch.lastSeenAt };
  }
  return findOpenNoDataAlert(alerts) ? { kind: 'unknown' } : null;
}
