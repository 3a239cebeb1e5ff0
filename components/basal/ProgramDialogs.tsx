import type { BasalProgram } from '../../lib/api/types';
import { checkProgramChange, createBlock } from '../../lib/dosing/commandChecks';
import { selectBasalStatus, selectPatchNowMs } from '../../lib/patch/selectors';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
import { HoldDialog } from '../patch/HoldDialog';
import { usePatchCommand } from '../patch/usePatchCommand';
import { usePatchState } from '../patch/usePatchState';
import { ConfirmDialog } from '../ui/Dialog';
import { showSnackbar } from '../ui/Snackbar';
import { describeDailyUnits } from './basalText';
import { ProgramComparison } from './ProgramComparison';

interface ProgramDialogProps {
  program: BasalProgram;
  onClose: () => void;
}

export function ActivateProgramDialog({ program, onClose }: ProgramDialogProps) {
  const { patch } = useWearer();
  const state = usePatchState();
  const nowMs = useNowMs();
  const status = selectBasalStatus(state, nowMs);
  const activation = usePatchCommand(
    () => patch.activateProgram(program.id),
    ({ outcome }) => {
      if (outcome === 'accepted') showSnackbar(`${program.name} is now active`);
      if (outcome !== 'rejected') onClose();
    },
  );
  // The first program of a patch starts from pairing, after the step that applies the patch.
  const block =
    state.patch?.state === 'pairing'
      ? createBlock('pairing')
      : checkProgramChange(program, state, selectPatchNowMs(state, nowMs));

  return (
    <HoldDialog
      title={`Switch to ${program.name}?`}
      message={
        status.stop
          ? 'Insulin stays suspended until you resume it.'
          : 'Your patch starts these rates now.'
      }
      label="Hold to activate"
      spokenLabel={`Activate ${program.name}, ${describeDailyUnits(program.segments, true)}`}
      command={activation}
      block={block}
      onDismiss={onClose}
    >
      <ProgramComparison previousSegments={status.program?.segments} segments={program.segments} />
    </HoldDialog>
  );
}

export function DeleteProgramDialog({ program, onClose }: ProgramDialogProps) {
  const { patch } = useWearer();
  const deletion = usePatchCommand(
    () => patch.deleteProgram(program.id),
    ({ outcome }) => {
      if (outcome !== 'accepted') return;
      showSnackbar(`${program.name} deleted`);
      onClose();
    },
  );
  return (
    <ConfirmDialog
      title={`Delete ${program.name}?`}
      message="This can’t be undone. Your history keeps the insulin it delivered."
      confirmLabel="Delete program"
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.send}
      onDismiss={onClose}
    />
  );
}
