import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, toIsoTime } from '../units/time';
import { calculateDailyUnits, checkBasalProgram } from './basalProgram';
import { buildBasalTimeline, getBasalStatus, sumBasalUnits } from './basalTimeline';
import { checkMaxBasal } from './settingsRules';
import { checkTempBasalLimits, describeTempBasal } from './tempBasal';

const MIDNIGHT_MS = Date.parse('2026-03-02T00:00:00Z');
const toSegments = (...pairs) => pairs.map(([startHour, rateUh]) => ({ startHour, rateUh }));
const SEGMENTS = toSegments([0, 0.5], [6, 1.5], [22, 0.75]);

const toTimeMs = (hour) => MIDNIGHT_MS + hour * HOUR_MS;
const toRange = (startHour, endHour) => ({
  startMs: toTimeMs(startHour),
  endMs: toTimeMs(endHour),
});

/** Numbers the events of one patch. Each is [hour, type, fields]. */
const createEvents = (deviceId, ...rows) =>
  rows.map(([hour, type, fields], index) => ({
    deviceId,
    seq: index + 1,
    at: toIsoTime(toTimeMs(hour)),
    type,
    ...fields,
  }));

const createProgramRow = (hour, segments, fields = {}) => [
  hour,
  'program_start',
  { segments, utcOffsetMin: 0, expiresAt: toIsoTime(toTimeMs(72)), ...fields },
];
const FLAT_ROW = createProgramRow(0, toSegments([0, 1]));

const listIntervals = (events, range) =>
  buildBasalTimeline(events, range).map(({ endMs, rateUh, mode }) => [
    (endMs - MIDNIGHT_MS) / HOUR_MS,
    rateUh,
    mode,
  ]);

describe('a program', () => {
  it('totals its hours exactly', () => {
    expect(calculateDailyUnits(SEGMENTS)).toBe(28.5);
    expect(calculateDailyUnits(toSegments([0, 0.15]))).toBe(3.6);
  });

  it('may have rates from 0 to the maximum', () => {
    expect(checkBasalProgram({ name: 'A', segments: toSegments([0, 0], [23, 2]) }, 2)).toBeNull();
  });

  it.each([
    [[], /midnight/],
    [toSegments([1, 1]), /midnight/],
    [toSegments([0, 1], [6, 1], [6, 1]), /later hour/],
    [toSegments([0, 1], [24, 1]), /later hour/],
    [toSegments([0, 1], [6, 2.05]), /above your maximum of 2 U\/h/],
    [toSegments([0, 0.82]), /steps of 0.05/],
    [toSegments([0, NaN]), /steps of 0.05/],
    [toSegments([0, -0.05]), /negative/],
  ])('with %j is refused', (segments, expected) => {
    expect(checkBasalProgram({ name: 'A', segments }, 2)).toMatch(expected);
  });

  it.each([' ', 'x'.repeat(41)])('named "%s" is refused', (name) => {
    expect(checkBasalProgram({ name, segments: SEGMENTS }, 2)).not.toBeNull();
  });
});

describe('a temporary basal', () => {
  it.each([
    [200, 120, 3, 0, true],
    [200, 240, 3, 0, false],
    [200, 120, 3, 120, false],
    [130, 1440, 3, 0, true],
    [0, 30, 12, 0, true],
    [55, 60, 3, 0, false],
    [210, 60, 3, 0, false],
    [50, 45, 3, 0, false],
    [50, 1470, 3, 0, false],
  ])(
    'of %d%% for %d min at %d:00 with offset %d passes: %s',
    (percent, durationMin, hour, utcOffsetMin, isAllowed) => {
      const schedule = { segments: SEGMENTS, utcOffsetMin };
      expect(
        checkTempBasalLimits({ percent, durationMin }, schedule, toTimeMs(hour), 2) === null,
      ).toBe(isAllowed);
    },
  );

  it('is described with its unrounded rate', () => {
    const text = describeTempBasal({ percent: 50, durationMin: 60 }, 0.85, toTimeMs(13));
    expect(text).toMatch(/^50% less than usual: 0.85 → 0.425 U\/h until 2:00\sPM$/);
  });
});

