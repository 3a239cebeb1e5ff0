import { router } from 'expo-router';

import type { Device } from '../../lib/api/types';
import { selectBasalStatus } from '../../lib/patch/selectors';
import { formatRate } from '../../lib/units/insulin';
import { PatchIllustration } from '../devices/DeviceIllustrations';
import { useNowMs } from '../hooks/useNowMs';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { MessageCard } from '../ui/States';
import { PatchGauges } from './PatchGauges';
import { describePatchStatus } from './patchText';
import { usePatchState } from './usePatchState';

export type PairingOutcome = 'started' | 'takenOver' | 'alreadyPaired';

interface PairingResultProps {
  patch: Device;
  outcome: PairingOutcome;
}

const TITLES: Record<PairingOutcome, string> = {
  started: 'Your patch is running',
  takenOver: 'This phone now controls your patch',
  alreadyPaired: 'You already have a patch',
};

export function PairingResult({ patch, outcome }: PairingResultProps) {
  const state = usePatchState();
  const nowMs = useNowMs();
  const isActive = patch.state === 'active';
  const rate = formatRate(selectBasalStatus(state, nowMs).rateUh);
  const deliveryText = isActive
    ? `Basal insulin is flowing at ${rate}.`
    : `It’s ${describePatchStatus(patch, state, nowMs).label.toLowerCase()} and gives no insulin.`;
  const messages: Record<PairingOutcome, string> = {
    started: deliveryText,
    takenOver: `Nothing on it was changed. ${deliveryText}`,
    alreadyPaired: 'Replace or remove it before you pair another.',
  };

  const footer =
    outcome === 'alreadyPaired' ? (
      <Button label="Go to your patch" onPress={() => router.replace('/patch')} />
    ) : (
      <Button label="Done" onPress={() => router.dismissTo('/')} />
    );

  return (
    <Screen title="Pair patch" navigation="close" footer={footer}>
      <MessageCard
        illustration={<PatchIllustration tone={isActive ? 'inRange' : 'warning'} width={170} />}
        title={outcome === 'started' && !isActive ? 'Your patch has stopped' : TITLES[outcome]}
        message={messages[outcome]}
      />
      <Card>
        <PatchGauges patch={patch} />
      </Card>
    </Screen>
  );
}
