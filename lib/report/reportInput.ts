import type { RecordSet } from '../api/recordSet';
import type { GlucoseUnit } from '../api/types';
import { getPeriodDates, type Period } from '../stats/period';
import { toSupportedTimeZone } from '../units/dateFormat';
import { DEFAULT_SETTINGS } from '../units/defaultSettings';
import type { DisplaySettings } from './recordDescription';

export const DEFAULT_REPORT_DAYS = 14;

/** What the care report and the CSV are built from. */
export interface ReportInput {
  wearerName: string;
  /** The period's records, the settings, and each overlapping patch's earlier basal events. */
  records: RecordSet;
  period: Period;
  /** The reader's unit. */
  unit: GlucoseUnit;
  nowMs: number;
  /** When the server last heard from the wearer's phone. Null when that phone makes the report. */
  lastSyncAt: string | null;
}

export function getDisplaySettings(
  settings: DisplaySettings | null,
  unit: GlucoseUnit,
): DisplaySettings {
  const { lowAlert, highAlert, timeZone } = settings ?? DEFAULT_SETTINGS;
  return { unit, lowAlert, highAlert, timeZone: toSupportedTimeZone(timeZone) };
}

/** "kindose-2026-12-28-to-2027-01-10.csv" */
export function buildExportFileName(period: Period, timeZone: string, extension: string): string {
  const { firstDate, lastDate } = getPeriodDates(period, timeZone);
  return `kindose-${firstDate}-to-${lastDate}.${extension}`;
}
