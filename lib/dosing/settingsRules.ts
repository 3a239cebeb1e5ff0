import { DOSE_STEP_U, formatRate } from '../units/insulin';
import type { NumberRules } from '../units/numbers';
import { applyPercent, getPeakRate } from './basalSchedule';
import type { BasalStatus } from './basalTimeline';
import { BASAL_HARD_CAP_UH, BOLUS_HARD_CAP_U } from './limits';

/** For `parseNumberField`. */
export const NUMBER_SETTING_RULES = {
  carbRatio: { min: 2, max: 150, step: 0.1, unitLabel: 'g/U' },
  insulinActionHours: { min: 2, max: 8, step: 0.25, unitLabel: 'hours' },
  maxBolus: { min: DOSE_STEP_U, max: BOLUS_HARD_CAP_U, step: DOSE_STEP_U, unitLabel: 'U' },
  maxBasal: { min: DOSE_STEP_U, max: BASAL_HARD_CAP_UH, step: DOSE_STEP_U, unitLabel: 'U/h' },
} satisfies Record<string, NumberRules>;

/** For `parseGlucoseField`: these are typed in the wearer's glucose unit. */
export const GLUCOSE_SETTING_RANGES = {
  targetMgdl: { minMgdl: 80, maxMgdl: 180 },
  sensitivity: { minMgdl: 10, maxMgdl: 500 },
  lowAlert: { minMgdl: 54, maxMgdl: 100 },
  highAlert: { minMgdl: 140, maxMgdl: 400 },
};

/** Returns the user's text for why `maxBasal` is below what the patch is set to run, or null. */
export function checkMaxBasal(
  maxBasal: number,
  { program, temp, stop }: BasalStatus,
  nowMs: number,
): string | null {
  const hasPatchEnded = stop !== null && stop.reason !== 'user';
  if (!program || hasPatchEnded) return null;

  const programPeakUh = Math.max(...program.segments.map((segment) => segment.rateUh));
  if (programPeakUh > maxBasal) {
    return `Your active program reaches ${formatRate(programPeakUh)}. Lower it first.`;
  }
  const tempPeakUh = temp ? applyPercent(getPeakRate(program, nowMs, temp.endMs), temp.percent) : 0;
  if (tempPeakUh > maxBasal) {
    return `Your temporary basal reaches ${formatRate(tempPeakUh)}. Stop it first.`;
  }
  return null;
}
