import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { createUser, holdToDeliver, linkGuardian, test } from '../support';
import { deliverBolus, getAmountField, getButton, getHeading } from '../support/dosing';
import { acknowledgeAlarm, createCapture, setUpWearer } from './dosingState';

const VARIANTS = { hasVariants: true };

test('Bolus from the form to the result', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'bolus');
  await setUpWearer(wearer, 160);
  await getButton(page, 'Bolus').click();
  await page.getByRole('textbox', { name: 'Carbs' }).fill('45');
  await getButton(page, /^Use /).click();
  await capture('Suggested', 'form', VARIANTS);
  await getButton(page, 'Confirm').click();
  await capture('Check your bolus', 'confirmation', VARIANTS);

  await getButton(page, 'Back').click();
  await getAmountField(page).fill('12');
  await capture('Above your maximum', 'above-maximum');
  await getAmountField(page).fill('5.55');
  await getButton(page, 'Confirm').click();
  await capture('more than suggested', 'confirmation-above-suggestion');
  await simulator.advanceClock(5 * MINUTE_MS);
  await capture('over 5 minutes old', 'confirmation-expired');

  await getButton(page, 'Check it again').click();
  await getButton(page, 'Confirm').click();
  await holdToDeliver(page);
  await getHeading(page, 'Delivering bolus').waitFor();
  await simulator.advanceClock(100 * SECOND_MS);
  await capture('You can leave', 'delivering', VARIANTS);
  await simulator.advanceClock(3 * MINUTE_MS);
  await capture('Bolus delivered', 'completed', VARIANTS);
});

test('Bolus without a suggestion', async ({ pairedWearer }) => {
  const { page, simulator } = pairedWearer;
  const capture = createCapture(pairedWearer, 'bolus');
  await getButton(page, 'Bolus').click();
  await capture('isn’t set up', 'calculator-not-set-up');
  await simulator.updateSettings({ carbRatio: 10, targetMgdl: 110, sensitivity: 50 });
  await capture('Enter carbs or glucose', 'empty');
  await page.getByRole('textbox', { name: 'Carbs' }).fill('7,5');
  await capture('Enter a whole number', 'invalid-carbs');
  await page.getByRole('textbox', { name: 'Carbs' }).fill('30');
  await page.getByRole('textbox', { name: 'Glucose' }).fill('50');
  await capture('Treat the low first', 'low-glucose', VARIANTS);
  await getAmountField(page).fill('1');
  await getButton(page, 'Confirm').click();
  await capture('Insulin will lower it', 'confirmation-low-glucose');
});

test('Bolus blocks', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'bolus');
  await simulator.navigate('/bolus');
  await capture('Pair a patch first', 'blocked-no-patch');
  await setUpWearer(wearer);
  await getAmountField(page).fill('2');

  await simulator.setPatchInRange(false);
  await capture('isn’t connected', 'blocked-not-connected');
  await simulator.setPatchInRange(true);
  await simulator.configurePhone({ isBluetoothOn: false });
  await capture('Turn on Bluetooth', 'blocked-bluetooth-off');
  await simulator.configurePhone({ isBluetoothOn: true });
  await simulator.setPermission('location', 'denied');
  await capture('are locked', 'blocked-locked');
  await simulator.setPermission('location', 'granted');

  await page.getByText('Your patch can’t take a bolus').waitFor({ state: 'hidden' });
  await simulator.startBolus(1);
  await capture('already being delivered', 'blocked-bolus-running');
  await simulator.advanceClock(MINUTE_MS);
  await simulator.setReservoir(1.5);
  await capture('Your patch has only', 'blocked-reservoir');

  await simulator.navigate('/basal');
  await getButton(page, 'Suspend insulin').click();
  await getButton(page, 'Suspend now').click();
  await getButton(page, 'Back').click();
  await capture('Resume it first', 'blocked-suspended');

  for (const [name, expectedText, stopPatch] of [
    ['occluded', 'is blocked. Replace it', () => simulator.occludePatch()],
    ['expired', 'has expired. Replace it', () => simulator.expirePatch()],
    ['empty', 'is empty. Replace it', () => simulator.setReservoir(0)],
  ]) {
    await simulator.pairPatch();
    await stopPatch();
    await acknowledgeAlarm(wearer);
    await capture(expectedText, `blocked-${name}`);
  }
});

test('Bolus that is cancelled', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'bolus');
  await setUpWearer(wearer);
  await deliverBolus(page, 6, 60);
  await getHeading(page, 'Delivering bolus').waitFor();
  await simulator.advanceClock(90 * SECOND_MS);
  await simulator.setPatchInRange(false);
  await capture('a bolus finishes by itself', 'delivering-out-of-reach');
  await getButton(page, 'Cancel bolus').click();
  await capture('Not stopped yet', 'cancelling');
  await simulator.setPatchInRange(true);
  await capture('You cancelled', 'cancelled');
});

test('Bolus that fails', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'bolus');
  await setUpWearer(wearer);
  await simulator.rejectNextCommand();
  await deliverBolus(page, 4.3, 45);
  await acknowledgeAlarm(wearer);
  await capture('No insulin went in', 'failed');
  await getButton(page, 'Try again').click();
  await capture('logged twice', 'new-attempt');

  await simulator.falsifyNextReport(7);
  await getButton(page, 'Confirm').click();
  await holdToDeliver(page);
  await getHeading(page, 'Delivering bolus').waitFor();
  await simulator.advanceClock(3 * MINUTE_MS);
  await capture('impossible amount', 'amount-uncertain');
});

test('Bolus that is unconfirmed', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'bolus');
  await setUpWearer(wearer);
  await linkGuardian(wearer, await createUser('guardian'));
  await simulator.dropNextAck(HOUR_MS);
  await deliverBolus(page, 4.3);
  await capture('Starting bolus', 'starting');
  await simulator.advanceClock(10 * SECOND_MS);
  await capture('Counted for now', 'unconfirmed', VARIANTS);

  await simulator.navigate('/bolus');
  await capture('See that bolus', 'blocked-unconfirmed');
  await getButton(page, 'Close').click();
  await getButton(page, 'Remove this patch').click();
  await page.getByRole('checkbox', { name: 'I have taken it off my body' }).click();
  await getButton(page, 'Remove patch').click();
  await capture('Counted in full', 'unconfirmed-patch-removed');
});
