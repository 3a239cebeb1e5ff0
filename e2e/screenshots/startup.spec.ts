import { captureScreen, expect, test } from '../support';
import { getButton } from '../support/dosing';

test('the splash, while the database opens', async ({ wearer: { page } }) => {
  // An unanswered request for SQLite's code keeps the app in its starting state.
  await page.context().route('**/*.wasm*', () => {});
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Opening Kindose' })).toBeVisible();
  await captureScreen(page, 'entry/splash');
});

test('a start-up failure', async ({ wearer: { page, simulator } }) => {
  await simulator.configurePhone({ isStorageFailing: true });
  await page.reload();
  await expect(page.getByText('Kindose couldn’t start')).toBeVisible();
  await captureScreen(page, 'entry/startup-failure', { hasVariants: true });

  await simulator.configurePhone({ isStorageFailing: false });
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
