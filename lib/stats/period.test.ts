import { HOUR_MS } from '../units/time';
import { checkDateRange, getPreviousDates, listPeriodDays, resolvePeriod } from './period';
import { createPeriod } from './testing/recordBuilders';

const TIME_ZONE = 'America/New_York';
/** 10 PM on 10 March in New York, when UTC is already on the 11th. */
const NOW_MS = Date.parse('2026-03-11T02:00Z');

describe('resolvePeriod', () => {
  test('the last 24 hours end now', () => {
    expect(resolvePeriod({ kind: 'last24Hours' }, NOW_MS, TIME_ZONE)).toEqual(
      createPeriod('2026-03-10T02:00Z', NOW_MS),
    );
  });

  test('the last 7 days are today and the six before, in the wearer’s time zone', () => {
    expect(resolvePeriod({ kind: 'lastDays', dayCount: 7 }, NOW_MS, TIME_ZONE)).toEqual(
      createPeriod('2026-03-04T05:00Z', NOW_MS),
    );
  });

  test('custom dates include the whole last day', () => {
    const selection = { kind: 'custom', firstDate: '2026-03-01', lastDate: '2026-03-08' };
    expect(resolvePeriod(selection, NOW_MS, TIME_ZONE)).toEqual(
      createPeriod('2026-03-01T05:00Z', '2026-03-09T04:00Z'),
    );
  });
});

test.each([
  ['2026-03-05', '2026-03-04', 'The start date is after the end date.'],
  ['2026-03-05', '2026-03-11', 'The end date is in the future.'],
  ['2025-12-10', '2026-03-10', 'That is 91 days. Choose 90 days or fewer.'],
  ['0026-03-01', '0026-03-10', 'The start date is too long ago. Check its year.'],
  ['', '2026-03-10', 'Choose a start date.'],
  ['2026-02-01', '2026-02-30', 'Choose an end date.'],
  ['2025-12-11', '2026-03-10', null],
  ['2026-03-10', '2026-03-10', null],
])('checkDateRange from %s to %s gives %s', (firstDate, lastDate, expected) => {
  expect(checkDateRange({ firstDate, lastDate }, NOW_MS, TIME_ZONE)).toBe(expected);
});

test('the previous period has as many days and ends the day before', () => {
  expect(getPreviousDates({ firstDate: '2026-03-04', lastDate: '2026-03-10' })).toEqual({
    firstDate: '2026-02-25',
    lastDate: '2026-03-03',
  });
});

describe('listPeriodDays', () => {
  const listDayHours = (start, end) =>
    listPeriodDays(createPeriod(start, end), TIME_ZONE).map((day) => [
      day.date,
      (day.end - day.start) / HOUR_MS,
      day.isComplete,
    ]);

  test('the day when clocks go forward has 23 hours', () => {
    expect(listDayHours('2026-03-07T05:00Z', '2026-03-09T04:00Z')).toEqual([
      ['2026-03-07', 24, true],
      ['2026-03-08', 23, true],
    ]);
  });

  test('the day when clocks go back has 25 hours', () => {
    expect(listDayHours('2026-11-01T04:00Z', '2026-11-02T05:00Z')).toEqual([
      ['2026-11-01', 25, true],
    ]);
  });

  test('days that the period cuts are incomplete', () => {
    expect(listDayHours('2026-03-10T02:00Z', NOW_MS)).toEqual([
      ['2026-03-09', 2, false],
      ['2026-03-10', 22, false],
    ]);
  });
});
