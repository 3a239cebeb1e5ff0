import type { Bolus } from '../../lib/api/types';
import { formatDose, formatDoseInWords } from '../../lib/units/insulin';
import { usePatchState } from '../patch/usePatchState';
import { Banner } from '../ui/Banner';
import { FieldMessage } from '../ui/FieldMessage';
import { Screen } from '../ui/Screen';
import { BolusProgressBar, CancelBolusButton } from './BolusControls';
import { describeBolusProgress } from './bolusText';
import { DoseCard } from './DoseCard';
import { useAnnouncement } from './useAnnouncement';

export function BolusProgress({ bolus }: { bolus: Bolus }) {
  const state = usePatchState();
  const { title, note } = describeBolusProgress(bolus, state);
  const isConnected = state.connection === 'connected';
  const spokenLabel = `${title}: ${formatDoseInWords(bolus.requestedU)}`;
  useAnnouncement(spokenLabel);

  return (
    <Screen title={title} navigation="minimize" footer={<CancelBolusButton />}>
      <DoseCard
        units={state.bolusProgressU}
        caption={`of ${formatDose(bolus.requestedU)} delivered`}
        spokenLabel={spokenLabel}
        color={isConnected ? 'insulin' : 'secondary'}
      >
        <BolusProgressBar bolus={bolus} height={14} />
        <FieldMessage hint={note} isCentered />
      </DoseCard>
      <ProgressAdvice isConnected={isConnected} isCancelling={state.pendingStops.bolus} />
    </Screen>
  );
}

function ProgressAdvice(props: { isConnected: boolean; isCancelling: boolean }) {
  if (props.isCancelling) {
    return (
      <Banner
        tone="warning"
        icon="hourglass"
        title="Not stopped yet"
        message="Insulin flows until your patch answers. Hold your phone next to it. If you must stop it now, take the patch off."
      />
    );
  }
  if (!props.isConnected) {
    return (
      <Banner
        tone="warning"
        icon="bluetooth"
        title="Can’t reach your patch"
        message="Once started, a bolus finishes by itself. Hold your phone next to your patch to follow or cancel it."
      />
    );
  }
  return (
    <Banner
      tone="brand"
      icon="information-circle"
      title="You can leave this screen"
      message="Your patch keeps going. Stay close to your phone if you may want to cancel."
    />
  );
}
