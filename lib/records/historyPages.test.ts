import { FakeDatabases } from '../../dev/fakes/FakeDatabases';
import { summarizePeriod } from '../stats/summary';
import { readHistoryPage, takeFirstEntries } from './historyPages';
import { createLocalRecordSource } from './recordSource';
import { openRecordStore } from './recordStore';

const NOW_MS = Date.parse('2026-03-31T12:00:00Z');
const REQUEST = {
  dates: { firstDate: '2026-03-01', lastDate: '2026-03-31' },
  filter: 'all',
  timeZone: 'UTC',
  nowMs: NOW_MS,
};

async function createSource(entries) {
  const store = await openRecordStore(new FakeDatabases(), 'wearer-1');
  await store.transact(async (transaction) => {
    for (const [index, [table, fields]] of entries.entries()) {
      await transaction.saveRecord(table, { id: `record-${index}`, ...fields });
    }
  });
  return createLocalRecordSource(store);
}

const createCarbs = (at, grams = 10) => ['carb_entries', { grams, at }];
const listEntries = (page) => page.days.flatMap((day) => day.entries);

test('pages return every record once, newest first', async () => {
  const timesMs = Array.from({ length: 120 }, (_, index) => NOW_MS - index * 6 * 3_600_000);
  const source = await createSource(
    timesMs.map((timeMs) => createCarbs(new Date(timeMs).toISOString())),
  );
  const pages = [];
  for (let dates = REQUEST.dates; dates; dates = pages.at(-1).remainingDates) {
    pages.push(await readHistoryPage(source, { ...REQUEST, dates }));
  }
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.flatMap(listEntries).map((entry) => entry.timeMs)).toEqual(timesMs);
});

test('finds a rare type on the first page', async () => {
  const source = await createSource([
    ['exercise_entries', { minutes: 30, intensity: 'light', at: '2026-03-01T00:00:00.000Z' }],
    createCarbs('2026-03-31T08:00:00.000Z'),
  ]);
  const page = await readHistoryPage(source, { ...REQUEST, filter: 'exercise_entries' });
  expect(listEntries(page)).toMatchObject([{ table: 'exercise_entries' }]);
  expect(page.remainingDates).toBeNull();
});

test('groups by the wearer’s day', async () => {
  const source = await createSource([
    createCarbs('2026-03-30T03:00:00.000Z', 17),
    createCarbs('2026-03-30T05:00:00.000Z', 40),
  ]);
  const { days } = await readHistoryPage(source, { ...REQUEST, timeZone: 'America/New_York' });
  expect(days).toMatchObject([
    { date: '2026-03-30', carbsG: 40 },
    { date: '2026-03-29', carbsG: 17 },
  ]);
});

test('a period read includes the program that started days before it', async () => {
  const source = await createSource([
    [
      'basal_events',
      {
        type: 'program_start',
        deviceId: 'patch-1',
        seq: 1,
        at: '2026-03-10T06:00:00.000Z',
        expiresAt: '2026-03-13T06:00:00.000Z',
        rateUh: 0.5,
        utcOffsetMin: 0,
        segments: [{ startHour: 0, rateUh: 0.5 }],
      },
    ],
  ]);
  const period = { start: new Date('2026-03-13T00:00Z'), end: new Date('2026-03-14T00:00Z') };
  expect(summarizePeriod(await source.readPeriod(period), period).basalU).toBeCloseTo(3);
});

test('the first entries end within a day, which keeps its totals', () => {
  const days = [
    { carbsG: 20, entries: ['a', 'b'] },
    { carbsG: 30, entries: ['c', 'd', 'e'] },
    { carbsG: 10, entries: ['f'] },
  ];
  expect(takeFirstEntries(days, 3)).toEqual([days[0], { carbsG: 30, entries: ['c'] }]);
});
