import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { describeError } from '../../lib/api/apiError';
import type { SyncService } from '../../lib/sync/types';
import { formatCount } from '../../lib/units/numbers';
import { useAppState, useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/Dialog';
import { PairedPatchWarning } from './PairedPatchWarning';

export function SignOutDialog({ onDismiss }: { onDismiss: () => void }) {
  const { account } = useServices();
  const wearer = useAppState((state) => state.wearer);
  const signOut = useMutation({ mutationFn: account.signOut });

  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        wearer
          ? 'Alarms stop on this phone, and your guardians get no new readings.'
          : 'This phone will no longer get alerts.'
      }
      confirmLabel="Sign out"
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
            message="It keeps running. You can’t cancel a bolus or suspend insulin until you sign in again, which needs the internet."
          />
          <UnsyncedRecordsWarning sync={wearer.sync} />
        </>
      )}
    </ConfirmDialog>
  );
}

function UnsyncedRecordsWarning({ sync }: { sync: SyncService }) {
  const pendingCount = useStore(sync.state, (state) => state.pendingCount);
  if (pendingCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={`${formatCount(pendingCount, 'record')} not uploaded yet`}
      message="Uploading continues when you next sign in on this phone."
    />
  );
}
