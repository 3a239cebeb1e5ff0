import { expect, type Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'progressbar',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

/** Matches an empty name, and one that is only an icon font's glyph. */
const UNSPOKEN_NAME = /^[^A-Za-z0-9]*$/;

/** react-native-web gives every Pressable a tabindex, with or without a role. */
const ROLELESS_CONTROL = 'div[tabindex]:not([role], [aria-hidden="true"], [aria-hidden="true"] *)';

/** Fails the test, without ending it, for each control that lacks a role or an accessible name. */
export async function expectLabelledControls(page: Page, screenName: string): Promise<void> {
  const faultyControls = CONTROL_ROLES.reduce(
    (locator, role) => locator.or(page.getByRole(role, { name: UNSPOKEN_NAME })),
    page.locator(ROLELESS_CONTROL).filter({ visible: true }),
  );
  const markup = await faultyControls.evaluateAll((elements) =>
    elements.map((element) => element.outerHTML.slice(0, 300)),
  );
  expect.soft(markup, `controls without a role or a name on ${screenName}`).toEqual([]);
}
