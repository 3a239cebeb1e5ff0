import type { TempBasal } from '../api/types';
import { formatDate, formatTime } from '../units/dateFormat';
import { formatRate, formatRateValue } from '../units/insulin';
import { isMultipleOfStep, type NumberRules } from '../units/numbers';
import { MINUTE_MS } from '../units/time';
import { applyPercent, getPeakRate, type BasalSchedule } from './basalSchedule';

export const TEMP_PERCENT_RULES: NumberRules = { min: 0, max: 200, step: 10, unitLabel: '%' };
export const TEMP_DURATION_RULES: NumberRules = { min: 30, max: 1440, step: 30, unitLabel: 'min' };

export type TempBasalRequest = Pick<TempBasal, 'percent' | 'durationMin'>;

function satisfiesRules(value: number, { min, max, step }: NumberRules): boolean {
  return value >= min && value <= max && isMultipleOfStep(value, step);
}

/** Returns the user's text for a percentage or duration that no patch takes, or null. */
export function checkTempBasalRange({ percent, durationMin }: TempBasalRequest): string | null {
  if (!satisfiesRules(percent, TEMP_PERCENT_RULES)) return 'Choose 0 to 200%, in steps of 10.';
  if (satisfiesRules(durationMin, TEMP_DURATION_RULES)) return null;
  return 'Choose 30 minutes to 24 hours, in steps of 30 minutes.';
}

/** Returns the user's text for why the temporary basal cannot start at `startMs`, or null. */
export function checkTempBasalLimits(
  { percent, durationMin }: TempBasalRequest,
  schedule: BasalSchedule,
  startMs: number,
  maxBasal: number,
): string | null {
  const rangeMessage = checkTempBasalRange({ percent, durationMin });
  if (rangeMessage) return rangeMessage;
  // The patch starts it a moment after this check, so it can reach into the next segment.
  const latestEndMs = startMs + (durationMin + 1) * MINUTE_MS;
  const peakUh = applyPercent(getPeakRate(schedule, startMs, latestEndMs), percent);
  if (peakUh <= maxBasal) return null;
  return `This would reach ${formatRate(peakUh)}, above your maximum of ${formatRate(maxBasal)}.`;
}

/** "50% less than usual" */
export function describeTempPercent(percent: number): string {
  if (percent === 0) return 'No basal insulin';
  if (percent === 100) return 'Your usual rate';
  return `${Math.abs(percent - 100)}% ${percent < 100 ? 'less' : 'more'} than usual`;
}

/** "50% less than usual: 0.8 → 0.4 U/h until 2:24 PM" */
export function describeTempBasal(
  { percent, durationMin }: TempBasalRequest,
  scheduledRateUh: number,
  startMs: number,
): string {
  const rates = `${formatRateValue(scheduledRateUh)} → ${formatRate(applyPercent(scheduledRateUh, percent))}`;
  const endMs = startMs + durationMin * MINUTE_MS;
  const isTomorrow = formatDate(endMs, 'date') !== formatDate(startMs, 'date');
  const end = isTomorrow ? `${formatTime(endMs)} tomorrow` : formatTime(endMs);
  return `${describeTempPercent(percent)}: ${rates} until ${end}`;
}
