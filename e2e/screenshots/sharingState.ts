import type { Alert, Share, WearerStatus } from '../../lib/api/types';
import { GUARDIAN_ID, NOW_MS } from '../../lib/sharing/testing/fixtures';
import { SERVER_URL, type SignedInPhone } from '../support';

interface SharingState {
  wearers?: WearerStatus[];
  shares?: Share[];
  alerts?: Alert[];
}

/** Answers the phone's reads with fixtures: expired invites and silence take the server too long to reach. */
export async function showSharingState(
  { account, page, simulator }: SignedInPhone,
  { wearers = [], shares = [], alerts = [] }: SharingState,
): Promise<void> {
  const body = JSON.stringify({ wearers, shares, alerts }).replaceAll(
    `"${GUARDIAN_ID}"`,
    `"${account.id}"`,
  );
  for (const path of ['wearers', 'shares', 'wearers/*/alerts']) {
    await page.route(`${SERVER_URL}/${path}`, (route) =>
      route.fulfill({ body, contentType: 'application/json' }),
    );
  }
  // This also returns the app to the foreground, which refetches.
  await simulator.shiftPhoneClock(NOW_MS - (await simulator.getTimeMs()));
}
