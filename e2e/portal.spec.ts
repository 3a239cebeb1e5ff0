import { readFile } from 'node:fs/promises';

import {
  createAlarm,
  createCarbs,
  createPatchEvents,
  createReading,
} from '../lib/stats/testing/recordBuilders';
import { DAY_MS, HOUR_MS, toIsoTime } from '../lib/units/time';
import { getPortalFigure, openPortal, openPortalPage, signInToPortal } from './support/portalPage';
import {
  createUser,
  expect,
  linkGuardian,
  PORTAL_URL,
  readMailLink,
  test,
  uploadDemoHistory,
  uploadRecords,
} from './support';

const getHourAgoMs = () => Date.now() - HOUR_MS;

async function createFollowedWearer(displayName = 'Mia') {
  const [wearer, guardian] = await Promise.all([
    createUser('wearer', displayName),
    createUser('guardian'),
  ]);
  const share = await linkGuardian(wearer, guardian);
  await uploadRecords(wearer.api, [createReading(getHourAgoMs(), 123)]);
  return { wearer, guardian, share };
}

test('a new reading appears without a reload, read by cursor', async ({ openPage }) => {
  const { wearer } = await createFollowedWearer();
  const page = await openPage();
  await openPortal(page, wearer);
  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('123 mg/dL');

  const refresh = page.waitForRequest(/records\?since=/);
  await uploadRecords(wearer.api, [createReading(Date.now(), 201)]);

  await refresh;
  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('162 mg/dL');
  await expect(getPortalFigure(page, 'In range')).toHaveText('50 %');
});

test('a revoke empties the open portal', async ({ openPage }) => {
  const { wearer, guardian, share } = await createFollowedWearer();
  const page = await openPage();
  await openPortal(page, guardian);
  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('123 mg/dL');

  await wearer.api.revokeShare(share.id);

  await expect(page.getByText('No longer shared with you')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Mia|mg\/dL/);
});

test('a 403 empties the portal when the revoke event is lost', async ({ openPage }) => {
  const { wearer, guardian, share } = await createFollowedWearer();
  const page = await openPage();
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
  await openPortal(page, guardian);
  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('123 mg/dL');

  await wearer.api.revokeShare(share.id);
  await page.getByRole('button', { name: 'Last 7 days' }).click();

  await expect(page.getByText('No longer shared with you')).toBeVisible();
  await page.goBack();
  await expect(page.locator('body')).not.toContainText(/Mia|mg\/dL/);
});

test('a guardian switches between wearers', async ({ openPage }) => {
  const { guardian } = await createFollowedWearer();
  const otherWearer = await createUser('wearer', 'Theo');
  await linkGuardian(otherWearer, guardian);
  await uploadRecords(otherWearer.api, [createReading(getHourAgoMs(), 156)]);
  const page = await openPage();
  await openPortal(page, guardian);
  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('123 mg/dL');

  await page.getByRole('link', { name: 'Theo' }).click();

  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('156 mg/dL');
});

test('N3: a guardian who uses mmol/L sees a 65 mg/dL alarm as 3.6', async ({ openPage }) => {
  const { wearer, guardian } = await createFollowedWearer();
  await guardian.api.putGuardianPreferences({ unit: 'mmol', noDataIntervalMin: 30 });
  const page = await openPage();
  await openPortal(page, guardian, 'alarms');
  await expect(page.getByText('No alarms in this period')).toBeVisible();

  await uploadRecords(wearer.api, [createAlarm(Date.now(), 'low_glucose', '65')]);

  await expect(page.getByRole('alert')).toContainText('Low glucose · 3.6 mmol/L');
  await expect(page.getByRole('table', { name: 'Alarms' })).toContainText('Low glucose 3.6 mmol/L');
});

test('S1: 17 g deleted, added again and uploaded twice totals 17 g', async ({ openPage }) => {
  const { wearer, guardian } = await createFollowedWearer();
  const carbs = createCarbs(getHourAgoMs(), 17);
  await uploadRecords(wearer.api, [carbs]);
  const page = await openPage();
  await openPortal(page, guardian);
  await expect(getPortalFigure(page, 'Carbs')).toHaveText('17 g');

  const tombstone = { ...carbs.payload, version: 2, deletedAt: toIsoTime(Date.now()) };
  const batch = [{ ...carbs, payload: tombstone }, createCarbs(getHourAgoMs(), 17)];
  await uploadRecords(wearer.api, batch);
  // The reading shows when the portal has read both uploads.
  await uploadRecords(wearer.api, [...batch, createReading(getHourAgoMs(), 201)]);

  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('162 mg/dL');
  await expect(getPortalFigure(page, 'Carbs')).toHaveText('17 g');
});

