import type { Alarm, GlucoseUnit } from '../api/types';
import type { LocalNotification } from '../platform/types';
import { describeAlarm } from '../report/alarmText';
import { formatRecentTime } from '../units/dateFormat';
import { formatCount } from '../units/numbers';
import { MINUTE_MS } from '../units/time';
import { getAlarmAdvice } from './alarmAdvice';
import type { AlarmType } from './types';

// Fixed ids let a restarted app replace or cancel what an earlier process scheduled.
export const DANGER_ID = 'alarm-danger';
export const DANGER_REPEAT_ID = 'alarm-danger-repeat';
export const RECHECK_ID = 'alarm-recheck';
export const TEST_ALARM_ID = 'alarm-test';

/** The shortest interval at which iOS repeats a notification. */
const REPEAT_INTERVAL_SEC = 60;
const RECHECK_DELAY_MS = 15 * MINUTE_MS;

/** One notice for each type, so that a meter's backlog does not fill the notification list. */
export function getWarningId(type: AlarmType): string {
  return `alarm-warning-${type}`;
}

export function createDangerNotification(
  alarm: Alarm,
  otherCount: number,
  unit: GlucoseUnit,
): LocalNotification {
  const { title, detail } = describeAlarm(alarm, unit);
  const others = otherCount > 0 ? ` ${formatCount(otherCount, 'more alarm')} waiting.` : '';
  return {
    id: DANGER_ID,
    channel: 'danger',
    title: `${title}: ${detail}`,
    body: `${getAlarmAdvice(alarm).action} Open Kindose to acknowledge.${others}`,
  };
}

export function createRepeatNotification(danger: LocalNotification): LocalNotification {
  return { ...danger, id: DANGER_REPEAT_ID, repeatIntervalSec: REPEAT_INTERVAL_SEC };
}

export function createWarningNotification(
  alarm: Alarm,
  unit: GlucoseUnit,
  nowMs: number,
): LocalNotification {
  const { title, detail } = describeAlarm(alarm, unit);
  return {
    id: getWarningId(alarm.type),
    channel: 'notice',
    title: `${title}: ${detail}`,
    body: `${formatRecentTime(alarm.raisedAt, nowMs)}. ${getAlarmAdvice(alarm).action}`,
    route: '/',
  };
}

/** The 15 minutes run from the acknowledgement, which is when the wearer treats the low. */
export function getRecheckTimeMs(lowAlarm: Alarm): number {
  return Date.parse(lowAlarm.ackAt ?? lowAlarm.raisedAt) + RECHECK_DELAY_MS;
}

export function createRecheckNotification(fireAtMs: number): LocalNotification {
  return {
    id: RECHECK_ID,
    // The wearer may have fallen asleep after a low at night.
    channel: 'danger',
    title: 'Check your glucose again',
    body: 'It has been 15 minutes since your low. If you’re still low, treat it again.',
    fireAtMs,
    route: '/',
  };
}

export function createTestNotification(fireAtMs: number): LocalNotification {
  return {
    id: TEST_ALARM_ID,
    channel: 'danger',
    title: 'Test alarm',
    body: 'This is how a danger alarm reaches you. Nothing is wrong.',
    fireAtMs,
  };
}
