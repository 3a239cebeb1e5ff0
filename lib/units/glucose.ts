import type { GlucoseReading, GlucoseUnit, Settings } from '../api/types';
import { formatNumber, parseNumberField, type NumberRules, type ParseResult } from './numbers';

const MGDL_PER_MMOL = 18;
export const MIN_GLUCOSE_MGDL = 20;
export const MAX_GLUCOSE_MGDL = 600;
export const VERY_LOW_MGDL = 54;
export const RANGE_LOW_MGDL = 70;
export const RANGE_HIGH_MGDL = 180;

export const GLUCOSE_UNIT_LABELS: Record<GlucoseUnit, string> = { mgdl: 'mg/dL', mmol: 'mmol/L' };

export const GLUCOSE_UNIT_OPTIONS = (['mgdl', 'mmol'] as const).map((value) => ({
  value,
  label: GLUCOSE_UNIT_LABELS[value],
}));

export type GlucoseLevel = 'low' | 'inRange' | 'high';

export const GLUCOSE_LEVEL_LABELS: Record<GlucoseLevel, string> = {
  low: 'Low',
  inRange: 'In range',
  high: 'High',
};

export type GlucoseValue = Pick<GlucoseReading, 'valueMgdl'> &
  Partial<Pick<GlucoseReading, 'meterLimit'>>;
export type AlertThresholds = Pick<Settings, 'lowAlert' | 'highAlert'>;

export function convertMmolToMgdl(valueMmol: number): number {
  return Math.round(valueMmol * MGDL_PER_MMOL);
}

export function convertFromMgdl(valueMgdl: number, unit: GlucoseUnit): number {
  return unit === 'mmol' ? valueMgdl / MGDL_PER_MMOL : valueMgdl;
}

/** "118" or "6.6" */
export function formatGlucoseValue(valueMgdl: number, unit: GlucoseUnit): string {
  const decimalCount = unit === 'mmol' ? 1 : 0;
  return formatNumber(convertFromMgdl(valueMgdl, unit), decimalCount, decimalCount);
}

/** "118 mg/dL" */
export function formatGlucose(valueMgdl: number, unit: GlucoseUnit): string {
  return `${formatGlucoseValue(valueMgdl, unit)} ${GLUCOSE_UNIT_LABELS[unit]}`;
}

/** "118", "LO" or "HI" */
export function formatReadingValue(reading: GlucoseValue, unit: GlucoseUnit): string {
  if (reading.meterLimit) return reading.meterLimit === 'low' ? 'LO' : 'HI';
  return formatGlucoseValue(reading.valueMgdl, unit);
}

/** "118 mg/dL", "LO" or "HI" */
export function formatReading(reading: GlucoseValue, unit: GlucoseUnit): string {
  return reading.meterLimit
    ? formatReadingValue(reading, unit)
    : formatGlucose(reading.valueMgdl, unit);
}

/** Returns the label for one reading. A value that alarms is never in range. */
export function classifyGlucose(valueMgdl: number, thresholds: AlertThresholds): GlucoseLevel {
  if (valueMgdl < RANGE_LOW_MGDL || valueMgdl <= thresholds.lowAlert) return 'low';
  if (valueMgdl > RANGE_HIGH_MGDL || valueMgdl >= thresholds.highAlert) return 'high';
  return 'inRange';
}

const READING_RANGE = { minMgdl: MIN_GLUCOSE_MGDL, maxMgdl: MAX_GLUCOSE_MGDL };

/** Returns what may be typed in `unit` for a range of mg/dL. */
export function getGlucoseRules(
  unit: GlucoseUnit,
  { minMgdl, maxMgdl } = READING_RANGE,
): NumberRules {
  const unitLabel = GLUCOSE_UNIT_LABELS[unit];
  if (unit === 'mgdl') return { min: minMgdl, max: maxMgdl, step: 1, unitLabel };
  // The bounds are the outermost tenths whose conversion rounds into the range.
  const min = Math.ceil(((minMgdl - 0.5) / MGDL_PER_MMOL) * 10) / 10;
  const max = Math.floor(((maxMgdl + 0.49) / MGDL_PER_MMOL) * 10) / 10;
  return { min, max, step: 0.1, unitLabel };
}

/** Parses glucose typed in `unit` and returns whole mg/dL within the range. */
export function parseGlucoseField(
  text: string,
  unit: GlucoseUnit,
  range = READING_RANGE,
): ParseResult<number> {
  const result = parseNumberField(text, getGlucoseRules(unit, range));
  if (!result.isValid || unit === 'mgdl') return result;
  return { isValid: true, value: convertMmolToMgdl(result.value) };
}
