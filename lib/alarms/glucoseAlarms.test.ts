import { startTestAlarms } from '../../dev/testing/startTestAlarms';
import { DEFAULT_SETTINGS } from '../units/defaultSettings';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '../units/time';
import { evaluateGlucoseAlarm } from './glucoseAlarms';

describe('evaluateGlucoseAlarm', () => {
  it.each([
    [{ valueMgdl: 70 }, { type: 'low_glucose', value: '70' }],
    [{ valueMgdl: 71 }, null],
    [{ valueMgdl: 249 }, null],
    [{ valueMgdl: 250 }, { type: 'high_glucose', value: '250' }],
    [
      { valueMgdl: 20, meterLimit: 'low' },
      { type: 'low_glucose', value: 'LO' },
    ],
    [
      { valueMgdl: 600, meterLimit: 'high' },
      { type: 'high_glucose', value: 'HI' },
    ],
  ])('maps %j to %j', (reading, expected) => {
    expect(evaluateGlucoseAlarm(reading, DEFAULT_SETTINGS)).toEqual(expected);
  });

  it('alarms below 54 mg/dL whatever lowAlert is', () => {
    expect(evaluateGlucoseAlarm({ valueMgdl: 53 }, { lowAlert: 40, highAlert: 250 })).toEqual({
      type: 'low_glucose',
      value: '53',
    });
  });
});

describe('saveGlucoseReading', () => {
  let phone;
  const getPastTime = (ageMs) => toIsoTime(phone.clock.getTimeMs() - ageMs);
  beforeEach(async () => {
    phone = await startTestAlarms();
  });

  it('uses the wearer’s thresholds', async () => {
    const settings = { ...DEFAULT_SETTINGS, id: phone.records.accountId, lowAlert: 85 };
    await phone.commit((transaction) => transaction.saveRecord('settings', settings));
    await phone.saveReading({ valueMgdl: 82 });
    expect(phone.listDangerValues()).toEqual(['82']);
  });

  it('raises a danger up to 30 minutes after the reading and a warning later', async () => {
    await phone.saveReading({ valueMgdl: 60, takenAt: getPastTime(30 * MINUTE_MS) });
    await phone.saveReading({ valueMgdl: 61, takenAt: getPastTime(30 * MINUTE_MS + 1) });
    expect(phone.listDangerValues()).toEqual(['60']);
    expect(phone.listWarningValues()).toEqual(['61']);
  });

  it('alarms when a reading is edited into a low', async () => {
    const reading = await phone.saveReading({ valueMgdl: 165 });
    await phone.saveReading({ ...reading, valueMgdl: 65 });
    expect(phone.listDangerValues()).toEqual(['65']);
  });

  it.each([
    ['corrected', { valueMgdl: 165 }],
    ['deleted', { deletedAt: '2026-03-02T12:00:00.000Z' }],
  ])('resolves the alarm of a mistyped reading that is %s', async (_name, change) => {
    const reading = await phone.saveReading({ valueMgdl: 65 });
    await phone.saveReading({ ...reading, ...change });
    expect(phone.listDangerValues()).toEqual([]);
    expect(await phone.records.listRecords('alarms')).toMatchObject([
      { resolvedAt: getPastTime(0) },
    ]);
  });

  it('alarms again when a correction is taken back', async () => {
    const reading = await phone.saveReading({ valueMgdl: 65 });
    await phone.saveReading({ ...reading, valueMgdl: 165 });
    await phone.saveReading(reading);
    expect(phone.listDangerValues()).toEqual(['65']);
  });

  it('keeps an acknowledged alarm closed when only the time is edited', async () => {
    const reading = await phone.saveReading({ valueMgdl: 65 });
    await phone.acknowledgeFirst();
    await phone.saveReading({ ...reading, takenAt: getPastTime(5 * MINUTE_MS) });
    expect(phone.listDangerValues()).toEqual([]);
    expect(await phone.records.listRecords('alarms')).toHaveLength(1);
  });

  it('raises a danger when the time of an old low is corrected to now', async () => {
    const reading = await phone.saveReading({ valueMgdl: 65, takenAt: getPastTime(12 * HOUR_MS) });
    await phone.saveReading({ ...reading, takenAt: getPastTime(0) });
    expect(phone.listDangerValues()).toEqual(['65']);
    expect(phone.listWarningValues()).toEqual([]);
  });

  it('G3: raises a new alarm for a low that follows an acknowledged high', async () => {
    await phone.saveReading({ valueMgdl: 260 });
    await phone.acknowledgeFirst();
    await phone.clock.advance(50 * MINUTE_MS);
    await phone.saveReading({ valueMgdl: 62 });
    expect(phone.listDangerValues()).toEqual(['62']);
    expect(phone.adapters.alarmSound.isRunning).toBe(true);
  });
});
