import type { BarSeriesOption, LineSeriesOption, ScatterSeriesOption } from 'echarts/charts';

import { joinDetails, type DisplaySettings } from '../../../lib/report/recordDescription';
import { INTENSITY_LABELS } from '../../../lib/report/recordText';
import { getHourOfDay } from '../../../lib/stats/calendar';
import { buildGlucoseLine } from '../../../lib/stats/glucoseLine';
import type { Period } from '../../../lib/stats/period';
import type { PeriodSeries } from '../../../lib/stats/series';
import type { PeriodSummary } from '../../../lib/stats/summary';
import { GLUCOSE_LEVEL_MARKS, type Colors } from '../../../lib/theme/colors';
import { formatDate, formatTime } from '../../../lib/units/dateFormat';
import { classifyGlucose, formatReading, GLUCOSE_UNIT_LABELS } from '../../../lib/units/glucose';
import { formatDose, formatRate, formatRateValue } from '../../../lib/units/insulin';
import { formatNumber } from '../../../lib/units/numbers';
import { HOUR_MS } from '../../../lib/units/time';
import {
  createBaseOption,
  createGlucoseAxis,
  createRangeBand,
  createTextStyle,
  createTooltip,
  createValueAxis,
  GRID,
  type ChartOption,
} from './chartOptions';

/** The panels share one time axis. Each is an index into the option's grids and axes. */
const PANELS = { glucose: 0, entries: 1, bolus: 2, basal: 3 };
const PANEL_BOUNDS = [
  { top: 34, height: 210 },
  { top: 250, height: 60 },
  { top: 340, height: 74 },
  { top: 456, height: 64 },
];
const TICK_HOURS = 3;
const BASAL_AXIS_STEP_UH = 0.5;
const BASAL_MODE_LABELS = { program: 'Basal', temp: 'Temporary basal', stopped: 'No delivery' };

function selectPanel(name: keyof typeof PANELS) {
  return { xAxisIndex: PANELS[name], yAxisIndex: PANELS[name], cursor: 'default' };
}

function createGlucoseSeries({ glucose }: PeriodSeries, settings: DisplaySettings, colors: Colors) {
  const lines = buildGlucoseLine(glucose).map((segment): LineSeriesOption => ({
    type: 'line',
    silent: true,
    showSymbol: false,
    lineStyle: { color: colors.outline, width: 2 },
    data: segment.map((point) => [point.timeMs, point.valueMgdl]),
  }));
  const dots: ScatterSeriesOption = {
    type: 'scatter',
    ...selectPanel('glucose'),
    z: 4,
    symbolSize: glucose.length > 48 ? 6 : 13,
    itemStyle: { opacity: 1, borderColor: colors.card, borderWidth: glucose.length > 48 ? 0 : 2 },
    data: glucose.map(({ timeMs, valueMgdl }) => ({
      value: [timeMs, valueMgdl],
      itemStyle: { color: colors[GLUCOSE_LEVEL_MARKS[classifyGlucose(valueMgdl, settings)]] },
    })),
    tooltip: createTooltip(glucose, (point) => [
      formatReading(point, settings.unit),
      formatTime(point.timeMs, settings.timeZone),
    ]),
  };
  return [createRangeBand(colors), ...lines, dots];
}

function createEntrySeries(series: PeriodSeries, timeZone: string, colors: Colors) {
  const createMarkers = (
    tone: 'carbs' | 'exercise',
    markers: { timeMs: number; label: string; description: string }[],
  ): ScatterSeriesOption => ({
    type: 'scatter',
    ...selectPanel('entries'),
    symbol: tone === 'carbs' ? 'circle' : 'diamond',
    symbolSize: 12,
    itemStyle: { color: colors[tone], opacity: 1 },
    label: {
      ...createTextStyle(colors[tone]),
      show: true,
      position: 'right',
      fontWeight: 600,
      formatter: '{b}',
    },
    labelLayout: { hideOverlap: true },
    data: markers.map(({ timeMs, label }) => ({
      name: label,
      value: [timeMs, tone === 'carbs' ? 0.72 : 0.28],
    })),
    tooltip: createTooltip(markers, (marker) => [
      marker.description,
      formatTime(marker.timeMs, timeZone),
    ]),
  });
  const carbMarkers = series.carbs.map(({ timeMs, grams }) => ({
    timeMs,
    label: `${grams} g`,
    description: `${grams} g carbs`,
  }));
  const exerciseMarkers = series.exercise.map(({ timeMs, minutes, intensity }) => ({
    timeMs,
    label: `${minutes} min`,
    description: joinDetails(`${minutes} min exercise`, INTENSITY_LABELS[intensity]),
  }));
  return [createMarkers('carbs', carbMarkers), createMarkers('exercise', exerciseMarkers)];
}