test('names stay text in pages, the report and the CSV', async ({ openPage }) => {
  const displayName = '<img src=x> & "Mia"';
  const programName = '=1+<b>2</b>';
  const { wearer, guardian } = await createFollowedWearer(displayName);
  await uploadRecords(wearer.api, createPatchEvents(getHourAgoMs(), 0.8, [], { programName }));
  const page = await openPage();
  await openPortal(page, guardian, 'logbook');
  await expect(page.getByRole('link', { name: displayName })).toBeVisible();
  await expect(page.getByText(programName)).toBeVisible();

  await openPortalPage(page, 'Report');
  const report = page.getByRole('region', { name: 'Care report' });
  await expect(report.getByRole('heading', { name: displayName })).toBeVisible();
  await expect(report.getByRole('heading', { name: programName })).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download CSV' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(`"'${programName}"`);
});

test('a reversed, future or over-long period is refused with its reason', async ({ openPage }) => {
  const page = await openPage();
  await openPortal(page, await createUser('wearer'));
  const getDate = (dayOffset) => toIsoTime(Date.now() + dayOffset * DAY_MS).slice(0, 10);
  await page.getByRole('button', { name: 'Custom' }).click();

  for (const [firstOffset, lastOffset, reason] of [
    [-1, -5, 'The start date is after the end date.'],
    [-1, 2, 'The end date is in the future.'],
    [-100, -1, 'That is 100 days. Choose 90 days or fewer.'],
  ]) {
    await page.getByLabel('Start date').fill(getDate(firstOffset));
    await page.getByLabel('End date').fill(getDate(lastOffset));
    await page.getByRole('button', { name: 'Show period' }).click();
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(reason);
  }
});

test('a failed read is an error with a retry, not an empty period', async ({ openPage }) => {
  const { wearer } = await createFollowedWearer();
  const page = await openPage();
  await page.route('**/records?*', (route) => route.abort());
  await openPortal(page, wearer);
  await expect(page.getByRole('alert')).toContainText('Can’t reach Kindose');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('123 mg/dL');
});

test('the next account in a tab sees nothing of the last', async ({ openPage }) => {
  const { wearer } = await createFollowedWearer();
  const page = await openPage();
  await openPortal(page, wearer);
  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('123 mg/dL');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await signInToPortal(page, await createUser('guardian'));

  await expect(page.getByText('Nothing is shared with you yet')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Mia|mg\/dL/);
});

test('a password change on the phone signs the open portal out', async ({ openPage }) => {
  const { wearer } = await createFollowedWearer();
  const page = await openPage();
  await openPortal(page, wearer);
  await expect(getPortalFigure(page, 'Average glucose')).toHaveText('123 mg/dL');

  await wearer.api.changePassword({
    currentPassword: wearer.password,
    newPassword: 'another long password',
  });

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ openPage }) => {
  const wearer = await createUser('wearer');
  const password = 'another long password';
  const page = await openPage();
  await page.goto(PORTAL_URL);
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(page.getByRole('heading', { name: 'Forgot password' })).toBeVisible();
  await page.getByLabel('Email').fill(wearer.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(async () => {
    const { parameters } = await readMailLink(wearer.email);
    await page.getByLabel('Code').fill(parameters.resetCode);
  }).toPass();
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Set new password' }).click();
  await page.getByRole('link', { name: 'Sign in' }).click();

  await signInToPortal(page, { ...wearer, password });

  await expect(page.getByText('No data in this period')).toBeVisible();
});

test('a click on a day in a chart opens that day', async ({ openPage }) => {
  const wearer = await createUser('wearer');
  await uploadDemoHistory(wearer);
  const page = await openPage();
  await openPortal(page, wearer, '?days=7');

  // The middle column of seven days is three days ago.
  await page.getByRole('img', { name: /Basal and bolus units/ }).click();

  const expectedDate = toIsoTime(Date.now() - 3 * DAY_MS).slice(0, 10);
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(expectedDate);
});

test('printing the report page prints the report alone', async ({ openPage }) => {
  const wearer = await createUser('wearer');
  await uploadDemoHistory(wearer);
  const page = await openPage();
  await openPortal(page, wearer, 'report');
  await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Mia']);
  await expect(page.getByRole('button')).toHaveCount(0);
});
