import type { Bolus } from '../../lib/api/types';
import { formatDoseInWords } from '../../lib/units/insulin';
import { formatNumber } from '../../lib/units/numbers';
import { useWearer } from '../hooks/useServices';
import { usePatchCommand } from '../patch/usePatchCommand';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { ProgressBar } from '../ui/ProgressBar';

export function BolusProgressBar({ bolus, height }: { bolus: Bolus; height: number }) {
  const { bolusProgressU } = usePatchState();
  return (
    <ProgressBar
      fraction={bolusProgressU / bolus.requestedU}
      color="insulin"
      height={height}
      label={`${formatNumber(bolusProgressU)} of ${formatDoseInWords(bolus.requestedU)} delivered`}
    />
  );
}

/** Acts on one tap, because insulin flows while a question would be read. */
export function CancelBolusButton({ isCompact = false }: { isCompact?: boolean }) {
  const { patch } = useWearer();
  const isCancelling = usePatchState().pendingStops.bolus;
  const command = usePatchCommand(() => patch.cancelBolus());
  return (
    <>
      <FieldMessage error={command.error} isCentered />
      <Button
        label={isCancelling ? 'Cancelling…' : 'Cancel bolus'}
        icon="stop-circle"
        variant="danger"
        isCompact={isCompact}
        isBusy={isCancelling}
        onPress={command.send}
      />
    </>
  );
}
