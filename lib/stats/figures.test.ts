import { analyzePeriod } from './analysis';
import {
  formatBandRange,
  formatFigure,
  formatInsulinTotal,
  formatPercentValue,
  formatSummaryFigures,
  GLUCOSE_BANDS,
} from './figures';
import {
  createBolus,
  createCarbs,
  createPatchEvents,
  createPeriod,
  createReading,
  createRecordSet,
} from './testing/recordBuilders';

const NOON = '2026-03-02T12:00Z';

function formatTwoDays(unit, ...records) {
  const period = createPeriod('2026-03-02', '2026-03-04');
  return formatSummaryFigures(analyzePeriod(createRecordSet(...records), period, 'UTC'), unit);
}

test.each([
  ['mgdl', '122 mg/dL'],
  ['mmol', '6.8 mmol/L'],
])('formats the average in %s', (unit, expected) => {
  const readings = [65, 100, 200].map((value) => createReading(NOON, value));
  expect(formatFigure(formatTwoDays(unit, readings).average)).toBe(expected);
});

test('splits totals and daily averages into basal and bolus', () => {
  const { totals, daily, dailyNote } = formatTwoDays(
    'mgdl',
    createPatchEvents('2026-03-02', 0.8),
    createBolus(NOON, 9),
    createCarbs(NOON, 45),
  );
  expect(Object.values(totals).map(formatFigure)).toEqual([
    '47.4 U',
    '38.4 U',
    '9 U',
    '45 g',
    '0 min',
  ]);
  expect(Object.values(daily).map(formatFigure)).toEqual([
    '23.7 U',
    '19.2 U',
    '4.5 U',
    '23 g',
    '0 min',
  ]);
  expect(dailyNote).toBe('Daily averages cover 2 complete days.');
});

test('a period with no data shows dashes, never 0 or NaN', () => {
  const { average, inRange, readingCount, totals } = formatTwoDays('mgdl');
  const texts = [average, inRange, readingCount, ...Object.values(totals)].map(formatFigure);
  expect(new Set(texts)).toEqual(new Set(['–']));
});

test('says when a total includes an unconfirmed bolus', () => {
  const bolus = createBolus(NOON, 4, { state: 'failed', deliveredU: 0, isUnconfirmed: true });
  expect(formatTwoDays('mgdl', bolus).unconfirmedNote).toBe(
    'Includes 1 unconfirmed bolus (4 U), counted in full.',
  );
});

test.each([
  [0, '0'],
  [1, '<1'],
  [150, '50'],
  [299, '>99'],
  [300, '100'],
])('%i of 300 readings is %s percent', (count, expected) => {
  expect(formatPercentValue(count, 300)).toBe(expected);
});

test('floating-point error does not change how a total rounds', () => {
  expect(formatInsulinTotal(19.249999999999996)).toBe('19.3');
});

test('the bands neither overlap nor leave gaps in mmol/L', () => {
  expect(GLUCOSE_BANDS.map(({ band }) => formatBandRange(band, 'mmol'))).toEqual([
    'under 3.0',
    '3.0–3.8',
    '3.9–10.0',
    '10.1–13.9',
    'over 13.9',
  ]);
});
