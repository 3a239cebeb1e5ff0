import { fireEvent, screen, within } from '@testing-library/react-native';

import { pairFakePatch } from '../../dev/testing/pairFakePatch';
import { renderApp } from '../../dev/testing/renderApp';
import { saveGlucoseReading } from '../../lib/alarms/glucoseAlarms';
import { DEFAULT_SETTINGS } from '../../lib/units/defaultSettings';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '../../lib/units/time';
import { TOUCH_DELAY_MS } from './AlarmLayout';

let app;
const getWearer = () => app.services.state.getState().wearer;
const getAlarm = () => within(screen.getByTestId('alarm-screen'));

async function saveReading(valueMgdl, ageMs = 0) {
  const nowMs = app.adapters.clock.getTimeMs();
  const reading = {
    id: app.adapters.createUuid(),
    valueMgdl,
    source: 'manual',
    takenAt: toIsoTime(nowMs - ageMs),
    deviceId: null,
    meterLimit: null,
    isTimeEstimated: false,
  };
  const saving = getWearer().records.transact((transaction) =>
    saveGlucoseReading(transaction, reading, nowMs),
  );
  await app.advanceClock(0);
  await saving;
}

async function pressAlarmButton(name) {
  await app.advanceClock(TOUCH_DELAY_MS);
  fireEvent.press(getAlarm().getByRole('button', { name }));
  await app.advanceClock(0);
}

describe('a danger', () => {
  beforeEach(async () => {
    app = await renderApp({ role: 'wearer', route: '/meter' });
  });

  it('opens over any route with the value and what to do', async () => {
    await saveReading(65);
    expect(getAlarm().getByRole('heading', { name: 'Low glucose' })).toBeOnTheScreen();
    expect(getAlarm().getByText('65')).toBeOnTheScreen();
    expect(getAlarm().getByText(/fast-acting carbs/)).toBeOnTheScreen();
    expect(getAlarm().getByText(/call emergency services/)).toBeOnTheScreen();
  });

  it('shows the value in the wearer’s unit', async () => {
    const settings = { ...DEFAULT_SETTINGS, id: app.account.id, unit: 'mmol' };
    void getWearer().records.transact((transaction) =>
      transaction.saveRecord('settings', settings),
    );
    await saveReading(65);
    expect(getAlarm().getByText('3.6')).toBeOnTheScreen();
  });

  it('stays open and shows a newer reading that is in range', async () => {
    await saveReading(65, 20 * MINUTE_MS);
    await saveReading(104);
    expect(getAlarm().getByText('Newer reading: 104 mg/dL, just now')).toBeOnTheScreen();
  });

  it('does not call an earlier reading newer after the clock is set back', async () => {
    await saveReading(120);
    app.adapters.clock.shiftWallClock(-HOUR_MS);
    await saveReading(55);
    await app.advanceClock(0);
    expect(getAlarm().getByText(/entered by you/)).toBeOnTheScreen();
    expect(getAlarm().queryByText(/^Newer reading/)).toBeNull();
  });

  it('closes and uploads the acknowledgement', async () => {
    await saveReading(65);
    await pressAlarmButton('Acknowledge');
    expect(screen.queryByTestId('alarm-screen')).toBeNull();
    expect(app.server.getRecords(app.account.id).alarms).toMatchObject([
      { ackAt: expect.any(String) },
    ]);
  });

  it('opens the carb form after the acknowledgement', async () => {
    await saveReading(65);
    await pressAlarmButton('Acknowledge and log carbs');
    expect(screen.queryByTestId('alarm-screen')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Log carbs' })).toBeOnTheScreen();
  });

  it('keeps the next alarm open through a double tap', async () => {
    await saveReading(300);
    await saveReading(65);
    expect(getAlarm().getByText('2 alarms · Next: High glucose')).toBeOnTheScreen();
    await pressAlarmButton('Acknowledge');
    fireEvent.press(getAlarm().getByRole('button', { name: 'Acknowledge' }));
    await app.advanceClock(0);
    expect(getAlarm().getByRole('heading', { name: 'High glucose' })).toBeOnTheScreen();
  });

  it('closes and says so when the acknowledgement cannot be saved', async () => {
    await saveReading(65);
    await app.advanceClock(TOUCH_DELAY_MS);
    jest.spyOn(getWearer().records, 'transact').mockRejectedValueOnce(new Error('disk full'));
    await pressAlarmButton('Acknowledge');
    expect(screen.queryByTestId('alarm-screen')).toBeNull();
    expect(screen.getByText(/silenced, but not saved/)).toBeOnTheScreen();
  });

  it('opens while the server has ended the login', async () => {
    app.server.endLogins(app.account.id);
    await saveReading(65);
    await app.advanceClock(MINUTE_MS);
    expect(getAlarm().getByRole('heading', { name: 'Low glucose' })).toBeOnTheScreen();
  });

  it('says that nobody was alerted without a guardian', async () => {
    await saveReading(65);
    await app.advanceClock(0);
    expect(getAlarm().getByText(/no guardian/)).toBeOnTheScreen();
  });
});

describe('with a guardian', () => {
  beforeEach(async () => {
    app = await renderApp({
      role: 'wearer',
      beforeStart: ({ server, account }) =>
        void server.addActiveShare(account, server.addAccount('guardian', 'Dana')),
    });
  });

  it('shows that the alert was sent', async () => {
    await saveReading(65);
    await app.advanceClock(0);
    expect(getAlarm().getByText('Sent to Dana')).toBeOnTheScreen();
  });

  it('says "Not sent yet" while the server is unreachable', async () => {
    app.server.setReachable(false);
    await saveReading(65);
    expect(getAlarm().getByText(/^Not sent yet: no connection/)).toBeOnTheScreen();
  });
});

describe('with a patch', () => {
  beforeEach(async () => {
    app = await renderApp({
      role: 'wearer',
      beforeRender: ({ services }) => pairFakePatch(services),
    });
  });

  it('cancels a running bolus and stays open', async () => {
    const { patch, records } = getWearer();
    void patch.deliverBolus({
      confirmation: patch.createConfirmation(),
      units: 6,
      carbsG: null,
      glucoseMgdl: null,
      isGlucoseTyped: false,
    });
    await app.advanceClock(10_000);
    await saveReading(60);
    await pressAlarmButton('Cancel 6 U bolus');
    expect(await records.listRecords('boluses')).toMatchObject([
      { state: 'cancelled', deliveredU: 0.25 },
    ]);
    expect(getAlarm().getByText(/You have 0.25 U on board/)).toBeOnTheScreen();
  });

  it('ends the no-insulin alarms once injections are confirmed', async () => {
    void getWearer().patch.suspend();
    await app.advanceClock(HOUR_MS + MINUTE_MS);
    await pressAlarmButton('I’m using injections');
    await pressAlarmButton('Yes, stop these alarms');
    await app.advanceClock(HOUR_MS);
    expect(screen.queryByTestId('alarm-screen')).toBeNull();
  });
});

describe('warnings', () => {
  it('groups late lows on Home and dismisses them together', async () => {
    app = await renderApp({ role: 'wearer' });
    await saveReading(58, 3 * HOUR_MS);
    await saveReading(61, HOUR_MS);
    expect(screen.getByText('Low glucose: 61 mg/dL')).toBeOnTheScreen();
    expect(screen.getByText(/and 1 earlier in History/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss warning: Low glucose' }));
    await app.advanceClock(0);
    expect(screen.queryByText(/^Low glucose:/)).toBeNull();
  });
});
