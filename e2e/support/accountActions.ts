import type { Page } from '@playwright/test';

import { createEmail, PASSWORD } from './users';

/** Earlier screens of the stack stay in the page, and a role query skips them. */
export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function fillSignUpForm(page: Page, roleLabel: string, email = createEmail('Mia')) {
  await page.getByRole('radio', { name: roleLabel }).click();
  await getField(page, 'Name').fill('Mia');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
}

export async function submitSignInForm(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
