import type { StoreApi } from 'zustand/vanilla';

import type { Account, Role } from '../api/types';
import type { PermissionName, PermissionStatus } from '../platform/types';

export interface AccountState {
  /** `signedOut` shows the entry screens, and `signedIn` the app. */
  status: 'starting' | 'failed' | 'signedOut' | 'signedIn';
  /** Also set while `signedOut`, for a wearer whose login the server has ended. */
  account: Account | null;
  /** The Permissions screen comes before Home. */
  needsPermissionsStep: boolean;
  /** The server has ended the login. A wearer's devices and alarms run on, but sharing is paused. */
  isSignInRequired: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface SignUpInput extends Credentials {
  role: Role;
  displayName: string;
}

export interface AccountService {
  /** Opens the stored account, with no network. Call it again to retry after `failed`. */
  start(): Promise<void>;
  signUp(input: SignUpInput): Promise<void>;
  /**
   * Resolves once a wearer's records are restored. Rejects with `other_phone_active` when the
   * wearer uses another phone, unless `replacePhone` is true.
   */
  signIn(input: Credentials & { replacePhone?: boolean }): Promise<void>;
  /** Works offline. A wearer's records stay for their next sign-in, unless `shouldErase` is true. */
  signOut(options?: { shouldErase: boolean }): Promise<void>;
  deleteAccount(): Promise<void>;
  completePermissionsStep(): Promise<void>;
  /** While `isSignInRequired`: leaves the sign-in screen for Home. */
  postponeSignIn(): void;
  /** While `isSignInRequired`: returns to the sign-in screen. */
  showSignIn(): void;
}

export interface PermissionsState {
  statuses: Record<PermissionName, PermissionStatus>;
  /** A wearer has not granted Bluetooth or location, so patch and meter features are locked. */
  areDevicesLocked: boolean;
}

export interface PermissionsService {
  state: StoreApi<PermissionsState>;
  /** Reads the statuses again. It runs by itself whenever the app comes to the foreground. */
  refresh(): Promise<void>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts for each of `names` that is undetermined, or opens system settings for a denied one. */
  requestOrOpenSettings(names: PermissionName[]): Promise<void>;
}
