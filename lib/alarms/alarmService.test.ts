import { startTestAlarms } from '../../dev/testing/startTestAlarms';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoTime } from '../units/time';
import { resolveAlarms } from './alarmRecords';

const UNCONFIRMED = { type: 'delivery_failed', value: 'unconfirmed:4', severity: 'warning' };

let phone;
const listShownTitles = () =>
  phone.adapters.notifications.shownHistory.map(({ notification }) => notification.title);
const isSounding = () => phone.adapters.alarmSound.isRunning;

beforeEach(async () => {
  phone = await startTestAlarms();
});

describe('the queue', () => {
  it('puts lows first', async () => {
    await phone.raiseTestAlarm();
    await phone.saveReading({ valueMgdl: 300 });
    await phone.saveReading({ valueMgdl: 60 });
    const types = phone.alarms.state.getState().dangers.map((alarm) => alarm.type);
    expect(types).toEqual(['low_glucose', 'occlusion', 'high_glucose']);
  });

  it('sounds until the last danger is acknowledged', async () => {
    await phone.saveReading({ valueMgdl: 60 });
    await phone.raiseTestAlarm();
    await phone.acknowledgeFirst();
    expect(isSounding()).toBe(true);
    await phone.acknowledgeFirst();
    expect(isSounding()).toBe(false);
  });

  it('opens and sounds again after a restart', async () => {
    await phone.saveReading({ valueMgdl: 60 });
    await phone.alarms.stop();
    phone = await startTestAlarms(phone.adapters);
    await phone.clock.advance(0);
    expect(phone.listDangerValues()).toEqual(['60']);
    expect(isSounding()).toBe(true);
  });

  it('does not reopen an acknowledged alarm that is raised again', async () => {
    await phone.raiseTestAlarm();
    await phone.acknowledgeFirst();
    await phone.raiseTestAlarm();
    expect(phone.listDangerValues()).toEqual([]);
    expect(await phone.records.listRecords('alarms')).toHaveLength(1);
  });

  it('keeps the first ackAt', async () => {
    const { id } = await phone.raiseTestAlarm();
    const expectedAckAt = toIsoTime(phone.clock.getTimeMs());
    await phone.alarms.acknowledgeAlarm(id);
    await phone.clock.advance(MINUTE_MS);
    await phone.alarms.acknowledgeAlarm(id);
    expect(await phone.records.getRecord('alarms', id)).toMatchObject({ ackAt: expectedAckAt });
  });

  it('treats a restored alarm as history', async () => {
    const alarm = await (await startTestAlarms()).raiseTestAlarm();
    await phone.commit((transaction) => transaction.saveRecord('alarms', alarm));
    expect(phone.listDangerValues()).toEqual([]);
  });

  it('closes only the alarms whose cause has ended', async () => {
    await phone.raiseTestAlarm();
    await phone.saveReading({ valueMgdl: 60 });
    await phone.commit((transaction) =>
      resolveAlarms(transaction, { type: 'occlusion' }, phone.clock.getTimeMs()),
    );
    expect(phone.listDangerValues()).toEqual(['60']);
  });

  it('shows the alarm once a failed read succeeds', async () => {
    jest.spyOn(phone.records, 'getLocalState').mockRejectedValueOnce(new Error('disk I/O error'));
    await phone.saveReading({ valueMgdl: 60 });
    await phone.clock.advance(2 * SECOND_MS);
    expect(phone.listDangerValues()).toEqual(['60']);
  });
});

describe('while SQLite fails', () => {
  const failMethods = (...names) =>
    names.map((name) => jest.spyOn(phone.records, name).mockRejectedValue(new Error('disk error')));

  it.each([[['transact']], [['transact', 'read']]])(
    'an acknowledgement ends the sound and the repeats although %j reject',
    async (methodNames) => {
      await phone.raiseTestAlarm();
      failMethods(...methodNames);
      await phone.acknowledgeFirst();
      await phone.clock.advance(2 * MINUTE_MS);
      expect(isSounding()).toBe(false);
      expect(listShownTitles()).toEqual([]);
    },
  );

  it('an acknowledgement leaves the next danger sounding', async () => {
    await phone.saveReading({ valueMgdl: 60 });
    await phone.saveReading({ valueMgdl: 300 });
    failMethods('transact');
    await phone.acknowledgeFirst();
    expect(phone.listDangerValues()).toEqual(['300']);
    expect(isSounding()).toBe(true);
  });

  it('an acknowledgement is stored with its own time once writes succeed', async () => {
    const { id } = await phone.raiseTestAlarm();
    const expectedAckAt = toIsoTime(phone.clock.getTimeMs());
    const [spy] = failMethods('transact');
    await phone.acknowledgeFirst();
    spy.mockRestore();
    await phone.clock.advance(MINUTE_MS);
    expect(await phone.records.getRecord('alarms', id)).toMatchObject({ ackAt: expectedAckAt });
  });
});

