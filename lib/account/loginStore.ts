import { z } from 'zod';

import type { PlatformAdapters } from '../platform/types';

const ACCOUNT_KEY = 'account.v1';
const INSTALL_ID_KEY = 'install-id.v1';
const LOGOUT_TOKEN_KEY = 'logout-token.v1';

const storedAccountSchema = z.object({
  account: z.object({
    id: z.string(),
    email: z.string(),
    role: z.enum(['wearer', 'guardian']),
    displayName: z.string(),
    createdAt: z.string(),
  }),
  needsPermissionsStep: z.boolean(),
  /** `requested`: the server's answer is unknown. `confirmed`: only the phone's copy is left. */
  deletion: z.enum(['requested', 'confirmed']).nullable(),
});

export type StoredAccount = z.infer<typeof storedAccountSchema>;
export type LoginStore = ReturnType<typeof createLoginStore>;

/** The key names the account, so no interrupted sign-in can pair it with another's records. */
const getTokenKey = (accountId: string) => `token.v1.${accountId}`;

/** Keeps the account in key-value storage, and its token in secure storage. */
export function createLoginStore(
  adapters: Pick<PlatformAdapters, 'createUuid' | 'keyValueStorage' | 'secureStorage'>,
) {
  const { keyValueStorage, secureStorage } = adapters;
  const cachedTokens = new Map<string, string | null>();

  return {
    async readAccount(): Promise<StoredAccount | null> {
      const json = await keyValueStorage.getItem(ACCOUNT_KEY);
      return json === null ? null : storedAccountSchema.parse(JSON.parse(json));
    },
    saveAccount: (stored: StoredAccount) =>
      keyValueStorage.setItem(ACCOUNT_KEY, JSON.stringify(stored)),
    removeAccount: () => keyValueStorage.removeItem(ACCOUNT_KEY),

    /** Rejects when secure storage cannot be read; the next call reads again. */
    async readToken(accountId: string): Promise<string | null> {
      if (!cachedTokens.has(accountId)) {
        const token = await secureStorage.getItem(getTokenKey(accountId));
        if (!cachedTokens.has(accountId)) cachedTokens.set(accountId, token);
      }
      return cachedTokens.get(accountId) ?? null;
    },
    async saveToken(accountId: string, token: string): Promise<void> {
      await secureStorage.setItem(getTokenKey(accountId), token);
      cachedTokens.set(accountId, token);
    },
    removeToken(accountId: string): Promise<void> {
      cachedTokens.set(accountId, null);
      return secureStorage.removeItem(getTokenKey(accountId));
    },

    /** The token of a sign-out that the server has not heard of yet. */
    readLogoutToken: () => secureStorage.getItem(LOGOUT_TOKEN_KEY),
    saveLogoutToken: (token: string) => secureStorage.setItem(LOGOUT_TOKEN_KEY, token),
    removeLogoutToken: () => secureStorage.removeItem(LOGOUT_TOKEN_KEY),

    /** In secure storage, which a backup does not carry to another phone. */
    async getInstallId(): Promise<string> {
      const storedId = await secureStorage.getItem(INSTALL_ID_KEY);
      if (storedId !== null) return storedId;
      const installId = adapters.createUuid();
      await secureStorage.setItem(INSTALL_ID_KEY, installId);
      return installId;
    },
  };
}
