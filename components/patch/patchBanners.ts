import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import type { Device } from '../../lib/api/types';
import type { PatchState } from '../../lib/patch/types';
import { formatAge, MINUTE_MS } from '../../lib/units/time';
import type { Banner } from '../ui/Banner';
import { getLastStatusAt } from './patchText';

export type BannerContent = ComponentProps<typeof Banner>;

/** A patch reports every minute, so a shorter gap is a routine reconnection. */
const CONNECTION_GRACE_MS = 2 * MINUTE_MS;

const END_TITLES: Partial<Record<Device['state'], string>> = {
  occluded: 'Your patch is blocked',
  expired: 'Your patch has expired',
  empty: 'Your patch is empty',
};

/** Returns the banner of a patch that has stopped permanently, or null. */
export function describePatchEnd(patch: Device): BannerContent | null {
  const title = END_TITLES[patch.state];
  if (!title) return null;
  return { tone: 'danger', icon: 'alert-circle', title, message: 'It gives no more insulin.' };
}

/** Returns the banner of a lost connection, or null. A missing permission has its own banner. */
export function describeConnectionLoss(
  { patch, connection }: PatchState,
  nowMs: number,
): BannerContent | null {
  if (!patch || connection === 'unauthorized') return null;
  const appearance = { tone: 'warning', icon: 'bluetooth' } as const;
  if (connection === 'replaced') {
    return {
      ...appearance,
      title: 'Another phone controls your patch',
      message: 'You need its code to use it here.',
      action: { label: 'Take it back', onPress: () => router.navigate('/patch/pair') },
    };
  }
  if (connection === 'bluetoothOff') {
    return { ...appearance, title: 'Bluetooth is off', message: 'Turn it on to reach your patch.' };
  }
  const lastStatusAt = getLastStatusAt(patch);
  const isRecent = nowMs - Date.parse(lastStatusAt) < CONNECTION_GRACE_MS;
  if (connection === 'connected' || isRecent) return null;
  return {
    ...appearance,
    title: 'Can’t reach your patch',
    message: `Last heard ${formatAge(lastStatusAt, nowMs)}. Hold your phone next to it.`,
  };
}
