import { DOSE_STEP_U } from '../units/insulin';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../units/time';

export const BOLUS_HARD_CAP_U = 25;
export const BASAL_HARD_CAP_UH = 5;
export const LOW_RESERVOIR_U = 10;
export const PATCH_LIFETIME_MS = 72 * HOUR_MS;
export const ACK_TIMEOUT_MS = 10 * SECOND_MS;
export const CONFIRMATION_LIFETIME_MS = 5 * MINUTE_MS;

const BOLUS_STEP_DURATION_MS = 2 * SECOND_MS;

/** Returns how long the patch takes to deliver `units`. */
export function estimateBolusDurationMs(units: number): number {
  return Math.round(units / DOSE_STEP_U) * BOLUS_STEP_DURATION_MS;
}
