import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { SCAN_TIMEOUT_MS } from '../devices/useDeviceScan';
import { getButton, renderWearer } from '../../dev/testing/renderWearer';

const RATE = 'Rate, units an hour';

const renderPairing = () => renderWearer({ route: '/patch/pair', isPaired: false });

async function submitCode(app, code = app.patch.pairingCode) {
  await app.press(new RegExp(app.patch.name));
  app.fill('Pairing code, 6 digits', code);
  await app.press('Continue');
}

async function openBasalStep() {
  const app = await renderPairing();
  await submitCode(app);
  await app.press('My patch is on');
  return app;
}

test('pairs in four steps and starts the entered rate', async () => {
  const app = await openBasalStep();
  app.fill(RATE, '0,8');
  await app.press('Continue');
  await app.hold('Start Everyday, 19.2 units a day');
  expect(screen.getByText('Basal insulin is flowing at 0.8 U/h.')).toBeVisible();
  expect(app.patch.inspect().rateUh).toBe(0.8);
});

test('offers no default rate', async () => {
  await openBasalStep();
  expect(screen.getByLabelText(RATE)).toHaveDisplayValue('');
  expect(getButton('Continue')).toBeDisabled();
});

test('P5: stays on the last step while the program is unconfirmed', async () => {
  const app = await openBasalStep();
  app.fill(RATE, '0.8');
  await app.press('Continue');
  app.patch.dropNextCommand(MINUTE_MS);
  await app.hold(/^Start Everyday/);
  await app.advanceClock(10 * SECOND_MS);
  expect(screen.getByText('Basal program not confirmed')).toBeVisible();
  expect(screen.queryByText('Your patch is running')).toBeNull();
});

test('refuses a wrong code', async () => {
  const app = await renderPairing();
  await submitCode(app, '000000');
  expect(screen.getByText(/That code doesn’t match/)).toBeVisible();
  expect(app.patch.inspect().isPaired).toBe(false);
});

test('accepts a code that is pasted with a space', async () => {
  const app = await renderPairing();
  await submitCode(app, app.patch.pairingCode.replace(/^.../, '$& '));
  expect(screen.getByText('Step 3 of 4')).toBeVisible();
});

test('takes over a running patch without the apply and basal steps', async () => {
  const app = await renderWearer({ route: '/patch/pair' });
  await app.perform(() => app.wearer.patch.removeUnreachable());
  await submitCode(app);
  expect(screen.getByText('This phone now controls your patch')).toBeVisible();
});

test('never asks to prime a worn patch whose log is not read yet', async () => {
  const app = await renderWearer({ route: '/patch/pair' });
  await app.perform(() => app.wearer.patch.removeUnreachable());
  app.patch.countCopies = (frame) => (frame.afterSeq === undefined ? 1 : 0);
  await submitCode(app);
  await app.advanceClock(20 * SECOND_MS);
  expect(screen.getByText('Checking your patch')).toBeVisible();
});

test('scans again when Bluetooth comes back, and says when nothing is found', async () => {
  const app = await renderPairing();
  await app.perform(() => app.adapters.bluetooth.setState('off'));
  expect(screen.getByText('Bluetooth is off')).toBeVisible();

  app.patch.setInRange(false);
  await app.perform(() => app.adapters.bluetooth.setState('on'));
  await app.advanceClock(SCAN_TIMEOUT_MS);
  expect(screen.getByText('No patch found')).toBeVisible();
});
