import fc from 'fast-check';

import { isValidDoseStep } from '../units/insulin';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '../units/time';
import { calculateBolusSuggestion, canPrefillGlucose, getRecentReading } from './bolusSuggestion';
import { calculateInsulinOnBoard } from './insulinOnBoard';

const START_MS = Date.parse('2026-03-02T12:00:00Z');
const SETTINGS = { targetMgdl: 110, carbRatio: 10, sensitivity: 50, lowAlert: 70 };
const BOLUS = {
  state: 'completed',
  requestedU: 6,
  deliveredU: 6,
  isUnconfirmed: false,
  startedAt: toIsoTime(START_MS),
};

const calculateAfter = (boluses, elapsedMs) =>
  calculateInsulinOnBoard(boluses, new Date(START_MS + elapsedMs), 4);
const calculateSuggestion = (input) =>
  calculateBolusSuggestion({
    carbsG: null,
    glucoseMgdl: null,
    insulinOnBoardU: 0,
    settings: SETTINGS,
    recentReading: null,
    ...input,
  });

describe('insulin on board', () => {
  it.each([
    ['completed', {}, 1, 4.5],
    ['pending', { state: 'pending', deliveredU: 0 }, 1, 4.5],
    ['delivering', { state: 'delivering', deliveredU: 0 }, 1, 4.5],
    ['unconfirmed', { state: 'failed', deliveredU: 0, isUnconfirmed: true }, 1, 4.5],
    ['cancelled', { state: 'cancelled', deliveredU: 2.5 }, 1, 1.875],
    ['failed', { state: 'failed', deliveredU: 0 }, 1, 0],
    ['spent', {}, 5, 0],
    ['future', {}, -1, 6],
  ])('counts a %s bolus', (_name, fields, elapsedHours, expectedU) => {
    expect(calculateAfter([{ ...BOLUS, ...fields }], elapsedHours * HOUR_MS)).toBe(expectedU);
  });

  it('never rises with time, and stays between 0 and the dose', () => {
    const timeMs = fc.integer({ min: -HOUR_MS, max: 9 * HOUR_MS });
    const property = fc.property(timeMs, fc.nat(HOUR_MS), (elapsedMs, laterMs) => {
      const earlierU = calculateAfter([BOLUS], elapsedMs);
      const laterU = calculateAfter([BOLUS], elapsedMs + laterMs);
      return laterU >= 0 && laterU <= earlierU && earlierU <= 6;
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('the suggestion', () => {
  it('shows its terms', () => {
    expect(calculateSuggestion({ carbsG: 45, glucoseMgdl: 160, insulinOnBoardU: 1.2 })).toEqual({
      suggestedU: 4.3,
      carbsU: 4.5,
      correctionU: 1,
      insulinOnBoardU: 1.2,
    });
  });

  it.each([
    ['rounds down', { glucoseMgdl: 164 }, 1.05],
    ['is lowered by glucose under the target', { carbsG: 30, glucoseMgdl: 85 }, 2.5],
    ['is floored at 0', { glucoseMgdl: 120, insulinOnBoardU: 3 }, 0],
    [
      'follows entered glucose over a recent low',
      { carbsG: 30, glucoseMgdl: 110, recentReading: { valueMgdl: 55 } },
      3,
    ],
    [
      'makes no correction from a reading that was not entered',
      { carbsG: 30, recentReading: { valueMgdl: 300 } },
      3,
    ],
  ])('%s', (_name, input, expectedU) => {
    expect(calculateSuggestion(input).suggestedU).toBe(expectedU);
  });

  it.each([
    ['B8: 50 mg/dL', { carbsG: 30, glucoseMgdl: 50 }, 'lowGlucose'],
    ['glucose at the low alert', { carbsG: 30, glucoseMgdl: 70 }, 'lowGlucose'],
    ['a recent low', { carbsG: 30, recentReading: { valueMgdl: 65 } }, 'lowGlucose'],
    [
      'a recent LO',
      { carbsG: 30, recentReading: { valueMgdl: 20, meterLimit: 'low' } },
      'lowGlucose',
    ],
    [
      'a recent HI',
      { carbsG: 30, recentReading: { valueMgdl: 600, meterLimit: 'high' } },
      'meterHigh',
    ],
    ['a missing ratio', { carbsG: 30, settings: { ...SETTINGS, carbRatio: null } }, 'notSetUp'],
    ['empty fields', {}, 'noInput'],
  ])('%s gives none', (_name, input, reason) => {
    expect(calculateSuggestion(input)).toMatchObject({ suggestedU: null, reason });
  });

  it('is the largest step at or below the exact formula', () => {
    const inputs = [
      fc.integer({ min: 1, max: 300 }),
      fc.integer({ min: 71, max: 599 }),
      fc.nat(20_000),
    ];
    const property = fc.property(...inputs, (carbsG, glucoseMgdl, onBoardMilliunits) => {
      const exactMilliunits = Math.max(
        0,
        carbsG * 100 + (glucoseMgdl - 110) * 20 - onBoardMilliunits,
      );
      const { suggestedU } = calculateSuggestion({
        carbsG,
        glucoseMgdl,
        insulinOnBoardU: onBoardMilliunits / 1000,
      });
      expect(isValidDoseStep(suggestedU)).toBe(true);
      expect(suggestedU).toBe((exactMilliunits - (exactMilliunits % 50)) / 1000);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('a reading', () => {
  const reading = { takenAt: toIsoTime(START_MS), meterLimit: null, isTimeEstimated: false };

  it.each([
    [10, {}, true],
    [11, {}, false],
    [0, { meterLimit: 'high' }, false],
    [0, { isTimeEstimated: true }, false],
  ])('aged %d min with %j prefills the form: %s', (ageMin, fields, expected) => {
    expect(canPrefillGlucose({ ...reading, ...fields }, START_MS + ageMin * MINUTE_MS)).toBe(
      expected,
    );
  });

  it('guards the suggestion for an hour', () => {
    expect(getRecentReading(reading, START_MS + HOUR_MS)).toBe(reading);
    expect(getRecentReading(reading, START_MS + HOUR_MS + 1)).toBeNull();
  });
});
