import { listLogbookEntries, type LogbookEntry, type LogbookFilter } from '../report/logbook';
import { addCalendarDays, type CalendarDate } from '../stats/calendar';
import { listPeriodDays, toWholeDayPeriod, type DateRange } from '../stats/period';
import { summarizePeriod } from '../stats/summary';
import type { RecordSource } from './recordSource';

const MIN_PAGE_ENTRY_COUNT = 25;
/** Today and two whole days usually fill a page with one read. */
const FIRST_WINDOW_DAY_COUNT = 3;

export interface HistoryDay {
  date: CalendarDate;
  /** Totals of the whole day, whatever the filter. */
  insulinU: number;
  carbsG: number;
  /** Newest first. */
  entries: LogbookEntry[];
}

export interface HistoryPage {
  /** Newest first, without days that have no matching entry. */
  days: HistoryDay[];
  /** The dates that are left to read, or null after the last page. */
  remainingDates: DateRange | null;
}

export interface HistoryRequest {
  dates: DateRange;
  filter: LogbookFilter;
  timeZone: string;
  nowMs: number;
}

/** Returns the days that hold the first `entryCount` entries, without the entries after those. */
export function takeFirstEntries(days: readonly HistoryDay[], entryCount: number): HistoryDay[] {
  const [day, ...earlierDays] = days;
  if (!day || entryCount === 0) return [];
  if (day.entries.length > entryCount)
    return [{ ...day, entries: day.entries.slice(0, entryCount) }];
  return [day, ...takeFirstEntries(earlierDays, entryCount - day.entries.length)];
}

/** Returns the last `dayCount` days of `dates`, and the earlier ones if there are any. */
function splitLastDays(dates: DateRange, dayCount: number): [DateRange, DateRange | null] {
  const splitDate = addCalendarDays(dates.lastDate, -dayCount);
  if (splitDate < dates.firstDate) return [dates, null];
  return [
    { ...dates, firstDate: addCalendarDays(splitDate, 1) },
    { ...dates, lastDate: splitDate },
  ];
}

async function readHistoryDays(
  source: RecordSource,
  { dates, filter, timeZone, nowMs }: HistoryRequest,
  signal?: AbortSignal,
): Promise<HistoryDay[]> {
  const period = toWholeDayPeriod(dates, timeZone);
  const records = await source.readPeriod(period, signal);
  return listPeriodDays(period, timeZone)
    .reverse()
    .flatMap((day) => {
      const entries = listLogbookEntries(records, day, filter).reverse();
      if (entries.length === 0) return [];
      const end = new Date(Math.min(day.end.getTime(), nowMs + 1));
      const { insulinU, carbsG } = summarizePeriod(records, { start: day.start, end });
      return [{ date: day.date, insulinU, carbsG, entries }];
    });
}

/**
 * Reads whole days backwards from `dates.lastDate` until a screen is full. The window doubles, so
 * that a rare record type needs few reads.
 */
export async function readHistoryPage(
  source: RecordSource,
  request: HistoryRequest,
  signal?: AbortSignal,
): Promise<HistoryPage> {
  const days: HistoryDay[] = [];
  let remainingDates: DateRange | null = request.dates;
  let entryCount = 0;
  let windowDayCount = FIRST_WINDOW_DAY_COUNT;

  while (remainingDates && entryCount < MIN_PAGE_ENTRY_COUNT) {
    const [dates, earlierDates] = splitLastDays(remainingDates, windowDayCount);
    for (const day of await readHistoryDays(source, { ...request, dates }, signal)) {
      days.push(day);
      entryCount += day.entries.length;
    }
    remainingDates = earlierDates;
    windowDayCount *= 2;
  }
  return { days, remainingDates };
}
