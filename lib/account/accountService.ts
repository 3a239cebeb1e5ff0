import type { StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '../api/apiError';
import type { ApiClient, Login } from '../api/client';
import type { Account } from '../api/types';
import { createSerialQueue } from '../platform/serialQueue';
import type { Logger } from '../platform/types';
import type { LoginStore, StoredAccount } from './loginStore';
import type { AccountService, AccountState } from './types';

/** An account's data and services on this phone. */
export interface AccountData {
  /** Downloads the records that the phone lacks. */
  restore(account: Account, api: ApiClient): Promise<void>;
  open(account: Account): Promise<void>;
  /** Stops the services and cancels their notifications. The data stays. */
  close(): Promise<void>;
  erase(account: Account): Promise<void>;
}

interface AccountDependencies {
  state: Pick<StoreApi<AccountState>, 'getState'> & {
    setState(change: Partial<AccountState>): void;
  };
  accountData: AccountData;
  /** Returns a client that sends `token` instead of the current account's. */
  createApi(token: string | null): ApiClient;
  logger: Logger;
  loginStore: LoginStore;
}

export interface AccountController extends AccountService {
  getToken(): Promise<string | null>;
  handleUnauthorized(refusedToken: string): Promise<void>;
  renewToken(): Promise<void>;
}

const SIGNED_OUT_STATE: AccountState = {
  status: 'signedOut',
  account: null,
  needsPermissionsStep: false,
  isSignInRequired: false,
};

export function createAccountService(dependencies: AccountDependencies): AccountController {
  const { state, accountData, createApi, logger, loginStore } = dependencies;
  // Changes of account run one at a time, so a 401 never interleaves with a sign-in or deletion.
  const enqueue = createSerialQueue();
  let stored: StoredAccount | null = null;

  async function getToken() {
    return stored ? loginStore.readToken(stored.account.id) : null;
  }

  async function updateStoredAccount(change: Partial<StoredAccount>) {
    if (!stored) throw new Error('no account is signed in');
    await loginStore.saveAccount({ ...stored, ...change });
    stored = { ...stored, ...change };
  }

  async function eraseAccount(account: Account) {
    await updateStoredAccount({ deletion: 'confirmed' });
    state.setState(SIGNED_OUT_STATE);
    await accountData.close();
    await accountData.erase(account);
    await loginStore.removeToken(account.id);
    await loginStore.removeAccount();
    stored = null;
  }

  async function openStoredAccount() {
    try {
      stored = await loginStore.readAccount();
      if (!stored) return state.setState(SIGNED_OUT_STATE);
      const { account, needsPermissionsStep, deletion } = stored;
      if (deletion === 'confirmed') return await eraseAccount(account);

      await accountData.open(account);
      // Secure storage can be unreadable on a locked phone, which is not a sign-out.
      const token = await getToken().catch((error: unknown) =>
        logger.logError('reading the token failed', error),
      );
      const isSignInRequired = token === null;
      const status = isSignInRequired ? 'signedOut' : 'signedIn';
      state.setState({ status, account, needsPermissionsStep, isSignInRequired });
    } catch (error) {
      logger.logError('opening the stored account failed', error);
      state.setState({ status: 'failed' });
    }
  }

  async function applyLogin({ token, account }: Login) {
    const isSameAccount = stored?.account.id === account.id;
    if (!isSameAccount) await accountData.close();
    const needsPermissionsStep = isSameAccount ? state.getState().needsPermissionsStep : true;
    await loginStore.saveToken(account.id, token);
    await loginStore.saveAccount({ account, needsPermissionsStep, deletion: null });
    await openStoredAccount();
  }

  async function signOut(shouldErase: boolean) {
    if (!stored) return;
    const token = await getToken();
    if (token !== null) await loginStore.saveLogoutToken(token);
    if (shouldErase) return eraseAccount(stored.account);
    await loginStore.removeToken(stored.account.id);
    await loginStore.removeAccount();
    stored = null;
    state.setState(SIGNED_OUT_STATE);
    await accountData.close();
  }

  async function deleteAccount() {
    if (!stored) return;
    const { account } = stored;
    const token = await getToken();
    // Should the answer be lost, this marks the 401 that follows as the deletion's result.
    const wasRequested = stored.deletion !== null;
    await updateStoredAccount({ deletion: 'requested' });
    try {
      await createApi(token).deleteAccount();
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      if (!wasRequested) {
        await updateStoredAccount({ deletion: null });
        throw error;
      }
    }
    await eraseAccount(account);
  }

  async function handleUnauthorized(refusedToken: string) {
    if (!stored || refusedToken !== (await getToken())) return;
    if (stored.deletion) return eraseAccount(stored.account);
    state.setState({ status: 'signedOut', isSignInRequired: true });
    await loginStore.removeToken(stored.account.id);
  }

  async function renewToken() {
    const token = await getToken();
    if (token === null) return;
    const storedAtRequest = stored;
    const login = await createApi(token).refreshToken();
    await enqueue(async () => {
      if (stored !== storedAtRequest || token !== (await getToken())) return;
      await loginStore.saveToken(login.account.id, login.token);
      // The account exists, so no earlier deletion request reached the server.
      if (stored?.deletion) await updateStoredAccount({ deletion: null });
    });
  }

  return {
    getToken,
    renewToken,
    start: () => enqueue(openStoredAccount),
    signUp: (input) =>
      enqueue(async () => {
        const deviceInstallId = await loginStore.getInstallId();
        await applyLogin(await createApi(null).signUp({ ...input, deviceInstallId }));
      }),
    signIn: (input) =>
      enqueue(async () => {
        const deviceInstallId = await loginStore.getInstallId();
        const login = await createApi(null).logIn({ ...input, client: 'phone', deviceInstallId });
        // No dose may be offered from default settings or a partial history.
        await accountData.restore(login.account, createApi(login.token));
        await applyLogin(login);
      }),
    signOut: (options) => enqueue(() => signOut(options?.shouldErase ?? false)),
    deleteAccount: () => enqueue(deleteAccount),
    handleUnauthorized: (refusedToken) => enqueue(() => handleUnauthorized(refusedToken)),
    completePermissionsStep: () =>
      enqueue(async () => {
        await updateStoredAccount({ needsPermissionsStep: false });
        state.setState({ needsPermissionsStep: false });
      }),
    postponeSignIn() {
      if (state.getState().account?.role === 'wearer') state.setState({ status: 'signedIn' });
    },
    showSignIn() {
      if (state.getState().isSignInRequired) state.setState({ status: 'signedOut' });
    },
  };
}
