import type { GlucoseUnit } from '../api/types';
import { GLUCOSE_SETTING_RANGES, NUMBER_SETTING_RULES } from '../dosing/settingsRules';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS, parseGlucoseField } from '../units/glucose';
import {
  formatNumber,
  parseDecimalInput,
  parseNumberField,
  type ParseResult,
} from '../units/numbers';

type GlucoseSettingName = keyof typeof GLUCOSE_SETTING_RANGES;
export type SettingName = GlucoseSettingName | keyof typeof NUMBER_SETTING_RULES;

function isGlucoseSetting(name: SettingName): name is GlucoseSettingName {
  return name in GLUCOSE_SETTING_RANGES;
}

export function getSettingUnitLabel(name: SettingName, unit: GlucoseUnit): string {
  if (!isGlucoseSetting(name)) return NUMBER_SETTING_RULES[name].unitLabel;
  return name === 'sensitivity' ? `${GLUCOSE_UNIT_LABELS[unit]} per U` : GLUCOSE_UNIT_LABELS[unit];
}

/** Formats a stored value as it is typed in `unit`, without its unit label. */
export function formatSettingValue(name: SettingName, value: number, unit: GlucoseUnit): string {
  return isGlucoseSetting(name) ? formatGlucoseValue(value, unit) : formatNumber(value);
}

/** "110 mg/dL" */
export function formatSetting(name: SettingName, value: number, unit: GlucoseUnit): string {
  return `${formatSettingValue(name, value, unit)} ${getSettingUnitLabel(name, unit)}`;
}

/**
 * Parses a typed setting. Text that shows as `storedValue` keeps it, because converting mmol/L
 * back would move it: 100 mg/dL shows as 5.6, which is 101.
 */
export function parseSetting(
  name: SettingName,
  text: string,
  unit: GlucoseUnit,
  storedValue: number | null,
): ParseResult<number> {
  if (!isGlucoseSetting(name)) return parseNumberField(text, NUMBER_SETTING_RULES[name]);
  const isUnchanged =
    storedValue !== null &&
    parseDecimalInput(text) === parseDecimalInput(formatGlucoseValue(storedValue, unit));
  if (isUnchanged) return { isValid: true, value: storedValue };
  return parseGlucoseField(text, unit, GLUCOSE_SETTING_RANGES[name]);
}

export function isMaximumRaised(name: SettingName, value: number, storedValue: number | null) {
  return (name === 'maxBolus' || name === 'maxBasal') && value > (storedValue ?? 0);
}
