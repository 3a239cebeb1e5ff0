import { useState } from 'react';

import { useWearer } from '../hooks/useServices';
import { Checkbox } from '../ui/Checkbox';
import { ConfirmDialog } from '../ui/Dialog';
import { usePatchCommand } from './usePatchCommand';
import { usePatchState } from './usePatchState';

interface RemovePatchDialogProps {
  title: string;
  onRemoved: () => void;
  onDismiss: () => void;
}

/** Stops a reachable patch. One that does not answer may still pump, so it must be off the body. */
export function RemovePatchDialog({ title, onRemoved, onDismiss }: RemovePatchDialogProps) {
  const { patch } = useWearer();
  const { connection } = usePatchState();
  const [isOffBody, setIsOffBody] = useState(false);
  const removal = usePatchCommand(() => patch.removeUnreachable(), onRemoved);
  const deactivation = usePatchCommand(
    () => patch.deactivate(),
    ({ outcome }) => outcome === 'accepted' && onRemoved(),
  );
  const hasDeactivationFailed = deactivation.result && deactivation.result.outcome !== 'accepted';
  const isReachable = connection === 'connected' && !hasDeactivationFailed;

  if (isReachable || deactivation.isPending) {
    return (
      <ConfirmDialog
        title={title}
        message="This stops all its insulin and can’t be undone. Take it off afterwards. You get no basal insulin until a new patch starts."
        confirmLabel="Stop this patch"
        cancelLabel="Keep it"
        isDestructive
        isBusy={deactivation.isPending}
        error={deactivation.error}
        onConfirm={deactivation.send}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ConfirmDialog
      title="Take the patch off first"
      message="Kindose can’t reach this patch, so it can’t stop it. It may still be giving insulin."
      confirmLabel="Remove patch"
      cancelLabel="Keep it"
      isDestructive
      isConfirmDisabled={!isOffBody}
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={removal.send}
      onDismiss={onDismiss}
    >
      <Checkbox label="I have taken it off my body" isChecked={isOffBody} onChange={setIsOffBody} />
    </ConfirmDialog>
  );
}
