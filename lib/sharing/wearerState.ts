import type { GlucoseUnit } from '../api/types';
import { describeAlarm, getAlarmGlucose } from '../report/alarmText';
import { GLUCOSE_LEVEL_TONES, type Tone } from '../theme/colors';
import { classifyGlucose, formatReadingValue, GLUCOSE_LEVEL_LABELS } from '../units/glucose';
import { DAY_MS, HOUR_MS, isStale, MINUTE_MS } from '../units/time';
import { listOpenDangers } from './dangers';
import { findSilentDevice, type WearerSnapshot } from './wearerSnapshot';

export interface WearerState {
  /** "Low 65 · 1 min" */
  label: string;
  tone: Tone;
}

/** "now", "20 min", "2 h", "3 d" */
function formatShortAge(isoTime: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(isoTime);
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return `${Math.floor(ageMs / DAY_MS)} d`;
}

/** Sums a wearer up in one line: an open danger, else silence, else stopped insulin, else glucose. */
export function describeWearerState(
  wearer: WearerSnapshot,
  unit: GlucoseUnit,
  nowMs: number,
): WearerState {
  const alarm = listOpenDangers([wearer])[0]?.alarm;
  if (alarm) {
    const glucose = getAlarmGlucose(alarm);
    if (!glucose) return { label: describeAlarm(alarm, unit).title, tone: 'danger' };
    const levelLabel = GLUCOSE_LEVEL_LABELS[alarm.type === 'low_glucose' ? 'low' : 'high'];
    const ageText = formatShortAge(alarm.raisedAt, nowMs);
    return {
      label: `${levelLabel} ${formatReadingValue(glucose, unit)} · ${ageText}`,
      tone: 'danger',
    };
  }
  if (findSilentDevice(wearer, nowMs)) return { label: 'No recent data', tone: 'warning' };
  if (wearer.patch && wearer.patch.state !== 'active')
    return { label: 'No insulin', tone: 'warning' };

  const reading = wearer.records.glucoseReadings.at(-1);
  if (!reading) return { label: 'No readings', tone: 'exercise' };
  const level = classifyGlucose(reading.valueMgdl, wearer.settings);
  const prefix = level === 'inRange' ? '' : `${GLUCOSE_LEVEL_LABELS[level]} `;
  return {
    label: `${prefix}${formatReadingValue(reading, unit)} · ${formatShortAge(reading.takenAt, nowMs)}`,
    tone: isStale(reading.takenAt, nowMs) ? 'exercise' : GLUCOSE_LEVEL_TONES[level],
  };
}
