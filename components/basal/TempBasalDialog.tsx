import { useState } from 'react';

import { checkTempBasal, createBlock } from '../../lib/dosing/commandChecks';
import { describeTempBasal, type TempBasalRequest } from '../../lib/dosing/tempBasal';
import { selectBasalStatus, selectPatchNowMs } from '../../lib/patch/selectors';
import { formatDuration, MINUTE_MS } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
import { HoldDialog } from '../patch/HoldDialog';
import { usePatchCommand } from '../patch/usePatchCommand';
import { usePatchState } from '../patch/usePatchState';
import { showSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';

interface TempBasalDialogProps {
  request: TempBasalRequest;
  /** Called when the patch accepted the command or left it unconfirmed. */
  onSent: () => void;
  onDismiss: () => void;
}

export function TempBasalDialog({ request, onSent, onDismiss }: TempBasalDialogProps) {
  const { patch } = useWearer();
  const state = usePatchState();
  const nowMs = useNowMs();
  const [confirmation, setConfirmation] = useState(() => patch.createConfirmation());
  const { scheduledRateUh, temp } = selectBasalStatus(state, nowMs);
  const start = usePatchCommand(
    () => patch.startTempBasal(request, confirmation),
    (result) => {
      if (result.outcome === 'accepted') showSnackbar('Temporary basal started');
      if (result.outcome !== 'rejected') onSent();
      // A command id is sent once, so another hold needs a new confirmation.
      else if (result.reason === 'patchRefused') setConfirmation(patch.createConfirmation());
    },
  );
  const block =
    nowMs >= confirmation.expiresAtMs
      ? createBlock('confirmationExpired')
      : checkTempBasal(request, state, selectPatchNowMs(state, nowMs));

  return (
    <HoldDialog
      title="Start this temporary basal?"
      label="Hold to start"
      spokenLabel={`Start ${request.percent}% for ${formatDuration(request.durationMin * MINUTE_MS)}`}
      command={start}
      block={block}
      onDismiss={onDismiss}
    >
      <Text variant="subtitle" weight="semibold" color="insulin">
        {describeTempBasal(request, scheduledRateUh, nowMs).replace(': ', ':\n')}
      </Text>
      <Text color="secondary">
        {temp && !start.isPending ? `It replaces the running ${temp.percent}%. ` : ''}
        Your program continues by itself afterwards.
      </Text>
    </HoldDialog>
  );
}
