import type { GlucoseUnit } from '../api/types';
import {
  formatGlucoseValue,
  GLUCOSE_UNIT_LABELS,
  RANGE_HIGH_MGDL,
  RANGE_LOW_MGDL,
  VERY_LOW_MGDL,
} from '../units/glucose';
import { formatDose, toMilliunits } from '../units/insulin';
import { formatCount, formatNumber } from '../units/numbers';
import { formatDuration, MINUTE_MS } from '../units/time';
import type { DailyAverages, PeriodAnalysis } from './analysis';
import { VERY_HIGH_MGDL, type GlucoseBand, type PeriodSummary } from './summary';

export const MISSING_VALUE = '–';

/** A figure with nothing to show has `MISSING_VALUE` and no unit, never 0. */
export interface Figure {
  label: string;
  value: string;
  unit: string;
}

export type AmountFigures = Record<'insulin' | 'basal' | 'bolus' | 'carbs' | 'exercise', Figure>;

/** The only place that rounds statistics, so that every screen and the report agree. */
export interface SummaryFigures {
  average: Figure;
  inRange: Figure;
  low: Figure;
  high: Figure;
  readingCount: Figure;
  /** The lowest and highest reading, "52–269". Null with no reading. */
  glucoseSpan: string | null;
  totals: AmountFigures;
  /** Null when `PeriodAnalysis.dailyAverages` is. */
  daily: AmountFigures | null;
  /** "Daily averages cover 6 complete days." Null when `daily` is. */
  dailyNote: string | null;
  /** "2 h 10 min", or null with under a minute. */
  noDeliveryDuration: string | null;
  /** "Includes 1 unconfirmed bolus (4 U), counted in full.", or null. */
  unconfirmedNote: string | null;
}

/** "131 mg/dL", "80%" or "–" */
export function formatFigure({ value, unit }: Figure): string {
  return unit === '' || unit === '%' ? value + unit : `${value} ${unit}`;
}

/** Rounds to a whole number, but never hides a few readings in 0 or 100. */
export function formatPercentValue(count: number, totalCount: number): string {
  const percent = Math.round((count * 100) / totalCount);
  if (percent === 0 && count > 0) return '<1';
  if (percent === 100 && count < totalCount) return '>99';
  return formatNumber(percent);
}

/** Rounds a total of insulin to one decimal: "19.2". */
export function formatInsulinTotal(units: number): string {
  // Rounding to milliunits first keeps the order of a floating-point sum out of the last digit.
  return formatNumber(Math.round(toMilliunits(units) / 100) / 10, 1);
}

/** "52–269", or one value when both round alike. */
export function formatGlucoseSpan(lowMgdl: number, highMgdl: number, unit: GlucoseUnit): string {
  const lowText = formatGlucoseValue(lowMgdl, unit);
  const highText = formatGlucoseValue(highMgdl, unit);
  return lowText === highText ? lowText : `${lowText}–${highText}`;
}

/** "70–180", "under 54" */
export function formatBandRange(band: GlucoseBand, unit: GlucoseUnit): string {
  switch (band) {
    case 'veryLow':
      return `under ${formatGlucoseValue(VERY_LOW_MGDL, unit)}`;
    case 'low':
      return formatGlucoseSpan(VERY_LOW_MGDL, RANGE_LOW_MGDL - 1, unit);
    case 'inRange':
      return formatGlucoseSpan(RANGE_LOW_MGDL, RANGE_HIGH_MGDL, unit);
    case 'high':
      return formatGlucoseSpan(RANGE_HIGH_MGDL + 1, VERY_HIGH_MGDL, unit);
    case 'veryHigh':
      return `over ${formatGlucoseValue(VERY_HIGH_MGDL, unit)}`;
  }
}

export const GLUCOSE_BANDS: readonly { band: GlucoseBand; label: string }[] = [
  { band: 'veryLow', label: 'Very low' },
  { band: 'low', label: 'Low' },
  { band: 'inRange', label: 'In range' },
  { band: 'high', label: 'High' },
  { band: 'veryHigh', label: 'Very high' },
];

function createFigure(label: string, value: string | null, unit: string): Figure {
  return value === null ? { label, value: MISSING_VALUE, unit: '' } : { label, value, unit };
}

