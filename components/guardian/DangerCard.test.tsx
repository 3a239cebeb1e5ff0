import { act, screen } from '@testing-library/react-native';

import { buildResponse } from '../../lib/sharing/testing/fixtures';
import { SOUND_DURATION_MS } from './DangerSignal';
import { pressButton, renderGuardianApp } from '../../dev/testing/renderGuardianApp';
import { RESPONSE_LOCK_MS } from './useAlertActions';

const renderMiaLow = (route = '/') =>
  renderGuardianApp(route, ({ raiseAlarm, mia }) => raiseAlarm(mia));

it('G5: shows an alarm that was open before the app connected', async () => {
  await renderMiaLow();

  expect(await screen.findByLabelText('Mia is low, 65 mg/dL')).toBeOnTheScreen();
  expect(screen.getByText('No answer from Mia yet. No carbs logged since.')).toBeOnTheScreen();
});

it('G5: shows an alarm that was raised while the socket was down, once it is back', async () => {
  const { server, mia, raiseAlarm, services } = await renderGuardianApp();
  await screen.findByText('Mia’s patch is active');
  act(() => server.setReachable(false));
  raiseAlarm(mia);

  server.setReachable(true);
  act(() => services.realtime.connect());

  expect(await screen.findByText('Mia is low')).toBeOnTheScreen();
});

it('pins the danger of a wearer who is not selected', async () => {
  const { theo, raiseAlarm } = await renderGuardianApp();
  await screen.findByText('Mia’s patch is active');

  act(() => void raiseAlarm(theo, { type: 'occlusion', value: '' }));

  expect(await screen.findByText('Theo: Patch blocked')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Mia/ })).toBeChecked();
});

it('N3: shows the alarm in the guardian’s unit', async () => {
  await renderGuardianApp('/', ({ server, account, raiseAlarm, mia }) => {
    server.data.getUser(account.id).preferences.unit = 'mmol';
    raiseAlarm(mia);
  });

  expect(await screen.findByLabelText('Mia is low, 3.6 mmol/L')).toBeOnTheScreen();
  expect(screen.queryByText(/mg\/dL/)).toBeNull();
});

it('opens the wearer of a tapped push and marks its alert seen', async () => {
  const { adapters, server, theo, raiseAlarm, advanceClock } = await renderGuardianApp();
  await screen.findByText('Mia’s patch is active');
  const data = { kind: 'alarm', wearerId: theo.id, alertId: raiseAlarm(theo).id };

  act(() => adapters.notifications.tapNotification({ type: 'push', data }));
  await advanceClock(0);

  expect(await screen.findByRole('radio', { name: /^Theo/, checked: true })).toBeOnTheScreen();
  expect(server.data.alerts[0].deliveries).toMatchObject([{ state: 'seen' }]);
});

describe('I’m on it', () => {
  it('G2: shows who else responded, and when', async () => {
    await renderGuardianApp('/', ({ server, raiseAlarm, mia }) => {
      raiseAlarm(mia, { value: '52' });
      server.data.alerts[0].responses.push(buildResponse('Sam', 0));
    });

    expect(await screen.findByText(/^Sam is on it · 1:42\sPM$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I’m on it too, for Mia' })).toBeOnTheScreen();
  });

  it('G2: records the response and leaves the wearer’s alarm open', async () => {
    const { server } = await renderMiaLow();

    await pressButton('I’m on it, for Mia');

    expect(await screen.findByText(/^You’re on it/)).toBeOnTheScreen();
    expect(server.data.alerts).toMatchObject([
      { alarm: { ackAt: null }, responses: [{ guardianName: 'Dana' }] },
    ]);
  });

  it('G2: can be withdrawn', async () => {
    const { server, advanceClock } = await renderMiaLow();
    await pressButton('I’m on it, for Mia');
    await advanceClock(RESPONSE_LOCK_MS);

    await pressButton('I can’t help after all, for Mia');

    expect(await screen.findByRole('button', { name: 'I’m on it, for Mia' })).toBeOnTheScreen();
    expect(server.data.alerts[0].responses).toEqual([]);
  });

  it('is not withdrawn by a double tap', async () => {
    const { server, advanceClock } = await renderMiaLow();
    await pressButton('I’m on it, for Mia');
    await advanceClock(300);

    await pressButton('I can’t help after all, for Mia');
    await advanceClock(RESPONSE_LOCK_MS);

    expect(server.data.alerts[0].responses).toHaveLength(1);
  });

  it('answers both of two lows', async () => {
    const { server } = await renderGuardianApp('/', ({ raiseAlarm, mia }) => {
      raiseAlarm(mia);
      raiseAlarm(mia, { value: '58' });
    });

    await pressButton('I’m on it, for Mia');
    await screen.findByText(/^You’re on it/);

    expect(server.data.alerts.map(({ responses }) => responses.length)).toEqual([1, 1]);
  });

  it('says when the response was not sent', async () => {
    const { server } = await renderMiaLow();
    server.getFault = ({ route }) => (route === 'post /alarms/{id}/ack' ? 'unreachable' : null);

    await pressButton('I’m on it, for Mia');

    expect(await screen.findByText(/^Your answer wasn’t sent/)).toBeOnTheScreen();
    expect(screen.queryByText(/^You’re on it/)).toBeNull();
  });
});

describe('sound', () => {
  async function renderSoundingApp(route = '/') {
    const app = await renderMiaLow(route);
    await screen.findByText(/^Mia is low/);
    await app.advanceClock(0);
    expect(app.adapters.alarmSound.isRunning).toBe(true);
    return app;
  }

  it.each(['Silence', 'I’m on it, for Mia'])(
    'stops on "%s", also without the server',
    async (name) => {
      const { adapters, server, advanceClock } = await renderSoundingApp();
      act(() => server.setReachable(false));

      await pressButton(name);
      await advanceClock(0);

      expect(adapters.alarmSound.isRunning).toBe(false);
    },
  );

  it('stops by itself without marking the alert seen', async () => {
    const { adapters, server, advanceClock } = await renderSoundingApp();

    await advanceClock(SOUND_DURATION_MS);

    expect(adapters.alarmSound.isRunning).toBe(false);
    expect(server.data.alerts[0].deliveries).toMatchObject([{ state: 'sent' }]);
  });

  it('starts again for a new danger after a silenced one', async () => {
    const { adapters, theo, raiseAlarm, advanceClock } = await renderSoundingApp();
    await pressButton('Silence');
    await advanceClock(0);

    act(() => void raiseAlarm(theo));
    await screen.findByText('Theo is low');
    await advanceClock(0);

    expect(adapters.alarmSound.isRunning).toBe(true);
  });

  it.each(['/preferences', '/more'])('leads from %s to the danger', async (route) => {
    await renderSoundingApp(route);

    await pressButton('Mia is low · 65 mg/dL. View');

    expect(await screen.findByRole('button', { name: 'I’m on it, for Mia' })).toBeOnTheScreen();
  });
});
