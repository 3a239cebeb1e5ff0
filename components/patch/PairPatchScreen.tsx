import { router } from 'expo-router';
import { useState } from 'react';

import { PATCH_SERVICE_UUID } from '../../lib/patch/codec';
import type { ScannedDevice } from '../../lib/platform/types';
import { DeviceScanList } from '../devices/DeviceScanList';
import { Button } from '../ui/Button';
import { LoadingState } from '../ui/States';
import { PairingApplyStep } from './PairingApplyStep';
import { PairingBasalStep } from './PairingBasalStep';
import { PairingCodeStep } from './PairingCodeStep';
import { PairingResult, type PairingOutcome } from './PairingResult';
import { PairingStep } from './PairingStep';
import { usePatchState } from './usePatchState';

/** The steps after the code follow the patch's state, so pairing resumes after a restart. */
export function PairPatchScreen() {
  const { patch, connection, isLogRead } = usePatchState();
  const [device, setDevice] = useState<ScannedDevice | null>(null);
  const [outcome, setOutcome] = useState<PairingOutcome>('alreadyPaired');

  function finishCodeStep(isTakeOver: boolean) {
    setDevice(null);
    if (isTakeOver) setOutcome('takenOver');
  }

  if (device) {
    return (
      <PairingCodeStep
        device={device}
        onPaired={finishCodeStep}
        onChangeDevice={() => setDevice(null)}
      />
    );
  }
  if (!patch || connection === 'replaced') {
    return (
      <PairingStep
        stepNumber={1}
        title="Find your patch"
        message="Hold it next to your phone. If you’re already wearing one, choose it to take it over."
      >
        <DeviceScanList
          kind="patch"
          serviceUuid={PATCH_SERVICE_UUID}
          notFoundMessage="Check that it’s switched on, next to your phone and not connected to another phone."
          onSelect={setDevice}
        />
      </PairingStep>
    );
  }
  if (patch.state !== 'pairing') return <PairingResult patch={patch} outcome={outcome} />;
  if (outcome === 'started') return <PairingBasalStep />;
  // Until its log is read, a patch that is already worn looks new, and must not be primed.
  if (!isLogRead) {
    return (
      <PairingStep stepNumber={2} title="Checking your patch" message="Hold your phone next to it.">
        <LoadingState label="Checking your patch" />
        <Button label="Go to your patch" variant="link" onPress={() => router.replace('/patch')} />
      </PairingStep>
    );
  }
  return <PairingApplyStep onApplied={() => setOutcome('started')} />;
}
