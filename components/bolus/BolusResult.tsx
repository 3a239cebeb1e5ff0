import { router } from 'expo-router';

import type { Bolus } from '../../lib/api/types';
import { hasPatchStopped, selectInsulinOnBoard } from '../../lib/patch/selectors';
import { formatRecentTime } from '../../lib/units/dateFormat';
import { formatDose, formatDoseInWords, formatReservoir } from '../../lib/units/insulin';
import { formatNumber } from '../../lib/units/numbers';
import { useNowMs } from '../hooks/useNowMs';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/Figures';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { describeBolusResult } from './bolusText';
import { DoseCard } from './DoseCard';
import { useAnnouncement } from './useAnnouncement';

export function BolusResult({ bolus }: { bolus: Bolus }) {
  const state = usePatchState();
  const nowMs = useNowMs();
  const { title, icon, tone, explanation } = describeBolusResult(bolus);
  const { deliveredU, requestedU } = bolus;
  const verb = bolus.hasInvalidReport ? 'counted' : 'delivered';
  const spokenLabel = `${formatNumber(deliveredU)} of ${formatDoseInWords(requestedU)} ${verb}`;
  const reservoirU = state.patch?.id === bolus.deviceId ? state.patch.reservoirU : null;
  useAnnouncement(`${title}: ${spokenLabel}`);

  return (
    <Screen title={title} navigation="close" footer={<NextActions bolus={bolus} />}>
      <DoseCard
        units={deliveredU}
        caption={`of ${formatDose(requestedU)} ${verb}`}
        spokenLabel={spokenLabel}
        icon={icon}
        tone={tone}
      >
        {explanation ? (
          <Text color="secondary" align="center">
            {explanation}
            {deliveredU === 0 ? ' No insulin went in.' : ''}
          </Text>
        ) : null}
      </DoseCard>
      <Card>
        <LabelledValue label="Started" value={formatRecentTime(bolus.startedAt, nowMs)} />
        {bolus.carbsG ? <LabelledValue label="Carbs logged" value={`${bolus.carbsG} g`} /> : null}
        <LabelledValue
          label="Insulin on board"
          value={formatDose(selectInsulinOnBoard(state, nowMs))}
        />
        {reservoirU !== null && (
          <LabelledValue label="Reservoir" value={formatReservoir(reservoirU)} />
        )}
      </Card>
      {bolus.state === 'failed' && (
        <Button
          label="Log an injection"
          variant="link"
          onPress={() => router.navigate('/log/injection')}
        />
      )}
    </Screen>
  );
}

function NextActions({ bolus }: { bolus: Bolus }) {
  const { patch } = usePatchState();
  const needsNewPatch = patch !== null && hasPatchStopped(patch);
  const canRetry = bolus.deliveredU === 0 && patch !== null && !needsNewPatch;
  return (
    <>
      {needsNewPatch && <Button label="Replace patch" onPress={() => router.replace('/patch')} />}
      {canRetry && (
        <Button label="Try again" onPress={() => router.replace(`/bolus?retryOf=${bolus.id}`)} />
      )}
      <Button
        label="Done"
        variant={needsNewPatch || canRetry ? 'secondary' : 'primary'}
        onPress={() => router.dismissTo('/')}
      />
    </>
  );
}
