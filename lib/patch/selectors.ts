import type { Device } from '../api/types';
import { getBasalStatus, type BasalStatus } from '../dosing/basalTimeline';
import { calculateInsulinOnBoard } from '../dosing/insulinOnBoard';
import { PATCH_LIFETIME_MS } from '../dosing/limits';
import { MINUTE_MS } from '../units/time';
import type { PatchState } from './types';

const MINUTES_PER_DAY = 24 * 60;
const UTC_OFFSET_STEP_MIN = 15;
const MIN_UTC_OFFSET_MIN = -720;
const MAX_UTC_OFFSET_MIN = 840;

type PatchClock = Pick<PatchState, 'phoneClockLeadMs'>;

/** Returns the estimated time on the patch's clock, which times delivery records and countdowns. */
export function selectPatchNowMs(state: PatchClock, nowMs: number): number {
  return nowMs - state.phoneClockLeadMs;
}

/**
 * While a patch can still deliver, only a time that it has reported counts, so no change of the
 * phone's clock lowers insulin on board.
 */
function selectDosingNowMs(state: PatchState, nowMs: number): number {
  const reportedMs = state.patch && !hasPatchStopped(state.patch) ? state.patchTimeMs : null;
  return Math.min(nowMs, reportedMs ?? selectPatchNowMs(state, nowMs));
}

export function selectInsulinOnBoard(state: PatchState, nowMs: number): number {
  const dosingNow = new Date(selectDosingNowMs(state, nowMs));
  return calculateInsulinOnBoard(state.recentBoluses, dosingNow, state.settings.insulinActionHours);
}

/** Returns the paired patch's delivery. Compare its times with `selectPatchNowMs`. */
export function selectBasalStatus(
  state: PatchClock & Pick<PatchState, 'patch' | 'basalEvents'>,
  nowMs: number,
): BasalStatus {
  const patchEvents = state.basalEvents.filter((event) => event.deviceId === state.patch?.id);
  return getBasalStatus(patchEvents, selectPatchNowMs(state, nowMs));
}

/** Whether the patch has ended delivery for good. */
export function hasPatchStopped({ state }: Pick<Device, 'state'>): boolean {
  return state === 'occluded' || state === 'expired' || state === 'empty';
}

export function getActivatedAtMs(patch: Pick<Device, 'activatedAt' | 'pairedAt'>): number {
  return Date.parse(patch.activatedAt ?? patch.pairedAt);
}

export function getExpiresAtMs(patch: Pick<Device, 'activatedAt' | 'pairedAt'>): number {
  return getActivatedAtMs(patch) + PATCH_LIFETIME_MS;
}

/** Returns a valid UTC offset that gives the same time of day as `offsetMin`. */
export function normalizeUtcOffsetMin(offsetMin: number): number {
  const remainderMin = offsetMin % MINUTES_PER_DAY;
  if (remainderMin < MIN_UTC_OFFSET_MIN) return remainderMin + MINUTES_PER_DAY;
  return remainderMin > MAX_UTC_OFFSET_MIN ? remainderMin - MINUTES_PER_DAY : remainderMin;
}

/**
 * Returns the offset at which the patch shows the phone's time of day. It includes a change of the
 * phone's clock, because some travellers move the clock and keep the time zone.
 */
export function selectExpectedUtcOffsetMin(state: PatchClock, phoneUtcOffsetMin: number): number {
  const leadStepCount = Math.round(state.phoneClockLeadMs / (UTC_OFFSET_STEP_MIN * MINUTE_MS));
  return normalizeUtcOffsetMin(phoneUtcOffsetMin + leadStepCount * UTC_OFFSET_STEP_MIN);
}

/** Returns how many minutes the phone's time of day is ahead of the patch's; 0 needs no update. */
export function selectPatchTimeOffsetMin(
  state: PatchState,
  nowMs: number,
  phoneUtcOffsetMin: number,
): number {
  const { program, stop } = selectBasalStatus(state, nowMs);
  if (!program || (stop && stop.reason !== 'user')) return 0;
  const expectedMin = selectExpectedUtcOffsetMin(state, phoneUtcOffsetMin);
  return normalizeUtcOffsetMin(expectedMin - program.utcOffsetMin);
}
