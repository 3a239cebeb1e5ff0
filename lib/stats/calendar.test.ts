import fc from 'fast-check';

import { getDayStartMs, getHourOfDay, isCalendarDate, toCalendarDate } from './calendar';

test.each([
  ['an ordinary day', '2026-01-15', 'Europe/Berlin', '2026-01-14T23:00Z'],
  ['a 45-minute offset', '2026-01-15', 'Asia/Kathmandu', '2026-01-14T18:15Z'],
  ['UTC+14', '2026-01-15', 'Pacific/Kiritimati', '2026-01-14T10:00Z'],
  ['the day after clocks go forward', '2026-03-09', 'America/New_York', '2026-03-09T04:00Z'],
  ['a skipped midnight', '2025-09-07', 'America/Santiago', '2025-09-07T04:00Z'],
  ['a repeated hour before midnight', '2025-04-06', 'America/Santiago', '2025-04-06T04:00Z'],
  ['a repeated midnight', '2025-11-02', 'America/Havana', '2025-11-02T04:00Z'],
])('finds the start of the day for %s', (_name, date, timeZone, expected) => {
  expect(getDayStartMs(date, timeZone)).toBe(Date.parse(expected));
});

test('gives both passes of a repeated hour the same clock time', () => {
  expect(getHourOfDay(Date.parse('2026-11-01T05:30Z'), 'America/New_York')).toBe(1.5);
  expect(getHourOfDay(Date.parse('2026-11-01T06:30Z'), 'America/New_York')).toBe(1.5);
});

test('agrees with Intl on the date of any time', () => {
  const timeZones = ['UTC', 'America/Los_Angeles', 'Australia/Lord_Howe', 'America/Santiago'];
  const times = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(times, fc.constantFrom(...timeZones), (timeMs, timeZone) => {
      const expected = new Date(timeMs).toLocaleDateString('sv', { timeZone });
      expect(toCalendarDate(timeMs, timeZone)).toBe(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['', '2026-02-30', '2026-13-01', '2026-1-1', 'today'])('"%s" is no date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});
