import { startTestMeter } from '../../dev/testing/startTestMeter';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../units/time';
import { RECONNECT_DELAY_MS } from './meterConnection';
import { startMeterService } from './meterService';
import { CONTEXT_TIMEOUT_MS } from './meterSession';

let phone;

async function startPairedMeter(settings = {}) {
  phone = await startTestMeter(settings);
  await phone.pairMeter();
}

/** Takes the readings out of range, `intervalMs` apart, and returns straight after the last. */
async function takeBacklog(valuesMgdl, intervalMs = HOUR_MS) {
  phone.fakeMeter.configure({ isInRange: false });
  for (const valueMgdl of valuesMgdl) {
    await phone.clock.advance(intervalMs);
    phone.fakeMeter.takeReading(valueMgdl);
  }
  phone.fakeMeter.configure({ isInRange: true });
  await phone.clock.advance(0);
}

describe('readings', () => {
  beforeEach(() => startPairedMeter());

  it('raises the alarm for a low with no timer in between', async () => {
    phone.fakeMeter.takeReading(65);
    await phone.clock.advance(0);
    expect(phone.listDangerValues()).toEqual(['65']);
  });

  it('stores a reading that is taken while the meter is still connected', async () => {
    phone.fakeMeter.takeReading(110);
    await phone.clock.advance(SECOND_MS);
    await phone.takeReadings(120, 130);
    expect(await phone.listValues()).toEqual([110, 120, 130]);
  });

  it('M2: ignores a record that is sent again 8 h later', async () => {
    phone.fakeMeter.resetMemory(41);
    await phone.takeReadings(60);
    await phone.acknowledgeFirst();
    await phone.clock.advance(8 * HOUR_MS);
    phone.fakeMeter.resendRecord(41);
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.listValues()).toEqual([60]);
    expect(await phone.records.listRecords('alarms')).toHaveLength(1);
  });

  it.each([
    ['LO', { valueMgdl: 20, meterLimit: 'low' }],
    ['HI', { valueMgdl: 600, meterLimit: 'high' }],
  ])('M3: stores %s and raises a danger', async (type, expected) => {
    phone.fakeMeter.takeTest({ type });
    await phone.clock.advance(0);
    expect(await phone.listStoredReadings()).toMatchObject([expected]);
    expect(phone.listDangerValues()).toEqual([type]);
  });

  it.each(['control_solution', 'ketone', 'failed'])('skips a %s test', async (type) => {
    phone.fakeMeter.takeTest({ type, valueMgdl: 45 });
    await phone.clock.advance(MINUTE_MS);
    await phone.takeReadings(120);
    expect(await phone.listValues()).toEqual([120]);
  });

  it('loses nothing to a malformed packet', async () => {
    phone.fakeMeter.sendRawPacket('0b 05');
    await phone.takeReadings(120);
    expect(await phone.listValues()).toEqual([120]);
  });
});

describe('contexts', () => {
  it('holds a record until its late context marks it as a ketone test', async () => {
    await startPairedMeter({ contextDelayMs: 1500 });
    phone.fakeMeter.takeTest({ type: 'ketone', valueMgdl: 12 });
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.listValues()).toEqual([]);
  });

  it('alarms after 2 s when the context never comes', async () => {
    await startPairedMeter({ hasContexts: true, contextDelayMs: null });
    phone.fakeMeter.takeReading(55);
    await phone.clock.advance(CONTEXT_TIMEOUT_MS);
    expect(phone.listDangerValues()).toEqual(['55']);
  });

  it('stores a held record when the meter disconnects', async () => {
    await startPairedMeter({ hasContexts: true, contextDelayMs: null });
    phone.fakeMeter.takeReading(55);
    await phone.clock.advance(SECOND_MS);
    phone.adapters.bluetooth.cutAllConnections();
    await phone.clock.advance(0);
    expect(phone.listDangerValues()).toEqual(['55']);
  });

  it('fetches a held record again after the app is killed', async () => {
    await startPairedMeter({ hasContexts: true, contextDelayMs: null });
    jest.spyOn(phone.records, 'transact').mockRejectedValueOnce(new Error('process killed'));
    phone.fakeMeter.takeReading(55);
    await phone.clock.advance(MINUTE_MS);
    await phone.takeReadings(90);
    expect(await phone.listValues()).toEqual([55, 90]);
  });
});