function createBolusSeries(
  series: PeriodSeries,
  timeZone: string,
  colors: Colors,
): BarSeriesOption {
  return {
    type: 'bar',
    ...selectPanel('bolus'),
    barWidth: 8,
    barMinHeight: 4,
    label: { ...createTextStyle(colors.secondary), show: true, position: 'top', formatter: '{b}' },
    labelLayout: { hideOverlap: true },
    data: series.boluses.map(({ timeMs, amountU, isUnconfirmed }) => ({
      name: formatNumber(amountU) + (isUnconfirmed ? '?' : ''),
      value: [timeMs, amountU],
      itemStyle: { color: isUnconfirmed ? colors.warningMark : colors.insulin, borderRadius: 3 },
    })),
    tooltip: createTooltip(series.boluses, (bolus) => [
      joinDetails(
        `${formatDose(bolus.amountU)} ${bolus.isInjection ? 'injection' : 'bolus'}`,
        bolus.isUnconfirmed && 'not confirmed',
      ),
      formatTime(bolus.timeMs, timeZone),
    ]),
  };
}

function createBasalSeries({ basal }: PeriodSeries, timeZone: string, colors: Colors) {
  const areaColors = { program: 'transparent', temp: colors.basalMark, stopped: colors.danger };
  return {
    type: 'line',
    ...selectPanel('basal'),
    showSymbol: false,
    lineStyle: { color: colors.insulin, width: 2.5 },
    areaStyle: { color: colors.insulinTint, opacity: 1 },
    data: basal.flatMap(({ startMs, endMs, rateUh }) => [
      [startMs, rateUh],
      [endMs, rateUh],
    ]),
    // One area per step shades temporary and stopped time, and gives each step a tooltip.
    markArea: {
      z: 4,
      data: basal.map(({ startMs, endMs, mode }) => [
        { xAxis: startMs, itemStyle: { color: areaColors[mode], opacity: 0.3 } },
        { xAxis: endMs },
      ]),
      tooltip: createTooltip(basal, ({ startMs, endMs, mode, rateUh }) => [
        joinDetails(BASAL_MODE_LABELS[mode], mode !== 'stopped' && formatRate(rateUh)),
        `${formatTime(startMs, timeZone)} – ${formatTime(endMs, timeZone)}`,
      ]),
    },
  } satisfies LineSeriesOption;
}

function createTimeAxes({ start, end }: Period, timeZone: string, colors: Colors) {
  const bounds = { min: start.getTime(), max: end.getTime() };
  const hourCount = (bounds.max - bounds.min) / HOUR_MS;
  const ticks = Array.from(
    { length: hourCount + 1 },
    (_, hour) => bounds.min + hour * HOUR_MS,
  ).filter((timeMs) => getHourOfDay(timeMs, timeZone) % TICK_HOURS === 0);
  const axis = createValueAxis(colors, bounds, ticks, (timeMs) =>
    formatDate(timeMs, 'hour', timeZone),
  );
  return Object.values(PANELS).map((gridIndex) => ({
    ...axis,
    gridIndex,
    // Bars would otherwise widen their own axis and drift from the other panels.
    containShape: false,
    splitLine: { ...axis.splitLine, show: gridIndex !== PANELS.entries },
    axisLabel: { ...axis.axisLabel, show: gridIndex === PANELS.basal, padding: [0, 6] },
  }));
}

function createPanelAxes(summary: PeriodSummary, { unit }: DisplaySettings, colors: Colors) {
  const { boluses, basal } = summary.series;
  const maxBolusU = Math.ceil(Math.max(1, ...boluses.map((bolus) => bolus.amountU)));
  const highestUh = Math.max(0, ...basal.map((step) => step.rateUh));
  const maxRateUh = (Math.floor(highestUh / BASAL_AXIS_STEP_UH) + 1) * BASAL_AXIS_STEP_UH;
  const createAmountAxis = (max: number, ticks: number[]) =>
    createValueAxis(colors, { min: 0, max }, ticks, formatRateValue);
  return [
    { ...createGlucoseAxis(colors, summary, unit), name: `Glucose, ${GLUCOSE_UNIT_LABELS[unit]}` },
    { ...createAmountAxis(1, []), show: false },
    // The extra height is for the label over the tallest bar.
    { ...createAmountAxis(maxBolusU * 1.35, [0, maxBolusU]), name: 'Bolus, U' },
    { ...createAmountAxis(maxRateUh, [0, maxRateUh]), name: 'Basal, U/h' },
  ].map((axis, gridIndex) => ({
    ...axis,
    gridIndex,
    nameGap: 12,
    nameTextStyle: { ...createTextStyle(colors.text), fontWeight: 600, align: 'left' as const },
  }));
}

/** `wholeDay` is the time axis; for today it reaches past the summary's end. */
export function buildDayTimelineOption(
  summary: PeriodSummary,
  wholeDay: Period,
  settings: DisplaySettings,
  colors: Colors,
): ChartOption {
  const { series } = summary;
  const { timeZone } = settings;
  return {
    ...createBaseOption(colors),
    grid: PANEL_BOUNDS.map((bounds) => ({ ...GRID, bottom: undefined, ...bounds })),
    xAxis: createTimeAxes(wholeDay, timeZone, colors),
    yAxis: createPanelAxes(summary, settings, colors),
    series: [
      ...createGlucoseSeries(series, settings, colors),
      ...createEntrySeries(series, timeZone, colors),
      createBolusSeries(series, timeZone, colors),
      createBasalSeries(series, timeZone, colors),
    ],
  };
}
