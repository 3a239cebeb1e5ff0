import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useState } from 'react';

import type { Alarm } from '../../lib/api/types';
import { parseDeliveryFailure } from '../../lib/report/alarmText';
import { formatDose } from '../../lib/units/insulin';
import { useAppState, useWearer } from '../hooks/useServices';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { showSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import { useIsShortScreen } from './AlarmLayout';

function getFollowUp(alarm: Alarm): { label: string; href: Href } | null {
  switch (alarm.type) {
    case 'low_glucose':
      return { label: 'Acknowledge and log carbs', href: '/log/carbs' };
    case 'occlusion':
    case 'patch_expired':
    case 'low_reservoir':
      return { label: 'Acknowledge and see patch', href: '/patch' };
    case 'delivery_failed':
      return parseDeliveryFailure(alarm.value).bolusU !== null && alarm.sourceId
        ? { label: 'Acknowledge and see bolus', href: `/bolus/${alarm.sourceId}` }
        : { label: 'Acknowledge and see patch', href: '/patch' };
    default:
      return null;
  }
}

function ActionMessage({ text }: { text: string }) {
  return (
    <Text
      role="status"
      aria-live="polite"
      weight="semibold"
      color="onAlarm"
      align="center"
      maxScale={1.3}
    >
      {text}
    </Text>
  );
}

/** The buttons of a danger. They stay in view while its text scrolls. */
export function AlarmActions({ alarm }: { alarm: Alarm }) {
  const { alarms, patch } = useWearer();
  const { activeBolus, pendingStops } = usePatchState();
  const isShortScreen = useIsShortScreen();
  const canNavigate = useAppState((state) => state.status === 'signedIn');
  const [isConfirmingInjections, setIsConfirmingInjections] = useState(false);
  const action = useMutation({ mutationFn: (run: () => Promise<void>) => run() });
  const followUp = canNavigate ? getFollowUp(alarm) : null;
  const errorMessage = action.isError && (
    <ActionMessage text="That couldn’t be saved. Try again." />
  );

  async function acknowledgeAlarm(href?: Href) {
    const { isSaved } = await alarms.acknowledgeAlarm(alarm.id);
    if (!isSaved) showSnackbar('Alarm silenced, but not saved. Your phone may be out of storage.');
    if (href) router.navigate(href);
  }

  async function confirmInjections() {
    await patch.confirmUsingInjections();
    await acknowledgeAlarm();
  }

  if (isConfirmingInjections) {
    return (
      <>
        <ActionMessage text="You and your guardians won’t get this alarm again until a patch is delivering. Are you covered by injections?" />
        {errorMessage}
        <Button
          label="Yes, stop these alarms"
          variant="onAlarm"
          onPress={() => action.mutate(confirmInjections)}
        />
        <Button
          label="No, go back"
          variant="onAlarmOutline"
          onPress={() => setIsConfirmingInjections(false)}
        />
      </>
    );
  }
  return (
    <>
      {errorMessage}
      {activeBolus && (
        <Button
          label={
            pendingStops.bolus
              ? 'Cancelling bolus…'
              : `Cancel ${formatDose(activeBolus.requestedU)} bolus`
          }
          icon="stop-circle"
          variant="onAlarmOutline"
          isCompact
          isBusy={pendingStops.bolus}
          onPress={() => action.mutate(() => patch.cancelBolus())}
        />
      )}
      <Button
        label="Acknowledge"
        variant="onAlarm"
        onPress={() => action.mutate(() => acknowledgeAlarm())}
      />
      {followUp && (
        <Button
          label={followUp.label}
          isCompact={isShortScreen}
          variant="onAlarmOutline"
          onPress={() => action.mutate(() => acknowledgeAlarm(followUp.href))}
        />
      )}
      {alarm.type === 'no_delivery' && (
        <Button
          label="I’m using injections"
          variant="onAlarmOutline"
          onPress={() => setIsConfirmingInjections(true)}
        />
      )}
    </>
  );
}
