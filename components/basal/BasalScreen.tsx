import { router } from 'expo-router';
import { useState } from 'react';

import { selectBasalStatus } from '../../lib/patch/selectors';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useNowMs } from '../hooks/useNowMs';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { BasalStatus } from './BasalStatus';
import { ProgramList } from './ProgramList';
import { ResumeDialog, SuspendDialog } from './SuspendDialogs';

export function BasalScreen() {
  const state = usePatchState();
  const { temp } = selectBasalStatus(state, useNowMs());
  const isNarrow = useIsNarrowWindow();
  const [dialog, setDialog] = useState<'suspend' | 'resume' | null>(null);
  const closeDialog = () => setDialog(null);
  const isSuspending = state.pendingStops.suspend;
  const isActive = state.patch?.state === 'active';
  // After an unconfirmed Resume or first program, insulin may be flowing.
  const canSuspend = isActive || isSuspending || state.pendingCommand?.status === 'unconfirmed';
  const canResume = state.patch?.state === 'suspended' && !canSuspend;

  const footer = (canSuspend || canResume) && (
    <>
      {isActive && !isSuspending && (
        <Button
          label={temp ? 'Change temporary basal' : 'Set temporary basal'}
          icon={isNarrow ? undefined : 'timer-outline'}
          variant="secondary"
          onPress={() => router.navigate('/basal/temporary')}
        />
      )}
      {canResume ? (
        <Button label="Resume insulin" icon="play" onPress={() => setDialog('resume')} />
      ) : (
        <Button
          label={isSuspending ? 'Suspending…' : 'Suspend insulin'}
          icon="pause"
          variant="danger"
          isBusy={isSuspending}
          onPress={() => setDialog('suspend')}
        />
      )}
    </>
  );

  return (
    <Screen title="Basal" footer={footer}>
      <BasalStatus />
      <ProgramList />
      {dialog === 'suspend' && <SuspendDialog onClose={closeDialog} />}
      {dialog === 'resume' && <ResumeDialog onClose={closeDialog} />}
    </Screen>
  );
}
