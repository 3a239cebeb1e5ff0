import { checkResume } from '../../lib/dosing/commandChecks';
import { selectBasalStatus } from '../../lib/patch/selectors';
import { formatRate } from '../../lib/units/insulin';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
import { HoldDialog } from '../patch/HoldDialog';
import { usePatchCommand } from '../patch/usePatchCommand';
import { usePatchState } from '../patch/usePatchState';
import { ConfirmDialog } from '../ui/Dialog';
import { showSnackbar } from '../ui/Snackbar';

export function SuspendDialog({ onClose }: { onClose: () => void }) {
  const { patch } = useWearer();
  const suspension = usePatchCommand(() => patch.suspend(), onClose);
  return (
    <ConfirmDialog
      title="Suspend all insulin?"
      message="Basal, any temporary basal and any bolus stop until you resume. We’ll remind you in 30 minutes."
      confirmLabel="Suspend now"
      cancelLabel="Keep delivering"
      isDestructive
      isBusy={suspension.isPending}
      error={suspension.error}
      onConfirm={suspension.send}
      onDismiss={onClose}
    />
  );
}

export function ResumeDialog({ onClose }: { onClose: () => void }) {
  const { patch } = useWearer();
  const state = usePatchState();
  const { program, scheduledRateUh } = selectBasalStatus(state, useNowMs());
  const resumption = usePatchCommand(
    () => patch.resume(),
    ({ outcome }) => {
      if (outcome === 'accepted') showSnackbar('Insulin resumed');
      if (outcome !== 'rejected') onClose();
    },
  );
  return (
    <HoldDialog
      title="Resume insulin?"
      message={`${program?.name ?? 'Your program'} starts again at ${formatRate(scheduledRateUh)}. A stopped bolus or temporary basal does not continue.`}
      label="Hold to resume"
      spokenLabel="Resume basal insulin"
      command={resumption}
      block={checkResume(state)}
      onDismiss={onClose}
    />
  );
}
