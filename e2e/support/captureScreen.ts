import path from 'node:path';

import { expect, type CDPSession, type Page } from '@playwright/test';

import { expectLabelledControls } from './accessibility';
import { ROOT_DIRECTORY } from './baseConfig';
import { getSimulator } from './simulator';

interface CaptureOptions {
  /** Also saves the screen at 320 points and with 200 % text, in the light theme. */
  hasVariants?: boolean;
}

const STANDARD_PHONE = { width: 390, height: 844, top: 47, bottom: 34 };
const SMALL_PHONE = { width: 320, height: 568, top: 20, bottom: 0 };
const MAX_TEXT_SCALE = 2;

/** An override lasts as long as its session, so each page keeps one. */
const sessions = new WeakMap<Page, CDPSession>();

async function emulatePhone(page: Page, { width, height, top, bottom }: typeof STANDARD_PHONE) {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
}

/** Waits for fonts and finite animations, then for the layout passes that they cause. */
async function waitUntilRendered(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let pass = 0; pass < 3; pass += 1) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const animations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity);
      await Promise.allSettled(animations.map(({ finished }) => finished));
    }
  });
}

/**
 * Chromium sends no change event when a component reads the media query before the next frame, so
 * the change is repeated until the app has rendered it.
 */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await waitUntilRendered(page);
    await page.emulateMedia({ colorScheme });
    await expect(page.getByTestId(`phone-${colorScheme}`)).toBeAttached({ timeout: 3000 });
  }).toPass();
}

/** Saves the page as screenshots/<name>.<variant>.png. `name` may hold a directory. */
export async function savePage(page: Page, name: string, variant: string, isFullPage = false) {
  await waitUntilRendered(page);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${variant}.png`),
    fullPage: isFullPage,
  });
}

/**
 * Saves the app's current state in both themes, on a phone with a notch and a home indicator, and
 * checks that its controls are labelled.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { hasVariants = false }: CaptureOptions = {},
): Promise<void> {
  await emulatePhone(page, STANDARD_PHONE);
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    await savePage(page, name, colorScheme);
  }
  await expectLabelledControls(page, name);
  if (!hasVariants) return;

  await emulatePhone(page, SMALL_PHONE);
  await savePage(page, name, 'small');
  await emulatePhone(page, STANDARD_PHONE);

  const simulator = getSimulator(page);
  await simulator.configurePhone({ textScale: MAX_TEXT_SCALE });
  await savePage(page, name, 'large-text');
  await simulator.configurePhone({ textScale: null });
}
