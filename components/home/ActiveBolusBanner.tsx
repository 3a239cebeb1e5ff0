import { router } from 'expo-router';

import type { Bolus } from '../../lib/api/types';
import { formatDose } from '../../lib/units/insulin';
import { BolusProgressBar, CancelBolusButton } from '../bolus/BolusControls';
import { describeBolusProgress } from '../bolus/bolusText';
import { usePatchState } from '../patch/usePatchState';
import { Banner } from '../ui/Banner';

export function ActiveBolusBanner({ bolus }: { bolus: Bolus }) {
  const state = usePatchState();
  if (bolus.isUnconfirmed) {
    return (
      <Banner
        tone="warning"
        icon="help-circle"
        title={`${formatDose(bolus.requestedU)} bolus not confirmed`}
        message="It may have gone in. Don’t take it again yet."
        action={{ label: 'Check it', onPress: () => router.navigate(`/bolus/${bolus.id}`) }}
      />
    );
  }
  const { title, amountText, note } = describeBolusProgress(bolus, state);
  return (
    <Banner tone="insulin" icon="eyedrop" title={title} message={`${amountText} · ${note}`}>
      <BolusProgressBar bolus={bolus} height={6} />
      <CancelBolusButton isCompact />
    </Banner>
  );
}
