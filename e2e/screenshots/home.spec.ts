import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { createUser, linkGuardian, test } from '../support';
import { getButton } from '../support/dosing';
import { acknowledgeAlarm, createCapture, setUpWearer } from './dosingState';

const VARIANTS = { hasVariants: true };

test('Home before the first patch', async ({ wearer }) => {
  const capture = createCapture(wearer, 'home');
  await capture('Pair your first patch', 'no-patch', VARIANTS);
  await wearer.simulator.setPermission('location', 'denied');
  await capture('Patch and meter are locked', 'locked');
});

test('Home while the patch delivers', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'home');
  await setUpWearer(wearer);
  await linkGuardian(wearer, await createUser('guardian'));
  await linkGuardian(wearer, await createUser('guardian', 'Sam'));
  await page.getByText('In range').waitFor();
  await capture('2 guardians', 'active', VARIANTS);

  await simulator.configurePhone({ isOnline: false });
  await capture('You’re offline', 'offline');
  await simulator.configurePhone({ isOnline: true, timeZone: 'America/Bogota' });
  await capture('Your patch is 5 h ahead', 'patch-time');
  await getButton(page, /Update it/).click();
  await capture('Use your phone’s time?', 'patch-time-confirmation');
  await getButton(page, 'Not now').click();
  await simulator.configurePhone({ timeZone: null });

  await simulator.startTempBasal(50, 60);
  await simulator.advanceClock(2 * MINUTE_MS);
  await page.getByText('Can’t reach Kindose').waitFor({ state: 'hidden' });
  await capture('50% ·', 'temporary-basal');

  await simulator.startBolus(4.3);
  await simulator.advanceClock(90 * SECOND_MS);
  await capture('Delivering bolus', 'bolus-running', VARIANTS);
  await simulator.advanceClock(2 * MINUTE_MS);

  await simulator.setPermission('location', 'denied');
  await capture('Patch and meter are locked', 'locked-with-patch');
  await simulator.setPermission('location', 'granted');
  await simulator.setReservoir(8.5);
  await capture('Low reservoir', 'low-reservoir');
});

test('Home while the patch is out of reach', async ({ wearer }) => {
  const { simulator } = wearer;
  const capture = createCapture(wearer, 'home');
  await setUpWearer(wearer);
  await simulator.setPatchInRange(false);
  await simulator.advanceClock(20 * MINUTE_MS);
  await capture('Old status', 'connection-lost', VARIANTS);
  await simulator.configurePhone({ isBluetoothOn: false });
  await capture('Bluetooth is off', 'bluetooth-off');
});

test('Home with an unconfirmed bolus', async ({ wearer }) => {
  const { simulator } = wearer;
  await setUpWearer(wearer);
  await simulator.dropNextAck(HOUR_MS);
  await simulator.startBolus(4.3);
  await simulator.advanceClock(10 * SECOND_MS);
  await createCapture(wearer, 'home')('bolus not confirmed', 'unconfirmed');
});

test('Home while delivery has stopped', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'home');
  await setUpWearer(wearer, 214);
  await getButton(page, 'Basal').click();
  await getButton(page, 'Suspend insulin').click();
  await getButton(page, 'Suspend now').click();
  await getButton(page, 'Back').click();
  await simulator.advanceClock(8 * MINUTE_MS);
  await capture('No insulin for', 'suspended');

  await simulator.occludePatch();
  await acknowledgeAlarm(wearer);
  await capture('Your patch is blocked', 'occluded');

  await simulator.pairPatch();
  await simulator.expirePatch();
  await acknowledgeAlarm(wearer);
  await capture('Your patch has expired', 'expired');

  await simulator.navigate('/patch');
  await getButton(page, 'Remove this patch').click();
  await getButton(page, 'Stop this patch').click();
  await getButton(page, 'Back').click();
  await page.getByText('Patch removed').waitFor({ state: 'hidden' });
  await capture('No patch is paired', 'between-patches');
});

test('Home after another phone has taken over', async ({ wearer, openPhoneAs }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'home');
  await setUpWearer(wearer);
  await openPhoneAs(wearer);
  await simulator.advanceClock(MINUTE_MS);
  await getButton(page, 'Continue to Home').click();
  await capture('Sharing is paused', 'sharing-paused');

  await simulator.importPatch({ ...(await simulator.exportPatch()), controllerId: randomUUID() });
  await simulator.advanceClock(2 * MINUTE_MS);
  await capture('Another phone controls your patch', 'taken-over');
});
