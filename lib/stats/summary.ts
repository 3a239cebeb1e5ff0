import { sumBasalUnits } from '../dosing/basalTimeline';
import { RANGE_HIGH_MGDL, RANGE_LOW_MGDL, VERY_LOW_MGDL } from '../units/glucose';
import type { Period } from './period';
import { buildPeriodSeries, type PeriodRecords, type PeriodSeries } from './series';

export const VERY_HIGH_MGDL = 250;

/** The consensus bands: under 54, 54–69, 70–180, 181–250 and over 250 mg/dL. */
export type GlucoseBand = 'veryLow' | 'low' | 'inRange' | 'high' | 'veryHigh';

/** Unrounded totals over a period. Glucose figures are null when it has no reading. */
export interface PeriodSummary {
  series: PeriodSeries;
  /** The period holds a reading, insulin, carbs or exercise. */
  hasData: boolean;
  readingCount: number;
  averageMgdl: number | null;
  minMgdl: number | null;
  maxMgdl: number | null;
  inRangePercent: number | null;
  bandCounts: Record<GlucoseBand, number>;
  /** Readings under 70 mg/dL. */
  lowCount: number;
  /** Readings over 180 mg/dL. */
  highCount: number;
  basalU: number;
  /** Includes `injectionU` and `unconfirmedU`. */
  bolusU: number;
  insulinU: number;
  injectionU: number;
  unconfirmedCount: number;
  unconfirmedU: number;
  carbsG: number;
  exerciseMin: number;
  /** Time at 0 U/h since the first patch started: suspended, stopped, at 0 % or with no patch. */
  noDeliveryMs: number;
}

function getGlucoseBand(valueMgdl: number): GlucoseBand {
  if (valueMgdl < VERY_LOW_MGDL) return 'veryLow';
  if (valueMgdl < RANGE_LOW_MGDL) return 'low';
  if (valueMgdl <= RANGE_HIGH_MGDL) return 'inRange';
  return valueMgdl <= VERY_HIGH_MGDL ? 'high' : 'veryHigh';
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function summarizeGlucose(readings: PeriodSeries['glucose']) {
  const bandCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  let sumMgdl = 0;
  let minMgdl = Infinity;
  let maxMgdl = -Infinity;
  for (const { valueMgdl } of readings) {
    bandCounts[getGlucoseBand(valueMgdl)] += 1;
    sumMgdl += valueMgdl;
    minMgdl = Math.min(minMgdl, valueMgdl);
    maxMgdl = Math.max(maxMgdl, valueMgdl);
  }
  const readingCount = readings.length;
  const hasReadings = readingCount > 0;
  return {
    readingCount,
    averageMgdl: hasReadings ? sumMgdl / readingCount : null,
    minMgdl: hasReadings ? minMgdl : null,
    maxMgdl: hasReadings ? maxMgdl : null,
    inRangePercent: hasReadings ? (bandCounts.inRange * 100) / readingCount : null,
    bandCounts,
    lowCount: bandCounts.veryLow + bandCounts.low,
    highCount: bandCounts.high + bandCounts.veryHigh,
  };
}

export function summarizeSeries(series: PeriodSeries): PeriodSummary {
  const { glucose, boluses, basal, carbs, exercise } = series;
  const basalU = sumBasalUnits(basal, series);
  const bolusU = sumBy(boluses, (bolus) => bolus.amountU);
  const unconfirmedBoluses = boluses.filter((bolus) => bolus.isUnconfirmed);
  return {
    series,
    hasData: basalU > 0 || glucose.length + boluses.length + carbs.length + exercise.length > 0,
    ...summarizeGlucose(glucose),
    basalU,
    bolusU,
    insulinU: basalU + bolusU,
    injectionU: sumBy(boluses, (bolus) => (bolus.isInjection ? bolus.amountU : 0)),
    unconfirmedCount: unconfirmedBoluses.length,
    unconfirmedU: sumBy(unconfirmedBoluses, (bolus) => bolus.amountU),
    carbsG: sumBy(carbs, (entry) => entry.grams),
    exerciseMin: sumBy(exercise, (entry) => entry.minutes),
    noDeliveryMs: sumBy(basal, (step) => (step.rateUh === 0 ? step.endMs - step.startMs : 0)),
  };
}

/** `records` may reach outside the period, and must hold each overlapping patch's earlier events. */
export function summarizePeriod(records: PeriodRecords, period: Period): PeriodSummary {
  return summarizeSeries(buildPeriodSeries(records, period));
}
