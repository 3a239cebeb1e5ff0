import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../platform/serialQueue';
import type { Unsubscribe } from '../platform/types';
import { readSettings } from '../records/settingsQueries';
import type { RecordReader, RecordStore } from '../records/types';
import { SECOND_MS } from '../units/time';
import { createTestNotification, getRecheckTimeMs, TEST_ALARM_ID } from './alarmNotifications';
import { createAlarmOutput, type AlarmAdapters } from './alarmOutput';
import { dequeueAlarm, listOpenAlarms, saveAcknowledgement } from './alarmRecords';
import type { AlarmService, AlarmState } from './types';

const WATCHED_TABLES = ['alarms', 'glucose_readings', 'settings'] as const;
const RETRY_DELAY_MS = 2 * SECOND_MS;

async function readRecheckTimeMs(reader: RecordReader): Promise<number | null> {
  const [latest] = await reader.listRecords('glucose_readings', { isNewestFirst: true, limit: 1 });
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
  let cancelRetry: Unsubscribe | null = null;
  let cancelTestTimer: Unsubscribe | null = null;

  function updateSound(): void {
    const { dangers, isTestAlarmOpen } = state.getState();
    output.setSounding(dangers.length > 0 || isTestAlarmOpen);
  }

  function refreshAlarms(): Promise<void> {
    return enqueue(async () => {
      // Read first and in one turn, so that the screen does not wait behind the commit's other reads.
      const alarms = await records.read(listOpenAlarms);
      const dangers = alarms.filter((alarm) => alarm.severity === 'danger');
      const warnings = alarms.filter((alarm) => alarm.severity === 'warning');
      if (!isDeepEqual(state.getState().dangers, dangers)) state.setState({ dangers });
      if (!isDeepEqual(state.getState().warnings, warnings)) state.setState({ warnings });

      const { unit } = await readSettings(records);
      const recheckAtMs = await readRecheckTimeMs(records);
      output.updateNotifications({ dangers, warnings, unit, recheckAtMs });
    });
  }

  function refreshWithRetry(): void {
    cancelRetry?.();
    refreshAlarms().catch((error) => {
      logger.logError('reading the open alarms failed', error);
      cancelRetry = clock.startTimer(refreshWithRetry, RETRY_DELAY_MS);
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
      if (WATCHED_TABLES.some((table) => changedTables.has(table))) refreshWithRetry();
    }),
    lifecycle.subscribe((isInForeground) => {
      openDueTestAlarm();
      // The OS can refuse or interrupt the sound in the background.
      if (isInForeground) updateSound();
      refreshWithRetry();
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
      await records.transact((transaction) =>
        saveAcknowledgement(transaction, alarmId, clock.getTimeMs()),
      );
      await refreshAlarms();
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
