import { router } from 'expo-router';
import { useState } from 'react';

import type { Bolus } from '../../lib/api/types';
import type { PatchConnection } from '../../lib/dosing/commandChecks';
import { formatDose, formatDoseInWords } from '../../lib/units/insulin';
import { CheckStatusButton } from '../patch/CheckStatusButton';
import { RemovePatchDialog } from '../patch/RemovePatchDialog';
import { usePatchState } from '../patch/usePatchState';
import { useShares } from '../sharing/useShares';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { MessageCard } from '../ui/States';
import { Text } from '../ui/Text';
import { CancelBolusButton } from './BolusControls';
import { useAnnouncement } from './useAnnouncement';

const CONNECTION_TEXTS: Record<PatchConnection, { title: string; detail: string }> = {
  connected: { title: 'Asking your patch…', detail: 'Keep your phone next to it' },
  connecting: { title: 'Reconnecting…', detail: 'Hold your phone next to the patch' },
  bluetoothOff: { title: 'Bluetooth is off', detail: 'Turn it on to reach your patch' },
  unauthorized: { title: 'Bluetooth isn’t allowed', detail: 'Allow it in your phone’s settings' },
  replaced: { title: 'Another phone has your patch', detail: 'Check the bolus on that phone' },
};

export function UnconfirmedBolus({ bolus }: { bolus: Bolus }) {
  const { activeBolus, connection } = usePatchState();
  const hasGuardian = useShares().data?.some((share) => share.state === 'active');
  const [isRemoving, setIsRemoving] = useState(false);
  /** Only the log of the paired patch can still give the outcome. */
  const canResolve = activeBolus?.id === bolus.id;
  const dose = formatDose(bolus.requestedU);
  useAnnouncement(`Not confirmed: ${formatDoseInWords(bolus.requestedU)} may have gone in`);

  const footer = canResolve ? (
    <>
      <CheckStatusButton />
      <Button label="Remove this patch" variant="secondary" onPress={() => setIsRemoving(true)} />
    </>
  ) : (
    <Button label="Done" onPress={() => router.dismissTo('/')} />
  );
  const message = canResolve ? (
    <>
      Your patch didn’t answer. <Text weight="bold">Don’t take this dose again</Text> until it does.
    </>
  ) : (
    <>
      That patch is no longer paired. <Text weight="bold">Check your glucose</Text> and follow your
      care plan before you take more.
    </>
  );

  return (
    <Screen title="Bolus" navigation="close" footer={footer}>
      <MessageCard
        icon="help-circle"
        tone="warning"
        title={`We can’t tell ${canResolve ? 'yet ' : ''}whether ${dose} went in`}
        message={message}
      />
      <RowGroup>
        {canResolve && <Row icon="bluetooth" {...CONNECTION_TEXTS[connection]} />}
        <Row
          icon="eyedrop"
          tone="insulin"
          title={canResolve ? 'Counted for now' : 'Counted in full'}
          detail={`Insulin on board includes all ${dose}`}
        />
        {canResolve && hasGuardian && (
          <Row icon="people" title="Your guardians" detail="Alerted if this lasts 2 minutes" />
        )}
      </RowGroup>
      {canResolve && <CancelBolusButton isCompact />}
      {isRemoving && canResolve && (
        <RemovePatchDialog
          title="Remove this patch?"
          onRemoved={() => setIsRemoving(false)}
          onDismiss={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
