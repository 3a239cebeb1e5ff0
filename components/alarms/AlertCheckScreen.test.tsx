import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { SECOND_MS } from '../../lib/units/time';

let app;

async function openAlertCheck(
  role,
  capabilities = {},
  configureAdapters = (_adapters) => undefined,
) {
  app = await renderApp({
    role,
    route: '/alert-check',
    beforeStart({ adapters }) {
      Object.assign(adapters.notifications.alertCapabilities, capabilities);
      configureAdapters(adapters);
    },
  });
  await app.advanceClock(0);
}

it.each([
  [{ isSoundEnabled: false }, 'Sound', 'notifications'],
  [{ canBypassDoNotDisturb: false }, 'Do Not Disturb', 'do_not_disturb'],
  [{ canBypassDoNotDisturb: null }, 'Do Not Disturb', 'do_not_disturb'],
  [{ isBatteryUnrestricted: false }, 'Battery limits', 'battery'],
])('opens the setting for %j', async (capabilities, buttonName, expectedPage) => {
  await openAlertCheck('guardian', capabilities);
  await app.pressControl(buttonName);
  expect(app.adapters.notifications.openedSettingsPages).toEqual([expectedPage]);
});

it('opens the app’s settings when notifications are denied', async () => {
  await openAlertCheck('wearer', {}, ({ permissions }) =>
    permissions.setStatus('notifications', 'denied'),
  );
  await app.pressControl('Notifications');
  expect(app.adapters.permissions.settingsOpenCount).toBe(1);
});

it('checks again on returning from the settings', async () => {
  await openAlertCheck('wearer', { isSoundEnabled: false });
  expect(screen.getByText('1 thing could stop an alarm')).toBeOnTheScreen();
  const { lifecycle, notifications } = app.adapters;
  notifications.alertCapabilities = { ...notifications.alertCapabilities, isSoundEnabled: true };
  act(() => lifecycle.setInForeground(true));
  await app.advanceClock(0);
  expect(screen.getByText('No problems found')).toBeOnTheScreen();
});

it('sounds a wearer’s delayed test until it is ended', async () => {
  await openAlertCheck('wearer');
  await app.pressControl('In 15 s', 'radio');
  await app.pressControl('Sound a test alarm');
  expect(screen.getByText('Sounds in 15 s')).toBeOnTheScreen();
  await app.advanceClock(15 * SECOND_MS);
  expect(app.adapters.alarmSound.isRunning).toBe(true);
  await app.advanceClock(SECOND_MS);
  await app.pressControl('End test');
  expect(app.adapters.alarmSound.isRunning).toBe(false);
});

it('sends a guardian’s test through the server and reports its arrival', async () => {
  await openAlertCheck('guardian');
  await app.pressControl('In 1 min', 'radio');
  await app.pressControl('Send me a test alert');
  expect(app.server.requests).toContainEqual({
    route: 'post /test-alerts',
    body: { delaySec: 60 },
  });
  act(() => app.adapters.notifications.receivePush({ kind: 'test' }));
  await app.advanceClock(0);
  expect(screen.getByText('The test arrived')).toBeOnTheScreen();
});

it('sends a wearer’s test to their guardians once on a double tap, and shows its delivery', async () => {
  app = await renderApp({
    role: 'wearer',
    route: '/alert-check',
    beforeStart: ({ server, account }) =>
      void server.addActiveShare(account, server.addAccount('guardian', 'Dana')),
  });
  await app.advanceClock(0);
  await app.pressControl('Send a test alert');
  fireEvent.press(screen.getByRole('button', { name: 'Send test' }));
  await app.pressControl('Send test');
  expect(app.server.requests.filter(({ route }) => route === 'post /test-alerts')).toHaveLength(1);
  expect(await screen.findByText('Sent, not opened yet')).toBeOnTheScreen();
});
