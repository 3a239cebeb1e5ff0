import type { Device } from '../../lib/api/types';
import type { PatchState } from '../../lib/patch/types';
import type { Tone } from '../../lib/theme/colors';
import { isStale } from '../../lib/units/time';
import type { IconName } from '../ui/Icon';

export interface PatchStatusText {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATE_TEXTS: Record<Device['state'], PatchStatusText> = {
  pairing: { label: 'Not started', tone: 'warning', icon: 'hourglass' },
  active: { label: 'Active', tone: 'inRange', icon: 'bluetooth' },
  suspended: { label: 'Suspended', tone: 'danger', icon: 'pause' },
  occluded: { label: 'Blocked', tone: 'danger', icon: 'alert-circle' },
  expired: { label: 'Expired', tone: 'danger', icon: 'alert-circle' },
  empty: { label: 'Empty', tone: 'danger', icon: 'alert-circle' },
  removed: { label: 'Removed', tone: 'exercise', icon: 'close-circle' },
};

export function getLastStatusAt(patch: Device): string {
  return patch.lastSeenAt ?? patch.pairedAt;
}

/** "Active" needs a connection and a recent status; every other state holds without them. */
export function describePatchStatus(
  patch: Device,
  { connection }: PatchState,
  nowMs: number,
): PatchStatusText {
  if (patch.state !== 'active') return STATE_TEXTS[patch.state];
  if (isStale(getLastStatusAt(patch), nowMs)) {
    return { label: 'Old status', tone: 'exercise', icon: 'time' };
  }
  if (connection === 'connected') return STATE_TEXTS.active;
  return { label: 'Not connected', tone: 'exercise', icon: 'bluetooth' };
}
