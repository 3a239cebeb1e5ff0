import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoTime } from '../units/time';

/** A date with no time zone, as `YYYY-MM-DD`. Such strings compare in date order. */
export type CalendarDate = string;

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  /** The offset at the start of each UTC day, by days since the epoch. */
  offsetMsByDayIndex: Map<number, number>;
}

const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    cache = { formatter, offsetMsByDayIndex: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

/** Derives the offset from plain numeric fields, which Hermes formats alike on both phones. */
function readOffsetMs({ formatter }: ZoneCache, timeMs: number): number {
  const fields = formatter.format(timeMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With hour12 off, some engines write midnight as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

function getDayOffsetMs(cache: ZoneCache, dayIndex: number): number {
  let offsetMs = cache.offsetMsByDayIndex.get(dayIndex);
  if (offsetMs === undefined) {
    offsetMs = readOffsetMs(cache, dayIndex * DAY_MS);
    cache.offsetMsByDayIndex.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

/** Intl is too slow to call per record, so it runs once a day except on a day with a transition. */
export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const dayIndex = Math.floor(timeMs / DAY_MS);
  const offsetMs = getDayOffsetMs(cache, dayIndex);
  return offsetMs === getDayOffsetMs(cache, dayIndex + 1) ? offsetMs : readOffsetMs(cache, timeMs);
}

/** Returns a time whose UTC fields read like the clock in `timeZone`. */
export function toWallClockMs(timeMs: number, timeZone: string): number {
  return timeMs + getUtcOffsetMs(timeMs, timeZone);
}

export function toCalendarDate(timeMs: number, timeZone: string): CalendarDate {
  return toIsoTime(toWallClockMs(timeMs, timeZone)).slice(0, 10);
}

/** Returns the clock time in hours: 13.5 for 1:30 PM. */
export function getHourOfDay(timeMs: number, timeZone: string): number {
  return (toWallClockMs(timeMs, timeZone) % DAY_MS) / HOUR_MS;
}

export function isCalendarDate(text: string): boolean {
  const timeMs = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(timeMs) && toIsoTime(timeMs).startsWith(text);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toIsoTime(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Counts both dates. */
export function countCalendarDays(firstDate: CalendarDate, lastDate: CalendarDate): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
}

/** Returns the first instant of `date`, also where a transition skips or repeats midnight. */
export function getDayStartMs(date: CalendarDate, timeZone: string): number {
  const midnightMs = Date.parse(date);
  const candidatesMs = [midnightMs - DAY_MS, midnightMs + DAY_MS].map(
    (nearbyMs) => midnightMs - getUtcOffsetMs(nearbyMs, timeZone),
  );
  const earlierMs = Math.min(...candidatesMs);
  return toCalendarDate(earlierMs, timeZone) === date ? earlierMs : Math.max(...candidatesMs);
}
