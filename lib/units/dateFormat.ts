import { HOUR_MS } from './time';

type TimeInput = string | number | Date;

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  date: { month: 'short', day: 'numeric' },
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof FORMAT_OPTIONS;

// Constructing an Intl formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** A formatter keeps the zone that it was created in, so call this when the zone may have changed. */
export function clearDateFormatters(): void {
  formatters.clear();
}

/** Formats in the phone's locale, and in `timeZone` or else the phone's zone. */
export function formatDate(time: TimeInput, style: DateStyle, timeZone?: string): string {
  const key = `${style} ${timeZone}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(undefined, { ...FORMAT_OPTIONS[style], timeZone });
    formatters.set(key, formatter);
  }
  return formatter.format(new Date(time));
}

/**
 * Returns `timeZone`, or this device's zone when its time zone database lacks that name. The
 * wearer's phone can be newer than the device that reads their records.
 */
export function toSupportedTimeZone(timeZone: string): string {
  try {
    formatDate(0, 'time', timeZone);
    return timeZone;
  } catch {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}

export function formatTime(time: TimeInput, timeZone?: string): string {
  return formatDate(time, 'time', timeZone);
}

/** "Jan 10, 1:38 PM" */
export function formatShortDateTime(time: TimeInput, timeZone?: string): string {
  return `${formatDate(time, 'date', timeZone)}, ${formatTime(time, timeZone)}`;
}

/** Formats an hour of the day, 0 to 24: "6 AM". */
export function formatHourOfDay(hour: number): string {
  return formatDate(Date.UTC(2000, 0, 1, hour), 'hour', 'UTC');
}

/** Returns "Today", "Yesterday", or the weekday and date. */
export function formatRelativeDay(time: TimeInput, nowMs: number, timeZone?: string): string {
  const formatDay = (dayTime: TimeInput) => formatDate(dayTime, 'fullDate', timeZone);
  const today = formatDay(nowMs);
  if (formatDay(time) === today) return 'Today';
  // A day lasts 23 to 25 hours, so a step of 24 can skip yesterday or stay in today.
  const stepMs = formatDay(nowMs - 22 * HOUR_MS) === today ? 26 * HOUR_MS : 22 * HOUR_MS;
  if (formatDay(time) === formatDay(nowMs - stepMs)) return 'Yesterday';
  return formatDate(time, 'weekdayDate', timeZone);
}

/** Formats the time alone for today, and with its date otherwise. */
export function formatRecentTime(time: TimeInput, nowMs: number, timeZone?: string): string {
  const isToday = formatRelativeDay(time, nowMs, timeZone) === 'Today';
  return isToday ? formatTime(time, timeZone) : formatShortDateTime(time, timeZone);
}
