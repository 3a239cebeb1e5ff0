import { useState } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../../lib/api/types';
import type { PatchService } from '../../lib/patch/types';
import { useAppState, useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EntryLink } from './EntryActions';
import { EntryHeading } from './EntryHeading';
import { SignInForm } from './SignInForm';
import { SignOutDialog } from './SignOutDialog';

const PAUSE_NOTICES = {
  wearer: {
    title: 'Sharing is paused',
    message: 'Your records and alarms still work here, but your guardians get no alerts.',
  },
  guardian: {
    title: 'Your alerts are paused',
    message: 'This phone gets no alerts until you sign in.',
  },
};

/** Sign-in after the server has ended the login. */
export function SignInAgain({ account }: { account: Account }) {
  const wearer = useAppState((state) => state.wearer);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <EntryHeading title="Please sign in again" message="You’ve been signed out on this phone." />
      <Banner tone="warning" icon="pause-circle" {...PAUSE_NOTICES[account.role]}>
        {wearer && <PatchAccessButton patch={wearer.patch} />}
      </Banner>
      <SignInForm initialEmail={account.email} isEmailFixed>
        <EntryLink question="Not you?" label="Sign out" onPress={() => setIsSigningOut(true)} />
      </SignInForm>
      {isSigningOut && <SignOutDialog onDismiss={() => setIsSigningOut(false)} />}
    </>
  );
}

/** Cancel and Suspend must stay reachable without a login. */
function PatchAccessButton({ patch }: { patch: PatchService }) {
  const { account } = useServices();
  const hasPatch = useStore(patch.state, (state) => state.patch !== null);
  if (!hasPatch) return null;
  return (
    <Button
      label="Continue to Home"
      variant="secondary"
      isCompact
      onPress={account.postponeSignIn}
    />
  );
}
