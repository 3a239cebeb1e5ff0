import { getDayStartMs, getHourOfDay } from '../../lib/stats/calendar';
import type { PeriodAnalysis } from '../../lib/stats/analysis';
import { formatCalendarDate, isLongerThanOneDay } from '../../lib/stats/period';
import { formatDate } from '../../lib/units/dateFormat';
import { MINUTE_MS } from '../../lib/units/time';

export interface AxisTick {
  timeMs: number;
  label: string;
}

/** Room for the value labels left of every plot, so that all plots share one time axis. */
export const VALUE_AXIS_WIDTH = 38;
const HOURS_PER_TICK = 6;
const MAX_DAY_TICK_COUNT = 4;
/** Every time zone's offset is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Returns ticks at every sixth hour for one day, and at a few midnights for longer periods. */
export function listTimeTicks({ period, days, timeZone }: PeriodAnalysis): AxisTick[] {
  if (isLongerThanOneDay(period)) {
    const dayStep = Math.ceil(days.length / MAX_DAY_TICK_COUNT);
    return days
      .filter((_day, index) => index % dayStep === 0)
      .map(({ date }) => ({
        timeMs: getDayStartMs(date, timeZone),
        label: formatCalendarDate(date),
      }));
  }
  const ticks: AxisTick[] = [];
  const firstMs = Math.ceil(period.start.getTime() / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  for (let timeMs = firstMs; timeMs <= period.end.getTime(); timeMs += OFFSET_STEP_MS) {
    if (getHourOfDay(timeMs, timeZone) % HOURS_PER_TICK !== 0) continue;
    ticks.push({ timeMs, label: formatDate(timeMs, 'hour', timeZone) });
  }
  return ticks;
}

/** Keeps each item that is at least `minGap` from every item kept before it. */
export function dropOverlapping<Item extends { x: number }>(items: Item[], minGap: number): Item[] {
  const keptItems: Item[] = [];
  for (const item of items) {
    if (keptItems.every(({ x }) => Math.abs(item.x - x) >= minGap)) keptItems.push(item);
  }
  return keptItems;
}
