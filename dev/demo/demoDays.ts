import type { ExerciseEntry } from '../../lib/api/types';
import { DOSE_STEP_U, fromMilliunits, toMilliunits } from '../../lib/units/insulin';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import type { DemoProfile } from './demoAccounts';
import type { SeededRandom } from './seededRandom';

/** Something that the wearer does, before it becomes records. */
export type DemoActivity = { timeMs: number } & (
  | { type: 'reading'; valueMgdl: number }
  | { type: 'carbs'; grams: number }
  | { type: 'bolus'; units: number; carbsG: number | null; glucoseMgdl: number | null }
  | { type: 'exercise'; minutes: number; intensity: ExerciseEntry['intensity'] }
  | { type: 'temp_basal'; percent: number; durationMin: number }
);

const MEALS = [
  { hour: 7.3, minimumG: 30, maximumG: 55, riseFactor: 1.4 },
  { hour: 12.4, minimumG: 40, maximumG: 75, riseFactor: 1.2 },
  { hour: 18.8, minimumG: 45, maximumG: 80, riseFactor: 1.3 },
];
const EXERCISE_HOUR = 16;
const BEDTIME_HOUR = 22.5;
const LOWEST_ROUTINE_MGDL = 74;
const CORRECTION_THRESHOLD_MGDL = 220;
const MAX_DOSE_U = 9;

/** Plans one day of three meals, about six fingersticks, and now and then exercise or a low. */
export function planDay(
  midnightMs: number,
  profile: DemoProfile,
  random: SeededRandom,
): DemoActivity[] {
  const activities: DemoActivity[] = [];
  const dayMedianMgdl = random.drawLogNormal(profile.meanMgdl, 0.08);

  const drawTimeMs = (hour: number) =>
    midnightMs + Math.round(hour * HOUR_MS) + random.drawInteger(-2100, 2100) * SECOND_MS;

  const planReading = (timeMs: number, riseFactor = 1) => {
    const drawnMgdl = Math.round(random.drawLogNormal(dayMedianMgdl * riseFactor, 0.2));
    const valueMgdl = Math.max(drawnMgdl, LOWEST_ROUTINE_MGDL + random.drawInteger(0, 9));
    activities.push({ type: 'reading', timeMs, valueMgdl });
    return valueMgdl;
  };

  const addBolus = (timeMs: number, carbsG: number | null, glucoseMgdl: number | null) => {
    const units = calculateDose(profile, carbsG, glucoseMgdl);
    if (carbsG) activities.push({ type: 'carbs', timeMs, grams: carbsG });
    if (units > 0) activities.push({ type: 'bolus', timeMs, units, carbsG, glucoseMgdl });
  };

  const addTreatedLow = (timeMs: number) => {
    activities.push(
      { type: 'reading', timeMs, valueMgdl: random.drawInteger(52, 68) },
      { type: 'carbs', timeMs: timeMs + 2 * MINUTE_MS, grams: 15 },
      { type: 'reading', timeMs: timeMs + 17 * MINUTE_MS, valueMgdl: random.drawInteger(82, 108) },
    );
  };

  for (const meal of MEALS) {
    const timeMs = drawTimeMs(meal.hour);
    const carbsG = random.drawInteger(meal.minimumG, meal.maximumG);
    addBolus(timeMs + 3 * MINUTE_MS, carbsG, planReading(timeMs));
    if (random.drawBoolean(0.6)) {
      const checkTimeMs = timeMs + random.drawInteger(100, 135) * MINUTE_MS;
      const valueMgdl = planReading(checkTimeMs, meal.riseFactor);
      if (valueMgdl > CORRECTION_THRESHOLD_MGDL) addBolus(checkTimeMs + MINUTE_MS, null, valueMgdl);
    }
  }

  const afternoonMs = drawTimeMs(EXERCISE_HOUR);
  if (random.drawBoolean(0.45)) {
    const minutes = random.drawInteger(4, 12) * 5;
    const intensity = minutes < 30 ? 'hard' : minutes < 50 ? 'moderate' : 'light';
    activities.push({ type: 'exercise', timeMs: afternoonMs, minutes, intensity });
    if (random.drawBoolean(0.6)) {
      const timeMs = afternoonMs - 30 * MINUTE_MS;
      activities.push({ type: 'temp_basal', timeMs, percent: 50, durationMin: 120 });
    } else if (random.drawBoolean(0.6)) {
      addTreatedLow(afternoonMs + (minutes + 10) * MINUTE_MS);
    }
  } else if (random.drawBoolean(0.5)) {
    addBolus(afternoonMs, random.drawInteger(12, 25), null);
  }

  planReading(drawTimeMs(BEDTIME_HOUR), 1.1);
  if (random.drawBoolean(0.04)) addTreatedLow(drawTimeMs(3));
  else if (random.drawBoolean(0.15)) planReading(drawTimeMs(3), 0.9);

  return activities.sort((left, right) => left.timeMs - right.timeMs);
}

function calculateDose({ therapy }: DemoProfile, carbsG: number | null, valueMgdl: number | null) {
  const correctionU = valueMgdl ? (valueMgdl - therapy.targetMgdl) / therapy.sensitivity : 0;
  const units = Math.min(MAX_DOSE_U, (carbsG ?? 0) / therapy.carbRatio + correctionU);
  return fromMilliunits(Math.floor(units / DOSE_STEP_U) * toMilliunits(DOSE_STEP_U));
}
