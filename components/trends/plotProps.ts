import type { DisplaySettings } from '../../lib/report/recordDescription';
import type { DaySummary, PeriodAnalysis } from '../../lib/stats/analysis';
import type { Scale } from '../../lib/stats/scale';

const MAX_DETAILED_DAY_COUNT = 7;

export interface PlotProps {
  analysis: PeriodAnalysis;
  settings: DisplaySettings;
  width: number;
  /** Maps a time to its position; every plot gets the same one. */
  getX: Scale;
}

/** Past a week single records are too dense, so the plots show daily ranges and totals. */
export function isDailyChart({ days }: PeriodAnalysis): boolean {
  return days.length > MAX_DETAILED_DAY_COUNT;
}

export function getDayCenterMs({ start, end }: DaySummary): number {
  return (start.getTime() + end.getTime()) / 2;
}

export function getDayBarWidth({ analysis, width }: PlotProps): number {
  return Math.max(1.5, Math.min(12, (width / analysis.days.length) * 0.65));
}
