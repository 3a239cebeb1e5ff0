import path from 'node:path';

import { createAlarm, createBolus, createReading } from '../../lib/stats/testing/recordBuilders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/units/time';
import { DESKTOP_VIEWPORT, openPortal, openPortalPage } from '../support/portalPage';
import {
  createUser,
  expect,
  linkGuardian,
  PORTAL_URL,
  savePage,
  test,
  uploadDemoHistory,
  uploadRecords,
} from '../support';
import { ROOT_DIRECTORY } from '../support/baseConfig';

const NARROW_VIEWPORT = { width: 360, height: 780 };

async function capturePortal(
  page,
  name,
  visibleText,
  { isFullPage = false, hasNarrow = false } = {},
) {
  await expect(page.getByText(visibleText).first()).toBeVisible();
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await savePage(page, `portal/${name}`, colorScheme, isFullPage);
  }
  if (!hasNarrow) return;
  await page.setViewportSize(NARROW_VIEWPORT);
  await savePage(page, `portal/${name}`, 'narrow', isFullPage);
  await page.setViewportSize(DESKTOP_VIEWPORT);
}

function savePdf(page, name, format) {
  return page.pdf({ format, path: path.join(ROOT_DIRECTORY, 'screenshots/portal', `${name}.pdf`) });
}

test('portal: sign-in and password reset', async ({ openPage }) => {
  const wearer = await createUser('wearer');
  const page = await openPage();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(PORTAL_URL);
  await capturePortal(page, 'sign-in', 'Forgot password?', { hasNarrow: true });

  await page.getByLabel('Email').fill(wearer.email);
  await page.getByLabel('Password').fill('not the password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await capturePortal(page, 'sign-in-refused', 'don’t match');

  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await capturePortal(page, 'forgot-password', 'Send code');
  await page.getByLabel('Email').fill(wearer.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await capturePortal(page, 'reset-password', 'Check your email');
});

test('portal: a wearer’s pages', async ({ openPage }) => {
  const wearer = await createUser('wearer');
  await uploadDemoHistory(wearer, { dayCount: 100, isPatchRunning: true });
  const unconfirmedFields = { state: 'failed', deliveredU: 0, isUnconfirmed: true };
  await uploadRecords(wearer.api, [createBolus(Date.now() - 3 * DAY_MS, 2, unconfirmedFields)]);
  const page = await openPage();
  const wholePage = { isFullPage: true, hasNarrow: true };

  await openPortal(page, wearer, '?days=30');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('table', { name: 'Comparison' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Glucose by day' })).toBeVisible();
  await savePdf(page, 'overview-print', 'A4');
  await capturePortal(page, 'overview', 'Change', wholePage);
  await page.getByRole('button', { name: 'Last 90 days' }).click();
  await capturePortal(page, 'overview-90-days', 'cover 89', { isFullPage: true });
  await page.getByRole('button', { name: 'Last 14 days' }).click();
  await page.getByRole('button', { name: 'Custom' }).click();
  await page.getByLabel('Start date').fill('2020-01-01');
  await page.getByRole('button', { name: 'Show period' }).click();
  await capturePortal(page, 'period-refused', 'or fewer', { hasNarrow: true });
  await page.keyboard.press('Escape');

  await openPortalPage(page, 'Daily');
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByRole('button', { name: 'Today', pressed: false })).toBeVisible();
  await capturePortal(page, 'daily', 'Timeline', wholePage);

  await openPortalPage(page, 'Logbook');
  await page.locator('summary', { hasText: 'U bolus' }).first().click();
  await capturePortal(page, 'logbook', 'Requested', { hasNarrow: true });

  await openPortalPage(page, 'Alarms');
  await capturePortal(page, 'alarms', 'All alarms', { hasNarrow: true });

  await openPortalPage(page, 'Report');
  await capturePortal(page, 'report', 'For your care team', { hasNarrow: true });
  await savePdf(page, 'report-a4', 'A4');
  await page.emulateMedia({ colorScheme: 'dark' });
  await savePdf(page, 'report-letter', 'Letter');
});

test('portal: a guardian’s states', async ({ openPage }) => {
  const [mia, theo, guardian] = await Promise.all([
    createUser('wearer'),
    createUser('wearer', 'Theo'),
    createUser('guardian'),
  ]);
  await guardian.api.putGuardianPreferences({ unit: 'mmol', noDataIntervalMin: 30 });
  const page = await openPage();
  await openPortal(page, guardian);
  await capturePortal(page, 'guardian-no-share', 'Nothing is shared');

  await uploadDemoHistory(mia, {
    dayCount: 28,
    isPatchRunning: true,
    endMs: Date.now() - MINUTE_MS,
  });
  const share = await linkGuardian(mia, guardian);
  await linkGuardian(theo, guardian);
  const alarm = createAlarm(Date.now(), 'low_glucose', '52');
  await uploadRecords(mia.api, [createReading(Date.now(), 52), alarm]);
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePortal(page, 'guardian-danger', 'previous 14 days', { hasNarrow: true });

  await guardian.api.acknowledgeAlarm(alarm.payload.id);
  await openPortalPage(page, 'Alarms');
  await capturePortal(page, 'guardian-alarms', 'Dana, within');

  await mia.api.revokeShare(share.id);
  await capturePortal(page, 'guardian-revoked', 'No longer shared');
});

test('portal: empty, stale, offline, error and loading states', async ({ openPage }) => {
  const wearer = await createUser('wearer');
  const page = await openPage();
  await page.clock.install();
  await openPortal(page, wearer);
  await capturePortal(page, 'empty', 'No data in this period', { hasNarrow: true });

  await uploadRecords(wearer.api, [createReading(Date.now() - HOUR_MS, 118)]);
  await capturePortal(page, 'one-reading', 'of 1 reading', { isFullPage: true });

  await page.clock.fastForward(20 * MINUTE_MS);
  await capturePortal(page, 'stale', 'hasn’t synced since');

  await page.route('**/records?*', (route) => route.abort());
  await page.clock.fastForward(2 * MINUTE_MS);
  await capturePortal(page, 'offline', 'This is as of');

  await page.getByRole('button', { name: 'Last 7 days' }).click();
  await capturePortal(page, 'error', 'Couldn’t load this');

  await page.route('**/records?*', () => undefined);
  await page.getByRole('button', { name: 'Last 30 days' }).click();
  await capturePortal(page, 'loading', 'Loading…');

  await page.goto(`${PORTAL_URL}unknown`);
  await capturePortal(page, 'not-found', 'nothing at this address');
});
