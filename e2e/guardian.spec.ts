import { createUser, devServer, expect, inviteGuardian, linkGuardian, test } from './support';

const PUSH_DEADLINE_MS = 30_000;

const getEmptyState = ({ page }) => page.getByText('No one shares with you yet');
const getGlucoseCard = ({ page }) => page.getByRole('group', { name: /^Glucose:/ });
const listPushes = async ({ simulator }) =>
  (await simulator.listNotifications()).filter(({ source }) => source === 'push');

test('acceptance 6: a low meter reading reaches the guardian’s phone as a push within 30 s', async ({
  pairedWearer: wearer,
  guardian,
}) => {
  await linkGuardian(wearer, guardian);

  await wearer.simulator.takeReading(65);

  await expect
    .poll(() => listPushes(guardian), { timeout: PUSH_DEADLINE_MS })
    .toMatchObject([{ title: 'Mia: low glucose', body: expect.stringContaining('65 mg/dL') }]);
  await expect(guardian.page.getByRole('region', { name: 'Mia is low, 65 mg/dL' })).toBeVisible();
});

test('acceptance 7: carbs logged offline reach the server and the guardian after reconnecting', async ({
  wearer,
  guardian,
}) => {
  await linkGuardian(wearer, guardian);
  const listStoredCarbs = async () =>
    (await guardian.api.listRecords(wearer.account.id, {})).records.filter(
      ({ table }) => table === 'carb_entries',
    );
  await wearer.simulator.configurePhone({ isOnline: false });

  await wearer.page.getByRole('button', { name: 'Log carbs' }).click();
  await wearer.page.getByRole('textbox', { name: /^Carbs/ }).fill('40');
  await wearer.page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => wearer.simulator.listRecords('carb_entries')).toHaveLength(1);
  await expect(guardian.page.getByText('No carbs logged')).toBeVisible();
  expect(await listStoredCarbs()).toEqual([]);

  await wearer.simulator.configurePhone({ isOnline: true });

  await expect(guardian.page.getByText('40 g carbs')).toBeVisible();
  expect(await listStoredCarbs()).toMatchObject([{ payload: { grams: 40 } }]);
});

test('acceptance 8: an invited guardian sees no wearer data before accepting', async ({
  pairedWearer: wearer,
  guardian,
}) => {
  await wearer.simulator.takeReading(118);
  await expect
    .poll(async () => JSON.stringify(await wearer.api.listWearers()))
    .toContain('"valueMgdl":118');

  await inviteGuardian(wearer, guardian.email);

  await expect(guardian.page.getByText('Mia invited you')).toBeVisible();
  await expect(getEmptyState(guardian)).toBeVisible();
  await expect(getGlucoseCard(guardian)).toHaveCount(0);
  await expect(guardian.api.listRecords(wearer.account.id, {})).rejects.toMatchObject({
    status: 403,
  });
});

test('acceptance 9: after a revoke the guardian sees no data', async ({
  pairedWearer: wearer,
  guardian,
}) => {
  await linkGuardian(wearer, guardian);
  await wearer.simulator.takeReading(118);
  await expect(getGlucoseCard(guardian)).toContainText('118');

  await wearer.page.getByRole('button', { name: /1 guardian/ }).click();
  await wearer.page.getByRole('button', { name: 'Revoke Dana' }).click();
  await wearer.page.getByRole('button', { name: 'Stop sharing' }).click();

  await expect(guardian.page.getByText('Mia stopped sharing')).toBeVisible();
  await expect(getEmptyState(guardian)).toBeVisible();
  await guardian.page.reload();
  await expect(getEmptyState(guardian)).toBeVisible();
  await expect(getGlucoseCard(guardian)).toHaveCount(0);
  await expect(guardian.api.listRecords(wearer.account.id, {})).rejects.toMatchObject({
    status: 403,
  });
});

test('G2: one guardian’s response and its withdrawal reach the other guardian and the wearer', async ({
  pairedWearer: wearer,
  guardian,
  openPhoneAs,
}) => {
  const otherGuardian = await openPhoneAs(await createUser('guardian', 'Sam'));
  await linkGuardian(wearer, guardian);
  await linkGuardian(wearer, otherGuardian);
  await wearer.simulator.takeReading(52);

  await guardian.page.getByRole('button', { name: 'I’m on it, for Mia' }).click();

  await expect(otherGuardian.page.getByText(/^Dana is on it · \d/)).toBeVisible();
  await expect(wearer.page.getByText(/^Dana is on it · \d/)).toBeVisible();
  expect(await wearer.simulator.isAlarmSounding()).toBe(true);

  await guardian.page.getByRole('button', { name: 'I can’t help after all' }).click();

  await expect(otherGuardian.page.getByText(/^Dana is on it/)).toBeHidden();
  await expect(wearer.page.getByText(/^Dana is on it/)).toBeHidden();
});

test('N3: a guardian who chose mmol/L gets the alarm in it, in the push and the app', async ({
  pairedWearer: wearer,
  guardian,
}) => {
  await linkGuardian(wearer, guardian);
  await guardian.simulator.navigate('/preferences');
  await guardian.page.getByRole('radio', { name: 'mmol/L' }).click();
  await expect(guardian.page.getByText('Saved')).toBeVisible();

  await wearer.simulator.takeReading(65);

  await guardian.page.getByRole('button', { name: 'Mia is low · 3.6 mmol/L. View' }).click();
  await expect(guardian.page.getByRole('region', { name: 'Mia is low, 3.6 mmol/L' })).toBeVisible();
  await expect
    .poll(() => devServer.listPushes(guardian.account.id))
    .toMatchObject([{ body: expect.stringContaining('3.6 mmol/L') }]);
});

test('a low shows the carbs since, and a recovery reading unpins it', async ({
  pairedWearer: wearer,
  guardian,
}) => {
  await linkGuardian(wearer, guardian);
  await wearer.simulator.takeReading(65);
  const dangerCard = guardian.page.getByRole('region', { name: /^Mia is low/ });

  await wearer.page.getByRole('button', { name: 'Acknowledge and log carbs' }).click();
  await wearer.page.getByRole('textbox', { name: /^Carbs/ }).fill('15');
  await wearer.page.getByRole('button', { name: 'Save' }).click();
  await expect(dangerCard).toContainText(/Mia acknowledged at .*\sCarbs: 15\sg/);

  await wearer.simulator.takeReading(96);

  await expect(getGlucoseCard(guardian)).toContainText('96');
  await expect(dangerCard).toBeHidden();
  expect(await guardian.simulator.isAlarmSounding()).toBe(false);
});

test('a tapped test push shows as seen to the wearer', async ({ wearer, guardian }) => {
  await linkGuardian(wearer, guardian);
  await wearer.simulator.navigate('/sharing');

  await wearer.page.getByRole('button', { name: 'Send a test alert' }).click();
  await wearer.page.getByRole('button', { name: 'Send test' }).click();
  await expect(wearer.page.getByText('Sent, not opened yet')).toBeVisible();
  await expect.poll(() => listPushes(guardian)).toHaveLength(1);
  await guardian.simulator.tapNotification((await listPushes(guardian))[0].tap);

  await expect(wearer.page.getByText('Seen', { exact: true })).toBeVisible();
});
