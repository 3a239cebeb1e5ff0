import { MINUTE_MS, SECOND_MS } from '../lib/units/time';
import { expect, holdButton, test } from './support';
import {
  deliverBolus,
  getAmountField,
  getButton,
  getHeading,
  submitPairingCode,
} from './support/dosing';

test('pairs a patch after a wrong code, and starts the first program', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const { name, pairingCode } = await simulator.inspectPatch();
  await getButton(page, 'Pair patch').click();
  await getButton(page, new RegExp(name)).click();
  await submitPairingCode(page, '000000');
  await expect(page.getByText('That code doesn’t match this patch.')).toBeVisible();

  await submitPairingCode(page, pairingCode);
  await getButton(page, 'My patch is on').click();
  await page.getByRole('textbox', { name: 'Rate' }).fill('0,8');
  await getButton(page, 'Continue').click();
  await holdButton(getButton(page, 'Start Everyday, 19.2 units a day'));
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Basal now: 0.8 units an hour, Everyday')).toBeVisible();
  expect((await simulator.inspectPatch()).rateUh).toBe(0.8);
});

test('acceptance 2: 12 U disables Confirm and shows the limit', async ({ pairedWearer }) => {
  const { page } = pairedWearer;
  await getButton(page, 'Bolus').click();
  await getAmountField(page).fill('12');

  await expect(page.getByText('Above your maximum bolus of 10 U')).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
});

test('acceptance 3: 2 U completes, leaves 98 U and is listed in History', async ({
  pairedWearer,
}) => {
  const { page, simulator } = pairedWearer;
  await deliverBolus(page, 2);
  await expect(getHeading(page, 'Delivering bolus')).toBeVisible();
  await simulator.advanceClock(80 * SECOND_MS);
  await expect(getHeading(page, 'Bolus delivered')).toBeVisible();

  await getButton(page, 'Done').click();
  await expect(page.getByRole('group', { name: 'Reservoir: 98 U' })).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getButton(page, /2 U bolus.*Completed/)).toBeVisible();
});

test('acceptance 4: Cancel records only the amount that was delivered', async ({
  pairedWearer,
}) => {
  const { page, simulator } = pairedWearer;
  await deliverBolus(page, 8);
  await expect(getHeading(page, 'Delivering bolus')).toBeVisible();
  await simulator.advanceClock(MINUTE_MS);
  await getButton(page, 'Cancel bolus').click();
  await expect(getHeading(page, 'Bolus cancelled')).toBeVisible();

  const { events } = await simulator.inspectPatch();
  const deliveredU = events.find((event) => event.evt === 'delivered').units;
  expect(deliveredU).toBeGreaterThanOrEqual(1.5);
  expect(deliveredU).toBeLessThan(8);
  await expect(
    page.getByRole('group', { name: `${deliveredU} of 8 units delivered` }),
  ).toBeVisible();
  expect(await simulator.listRecords('boluses')).toMatchObject([
    { state: 'cancelled', deliveredU },
  ]);
});

test('acceptance 10: 50 % for 60 min shows 0.4 U/h with a countdown and logs an event', async ({
  pairedWearer,
}) => {
  const { page, simulator } = pairedWearer;
  await getButton(page, 'Basal').click();
  await getButton(page, 'Set temporary basal').click();
  await page.getByRole('textbox', { name: 'Share of your usual rate' }).fill('50');
  await getButton(page, 'Confirm').click();
  await holdButton(getButton(page, 'Start 50% for 1 h'));
  await expect(getButton(page, 'Stop temporary basal')).toBeVisible();
  await getButton(page, 'Back').click();

  await simulator.advanceClock(18 * MINUTE_MS);
  await expect(
    getButton(page, /^Basal now: 0.4 units an hour, 50% · 4[12] min left/),
  ).toBeVisible();
  expect((await simulator.listRecords('basal_events')).at(-1)).toMatchObject({
    type: 'temp_start',
    percent: 50,
    durationMin: 60,
    rateUh: 0.4,
  });
});

test('B1: a lost ack blocks a second bolus until the log confirms the first', async ({
  pairedWearer,
}) => {
  const { page, simulator } = pairedWearer;
  await simulator.dropNextAck(10 * MINUTE_MS);
  await deliverBolus(page, 4);
  await expect(getHeading(page, 'Starting bolus')).toBeVisible();
  await simulator.advanceClock(10 * SECOND_MS);
  await expect(getHeading(page, 'We can’t tell yet whether 4 U went in')).toBeVisible();

  await simulator.navigate('/bolus');
  await getAmountField(page).fill('4');
  await expect(getButton(page, 'Confirm')).toBeDisabled();

  await simulator.setPatchInRange(true);
  await getButton(page, /See that bolus/).click();
  await expect(getHeading(page, 'Delivering bolus')).toBeVisible();
  await simulator.advanceClock(3 * MINUTE_MS);
  await expect(getHeading(page, 'Bolus delivered')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Reservoir: 96 U' })).toBeVisible();
  expect(await simulator.listRecords('boluses')).toMatchObject([
    { state: 'completed', deliveredU: 4 },
  ]);
});

test('B6: a reload during a bolus brings back progress and Cancel, and resends nothing', async ({
  pairedWearer,
}) => {
  const { page, simulator } = pairedWearer;
  await deliverBolus(page, 5, 50);
  await expect(getHeading(page, 'Delivering bolus')).toBeVisible();
  await simulator.advanceClock(20 * SECOND_MS);

  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: /of 5 units delivered/ })).toBeVisible();
  await expect(getButton(page, 'Cancel bolus')).toBeVisible();

  await simulator.advanceClock(4 * MINUTE_MS);
  await expect(page.getByRole('group', { name: 'Reservoir: 95 U' })).toBeVisible();
  expect(await simulator.listRecords('boluses')).toMatchObject([
    { state: 'completed', deliveredU: 5 },
  ]);
  expect(await simulator.listRecords('carb_entries')).toMatchObject([{ grams: 50 }]);
});
