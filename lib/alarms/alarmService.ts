import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { Alarm } from '../api/types';
import { createSerialQueue } from '../platform/serialQueue';
import type { Unsubscribe } from '../platform/types';
import { readLatestReading } from '../records/readingQueries';
import { readSettings } from '../records/settingsQueries';
import type { RecordReader, RecordStore } from '../records/types';
import { SECOND_MS } from '../units/time';
import { createTestNotification, getRecheckTimeMs, TEST_ALARM_ID } from './alarmNotifications';
import { createAlarmOutput, type AlarmAdapters, type AlarmSnapshot } from './alarmOutput';
import { dequeueAlarm, listOpenAlarms, saveAcknowledgement } from './alarmRecords';
import type { AlarmService, AlarmState } from './types';

const WATCHED_TABLES = ['alarms', 'glucose_readings', 'settings'] as const;
const RETRY_DELAY_MS = 2 * SECOND_MS;

async function readRecheckTimeMs(reader: RecordReader, nowMs: number): Promise<number | null> {
  const latest = await readLatestReading(reader, nowMs);
  if (!latest) return null;
  const [lowAlarm] = await reader.listRecords('alarms', {
    where: { sourceId: latest.id, type: 'low_glucose', severity: 'danger', resolvedAt: null },
    limit: 1,
  });
  return lowAlarm ? getRecheckTimeMs(lowAlarm) : null;
}

export async function startAlarmService({
  adapters,
  records,
}: {
  adapters: AlarmAdapters;
  records: RecordStore;
}): Promise<AlarmService> {
  const { clock, lifecycle, logger, notifications } = adapters;
  const state = createStore<AlarmState>(() => ({
    dangers: [],
    warnings: [],
    testAlarmAtMs: null,
    isTestAlarmOpen: false,
  }));
  const output = createAlarmOutput(adapters);
  const enqueue = createSerialQueue();
  /** Kept in memory too, so that a danger can be silenced while SQLite fails. */
  const acknowledgedIds = new Set<string>();
  const unsavedAckTimesMs = new Map<string, number>();
  let details: Pick<AlarmSnapshot, 'unit' | 'recheckAtMs'> | null = null;
  let cancelRetry: Unsubscribe | null = null;
  let cancelTestTimer: Unsubscribe | null = null;

  function updateSound(): void {
    const { dangers, isTestAlarmOpen } = state.getState();
    output.setSounding(dangers.length > 0 || isTestAlarmOpen);
  }

  function publishAlarms(alarms: Alarm[]): void {
    const dangers = alarms.filter(
      ({ id, severity }) => severity === 'danger' && !acknowledgedIds.has(id),
    );
    const warnings = alarms.filter((alarm) => alarm.severity === 'warning');
    if (!isDeepEqual(state.getState().dangers, dangers)) state.setState({ dangers });
    if (!isDeepEqual(state.getState().warnings, warnings)) state.setState({ warnings });
  }

  function updateNotifications(): void {
    const { dangers, warnings } = state.getState();
    if (details) output.updateNotifications({ dangers, warnings, ...details });
  }

  async function saveAcknowledgements(): Promise<void> {
    for (const [alarmId, ackAtMs] of unsavedAckTimesMs) {
      await records.transact((transaction) => saveAcknowledgement(transaction, alarmId, ackAtMs));
      unsavedAckTimesMs.delete(alarmId);
    }
  }

  function refreshAlarms(): Promise<void> {
    return enqueue(async () => {
      // Read first and in one turn, so that the screen does not wait behind the commit's other reads.
      publishAlarms(await records.read(listOpenAlarms));
      const { unit } = await readSettings(records);
      details = { unit, recheckAtMs: await readRecheckTimeMs(records, clock.getTimeMs()) };
      updateNotifications();
      // Last, so that a failing write hides no new alarm.
      await saveAcknowledgements();
    });
  }

  function refreshWithRetry(): Promise<void> {
    return refreshAlarms().catch((error) => {
      logger.logError('refreshing the open alarms failed', error);
      cancelRetry?.();
      cancelRetry = clock.startTimer(() => void refreshWithRetry(), RETRY_DELAY_MS);
    });
  }

  function openDueTestAlarm(): void {
    const { testAlarmAtMs } = state.getState();
    if (testAlarmAtMs !== null && testAlarmAtMs <= clock.getTimeMs())
      state.setState({ isTestAlarmOpen: true });
  }

  const subscriptions = [
    state.subscribe((current, previous) => {
      const hasChanged =
        current.dangers !== previous.dangers ||
        current.isTestAlarmOpen !== previous.isTestAlarmOpen;
      if (hasChanged) updateSound();
    }),
    records.subscribe(({ changedTables }) => {
      if (WATCHED_TABLES.some((table) => changedTables.has(table))) void refreshWithRetry();
    }),
    lifecycle.subscribe((isInForeground) => {
      openDueTestAlarm();
      // The OS can refuse or interrupt the sound in the background.
      if (isInForeground) updateSound();
      void refreshWithRetry();
    }),
  ];

  async function stop(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await enqueue(async () => undefined);
    cancelRetry?.();
    cancelTestTimer?.();
    output.setSounding(false);
    await output.flush();
  }

  try {
    await refreshAlarms();
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    state,
    stop,
    async acknowledgeAlarm(alarmId) {
      if (!acknowledgedIds.has(alarmId)) unsavedAckTimesMs.set(alarmId, clock.getTimeMs());
      acknowledgedIds.add(alarmId);
      const { dangers, warnings } = state.getState();
      publishAlarms([...dangers, ...warnings]);
      updateNotifications();
      await refreshWithRetry();
      return { isSaved: !unsavedAckTimesMs.has(alarmId) };
    },
    async dismissWarning(alarmId) {
      await records.transact(async (transaction) => {
        // The warning can have risen to a danger since the screen drew it.
        const alarm = await transaction.getRecord('alarms', alarmId);
        if (alarm?.severity === 'warning') await dequeueAlarm(transaction, alarmId);
      });
      await refreshAlarms();
    },
    async scheduleTestAlarm(delayMs) {
      const testAlarmAtMs = clock.getTimeMs() + delayMs;
      await notifications.schedule(createTestNotification(testAlarmAtMs));
      cancelTestTimer?.();
      cancelTestTimer = clock.startTimer(
        () => state.setState({ isTestAlarmOpen: true }),
        testAlarmAtMs - clock.getTimeMs(),
      );
      state.setState({ testAlarmAtMs });
    },
    async clearTestAlarm() {
      cancelTestTimer?.();
      state.setState({ testAlarmAtMs: null, isTestAlarmOpen: false });
      await notifications.cancel(TEST_ALARM_ID);
    },
  };
}
