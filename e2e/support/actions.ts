import type { Locator, Page } from '@playwright/test';

/** Holds a hold button down until the screen has acted on it, which hides or disables it. */
export async function holdButton(button: Locator): Promise<void> {
  const page = button.page();
  const enabledButton = button.and(page.locator(':not([aria-disabled="true"])'));
  await enabledButton.hover();
  await page.mouse.down();
  await enabledButton.waitFor({ state: 'hidden' });
  await page.mouse.up();
}

/** Holds the button of the bolus confirmation. */
export async function holdToDeliver(page: Page): Promise<void> {
  await holdButton(page.getByRole('button').filter({ hasText: /^Hold to deliver/ }));
}
