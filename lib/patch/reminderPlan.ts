import { calculateDailyUnits } from '../dosing/basalProgram';
import type { LocalNotification } from '../platform/types';
import { describeAlarm } from '../report/alarmText';
import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS, SECOND_MS } from '../units/time';
import { findInterruption, planAlarms, PLANNED_HOUR_COUNT } from './patchAlarms';
import {
  getLastSeenMs,
  getPhoneClockLeadMs,
  isPaired,
  type PairedModel,
  type PatchModel,
} from './patchModel';
import { getExpiresAtMs, hasPatchStopped } from './selectors';

/** A running app raises the alarm within this time and cancels the notification. */
const ALARM_FALLBACK_DELAY_MS = 5 * SECOND_MS;
const FIRST_SUSPEND_REMINDER_MS = 30 * MINUTE_MS;
const SUSPEND_REMINDER_INTERVAL_MS = 15 * MINUTE_MS;
const SUSPEND_REMINDER_COUNT = 8;
const EXPIRY_REMINDER_LEAD_MS = 4 * HOUR_MS;
const EVENING_TIME_OF_DAY_MS = 20 * HOUR_MS;
const NIGHT_DURATION_MS = 12 * HOUR_MS;

export type Reminder = LocalNotification & { fireAtMs: number };

function listIndexedIds(name: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `patch.${name}.${index}`);
}

/** Every id that `planReminders` uses, so that a new process can cancel an earlier one's. */
export const REMINDER_IDS = [
  'patch.expiry',
  'patch.night',
  ...listIndexedIds('suspended', SUSPEND_REMINDER_COUNT),
  ...listIndexedIds('lost_connection', 1),
  ...listIndexedIds('patch_expired', 1),
  ...listIndexedIds('delivery_failed', 2),
  ...listIndexedIds('no_delivery', PLANNED_HOUR_COUNT),
];

function planAlarmFallbacks(model: PatchModel, nowMs: number) {
  const alarms = planAlarms(model, nowMs).filter(({ dueAtMs }) => dueAtMs > nowMs);
  return alarms.map((alarm): Reminder => {
    const { title, detail } = describeAlarm(alarm, model.settings.unit);
    const index = alarms.filter(({ type }) => type === alarm.type).indexOf(alarm);
    return {
      id: `patch.${alarm.type}.${index}`,
      title,
      body: `${detail}. Open Kindose now.`,
      channel: alarm.severity === 'danger' ? 'danger' : 'notice',
      fireAtMs: alarm.dueAtMs + ALARM_FALLBACK_DELAY_MS,
      route: '/',
    };
  });
}

/** Starts at the latest reminder that has fired, which therefore stays shown. */
function planSuspendReminders(model: PairedModel, nowMs: number): Reminder[] {
  const sinceMs = findInterruption(model, nowMs)?.sinceMs;
  const isSuspended = model.paired.device.state === 'suspended';
  if (!isSuspended || sinceMs === undefined || model.isUsingInjections) return [];

  const overdueMs = nowMs - sinceMs - FIRST_SUSPEND_REMINDER_MS;
  const firstIndex = Math.max(0, Math.floor(overdueMs / SUSPEND_REMINDER_INTERVAL_MS));
  return Array.from({ length: SUSPEND_REMINDER_COUNT }, (_, offset) => {
    const index = firstIndex + offset;
    const durationMs = FIRST_SUSPEND_REMINDER_MS + index * SUSPEND_REMINDER_INTERVAL_MS;
    return {
      id: `patch.suspended.${index % SUSPEND_REMINDER_COUNT}`,
      title: 'Insulin is still suspended',
      body: `You’ve had no insulin for ${formatDuration(durationMs)}. Resume when you’re ready.`,
      channel: 'notice',
      fireAtMs: sinceMs + durationMs,
      route: '/basal',
    };
  });
}

/** Returns when the active program alone would empty the reservoir. */
function estimateEmptyAtMs({ paired: { device }, programs }: PairedModel): number {
  const dailyU = calculateDailyUnits(programs.find(({ active }) => active)?.segments ?? []);
  if (dailyU === 0 || device.reservoirU === null) return Infinity;
  return getLastSeenMs(device) + (device.reservoirU / dailyU) * DAY_MS;
}

function planReplacementReminders(model: PairedModel, utcOffsetMin: number): Reminder[] {
  const { device } = model.paired;
  const expiresAtMs = getExpiresAtMs(device) + getPhoneClockLeadMs(model, device.id);
  const shared = { channel: 'notice', route: '/patch' } as const;
  const expiryReminder = {
    ...shared,
    id: 'patch.expiry',
    title: `Your patch expires in ${formatDuration(EXPIRY_REMINDER_LEAD_MS)}`,
    body: 'Have a new one ready, so that your insulin doesn’t stop.',
    fireAtMs: expiresAtMs - EXPIRY_REMINDER_LEAD_MS,
  };

  const endMs = Math.min(expiresAtMs, estimateEmptyAtMs(model));
  const sinceEveningMs = (endMs + utcOffsetMin * MINUTE_MS - EVENING_TIME_OF_DAY_MS) % DAY_MS;
  if (sinceEveningMs > NIGHT_DURATION_MS) return [expiryReminder];
  const nightReminder = {
    ...shared,
    id: 'patch.night',
    title: 'Your patch won’t last the night',
    body: `It will ${endMs < expiresAtMs ? 'run out of insulin' : 'expire'} before morning. Replace it before you go to bed.`,
    fireAtMs: endMs - sinceEveningMs,
  };
  return [expiryReminder, nightReminder];
}

/** Returns the OS notifications that must fire even if the app does not run again. */
export function planReminders(model: PatchModel, nowMs: number, utcOffsetMin: number): Reminder[] {
  const fallbacks = planAlarmFallbacks(model, nowMs);
  if (!isPaired(model) || hasPatchStopped(model.paired.device)) return fallbacks;
  const replacementReminders = planReplacementReminders(model, utcOffsetMin);
  return [...fallbacks, ...planSuspendReminders(model, nowMs), ...replacementReminders];
}
