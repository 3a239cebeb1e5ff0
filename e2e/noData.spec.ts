import { randomUUID } from 'node:crypto';

import { uploadRecords } from '../dev/demo/uploadRecords';
import { createApiClient } from '../lib/api/client';
import { buildPatch } from '../lib/sharing/testing/fixtures';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '../lib/units/time';
import { createUser, devServer, expect, linkGuardian, SERVER_URL, test } from './support';

const ALERT_DEADLINE_MS = 30_000;

const scenarios = [
  { clockOffsetMs: 0, expectedTitle: 'Patch last heard 40 min ago' },
  { clockOffsetMs: 2 * HOUR_MS, expectedTitle: 'No data from Mia' },
];

for (const { clockOffsetMs, expectedTitle } of scenarios) {
  test(`G1: a no-data alert shows until data is back, with the wearer’s clock ${clockOffsetMs / HOUR_MS} h ahead`, async ({
    guardian,
  }) => {
    const { page } = guardian;
    const wearer = await createUser('wearer');
    await linkGuardian(wearer, guardian);
    const getTimeMs = () => Date.now() + clockOffsetMs;
    const getToken = () => wearer.login.token;
    const wearerApi = createApiClient({ serverUrl: SERVER_URL, fetch, getToken, getTimeMs });
    const id = randomUUID();
    function uploadPatchStatus(version, ageMs) {
      const [device] = buildPatch({ id, version, lastSeenAt: toIsoTime(getTimeMs() - ageMs) });
      return uploadRecords(wearerApi, [device]);
    }
    const listPushKinds = async () =>
      (await devServer.listPushes(guardian.account.id)).map(({ data }) => data.kind);

    await uploadPatchStatus(1, 40 * MINUTE_MS + 1000);

    await expect.poll(listPushKinds, { timeout: ALERT_DEADLINE_MS }).toEqual(['no_data']);
    await expect(page.getByText(expectedTitle).first()).toBeVisible();
    await expect(page.getByText('Still waiting for data')).toBeVisible();
    await expect(page.getByText('Live', { exact: true })).toBeHidden();

    await page.getByRole('button', { name: 'Stop reminders' }).click();

    await expect
      .poll(() => wearer.api.listAlerts(wearer.account.id))
      .toMatchObject([{ kind: 'no_data', deliveries: [{ state: 'seen' }] }]);

    await uploadPatchStatus(2, 0);

    await expect(page.getByText(/^Back at /)).toBeVisible();
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
    await expect.poll(listPushKinds).toEqual(['no_data', 'data_resumed']);
  });
}
