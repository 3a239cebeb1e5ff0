import { getRecordTimeMs, type RecordSet } from '../api/recordSet';
import type { TableRecord } from '../api/types';
import { toCalendarDate, type CalendarDate } from '../stats/calendar';
import type { Period } from '../stats/period';

/** Temporary basals appear through their basal events. */
export const LOGBOOK_TABLES = [
  'glucose_readings',
  'boluses',
  'basal_events',
  'carb_entries',
  'exercise_entries',
  'alarms',
] as const;

export type LogbookTable = (typeof LOGBOOK_TABLES)[number];
export type LogbookRecord = TableRecord<LogbookTable>;
export type LogbookEntry = LogbookRecord & { timeMs: number };
export type LogbookFilter = 'all' | LogbookTable;

export interface LogbookDay<Entry> {
  date: CalendarDate;
  entries: Entry[];
}

export const LOGBOOK_FILTERS: readonly { value: LogbookFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'glucose_readings', label: 'Glucose' },
  { value: 'boluses', label: 'Bolus' },
  { value: 'basal_events', label: 'Basal' },
  { value: 'carb_entries', label: 'Carbs' },
  { value: 'exercise_entries', label: 'Exercise' },
  { value: 'alarms', label: 'Alarms' },
];

const RECORD_SET_KEYS = {
  glucose_readings: 'glucoseReadings',
  boluses: 'boluses',
  basal_events: 'basalEvents',
  carb_entries: 'carbEntries',
  exercise_entries: 'exerciseEntries',
  alarms: 'alarms',
} as const satisfies Record<LogbookTable, keyof RecordSet>;

function getFilterTables(filter: LogbookFilter): readonly LogbookTable[] {
  return filter === 'all' ? LOGBOOK_TABLES : [filter];
}

/** Returns the period's records, oldest first. */
export function listLogbookEntries(
  records: RecordSet,
  { start, end }: Period,
  filter: LogbookFilter = 'all',
): LogbookEntry[] {
  return getFilterTables(filter)
    .flatMap((table) =>
      records[RECORD_SET_KEYS[table]].map((payload) => {
        const record = { table, payload } as LogbookRecord;
        return { ...record, timeMs: getRecordTimeMs(record) };
      }),
    )
    .filter(({ timeMs }) => timeMs >= start.getTime() && timeMs < end.getTime())
    .sort((left, right) => left.timeMs - right.timeMs);
}

/** Groups entries that are in time order, either way, and keeps that order. */
export function groupEntriesByDay<Entry extends { timeMs: number }>(
  entries: readonly Entry[],
  timeZone: string,
): LogbookDay<Entry>[] {
  const days: LogbookDay<Entry>[] = [];
  for (const entry of entries) {
    const date = toCalendarDate(entry.timeMs, timeZone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.entries.push(entry);
    else days.push({ date, entries: [entry] });
  }
  return days;
}
