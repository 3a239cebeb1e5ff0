import { getHourOfDay } from './calendar';
import type { GlucosePoint } from './series';

export const TIME_BLOCK_HOURS = 3;
/** With fewer readings, a median and quartiles would suggest a pattern that is not there. */
export const MIN_QUARTILE_READING_COUNT = 5;

export interface TimeOfDayPoint {
  /** The clock time in hours, from 0 up to 24. */
  hourOfDay: number;
  reading: GlucosePoint;
}

export interface Quartiles {
  lowerMgdl: number;
  medianMgdl: number;
  upperMgdl: number;
}

export interface TimeBlock {
  startHour: number;
  endHour: number;
  readingCount: number;
  /** Null with fewer than `MIN_QUARTILE_READING_COUNT` readings. */
  quartiles: Quartiles | null;
}

export interface TimeOfDayProfile {
  points: TimeOfDayPoint[];
  blocks: TimeBlock[];
}

/** Interpolates between the two nearest ranks, as a spreadsheet's QUARTILE does. */
function calculateQuantile(sortedValues: Float64Array, fraction: number): number {
  const rank = (sortedValues.length - 1) * fraction;
  const lowerValue = sortedValues[Math.floor(rank)] ?? NaN;
  const upperValue = sortedValues[Math.ceil(rank)] ?? NaN;
  return lowerValue + (upperValue - lowerValue) * (rank % 1);
}

function calculateQuartiles(valuesMgdl: number[]): Quartiles | null {
  if (valuesMgdl.length < MIN_QUARTILE_READING_COUNT) return null;
  const sortedValues = Float64Array.from(valuesMgdl).sort();
  return {
    lowerMgdl: calculateQuantile(sortedValues, 0.25),
    medianMgdl: calculateQuantile(sortedValues, 0.5),
    upperMgdl: calculateQuantile(sortedValues, 0.75),
  };
}

/** Lays all days over one 24-hour clock. */
export function buildTimeOfDayProfile(
  readings: readonly GlucosePoint[],
  timeZone: string,
): TimeOfDayProfile {
  const points = readings.map((reading) => ({
    hourOfDay: getHourOfDay(reading.timeMs, timeZone),
    reading,
  }));
  const valuesByBlock = Array.from({ length: 24 / TIME_BLOCK_HOURS }, (): number[] => []);
  for (const { hourOfDay, reading } of points) {
    valuesByBlock[Math.floor(hourOfDay / TIME_BLOCK_HOURS)]?.push(reading.valueMgdl);
  }
  const blocks = valuesByBlock.map((valuesMgdl, index) => ({
    startHour: index * TIME_BLOCK_HOURS,
    endHour: (index + 1) * TIME_BLOCK_HOURS,
    readingCount: valuesMgdl.length,
    quartiles: calculateQuartiles(valuesMgdl),
  }));
  return { points, blocks };
}
