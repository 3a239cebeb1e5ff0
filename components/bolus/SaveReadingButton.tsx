import { useMutation } from '@tanstack/react-query';

import { saveGlucoseReading } from '../../lib/alarms/glucoseAlarms';
import { createManualReading } from '../../lib/records/manualReading';
import { toIsoTime } from '../../lib/units/time';
import { useServices, useWearer } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';

interface SaveReadingButtonProps {
  valueMgdl: number;
  onSaved: () => void;
}

/** Stores a typed low without a bolus, which raises its alarm. */
export function SaveReadingButton({ valueMgdl, onSaved }: SaveReadingButtonProps) {
  const { records } = useWearer();
  const { clock, createUuid } = useServices().adapters;

  function saveReading() {
    const nowMs = clock.getTimeMs();
    const reading = createManualReading(createUuid(), valueMgdl, toIsoTime(nowMs));
    return records.transact((transaction) => saveGlucoseReading(transaction, reading, nowMs));
  }
  const saving = useMutation({ mutationFn: saveReading, onSuccess: onSaved });

  return (
    <>
      <FieldMessage
        error={saving.error && 'The reading couldn’t be saved. Try again.'}
        isCentered
      />
      <Button label="Save reading" isBusy={saving.isPending} onPress={() => saving.mutate()} />
    </>
  );
}