describe('the timeline', () => {
  it('follows the segments in the patch’s offset', () => {
    const events = createEvents('a', createProgramRow(0, SEGMENTS, { utcOffsetMin: 330 }));
    expect(listIntervals(events, toRange(0, 18))).toEqual([
      [0.5, 0.5, 'program'],
      [16.5, 1.5, 'program'],
      [18, 0.75, 'program'],
    ]);
  });

  it('scales each segment under a temporary basal, which ends on time without an event', () => {
    const events = createEvents('a', createProgramRow(0, SEGMENTS), [
      5,
      'temp_start',
      { percent: 50, durationMin: 120 },
    ]);
    expect(listIntervals(events, toRange(4, 8))).toEqual([
      [5, 0.5, 'program'],
      [6, 0.25, 'temp'],
      [7, 0.75, 'temp'],
      [8, 1.5, 'program'],
    ]);
  });

  it('stays stopped over a program change until a resume, in seq order', () => {
    const events = createEvents(
      'a',
      FLAT_ROW,
      [1, 'suspend'],
      createProgramRow(2, toSegments([0, 2])),
      [3, 'resume'],
    );
    expect(listIntervals(events.reverse(), toRange(0, 4))).toEqual([
      [1, 1, 'program'],
      [3, 0, 'stopped'],
      [4, 2, 'program'],
    ]);
  });

  it('ends at expiry without an event', () => {
    const events = createEvents('a', FLAT_ROW);
    expect(listIntervals(events, toRange(71, 74))).toEqual([
      [72, 1, 'program'],
      [74, 0, 'stopped'],
    ]);
    expect(getBasalStatus(events, toTimeMs(74)).stop).toEqual({
      reason: 'expired',
      sinceMs: toTimeMs(72),
    });
  });

  it('starts each patch unsuspended, and adds up patches that overlap', () => {
    const events = [
      ...createEvents('a', FLAT_ROW, [2, 'suspend']),
      ...createEvents('b', createProgramRow(1, toSegments([0, 0.5]))),
    ];
    expect(listIntervals(events, toRange(0, 3))).toEqual([
      [1, 1, 'program'],
      [2, 1.5, 'program'],
      [3, 0.5, 'program'],
    ]);
  });

  it('is empty before the first event', () => {
    expect(listIntervals(createEvents('a', FLAT_ROW), toRange(-5, 0))).toEqual([]);
  });

  it('totals the same as the current rate sampled every minute', () => {
    const row = fc.tuple(
      fc.integer({ min: 0, max: 47 }).map((halfHours) => halfHours / 2),
      fc.constantFrom('temp_start', 'temp_end', 'suspend', 'resume'),
      fc.record({ percent: fc.constantFrom(0, 50, 200), durationMin: fc.constantFrom(30, 300) }),
    );
    const property = fc.property(fc.array(row, { maxLength: 8 }), (rows) => {
      const events = createEvents(
        'a',
        createProgramRow(0, SEGMENTS),
        ...rows.sort(([left], [right]) => left - right),
      );
      let sampledU = 0;
      for (let timeMs = toTimeMs(0); timeMs < toTimeMs(24); timeMs += MINUTE_MS) {
        sampledU +=
          getBasalStatus(
            events.filter(({ at }) => Date.parse(at) <= timeMs),
            timeMs,
          ).rateUh / 60;
      }
      const range = toRange(0, 24);
      expect(sumBasalUnits(buildBasalTimeline(events, range), range)).toBeCloseTo(sampledU, 6);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

test.each([
  ['equal to the program', 1, [], null],
  ['below the program', 0.95, [], 'Your active program reaches 1 U/h. Lower it first.'],
  [
    'below a suspended program',
    0.95,
    [[1, 'suspend', { reason: 'user' }]],
    'Your active program reaches 1 U/h. Lower it first.',
  ],
  [
    'below the temporary basal',
    1.2,
    [[1, 'temp_start', { percent: 150, durationMin: 120 }]],
    'Your temporary basal reaches 1.5 U/h. Stop it first.',
  ],
  ['below a stopped patch’s program', 0.5, [[1, 'suspend', { reason: 'occluded' }]], null],
])('a maximum basal %s', (_name, maxBasal, rows, expected) => {
  const status = getBasalStatus(createEvents('a', FLAT_ROW, ...rows), toTimeMs(2));
  expect(checkMaxBasal(maxBasal, status, toTimeMs(2))).toBe(expected);
});