describe('times', () => {
  it.each(['current_time', 'date_time', 'none'])(
    'M1: alarms when the clock is 3 h slow, with clock type %s',
    async (clockType) => {
      await startPairedMeter({ clockType, clockSkewMs: -3 * HOUR_MS });
      await phone.takeReadings(55);
      expect(phone.listDangerValues()).toEqual(['55']);
      expect(await phone.listAgesMin()).toEqual([0]);
    },
  );

  it('corrects a backlog by the skew, in a zone west of UTC', async () => {
    await startPairedMeter({ clockSkewMs: 5 * HOUR_MS });
    phone.clock.utcOffsetMin = -300;
    await takeBacklog([100, 110]);
    expect(await phone.listAgesMin()).toEqual([60, 0]);
    expect(phone.service.state.getState().clockSkewMs).toBe(-5 * HOUR_MS);
  });

  it('times only the newest reading on receipt when there is no clock', async () => {
    await startPairedMeter({ clockType: 'none', clockSkewMs: -HOUR_MS });
    await takeBacklog([100, 110]);
    expect(await phone.listAgesMin()).toEqual([120, 0]);
    expect(await phone.listStoredReadings()).toMatchObject([
      { isTimeEstimated: false },
      { isTimeEstimated: true },
    ]);
  });

  it('keeps readings dated in the future in order and in the past', async () => {
    await startPairedMeter({ clockType: 'none', clockSkewMs: DAY_MS });
    await takeBacklog([100, 110, 120]);
    expect(await phone.listValues()).toEqual([100, 110, 120]);
    expect(
      await phone.records.listRecords('glucose_readings', { startMs: phone.clock.getTimeMs() + 1 }),
    ).toEqual([]);
  });

  it('alarms for a reading with a time fault', async () => {
    await startPairedMeter({ hasTimeFault: true });
    await phone.takeReadings(55);
    expect(phone.listDangerValues()).toEqual(['55']);
    expect(await phone.listStoredReadings()).toMatchObject([{ isTimeEstimated: true }]);
  });
});

describe('backfill', () => {
  beforeEach(() => startPairedMeter());

  it('M4: receives three readings a day after pairing, in a new process', async () => {
    await phone.service.stop();
    await phone.clock.advance(DAY_MS);
    await startMeterService(phone);
    await phone.takeReadings(101, 102, 103);
    expect(await phone.listValues()).toEqual([101, 102, 103]);
  });

  it('requests only the records from the last sequence number', async () => {
    await phone.takeReadings(101, 102, 103);
    expect(phone.fakeMeter.requests.at(-1)).toEqual([1, 3, 1, 2, 0]);
  });

  it('raises a warning for an old low and a danger for a fresh one', async () => {
    await takeBacklog([58, 64]);
    expect(phone.listWarningValues()).toEqual(['58']);
    expect(phone.listDangerValues()).toEqual(['64']);
  });

  it('continues when the sequence number wraps around', async () => {
    phone.fakeMeter.resetMemory(65534);
    await phone.takeReadings(101);
    await takeBacklog([102, 103, 104]);
    await phone.clock.advance(MINUTE_MS);
    await phone.takeReadings(105);
    expect(await phone.listValues()).toEqual([101, 102, 103, 104, 105]);
    expect(phone.fakeMeter.requests.at(-1)).toEqual([1, 3, 1, 1, 0]);
  });

  it.each([[[201]], [[201, 202, 203, 204]]])(
    'receives %j from a meter that was reset',
    async (valuesMgdl) => {
      await phone.takeReadings(101, 102, 103);
      phone.fakeMeter.resetMemory();
      await takeBacklog(valuesMgdl);
      expect(await phone.listValues()).toEqual([101, 102, 103, ...valuesMgdl]);
    },
  );

  it('keeps what an interrupted download brought and then fetches the rest', async () => {
    phone.fakeMeter.configure({ disconnectAfterRecordCount: 1 });
    await takeBacklog([101, 102]);
    expect(await phone.listValues()).toEqual([101]);
    expect(phone.service.state.getState().hasDownloadFailed).toBe(true);
    phone.fakeMeter.configure({ disconnectAfterRecordCount: null });
    await phone.clock.advance(RECONNECT_DELAY_MS);
    expect(await phone.listValues()).toEqual([101, 102]);
    expect(phone.service.state.getState().hasDownloadFailed).toBe(false);
  });

  it('catches up when Bluetooth is on again', async () => {
    phone.adapters.bluetooth.setState('off');
    await phone.takeReadings(101);
    expect(phone.service.state.getState().connectionStatus).toBe('unavailable');
    phone.adapters.bluetooth.setState('on');
    await phone.clock.advance(0);
    expect(await phone.listValues()).toEqual([101]);
  });
});

describe('while SQLite refuses writes', () => {
  let transactSpy;

  beforeEach(async () => {
    await startPairedMeter();
    await phone.takeReadings(110);
    transactSpy = jest.spyOn(phone.records, 'transact').mockRejectedValue(new Error('disk full'));
  });

  it('notifies once for each reading that is not stored', async () => {
    await phone.takeReadings(52, 48);
    await phone.clock.advance(MINUTE_MS);
    const notification = { title: 'Your reading wasn’t saved', channel: 'danger' };
    expect(phone.adapters.notifications.shownHistory).toMatchObject([
      { notification },
      { notification },
    ]);
  });

  it('raises the alarm and withdraws the notice once a write succeeds', async () => {
    await phone.takeReadings(52);
    transactSpy.mockRestore();
    await phone.clock.advance(RECONNECT_DELAY_MS);
    await phone.takeReadings(56);
    expect(phone.listDangerValues()).toEqual(['52', '56']);
    expect(phone.adapters.notifications.listShown()).toEqual([]);
  });
});
