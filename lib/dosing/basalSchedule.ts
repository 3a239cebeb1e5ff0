import type { BasalSegment } from '../api/types';
import { fromMilliunits, toMilliunits } from '../units/insulin';
import { HOUR_MS, MINUTE_MS } from '../units/time';
import { getSegmentRate, HOURS_PER_DAY } from './basalProgram';

/** A program as a patch runs it: its hours follow the patch's own UTC offset. */
export interface BasalSchedule {
  segments: BasalSegment[];
  utcOffsetMin: number;
}

/** Counts the patch's local hours since the epoch. */
function getHourIndex(schedule: BasalSchedule, timeMs: number): number {
  return Math.floor((timeMs + schedule.utcOffsetMin * MINUTE_MS) / HOUR_MS);
}

export function getScheduledRate(schedule: BasalSchedule, timeMs: number): number {
  return getSegmentRate(schedule.segments, getHourIndex(schedule, timeMs) % HOURS_PER_DAY);
}

/** Returns the next time after `timeMs` at which a segment can start. */
export function getNextHourStartMs(schedule: BasalSchedule, timeMs: number): number {
  return (getHourIndex(schedule, timeMs) + 1) * HOUR_MS - schedule.utcOffsetMin * MINUTE_MS;
}

/** Returns the highest rate in `startMs <= t < endMs`. */
export function getPeakRate(schedule: BasalSchedule, startMs: number, endMs: number): number {
  let peakUh = 0;
  for (let timeMs = startMs; timeMs < endMs; timeMs = getNextHourStartMs(schedule, timeMs)) {
    peakUh = Math.max(peakUh, getScheduledRate(schedule, timeMs));
  }
  return peakUh;
}

/** Returns the rate of a temporary basal, which is not rounded to a step. */
export function applyPercent(rateUh: number, percent: number): number {
  return fromMilliunits((toMilliunits(rateUh) * percent) / 100);
}
