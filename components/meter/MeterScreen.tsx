import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { MeterIllustration } from '../devices/DeviceIllustrations';
import { useWearer } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/Dialog';
import { Screen } from '../ui/Screen';
import { showSnackbar } from '../ui/Snackbar';
import { MessageCard } from '../ui/States';
import { MeterDetails } from './MeterDetails';

export function MeterScreen() {
  const { meter: meterService } = useWearer();
  const { meter, ...status } = useStore(meterService.state);
  const [isConfirming, setIsConfirming] = useState(false);
  const forgetting = useMutation({
    mutationFn: () => meterService.forgetMeter(),
    onSuccess() {
      setIsConfirming(false);
      showSnackbar('Meter forgotten');
    },
  });

  if (!meter) {
    return (
      <Screen title="Meter">
        <MessageCard
          illustration={<MeterIllustration />}
          title="No meter paired"
          message="Pair a Bluetooth meter, and each reading appears here as you take it."
        >
          <Button
            label="Pair meter"
            icon="bluetooth"
            onPress={() => router.navigate('/meter/pair')}
          />
          <Button
            label="Type a reading"
            variant="link"
            onPress={() => router.navigate('/log/glucose')}
          />
        </MessageCard>
      </Screen>
    );
  }
  return (
    <Screen
      title="Meter"
      footer={
        <Button label="Forget meter" variant="danger" onPress={() => setIsConfirming(true)} />
      }
    >
      <MeterDetails meter={meter} {...status} />
      {isConfirming && (
        <ConfirmDialog
          title="Forget this meter?"
          message="New readings will stop arriving, so they won’t sound an alarm or reach your guardians. Your history stays."
          confirmLabel="Forget"
          isDestructive
          isBusy={forgetting.isPending}
          error={forgetting.isError ? 'The meter couldn’t be forgotten. Try again.' : null}
          onConfirm={() => forgetting.mutate()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