describe('warnings', () => {
  it('posts one notice and makes no sound', async () => {
    await phone.raiseTestAlarm({ type: 'low_reservoir', value: '9.5', severity: 'warning' });
    await phone.clock.advance(HOUR_MS);
    expect(listShownTitles()).toEqual(['Low reservoir: 9.5 U left']);
    expect(isSounding()).toBe(false);
  });

  it('does not repeat the notice after a restart', async () => {
    await phone.raiseTestAlarm(UNCONFIRMED);
    await phone.alarms.stop();
    phone = await startTestAlarms(phone.adapters);
    await phone.clock.advance(0);
    expect(listShownTitles()).toHaveLength(1);
    expect(phone.listWarningValues()).toEqual(['unconfirmed:4']);
  });

  it('opens and sounds when a dismissed warning rises to a danger', async () => {
    const warning = await phone.raiseTestAlarm(UNCONFIRMED);
    await phone.alarms.dismissWarning(warning.id);
    expect(phone.listWarningValues()).toEqual([]);
    await phone.raiseTestAlarm({ ...UNCONFIRMED, severity: 'danger' });
    expect(phone.alarms.state.getState().dangers).toMatchObject([{ id: warning.id, ackAt: null }]);
    expect(isSounding()).toBe(true);
  });

  it('does not dismiss a warning that has just risen to a danger', async () => {
    const warning = await phone.raiseTestAlarm(UNCONFIRMED);
    await phone.raiseTestAlarm({ ...UNCONFIRMED, severity: 'danger' });
    await phone.alarms.dismissWarning(warning.id);
    expect(phone.listDangerValues()).toEqual(['unconfirmed:4']);
  });
});

describe('notifications', () => {
  it('shows a danger at once on a locked phone and repeats it without the app', async () => {
    phone.adapters.lifecycle.setInForeground(false);
    await phone.saveReading({ valueMgdl: 60 });
    await phone.alarms.stop();
    await phone.clock.advance(3 * MINUTE_MS);
    expect(listShownTitles()).toEqual(Array(4).fill('Low glucose: 60 mg/dL'));
  });

  it('announces a second danger with the same text on a locked phone', async () => {
    phone.adapters.lifecycle.setInForeground(false);
    await phone.saveReading({ valueMgdl: 60 });
    await phone.saveReading({ valueMgdl: 60 });
    expect(listShownTitles()).toHaveLength(2);
  });

  it('stops repeating after the acknowledgement', async () => {
    await phone.raiseTestAlarm();
    await phone.acknowledgeFirst();
    await phone.clock.advance(HOUR_MS);
    expect(listShownTitles()).toEqual([]);
  });

  it('notifies although the sound fails', async () => {
    jest
      .spyOn(phone.adapters.alarmSound, 'start')
      .mockRejectedValue(new Error('audio session refused'));
    phone.adapters.lifecycle.setInForeground(false);
    await phone.raiseTestAlarm();
    expect(listShownTitles()).toHaveLength(1);
  });

  it('sounds although notifications stall', async () => {
    jest
      .spyOn(phone.adapters.notifications, 'schedule')
      .mockReturnValue(new Promise(() => undefined));
    await phone.raiseTestAlarm(UNCONFIRMED);
    await phone.raiseTestAlarm();
    expect(isSounding()).toBe(true);
  });
});

describe('the recheck reminder', () => {
  it('fires 15 minutes after a low is acknowledged, without the app', async () => {
    await phone.saveReading({ valueMgdl: 60 });
    await phone.clock.advance(30 * SECOND_MS);
    await phone.acknowledgeFirst();
    await phone.alarms.stop();
    await phone.clock.advance(15 * MINUTE_MS - 1);
    expect(listShownTitles()).toEqual([]);
    await phone.clock.advance(1);
    expect(listShownTitles()).toEqual(['Check your glucose again']);
  });

  it('fires although the clock was set back after an earlier reading', async () => {
    await phone.saveReading({ valueMgdl: 120 });
    phone.clock.shiftWallClock(-HOUR_MS);
    await phone.saveReading({ valueMgdl: 60 });
    await phone.acknowledgeFirst();
    await phone.clock.advance(15 * MINUTE_MS);
    expect(listShownTitles()).toEqual(['Check your glucose again']);
  });

  it('is cancelled by a newer reading in range', async () => {
    await phone.saveReading({ valueMgdl: 60 });
    await phone.acknowledgeFirst();
    await phone.clock.advance(10 * MINUTE_MS);
    await phone.saveReading({ valueMgdl: 95 });
    await phone.clock.advance(HOUR_MS);
    expect(listShownTitles()).toEqual([]);
  });
});

describe('the test alarm', () => {
  it('notifies and sounds after its delay and stores nothing', async () => {
    await phone.alarms.scheduleTestAlarm(15 * SECOND_MS);
    await phone.clock.advance(15 * SECOND_MS - 1);
    expect(isSounding()).toBe(false);
    await phone.clock.advance(1);
    expect(isSounding()).toBe(true);
    expect(listShownTitles()).toEqual(['Test alarm']);
    expect(await phone.records.listRecords('alarms')).toEqual([]);
  });

  it('does not mute a real danger when it ends', async () => {
    await phone.alarms.scheduleTestAlarm(0);
    await phone.raiseTestAlarm();
    await phone.alarms.clearTestAlarm();
    await phone.clock.advance(0);
    expect(isSounding()).toBe(true);
  });
});
