import type { AppState } from './types';

export const INITIAL_APP_STATE: AppState = {
  status: 'starting',
  account: null,
  wearer: null,
  needsPermissionsStep: false,
  isSignInRequired: false,
  isOnline: true,
};

/** Returns the account's id while it has a login that the server accepts, and otherwise null. */
export function getLoginAccountId({ account, isSignInRequired }: AppState): string | null {
  return account && !isSignInRequired ? account.id : null;
}
