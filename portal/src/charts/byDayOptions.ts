import type { BarSeriesOption } from 'echarts/charts';

import type { DisplaySettings } from '../../../lib/report/recordDescription';
import type { DaySummary, PeriodAnalysis } from '../../../lib/stats/analysis';
import { formatGlucoseSpan, formatInsulinTotal } from '../../../lib/stats/figures';
import { formatCalendarDate } from '../../../lib/stats/period';
import { GLUCOSE_LEVEL_MARKS, type Colors } from '../../../lib/theme/colors';
import { classifyGlucose, formatGlucose } from '../../../lib/units/glucose';
import { formatDose } from '../../../lib/units/insulin';
import { formatCount } from '../../../lib/units/numbers';
import {
  createBaseOption,
  createDayAxis,
  createGlucoseAxis,
  createRangeBand,
  createTooltip,
  createValueAxis,
  type ChartOption,
} from './chartOptions';

const INSULIN_AXIS_STEP_U = 10;
/** Past this many days, marks narrow so that neighbours stay apart. */
const DENSE_DAY_COUNT = 31;

function createDayOption(
  days: DaySummary[],
  colors: Colors,
  listLines: (day: DaySummary) => string[],
): ChartOption {
  const tooltip = createTooltip(days, (day) => [
    formatCalendarDate(day.date, 'weekdayDate') + (day.isComplete ? '' : ', so far'),
    ...listLines(day),
  ]);
  const axisPointer = {
    type: 'shadow',
    shadowStyle: { color: colors.outline, opacity: 0.15 },
  } as const;
  return {
    ...createBaseOption(colors, { ...tooltip, trigger: 'axis', axisPointer }),
    xAxis: createDayAxis(colors, days),
  };
}

function listInsulinLines(day: DaySummary): string[] {
  if (day.insulinU === 0) return ['No insulin recorded'];
  return [
    `${formatInsulinTotal(day.insulinU)} U in all`,
    `${formatInsulinTotal(day.basalU)} basal · ${formatInsulinTotal(day.bolusU)} bolus`,
    ...(day.unconfirmedCount > 0 ? ['Includes an unconfirmed bolus'] : []),
  ];
}

export function buildInsulinByDayOption({ days }: PeriodAnalysis, colors: Colors): ChartOption {
  const highestU = Math.max(...days.map((day) => day.insulinU));
  const max = Math.ceil(highestU / INSULIN_AXIS_STEP_U) * INSULIN_AXIS_STEP_U;
  const createBars = (color: string, borderRadius: number[], data: number[]): BarSeriesOption => ({
    type: 'bar',
    stack: 'insulin',
    data,
    barMaxWidth: 44,
    barCategoryGap: '24%',
    itemStyle: { color, borderRadius },
  });
  return {
    ...createDayOption(days, colors, listInsulinLines),
    yAxis: createValueAxis(colors, { min: 0, max }, [0, max / 2, max], formatDose),
    series: [
      createBars(
        colors.basalMark,
        [0, 0, 4, 4],
        days.map((day) => day.basalU),
      ),
      createBars(
        colors.insulin,
        [4, 4, 0, 0],
        days.map((day) => day.bolusU),
      ),
    ],
  };
}

export function buildGlucoseByDayOption(
  { days, summary }: PeriodAnalysis,
  settings: DisplaySettings,
  colors: Colors,
): ChartOption {
  const { unit } = settings;
  const isDense = days.length > DENSE_DAY_COUNT;
  const listLines = ({ averageMgdl, minMgdl, maxMgdl, readingCount }: DaySummary) =>
    averageMgdl === null || minMgdl === null || maxMgdl === null
      ? ['No readings']
      : [
          `Average ${formatGlucose(averageMgdl, unit)}`,
          `${formatCount(readingCount, 'reading')}, ${formatGlucoseSpan(minMgdl, maxMgdl, unit)}`,
        ];
  const rangeBars = { type: 'bar', stack: 'range', barWidth: '55%', barMaxWidth: 10 } as const;
  const averages = days.map(({ averageMgdl: value }) =>
    value === null
      ? '-'
      : {
          value,
          itemStyle: { color: colors[GLUCOSE_LEVEL_MARKS[classifyGlucose(value, settings)]] },
        },
  );
  return {
    ...createDayOption(days, colors, listLines),
    yAxis: createGlucoseAxis(colors, summary, unit),
    series: [
      // An invisible bar lifts the visible one to the day's lowest reading.
      { ...rangeBars, data: days.map((day) => day.minMgdl ?? '-'), itemStyle: { opacity: 0 } },
      {
        ...rangeBars,
        data: days.map((day) => (day.maxMgdl ?? 0) - (day.minMgdl ?? 0)),
        itemStyle: { color: colors.outline, opacity: 0.45, borderRadius: 5 },
      },
      { type: 'scatter', data: averages, symbolSize: isDense ? 5 : 10, itemStyle: { opacity: 1 } },
      createRangeBand(colors),
    ],
  };
}
