import { buildTimeOfDayProfile } from './timeOfDay';

const createPoints = (time, valuesMgdl) =>
  valuesMgdl.map((valueMgdl) => ({ timeMs: Date.parse(time), valueMgdl }));

test('places a reading at the wearer’s clock time', () => {
  const { points } = buildTimeOfDayProfile(
    createPoints('2026-03-02T02:00Z', [100]),
    'Asia/Kolkata',
  );
  expect(points[0].hourOfDay).toBe(7.5);
});

test('interpolates the quartiles of a block', () => {
  const points = createPoints('2026-03-02T06:00Z', [200, 80, 120, 100, 160, 90]);
  expect(buildTimeOfDayProfile(points, 'UTC').blocks[2]).toEqual({
    startHour: 6,
    endHour: 9,
    readingCount: 6,
    quartiles: { lowerMgdl: 92.5, medianMgdl: 110, upperMgdl: 150 },
  });
});

test('four readings are too few for quartiles', () => {
  const points = createPoints('2026-03-02T06:00Z', [80, 100, 120, 140]);
  expect(buildTimeOfDayProfile(points, 'UTC').blocks[2].quartiles).toBeNull();
});
