import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { BasalProgram } from '../../lib/api/types';
import { checkProgramChange } from '../../lib/dosing/commandChecks';
import { selectPatchNowMs } from '../../lib/patch/selectors';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
import { HoldDialog } from '../patch/HoldDialog';
import { UnconfirmedCommandBanner } from '../patch/UnconfirmedCommandBanner';
import { usePatchCommand } from '../patch/usePatchCommand';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { Screen } from '../ui/Screen';
import { closeScreen } from '../ui/ScreenHeader';
import { showSnackbar } from '../ui/Snackbar';
import { MessageCard } from '../ui/States';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { describeDailyUnits } from './basalText';
import { ProgramComparison } from './ProgramComparison';
import { ProgramFields } from './ProgramFields';
import { useProgramForm } from './useProgramForm';

interface ProgramScreenProps {
  programId?: string;
  copyOfId?: string;
}

interface ProgramEditorProps {
  /** The program to change. Without it, saving creates one. */
  program?: BasalProgram;
  /** The program that a new one starts from. */
  template?: BasalProgram;
}

export function ProgramScreen({ programId, copyOfId }: ProgramScreenProps) {
  const { programs } = usePatchState();
  const program = programs.find(({ id }) => id === programId);
  if (programId && !program) {
    return (
      <Screen title="Edit program" navigation="close">
        <MessageCard icon="search" title="This program no longer exists">
          <Button label="See your programs" onPress={() => router.dismissTo('/basal')} />
        </MessageCard>
      </Screen>
    );
  }
  return <ProgramEditor program={program} template={programs.find(({ id }) => id === copyOfId)} />;
}

function ProgramEditor({ program, template }: ProgramEditorProps) {
  const { patch } = useWearer();
  const state = usePatchState();
  const patchNowMs = selectPatchNowMs(state, useNowMs());
  const form = useProgramForm(
    program ?? {
      name: template ? `${template.name} copy` : '',
      segments: template?.segments ?? null,
    },
  );
  const { draft } = form;
  const { discardDialog, allowLeaving } = useDiscardGuard(form.isDirty);
  const [isConfirming, setIsConfirming] = useState(false);
  const saving = usePatchCommand(
    () => patch.saveProgram({ id: program?.id, ...draft }),
    ({ outcome }) => {
      if (outcome !== 'rejected') setIsConfirming(false);
      // An unconfirmed change stays on screen, since the patch may never have received it.
      if (outcome !== 'accepted') return;
      showSnackbar(`${draft.name} saved`);
      allowLeaving();
      closeScreen();
    },
  );
  const changesDelivery =
    program?.active && state.patch !== null && !isEqual(program.segments, draft.segments);
  const block = changesDelivery ? checkProgramChange(draft, state, patchNowMs) : null;
  const problem = form.problem ?? block?.message ?? null;

  function openConfirmation() {
    saving.reset();
    setIsConfirming(true);
  }

  const footer = (
    <>
      {!isConfirming && <FieldMessage error={saving.error} hint={problem} isCentered />}
      <Button
        label={changesDelivery ? 'Review changes' : 'Save program'}
        isDisabled={problem !== null}
        isBusy={saving.isPending}
        onPress={changesDelivery ? openConfirmation : saving.send}
      />
    </>
  );

  return (
    <Screen title={program ? 'Edit program' : 'New program'} navigation="close" footer={footer}>
      <UnconfirmedCommandBanner />
      <ProgramFields form={form} previousSegments={program?.segments} />
      {isConfirming && (
        <HoldDialog
          title={`Change ${draft.name}?`}
          message="This program is active, so the new rates go to your patch now."
          label="Hold to change rates"
          spokenLabel={`Change to ${describeDailyUnits(draft.segments, true)}`}
          command={saving}
          block={block}
          onDismiss={() => setIsConfirming(false)}
        >
          <ProgramComparison previousSegments={program?.segments} segments={draft.segments} />
        </HoldDialog>
      )}
      {discardDialog}
    </Screen>
  );
}
