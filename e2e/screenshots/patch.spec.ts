import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { holdButton, test } from '../support';
import { getButton, submitPairingCode } from '../support/dosing';
import { acknowledgeAlarm, createCapture, setUpWearer } from './dosingState';

const VARIANTS = { hasVariants: true };

test('Pairing a patch', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'patch');
  const { name, pairingCode } = await simulator.inspectPatch();
  await getButton(page, 'Pair').click();
  await capture('Pair meter', 'devices-none');

  await simulator.setPatchInRange(false);
  await getButton(page, 'Pair patch').click();
  await capture('Looking for your patch', 'pair-scanning');
  await simulator.advanceClock(20 * SECOND_MS);
  await capture('No patch found', 'pair-none-found');
  await simulator.setPermission('location', 'denied');
  await capture('are locked', 'pair-locked');
  await simulator.setPermission('location', 'granted');
  await simulator.configurePhone({ isBluetoothOn: false });
  await capture('Bluetooth is off', 'pair-bluetooth-off');
  await simulator.setPatchInRange(true);
  await simulator.configurePhone({ isBluetoothOn: true });
  await capture(name, 'pair-found');

  await getButton(page, new RegExp(name)).click();
  await page.getByRole('textbox', { name: 'Pairing code' }).fill('4829');
  await capture('Enter the code', 'pair-code', VARIANTS);
  await submitPairingCode(page, '482900');
  await capture('doesn’t match', 'pair-wrong-code');
  await submitPairingCode(page, pairingCode);
  await capture('Put your patch on', 'pair-apply');
  await getButton(page, 'My patch is on').click();
  await capture('Enter your basal rates', 'pair-first-program', VARIANTS);
  await page.getByRole('textbox', { name: 'Rate' }).fill('0.7');
  await getButton(page, 'Add a segment').click();
  await page.getByRole('textbox', { name: 'Rate' }).fill('0.85');
  await getButton(page, 'Continue').click();
  await capture('Start your basal', 'pair-start-basal');

  await simulator.dropNextAck(HOUR_MS);
  await holdButton(getButton(page, /^Start Everyday/));
  await simulator.advanceClock(10 * SECOND_MS);
  await capture('Basal program not confirmed', 'pair-unconfirmed');
  await simulator.setPatchInRange(true);
  await capture('Your patch is running', 'pair-done');
});

test('Patch details, removal and take-over', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'patch');
  await setUpWearer(wearer);
  await simulator.pairMeter();
  await getButton(page, 'Pair').click();
  await capture('Meter details', 'devices', VARIANTS);
  await getButton(page, 'Patch details').click();
  await capture('Serial number', 'details', VARIANTS);
  await getButton(page, 'Replace patch').click();
  await capture('Replace this patch?', 'replace');
  await getButton(page, 'Keep it').click();

  await simulator.setPatchInRange(false);
  await simulator.advanceClock(3 * MINUTE_MS);
  await capture('Check again', 'details-out-of-reach');
  await getButton(page, 'Replace patch').click();
  await capture('Take the patch off first', 'remove-unreachable');
  await page.getByRole('checkbox', { name: 'I have taken it off my body' }).click();
  await getButton(page, 'Remove patch').click();

  await page.getByText('Find your patch').waitFor();
  await simulator.setPatchInRange(true);
  const { name, pairingCode } = await simulator.inspectPatch();
  await getButton(page, new RegExp(name)).click();
  await submitPairingCode(page, pairingCode);
  await capture('now controls your patch', 'pair-taken-over');

  await getButton(page, 'Done').click();
  await simulator.occludePatch();
  await acknowledgeAlarm(wearer);
  await simulator.navigate('/patch');
  await capture('Serial number', 'details-occluded');
});
