import { HOUR_MS, MINUTE_MS } from '../../lib/units/time';
import { captureScreen, createUser, expect, linkGuardian, test } from '../support';

async function captureAlarm(page, expectedText, name, options = {}) {
  await expect(page.getByTestId('alarm-screen')).toContainText(expectedText);
  // The browser draws a focus ring on a modal's first button, and a phone does not.
  await page.addStyleTag({ content: ':focus-visible { outline: none }' });
  await captureScreen(page, `alarms/${name}`, options);
}

function acknowledgeAlarm(page) {
  return page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
}

async function addGuardians(wearer) {
  const dana = await createUser('guardian');
  await dana.api.registerPushToken({
    deviceInstallId: dana.account.id,
    token: dana.account.id,
    platform: 'ios',
  });
  await linkGuardian(wearer, dana);
  await linkGuardian(wearer, await createUser('guardian', 'Sam'));
  return dana;
}

test('glucose alarms with guardians', async ({ pairedWearer }) => {
  const { page, simulator } = pairedWearer;
  const dana = await addGuardians(pairedWearer);
  await simulator.startBolus(1.2);
  await simulator.advanceClock(MINUTE_MS);
  await simulator.takeReading(65);
  await expect(page.getByText('Sent to Dana')).toBeVisible();
  const [{ id }] = await simulator.listRecords('alarms');
  await dana.api.acknowledgeAlarm(id);
  await captureAlarm(page, 'Dana is on it', 'low', { hasVariants: true });
  await acknowledgeAlarm(page);

  await simulator.configurePhone({ isOnline: false });
  await simulator.takeReading(312);
  await captureAlarm(page, 'Not sent yet', 'high-offline');
  await simulator.startBolus(8);
  await simulator.takeReading(10);
  await captureAlarm(page, '2 alarms', 'queued-during-bolus', { hasVariants: true });
});

test('patch alarms without guardians', async ({ pairedWearer: { page, simulator } }) => {
  await simulator.occludePatch();
  await captureAlarm(page, 'no guardian', 'occlusion');
  await acknowledgeAlarm(page);
  await simulator.advanceClock(HOUR_MS + MINUTE_MS);
  await captureAlarm(page, 'No insulin', 'no-delivery');
  await page
    .getByTestId('alarm-screen')
    .getByRole('button', { name: 'I’m using injections' })
    .click();
  await captureAlarm(page, 'Yes, stop these alarms', 'using-injections');
  await page.getByRole('button', { name: 'Yes, stop these alarms' }).click();

  await simulator.pairPatch();
  await simulator.expirePatch();
  await captureAlarm(page, 'Patch expired', 'expired');

  await simulator.pairPatch();
  await simulator.setReservoir(0);
  await captureAlarm(page, 'Reservoir empty', 'empty');
});

test('delivery alarms', async ({ pairedWearer: { page, simulator } }) => {
  await simulator.rejectNextCommand();
  await simulator.startBolus(2);
  await captureAlarm(page, 'Bolus failed', 'bolus-failed');
  await acknowledgeAlarm(page);

  await simulator.dropNextAck(HOUR_MS);
  await simulator.startBolus(4.3);
  await simulator.advanceClock(3 * MINUTE_MS);
  await captureAlarm(page, 'Bolus not confirmed', 'bolus-unconfirmed');
});

test('warnings', async ({ pairedWearer: { page, simulator } }) => {
  await simulator.configureMeter({ isInRange: false });
  await simulator.takeReading(64);
  await simulator.advanceClock(45 * MINUTE_MS);
  await simulator.configureMeter({ isInRange: true });
  await simulator.setReservoir(8.5);
  await simulator.advanceClock(MINUTE_MS);
  await expect(page.getByRole('button', { name: /^Dismiss warning/ })).toHaveCount(2);
  await captureScreen(page, 'alarms/warnings', { hasVariants: true });
});

test('a wearer’s alert check', async ({ wearer }) => {
  const { page, simulator } = wearer;
  await addGuardians(wearer);
  await simulator.navigate('/alert-check');
  await expect(page.getByText('No problems found')).toBeVisible();
  await captureScreen(page, 'alert-check/wearer');

  await page.getByRole('radio', { name: 'In 1 min' }).click();
  await page.getByRole('button', { name: 'Sound a test alarm' }).click();
  await captureScreen(page, 'alert-check/test-scheduled');
  await simulator.advanceClock(MINUTE_MS);
  await captureAlarm(page, 'Test alarm', 'test');
});

test('a guardian’s alert check', async ({ guardian: { page, simulator } }) => {
  await simulator.navigate('/alert-check');
  await page.getByRole('button', { name: 'Send me a test alert' }).click();
  await expect(page.getByText('The test arrived')).toBeVisible();
  await captureScreen(page, 'alert-check/guardian');

  await simulator.setPermission('notifications', 'denied');
  await simulator.configurePhone({
    alertCapabilities: {
      isSoundEnabled: true,
      canBypassDoNotDisturb: null,
      isBatteryUnrestricted: false,
      isLowPowerMode: true,
    },
  });
  await expect(page.getByText('3 things could stop an alarm')).toBeVisible();
  await captureScreen(page, 'alert-check/problems', { hasVariants: true });
});
