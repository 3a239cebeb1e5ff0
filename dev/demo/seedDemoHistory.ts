import { createApiClient, type LogInRequest } from '../../lib/api/client';
import { fetchAllRecords } from '../../lib/api/fetchAllRecords';
import { getRecordTimeMs } from '../../lib/api/recordSet';
import type { TableRecord } from '../../lib/api/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/units/time';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, DEMO_PROFILES } from './demoAccounts';
import { generateDemoHistory, generateDemoRecords } from './demoHistory';
import { PATCH_LIFE_MS } from './demoPatches';
import { uploadRecords } from './uploadRecords';

const HISTORY_DURATION_MS = 90 * DAY_MS;
/** Extending takes over the wearer's phone login, which a short gap does not justify. */
const MIN_EXTENSION_MS = 6 * HOUR_MS;

/** Gives each demo wearer 90 days of history, or fills the time since their last record. */
export async function seedDemoHistory(serverUrl: string, nowMs: number): Promise<void> {
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  for (const name of ['mia', 'theo'] as const) {
    const credentials = { email: DEMO_ACCOUNTS[name].email, password: DEMO_PASSWORD };
    const { api, accountId } = await logIn(serverUrl, { ...credentials, client: 'portal' });
    const { records: storedRecords } = await fetchAllRecords(api, accountId, {});

    const startMs = storedRecords.reduce(
      (timeMs, record) => Math.max(timeMs, getOccupiedUntilMs(record) + MINUTE_MS),
      nowMs - HISTORY_DURATION_MS,
    );
    if (nowMs - startMs < MIN_EXTENSION_MS) continue;

    const generate = storedRecords.length === 0 ? generateDemoRecords : generateDemoHistory;
    const profile = DEMO_PROFILES[name];
    const phone = await logIn(serverUrl, { ...credentials, replacePhone: true });
    await uploadRecords(
      phone.api,
      generate({ accountId, startMs, endMs: nowMs, timeZone, profile }),
    );
    await phone.api.logOut();
  }
}

/** A patch that is still paired may deliver until it expires, so no demo patch may overlap that. */
function getOccupiedUntilMs(record: TableRecord): number {
  const isPairedPatch =
    record.table === 'devices' &&
    record.payload.kind === 'patch' &&
    record.payload.state !== 'removed';
  return getRecordTimeMs(record) + (isPairedPatch ? PATCH_LIFE_MS : 0);
}

async function logIn(serverUrl: string, request: LogInRequest) {
  let token: string | null = null;
  const api = createApiClient({ serverUrl, fetch, getToken: () => token });
  const login = await api.logIn(request);
  token = login.token;
  return { api, accountId: login.account.id };
}
