import type { StoreApi } from 'zustand/vanilla';

import type { Alarm } from '../api/types';

export type AlarmType = Alarm['type'];

export interface AlarmState {
  /** Dangers that await acknowledgement: lows first, then oldest first within a type. */
  dangers: Alarm[];
  /** Warnings that are neither dismissed nor resolved, in the same order. */
  warnings: Alarm[];
  /** When the test alarm fires, in epoch milliseconds, until it is cleared. */
  testAlarmAtMs: number | null;
  isTestAlarmOpen: boolean;
}

export interface AlarmService {
  state: StoreApi<AlarmState>;
  /**
   * Closes one danger at once and sets its `ackAt`. Every other alarm stays open. A failed write
   * is retried until it succeeds.
   */
  acknowledgeAlarm(alarmId: string): Promise<{ isSaved: boolean }>;
  /** Hides a warning on this phone. It opens again if it rises to a danger. */
  dismissWarning(alarmId: string): Promise<void>;
  /** Runs the sound, notifications and screen of a danger after `delayMs`. Stores no record. */
  scheduleTestAlarm(delayMs: number): Promise<void>;
  /** Cancels a scheduled test alarm or closes an open one. */
  clearTestAlarm(): Promise<void>;
  /** Stops the sound and the timers. OS notifications stay scheduled. */
  stop(): Promise<void>;
}
