import { useState } from 'react';

import { selectPatchTimeOffsetMin } from '../../lib/patch/selectors';
import { formatTime } from '../../lib/units/dateFormat';
import { formatDuration, MINUTE_MS } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useServices, useWearer } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/Dialog';
import { LabelledValue } from '../ui/Figures';
import { showSnackbar } from '../ui/Snackbar';
import { usePatchCommand } from './usePatchCommand';
import { usePatchState } from './usePatchState';

/** Returns how many minutes the phone's time of day is ahead of the patch's. */
export function usePatchTimeOffsetMin(): number {
  const { clock } = useServices().adapters;
  return selectPatchTimeOffsetMin(usePatchState(), useNowMs(), clock.getUtcOffsetMin());
}

export function PatchTimeBanner({ offsetMin }: { offsetMin: number }) {
  const { patch } = useWearer();
  const nowMs = useNowMs();
  const [isConfirming, setIsConfirming] = useState(false);
  const command = usePatchCommand(
    () => patch.updatePatchTime(),
    ({ outcome }) => {
      if (outcome === 'accepted') showSnackbar('Patch time updated');
      if (outcome !== 'rejected') setIsConfirming(false);
    },
  );
  const difference = formatDuration(Math.abs(offsetMin) * MINUTE_MS);

  function openDialog() {
    command.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Banner
        tone="brand"
        icon="globe-outline"
        title={`Your patch is ${difference} ${offsetMin > 0 ? 'behind' : 'ahead'}`}
        message="Basal rates follow its clock."
        action={{ label: 'Update it', onPress: openDialog }}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Use your phone’s time?"
          message="Your basal program moves to the new time of day, so your current rate may change."
          confirmLabel="Update time"
          cancelLabel="Not now"
          isBusy={command.isPending}
          error={command.error}
          onConfirm={command.send}
          onDismiss={() => setIsConfirming(false)}
        >
          <LabelledValue label="Patch" value={formatTime(nowMs - offsetMin * MINUTE_MS)} />
          <LabelledValue label="Phone" value={formatTime(nowMs)} />
        </ConfirmDialog>
      )}
    </>
  );
}
