import isDeepEqual from 'fast-deep-equal';

import type { Alarm, GlucoseUnit } from '../api/types';
import { createSerialQueue } from '../platform/serialQueue';
import type { LocalNotification, PlatformAdapters } from '../platform/types';
import {
  createDangerNotification,
  createRecheckNotification,
  createRepeatNotification,
  createWarningNotification,
  DANGER_ID,
  DANGER_REPEAT_ID,
  getWarningId,
  RECHECK_ID,
} from './alarmNotifications';

export type AlarmAdapters = Pick<
  PlatformAdapters,
  'alarmSound' | 'clock' | 'lifecycle' | 'logger' | 'notifications'
>;

export interface AlarmSnapshot {
  dangers: Alarm[];
  warnings: Alarm[];
  unit: GlucoseUnit;
  /** When to remind the wearer to test again, while the latest reading is a low. */
  recheckAtMs: number | null;
}

export interface AlarmOutput {
  /** Brings the OS notifications in line with `snapshot`. */
  updateNotifications(snapshot: AlarmSnapshot): void;
  setSounding(isSounding: boolean): void;
  /** Resolves when every earlier update has reached the OS. */
  flush(): Promise<unknown>;
}

/** Sound and notifications run apart, so a failure or a stall of one never silences the other. */
export function createAlarmOutput(adapters: AlarmAdapters): AlarmOutput {
  const { alarmSound, clock, lifecycle, logger, notifications } = adapters;
  const enqueueSound = createSerialQueue();
  const enqueueNotification = createSerialQueue();
  /** What this process last sent for each notification id; null is a cancellation. */
  const appliedById = new Map<string, LocalNotification | null>();
  let previous: AlarmSnapshot | null = null;

  function applyNotification(id: string, notification: LocalNotification | null): void {
    if (isDeepEqual(appliedById.get(id), notification)) return;
    appliedById.set(id, notification);
    enqueueNotification(() =>
      notification ? notifications.schedule(notification) : notifications.cancel(id),
    ).catch((error) => {
      appliedById.delete(id);
      logger.logError(`updating notification ${id} failed`, error);
    });
  }

  function updateDangers({ dangers, unit }: AlarmSnapshot): void {
    const [first] = dangers;
    const notification = first ? createDangerNotification(first, dangers.length - 1, unit) : null;
    // In the foreground the alarm screen shows it; the repeat covers a process that is then killed.
    applyNotification(DANGER_ID, lifecycle.isInForeground() ? null : notification);
    applyNotification(DANGER_REPEAT_ID, notification && createRepeatNotification(notification));
  }

  function updateWarnings({ warnings, unit }: AlarmSnapshot): void {
    // The warnings of the first snapshot were announced by the process that raised them.
    if (!previous) return;
    const knownIds = new Set(previous.warnings.map((alarm) => alarm.id));
    const newestByType = new Map(warnings.map((alarm) => [alarm.type, alarm]));
    for (const alarm of newestByType.values()) {
      if (knownIds.has(alarm.id)) continue;
      applyNotification(
        getWarningId(alarm.type),
        createWarningNotification(alarm, unit, clock.getTimeMs()),
      );
    }
    for (const { type } of previous.warnings) {
      if (!newestByType.has(type)) applyNotification(getWarningId(type), null);
    }
  }

  function updateRecheck({ recheckAtMs }: AlarmSnapshot): void {
    if (recheckAtMs === null) applyNotification(RECHECK_ID, null);
    else if (recheckAtMs > clock.getTimeMs())
      applyNotification(RECHECK_ID, createRecheckNotification(recheckAtMs));
  }

  return {
    updateNotifications(snapshot) {
      updateDangers(snapshot);
      updateWarnings(snapshot);
      updateRecheck(snapshot);
      previous = snapshot;
    },
    setSounding(isSounding) {
      enqueueSound(() => (isSounding ? alarmSound.start() : alarmSound.stop())).catch((error) =>
        logger.logError(`setting the alarm sound to ${isSounding} failed`, error),
      );
    },
    flush: () =>
      Promise.all([
        enqueueSound(async () => undefined),
        enqueueNotification(async () => undefined),
      ]),
  };
}
