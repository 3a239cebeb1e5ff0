import { createCarbs } from '../../lib/stats/testing/recordBuilders';
import { MINUTE_MS } from '../../lib/units/time';
import {
  captureScreen,
  createUser,
  expect,
  linkGuardian,
  test,
  uploadDemoHistory,
} from '../support';

const DETAIL_FILTERS = ['Glucose', 'Bolus', 'Basal', 'Carbs', 'Exercise', 'Alarms'];

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const getFirstRow = (page) => page.getByRole('button', { name: /\d:\d\d\s[AP]M$/ }).first();
const getChart = (page) => page.getByRole('img', { name: /glucose readings/ });

async function createWearerWithHistory(options) {
  const wearer = await createUser('wearer');
  await uploadDemoHistory(wearer, options);
  return wearer;
}

test('History', async ({ openPhoneAs }) => {
  const { page, simulator } = await openPhoneAs(
    await createWearerWithHistory({ dayCount: 30, isPatchRunning: true }),
  );
  await openTab(page, 'History');
  await expect(getFirstRow(page)).toBeVisible();
  await captureScreen(page, 'history/list', { hasVariants: true });

  await page.getByRole('button', { name: 'Period:' }).click();
  await captureScreen(page, 'history/date-range');
  await page.getByRole('radio', { name: '30 days' }).click();

  for (const filter of DETAIL_FILTERS) {
    await page.getByRole('radio', { name: filter }).click();
    await expect(getFirstRow(page)).toBeVisible();
    if (filter === 'Bolus') await captureScreen(page, 'history/filtered');
    await getFirstRow(page).click();
    await expect(page.getByText('Up to date')).toBeVisible();
    await captureScreen(page, `history/details-${filter.toLowerCase()}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await page.getByRole('radio', { name: 'All' }).click();
  await simulator.saveRecords([createCarbs(Date.now() - MINUTE_MS, 450)]);
  await expect(page.getByText('Couldn’t sync')).toBeVisible();
  await simulator.configurePhone({ isOnline: false });
  await simulator.saveRecords([createCarbs(Date.now(), 15)]);
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScreen(page, 'history/sync-states');
  await page.getByRole('button', { name: '450 g carbs' }).click();
  await expect(page.getByText('The server refused')).toBeVisible();
  await captureScreen(page, 'history/details-sync-failed');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('button', { name: '450 g carbs' })).toBeHidden();
  await captureScreen(page, 'history/deleted-with-undo');
});

test('Trends', async ({ openPhoneAs }) => {
  const { page, simulator } = await openPhoneAs(
    await createWearerWithHistory({ dayCount: 90, isPatchRunning: true }),
  );
  await openTab(page, 'Trends');
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, 'trends/24-hours', { hasVariants: true });
  await page.getByTestId('chart-touch-area').click();
  await captureScreen(page, 'trends/touched');
  for (const dayCount of [7, 30, 90]) {
    await page.getByRole('radio', { name: `${dayCount} d` }).click();
    await expect(getChart(page)).toBeVisible();
    await captureScreen(page, `trends/${dayCount}-days`);
  }
  await simulator.updateSettings({ unit: 'mmol' });
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByRole('radio', { name: '14 days' }).click();
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, 'trends/chosen-period-mmol');
  await page.getByRole('button', { name: 'Export for care staff' }).click();
  await expect(page.getByText('Care report')).toBeVisible();
  await captureScreen(page, 'trends/export');
});

test('empty History and Trends', async ({ wearer: { page, simulator } }) => {
  await openTab(page, 'History');
  await expect(page.getByText('No records in this period')).toBeVisible();
  await captureScreen(page, 'history/empty');
  await page.getByRole('radio', { name: 'Bolus' }).click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'history/no-match');
  await openTab(page, 'Trends');
  await expect(page.getByText('No data for this period')).toBeVisible();
  await captureScreen(page, 'trends/no-data');
  await simulator.navigate('/no-such-page');
  await expect(page.getByText('This link doesn’t open anything')).toBeVisible();
  await captureScreen(page, 'entry/unknown-link');
});

test('a guardian’s History and Trends', async ({ guardian }) => {
  const { page, simulator } = guardian;
  await linkGuardian(await createWearerWithHistory({ isPatchRunning: true }), guardian);
  await openTab(page, 'History');
  await expect(getFirstRow(page)).toBeVisible();
  await captureScreen(page, 'guardian/history');
  await openTab(page, 'Trends');
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, 'guardian/trends');
  await simulator.configurePhone({ isServerReachable: false });
  await page.getByRole('radio', { name: '7 d' }).click();
  await expect(page.getByText('Couldn’t load the trends')).toBeVisible();
  await captureScreen(page, 'guardian/trends-unreachable');
});

test('log forms', async ({ wearer: { page, simulator } }) => {
  const amounts = { carbs: '45', exercise: '40', glucose: '118', injection: '3,5' };
  for (const [kind, text] of Object.entries(amounts)) {
    await simulator.navigate(`/log/${kind}`);
    await page.getByRole('textbox').fill(text);
    await captureScreen(page, `logs/${kind}-new`, { hasVariants: kind === 'exercise' });
    await page.getByRole('button', { name: 'Save' }).click();
    await openTab(page, 'History');
    await page
      .getByRole('button', { name: text.replace(',', '.') })
      .first()
      .click();
    await expect(page.getByRole('status')).toBeHidden();
    await page.getByRole('button', { name: 'Edit' }).click();
    await expect(page.getByRole('textbox')).toBeVisible();
    await captureScreen(page, `logs/${kind}-edit`);
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await simulator.navigate('/log/carbs');
  await page.getByRole('textbox').fill('7,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'logs/invalid');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'logs/discard');
});
