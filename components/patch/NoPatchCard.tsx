import { router } from 'expo-router';

import { PatchIllustration } from '../devices/DeviceIllustrations';
import { usePermissions } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/States';
import { usePatchState } from './usePatchState';

export function NoPatchCard() {
  const { areDevicesLocked } = usePermissions();
  const isFirstPatch = usePatchState().basalEvents.length === 0;
  return (
    <MessageCard
      illustration={
        isFirstPatch ? <PatchIllustration /> : <PatchIllustration tone="warning" width={84} />
      }
      title={isFirstPatch ? 'Pair your first patch' : 'No patch is paired'}
      message={
        isFirstPatch
          ? 'Keep it close and have its 6-digit code ready.'
          : 'Pair a new patch, or take over the one you’re wearing with its code.'
      }
    >
      <Button
        label="Pair patch"
        icon={areDevicesLocked ? 'lock-closed' : undefined}
        isDisabled={areDevicesLocked}
        onPress={() => router.navigate('/patch/pair')}
      />
    </MessageCard>
  );
}
