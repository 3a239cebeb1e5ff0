import { DOSE_STEP_U } from './insulin';
import type { NumberRules } from './numbers';

export const CARB_RULES: NumberRules = { min: 1, max: 300, step: 1, unitLabel: 'g' };
export const EXERCISE_RULES: NumberRules = { min: 1, max: 600, step: 1, unitLabel: 'min' };
export const INJECTION_RULES: NumberRules = {
  min: DOSE_STEP_U,
  max: 100,
  step: DOSE_STEP_U,
  unitLabel: 'U',
};
