import { joinDetails, type DisplaySettings } from '../../lib/report/recordDescription';
import type { DaySummary, PeriodAnalysis } from '../../lib/stats/analysis';
import { formatFigure, formatSummaryFigures } from '../../lib/stats/figures';
import { formatCalendarDate } from '../../lib/stats/period';
import { formatDate, formatTime } from '../../lib/units/dateFormat';
import { formatReading } from '../../lib/units/glucose';
import { formatDose, formatRate } from '../../lib/units/insulin';
import { MINUTE_MS } from '../../lib/units/time';
import { getDayCenterMs, isDailyChart } from './plotProps';

export interface ChartReadout {
  /** Where the cursor goes. */
  timeMs: number;
  title: string;
  detail: string;
}

/** Records this close to the touched one belong to the same moment, such as a meal and its bolus. */
const SAME_MOMENT_MS = 15 * MINUTE_MS;
/** A touch snaps to a record within this share of the period. */
const SNAP_FRACTION = 0.04;

function describeDay(day: DaySummary, { unit }: DisplaySettings): ChartReadout {
  const { average, glucoseSpan, totals } = formatSummaryFigures(
    { summary: day, dailyAverages: null },
    unit,
  );
  const detail = joinDetails(
    glucoseSpan && `${glucoseSpan} ${average.unit}, average ${average.value}`,
    day.insulinU > 0 && `${formatFigure(totals.basal)} basal, ${formatFigure(totals.bolus)} bolus`,
    day.carbsG > 0 && `${formatFigure(totals.carbs)} carbs`,
    day.exerciseMin > 0 && `${formatFigure(totals.exercise)} exercise`,
  );
  const title = formatCalendarDate(day.date, 'weekdayDate');
  return { timeMs: getDayCenterMs(day), title, detail: detail || 'No records' };
}

function describeMoment(
  { summary: { series } }: PeriodAnalysis,
  touchedMs: number,
  { unit, timeZone }: DisplaySettings,
): ChartReadout {
  const items = [
    ...series.glucose.map((point) => ({ ...point, text: formatReading(point, unit) })),
    ...series.boluses.map((point) => ({
      ...point,
      text: `${formatDose(point.amountU)} ${point.isInjection ? 'injection' : 'bolus'}${point.isUnconfirmed ? ' (unconfirmed)' : ''}`,
    })),
    ...series.carbs.map((point) => ({ ...point, text: `${point.grams} g carbs` })),
    ...series.exercise.map((point) => ({ ...point, text: `${point.minutes} min exercise` })),
  ];
  const snapMs = (series.endMs - series.startMs) * SNAP_FRACTION;
  const getDistanceMs = (item: { timeMs: number }) => Math.abs(item.timeMs - touchedMs);
  const [nearest] = items
    .filter((item) => getDistanceMs(item) <= snapMs)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right));
  const timeMs = nearest?.timeMs ?? touchedMs;
  const step = series.basal.find(({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs);
  const detail = joinDetails(
    ...items
      .filter((item) => Math.abs(item.timeMs - timeMs) <= SAME_MOMENT_MS)
      .map(({ text }) => text),
    step && `basal ${formatRate(step.rateUh)}`,
  );
  const title = `${formatDate(timeMs, 'weekdayDate', timeZone)}, ${formatTime(timeMs, timeZone)}`;
  return { timeMs, title, detail: detail || 'No records' };
}

/** Returns the values at a touched time. */
export function describeChartTime(
  analysis: PeriodAnalysis,
  timeMs: number,
  settings: DisplaySettings,
): ChartReadout {
  const day = analysis.days.find(({ end }) => timeMs <= end.getTime());
  return day && isDailyChart(analysis)
    ? describeDay(day, settings)
    : describeMoment(analysis, timeMs, settings);
}
