import { HOUR_MS, MINUTE_MS } from '../../lib/units/time';
import { captureScreen, expect, test } from '../support';

async function captureMeter(page, expectedText, name, options = {}) {
  await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
  await captureScreen(page, `meter/${name}`, options);
}

test('pairing', async ({ wearer: { page, simulator } }) => {
  await simulator.takeReading(104);
  await simulator.takeReading(118);
  await simulator.configureMeter({ isInRange: false });
  await simulator.navigate('/meter/pair');
  await captureMeter(page, 'Looking for your meter', 'pair-scanning');
  await simulator.advanceClock(MINUTE_MS);
  await captureMeter(page, 'No meter found', 'pair-none-found');

  await simulator.configurePhone({ isBluetoothOn: false });
  await captureMeter(page, 'Bluetooth is off', 'pair-bluetooth-off');
  await simulator.configurePhone({ isBluetoothOn: true });
  await simulator.setPermission('location', 'denied');
  await captureMeter(page, 'Patch and meter are locked', 'pair-locked');
  await simulator.setPermission('location', 'granted');

  await simulator.configureMeter({ isInRange: true });
  await captureMeter(page, 'Meter 3C9D', 'pair-found');
  await simulator.configureMeter({ isInRange: false });
  await page.getByRole('button', { name: /Meter 3C9D/ }).click();
  await captureMeter(page, 'Connecting to your meter', 'pair-connecting');
  await simulator.advanceClock(MINUTE_MS);
  await captureMeter(page, 'Couldn’t pair', 'pair-failed');
  await simulator.configureMeter({ isInRange: true });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureMeter(page, 'Your meter is paired', 'pair-done', { hasVariants: true });
});

test('details', async ({ wearer: { page, simulator } }) => {
  await simulator.navigate('/meter');
  await captureMeter(page, 'No meter paired', 'none');

  await simulator.configureMeter({ clockSkewMs: -HOUR_MS });
  await simulator.pairMeter();
  await simulator.takeReading(118);
  await simulator.advanceClock(4 * MINUTE_MS);
  await captureMeter(page, 'Ready for a test', 'details', { hasVariants: true });

  await simulator.configureMeter({ requestHandling: 'refuse' });
  await simulator.takeReading(121);
  await captureMeter(page, 'Some readings may be missing', 'download-failed');
  await simulator.configurePhone({ isBluetoothOn: false });
  await captureMeter(page, 'Not receiving', 'bluetooth-off');
  await page.getByRole('button', { name: 'Forget meter' }).click();
  await captureMeter(page, 'Forget this meter?', 'forget');
});
