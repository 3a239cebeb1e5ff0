import { useStore } from 'zustand';

import { SignInPage } from '../account/SignInPage';
import { usePortal } from '../data/usePortal';
import { Shell } from './Shell';

/** Shows sign-in in place of any page, so that the address survives it. */
export function LoginGate() {
  const isSignedIn = useStore(usePortal().login, (state) => state.token !== null);
  return isSignedIn ? <Shell /> : <SignInPage />;
}
