import { FakeMeter } from '../../dev/fakes/meter/FakeMeter';
import { startTestMeter } from '../../dev/testing/startTestMeter';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../units/time';
import { MEASUREMENT } from './characteristics';
import { startMeterService } from './meterService';
import { BOND_TIMEOUT_MS } from './meterSession';

describe('pairing', () => {
  it('stores the meter and its memory', async () => {
    const phone = await startTestMeter();
    await phone.takeReadings(110, 140);
    expect(await phone.pairMeter()).toEqual({ isPaired: true, readingCount: 2 });
    expect(phone.service.state.getState().meter).toMatchObject({
      serial: phone.fakeMeter.serial,
      state: 'active',
    });
    expect(await phone.listValues()).toEqual([110, 140]);
  });

  it('alarms for a fresh low in the first download and not for an old one', async () => {
    const phone = await startTestMeter();
    await phone.takeReadings(50);
    await phone.clock.advance(DAY_MS);
    await phone.takeReadings(62);
    await phone.pairMeter();
    expect(await phone.records.listRecords('alarms')).toMatchObject([
      { value: '62', severity: 'danger' },
    ]);
  });

  it.each([
    ['no clock', { clockType: 'none', clockSkewMs: -3 * HOUR_MS }],
    ['no clock and dates in the future', { clockType: 'none', clockSkewMs: 3 * HOUR_MS }],
    ['a time fault', { hasTimeFault: true }],
  ])('treats the first download as old from a meter with %s', async (_name, settings) => {
    const phone = await startTestMeter(settings);
    await phone.takeReadings(50, 55);
    await phone.pairMeter();
    expect(await phone.listValues()).toEqual([50, 55]);
    expect(Math.min(...(await phone.listAgesMin()))).toBeGreaterThan(30);
    expect(await phone.records.listRecords('alarms')).toEqual([]);
  });

  it.each([
    ['timeout', { isInRange: false }],
    ['connection_failed', { requestHandling: 'refuse' }],
    ['connection_failed', { requestHandling: 'ignore' }],
    ['connection_failed', { disconnectAfterRecordCount: 1 }],
  ])('fails with %s and stores nothing for %j', async (failure, settings) => {
    const phone = await startTestMeter(settings);
    await phone.takeReadings(110, 140);
    expect(await phone.pairMeter({ durationMs: BOND_TIMEOUT_MS })).toEqual({
      isPaired: false,
      failure,
    });
    expect(await phone.records.listRecords('devices')).toEqual([]);
    expect(await phone.listValues()).toEqual([]);
  });

  it.each([
    [29, { isPaired: true }],
    [31, { isPaired: false, failure: 'timeout' }],
  ])('with a passkey typed after %d s gives %j', async (delaySec, expected) => {
    const phone = await startTestMeter();
    const { bluetooth } = phone.adapters;
    const connect = bluetooth.connect.bind(bluetooth);
    jest.spyOn(bluetooth, 'connect').mockImplementationOnce(async (hwAddress, signal) => {
      const connection = await connect(hwAddress, signal);
      const bond = new Promise((resolve) => phone.clock.startTimer(resolve, delaySec * SECOND_MS));
      const write = connection.write.bind(connection);
      return Object.assign(connection, { write: (id, bytes) => bond.then(() => write(id, bytes)) });
    });
    expect(await phone.pairMeter({ durationMs: 31 * SECOND_MS })).toMatchObject(expected);
  });

  it('refuses a device without the RACP', async () => {
    const phone = await startTestMeter();
    jest.spyOn(phone.fakeMeter, 'listCharacteristics').mockReturnValue([MEASUREMENT]);
    expect(await phone.pairMeter()).toEqual({ isPaired: false, failure: 'unsupported' });
  });

  it('keeps the paired meter when pairing another is cancelled', async () => {
    const phone = await startTestMeter();
    await phone.pairMeter();
    const controller = new AbortController();
    phone.clock.startTimer(() => controller.abort(), SECOND_MS);
    const meter = new FakeMeter(phone.clock, undefined, 'OTHER');
    const result = await phone.pairMeter({
      meter,
      signal: controller.signal,
      durationMs: SECOND_MS,
    });
    await phone.takeReadings(120);
    expect(result).toEqual({ isPaired: false, failure: 'cancelled' });
    expect(await phone.listValues()).toEqual([120]);
  });

  it('replaces the paired meter', async () => {
    const phone = await startTestMeter();
    await phone.pairMeter();
    const meter = new FakeMeter(phone.clock, undefined, 'OTHER');
    phone.adapters.bluetooth.addPeripheral(meter);
    await phone.pairMeter({ meter });
    expect(await phone.records.listRecords('devices')).toMatchObject([
      { state: 'removed' },
      { serial: 'OTHER', state: 'active' },
    ]);
  });

  it('leaves Bluetooth untouched until a meter is paired', async () => {
    const phone = await startTestMeter();
    const subscribeToState = jest.spyOn(phone.adapters.bluetooth, 'subscribeToState');
    await startMeterService(phone);
    expect(subscribeToState).not.toHaveBeenCalled();
  });
});

describe('forgetting', () => {
  let phone;
  beforeEach(async () => {
    phone = await startTestMeter();
    await phone.pairMeter();
    await phone.takeReadings(110);
    await phone.service.forgetMeter();
  });

  it('keeps the readings and receives no more', async () => {
    await phone.takeReadings(140);
    expect(phone.service.state.getState().meter).toBeNull();
    expect(await phone.listValues()).toEqual([110]);
  });

  it('adds no duplicate when the meter is paired again', async () => {
    await phone.takeReadings(140);
    expect(await phone.pairMeter()).toEqual({ isPaired: true, readingCount: 1 });
    expect(await phone.listValues()).toEqual([110, 140]);
  });
});
