import type { GlucoseUnit } from '../api/types';
import type { Tone } from '../theme/colors';
import { formatDate, formatTime } from '../units/dateFormat';
import type { AlertThresholds } from '../units/glucose';

/** The reader's unit, with the wearer's thresholds and time zone. `Settings` has this shape. */
export interface DisplaySettings extends AlertThresholds {
  unit: GlucoseUnit;
  timeZone: string;
}

/** Ionicons names. */
export type RecordIcon =
  'water' | 'eyedrop' | 'timer' | 'repeat' | 'pause' | 'play' | 'restaurant' | 'walk' | 'warning';

export interface RecordField {
  label: string;
  value: string;
}

export interface RecordDescription {
  /** "3 U bolus" */
  title: string;
  /** "Cancelled at 3 of 5 U". It can be empty. */
  detail: string;
  icon: RecordIcon;
  tone: Tone;
  /** Built on demand, since a long list needs only titles. */
  listFields(): RecordField[];
}

export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Leaves out the fields that have no value. */
export function buildFields(
  valuesByLabel: Record<string, string | false | null | undefined>,
): RecordField[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}

/** "Jan 10, 2027, 1:38 PM" */
export function formatDateAndTime(time: string | number, timeZone: string): string {
  return `${formatDate(time, 'fullDate', timeZone)}, ${formatTime(time, timeZone)}`;
}
