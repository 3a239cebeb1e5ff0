import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { getSimulator, type RemoteSimulator } from './simulator';
import { createUser, type User } from './users';

export interface Phone {
  page: Page;
  simulator: RemoteSimulator;
}

export type SignedInPhone = Phone & User;

interface Fixtures {
  /** Opens a page in its own browser context. An uncaught error in it fails the test. */
  openPage: () => Promise<Page>;
  /** Opens the app on a new phone, signed out. */
  openPhone: () => Promise<Phone>;
  /** Opens the app on a new phone, on the user's Home, with the permissions granted. */
  openPhoneAs: (user: User) => Promise<SignedInPhone>;
  phone: Phone;
  /** Mia, a new wearer with no device. */
  wearer: SignedInPhone;
  /** Mia, with a meter and a 100 U patch that runs 0.8 U/h. */
  pairedWearer: SignedInPhone;
  /** Dana, a new guardian with no share. */
  guardian: SignedInPhone;
}

export const test = baseTest.extend<Fixtures>({
  async openPage({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (event) => pageErrors.push(event.error().stack ?? ''));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  async openPhone({ openPage }, provide) {
    await provide(async () => {
      const page = await openPage();
      await page.goto('/');
      const simulator = getSimulator(page);
      await simulator.configurePhone({ isSimulatorHidden: true });
      return { page, simulator };
    });
  },

  async openPhoneAs({ openPhone }, provide) {
    await provide(async (user) => {
      const phone = await openPhone();
      const { email, password } = user;
      user.login.token = await phone.simulator.signIn({ email, password });
      await expect(
        phone.page.getByRole('tab', { name: 'Home', includeHidden: true }),
      ).toBeAttached();
      return { ...phone, ...user };
    });
  },

  async phone({ openPhone }, provide) {
    await provide(await openPhone());
  },

  async wearer({ openPhoneAs }, provide) {
    await provide(await openPhoneAs(await createUser('wearer')));
  },

  async pairedWearer({ wearer }, provide) {
    await wearer.simulator.pairPatch();
    await wearer.simulator.pairMeter();
    await provide(wearer);
  },

  async guardian({ openPhoneAs }, provide) {
    await provide(await openPhoneAs(await createUser('guardian')));
  },
});
