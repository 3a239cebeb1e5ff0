import type { SettingName } from '../../lib/account/settingValues';
import { BASAL_HARD_CAP_UH, BOLUS_HARD_CAP_U } from '../../lib/dosing/limits';
import { formatDose, formatRate } from '../../lib/units/insulin';

export const SETTING_TEXTS: Record<SettingName, { label: string; description: string }> = {
  targetMgdl: {
    label: 'Target glucose',
    description: 'The level that a correction aims for.',
  },
  carbRatio: {
    label: 'Carb ratio',
    description: 'How many grams of carbs one unit covers.',
  },
  sensitivity: {
    label: 'Sensitivity',
    description: 'How far one unit lowers your glucose.',
  },
  insulinActionHours: {
    label: 'Insulin action',
    description: 'How long a bolus keeps working. A shorter time shows less insulin on board.',
  },
  maxBolus: {
    label: 'Maximum bolus',
    description: `Up to ${formatDose(BOLUS_HARD_CAP_U)}. Kindose refuses any bolus above your maximum.`,
  },
  maxBasal: {
    label: 'Maximum basal',
    description: `Up to ${formatRate(BASAL_HARD_CAP_UH)}. No program or temporary basal can run above your maximum.`,
  },
  lowAlert: {
    label: 'Low alarm',
    description: 'A reading at or below this sounds an alarm and alerts your guardians.',
  },
  highAlert: {
    label: 'High alarm',
    description: 'A reading at or above this sounds an alarm and alerts your guardians.',
  },
};
