import { isLongerThanOneDay, listPeriodDays, type Period, type PeriodDay } from './period';
import { sliceSeries, type PeriodRecords } from './series';
import { sumBy, summarizePeriod, summarizeSeries, type PeriodSummary } from './summary';

export type DaySummary = PeriodDay & PeriodSummary;

export interface DailyAverages {
  /** Complete days with any data, which divide carbs and exercise. */
  dayCount: number;
  carbsG: number;
  exerciseMin: number;
  /** Averages the complete days with insulin, so that days before the first patch do not dilute it. */
  insulin: { dayCount: number; basalU: number; bolusU: number; insulinU: number } | null;
}

/** Everything that the phone, the portal and the report show for one period. */
export interface PeriodAnalysis {
  period: Period;
  timeZone: string;
  summary: PeriodSummary;
  /** Every calendar day that the period touches, oldest first. */
  days: DaySummary[];
  /** Null for a period of one day or less, and with no complete day that has data. */
  dailyAverages: DailyAverages | null;
}

function calculateAverage(days: DaySummary[], getValue: (day: DaySummary) => number): number {
  return sumBy(days, getValue) / days.length;
}

/** The basal timeline starts with the first patch, so that day's insulin is only partly recorded. */
function isFirstPatchDay({ series }: DaySummary): boolean {
  const [firstStep] = series.basal;
  return firstStep !== undefined && firstStep.startMs > series.startMs;
}

function calculateDailyAverages(allDays: DaySummary[]): DailyAverages | null {
  const days = allDays.filter((day) => day.isComplete && day.hasData);
  if (days.length === 0) return null;
  const insulinDays = days.filter((day) => day.insulinU > 0 && !isFirstPatchDay(day));
  return {
    dayCount: days.length,
    carbsG: calculateAverage(days, (day) => day.carbsG),
    exerciseMin: calculateAverage(days, (day) => day.exerciseMin),
    insulin:
      insulinDays.length === 0
        ? null
        : {
            dayCount: insulinDays.length,
            basalU: calculateAverage(insulinDays, (day) => day.basalU),
            bolusU: calculateAverage(insulinDays, (day) => day.bolusU),
            insulinU: calculateAverage(insulinDays, (day) => day.insulinU),
          },
  };
}

/** `timeZone` is the wearer's, from their settings. */
export function analyzePeriod(
  records: PeriodRecords,
  period: Period,
  timeZone: string,
): PeriodAnalysis {
  const summary = summarizePeriod(records, period);
  const days = listPeriodDays(period, timeZone).map((day) => ({
    ...day,
    ...summarizeSeries(sliceSeries(summary.series, day)),
  }));
  const dailyAverages = isLongerThanOneDay(period) ? calculateDailyAverages(days) : null;
  return { period, timeZone, summary, days, dailyAverages };
}
