import { createUser, devServer, expect, linkGuardian, test } from './support';

const ACKNOWLEDGE = { name: 'Acknowledge', exact: true };

test('acceptance 5: a meter reading of 65 mg/dL appears on Home and opens a low danger alarm', async ({
  wearer: { page, simulator },
}) => {
  await simulator.navigate('/meter/pair');
  await page.getByRole('button', { name: /Meter 3C9D/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await simulator.takeReading(65);

  const alarm = page.getByTestId('alarm-screen');
  await expect(alarm.getByRole('heading', { name: 'Low glucose' })).toBeVisible();
  await expect(alarm.getByText('65', { exact: true })).toBeVisible();
  expect(await simulator.isAlarmSounding()).toBe(true);

  await alarm.getByRole('button', ACKNOWLEDGE).click();
  await expect(alarm).toBeHidden();
  await expect(page.getByText('65', { exact: true })).toBeVisible();
  expect(await simulator.isAlarmSounding()).toBe(false);
});

test('an open alarm is back after a restart', async ({ pairedWearer: { page, simulator } }) => {
  await simulator.takeReading(10);
  await expect(page.getByTestId('alarm-screen')).toContainText('LO');
  await simulator.waitUntilIdle();

  await page.reload();

  await expect(page.getByTestId('alarm-screen')).toContainText('LO');
  expect(await simulator.isAlarmSounding()).toBe(true);
});

test('an alarm covers an open dialog, which is still there afterwards', async ({
  pairedWearer: { page, simulator },
}) => {
  await simulator.navigate('/meter');
  await page.getByRole('button', { name: 'Forget meter' }).click();

  await simulator.takeReading(60);

  await page.getByRole('button', ACKNOWLEDGE).click();
  await expect(page.getByRole('heading', { name: 'Forget this meter?' })).toBeVisible();
});

test('the alarm follows a guardian from "not sent yet" to their response', async ({
  pairedWearer,
}) => {
  const { page, simulator } = pairedWearer;
  const guardian = await createUser('guardian');
  await guardian.api.registerPushToken({
    deviceInstallId: guardian.account.id,
    token: guardian.account.id,
    platform: 'ios',
  });
  await linkGuardian(pairedWearer, guardian);
  await expect(page.getByText(/Dana|1 guardian/).first()).toBeVisible();
  const alarm = page.getByTestId('alarm-screen');

  await simulator.configurePhone({ isOnline: false });
  await simulator.takeReading(52);
  await expect(alarm).toContainText('Not sent yet');

  await simulator.configurePhone({ isOnline: true });
  await expect(alarm).toContainText('Sent to Dana');

  const [{ id }] = await simulator.listRecords('alarms');
  await guardian.api.acknowledgeAlarm(id);
  await expect(alarm).toContainText('Dana is on it');
});

test('G3: a low after an acknowledged high is a new alarm and a new push', async ({
  wearer,
  guardian,
}) => {
  const { page, simulator } = wearer;
  await linkGuardian(wearer, guardian);
  await simulator.pairMeter();
  await simulator.takeReading(260);
  await page.getByRole('button', ACKNOWLEDGE).click();
  await simulator.advanceClock(60_000);
  await simulator.shiftPhoneClock(49 * 60_000);

  await simulator.takeReading(62);

  await expect(page.getByTestId('alarm-screen')).toContainText('Low glucose');
  await expect
    .poll(async () =>
      (await devServer.listPushes(guardian.account.id)).map(
        ({ title, body }) => `${title} ${body}`,
      ),
    )
    .toEqual([expect.stringContaining('260 mg/dL'), expect.stringContaining('62 mg/dL')]);
});

test('a guardian’s test alert arrives through the server', async ({
  guardian: { page, simulator },
}) => {
  await simulator.navigate('/alert-check');
  await page.getByRole('button', { name: 'Send me a test alert' }).click();
  await expect(page.getByText('The test arrived')).toBeVisible();
});
