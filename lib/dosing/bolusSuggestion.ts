import type { GlucoseReading, Settings } from '../api/types';
import { MAX_GLUCOSE_MGDL, type GlucoseValue } from '../units/glucose';
import { DOSE_STEP_U, fromMilliunits, toMilliunits } from '../units/insulin';
import { HOUR_MS, MINUTE_MS } from '../units/time';

const RECENT_READING_AGE_MS = HOUR_MS;
/** An older value, typed or measured, gives no correction. */
export const MAX_GLUCOSE_AGE_MS = 10 * MINUTE_MS;
/** Keeps a sum such as 4.299999999999999 from losing a whole step. */
const STEP_TOLERANCE = 1e-9;

const NO_SUGGESTION_MESSAGES = {
  lowGlucose: 'Your glucose is low. Treat the low first, as your care plan says, then test again.',
  meterHigh: 'Your glucose is too high to measure. Test again and follow your care plan.',
  notSetUp: 'Add your target, carb ratio and sensitivity in Settings to get a suggestion.',
  noInput: 'Enter carbs or glucose to get a suggestion.',
};

export type NoSuggestionReason = keyof typeof NO_SUGGESTION_MESSAGES;

export interface SuggestionInput {
  carbsG: number | null;
  glucoseMgdl: number | null;
  insulinOnBoardU: number;
  settings: Pick<Settings, 'targetMgdl' | 'carbRatio' | 'sensitivity' | 'lowAlert'>;
  /** The latest reading of the last hour; see `getRecentReading`. */
  recentReading: GlucoseValue | null;
}

/** The terms are unrounded. One is null when its input is empty. */
export type BolusSuggestion =
  | {
      suggestedU: number;
      carbsU: number | null;
      correctionU: number | null;
      insulinOnBoardU: number;
    }
  | { suggestedU: null; reason: NoSuggestionReason; message: string };

type TimedReading = Pick<GlucoseReading, 'takenAt' | 'meterLimit' | 'isTimeEstimated'>;

/** Returns `latestReading` if the calculator's guards must consider it. */
export function getRecentReading<Reading extends TimedReading>(
  latestReading: Reading | null,
  nowMs: number,
): Reading | null {
  if (!latestReading) return null;
  return nowMs - Date.parse(latestReading.takenAt) <= RECENT_READING_AGE_MS ? latestReading : null;
}

/** Whether the bolus form may prefill its glucose field from `reading`. */
export function canPrefillGlucose(reading: TimedReading, nowMs: number): boolean {
  const ageMs = Math.abs(nowMs - Date.parse(reading.takenAt));
  return !reading.meterLimit && !reading.isTimeEstimated && ageMs <= MAX_GLUCOSE_AGE_MS;
}

function refuseSuggestion(reason: NoSuggestionReason): BolusSuggestion {
  return { suggestedU: null, reason, message: NO_SUGGESTION_MESSAGES[reason] };
}

function roundDownToStep(units: number): number {
  const stepCount = Math.floor(units / DOSE_STEP_U + STEP_TOLERANCE);
  return fromMilliunits(Math.max(0, stepCount) * toMilliunits(DOSE_STEP_U));
}

/** The suggestion is not capped: `checkBolus` refuses an amount above `maxBolus`. */
export function calculateBolusSuggestion(input: SuggestionInput): BolusSuggestion {
  const { carbsG, glucoseMgdl, insulinOnBoardU, recentReading } = input;
  const { targetMgdl, carbRatio, sensitivity, lowAlert } = input.settings;

  // LO and HI are stored as the lowest and highest values, so these two guards cover them.
  const guardMgdl = glucoseMgdl ?? recentReading?.valueMgdl ?? null;
  if (guardMgdl !== null && guardMgdl <= lowAlert) return refuseSuggestion('lowGlucose');
  if (guardMgdl !== null && guardMgdl >= MAX_GLUCOSE_MGDL) return refuseSuggestion('meterHigh');
  if (targetMgdl === null || carbRatio === null || sensitivity === null) {
    return refuseSuggestion('notSetUp');
  }
  if (carbsG === null && glucoseMgdl === null) return refuseSuggestion('noInput');

  const carbsU = carbsG === null ? null : carbsG / carbRatio;
  const correctionU = glucoseMgdl === null ? null : (glucoseMgdl - targetMgdl) / sensitivity;
  const suggestedU = roundDownToStep((carbsU ?? 0) + (correctionU ?? 0) - insulinOnBoardU);
  return { suggestedU, carbsU, correctionU, insulinOnBoardU };
}
