import { useState } from 'react';

import type { BasalProgram } from '../../lib/api/types';
import { checkProgramChange } from '../../lib/dosing/commandChecks';
import { selectPatchNowMs } from '../../lib/patch/selectors';
import { describeDailyUnits } from '../basal/basalText';
import { ProgramCard } from '../basal/ProgramCard';
import { ProgramFields } from '../basal/ProgramFields';
import { useProgramForm } from '../basal/useProgramForm';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { FieldMessage } from '../ui/FieldMessage';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { HoldCommandButton } from './HoldCommandButton';
import { PairingStep } from './PairingStep';
import { UnconfirmedCommandBanner } from './UnconfirmedCommandBanner';
import { usePatchCommand } from './usePatchCommand';
import { usePatchState } from './usePatchState';

interface EditProgramProps {
  /** Missing for the wearer's first program. */
  program?: BasalProgram;
  onSaved: (programId: string) => void;
}

interface StartProgramProps {
  program: BasalProgram;
  onSelect: (programId: string) => void;
  onEdit: () => void;
}

const FIRST_PROGRAM_NAME = 'Everyday';

export function PairingBasalStep() {
  const { programs, basalEvents } = usePatchState();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const lastProgramName = basalEvents.filter((event) => event.programName).at(-1)?.programName;
  const program =
    programs.find(({ id }) => id === selectedId) ??
    programs.find(({ active, name }) => active || name === lastProgramName) ??
    programs[0];

  function showSavedProgram(programId: string) {
    setSelectedId(programId);
    setIsEditing(false);
  }

  if (!program || isEditing) return <EditProgram program={program} onSaved={showSavedProgram} />;
  return (
    <StartProgram program={program} onSelect={setSelectedId} onEdit={() => setIsEditing(true)} />
  );
}

function EditProgram({ program, onSaved }: EditProgramProps) {
  const { patch } = useWearer();
  const form = useProgramForm(program ?? { name: FIRST_PROGRAM_NAME, segments: null });
  const { discardDialog } = useDiscardGuard(form.isDirty);
  const saving = usePatchCommand(
    () => patch.saveProgram({ id: program?.id, ...form.draft }),
    ({ outcome, programId }) => outcome !== 'rejected' && onSaved(programId),
  );

  const footer = (
    <>
      <FieldMessage error={saving.error} hint={form.problem} isCentered />
      <Button
        label="Continue"
        isDisabled={form.problem !== null}
        isBusy={saving.isPending}
        onPress={saving.send}
      />
    </>
  );

  return (
    <PairingStep
      stepNumber={4}
      title="Enter your basal rates"
      message="Use the rates from your care team."
      footer={footer}
    >
      <ProgramFields form={form} />
      {discardDialog}
    </PairingStep>
  );
}

function StartProgram({ program, onSelect, onEdit }: StartProgramProps) {
  const { patch } = useWearer();
  const state = usePatchState();
  const patchNowMs = selectPatchNowMs(state, useNowMs());
  const activation = usePatchCommand(() => patch.activateProgram(program.id));

  const footer = (
    <HoldCommandButton
      label="Hold to start basal"
      spokenLabel={`Start ${program.name}, ${describeDailyUnits(program.segments, true)}`}
      command={activation}
      block={checkProgramChange(program, state, patchNowMs)}
    />
  );

  return (
    <PairingStep
      stepNumber={4}
      title="Start your basal"
      message="Check these rates. Your patch repeats them every day."
      footer={footer}
    >
      <UnconfirmedCommandBanner />
      {state.programs.length > 1 && (
        <Chips
          label="Basal program"
          isScrollable
          options={state.programs.map(({ id, name }) => ({ value: id, label: name }))}
          value={program.id}
          onChange={onSelect}
        />
      )}
      <ProgramCard program={program} hasSegmentList />
      {!state.pendingCommand && (
        <Button label="Edit rates" icon="create-outline" variant="link" onPress={onEdit} />
      )}
    </PairingStep>
  );
}
