import type { Bolus } from '../api/types';
import { fromMilliunits, toMilliunits } from '../units/insulin';
import { HOUR_MS } from '../units/time';

type BolusAmounts = Pick<Bolus, 'state' | 'requestedU' | 'deliveredU' | 'isUnconfirmed'>;

export function isBolusRunning(bolus: Pick<Bolus, 'state'>): boolean {
  return bolus.state === 'pending' || bolus.state === 'delivering';
}

/** Whether the delivered amount is still unknown. */
export function isBolusUnfinished(bolus: Pick<Bolus, 'state' | 'isUnconfirmed'>): boolean {
  return isBolusRunning(bolus) || bolus.isUnconfirmed;
}

/** Returns the most insulin that the bolus can have delivered. */
export function getCountedUnits(bolus: BolusAmounts): number {
  return isBolusUnfinished(bolus) ? bolus.requestedU : bolus.deliveredU;
}

/** Each bolus or injection decays linearly from `startedAt`. One in the future counts in full. */
export function calculateInsulinOnBoard(
  boluses: readonly (BolusAmounts & Pick<Bolus, 'startedAt'>)[],
  now: Date,
  insulinActionHours: number,
): number {
  const actionMs = insulinActionHours * HOUR_MS;
  let totalMilliunits = 0;
  for (const bolus of boluses) {
    const elapsedMs = now.getTime() - Date.parse(bolus.startedAt);
    const remainingMs = Math.min(actionMs, Math.max(0, actionMs - elapsedMs));
    totalMilliunits += (toMilliunits(getCountedUnits(bolus)) * remainingMs) / actionMs;
  }
  return fromMilliunits(totalMilliunits);
}
