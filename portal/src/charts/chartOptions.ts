import type {
  BarSeriesOption,
  CustomSeriesOption,
  LineSeriesOption,
  ScatterSeriesOption,
} from 'echarts/charts';
import type {
  GridComponentOption,
  MarkAreaComponentOption,
  TooltipComponentOption,
} from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

import type { GlucoseUnit } from '../../../lib/api/types';
import type { PeriodAnalysis } from '../../../lib/stats/analysis';
import { getGlucoseAxisBounds } from '../../../lib/stats/glucoseLine';
import { formatCalendarDate } from '../../../lib/stats/period';
import { VERY_HIGH_MGDL, type PeriodSummary } from '../../../lib/stats/summary';
import type { Colors } from '../../../lib/theme/colors';
import { typeScale } from '../../../lib/theme/metrics';
import { formatGlucoseValue, RANGE_HIGH_MGDL, RANGE_LOW_MGDL } from '../../../lib/units/glucose';

export type ChartOption = ComposeOption<
  | BarSeriesOption
  | CustomSeriesOption
  | LineSeriesOption
  | ScatterSeriesOption
  | GridComponentOption
  | MarkAreaComponentOption
  | TooltipComponentOption
>;

export const GRID = { left: 44, right: 24, top: 12, bottom: 30, outerBoundsMode: 'none' } as const;

export function createTextStyle(color: string) {
  return { color, fontSize: typeScale.caption.fontSize, fontFamily: 'Inter Variable, sans-serif' };
}

export function createBaseOption(colors: Colors, tooltip?: TooltipComponentOption): ChartOption {
  return {
    animation: false,
    grid: GRID,
    tooltip: {
      // Every series formats its own text: the default markup's inline styles are blocked.
      extraCssText: 'white-space: pre;',
      transitionDuration: 0,
      confine: true,
      backgroundColor: colors.text,
      borderWidth: 0,
      borderRadius: 12,
      shadowBlur: 0,
      padding: [8, 12],
      textStyle: { ...createTextStyle(colors.card), lineHeight: typeScale.caption.lineHeight },
      ...tooltip,
    },
  };
}

/** Builds a tooltip from the list behind a series. Its lines become HTML, so pass no user's text. */
export function createTooltip<Item>(items: readonly Item[], listLines: (item: Item) => string[]) {
  return {
    formatter(parameters: unknown): string {
      // An axis tooltip passes one entry per series, and an item tooltip the entry alone.
      const [{ dataIndex }] = [parameters].flat() as [{ dataIndex: number }];
      const item = items[dataIndex];
      return item === undefined ? '' : listLines(item).join('\n');
    },
  };
}

/** An axis labelled only at `ticks`. */
export function createValueAxis(
  colors: Colors,
  bounds: { min: number; max: number },
  ticks: number[],
  formatTick: (value: number) => string,
) {
  return {
    type: 'value' as const,
    ...bounds,
    axisLine: { show: false },
    axisTick: { show: false, customValues: ticks },
    splitLine: { lineStyle: { color: colors.divider } },
    axisLabel: {
      ...createTextStyle(colors.secondary),
      customValues: ticks,
      hideOverlap: true,
      formatter: formatTick,
    },
  };
}

/** Values stay in mg/dL; only the labels are converted. */
export function createGlucoseAxis(colors: Colors, summary: PeriodSummary, unit: GlucoseUnit) {
  const { minMgdl, maxMgdl } = getGlucoseAxisBounds(summary);
  const ticks = [...new Set([RANGE_LOW_MGDL, RANGE_HIGH_MGDL, VERY_HIGH_MGDL, maxMgdl])];
  const formatTick = (valueMgdl: number) => formatGlucoseValue(valueMgdl, unit);
  return createValueAxis(colors, { min: minMgdl, max: maxMgdl }, ticks, formatTick);
}

/** An empty series that shades the target range. */
export function createRangeBand(colors: Colors): LineSeriesOption {
  return {
    type: 'line',
    data: [],
    markArea: {
      silent: true,
      z: -1,
      itemStyle: { color: colors.inRangeTint, opacity: 0.75 },
      data: [[{ yAxis: RANGE_LOW_MGDL }, { yAxis: RANGE_HIGH_MGDL }]],
    },
  };
}

export function createDayAxis(colors: Colors, days: PeriodAnalysis['days']) {
  return {
    type: 'category' as const,
    data: days.map((day) => formatCalendarDate(day.date)),
    axisLine: { show: false },
    axisTick: { show: false },
    axisLabel: { ...createTextStyle(colors.secondary), hideOverlap: true, padding: [0, 12] },
  };
}
