import { randomBytes } from 'node:crypto';

import { DEMO_PROFILES, type DemoProfile } from '../../dev/demo/demoAccounts';
import { generateDemoRecords } from '../../dev/demo/demoHistory';
import { uploadRecords } from '../../dev/demo/uploadRecords';
import { createDevServer, findLinkedRoute } from '../../dev/simulator/devServer';
import { createApiClient, type ApiClient } from '../../lib/api/client';
import type { Account, Role, Share, TableRecord } from '../../lib/api/types';
import { DAY_MS } from '../../lib/units/time';
import { SERVER_URL } from './environment';

export interface User {
  account: Account;
  email: string;
  password: string;
  /** The login that `api` uses. Opening the user's phone replaces it with that phone's. */
  login: { token: string | null };
  api: ApiClient;
}

export interface HistoryOptions {
  dayCount?: number;
  profile?: DemoProfile;
  /** For a guardian's view of a wearer who has no phone in the test. */
  isPatchRunning?: boolean;
  endMs?: number;
}

export const PASSWORD = 'correct horse battery';

/** The mailbox, the pushes and the push gateway of the server's dev entry. */
export const devServer = createDevServer(SERVER_URL);

/** Tests share one database, so each address is new. */
export function createEmail(name: string): string {
  const localPart = name
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .slice(0, 10);
  return `${localPart}${randomBytes(4).readUInt32BE() % 10_000_000}@example.com`;
}

/** Signs up through the API, with no phone. */
export async function createUser(
  role: Role,
  displayName = role === 'wearer' ? 'Mia' : 'Dana',
  email = createEmail(displayName),
): Promise<User> {
  const login: User['login'] = { token: null };
  const api = createApiClient({ serverUrl: SERVER_URL, fetch, getToken: () => login.token });
  const { token, account } = await api.signUp({ email, password: PASSWORD, role, displayName });
  login.token = token;
  return { account, email, password: PASSWORD, login, api };
}

/** Returns the route and the parameters of the link in the newest mail to `email`. */
export async function readMailLink(email: string) {
  const route = (await devServer.listMail(email)).map(findLinkedRoute).findLast(Boolean);
  if (!route) throw new Error(`no mail to ${email} has a link`);
  return { route, parameters: Object.fromEntries(new URL(route, SERVER_URL).searchParams) };
}

export async function inviteGuardian(wearer: User, email: string) {
  const share = await wearer.api.createShare(email);
  const { route, parameters } = await readMailLink(email);
  const { inviteCode } = parameters;
  if (!inviteCode) throw new Error(`route ${route} has no inviteCode`);
  return { share, inviteCode, route };
}

/** Invites and accepts, and returns the active share. */
export async function linkGuardian(wearer: User, guardian: User): Promise<Share> {
  const { share, inviteCode } = await inviteGuardian(wearer, guardian.email);
  return guardian.api.acceptShare(share.id, inviteCode);
}

/** Uploads settings, programs and history. A phone that opens afterwards restores them. */
export async function uploadDemoHistory(
  wearer: User,
  {
    dayCount = 14,
    profile = DEMO_PROFILES.mia,
    isPatchRunning,
    endMs = Date.now(),
  }: HistoryOptions = {},
): Promise<TableRecord[]> {
  const records = generateDemoRecords({
    accountId: wearer.account.id,
    startMs: endMs - dayCount * DAY_MS,
    endMs,
    profile,
    isPatchRunning,
  });
  await uploadRecords(wearer.api, records);
  return records;
}
