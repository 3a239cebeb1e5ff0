import { captureScreen, createUser, expect, test } from '../support';
import { fillSignUpForm, getButton, getField, submitSignInForm } from '../support/accountActions';

async function captureRoute({ page, simulator }, route, heading, name, options = {}) {
  await simulator.navigate(route);
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await captureScreen(page, name, options);
}

test('sign-up and a wearer’s permissions', async ({ phone: { page, simulator } }) => {
  await expect(getButton(page, 'Create account')).toBeVisible();
  await captureScreen(page, 'entry/sign-up', { hasVariants: true });
  await getButton(page, 'Create account').click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen(page, 'entry/sign-up-errors');
  await fillSignUpForm(page, 'I wear a patch');
  await captureScreen(page, 'entry/sign-up-filled');

  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'entry/permissions-wearer', { hasVariants: true });
  await simulator.refuseWhenAsked('location');
  await getButton(page, 'Allow: Notifications').click();
  await getButton(page, 'Allow: Bluetooth and location').click();
  await expect(page.getByText(/stay locked/)).toBeVisible();
  await captureScreen(page, 'entry/permissions-denied', { hasVariants: true });
});

test('a guardian’s permissions and More', async ({ phone }) => {
  const { page } = phone;
  await fillSignUpForm(page, 'I’m a guardian');
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'entry/permissions-guardian');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await captureRoute(phone, '/more', 'More', 'more/guardian');
});

test('sign-in and password reset', async ({ phone }) => {
  const { page } = phone;
  const { email, password } = await createUser('wearer');
  await captureRoute(phone, '/sign-in', 'Welcome back', 'entry/sign-in', { hasVariants: true });
  await submitSignInForm(page, email, 'not the password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'entry/sign-in-refused');
  await submitSignInForm(page, email, password);
  await expect(getButton(page, 'Use this phone')).toBeVisible();
  await captureScreen(page, 'entry/other-phone');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Forgot your password?').click();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await captureScreen(page, 'entry/forgot-password');
  await getButton(page, 'Email me a code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'entry/reset-password');
});

test('an ended login', async ({ pairedWearer: { page, api } }) => {
  await api.logOut();
  await expect(getButton(page, 'Continue to Home')).toBeVisible();
  await captureScreen(page, 'entry/sign-in-again', { hasVariants: true });
});

test('a wearer’s More and account', async ({ pairedWearer: phone }) => {
  const { page, simulator } = phone;
  await captureRoute(phone, '/more', 'More', 'more/wearer', { hasVariants: true });
  await simulator.configurePhone({ isServerReachable: false });
  await simulator.updateSettings({ carbRatio: 10 });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'more/unreachable');

  await captureRoute(phone, '/about', 'About and safety', 'more/about');
  await captureRoute(phone, '/account/password', 'Change password', 'more/change-password');
  await captureRoute(phone, '/account/delete', 'Delete account', 'more/delete-account');
  await captureRoute(phone, '/account', 'Account', 'more/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Stay signed in')).toBeVisible();
  await captureScreen(page, 'more/sign-out', { hasVariants: true });
});

test('settings', async ({ wearer: phone }) => {
  const { page, simulator } = phone;
  await captureRoute(phone, '/settings', 'Settings', 'settings/not-set-up');
  await simulator.updateSettings({ unit: 'mmol', targetMgdl: 110, carbRatio: 10, sensitivity: 50 });
  await expect(getButton(page, 'Carb ratio: 10 g/U')).toBeVisible();
  await captureScreen(page, 'settings/mmol', { hasVariants: true });

  await getButton(page, 'Maximum bolus: 10 U').click();
  await getField(page, 'New value, U').fill('30');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings/above-hard-cap', { hasVariants: true });
  await getField(page, 'New value, U').fill('12');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Raise to 12 U')).toBeVisible();
  await captureScreen(page, 'settings/raise-maximum');
});
