import { formatDate, type DateStyle } from '../units/dateFormat';
import { DAY_MS, HOUR_MS } from '../units/time';
import {
  addCalendarDays,
  countCalendarDays,
  getDayStartMs,
  isCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from './calendar';

export const MAX_PERIOD_DAYS = 90;
const EARLIEST_DATE = '2000-01-01';

/** The times with `start <= time < end`. */
export interface Period {
  start: Date;
  end: Date;
}

/** Both dates are included. */
export interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** What the user chose. `lastDays` counts today as one of its days. */
export type PeriodSelection =
  | { kind: 'last24Hours' }
  | { kind: 'lastDays'; dayCount: number }
  | ({ kind: 'custom' } & DateRange);

/** The part of one calendar day that lies in a period. */
export interface PeriodDay extends Period {
  date: CalendarDate;
  isComplete: boolean;
}

/** Returns the user's text for why the range is refused, or null when it is valid. */
export function checkDateRange(
  { firstDate, lastDate }: DateRange,
  nowMs: number,
  timeZone: string,
): string | null {
  if (!isCalendarDate(firstDate)) return 'Choose a start date.';
  if (!isCalendarDate(lastDate)) return 'Choose an end date.';
  if (firstDate > lastDate) return 'The start date is after the end date.';
  if (lastDate > toCalendarDate(nowMs, timeZone)) return 'The end date is in the future.';
  if (firstDate < EARLIEST_DATE) return 'The start date is too long ago. Check its year.';
  const dayCount = countCalendarDays(firstDate, lastDate);
  if (dayCount <= MAX_PERIOD_DAYS) return null;
  return `That is ${dayCount} days. Choose ${MAX_PERIOD_DAYS} days or fewer.`;
}

/** Returns the whole days of `range`, also where they reach past now. */
export function toWholeDayPeriod({ firstDate, lastDate }: DateRange, timeZone: string): Period {
  return {
    start: new Date(getDayStartMs(firstDate, timeZone)),
    end: new Date(getDayStartMs(addCalendarDays(lastDate, 1), timeZone)),
  };
}

/** Returns the dates that a selection touches. */
export function getSelectionDates(
  selection: PeriodSelection,
  nowMs: number,
  timeZone: string,
): DateRange {
  const today = toCalendarDate(nowMs, timeZone);
  switch (selection.kind) {
    case 'last24Hours':
      return { firstDate: toCalendarDate(nowMs - DAY_MS, timeZone), lastDate: today };
    case 'lastDays':
      return { firstDate: addCalendarDays(today, 1 - selection.dayCount), lastDate: today };
    case 'custom':
      return { firstDate: selection.firstDate, lastDate: selection.lastDate };
  }
}

/** Returns a period that ends no later than `nowMs`. A custom range must pass `checkDateRange`. */
export function resolvePeriod(selection: PeriodSelection, nowMs: number, timeZone: string): Period {
  if (selection.kind === 'last24Hours') {
    return { start: new Date(nowMs - DAY_MS), end: new Date(nowMs) };
  }
  const { start, end } = toWholeDayPeriod(getSelectionDates(selection, nowMs, timeZone), timeZone);
  return { start, end: new Date(Math.min(end.getTime(), nowMs)) };
}

/** Returns as many days, ending the day before `range` starts. */
export function getPreviousDates({ firstDate, lastDate }: DateRange): DateRange {
  return {
    firstDate: addCalendarDays(firstDate, -countCalendarDays(firstDate, lastDate)),
    lastDate: addCalendarDays(firstDate, -1),
  };
}

export function getPeriodDates({ start, end }: Period, timeZone: string): DateRange {
  return {
    firstDate: toCalendarDate(start.getTime(), timeZone),
    lastDate: toCalendarDate(Math.max(start.getTime(), end.getTime() - 1), timeZone),
  };
}

/** Splits a period at each midnight, oldest day first. */
export function listPeriodDays(period: Period, timeZone: string): PeriodDay[] {
  const { firstDate, lastDate } = getPeriodDates(period, timeZone);
  return Array.from({ length: countCalendarDays(firstDate, lastDate) }, (_, index) => {
    const date = addCalendarDays(firstDate, index);
    const { start, end } = toWholeDayPeriod({ firstDate: date, lastDate: date }, timeZone);
    return {
      date,
      start: start < period.start ? period.start : start,
      end: end > period.end ? period.end : end,
      isComplete: start >= period.start && end <= period.end,
    };
  });
}

/** A single day lasts up to 25 hours. */
export function isLongerThanOneDay({ start, end }: Period): boolean {
  return end.getTime() - start.getTime() > DAY_MS + HOUR_MS;
}

export function formatCalendarDate(date: CalendarDate, style: DateStyle = 'date'): string {
  return formatDate(date, style, 'UTC');
}

/** "Dec 12 – Jan 10", or one date. */
export function formatDateRange({ firstDate, lastDate }: DateRange, style?: DateStyle): string {
  const firstText = formatCalendarDate(firstDate, style);
  if (firstDate === lastDate) return firstText;
  return `${firstText} – ${formatCalendarDate(lastDate, style)}`;
}

/** "Last 24 hours", "Last 7 days" or "Dec 12 – Jan 10" */
export function formatPeriodSelection(selection: PeriodSelection): string {
  switch (selection.kind) {
    case 'last24Hours':
      return 'Last 24 hours';
    case 'lastDays':
      return selection.dayCount === 1 ? 'Today' : `Last ${selection.dayCount} days`;
    case 'custom':
      return formatDateRange(selection);
  }
}
