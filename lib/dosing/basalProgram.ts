import type { BasalProgram, BasalSegment } from '../api/types';
import { formatHourOfDay } from '../units/dateFormat';
import {
  DOSE_STEP_U,
  formatRate,
  fromMilliunits,
  isValidDoseStep,
  toMilliunits,
} from '../units/insulin';
import { BASAL_HARD_CAP_UH } from './limits';

export const HOURS_PER_DAY = 24;
const MAX_PROGRAM_NAME_LENGTH = 40;

/** Returns the rate of the segment that covers `hour`, 0 to 23. */
export function getSegmentRate(segments: readonly BasalSegment[], hour: number): number {
  return segments.reduce((rateUh, segment) => {
    return segment.startHour <= hour ? segment.rateUh : rateUh;
  }, 0);
}

/** Returns the 24 rates of a day, from midnight. */
function listHourlyRates(segments: readonly BasalSegment[]): number[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => getSegmentRate(segments, hour));
}

export function calculateDailyUnits(segments: readonly BasalSegment[]): number {
  const hourlyMilliunits = listHourlyRates(segments).map(toMilliunits);
  return fromMilliunits(hourlyMilliunits.reduce((total, milliunits) => total + milliunits, 0));
}

/** Whether the first segment starts at hour 0 and the start hours are whole and ascending. */
function hasOrderedSegments(segments: readonly BasalSegment[]): boolean {
  return (
    segments[0]?.startHour === 0 &&
    segments.every(
      ({ startHour }, index) =>
        Number.isInteger(startHour) &&
        startHour < HOURS_PER_DAY &&
        startHour > (segments[index - 1]?.startHour ?? -1),
    )
  );
}

/** Returns the user's text for why a segment cannot have `rateUh`, or null. */
export function checkBasalRate(rateUh: number, maxBasal: number): string | null {
  const limitUh = Math.min(maxBasal, BASAL_HARD_CAP_UH);
  if (rateUh < 0) return 'A rate can’t be negative.';
  if (!isValidDoseStep(rateUh)) return `Use steps of ${formatRate(DOSE_STEP_U)}.`;
  if (rateUh > limitUh) return `This rate is above your maximum of ${formatRate(limitUh)}.`;
  return null;
}

/** Whether a patch can run `segments`, whatever the wearer's maximum. */
export function hasValidSegments(segments: readonly BasalSegment[]): boolean {
  const isValidRate = ({ rateUh }: BasalSegment) => !checkBasalRate(rateUh, BASAL_HARD_CAP_UH);
  return hasOrderedSegments(segments) && segments.every(isValidRate);
}

/** Returns the user's text for why a program cannot have `name`, or null. */
export function checkProgramName(name: string): string | null {
  if (name.trim() === '') return 'Give this program a name.';
  if (name.trim().length > MAX_PROGRAM_NAME_LENGTH) {
    return `Use at most ${MAX_PROGRAM_NAME_LENGTH} characters.`;
  }
  return null;
}

/** Returns the user's text for the first rule that the program breaks, or null. */
export function checkBasalProgram(
  { name, segments }: Pick<BasalProgram, 'name' | 'segments'>,
  maxBasal: number,
): string | null {
  if (!hasOrderedSegments(segments)) {
    return 'Start the first segment at midnight, and each other one at a later hour.';
  }
  for (const { startHour, rateUh } of segments) {
    const message = checkBasalRate(rateUh, maxBasal);
    if (message) return `From ${formatHourOfDay(startHour)}: ${message}`;
  }
  return checkProgramName(name);
}
