import type { Alarm, GlucoseReading } from '../api/types';
import { readSettings } from '../records/settingsQueries';
import type { RecordDraft, RecordTransaction } from '../records/types';
import { VERY_LOW_MGDL, type AlertThresholds, type GlucoseValue } from '../units/glucose';
import { MINUTE_MS } from '../units/time';
import { listUnresolvedAlarms, raiseAlarm, resolveAlarms } from './alarmRecords';

/** A reading that is older on arrival raises a warning, so that a backlog wakes nobody. */
export const MAX_DANGER_AGE_MS = 30 * MINUTE_MS;

/** Returns the type and value of the alarm that a reading calls for, or null. */
export function evaluateGlucoseAlarm(
  { valueMgdl, meterLimit }: GlucoseValue,
  { lowAlert, highAlert }: AlertThresholds,
): Pick<Alarm, 'type' | 'value'> | null {
  if (meterLimit === 'low') return { type: 'low_glucose', value: 'LO' };
  if (meterLimit === 'high') return { type: 'high_glucose', value: 'HI' };
  const value = String(valueMgdl);
  if (valueMgdl <= lowAlert || valueMgdl < VERY_LOW_MGDL) return { type: 'low_glucose', value };
  return valueMgdl >= highAlert ? { type: 'high_glucose', value } : null;
}

/**
 * Stores a new, edited or deleted (`deletedAt`) reading and brings its alarm in line: a changed
 * value resolves the earlier alarm and raises the one that the new value calls for.
 */
export async function saveGlucoseReading(
  transaction: RecordTransaction,
  draft: RecordDraft<'glucose_readings'>,
  nowMs: number,
): Promise<GlucoseReading> {
  const reading = await transaction.saveRecord('glucose_readings', draft);
  const settings = await readSettings(transaction);
  const condition = reading.deletedAt ? null : evaluateGlucoseAlarm(reading, settings);
  const takenAtMs = Date.parse(reading.takenAt);
  const severity = nowMs - takenAtMs > MAX_DANGER_AGE_MS ? 'warning' : 'danger';

  if (reading.version > 1) {
    const [existing] = await listUnresolvedAlarms(transaction, { sourceId: reading.id });
    const isEscalation = existing?.severity === 'warning' && severity === 'danger';
    if (existing && existing.value === condition?.value && !isEscalation) return reading;
    await resolveAlarms(transaction, { sourceId: reading.id }, nowMs);
  }
  if (condition) {
    await raiseAlarm(transaction, {
      ...condition,
      severity,
      sourceId: reading.id,
      occurrenceKey: `${reading.id}:${reading.version}`,
      raisedAtMs: takenAtMs,
    });
  }
  return reading;
}
