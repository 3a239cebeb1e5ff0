import { router } from 'expo-router';

import { createBlock } from '../../lib/dosing/commandChecks';
import { selectBasalStatus } from '../../lib/patch/selectors';
import { formatRate } from '../../lib/units/insulin';
import { DevicesLockedBanner } from '../devices/DevicesLockedBanner';
import { useNowMs } from '../hooks/useNowMs';
import { usePermissions, useWearer } from '../hooks/useServices';
import { BlockBanner } from '../patch/BlockBanner';
import { describeConnectionLoss, describePatchEnd } from '../patch/patchBanners';
import { UnconfirmedCommandBanner } from '../patch/UnconfirmedCommandBanner';
import { usePatchCommand } from '../patch/usePatchCommand';
import { usePatchState } from '../patch/usePatchState';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { describeSuspension, formatTempCountdown } from './basalText';

/** Whatever makes delivery differ from the active program, or leaves it uncertain. */
export function BasalStatus() {
  const state = usePatchState();
  const nowMs = useNowMs();
  const { areDevicesLocked } = usePermissions();
  const { patch } = state;

  if (!patch || patch.state === 'pairing') {
    const block = createBlock(patch ? 'pairing' : 'noPatch');
    if (areDevicesLocked) return <DevicesLockedBanner />;
    return (
      <BlockBanner
        title={patch ? 'Your patch hasn’t started' : 'No patch is paired'}
        block={block}
      />
    );
  }
  const end = describePatchEnd(patch);
  if (end) {
    return (
      <Banner
        {...end}
        action={{ label: 'Replace it now', onPress: () => router.navigate('/patch') }}
      />
    );
  }
  const banner = describeSuspension(state, nowMs) ?? describeConnectionLoss(state, nowMs);
  return (
    <>
      {areDevicesLocked && <DevicesLockedBanner />}
      {state.pendingCommand?.status === 'unconfirmed' && !state.pendingStops.suspend ? (
        <UnconfirmedCommandBanner />
      ) : (
        banner && <Banner {...banner} />
      )}
      <TempBasalCard />
    </>
  );
}

function TempBasalCard() {
  const { patch } = useWearer();
  const state = usePatchState();
  const nowMs = useNowMs();
  const stopping = usePatchCommand(() => patch.stopTempBasal());
  const { temp, rateUh } = selectBasalStatus(state, nowMs);
  if (!temp) return null;

  const isStopping = state.pendingStops.tempBasal;
  return (
    <>
      <RowGroup>
        <Row
          icon="timer"
          tone="insulin"
          title="Temporary basal"
          detail={
            isStopping
              ? 'Stopping… It runs until your patch answers.'
              : `${temp.percent}% · ${formatRate(rateUh)} · ${formatTempCountdown(temp, state, nowMs)}`
          }
          detailColor={isStopping ? 'warning' : 'secondary'}
          trailing={
            !isStopping && (
              <Button
                label="Stop"
                accessibilityLabel="Stop temporary basal"
                variant="secondary"
                isCompact
                onPress={stopping.send}
              />
            )
          }
        />
      </RowGroup>
      <FieldMessage error={stopping.error} />
    </>
  );
}
