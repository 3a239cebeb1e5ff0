import type { RecordSet } from '../api/recordSet';
import type { Bolus, ExerciseEntry, GlucoseReading } from '../api/types';
import { buildBasalTimeline, type BasalInterval, type TimeRange } from '../dosing/basalTimeline';
import type { Period } from './period';

export type PeriodRecords = Pick<
  RecordSet,
  'glucoseReadings' | 'boluses' | 'basalEvents' | 'carbEntries' | 'exerciseEntries'
>;

interface TimedPoint {
  timeMs: number;
}

export type GlucosePoint = TimedPoint & Pick<GlucoseReading, 'valueMgdl' | 'meterLimit'>;
export type CarbPoint = TimedPoint & { grams: number };
export type ExercisePoint = TimedPoint & Pick<ExerciseEntry, 'minutes' | 'intensity'>;

export interface BolusPoint extends TimedPoint {
  amountU: number;
  isInjection: boolean;
  /** The delivered amount is unknown, so `amountU` is the requested one. */
  isUnconfirmed: boolean;
}

/** A period's records as chart points, each list oldest first. */
export interface PeriodSeries extends TimeRange {
  glucose: GlucosePoint[];
  /** Leaves out boluses that delivered nothing. */
  boluses: BolusPoint[];
  /** Adjoining steps. They start late when the first patch started within the period. */
  basal: BasalInterval[];
  carbs: CarbPoint[];
  exercise: ExercisePoint[];
}

/** Totals count what was delivered, unlike insulin on board, which counts a running bolus in full. */
export function getBolusTotalU(bolus: Bolus): number {
  return bolus.isUnconfirmed ? bolus.requestedU : bolus.deliveredU;
}

function toTimeRange({ start, end }: Period): TimeRange {
  return { startMs: start.getTime(), endMs: end.getTime() };
}

/** Returns the index of the first point at or after `timeMs`, by binary search. */
function findFirstIndex(points: readonly TimedPoint[], timeMs: number): number {
  let [lowIndex, highIndex] = [0, points.length];
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((points[middleIndex]?.timeMs ?? Infinity) < timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function slicePoints<Point extends TimedPoint>(points: Point[], range: TimeRange): Point[] {
  return points.slice(findFirstIndex(points, range.startMs), findFirstIndex(points, range.endMs));
}

function sortByTime<Point extends TimedPoint>(points: Point[]): Point[] {
  return points.sort((left, right) => left.timeMs - right.timeMs);
}

export function sliceSeries(series: Omit<PeriodSeries, keyof TimeRange>, period: Period) {
  const range = toTimeRange(period);
  const basal = series.basal
    .filter((step) => step.endMs > range.startMs && step.startMs < range.endMs)
    .map((step) => ({
      ...step,
      startMs: Math.max(step.startMs, range.startMs),
      endMs: Math.min(step.endMs, range.endMs),
    }));
  return {
    ...range,
    glucose: slicePoints(series.glucose, range),
    boluses: slicePoints(series.boluses, range),
    basal,
    carbs: slicePoints(series.carbs, range),
    exercise: slicePoints(series.exercise, range),
  } satisfies PeriodSeries;
}

export function buildPeriodSeries(records: PeriodRecords, period: Period): PeriodSeries {
  const glucose = records.glucoseReadings.map(({ takenAt, valueMgdl, meterLimit }) => ({
    timeMs: Date.parse(takenAt),
    valueMgdl,
    meterLimit,
  }));
  const boluses = records.boluses.map((bolus) => ({
    timeMs: Date.parse(bolus.startedAt),
    amountU: getBolusTotalU(bolus),
    isInjection: bolus.source === 'injection',
    isUnconfirmed: bolus.isUnconfirmed || bolus.hasInvalidReport,
  }));
  const carbs = records.carbEntries.map(({ at, grams }) => ({ timeMs: Date.parse(at), grams }));
  const exercise = records.exerciseEntries.map(({ at, minutes, intensity }) => ({
    timeMs: Date.parse(at),
    minutes,
    intensity,
  }));
  const series = {
    glucose: sortByTime(glucose),
    boluses: sortByTime(boluses.filter((bolus) => bolus.amountU > 0)),
    basal: buildBasalTimeline(records.basalEvents, toTimeRange(period)),
    carbs: sortByTime(carbs),
    exercise: sortByTime(exercise),
  };
  return sliceSeries(series, period);
}
