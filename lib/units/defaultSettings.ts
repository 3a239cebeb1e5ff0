import type { Settings } from '../api/types';

/** Target, carb ratio and sensitivity have no safe default, so the wearer must enter them. */
export const DEFAULT_SETTINGS: Omit<Settings, 'id' | 'version'> = {
  unit: 'mgdl',
  targetMgdl: null,
  carbRatio: null,
  sensitivity: null,
  maxBolus: 10,
  maxBasal: 2,
  lowAlert: 70,
  highAlert: 250,
  insulinActionHours: 4,
  timeZone: 'UTC',
  changedAt: null,
};
