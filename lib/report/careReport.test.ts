import {
  createBolus,
  createCarbs,
  createPatchEvents,
  createPeriod,
  createReading,
  createRecordSet,
  createSettings,
} from '../stats/testing/recordBuilders';
import { MINUTE_MS } from '../units/time';
import { buildCareReport } from './careReport';

const NOON = '2026-03-02T12:00Z';
const NOON_MS = Date.parse(NOON);

function buildReport(records, input = {}) {
  return buildCareReport({
    wearerName: 'Mia',
    records: createRecordSet(...records),
    period: createPeriod('2026-03-02', '2026-03-04'),
    unit: 'mgdl',
    nowMs: Date.parse('2026-03-05'),
    lastSyncAt: null,
    ...input,
  });
}

function listSheetTexts(html) {
  const sheets = html.split('<div class="sheet">').slice(1);
  return sheets.map((sheet) => sheet.replace(/(<[^>]*>|\s)+/g, ' '));
}

describe('page 1', () => {
  const [pageText] = listSheetTexts(
    buildReport([
      createSettings({ targetMgdl: 110, changedAt: '2026-02-14T10:00:00.000Z' }),
      createReading('2026-03-02T02:44Z', 52),
      ...[100, 120, 200].map((value) => createReading(NOON, value)),
      createPatchEvents('2026-03-01', 0.6, [{ type: 'suspend', at: '2026-03-02T14:00Z' }]),
      createPatchEvents('2026-03-02T16:00Z', 0.8, [], { programName: 'Weekday' }),
      createBolus(NOON, 8),
    ]),
  );

  test.each([
    ['readings in range', 'Readings in range 50 % of 4 readings'],
    ['lows with their times', 'Mar 2, 2:44 AM 52'],
    // Basal is 14 h at 0.6 U/h and 32 h at 0.8 U/h: 34 U in two days.
    ['daily insulin', 'Daily insulin 21 U 17 basal · 4 bolus'],
    ['hours without delivery', '2 h in all From Mar 2, 2:00 PM 2 h'],
    ['settings and their date', 'Last changed Feb 14, 2026 Target 110 mg/dL Carb ratio Not set'],
    ['basal rates', 'Weekday · 19.2 U a day · last program of the period 12 AM 0.8'],
  ])('shows %s', (_name, expectedText) => {
    expect(pageText).toContain(expectedText);
  });
});

test('with more lows than page 1 holds, it keeps the lowest', () => {
  const lows = Array.from({ length: 20 }, (_, index) =>
    createReading(NOON_MS + index * MINUTE_MS, 69 - index),
  );
  const [pageText] = listSheetTexts(buildReport(lows));
  expect(pageText).toContain('20 under 70 mg/dL Mar 2, 12:08 PM 61');
  expect(pageText).toContain('12:19 PM 50 The 12 lowest are listed.');
});

test('a program that ended before the period is not listed as having run', () => {
  const [pageText] = listSheetTexts(
    buildReport([createPatchEvents('2026-02-01', 0.8), createReading(NOON, 100)]),
  );
  expect(pageText).toContain('No basal program ran in this period.');
});

test('says so when the phone stopped syncing within the period', () => {
  const html = buildReport([createReading(NOON, 100)], { lastSyncAt: '2026-03-02T13:00Z' });
  expect(listSheetTexts(html)[0]).toContain('The phone last synced Mar 2, 1:00 PM');
});

test('does not mention a last sync that follows the period', () => {
  const html = buildReport([createReading(NOON, 100)], { lastSyncAt: '2026-03-04T08:00Z' });
  expect(html).not.toContain('last synced');
});

test('a report in mmol/L has no figure in mg/dL', () => {
  const html = buildReport([createSettings(), createReading(NOON, 65)], { unit: 'mmol' });
  expect(html).not.toContain('mg/dL');
});

test('names stay text', () => {
  const name = '<img src=x>&"';
  const html = buildReport([createPatchEvents(NOON, 0.8, [], { programName: name })], {
    wearerName: name,
  });
  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;&amp;&quot;');
});

test('loads nothing and has no inline style attribute', () => {
  expect(buildReport([createReading(NOON, 100)])).not.toMatch(/src=|href=|url\(|<script| style=/);
});

test('a period with no data is one page that says so', () => {
  expect(listSheetTexts(buildReport([]))).toEqual([
    expect.stringContaining('No readings, insulin, carbs or exercise were recorded'),
  ]);
});

test('a period with carbs alone shows no NaN and claims no absence of lows', () => {
  const html = buildReport([createCarbs(NOON, 40)]);
  expect(html).not.toMatch(/NaN|Infinity|undefined|null|\b0 under|None recorded/);
});

test('a logbook over 3,000 entries says that it is cut', () => {
  const readings = Array.from({ length: 3001 }, (_, index) => createReading(NOON_MS + index, 100));
  expect(listSheetTexts(buildReport(readings))[2]).toContain('The latest 3000 of 3001 entries');
});
