import type { Page } from '@playwright/test';

import { expect, PORTAL_URL, type User } from './index';

export const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

export async function signInToPortal(page: Page, { email, password }: User): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

/** Signs in at `route`, such as `logbook?days=7`. A breach of the security policy throws in the page. */
export async function openPortal(page: Page, user: User, route = ''): Promise<void> {
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) => {
      throw new Error(`${event.effectiveDirective} blocked ${event.blockedURI}`);
    }),
  );
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(PORTAL_URL + route);
  await signInToPortal(page, user);
}

export async function openPortalPage(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation', { name: 'Pages' }).getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
}

/** Returns the value beside a label: a key figure such as "In range", or a total such as "Basal". */
export function getPortalFigure(page: Page, label: string) {
  return page
    .locator('dl > div')
    .filter({ has: page.getByRole('term').and(page.getByText(label, { exact: true })) })
    .getByRole('definition')
    .first();
}

/** Reads the overview, as `{ 'Average glucose': '131 mg/dL', 'In range': '80 %', Basal: '134.4 U' }`. */
export async function readPortalFigures(page: Page): Promise<Record<string, string>> {
  await expect(page.getByRole('heading', { name: 'Period totals' })).toBeVisible();
  const entries = await page
    .getByRole('term')
    .evaluateAll((terms) =>
      terms.map((term) => [term.textContent, term.nextElementSibling?.textContent?.trim()]),
    );
  return Object.fromEntries(entries);
}
