import { isBolusUnfinished } from '../dosing/insulinOnBoard';
import { BOLUS_HARD_CAP_U } from '../dosing/limits';
import type { RecordDraft } from '../records/types';
import { DOSE_STEP_U, toMilliunits } from '../units/insulin';
import { toIsoTime } from '../units/time';
import type { FrameOf } from './codec';

export type BolusDraft = RecordDraft<'boluses'>;

/** Any other early end is a failure. */
const WEARER_STOP_REASONS = ['cancelled', 'suspended', 'deactivated'];

export function createPendingBolus(
  fields: Pick<BolusDraft, 'id' | 'deviceId' | 'requestedU'>,
  startedAtMs: number,
): BolusDraft {
  return {
    ...fields,
    deliveredU: 0,
    state: 'pending',
    carbsG: null,
    glucoseMgdl: null,
    startedAt: toIsoTime(startedAtMs),
    endedAt: null,
    source: 'patch',
    isUnconfirmed: false,
    hasInvalidReport: false,
    stopReason: null,
  };
}

export function markDelivering(bolus: BolusDraft): BolusDraft {
  return { ...bolus, state: 'delivering', isUnconfirmed: false, endedAt: null, stopReason: null };
}

export function markUnconfirmed(bolus: BolusDraft): BolusDraft {
  return { ...bolus, state: 'failed', isUnconfirmed: true };
}

export function markNeverRun(
  bolus: BolusDraft,
  stopReason: 'rejected' | 'not_received',
  isCancelRequested: boolean,
): BolusDraft {
  const state = isCancelRequested ? 'cancelled' : 'failed';
  return { ...bolus, state, stopReason, isUnconfirmed: false, endedAt: bolus.startedAt };
}

function hasLoggedOutcome(bolus: BolusDraft): boolean {
  const isNeverRun = bolus.stopReason === 'rejected' || bolus.stopReason === 'not_received';
  return !isBolusUnfinished(bolus) && !isNeverRun;
}

function isPossibleRequest(units: number): boolean {
  return units >= DOSE_STEP_U && units <= BOLUS_HARD_CAP_U;
}

function applyDelivered(bolus: BolusDraft, event: FrameOf<'delivered'>, atMs: number): BolusDraft {
  const endedAt = toIsoTime(Math.max(atMs, Date.parse(bolus.startedAt)));
  const ended = { ...bolus, endedAt, isUnconfirmed: false, stopReason: null };
  const shortfall = toMilliunits(bolus.requestedU) - toMilliunits(event.units);
  const hasInvalidReport = event.units < 0 || shortfall < 0;
  if (hasInvalidReport || shortfall === 0) {
    return { ...ended, state: 'completed', deliveredU: bolus.requestedU, hasInvalidReport };
  }
  const stopReason = event.reason ?? null;
  const state = stopReason && WEARER_STOP_REASONS.includes(stopReason) ? 'cancelled' : 'failed';
  return { ...ended, state, deliveredU: event.units, stopReason };
}

/** Returns the bolus after `event`, or null when there is no record and no possible amount. */
export function applyBolusEvent(
  stored: BolusDraft | null,
  event: FrameOf<'bolus_started' | 'delivered'>,
  deviceId: string,
  atMs: number,
): BolusDraft | null {
  if (stored && hasLoggedOutcome(stored)) return stored;
  if (!stored && !isPossibleRequest(event.units)) return null;
  const bolus =
    stored ?? createPendingBolus({ id: event.id, deviceId, requestedU: event.units }, atMs);
  if (event.evt === 'delivered') return applyDelivered(bolus, event, atMs);

  // If the patch started more than was asked, the larger amount is the one to count.
  const loggedU = isPossibleRequest(event.units) ? event.units : 0;
  const requestedU = Math.max(bolus.requestedU, loggedU);
  return { ...markDelivering(bolus), requestedU, startedAt: toIsoTime(atMs) };
}
