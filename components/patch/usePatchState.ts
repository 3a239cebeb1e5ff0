import { useStore } from 'zustand';

import { createBlock, type Block } from '../../lib/dosing/commandChecks';
import type { PatchState } from '../../lib/patch/types';
import { usePermissions, useWearer } from '../hooks/useServices';

export function usePatchState(): PatchState {
  return useStore(useWearer().patch.state);
}

/** Returns `block`, or the lock that a missing Bluetooth or location permission puts before it. */
export function useBlockOrLock(block: Block | null): Block | null {
  return usePermissions().areDevicesLocked ? createBlock('unauthorized') : block;
}
