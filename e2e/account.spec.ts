import { createUser, expect, readMailLink, test } from './support';
import { fillSignUpForm, getButton, getField, submitSignInForm } from './support/accountActions';

const NEW_PASSWORD = 'a brand new password';

const openSignIn = (page) => page.getByRole('link', { name: /Sign in/ }).click();

test('acceptance 1: a new wearer sees the pair-patch empty state and no readings', async ({
  phone: { page },
}) => {
  await fillSignUpForm(page, 'I wear a patch');
  await getButton(page, 'Create account').click();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Pair your first patch')).toBeVisible();
  await expect(page.getByText('No readings yet')).toBeVisible();
  await expect(getButton(page, 'Pair patch')).toBeEnabled();
});

test('acceptance 12: denying location locks the patch and shows a settings banner', async ({
  phone: { page, simulator },
}) => {
  await simulator.refuseWhenAsked('location');
  await fillSignUpForm(page, 'I wear a patch');
  await getButton(page, 'Create account').click();
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Pair patch')).toBeDisabled();
  await page.getByRole('button', { name: /Patch and meter are locked/ }).click();
  await expect.poll(() => simulator.countAppSettingsOpenings()).toBe(1);

  await simulator.setPermission('location', 'granted');
  await expect(getButton(page, 'Pair patch')).toBeEnabled();
});

test('a taken email is refused, whatever its letter case', async ({ phone: { page } }) => {
  const { email } = await createUser('wearer');
  await fillSignUpForm(page, 'I’m a guardian', email.toUpperCase());
  await getButton(page, 'Create account').click();

  await expect(page.getByRole('alert')).toContainText('This email already has an account');
});

test('a wrong password is refused', async ({ phone: { page } }) => {
  const { email } = await createUser('guardian');
  await openSignIn(page);
  await submitSignInForm(page, email, 'not the password');

  await expect(page.getByRole('alert')).toContainText('That email and password don’t match');
});

test('the link in the reset mail sets a new password', async ({ phone: { page, simulator } }) => {
  const { email } = await createUser('guardian');
  await openSignIn(page);
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await expect(async () => simulator.navigate((await readMailLink(email)).route)).toPass();
  await expect(getField(page, 'Code')).not.toBeEmpty();
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await submitSignInForm(page, email, NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
});

test('a changed password signs in after sign-out', async ({ guardian: { page, ...user } }) => {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /Account, password/ }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await openSignIn(page);
  await submitSignInForm(page, user.email, NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
});

test('a second phone restores the records, and the first keeps its patch', async ({
  pairedWearer: first,
  openPhone,
}) => {
  await first.simulator.updateSettings({ maxBolus: 3 });
  await first.page.getByRole('tab', { name: 'More' }).click();
  await expect(first.page.getByText('Everything is backed up')).toBeVisible();

  const { page, simulator } = await openPhone();
  await openSignIn(page);
  await submitSignInForm(page, first.email, first.password);
  await getButton(page, 'Use this phone').click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Pair patch')).toBeVisible();
  await simulator.navigate('/settings');
  await expect(getButton(page, 'Maximum bolus: 3 U')).toBeVisible();

  await getButton(first.page, 'Continue to Home').click();
  await expect(getButton(first.page, 'Bolus')).toBeEnabled();
  await expect(first.page.getByText('Sharing is paused')).toBeVisible();
});

test('deletion removes the account after a typed confirmation', async ({
  wearer: { page, simulator, email, password },
}) => {
  await simulator.navigate('/account/delete');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await page.reload();
  await openSignIn(page);
  await submitSignInForm(page, email, password);

  await expect(page.getByRole('alert')).toContainText('That email and password don’t match');
});
