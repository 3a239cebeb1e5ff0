import {
  createEmail,
  expect,
  holdButton,
  holdToDeliver,
  PASSWORD,
  readMailLink,
  test,
} from './support';

const pressButton = ({ page }, name) => page.getByRole('button', { name, exact: true }).click();
const fillField = ({ page }, name, text) => page.getByRole('textbox', { name }).fill(text);

async function signUp(phone, roleLabel, name, email) {
  await phone.page.getByRole('radio', { name: roleLabel }).click();
  await fillField(phone, 'Name', name);
  await fillField(phone, 'Email', email);
  await fillField(phone, 'Password', PASSWORD);
  await pressButton(phone, 'Create account');
  await pressButton(phone, 'Continue');
}

test('the main job, through the screens: pair, bolus, invite, a low, and the guardian’s answer', async ({
  openPhone,
}) => {
  const wearer = await openPhone();
  const guardian = await openPhone();
  const guardianEmail = createEmail('Dana');

  await test.step('the wearer signs up', () =>
    signUp(wearer, 'I wear a patch', 'Mia', createEmail('Mia')));

  await test.step('the wearer pairs a patch and starts basal', async () => {
    const { name, pairingCode } = await wearer.simulator.inspectPatch();
    await pressButton(wearer, 'Pair patch');
    await wearer.page.getByRole('button', { name }).click();
    await fillField(wearer, 'Pairing code', pairingCode);
    await pressButton(wearer, 'Continue');
    await pressButton(wearer, 'My patch is on');
    await fillField(wearer, /^Rate/, '0.8');
    await pressButton(wearer, 'Continue');
    await holdButton(wearer.page.getByRole('button', { name: /^Start Everyday/ }));
    await pressButton(wearer, 'Done');
  });

  await test.step('the wearer pairs a meter', async () => {
    await wearer.simulator.wakeMeter();
    await pressButton(wearer, 'Pair');
    await wearer.page.getByRole('button', { name: /Pair (a )?meter/ }).click();
    await wearer.page.getByRole('button', { name: /^Meter \w{4}.*signal/ }).click();
    await pressButton(wearer, 'Done');
  });

  await test.step('the wearer delivers 2 U', async () => {
    await wearer.simulator.setDeliverySpeed(40);
    await pressButton(wearer, 'Bolus');
    await fillField(wearer, /^Amount/, '2');
    await pressButton(wearer, 'Confirm');
    await holdToDeliver(wearer.page);
    await expect(wearer.page.getByRole('heading', { name: 'Bolus delivered' })).toBeVisible();
    await pressButton(wearer, 'Done');
  });

  await test.step('the wearer invites a guardian', async () => {
    await wearer.page.getByRole('button', { name: /Add guardian/ }).click();
    await pressButton(wearer, 'Invite a guardian');
    await fillField(wearer, 'Guardian’s email', guardianEmail);
    await pressButton(wearer, 'Send invite');
    await expect(wearer.page.getByText('Pending · 1 of 5')).toBeVisible();
  });

  await test.step('the guardian signs up and accepts from the mail’s link', async () => {
    await signUp(guardian, 'I’m a guardian', 'Dana', guardianEmail);
    await expect(guardian.page.getByText('Mia invited you')).toBeVisible();
    await guardian.page.goto((await readMailLink(guardianEmail)).route);
    await pressButton(guardian, 'Accept');
    await pressButton(guardian, 'Go to Home');
    await expect(guardian.page.getByRole('group', { name: /^Last bolus: 2 U/ })).toBeVisible();
    await expect(guardian.page.getByRole('group', { name: 'Reservoir: 98 U' })).toBeVisible();
    await expect(wearer.page.getByText('Alerts are on')).toBeVisible();
  });

  await test.step('a low reading alerts the guardian, live and by push', async () => {
    await wearer.simulator.takeReading(65);
    await expect(guardian.page.getByRole('region', { name: 'Mia is low, 65 mg/dL' })).toBeVisible();
    await expect.poll(() => guardian.simulator.isAlarmSounding()).toBe(true);
    await expect
      .poll(() => guardian.simulator.listNotifications())
      .toMatchObject([{ source: 'push', title: 'Mia: low glucose' }]);
  });

  await test.step('the guardian’s answer shows on the wearer’s alarm', async () => {
    await pressButton(guardian, 'I’m on it, for Mia');
    await expect(wearer.page.getByText(/^Dana is on it/)).toBeVisible();
    await expect(
      wearer.page.getByRole('button', { name: 'Acknowledge', exact: true }),
    ).toBeVisible();
  });
});
