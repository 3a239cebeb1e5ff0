import Papa from 'papaparse';

import {
  createBolus,
  createCarbs,
  createPatchEvents,
  createPeriod,
  createReading,
  createRecordSet,
  createSettings,
} from '../stats/testing/recordBuilders';
import { buildLogbookCsv } from './csv';

const NOON = '2026-03-02T12:00Z';

function buildCsv(records, unit = 'mgdl') {
  const period = createPeriod('2026-03-02', '2026-03-03');
  return buildLogbookCsv({ records: createRecordSet(...records), period, unit });
}

const parseRows = (csvText) => Papa.parse(csvText, { header: true }).data;

test('starts with a byte order mark, also with no entries', () => {
  expect(buildCsv([])).toMatch(/^\uFEFFDate,Time,Type,/);
});

test('writes the wearer’s time and the reader’s unit', () => {
  const records = [
    createSettings({ timeZone: 'Asia/Tokyo' }),
    createReading('2026-03-02T20:30Z', 65),
  ];
  expect(parseRows(buildCsv(records, 'mmol'))).toMatchObject([
    {
      Date: '2026-03-03',
      Time: '05:30:00',
      'Glucose (mmol/L)': '3.6',
      'Time (UTC)': '2026-03-02T20:30:00.000Z',
    },
  ]);
});

test('holds each amount once, so that columns sum to the totals', () => {
  const bolus = createBolus(NOON, 5, { state: 'cancelled', deliveredU: 2.5, carbsG: 50 });
  expect(parseRows(buildCsv([bolus, createCarbs(NOON, 50)]))).toMatchObject([
    { 'Bolus (U)': '2.5', 'Bolus requested (U)': '5', 'Carbs (g)': '' },
    { 'Bolus (U)': '', 'Carbs (g)': '50' },
  ]);
});

test('leaves out the basal events from before the period', () => {
  const records = [createPatchEvents('2026-03-01', 0.8), createCarbs(NOON, 50)];
  expect(parseRows(buildCsv(records)).map((row) => row.Type)).toEqual(['Carbs']);
});

test.each(['=1+1', '+1', '-1', '@A1', '=1\n+1'])(
  'the program name %j stays text',
  (programName) => {
    const [row] = parseRows(buildCsv([createPatchEvents(NOON, 0.8, [], { programName })]));
    expect(row['Basal program']).toBe(`'${programName}`);
  },
);

test('a name with commas and quotes stays in its cell', () => {
  const programName = 'Zoë’s "long", day';
  const [row] = parseRows(buildCsv([createPatchEvents(NOON, 0.8, [], { programName })]));
  expect(row['Basal program']).toBe(programName);
});

describe('in a locale with a decimal comma', () => {
  afterEach(() => jest.restoreAllMocks());

  test('separates columns with semicolons and writes decimal commas', () => {
    const { NumberFormat } = Intl;
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation((_locale, options) => new NumberFormat('de-DE', options));
    // lib/units caches its formatters.
    jest.resetModules();
    const records = createRecordSet(
      createReading(NOON, 65),
      createBolus(NOON, 2.55),
      createPatchEvents(NOON, 0.125, [], { programName: 'Work; late' }),
    );
    const period = createPeriod('2026-03-02', '2026-03-03');

    const csvText = jest.requireActual('./csv').buildLogbookCsv({ records, period, unit: 'mmol' });

    expect(Papa.parse(csvText, { header: true, delimiter: ';' }).data).toMatchObject([
      { 'Glucose (mmol/L)': '3,6' },
      { 'Bolus (U)': '2,55', 'Bolus requested (U)': '2,55' },
      { 'Basal rate (U/h)': '0,125', 'Basal program': 'Work; late' },
    ]);
  });
});
