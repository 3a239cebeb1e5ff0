import { createCarbs, createReading } from '../lib/stats/testing/recordBuilders';
import { DAY_MS, HOUR_MS, toIsoTime } from '../lib/units/time';
import { createUser, expect, linkGuardian, test, uploadRecords } from './support';

const getRow = (page, name) => page.getByRole('button', { name });

async function logCarbs(page, text) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^(Log )?carbs$/i }).click();
  await page.getByRole('textbox', { name: 'Carbs, g' }).fill(text);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
}

test('an edit shows in the details and in the list', async ({ wearer: { page } }) => {
  await logCarbs(page, '40');
  await getRow(page, '40 g carbs').click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Carbs, g' }).fill('45');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: '45 g carbs' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getRow(page, '45 g carbs')).toBeVisible();
});

test('undo brings a deleted entry back for the guardian too', async ({ wearer, guardian }) => {
  await linkGuardian(wearer, guardian);
  await guardian.page.getByRole('tab', { name: 'History' }).click();
  await logCarbs(wearer.page, '17');
  await expect(getRow(guardian.page, '17 g carbs')).toBeVisible();

  await getRow(wearer.page, '17 g carbs').click();
  await wearer.page.getByRole('button', { name: 'Delete' }).click();
  await expect(getRow(guardian.page, '17 g carbs')).toBeHidden();

  await wearer.page.getByRole('button', { name: 'Undo' }).click();
  await expect(getRow(guardian.page, '17 g carbs')).toBeVisible();
});

test('a guardian can open a record but not change it', async ({ guardian }) => {
  const wearer = await createUser('wearer');
  await uploadRecords(wearer.api, [createCarbs(Date.now() - HOUR_MS, 30)]);
  await linkGuardian(wearer, guardian);
  await guardian.page.getByRole('tab', { name: 'History' }).click();
  await getRow(guardian.page, '30 g carbs').click();
  await expect(guardian.page.getByRole('heading', { name: '30 g carbs' })).toBeVisible();
  await expect(guardian.page.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0);
});

test('a revoke empties the guardian’s open History', async ({ guardian }) => {
  const wearer = await createUser('wearer');
  await uploadRecords(wearer.api, [createReading(Date.now() - HOUR_MS, 123)]);
  const share = await linkGuardian(wearer, guardian);
  await guardian.page.getByRole('tab', { name: 'History' }).click();
  await expect(getRow(guardian.page, '123 mg/dL')).toBeVisible();
  await wearer.api.revokeShare(share.id);
  await expect(guardian.page.locator('body')).not.toContainText('123');
});

test('S2: History marks the one record that the server refused', async ({ wearer }) => {
  const timeMs = Date.now() - HOUR_MS;
  await wearer.simulator.saveRecords([createCarbs(timeMs, 999), createCarbs(timeMs, 20)]);
  await wearer.page.getByRole('tab', { name: 'History' }).click();
  await expect(getRow(wearer.page, '999 g carbs')).toContainText('Couldn’t sync');
  await expect(getRow(wearer.page, '20 g carbs')).not.toContainText('sync');
});

test('a period over 90 days is refused with its reason', async ({ wearer: { page } }) => {
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Period: Last 7 days' }).click();
  await page.getByRole('button', { name: 'From:' }).click();
  await page
    .getByRole('textbox', { name: 'Date' })
    .fill(toIsoTime(Date.now() - 99 * DAY_MS).slice(0, 10));
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('That is 100 days. Choose 90 days or fewer.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
});

test('closing a form with typed input asks first', async ({ wearer: { page, simulator } }) => {
  await simulator.navigate('/log/exercise');
  await page.getByRole('textbox', { name: 'Duration' }).fill('25');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Duration' })).toHaveValue('25');
});
