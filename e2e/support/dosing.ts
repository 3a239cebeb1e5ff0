import type { Page } from '@playwright/test';

import { holdToDeliver } from './actions';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getHeading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export const getAmountField = (page: Page) => page.getByRole('textbox', { name: 'Amount, units' });

/** Goes from Home through the form and the confirmation. */
export async function deliverBolus(page: Page, units: number, carbsG?: number): Promise<void> {
  await getButton(page, 'Bolus').click();
  if (carbsG) await page.getByRole('textbox', { name: 'Carbs' }).fill(String(carbsG));
  await getAmountField(page).fill(String(units));
  await getButton(page, 'Confirm').click();
  await holdToDeliver(page);
}

export async function submitPairingCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(code);
  await getButton(page, 'Continue').click();
}
