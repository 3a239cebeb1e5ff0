import { MINUTE_MS } from '../lib/units/time';
import { createUser, expect, linkGuardian, test, uploadDemoHistory } from './support';

test('the patch keeps its pairing and its reservoir across a reload', async ({ pairedWearer }) => {
  const { page, simulator } = pairedWearer;
  await simulator.setReservoir(42);

  await page.reload();

  await expect(page.getByText('42 U').first()).toBeVisible();
  expect(await simulator.inspectPatch()).toMatchObject({ isPaired: true, mode: 'active' });
});

test('advancing the clock finishes a bolus', async ({ pairedWearer: { simulator } }) => {
  await simulator.startBolus(5);

  await simulator.advanceClock(4 * MINUTE_MS);

  expect(await simulator.listRecords('boluses')).toMatchObject([
    { state: 'completed', deliveredU: 5 },
  ]);
});

test('the panel takes a reading, and the guardian’s phone gets the push', async ({
  pairedWearer,
  guardian,
}) => {
  await linkGuardian(pairedWearer, guardian);
  await pairedWearer.simulator.configurePhone({ isSimulatorHidden: false });

  await pairedWearer.page.getByRole('button', { name: 'Open the simulator' }).click();
  await pairedWearer.page.getByRole('button', { name: 'Low 65' }).click();

  await expect
    .poll(() => guardian.simulator.listNotifications())
    .toMatchObject([{ source: 'push', tap: { data: { kind: 'alarm' } } }]);
});

test('a phone restores the demo history, and sounds none of its alarms', async ({
  openPhoneAs,
}) => {
  const user = await createUser('wearer');
  const records = await uploadDemoHistory(user, { dayCount: 30 });

  const { simulator } = await openPhoneAs(user);

  const alarms = records.filter(({ table }) => table === 'alarms');
  expect(await simulator.listRecords('alarms')).toHaveLength(alarms.length);
  expect(await simulator.isAlarmSounding()).toBe(false);
});
