import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PatchState } from '../../lib/patch/types';
import { formatCount } from '../../lib/units/numbers';
import { describeSuspension } from '../basal/basalText';
import { DevicesLockedBanner } from '../devices/DevicesLockedBanner';
import { useAppState, usePermissions, useServices, useWearer } from '../hooks/useServices';
import {
  describeConnectionLoss,
  describePatchEnd,
  type BannerContent,
} from '../patch/patchBanners';
import { PatchTimeBanner, usePatchTimeOffsetMin } from '../patch/PatchTimeBanner';
import { UnconfirmedCommandBanner } from '../patch/UnconfirmedCommandBanner';
import { usePatchState } from '../patch/usePatchState';
import { Banner } from '../ui/Banner';
import { ActiveBolusBanner } from './ActiveBolusBanner';

/** Returns Home's one banner: the first condition that holds, most urgent first. */
export function useHomeBanner(nowMs: number): ReactElement | null {
  const state = usePatchState();
  const { areDevicesLocked } = usePermissions();
  const timeOffsetMin = usePatchTimeOffsetMin();
  const sharingBanner = useSharingBanner();
  const patchBanner = describeDeliveryStop(state, nowMs) ?? describeConnectionLoss(state, nowMs);

  if (state.activeBolus) return <ActiveBolusBanner bolus={state.activeBolus} />;
  if (state.pendingCommand?.status === 'unconfirmed') return <UnconfirmedCommandBanner />;
  if (patchBanner) return <Banner {...patchBanner} />;
  if (areDevicesLocked || (state.patch && state.connection === 'unauthorized')) {
    return <DevicesLockedBanner />;
  }
  if (timeOffsetMin !== 0) return <PatchTimeBanner offsetMin={timeOffsetMin} />;
  return sharingBanner;
}

function describeDeliveryStop(state: PatchState, nowMs: number): BannerContent | null {
  if (!state.patch) return null;
  const end = describePatchEnd(state.patch);
  if (end) {
    return {
      ...end,
      action: { label: 'Replace it now', onPress: () => router.navigate('/patch') },
    };
  }
  if (state.patch.state === 'pairing') {
    return {
      tone: 'warning',
      icon: 'hourglass',
      title: 'Your patch hasn’t started',
      message: 'It gives no insulin yet.',
      action: { label: 'Finish pairing', onPress: () => router.navigate('/patch/pair') },
    };
  }
  const suspension = describeSuspension(state, nowMs);
  const label = state.pendingStops.suspend ? 'Details' : 'Resume';
  return (
    suspension && { ...suspension, action: { label, onPress: () => router.navigate('/basal') } }
  );
}

function useSharingBanner(): ReactElement | null {
  const { account } = useServices();
  const isSignInRequired = useAppState((state) => state.isSignInRequired);
  const isOnline = useAppState((state) => state.isOnline);
  // Null while uploads work, so that Home does not render again for each step of an upload.
  const backlogCount = useStore(useWearer().sync.state, ({ isRetrying, pendingCount }) =>
    isOnline && !isRetrying ? null : pendingCount,
  );

  if (isSignInRequired) {
    return (
      <Banner
        tone="warning"
        icon="pause-circle"
        title="Sharing is paused"
        message="Guardians get no alerts until you sign in again."
        action={{ label: 'Sign in', onPress: () => account.showSignIn() }}
      />
    );
  }
  if (backlogCount === null) return null;
  const backlog = backlogCount > 0 ? ` ${formatCount(backlogCount, 'record')} to upload.` : '';
  return (
    <Banner
      tone="exercise"
      icon="cloud-offline"
      title={isOnline ? 'Can’t reach Kindose' : 'You’re offline'}
      message={`Your patch and meter still work, but guardians get no alerts.${backlog}`}
    />
  );
}
