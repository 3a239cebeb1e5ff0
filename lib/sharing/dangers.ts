import type { Alarm, Alert, GlucoseUnit } from '../api/types';
import { describeAlarm } from '../report/alarmText';
import { formatRecentTime } from '../units/dateFormat';
import { formatReading } from '../units/glucose';
import { formatAge, isStale, MINUTE_MS } from '../units/time';
import type { WearerSnapshot } from './wearerSnapshot';

/** A wearer's open alarms of one type: a second low reading is the same emergency. */
export interface Danger {
  wearer: WearerSnapshot;
  /** The newest of them. */
  alarm: Alarm;
  /** Newest first. */
  alerts: Alert[];
}

function getRaisedMs({ alarm, createdAt }: Alert): number {
  return Date.parse(alarm?.raisedAt ?? createdAt);
}

/** The server lists alerts by arrival, so those that were uploaded together have any order. */
export function sortAlertsNewestFirst(alerts: readonly Alert[]): Alert[] {
  return [...alerts].sort((left, right) => getRaisedMs(right) - getRaisedMs(left));
}

/** Returns every wearer's open dangers: lows first, then the newest. */
export function listOpenDangers(wearers: readonly WearerSnapshot[]): Danger[] {
  const dangersByKey = new Map<string, Danger>();
  for (const wearer of wearers) {
    for (const alert of sortAlertsNewestFirst(wearer.alerts)) {
      if (!alert.isOpen || !alert.alarm) continue;
      const key = wearer.id + alert.alarm.type;
      const danger = dangersByKey.get(key) ?? { wearer, alarm: alert.alarm, alerts: [] };
      danger.alerts.push(alert);
      dangersByKey.set(key, danger);
    }
  }
  const getRank = ({ alarm }: Danger) => (alarm.type === 'low_glucose' ? 0 : 1);
  return [...dangersByKey.values()].sort(
    (left, right) =>
      getRank(left) - getRank(right) ||
      Date.parse(right.alarm.raisedAt) - Date.parse(left.alarm.raisedAt),
  );
}

export function hasResponded(alert: Alert, guardianId: string): boolean {
  return alert.responses.some((response) => response.guardianId === guardianId);
}

export function hasSeen(alert: Alert, guardianId: string): boolean {
  return alert.deliveries.some(
    (delivery) => delivery.guardianId === guardianId && delivery.state === 'seen',
  );
}

/** Whether the open app signals the danger: nobody is on it and this guardian has not opened it. */
export function needsSignal({ alerts: [alert] }: Danger, guardianId: string): boolean {
  return alert !== undefined && alert.responses.length === 0 && !hasSeen(alert, guardianId);
}

/** "Mia is low", "Mia: Patch blocked" */
export function formatDangerTitle({ wearer, alarm }: Danger, unit: GlucoseUnit): string {
  if (alarm.type === 'low_glucose') return `${wearer.name} is low`;
  if (alarm.type === 'high_glucose') return `${wearer.name} is high`;
  return `${wearer.name}: ${describeAlarm(alarm, unit).title}`;
}

function describeCarbsSince({ wearer, alarm, alerts }: Danger, nowMs: number): string | null {
  const firstRaisedMs = Date.parse((alerts.at(-1)?.alarm ?? alarm).raisedAt);
  // A typed time has no seconds.
  const startMs = Math.floor(firstRaisedMs / MINUTE_MS) * MINUTE_MS;
  const entries = wearer.records.carbEntries.filter(({ at }) => Date.parse(at) >= startMs);
  if (entries.length === 0) return alarm.type === 'low_glucose' ? 'No carbs logged since.' : null;
  const texts = entries.map(({ grams, at }) => `${grams} g at ${formatRecentTime(at, nowMs)}`);
  return `Carbs: ${texts.join(', ')}.`;
}

function describeReadingSince({ wearer, alarm }: Danger, unit: GlucoseUnit, nowMs: number) {
  const reading = wearer.records.glucoseReadings.at(-1);
  if (!reading || reading.id === alarm.sourceId) return null;
  if (Date.parse(reading.takenAt) <= Date.parse(alarm.raisedAt)) return null;
  return `New reading: ${formatReading(reading, unit)} at ${formatRecentTime(reading.takenAt, nowMs)}.`;
}

/** Tells what the wearer has done since the alarm, a line each: answer, carbs and newest reading. */
export function describeDangerProgress(danger: Danger, unit: GlucoseUnit, nowMs: number): string {
  const { wearer, alarm } = danger;
  const answerText = alarm.ackAt
    ? `${wearer.name} acknowledged at ${formatRecentTime(alarm.ackAt, nowMs)}.`
    : `No answer from ${wearer.name} yet.`;
  // Without it, "no answer" would read as known.
  const silenceText =
    wearer.lastSyncAt &&
    isStale(wearer.lastSyncAt, nowMs) &&
    `Their phone was last heard ${formatAge(wearer.lastSyncAt, nowMs)}.`;
  return [
    answerText,
    describeCarbsSince(danger, nowMs),
    describeReadingSince(danger, unit, nowMs),
    silenceText,
  ]
    .filter(Boolean)
    .join('\n');
}
