import { HOUR_MS, SECOND_MS } from '../../lib/units/time';
import { holdButton, test } from '../support';
import { getButton } from '../support/dosing';
import { createCapture, setUpWearer } from './dosingState';

const VARIANTS = { hasVariants: true };

const waitForSnackbar = async (page, text) => {
  await page.getByText(text).waitFor();
  await page.getByText(text).waitFor({ state: 'hidden' });
};

test('Basal programs', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'basal');
  const rateField = page.getByRole('textbox', { name: 'Rate' });
  await getButton(page, 'Basal').click();
  await capture('No basal program yet', 'none');
  await getButton(page, 'New program').click();
  await capture('Daily total', 'editor-new');
  await getButton(page, 'Close').click();

  await setUpWearer(wearer);
  await getButton(page, 'Copy Weekday').click();
  await page.getByRole('textbox', { name: 'Program name' }).fill('Weekend');
  await rateField.fill('0.45');
  await getButton(page, 'Save program').click();
  await waitForSnackbar(page, 'Weekend saved');
  await simulator.startTempBasal(50, 60);
  await capture('Change temporary basal', 'programs', VARIANTS);
  await getButton(page, 'Stop temporary basal').click();

  await getButton(page, /^Weekend/).click();
  await getButton(page, 'Activate Weekend').click();
  await capture('Switch to Weekend?', 'activate');
  await getButton(page, 'Go back').click();
  await capture('Activate', 'program-actions');
  await getButton(page, 'Delete Weekend').click();
  await capture('Delete Weekend?', 'delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Edit Weekday').click();
  await getButton(page, /^4\sAM/).click();
  await rateField.fill('2.5');
  await page.getByText('Daily total').scrollIntoViewIfNeeded();
  await capture('above your maximum', 'editor-above-maximum');
  await rateField.fill('1.2');
  await capture('Review changes', 'editor', VARIANTS);
  await getButton(page, 'Review changes').click();
  await capture('Change Weekday?', 'editor-comparison', VARIANTS);
});

test('Temporary basal', async ({ pairedWearer }) => {
  const { page, simulator } = pairedWearer;
  const capture = createCapture(pairedWearer, 'basal');
  const percentField = page.getByRole('textbox', { name: 'Share of your usual rate' });
  await simulator.updateSettings({ maxBasal: 1.5 });
  await getButton(page, 'Basal').click();
  await getButton(page, 'Set temporary basal').click();
  await percentField.fill('200');
  await capture('above your maximum', 'temporary-above-maximum');
  await percentField.fill('50');
  await capture('50% less than usual', 'temporary', VARIANTS);
  await getButton(page, 'Confirm').click();
  await capture('Start this temporary basal?', 'temporary-confirmation');

  await simulator.dropNextAck(HOUR_MS);
  await holdButton(getButton(page, 'Start 50% for 1 h'));
  await capture('Sending to your patch', 'temporary-sending');
  await simulator.advanceClock(10 * SECOND_MS);
  await capture('Temporary basal not confirmed', 'temporary-unconfirmed');
});

test('Suspend and resume', async ({ wearer }) => {
  const { page, simulator } = wearer;
  const capture = createCapture(wearer, 'basal');
  await setUpWearer(wearer);
  await getButton(page, 'Basal').click();
  await getButton(page, 'Suspend insulin').click();
  await capture('Suspend all insulin?', 'suspend');
  await simulator.setPatchInRange(false);
  await getButton(page, 'Suspend now').click();
  await capture('It keeps flowing', 'suspending');
  await simulator.setPatchInRange(true);
  await capture('Resume insulin', 'suspended');

  await getButton(page, 'Resume insulin').click();
  await capture('Resume insulin?', 'resume');
  await simulator.dropNextAck(HOUR_MS);
  await holdButton(getButton(page, 'Resume basal insulin'));
  await simulator.advanceClock(10 * SECOND_MS);
  await capture('Resume not confirmed', 'resume-unconfirmed');
});
