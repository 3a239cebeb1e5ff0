import { analyzePeriod } from './analysis';
import {
  createBolus,
  createCarbs,
  createPatchEvents,
  createPeriod,
  createReading,
  createRecordSet,
} from './testing/recordBuilders';

test('assigns records to the wearer’s days, not to UTC days', () => {
  const records = createRecordSet(
    createReading('2026-03-03T04:59Z', 100),
    createReading('2026-03-03T05:00Z', 150),
    createReading('2026-03-03T20:00Z', 210),
  );
  const period = createPeriod('2026-03-02T05:00Z', '2026-03-04T05:00Z');
  expect(analyzePeriod(records, period, 'America/New_York').days).toMatchObject([
    { date: '2026-03-02', minMgdl: 100, averageMgdl: 100, maxMgdl: 100 },
    { date: '2026-03-03', minMgdl: 150, averageMgdl: 180, maxMgdl: 210 },
  ]);
});

test('a 23-hour day at 1 U/h has 23 U', () => {
  const records = createRecordSet(createPatchEvents('2026-03-07T05:00Z', 1));
  const period = createPeriod('2026-03-07T05:00Z', '2026-03-10T04:00Z');
  const { days } = analyzePeriod(records, period, 'America/New_York');
  expect(days.map((day) => day.basalU)).toEqual([24, 23, 24]);
});

describe('daily averages', () => {
  const period = createPeriod('2026-03-01', '2026-03-05T12:00Z');

  test('leave out today and days with no data', () => {
    const records = createRecordSet(
      createCarbs('2026-03-02T12:00Z', 100),
      createCarbs('2026-03-04T12:00Z', 200),
      createCarbs('2026-03-05T08:00Z', 30),
    );
    expect(analyzePeriod(records, period, 'UTC').dailyAverages).toMatchObject({
      dayCount: 2,
      carbsG: 150,
      insulin: null,
    });
  });

  test('of insulin are not diluted by days before the first patch', () => {
    const records = createRecordSet(
      createReading('2026-03-01T12:00Z', 120),
      createPatchEvents('2026-03-03', 0.5),
      createBolus('2026-03-04T12:00Z', 10),
    );
    expect(analyzePeriod(records, period, 'UTC').dailyAverages).toMatchObject({
      dayCount: 3,
      insulin: { dayCount: 2, basalU: 12, bolusU: 5, insulinU: 17 },
    });
  });

  test('of insulin are not diluted by the evening on which the first patch started', () => {
    const records = createRecordSet(createPatchEvents('2026-03-02T20:00Z', 0.5));
    expect(analyzePeriod(records, period, 'UTC').dailyAverages).toMatchObject({
      insulin: { dayCount: 2, basalU: 12 },
    });
  });

  test('do not exist for a single day', () => {
    const records = createRecordSet(createCarbs('2026-03-02T12:00Z', 100));
    const day = createPeriod('2026-03-02', '2026-03-03');
    expect(analyzePeriod(records, day, 'UTC').dailyAverages).toBeNull();
  });
});