function formatAmounts(
  insulin: Pick<PeriodSummary, 'insulinU' | 'basalU' | 'bolusU'> | null,
  entries: Pick<PeriodSummary, 'carbsG' | 'exerciseMin'> | null,
): AmountFigures {
  return {
    insulin: createFigure('Insulin', insulin && formatInsulinTotal(insulin.insulinU), 'U'),
    basal: createFigure('Basal', insulin && formatInsulinTotal(insulin.basalU), 'U'),
    bolus: createFigure('Bolus', insulin && formatInsulinTotal(insulin.bolusU), 'U'),
    carbs: createFigure('Carbs', entries && formatNumber(entries.carbsG, 0), 'g'),
    exercise: createFigure('Exercise', entries && formatNumber(entries.exerciseMin, 0), 'min'),
  };
}

function describeDailyAverages({ dayCount, insulin }: DailyAverages): string {
  const note = `Daily averages cover ${formatCount(dayCount, 'complete day')}`;
  if (!insulin || insulin.dayCount === dayCount) return `${note}.`;
  return `${note}; insulin covers the ${insulin.dayCount} with insulin recorded.`;
}

function describeUnconfirmed({ unconfirmedCount, unconfirmedU }: PeriodSummary): string | null {
  if (unconfirmedCount === 0) return null;
  const countText = formatCount(unconfirmedCount, 'unconfirmed bolus', 'unconfirmed boluses');
  return `Includes ${countText} (${formatDose(unconfirmedU)}), counted in full.`;
}

/** For one day of an analysis, pass `{ summary: day, dailyAverages: null }`. */
export function formatSummaryFigures(
  { summary, dailyAverages }: Pick<PeriodAnalysis, 'summary' | 'dailyAverages'>,
  unit: GlucoseUnit,
): SummaryFigures {
  const { readingCount, averageMgdl, minMgdl, maxMgdl, noDeliveryMs, series } = summary;
  const createShare = (label: string, count: number) =>
    createFigure(label, readingCount > 0 ? formatPercentValue(count, readingCount) : null, '%');
  const averageText = averageMgdl === null ? null : formatGlucoseValue(averageMgdl, unit);
  const hasInsulinRecords = summary.basalU > 0 || series.boluses.length > 0;
  return {
    average: createFigure('Average', averageText, GLUCOSE_UNIT_LABELS[unit]),
    inRange: createShare('In range', summary.bandCounts.inRange),
    low: createShare('Low', summary.lowCount),
    high: createShare('High', summary.highCount),
    readingCount: createFigure('Readings', readingCount > 0 ? String(readingCount) : null, ''),
    glucoseSpan: minMgdl && maxMgdl ? formatGlucoseSpan(minMgdl, maxMgdl, unit) : null,
    totals: formatAmounts(hasInsulinRecords ? summary : null, summary.hasData ? summary : null),
    daily: dailyAverages && formatAmounts(dailyAverages.insulin, dailyAverages),
    dailyNote: dailyAverages && describeDailyAverages(dailyAverages),
    noDeliveryDuration: noDeliveryMs < MINUTE_MS ? null : formatDuration(noDeliveryMs),
    unconfirmedNote: describeUnconfirmed(summary),
  };
}

/** Says in one or two sentences what a period's chart shows, for screen readers. */
export function describePeriodSummary(summary: PeriodSummary, unit: GlucoseUnit): string {
  if (!summary.hasData) return 'No data.';
  const { average, inRange, totals } = formatSummaryFigures({ summary, dailyAverages: null }, unit);
  const { readingCount, minMgdl, maxMgdl } = summary;
  const glucoseText =
    minMgdl === null || maxMgdl === null
      ? 'No glucose readings.'
      : `${formatCount(readingCount, 'glucose reading')} from ${formatGlucoseValue(minMgdl, unit)} ` +
        `to ${formatGlucoseValue(maxMgdl, unit)}, average ${formatFigure(average)}, ` +
        `${formatFigure(inRange)} in range.`;
  const insulinText =
    summary.insulinU > 0
      ? `${totals.basal.value} units basal and ${totals.bolus.value} units bolus.`
      : 'No insulin recorded.';
  const entryText = `${totals.carbs.value} grams of carbs, ${totals.exercise.value} minutes of exercise.`;
  return `${glucoseText} ${insulinText} ${entryText}`;
}
