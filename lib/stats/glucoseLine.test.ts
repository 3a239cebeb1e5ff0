import { HOUR_MS, MINUTE_MS } from '../units/time';
import { buildGlucoseLine, getGlucoseAxisBounds } from './glucoseLine';

test('joins readings up to 8 hours apart and leaves a longer gap open', () => {
  const points = [0, 8 * HOUR_MS, 16 * HOUR_MS + 1].map((timeMs) => ({ timeMs, valueMgdl: 100 }));
  expect(buildGlucoseLine(points)).toEqual([[points[0], points[1]], [points[2]]]);
});

test('downsampling keeps both ends, a single low and a single high', () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({
    timeMs: index * 5 * MINUTE_MS,
    valueMgdl: { 1234: 42, 1235: 390 }[index] ?? 100 + (index % 7),
  }));
  const [line] = buildGlucoseLine(points, 300);
  expect(line.length).toBeLessThanOrEqual(302);
  expect(line).toEqual(expect.arrayContaining([0, 1234, 1235, 4999].map((index) => points[index])));
});

test.each([
  [null, null, { minMgdl: 40, maxMgdl: 250 }],
  [65, 310, { minMgdl: 40, maxMgdl: 350 }],
  [20, 600, { minMgdl: 0, maxMgdl: 650 }],
])('the axis holds readings from %s to %s', (minMgdl, maxMgdl, expected) => {
  expect(getGlucoseAxisBounds({ minMgdl, maxMgdl })).toEqual(expected);
});
