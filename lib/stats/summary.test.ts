import { HOUR_MS } from '../units/time';
import { summarizePeriod } from './summary';
import {
  createBolus,
  createCarbs,
  createExercise,
  createPatchEvents,
  createPeriod,
  createReading,
  createRecordSet,
} from './testing/recordBuilders';

const NOON = '2026-03-02T12:00Z';

function summarizeDay(...records) {
  return summarizePeriod(createRecordSet(...records), createPeriod('2026-03-02', '2026-03-03'));
}

test('a period with no reading has no average and no percentage', () => {
  expect(summarizeDay()).toMatchObject({ hasData: false, averageMgdl: null, inRangePercent: null });
});

test('70 and 180 are in range, and each band keeps its bounds', () => {
  const readings = [53, 54, 69, 70, 180, 181, 250, 251].map((value) => createReading(NOON, value));
  expect(summarizeDay(readings)).toMatchObject({
    readingCount: 8,
    averageMgdl: 138.5,
    minMgdl: 53,
    maxMgdl: 251,
    inRangePercent: 25,
    bandCounts: { veryLow: 1, low: 2, inRange: 2, high: 2, veryHigh: 1 },
    lowCount: 3,
    highCount: 3,
  });
});

test('a period includes its start and excludes its end', () => {
  const summary = summarizeDay(
    createCarbs('2026-03-01T23:59:59.999Z', 1),
    createCarbs('2026-03-02T00:00Z', 20),
    createCarbs('2026-03-03T00:00Z', 300),
    createExercise('2026-03-02T23:59:59.999Z', 40),
  );
  expect(summary).toMatchObject({ carbsG: 20, exerciseMin: 40 });
});

describe('bolus totals', () => {
  test.each([
    ['a cancelled bolus', { state: 'cancelled', deliveredU: 2.5 }, 2.5],
    ['a refused bolus', { state: 'failed', deliveredU: 0 }, 0],
    ['a running bolus', { state: 'delivering', deliveredU: 0 }, 0],
  ])('%s counts what it delivered', (_name, fields, expectedU) => {
    expect(summarizeDay(createBolus(NOON, 6, fields)).bolusU).toBe(expectedU);
  });

  test('an unconfirmed bolus counts in full and is marked', () => {
    const bolus = createBolus(NOON, 4, { state: 'failed', deliveredU: 0, isUnconfirmed: true });
    expect(summarizeDay(bolus)).toMatchObject({ bolusU: 4, unconfirmedCount: 1, unconfirmedU: 4 });
  });

  test('an injection counts as a bolus', () => {
    const summary = summarizeDay(
      createBolus(NOON, 3),
      createBolus(NOON, 5, { source: 'injection' }),
    );
    expect(summary).toMatchObject({ bolusU: 8, injectionU: 5 });
  });
});

describe('basal totals', () => {
  test('50 % of 0.8 U/h for an hour makes a day of 18.8 U', () => {
    const events = createPatchEvents('2026-03-01T20:00Z', 0.8, [
      { type: 'temp_start', at: '2026-03-02T10:00Z', percent: 50, durationMin: 60 },
      { type: 'temp_end', at: '2026-03-02T11:00Z' },
    ]);
    expect(summarizeDay(events).basalU).toBeCloseTo(18.8);
  });

  test('P2: an occlusion at 14:00 and a new patch at 16:00 leave 17.6 U and a 2-hour gap', () => {
    const summary = summarizeDay(
      createPatchEvents('2026-03-01T08:00Z', 0.8, [
        { type: 'suspend', at: '2026-03-02T14:00Z', reason: 'occluded' },
      ]),
      createPatchEvents('2026-03-02T16:00Z', 0.8),
    );
    expect(summary.basalU).toBeCloseTo(17.6);
    expect(summary.noDeliveryMs).toBe(2 * HOUR_MS);
    expect(summary.series.basal.map((step) => step.rateUh)).toEqual([0.8, 0, 0.8]);
  });

  test('the time before the first patch is no gap in delivery', () => {
    const summary = summarizeDay(createPatchEvents('2026-03-02T18:00Z', 1));
    expect(summary).toMatchObject({ basalU: 6, noDeliveryMs: 0 });
  });
});
