import AxeBuilder from '@axe-core/playwright';

import { createAlarm } from '../lib/stats/testing/recordBuilders';
import { openPortal, openPortalPage, signInToPortal } from './support/portalPage';
import {
  createUser,
  expect,
  linkGuardian,
  PORTAL_URL,
  test,
  uploadDemoHistory,
  uploadRecords,
} from './support';

/** A heading that shows once each page's data has loaded. */
const PAGE_HEADINGS = {
  Overview: 'Period totals',
  Daily: 'Timeline',
  Logbook: /^\w{3}, \w{3} \d+$/,
  Alarms: 'All alarms',
  Report: 'For your care team',
};
const MAX_TAB_COUNT = 40;

async function createGuardianWithData() {
  const [wearer, guardian] = await Promise.all([createUser('wearer'), createUser('guardian')]);
  await linkGuardian(wearer, guardian);
  await uploadDemoHistory(wearer, { dayCount: 21, isPatchRunning: true });
  await uploadRecords(wearer.api, [createAlarm(Date.now(), 'low_glucose', '65')]);
  return guardian;
}

async function visitEachPage(page, checkPage) {
  for (const [name, heading] of Object.entries(PAGE_HEADINGS)) {
    await openPortalPage(page, name);
    await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
    await test.step(name, checkPage);
  }
}

async function expectNoSeriousViolation(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, html: nodes[0].html }));
  expect(seriousViolations).toEqual([]);
}

async function activateByKeyboard(locator) {
  const { keyboard } = locator.page();
  await expect(locator).toBeVisible();
  const isFocused = () => locator.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < MAX_TAB_COUNT && !(await isFocused()); count += 1) {
    await keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
  await keyboard.press('Enter');
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious violation in the ${colorScheme} theme`, async ({ openPage }) => {
    const guardian = await createGuardianWithData();
    const page = await openPage();
    await page.emulateMedia({ colorScheme });
    await page.goto(PORTAL_URL);
    await expect(page.getByLabel('Email')).toBeVisible();
    await expectNoSeriousViolation(page);

    await page.setViewportSize({ width: 1360, height: 900 });
    await signInToPortal(page, guardian);
    await visitEachPage(page, () => expectNoSeriousViolation(page));

    await page.getByRole('button', { name: 'Custom' }).click();
    await expectNoSeriousViolation(page);
  });
}

test('no page scrolls sideways at 320 pixels', async ({ openPage }) => {
  const page = await openPage();
  await openPortal(page, await createGuardianWithData());
  await page.setViewportSize({ width: 320, height: 640 });

  await visitEachPage(page, async () => {
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
});

test('a keyboard alone signs in, picks a period and opens an entry', async ({ openPage }) => {
  const guardian = await createGuardianWithData();
  const page = await openPage();
  await page.goto(PORTAL_URL);
  await expect(page.getByLabel('Email')).toBeVisible();
  for (const text of [guardian.email, guardian.password]) {
    await page.keyboard.press('Tab');
    await page.keyboard.type(text);
  }
  await page.keyboard.press('Enter');

  await activateByKeyboard(page.getByRole('button', { name: 'Last 30 days' }));
  await activateByKeyboard(page.locator('summary', { hasText: 'Show as a table' }));
  await expect(page.getByRole('table', { name: 'Time blocks' })).toBeVisible();

  await activateByKeyboard(page.getByRole('link', { name: 'Logbook' }));
  await activateByKeyboard(page.getByRole('button', { name: 'Alarms' }));
  await expect(page.getByRole('button', { name: 'Alarms', pressed: true })).toBeVisible();
  await activateByKeyboard(page.locator('summary').first());
  await expect(page.getByRole('term').first()).toHaveText('Details');
});

test('Escape closes the date dialog and returns the focus', async ({ openPage }) => {
  const page = await openPage();
  await openPortal(page, await createUser('wearer'));
  await activateByKeyboard(page.getByRole('button', { name: 'Custom' }));
  await expect(page.getByLabel('Start date')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Custom' })).toBeFocused();
});
