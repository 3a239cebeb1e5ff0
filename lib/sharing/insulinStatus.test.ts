import { DEFAULT_SETTINGS } from '../units/defaultSettings';
import { MINUTE_MS } from '../units/time';
import { describeLastBolus, getInsulinStatus, selectTodayEntries } from './insulinStatus';
import {
  buildBolus,
  buildCarbs,
  buildPatch,
  buildTempBasal,
  buildWearer,
  getPastTime,
  NOW_MS,
} from './testing/fixtures';
import { toWearerSnapshot } from './wearerSnapshot';

const buildSnapshot = (records, overrides = {}) =>
  toWearerSnapshot(buildWearer('Mia', { records, ...overrides }));

describe('getInsulinStatus', () => {
  it('gives the current insulin on board and temporary rate', () => {
    const wearer = buildSnapshot([...buildPatch(), buildTempBasal(50, 18), buildBolus(4, 60)]);

    expect(getInsulinStatus(wearer, NOW_MS)).toMatchObject({
      staleAsOfMs: null,
      onBoardU: 3,
      rateUh: 0.4,
      temp: { percent: 50 },
    });
  });

  it('keeps the figures as last heard after a silence', () => {
    const lastContactAt = getPastTime(60);
    const wearer = buildSnapshot(
      [...buildPatch({ lastSeenAt: lastContactAt }), buildBolus(4, 120)],
      {
        lastSyncAt: lastContactAt,
      },
    );

    expect(getInsulinStatus(wearer, NOW_MS)).toMatchObject({
      staleAsOfMs: NOW_MS - 60 * MINUTE_MS,
      onBoardU: 3,
    });
  });

  it('keeps insulin on board current while only the patch is silent', () => {
    const records = [
      ...buildPatch({ lastSeenAt: getPastTime(120) }),
      buildBolus(4, 60, { source: 'injection' }),
    ];

    expect(getInsulinStatus(buildSnapshot(records), NOW_MS).onBoardU).toBe(3);
  });

  it('gives no basal for a blocked patch whose suspend event has not arrived', () => {
    expect(getInsulinStatus(buildSnapshot(buildPatch({ state: 'occluded' })), NOW_MS).rateUh).toBe(
      0,
    );
  });
});

describe('describeLastBolus', () => {
  it.each([
    [{}, /^3 U · 12:42\sPM$/, ''],
    [{ source: 'injection' }, /^3 U injection/, ''],
    [{ state: 'cancelled', deliveredU: 1 }, /^1 U/, 'Cancelled at 1 of 3 U'],
    [
      { state: 'failed', deliveredU: 0, isUnconfirmed: true },
      /^3 U/,
      'Not confirmed · counted in full',
    ],
  ])('describes a bolus with %j', (overrides, text, note) => {
    expect(describeLastBolus(buildSnapshot([buildBolus(3, 60, overrides)]), NOW_MS)).toEqual({
      text: expect.stringMatching(text),
      note,
    });
  });
});

describe('selectTodayEntries', () => {
  it('starts the day at the wearer’s midnight', () => {
    const payload = { ...DEFAULT_SETTINGS, id: 'mia', version: 1, timeZone: 'America/New_York' };
    const wearer = buildSnapshot([
      { table: 'settings', payload },
      buildCarbs(20, 9 * 60),
      buildCarbs(40, 8 * 60),
    ]);

    expect(selectTodayEntries(wearer, NOW_MS).carbEntries).toMatchObject([{ grams: 40 }]);
  });
});
