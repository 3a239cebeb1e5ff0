import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { describeError } from '../../lib/api/apiError';
import type { SyncService } from '../../lib/sync/types';
import { formatCount } from '../../lib/units/numbers';
import { useAppState, useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { Checkbox } from '../ui/Checkbox';
import { ConfirmDialog } from '../ui/Dialog';
import { PairedPatchWarning } from './PairedPatchWarning';

export function SignOutDialog({ onDismiss }: { onDismiss: () => void }) {
  const { account } = useServices();
  const wearer = useAppState((state) => state.wearer);
  // An ended login looks like a deleted account, so only the wearer can decide to erase.
  const [shouldErase, setShouldErase] = useState(false);
  const signOut = useMutation({ mutationFn: () => account.signOut({ shouldErase }) });

  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        wearer
          ? 'Alarms stop on this phone, and your guardians get no new readings.'
          : 'This phone will no longer get alerts.'
      }
      confirmLabel={shouldErase ? 'Sign out and erase' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive
      isBusy={signOut.isPending}
      error={signOut.error && describeError(signOut.error)}
      onConfirm={() => signOut.mutate()}
      onDismiss={onDismiss}
    >
      {wearer && (
        <>
          <PairedPatchWarning
            patch={wearer.patch}
            message={`It keeps running. You can’t cancel a bolus or suspend insulin until you sign in again, which needs the internet${shouldErase ? ', and pair it again with its 6-digit code' : ''}.`}
          />
          <UnsyncedRecordsWarning sync={wearer.sync} isErased={shouldErase} />
          <Checkbox
            label="Erase my records from this phone"
            isChecked={shouldErase}
            onChange={setShouldErase}
          />
        </>
      )}
    </ConfirmDialog>
  );
}

function UnsyncedRecordsWarning({ sync, isErased }: { sync: SyncService; isErased: boolean }) {
  const recordCount = useStore(
    sync.state,
    (state) => state.pendingCount + (isErased ? state.failedCount : 0),
  );
  if (recordCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={`${formatCount(recordCount, 'record')} not uploaded yet`}
      message={
        isErased
          ? 'What isn’t uploaded will be lost for good.'
          : 'Uploading continues when you next sign in on this phone.'
      }
    />
  );
}
